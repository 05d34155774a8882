import * as fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 1000 };
export const WEB_URL_PATTERN = /^https?:\/\/[!-~]+$/;

const URL_TOKENS = [
  ...'https:// http:// HTTP: javascript: data: file:// facet:// www. example .com .test'.split(' '),
  ...'localhost 127.0.0.1 [::1] :8080 . .. / \\ ? # @ : % %2e %2F & = - 0x é 。 ／ ＠ 💩'.split(
    ' '
  ),
  ...[' ', '\n', '\0', '\ud800', '"', "'", '<', '|', '^', '`', '{']
];

/** Concatenates `tokens` and arbitrary characters, which reaches more branches than random text. */
export function buildTextArbitrary(tokens) {
  const unit = fc.oneof(
    { arbitrary: fc.constantFrom(...tokens), weight: 9 },
    { arbitrary: fc.string({ unit: 'binary', maxLength: 2 }), weight: 1 }
  );
  return fc.array(unit, { maxLength: 12 }).map((parts) => parts.join(''));
}

export const urlTextArbitrary = fc
  .tuple(fc.constantFrom('', 'https://', 'https://example.com/'), buildTextArbitrary(URL_TOKENS))
  .map((parts) => parts.join(''));
