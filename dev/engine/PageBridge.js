const BINDING_NAME = 'sendToPreviewEngine';

/**
 * Runs in every frame before the page's scripts. The engine treats what it sends as untrusted.
 * Inter, where it is installed, stands for the iPhone's system font.
 */
const BRIDGE_SCRIPT = `(() => {
  const sendEvent = (event) => window.${BINDING_NAME}?.(JSON.stringify(event));
  window.ReactNativeWebView = {
    postMessage: (data) => sendEvent({ type: 'message', data: String(data) })
  };
  window.navigation?.addEventListener('navigate', (event) => {
    const { url } = event.destination;
    if (/^(https?|about|blob|data):/.test(url)) return;
    event.preventDefault();
    sendEvent({ type: 'appLink', url, isTopFrame: window === top });
  });
  addEventListener('contextmenu', (event) => event.preventDefault());
  for (const [weight, name] of [[400, 'Regular'], [600, 'SemiBold'], [700, 'Bold']]) {
    document.fonts.add(new FontFace('-apple-system', 'local("Inter-' + name + '")', { weight }));
  }
  if (window !== top) return;
  addEventListener('scroll', () => {
    const { scrollHeight } = document.scrollingElement;
    sendEvent({ type: 'scroll', offsetY: scrollY, scrollHeight, viewportHeight: innerHeight });
  });
})();`;

const PAUSE_MEDIA_SCRIPT = `document.querySelectorAll('audio, video').forEach((media) => media.pause());`;

/** Runs the injected scripts of `props` in the top frame, at document start and document end. */
function buildUserScript({ injectedJavaScriptBeforeContentLoaded = '', injectedJavaScript = '' }) {
  return `if (window === top) {
    ${injectedJavaScriptBeforeContentLoaded}
    ;{
      const runAtDocumentEnd = () => { ${injectedJavaScript}\n};
      if (document.readyState !== 'loading') runAtDocumentEnd();
      else document.addEventListener('DOMContentLoaded', runAtDocumentEnd);
    }
  }`;
}

function parseBridgeEvent(payload) {
  try {
    return JSON.parse(payload) ?? {};
  } catch {
    return {};
  }
}

/** Turns a binding call of the page into an event of `view`. */
function forwardBridgeEvent(view, payload) {
  const event = parseBridgeEvent(payload);
  if (event.type === 'message') view.emitEvent('onMessage', { data: String(event.data) });
  if (event.type === 'appLink') view.requestPolicy(String(event.url), event.isTopFrame === true);
  if (event.type === 'scroll') {
    const { width } = view.size;
    view.emitEvent('onScroll', {
      contentOffset: { x: 0, y: Number(event.offsetY) },
      contentInset: { top: 0, right: 0, bottom: 0, left: 0 },
      contentSize: { width, height: Number(event.scrollHeight) },
      layoutMeasurement: { width, height: Number(event.viewportHeight) },
      zoomScale: 1
    });
  }
}

module.exports = {
  BINDING_NAME,
  BRIDGE_SCRIPT,
  PAUSE_MEDIA_SCRIPT,
  buildUserScript,
  forwardBridgeEvent
};
