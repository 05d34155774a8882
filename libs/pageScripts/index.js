export { ARTICLE_SCRIPT } from './ArticleScript';
export { FAVICON_SCRIPT } from './FaviconScript';
export { PAGE_SCRIPT } from './PageScript';
export { buildScrollRestoreScript } from './ScrollRestoreScript';
export { buildTextSizeScript } from './TextSizeScript';
