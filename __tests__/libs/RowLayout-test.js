import { getRowOffsets, getTopRowIndex } from '../../libs/domain/RowLayout';

const offsets = getRowOffsets(Array(100).fill({ type: 'page' }), { page: 50 });

test('offsets accumulate the height of each row type', () => {
  const rows = [{ type: 'label' }, { type: 'page' }, { type: 'page' }];
  expect(getRowOffsets(rows, { label: 44, page: 58 })).toEqual([0, 44, 102, 160]);
});

test.each([
  ['there is no target', -1, 0],
  ['the target is on the first screen', 9, 0],
  ['the target is in the middle', 50, 45],
  ['the target is the last row', 99, 90]
])('the top row fills the viewport when %s', (_description, targetIndex, expectedIndex) => {
  expect(getTopRowIndex(offsets, targetIndex, 500)).toBe(expectedIndex);
});
