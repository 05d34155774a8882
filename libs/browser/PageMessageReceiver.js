import { parsePageMessage } from '../domain/PageMessage';
import { getOrigin } from '../domain/WebUrl';
import { ARTICLE_SCRIPT, FAVICON_SCRIPT } from '../pageScripts';

const ARTICLE_TIMEOUT_MS = 8000;

/**
 * Receives the untrusted messages of one page. A message counts only if its frame has the
 * committed origin, and a favicon or an article only if the app asked for it.
 */
export function createPageMessageReceiver({ status, injectScript, listeners }) {
  let isFaviconExpected = false;
  let resolveArticle = () => {};

  return {
    requestFavicon() {
      isFaviconExpected = true;
      injectScript(FAVICON_SCRIPT);
    },

    /** Resolves with the page's article, or with null if it has none or does not answer. */
    requestArticle() {
      return new Promise((resolve) => {
        const timer = setTimeout(() => resolve(null), ARTICLE_TIMEOUT_MS);
        resolveArticle = (article) => {
          clearTimeout(timer);
          resolve(article);
        };
        injectScript(ARTICLE_SCRIPT);
      });
    },

    handleMessage({ url: frameUrl, data }, onLinkLongPress) {
      const { url, isReaderable } = status.getState();
      if (url === null || getOrigin(frameUrl) !== getOrigin(url)) return;

      const message = parsePageMessage(data);
      switch (message?.type) {
        case 'title':
          listeners.onTitle(message.title);
          break;
        case 'favicon':
          if (isFaviconExpected) listeners.onFavicon(message.base64Png);
          isFaviconExpected = false;
          break;
        case 'readerable':
          if (message.isReaderable !== isReaderable) {
            status.setState({ isReaderable: message.isReaderable });
          }
          break;
        case 'article':
          resolveArticle(message.article);
          break;
        case 'linkLongPress':
          onLinkLongPress(message);
          break;
        case 'scrollRestoreEnded':
          listeners.onScrollRestoreEnded();
          break;
      }
    }
  };
}
