import { MAX_TEXT_LENGTH } from '../domain/PageMessage';
import readabilitySources from './Readability.generated.json';
import { wrapScript } from './ScriptWrapper';

const TITLE_THROTTLE_MILLISECONDS = 250;
// A single-page app renders its article some time after it changes the URL.
const READERABLE_DELAYS_MILLISECONDS = [300, 1500, 4000];
// Shorter than the 500 ms after which iOS starts its own long-press gestures.
const LONG_PRESS_MILLISECONDS = 450;
const LONG_PRESS_TOLERANCE_PIXELS = 10;

const OBSERVE_TITLE = `
  let sentTitle = null;
  let timer = null;
  const sendTitle = () => {
    timer = null;
    const title = document.title.slice(0, ${MAX_TEXT_LENGTH});
    if (title !== sentTitle) sendMessage({ type: 'title', title });
    sentTitle = title;
  };
  const scheduleTitle = () => {
    timer ??= setTimeout(sendTitle, ${TITLE_THROTTLE_MILLISECONDS});
  };
  new MutationObserver(scheduleTitle).observe(document.head ?? document, {
    childList: true,
    characterData: true,
    subtree: true
  });
  addEventListener('pageshow', (event) => {
    if (event.persisted) sentTitle = null;
    scheduleTitle();
  });
  sendTitle();
`;

const OBSERVE_READERABLE = `
  const isProbablyReaderable = ${readabilitySources.isProbablyReaderable};
  let checkedUrl = location.href;
  let timers = [];
  const sendReaderable = () => {
    sendMessage({ type: 'readerable', isReaderable: isProbablyReaderable(document) });
  };
  const scheduleChecks = () => {
    checkedUrl = location.href;
    timers.forEach((timer) => clearTimeout(timer));
    timers = [${READERABLE_DELAYS_MILLISECONDS}].map((delay) => setTimeout(sendReaderable, delay));
  };
  const handleHistoryChange = () => {
    if (location.href !== checkedUrl) scheduleChecks();
  };
  for (const methodName of ['pushState', 'replaceState']) {
    const originalMethod = history[methodName];
    history[methodName] = function (...parameters) {
      originalMethod.apply(this, parameters);
      handleHistoryChange();
    };
  }
  addEventListener('popstate', handleHistoryChange);
  addEventListener('pageshow', scheduleChecks);
  sendReaderable();
`;

// iOS fires no contextmenu event for a long press, so it is timed from pointer events.
const OBSERVE_LONG_PRESS = `
  addStyleSheet().replaceSync(
    'a[href]:not([href^="mailto:" i], [href^="tel:" i]) { -webkit-touch-callout: none; }' +
      'a[href], a[href] img { -webkit-user-drag: none; }' +
      'a[href]:active { -webkit-user-select: none; }'
  );
  let press = null;
  let isClickSuppressed = false;
  const cancelPress = () => {
    clearTimeout(press?.timer);
    press = null;
  };
  const listen = (type, listener) => addEventListener(type, listener, { capture: true });

  listen('pointerdown', (event) => {
    cancelPress();
    isClickSuppressed = false;
    if (!event.isTrusted || !event.isPrimary || event.button !== 0) return;
    const link = event.composedPath().find((node) => node.matches?.('a[href], area[href]'));
    if (!/^https?:$/.test(link?.protocol)) return;
    const timer = setTimeout(() => {
      isClickSuppressed = true;
      const text = link.innerText.trim() || link.querySelector('img')?.alt || '';
      sendMessage({ type: 'linkLongPress', url: link.href, text: text.slice(0, ${MAX_TEXT_LENGTH}) });
    }, ${LONG_PRESS_MILLISECONDS});
    press = { timer, x: event.clientX, y: event.clientY };
  });
  listen('pointermove', (event) => {
    const distance = press ? Math.hypot(event.clientX - press.x, event.clientY - press.y) : 0;
    if (distance > ${LONG_PRESS_TOLERANCE_PIXELS}) cancelPress();
  });
  listen('pointerup', cancelPress);
  listen('pointercancel', cancelPress);
  listen('click', (event) => {
    if (!isClickSuppressed || !event.isTrusted || event.detail === 0) return;
    isClickSuppressed = false;
    event.preventDefault();
    event.stopImmediatePropagation();
  });
`;

/** Posts 'title', 'readerable' and 'linkLongPress'. Runs at document end in the main frame. */
export const PAGE_SCRIPT = [OBSERVE_TITLE, OBSERVE_LONG_PRESS, OBSERVE_READERABLE]
  .map(wrapScript)
  .join('\n');
