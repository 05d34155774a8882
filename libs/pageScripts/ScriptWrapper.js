/**
 * Gives `body` a scope of its own, with sendMessage(message) and addStyleSheet(). Page scripts are
 * strings because Hermes keeps no function source. The final `true` is the script's result, which
 * WKWebView must be able to serialize.
 */
export function wrapScript(body) {
  return `(() => {
    const sendMessage = (message) => window.ReactNativeWebView.postMessage(JSON.stringify(message));
    // Unlike a style element, a constructed style sheet is exempt from the page's CSP.
    const addStyleSheet = () => {
      const styleSheet = new CSSStyleSheet();
      document.adoptedStyleSheets = [...document.adoptedStyleSheets, styleSheet];
      return styleSheet;
    };
    ${body}
  })();
  true;`;
}
