import * as fc from 'fast-check';

import { createBarCollapseDetector } from '../../libs/domain/BarCollapse';
import { PROPERTY_OPTIONS } from './TextArbitraries';

const EXPANDED_HEIGHT = 660;
const COLLAPSED_HEIGHT = 800;

/** Returns the commands for `offsets`, resizing the viewport on each as the Browser does. */
function collectCommands(offsets, { contentHeight = 5000, isCollapsed = false } = {}) {
  const detector = createBarCollapseDetector();
  return offsets.flatMap((offsetY) => {
    const viewportHeight = isCollapsed ? COLLAPSED_HEIGHT : EXPANDED_HEIGHT;
    const command = detector.update({ offsetY, contentHeight, viewportHeight }, isCollapsed);
    if (command) isCollapsed = command === 'collapse';
    return command ?? [];
  });
}

function getMaxOffset(isCollapsed) {
  return 5000 - (isCollapsed ? COLLAPSED_HEIGHT : EXPANDED_HEIGHT);
}

test('collapses on a slow downward scroll and expands on an upward one', () => {
  const offsets = Array.from({ length: 100 }, (_, index) => index * 2);
  expect(collectCommands([...offsets, ...[...offsets].reverse()])).toEqual(['collapse', 'expand']);
});

test('alternating 10 pt scrolls never toggle', () => {
  fc.assert(
    fc.property(fc.nat(4400), fc.boolean(), (offsetY, isCollapsed) => {
      const offsets = Array.from({ length: 40 }, (_, index) => offsetY + (index % 2) * 10);
      expect(collectCommands(offsets, { isCollapsed })).toEqual([]);
    }),
    PROPERTY_OPTIONS
  );
});

test('a bounce at either end never toggles', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(300)), fc.boolean(), fc.boolean(), (path, isTop, isCollapsed) => {
      const offsets = [0, ...path, 0].map((overscroll) =>
        isTop ? -overscroll : getMaxOffset(isCollapsed) + overscroll
      );
      expect(collectCommands(offsets, { isCollapsed })).toEqual([]);
    }),
    PROPERTY_OPTIONS
  );
});

test('a short page never collapses', () => {
  const offsetsArbitrary = fc.array(fc.integer({ min: -300, max: 600 }));
  fc.assert(
    fc.property(fc.nat(COLLAPSED_HEIGHT + 100), offsetsArbitrary, (contentHeight, offsets) => {
      expect(collectCommands(offsets, { contentHeight })).toEqual([]);
    }),
    PROPERTY_OPTIONS
  );
});

test('the resize of a collapse near the bottom does not expand', () => {
  fc.assert(
    fc.property(fc.nat(140), fc.array(fc.nat(140)), (overlap, settlingOverlaps) => {
      const offsets = [-100, overlap, ...settlingOverlaps, 0].map((y) => getMaxOffset(true) + y);
      expect(collectCommands(offsets)).toEqual(['collapse']);
    }),
    PROPERTY_OPTIONS
  );
});

test('an offset that moves with the resize does not toggle', () => {
  expect(collectCommands([1000, 1100, 960])).toEqual(['collapse']);
});

test('the first offset after reset() only sets the baseline', () => {
  const detector = createBarCollapseDetector();
  const update = (offsetY) =>
    detector.update({ offsetY, contentHeight: 5000, viewportHeight: EXPANDED_HEIGHT }, false);
  update(0);
  detector.reset();
  expect([update(2000), update(2100)]).toEqual([null, 'collapse']);
});
