import { useEffect } from 'react';
import useDeviceSettings from './useDeviceSettings';

/** Announces `text` to VoiceOver on mount and whenever it changes, unless it is undefined. */
export default function useAnnouncement(text) {
  const { announce } = useDeviceSettings();
  useEffect(() => {
    if (text) announce(text);
  }, [announce, text]);
}
