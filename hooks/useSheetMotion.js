import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useSpringConfig } from './useDeviceSettings';

const DRAG_ACTIVATION_DISTANCE = 10;
const DISMISS_DISTANCE = 110;
const VELOCITY_PROJECTION_SECONDS = 0.15;

/**
 * Slides a sheet in while `isOpen` and out afterwards, then calls `onClosed`. A drag that ends far
 * enough down calls `onDismiss`. `initialIsOpen` skips the entrance.
 */
export default function useSheetMotion({ isOpen, initialIsOpen = false, onDismiss, onClosed }) {
  const springConfig = useSpringConfig();
  const frameHeight = useSafeAreaFrame().height;
  const sheetHeight = useSharedValue(frameHeight);
  const hiddenFraction = useSharedValue(initialIsOpen ? 0 : 1);

  useEffect(() => {
    hiddenFraction.set(
      withSpring(isOpen ? 0 : 1, springConfig, (isFinished) => {
        if (isFinished && !isOpen) scheduleOnRN(onClosed);
      })
    );
  }, [hiddenFraction, isOpen, onClosed, springConfig]);

  const createDragGesture = () =>
    Gesture.Pan()
      .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
      .onUpdate(({ translationY }) => {
        hiddenFraction.set(Math.max(0, translationY) / sheetHeight.get());
      })
      .onEnd(({ translationY, velocityY }) => {
        if (translationY + velocityY * VELOCITY_PROJECTION_SECONDS > DISMISS_DISTANCE) {
          scheduleOnRN(onDismiss);
        } else {
          hiddenFraction.set(withSpring(0, springConfig));
        }
      });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - hiddenFraction.get() }));
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: hiddenFraction.get() * sheetHeight.get() }]
  }));

  return {
    createDragGesture,
    scrimStyle,
    sheetStyle,
    measureSheet: ({ nativeEvent }) => sheetHeight.set(nativeEvent.layout.height)
  };
}
