const LONG_PRESS_DURATION = 500;

let touchStartTime = 0;

function getPoint({ clientX, clientY, currentTarget }) {
  const { left, top } = currentTarget.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}

/** DOM handlers that forward the pointer as one finger, and the wheel and the keys as they are. */
export function createInputHandlers(sendCommand) {
  const sendTouch = (type, touchPoints) => sendCommand('dispatchTouch', { type, touchPoints });
  const isTouching = (event) => event.currentTarget.hasPointerCapture(event.pointerId);
  return {
    onPointerDown(event) {
      event.currentTarget.setPointerCapture(event.pointerId);
      touchStartTime = event.timeStamp;
      sendTouch('touchStart', [getPoint(event)]);
    },
    onPointerMove: (event) => isTouching(event) && sendTouch('touchMove', [getPoint(event)]),
    onLostPointerCapture(event) {
      // iOS sends no click after a long press; Chromium would.
      const isLongPress = event.timeStamp - touchStartTime > LONG_PRESS_DURATION;
      sendTouch(isLongPress ? 'touchCancel' : 'touchEnd', []);
    },
    onWheel(event) {
      sendCommand('dispatchWheel', {
        ...getPoint(event),
        deltaX: event.deltaX,
        deltaY: event.deltaY
      });
    },
    onKeyDown(event) {
      const isShortcut = event.ctrlKey || event.metaKey;
      if (isShortcut && event.key !== 'a') return;
      event.preventDefault();
      if (isShortcut) sendCommand('pressKey', 'ControlOrMeta+a');
      else sendCommand(event.key.length === 1 ? 'insertText' : 'pressKey', event.key);
    },
    onPaste: (event) => sendCommand('insertText', event.clipboardData.getData('text'))
  };
}
