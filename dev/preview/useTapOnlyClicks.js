import { useEffect } from 'react';

const MAX_TAP_DISTANCE = 10;

/** A mouse drag ends with a click, which would press the dragged control. A finger's drag does not. */
export default function useTapOnlyClicks() {
  useEffect(() => {
    const controller = new AbortController();
    const options = { capture: true, signal: controller.signal };
    let startEvent = null;
    let hasDragged = false;

    function startPress(event) {
      startEvent = event;
      hasDragged = false;
    }
    function trackDistance({ buttons, clientX, clientY }) {
      if (!buttons || !startEvent) return;
      const distance = Math.hypot(clientX - startEvent.clientX, clientY - startEvent.clientY);
      hasDragged ||= distance > MAX_TAP_DISTANCE;
    }
    function discardDragClick(event) {
      if (hasDragged && event.detail > 0) event.stopPropagation();
    }

    addEventListener('pointerdown', startPress, options);
    addEventListener('pointermove', trackDistance, options);
    addEventListener('click', discardDragClick, options);
    return () => controller.abort();
  }, []);
}
