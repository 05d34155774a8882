import { MAX_MESSAGE_LENGTH } from '../domain/PageMessage';
import readabilitySources from './Readability.generated.json';
import { wrapScript } from './ScriptWrapper';

/** Always posts 'article', with a null article if none can be extracted or it is too large. */
export const ARTICLE_SCRIPT = wrapScript(`
  const extractArticle = () => {
    const Readability = ${readabilitySources.Readability};
    // Readability modifies the document that it is given.
    const result = new Readability(document.cloneNode(true)).parse();
    if (!result?.textContent.trim()) return null;
    const { title, byline, siteName, lang, dir, content } = result;
    return { title, byline, siteName, lang, dir, content };
  };
  const message = { type: 'article', article: null };
  try {
    message.article = extractArticle();
    if (JSON.stringify(message).length > ${MAX_MESSAGE_LENGTH}) message.article = null;
  } catch {
    message.article = null;
  }
  sendMessage(message);
`);
