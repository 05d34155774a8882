import * as fc from 'fast-check';

import { parseIncomingLink } from '../../libs/domain/IncomingLink';
import { PROPERTY_OPTIONS, WEB_URL_PATTERN, urlTextArbitrary } from './TextArbitraries';

test.each([
  ['https://example.com/a?url=b', 'https://example.com/a?url=b'],
  ['facet://open?url=https%3A%2F%2Fa.com%2F%3Fq%3Da%2526b%23c', 'https://a.com/?q=a%26b#c'],
  ['FACET://open/?source=mail&url=https%3A%2F%2Fa.com&x=1', 'https://a.com/'],
  ['facet://open?url=https://a.com/?q=a%26b&page=2#c', 'https://a.com/?q=a%26b&page=2#c'],
  ['facet://open?url=https://a.com/?q%3D1%26page%3D2', 'https://a.com/?q=1&page=2'],
  ['facet://open?url=https://a.com/c++', 'https://a.com/c++']
])('%s opens %s', (link, url) => {
  expect(parseIncomingLink(link)).toEqual({ type: 'url', url });
});

test.each([
  'facet://open',
  'facet://open?url=',
  'facet://open?url=%E0%A4%A',
  'facet://open?url=javascript%3Aalert(1)',
  'facet://open?url=facet%3A%2F%2Fopen%3Furl%3Dhttps%3A%2F%2Fa.com',
  'facet://settings?url=https://a.com',
  'file:///etc/hosts'
])('refuses %s', (link) => {
  expect(parseIncomingLink(link)).toEqual({ type: 'refused' });
});

test.each([null, 'facet://', 'exp+facet://expo-development-client/?url=http%3A%2F%2Flocalhost'])(
  'treats %s as a plain launch',
  (link) => {
    expect(parseIncomingLink(link)).toEqual({ type: 'none' });
  }
);

test('never yields a URL that is not http(s)', () => {
  fc.assert(
    fc.property(fc.constantFrom('', 'facet://open?url='), urlTextArbitrary, (prefix, text) => {
      const { type, url } = parseIncomingLink(prefix + text);
      return type !== 'url' || WEB_URL_PATTERN.test(url);
    }),
    PROPERTY_OPTIONS
  );
});
