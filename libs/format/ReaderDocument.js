import { escapeHtml } from '../domain/HtmlText';
import { sanitizeArticle } from './ArticleSanitizer';
import { READER_ATTRIBUTE, READER_STYLES, TEXT_SCALE_PROPERTY } from './ReaderStyles';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  'img-src https: http: data:',
  "style-src 'unsafe-inline'",
  "base-uri 'none'",
  "form-action 'none'"
].join('; ');

/** The HTML document that Reader shows. `article` comes from a page and is untrusted. */
export function buildReaderDocument({ article, host, colors, isDark, textSizePercentage }) {
  const title = escapeHtml(article.title || host);
  const hasByline = article.byline && article.byline !== article.siteName;
  const byline = hasByline ? `<p class="byline">${escapeHtml(article.byline)}</p>` : '';
  const siteName = escapeHtml(article.siteName || host);
  const lang = escapeHtml(article.lang ?? '');
  const dir = escapeHtml(article.dir || 'auto');

  return `<!doctype html>
<html ${READER_ATTRIBUTE} lang="${lang}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>
  :root {
    color-scheme: ${isDark ? 'dark' : 'light'};
    --background: ${colors.background};
    --text: ${colors.text};
    --secondary-text: ${colors.secondaryText};
    --accent: ${colors.accent};
    --fill: ${colors.fill};
    ${TEXT_SCALE_PROPERTY}: ${textSizePercentage / 100};
  }
${READER_STYLES}
</style>
</head>
<body>
<header dir="${dir}"><p class="site-name">${siteName}</p><h1>${title}</h1>${byline}</header>
<main dir="${dir}">${sanitizeArticle(article.content)}</main>
</body>
</html>`;
}
