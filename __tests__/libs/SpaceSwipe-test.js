import { getDragPosition, getReleaseIndex, getSpaceVisibility } from '../../libs/domain/SpaceSwipe';

const LAST_INDEX = 3;

function releaseDrag(startIndex, dragFraction, velocity = 0) {
  return getReleaseIndex({ startIndex, lastIndex: LAST_INDEX, dragFraction, velocity });
}

test('the position follows the finger between two spaces', () => {
  expect(getDragPosition(1.4, 1, LAST_INDEX)).toBeCloseTo(1.4);
});

test('one drag moves at most one space', () => {
  expect(getDragPosition(1.7, 0, LAST_INDEX)).toBe(1);
});

test.each([
  [0, -0.5],
  [LAST_INDEX, 0.5]
])('a drag beyond the end at index %i is resisted', (endIndex, dragFraction) => {
  const ratio =
    (getDragPosition(endIndex + dragFraction, endIndex, LAST_INDEX) - endIndex) / dragFraction;
  expect(ratio).toBeGreaterThan(0);
  expect(ratio).toBeLessThan(0.3);
});

test('a flick changes space', () => {
  expect(releaseDrag(0, 0.1, 3)).toBe(1);
});

test('a flick does not enter Private', () => {
  expect(releaseDrag(2, 0.1, 3)).toBe(2);
});

test('a flick back cancels a long drag', () => {
  expect(releaseDrag(0, 0.5, -4)).toBe(0);
});

test('a drag before the first space stays there', () => {
  expect(releaseDrag(0, -0.9)).toBe(0);
});

test('two spaces cross-fade', () => {
  expect([0, 1, 2].map((index) => getSpaceVisibility(0.25, index, LAST_INDEX))).toEqual([
    0.75, 0.25, 0
  ]);
});

test('overscroll does not fade the space', () => {
  expect(getSpaceVisibility(-0.1, 0, LAST_INDEX)).toBe(1);
});
