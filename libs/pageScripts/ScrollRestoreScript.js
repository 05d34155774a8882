import { wrapScript } from './ScriptWrapper';

const POLL_INTERVAL_MILLISECONDS = 50;
const TIMEOUT_MILLISECONDS = 10000;

/**
 * Scrolls to `offsetY` (in CSS pixels) once the page is tall enough, and holds
 * it until the page has loaded. Posts 'scrollRestoreEnded' then, on user input, or on timeout.
 */
export function buildScrollRestoreScript(offsetY) {
  return wrapScript(`
    const top = ${Number(offsetY) || 0};
    const deadline = performance.now() + ${TIMEOUT_MILLISECONDS};
    const controller = new AbortController();
    const endRestore = () => {
      clearInterval(timer);
      controller.abort();
      sendMessage({ type: 'scrollRestoreEnded' });
    };
    const restoreOffset = () => {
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
