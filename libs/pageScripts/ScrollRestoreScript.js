import { wrapScript } from './ScriptWrapper';

const POLL_INTERVAL_MILLISECONDS = 50;
const TIMEOUT_MILLISECONDS = 10000;

/**
 * Scrolls to `offsetY` (in points, as onScroll reports it) once the page is tall enough, and holds
 * it until the page has loaded. Posts 'scrollRestoreEnded' then, on user input, or on timeout.
 */
export function buildScrollRestoreScript(offsetY) {
  return wrapScript(`
    const deadline = performance.now() + ${TIMEOUT_MILLISECONDS};
    const controller = new AbortController();
    const endRestore = () => {
      clearInterval(timer);
      controller.abort();
      sendMessage({ type: 'scrollRestoreEnded' });
    };
    const restoreOffset = () => {
      // A page without a mobile layout is zoomed out, so a CSS pixel is less than a point.
      const top = ${Number(offsetY) || 0} / visualViewport.scale;
      const maxTop = (document.scrollingElement?.scrollHeight ?? 0) - visualViewport.height;
      const isTallEnough = maxTop >= top - 1;
      const isLoaded = document.readyState === 'complete';
      // Scrolling a loaded page that is too short to its end makes a lazy list load more rows.
      if (isTallEnough || isLoaded) scrollTo({ top, behavior: 'instant' });
      if ((isTallEnough && isLoaded) || performance.now() > deadline) endRestore();
    };
    const timer = setInterval(restoreOffset, ${POLL_INTERVAL_MILLISECONDS});
    for (const type of ['touchstart', 'pointerdown', 'wheel', 'keydown']) {
      addEventListener(type, endRestore, { capture: true, passive: true, signal: controller.signal });
    }
    addEventListener('load', restoreOffset, { signal: controller.signal });
    restoreOffset();
  `);
}
