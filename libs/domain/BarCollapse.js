const TOGGLE_DISTANCE = 40;
// Collapsing adds about 140 pt to the viewport. The page must still scroll after that, or no
// upward scroll could expand the bar again.
const MIN_SCROLL_RANGE = 280;

/** The distance that the user scrolled between two events; positive is downward. */
function getScrollDelta(previous, current) {
  const maxOffsetY = Math.max(0, current.contentHeight - current.viewportHeight);
  // Clamping removes rubber-banding at both ends.
  const clampOffset = (offsetY) => Math.min(Math.max(offsetY, 0), maxOffsetY);
  const delta = clampOffset(current.offsetY) - clampOffset(previous.offsetY);
  const resizeDistance =
    Math.abs(current.viewportHeight - previous.viewportHeight) +
    Math.abs(current.contentHeight - previous.contentHeight);
  // A resize can move the offset by up to its own size.
  return Math.abs(delta) <= resizeDistance ? 0 : delta;
}

/** Turns scroll events into 'collapse' and 'expand' commands for the bottom bar. */
export function createBarCollapseDetector() {
  let previousMetrics = null;
  let wasCollapsed = false;
  let distance = 0;

  function update(metrics, isCollapsed) {
    const delta = previousMetrics ? getScrollDelta(previousMetrics, metrics) : 0;
    if (isCollapsed !== wasCollapsed) distance = 0;
    previousMetrics = metrics;
    wasCollapsed = isCollapsed;

    distance = Math.max(0, distance + (isCollapsed ? -delta : delta));
    if (distance < TOGGLE_DISTANCE) return null;
    distance = 0;
    if (isCollapsed) return 'expand';
    return metrics.contentHeight - metrics.viewportHeight >= MIN_SCROLL_RANGE ? 'collapse' : null;
  }

  function reset() {
    previousMetrics = null;
    distance = 0;
  }

  return { update, reset };
}
