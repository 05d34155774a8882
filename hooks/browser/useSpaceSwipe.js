import { createContext, useCallback, useContext, useLayoutEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { selectSpaceIndex } from '../../libs/browser/PageSelectors';
import { getDragPosition, getReleaseIndex, getSpaceVisibility } from '../../libs/domain/SpaceSwipe';
import { selectCurrentSpaceId, selectSpaceSequence } from '../../libs/store/Selectors';
import useSpaceSwitch from '../spaces/useSpaceSwitch';
import useBrowserStore from '../useBrowserStore';
import useDeviceSettings, { useSpringConfig } from '../useDeviceSettings';
import useRuntime from '../useRuntime';

const ACTIVATION_DISTANCE = 12;

/** A mostly vertical drag belongs to the home indicator. */
const VERTICAL_FAIL_DISTANCE = 14;

/** Holds the shared value of the swipe position: a fractional index into the space sequence. */
export const SwipePositionContext = createContext(null);

const selectCurrentIndex = (state) => selectSpaceIndex(state, selectCurrentSpaceId(state));
const selectLastIndex = (state) => state.spaces.length;

/** Returns a style whose opacity follows the swipe toward `spaceId`, or is 0 unless `isShown`. */
export function useSpaceFadeStyle(spaceId, isShown = true) {
  const position = useContext(SwipePositionContext);
  const index = useBrowserStore((state) => selectSpaceIndex(state, spaceId));
  const lastIndex = useBrowserStore(selectLastIndex);
  return useAnimatedStyle(() => ({
    opacity: isShown ? getSpaceVisibility(position.get(), index, lastIndex) : 0
  }));
}

/** Returns the swipe `position`, and the `gesture` that moves it on the UI thread. */
export default function useSpaceSwipe() {
  const { browserStore, pagePool } = useRuntime();
  const { width } = useSafeAreaFrame();
  const { isReduceMotionEnabled } = useDeviceSettings();
  const springConfig = useSpringConfig();
  const switchToSpace = useSpaceSwitch();
  const currentIndex = useBrowserStore(selectCurrentIndex);
  const lastIndex = useBrowserStore(selectLastIndex);
  const position = useSharedValue(currentIndex);
  const settledIndex = useSharedValue(currentIndex);

  const settleAt = useCallback(
    (index) => {
      'worklet';
      const isNeighbor = Math.abs(index - settledIndex.get()) <= 1;
      settledIndex.set(index);
      position.set(isNeighbor ? withSpring(index, springConfig) : index);
    },
    [position, settledIndex, springConfig]
  );

  // The picker, the tab switcher and the editor also change the current index.
  useLayoutEffect(() => {
    if (settledIndex.get() !== currentIndex) settleAt(currentIndex);
  }, [currentIndex, settleAt, settledIndex]);

  const gesture = useMemo(() => {
    const { prepareNeighbors } = pagePool;

    async function switchToIndex(index) {
      const space = selectSpaceSequence(browserStore.getState())[index];
      const hasSwitched = space && (await switchToSpace(space.id));
      if (!hasSwitched) settleAt(selectCurrentIndex(browserStore.getState()));
    }

    return Gesture.Pan()
      .withTestId('space-swipe')
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .failOffsetY([-VERTICAL_FAIL_DISTANCE, VERTICAL_FAIL_DISTANCE])
      .onStart(() => scheduleOnRN(prepareNeighbors))
      .onUpdate(({ translationX }) => {
        if (isReduceMotionEnabled) return;
        const startIndex = settledIndex.get();
        position.set(getDragPosition(startIndex - translationX / width, startIndex, lastIndex));
      })
      .onEnd(({ translationX, velocityX }, isCompleted) => {
        const startIndex = settledIndex.get();
        const dragFraction = isCompleted ? -translationX / width : 0;
        const velocity = -velocityX / width;
        const index = getReleaseIndex({ startIndex, lastIndex, dragFraction, velocity });
        settleAt(index);
        if (index !== startIndex) scheduleOnRN(switchToIndex, index);
      });
  }, [
    browserStore,
    isReduceMotionEnabled,
    lastIndex,
    pagePool,
    position,
    settleAt,
    settledIndex,
    switchToSpace,
    width
  ]);

  return { position, gesture };
}
