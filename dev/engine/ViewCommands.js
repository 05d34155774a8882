/** Unlike `page.evaluate`, this is not a user gesture, so the pop-up blocker stays in effect. */
function evaluateScript(view, expression) {
  return view.sendProtocol('Runtime.evaluate', { expression });
}

function loadUrl(view, url) {
  view.navigationType = 'other';
  return view.sendProtocol('Page.navigate', { url });
}

async function traverseHistory(view, offset) {
  const { entries, currentIndex } = await view.readHistory();
  const entry = entries[currentIndex + offset];
  if (!entry || entry.url === 'about:blank') return;
  view.navigationType = 'backforward';
  view.sendProtocol('Page.navigateToHistoryEntry', { entryId: entry.id });
}

/** What the component can ask of an EngineView. Each command takes the view and one argument. */
const VIEW_COMMANDS = {
  loadUrl,
  loadSource(view, { uri, html, baseUrl }) {
    view.htmlSource = html && { html, baseUrl };
    return loadUrl(view, uri ?? baseUrl);
  },
  goBack: (view) => traverseHistory(view, -1),
  goForward: (view) => traverseHistory(view, 1),
  reload(view) {
    if (!view.state.url) return;
    view.navigationType = 'reload';
    view.sendProtocol('Page.reload');
  },
  stopLoading: (view) => view.sendProtocol('Page.stopLoading').then(() => view.reportEnd()),
  injectJavaScript: evaluateScript,
  findText: (view, { text, isBackward }) =>
    evaluateScript(view, `find(${JSON.stringify(text)}, false, ${Boolean(isBackward)}, true)`),
  resize(view, size) {
    view.size = size;
    return view.page.setViewportSize(size);
  },
  dispatchTouch: (view, event) => view.sendProtocol('Input.dispatchTouchEvent', event),
  dispatchWheel: (view, event) =>
    view.sendProtocol('Input.dispatchMouseEvent', { ...event, type: 'mouseWheel' }),
  insertText: (view, text) => view.page.keyboard.type(text),
  pressKey: (view, key) => view.page.keyboard.press(key)
};

module.exports = { VIEW_COMMANDS };
