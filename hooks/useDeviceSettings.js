import { createContext, useContext, useMemo } from 'react';
import { ReduceMotion } from 'react-native-reanimated';
import { SPRING } from '../constants/Tokens';

export const DeviceSettingsContext = createContext(null);

/**
 * Returns `{ isReduceMotionEnabled, isScreenReaderEnabled, keyboardHeight, announce }`.
 * `keyboardHeight` is an animated shared value.
 */
export default function useDeviceSettings() {
  return useContext(DeviceSettingsContext);
}

/** Returns the `withSpring` configuration for all motion. It is instant under Reduce Motion. */
export function useSpringConfig() {
  const { isReduceMotionEnabled } = useDeviceSettings();
  const reduceMotion = isReduceMotionEnabled ? ReduceMotion.Always : ReduceMotion.Never;
  return useMemo(() => ({ ...SPRING, reduceMotion }), [reduceMotion]);
}
