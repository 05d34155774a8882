import * as fc from 'fast-check';

import { parseAddressInput, resolveAddressInput } from '../../libs/domain/AddressInput';
// Rows of [input, URL | 'search' | 'empty'], keyed by the browser whose tests show the result
// (adapted to the https default), or by 'model-labelled'.
import addressCases from './AddressCases.json';
import { PROPERTY_OPTIONS, WEB_URL_PATTERN, urlTextArbitrary } from './TextArbitraries';
import { describeEachUrlImplementation } from './UrlImplementations';

describeEachUrlImplementation(() => {
  test.each(Object.values(addressCases).flat())('parses %j as %s', (input, expected) => {
    const { type, url } = parseAddressInput(input);
    expect(url ?? type).toBe(expected);
  });

  test('resolves any text to nothing or to an ASCII http(s) URL', () => {
    fc.assert(
      fc.property(urlTextArbitrary, (text) => {
        const result = resolveAddressInput(text, 'duckduckgo');
        return result === null || WEB_URL_PATTERN.test(result.url);
      }),
      PROPERTY_OPTIONS
    );
  });
});

test('sends a query to the chosen search engine as one encoded parameter', () => {
  expect(resolveAddressInput(' salt &\npepper #1 ', 'kagi')).toEqual({
    url: 'https://kagi.com/search?q=salt%20%26%20pepper%20%231',
    isSearch: true,
    isSchemeAdded: false
  });
});

test('reports whether the scheme was added', () => {
  expect(resolveAddressInput('example.com', 'kagi').isSchemeAdded).toBe(true);
  expect(resolveAddressInput(' HTTPS://example.com', 'kagi').isSchemeAdded).toBe(false);
});

test('resolves empty input to null', () => {
  expect(resolveAddressInput('  ', 'kagi')).toBeNull();
});
