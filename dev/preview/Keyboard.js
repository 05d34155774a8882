import { useEffect, useState } from 'react';
import { SCREEN } from './Options';

const KEY_ROWS = [
  [...'qwertyuiop'],
  [...'asdfghjkl'],
  [...'zxcvbnm', '⌫'],
  ['/', 'space', '.', 'return']
];

function isAppTextInput(element) {
  return Boolean(element?.matches('.phone-app input:not([type=checkbox]), .phone-app textarea'));
}

function pressKey(key) {
  if (key === 'return') {
    const enterEvent = new KeyboardEvent('keydown', { key: 'Enter', bubbles: true });
    document.activeElement.dispatchEvent(enterEvent);
  } else if (key === '⌫') {
    document.execCommand('delete');
  } else {
    document.execCommand('insertText', false, key === 'space' ? ' ' : key);
  }
}

/** Drawn while a text input of the app has the focus. Labels are CSS content, hidden from queries. */
export default function Keyboard({ onHeightChange }) {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    // Polled, because removing a focused input fires no reliable event, and because hiding the
    // keyboard between a press and its release would move the pressed control.
    let isPointerDown = false;
    const trackPointer = (event) => (isPointerDown = event.type === 'pointerdown');
    const eventNames = ['pointerdown', 'pointerup', 'pointercancel'];
    eventNames.forEach((name) => addEventListener(name, trackPointer, true));
    let wasVisible = false;
    function updateVisibility() {
      const shouldBeVisible = isAppTextInput(document.activeElement);
      if (shouldBeVisible === wasVisible || isPointerDown) return;
      wasVisible = shouldBeVisible;
      setIsVisible(shouldBeVisible);
      onHeightChange(shouldBeVisible ? SCREEN.keyboardHeight : 0);
    }
    const timer = setInterval(updateVisibility, 30);
    return () => {
      clearInterval(timer);
      eventNames.forEach((name) => removeEventListener(name, trackPointer, true));
    };
  }, [onHeightChange]);

  if (!isVisible) return null;
  return (
    <div
      className="keyboard"
      data-testid="keyboard"
      style={{ height: SCREEN.keyboardHeight }}
      onMouseDown={(event) => event.preventDefault()}
    >
      {KEY_ROWS.map((keys) => (
        <div key={keys[0]}>
          {keys.map((key) => (
            <span key={key} data-label={key} onClick={() => pressKey(key)} />
          ))}
        </div>
      ))}
    </div>
  );
}
