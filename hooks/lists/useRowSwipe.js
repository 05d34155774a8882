import { createContext, useContext, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useSpringConfig } from '../useDeviceSettings';

export const SWIPE_BUTTON_WIDTH = 76;

const ACTIVATION_DISTANCE = 12;
const FULL_SWIPE_DISTANCE = 190;
const VELOCITY_PROJECTION_SECONDS = 0.1;

export const SwipeGroupContext = createContext(null);

/** Keeps at most one row of a list swiped. A list provides it through `SwipeGroupContext`. */
export function createSwipeGroup() {
  let swipedRow = null;
  return {
    /** Resets the row that was swiped before, unless it is the same one. `row` may be null. */
    setSwipedRow(row) {
      if (swipedRow?.id !== row?.id) swipedRow?.resetRow();
      swipedRow = row;
    }
  };
}

/**
 * The leftward swipe of a list row. A short swipe reveals a button, and a full swipe calls
 * `onFullSwipe`. `isSwiped` is true from the start of the drag until the row is back at rest.
 */
export default function useRowSwipe(rowId, onFullSwipe) {
  const { setSwipedRow } = useContext(SwipeGroupContext);
  const springConfig = useSpringConfig();
  const [isSwiped, setIsSwiped] = useState(false);
  const distance = useSharedValue(0);
  const startDistance = useSharedValue(0);

  function resetRow() {
    distance.set(
      withSpring(0, springConfig, (isFinished) => {
        if (isFinished) scheduleOnRN(setIsSwiped, false);
      })
    );
  }

  function startSwipe() {
    setSwipedRow({ id: rowId, resetRow });
    setIsSwiped(true);
  }

  function completeSwipe() {
    onFullSwipe();
    // The row stays mounted if its removal is refused or rolled back.
    resetRow();
  }

  // A row at rest leaves rightward drags to the navigator's back gesture.
  const gesture = Gesture.Pan()
    .withTestId(`swipe-${rowId}`)
    .activeOffsetX(isSwiped ? [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE] : -ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      startDistance.set(distance.get());
      scheduleOnRN(startSwipe);
    })
    .onUpdate(({ translationX }) => {
      distance.set(Math.max(0, startDistance.get() - translationX));
    })
    .onEnd(({ velocityX }, isSuccess) => {
      const projectedDistance = distance.get() - velocityX * VELOCITY_PROJECTION_SECONDS;
      if (!isSuccess || projectedDistance < SWIPE_BUTTON_WIDTH / 2) {
        scheduleOnRN(resetRow);
      } else if (distance.get() > FULL_SWIPE_DISTANCE) {
        scheduleOnRN(completeSwipe);
      } else {
        distance.set(withSpring(SWIPE_BUTTON_WIDTH, springConfig));
      }
    });

  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -distance.get() }] }));

  return { gesture, contentStyle, isSwiped, resetRow };
}
