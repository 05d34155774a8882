const BINDING_NAME = 'sendToPreviewEngine';

/**
 * Runs in every frame before the page's scripts. The engine treats what it sends as untrusted.
 * Inter, where it is installed, stands for the iPhone's system font.
 */
const BRIDGE_SCRIPT = `(() => {
  const sendEvent = (event) => window.${BINDING_NAME}?.(JSON.stringify(event));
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
  window.ReactNativeWebView = { postMessage: (data) => sendEvent({ type: 'message', data }) };
  addEventListener('scroll', () => {
    const { pageTop, scale } = visualViewport;
    sendEvent({ type: 'scroll', pageTop, scale, height: document.scrollingElement.scrollHeight });
  });
})();`;

const PAUSE_MEDIA_SCRIPT = `document.querySelectorAll('audio, video').forEach((media) => media.pause());`;

/** Runs `injectedJavaScript` in the top frame, at document end. */
function buildUserScript({ injectedJavaScript = '' }) {
  return `if (window === top) {
    const runScript = () => { ${injectedJavaScript}\n};
    if (document.readyState !== 'loading') runScript();
    else document.addEventListener('DOMContentLoaded', runScript);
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
    // UIScrollView measures in points: CSS pixels times the zoom scale.
    view.emitEvent('onScroll', {
      contentOffset: { x: 0, y: event.pageTop * event.scale },
      contentSize: { width: view.size.width, height: event.height * event.scale },
      layoutMeasurement: view.size,
      zoomScale: Number(event.scale)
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
