/** The offset of each of `rows`, followed by their total height. */
export function getRowOffsets(rows, heightsByType) {
  const offsets = [0];
  for (let index = 0; index < rows.length; index++) {
    offsets.push(offsets[index] + heightsByType[rows[index].type]);
  }
  return offsets;
}

/**
 * The index of the top row when a viewport of `viewportHeight` shows the row at `targetIndex`. It
 * is 0 if that row is visible without scrolling, and never scrolls past the end of the content.
 */
export function getTopRowIndex(offsets, targetIndex, viewportHeight) {
  if (targetIndex < 0 || offsets[targetIndex + 1] <= viewportHeight) return 0;
  const topOffset = Math.min(
    offsets[targetIndex] - viewportHeight / 2,
    offsets[offsets.length - 1] - viewportHeight
  );
  return Math.max(offsets.findIndex((offset) => offset > topOffset) - 1, 0);
}
