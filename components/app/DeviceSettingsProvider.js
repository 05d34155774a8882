import { useEffect, useMemo, useState } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { DeviceSettingsContext } from '../../hooks/useDeviceSettings';
import useServices from '../../hooks/useServices';

/** Approximates the curve of the iOS keyboard. */
const KEYBOARD_EASING = Easing.bezier(0.17, 0.59, 0.4, 1);

export default function DeviceSettingsProvider({ children }) {
  const { accessibility, keyboard } = useServices();
  const [isReduceMotionEnabled, setIsReduceMotionEnabled] = useState(false);
  const [isScreenReaderEnabled, setIsScreenReaderEnabled] = useState(false);
  const keyboardHeight = useSharedValue(0);

  useEffect(() => accessibility.subscribeToReduceMotion(setIsReduceMotionEnabled), [accessibility]);
  useEffect(() => accessibility.subscribeToScreenReader(setIsScreenReaderEnabled), [accessibility]);
  useEffect(
    () =>
      keyboard.subscribeToHeight(({ height, duration }) => {
        keyboardHeight.set(withTiming(height, { duration, easing: KEYBOARD_EASING }));
      }),
    [keyboard, keyboardHeight]
  );

  const deviceSettings = useMemo(
    () => ({
      isReduceMotionEnabled,
      isScreenReaderEnabled,
      keyboardHeight,
      announce: accessibility.announce
    }),
    [accessibility, isReduceMotionEnabled, isScreenReaderEnabled, keyboardHeight]
  );

  return <DeviceSettingsContext value={deviceSettings}>{children}</DeviceSettingsContext>;
}
