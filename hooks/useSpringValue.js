import { useEffect } from 'react';
import { useSharedValue, withSpring } from 'react-native-reanimated';
import { useSpringConfig } from './useDeviceSettings';

/** Returns a shared value that starts at `initialValue` and springs to each new `targetValue`. */
export default function useSpringValue(targetValue, initialValue = targetValue) {
  const springConfig = useSpringConfig();
  const animatedValue = useSharedValue(initialValue);
  useEffect(() => {
    animatedValue.set(withSpring(targetValue, springConfig));
  }, [animatedValue, targetValue, springConfig]);
  return animatedValue;
}
