import { Parser } from 'htmlparser2';

import { escapeHtml } from '../domain/HtmlText';
import { isWebUrl } from '../domain/WebUrl';

function createNameSet(names) {
  return new Set(names.trim().split(/\s+/));
}

const ALLOWED_TAG_NAMES = createNameSet(`
  a abbr b bdi bdo blockquote br caption cite code dd del details dfn div dl dt em figcaption
  figure h1 h2 h3 h4 h5 h6 hr i img ins kbd li mark ol p pre q rp rt ruby s samp section small
  span strong sub summary sup table tbody td tfoot th thead time tr u ul var wbr
  math mfrac mi mn mo mover mroot mrow msqrt msub msubsup msup mtable mtd mtext mtr munder
  munderover
`);
const VOID_TAG_NAMES = createNameSet('br hr img wbr');
// These are removed with their content. Any other unknown element is replaced by its content.
const REMOVED_TAG_NAMES = createNameSet(`
  annotation annotation-xml audio button canvas iframe noembed noframes noscript object script
  select style svg template textarea title video
`);
const TEXT_ATTRIBUTE_NAMES = createNameSet(
  'alt colspan dir display id lang reversed rowspan srcset start title'
);

function isAllowedAttribute(tagName, name, value) {
  if (name === 'href') return tagName === 'a' && (isWebUrl(value) || /^(?:#|mailto:)/i.test(value));
  if (name === 'src') return tagName === 'img' && (isWebUrl(value) || /^data:image\//i.test(value));
  // A fixed width on anything but an image would overflow the column.
  if (name === 'width' || name === 'height') return tagName === 'img';
  return TEXT_ATTRIBUTE_NAMES.has(name);
}

function serializeStartTag(tagName, attributes) {
  const serializedAttributes = Object.keys(attributes)
    .filter((name) => isAllowedAttribute(tagName, name, attributes[name]))
    .map((name) => ` ${name}="${escapeHtml(attributes[name])}"`);
  return `<${tagName}${serializedAttributes.join('')}>`;
}

/** Rebuilds untrusted `html` from allowed elements, allowed attributes and escaped text. */
export function sanitizeArticle(html) {
  const output = [];
  let removedDepth = 0;
  new Parser({
    onopentag(tagName, attributes) {
      if (REMOVED_TAG_NAMES.has(tagName)) removedDepth++;
      if (removedDepth === 0 && ALLOWED_TAG_NAMES.has(tagName)) {
        output.push(serializeStartTag(tagName, attributes));
      }
    },
    onclosetag(tagName) {
      if (removedDepth === 0 && ALLOWED_TAG_NAMES.has(tagName) && !VOID_TAG_NAMES.has(tagName)) {
        output.push(`</${tagName}>`);
      }
      if (REMOVED_TAG_NAMES.has(tagName)) removedDepth--;
    },
    ontext(text) {
      if (removedDepth === 0) output.push(escapeHtml(text));
    }
  }).end(html);
  return output.join('');
}
