const SWITCH_FRACTION = 0.3;
const PRIVATE_SWITCH_FRACTION = 0.5;
const VELOCITY_PROJECTION_SECONDS = 0.12;
const MAX_OVERSCROLL_FRACTION = 0.14;

/*
 * A position is a fractional index into the sequence of spaces, whose `lastIndex` is Private.
 * Fractions and velocities are in screen widths, positive toward the next space.
 */

/** Returns the position for a drag to `rawPosition`: one space at most, with resistance beyond. */
export function getDragPosition(rawPosition, startIndex, lastIndex) {
  'worklet';
  const minPosition = Math.max(0, startIndex - 1);
  const maxPosition = Math.min(lastIndex, startIndex + 1);
  const position = Math.min(maxPosition, Math.max(minPosition, rawPosition));
  const isAtEnd = position === 0 || position === lastIndex;
  const overscroll = isAtEnd ? Math.tanh(2 * (rawPosition - position)) : 0;
  return position + MAX_OVERSCROLL_FRACTION * overscroll;
}

/** Returns the index at which a drag settles. A flick is not enough to enter Private. */
export function getReleaseIndex({ startIndex, lastIndex, dragFraction, velocity }) {
  'worklet';
  const projectedFraction = dragFraction + velocity * VELOCITY_PROJECTION_SECONDS;
  const direction = Math.sign(dragFraction);
  const nextIndex = startIndex + direction;
  if (nextIndex < 0 || nextIndex > lastIndex) return startIndex;
  if (nextIndex === lastIndex && dragFraction < PRIVATE_SWITCH_FRACTION) return startIndex;
  return projectedFraction * direction >= SWITCH_FRACTION ? nextIndex : startIndex;
}

/** Returns how visible the space at `index` is, from 0 to 1. Overscroll does not fade it. */
export function getSpaceVisibility(position, index, lastIndex) {
  'worklet';
  const clampedPosition = Math.min(lastIndex, Math.max(0, position));
  return Math.max(0, 1 - Math.abs(clampedPosition - index));
}
