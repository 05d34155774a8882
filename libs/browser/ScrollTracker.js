import { createBarCollapseDetector } from '../domain/BarCollapse';

/**
 * Turns a page's scroll events into `reportOffset(offsetY)` calls, in CSS pixels, and changes of
 * `isBarCollapsed` in `status`. It changes no other state, so scrolling renders nothing.
 */
export function createScrollTracker({ status, reportOffset }) {
  const barDetector = createBarCollapseDetector();
  let isPaused = true;
  let offsetY = null;
  let previousOffsetY = null;

  function reportCurrentOffset() {
    if (!isPaused && offsetY !== null) reportOffset(offsetY);
  }

  return {
    reportCurrentOffset,

    /** While `isRestoring`, offsets come from the restore script and are not the user's. */
    startDocument({ isRestoring }) {
      isPaused = isRestoring;
      offsetY = null;
      barDetector.reset();
    },

    endRestore() {
      isPaused = false;
      reportCurrentOffset();
    },

    /** WebKit scrolls to zero just before it reports a termination. This reverts that event. */
    handleTermination() {
      if (offsetY === 0) offsetY = previousOffsetY;
      reportCurrentOffset();
      isPaused = true;
    },

    handleScroll({ contentOffset, contentSize, layoutMeasurement, zoomScale }) {
      // A new document reports zero before anything has scrolled.
      if (offsetY === null && contentOffset.y <= 0) return;
      previousOffsetY = offsetY;
      offsetY = Math.round(Math.max(0, contentOffset.y) / (zoomScale || 1));
      if (isPaused) return;

      reportOffset(offsetY);
      const change = barDetector.update(
        {
          offsetY: contentOffset.y,
          contentHeight: contentSize.height,
          viewportHeight: layoutMeasurement.height
        },
        status.getState().isBarCollapsed
      );
      if (change) status.setState({ isBarCollapsed: change === 'collapse' });
    }
  };
}
