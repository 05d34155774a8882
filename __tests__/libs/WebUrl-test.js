import * as fc from 'fast-check';

import { MAX_STORED_URL_LENGTH } from '../../constants/Limits';
import {
  getDisplayHost,
  getOrigin,
  isSecureUrl,
  isWebUrl,
  normalizeWebUrl,
  removeFragment,
  toStoredUrl
} from '../../libs/domain/WebUrl';
import { PROPERTY_OPTIONS, urlTextArbitrary } from './TextArbitraries';
import { describeEachUrlImplementation } from './UrlImplementations';

test.each([
  'about:blank',
  'https://',
  'https:///a',
  'blob:https://a.com/1',
  ' https://a.com',
  null
])('%j is not a web URL', (url) => {
  expect([isWebUrl(url), getDisplayHost(url), getOrigin(url)]).toEqual([false, '', '']);
});

test.each([
  ['https://WWW.Example.com:8443/a', 'example.com'],
  ['https://bank.com:x@a@evil.com/', 'evil.com'],
  ['https://evil.com\\@bank.com/', 'evil.com'],
  ['https://evil.com?@bank.com', 'evil.com'],
  ['https://аpple.com/', 'xn--pple-43d.com'],
  ['https://www.com/', 'www.com'],
  ['http://[::1]:3000/', '[::1]']
])('displays the host of %s as %s', (url, expected) => {
  expect(getDisplayHost(url)).toBe(expected);
});

test('an origin keeps only a non-default port', () => {
  expect(getOrigin('https://user@www.a.com:443/b')).toBe('https://www.a.com');
  expect(getOrigin('http://a.com:443/b')).toBe('http://a.com:443');
});

test('only https is secure', () => {
  expect(['https://a.com', 'http://a.com', 'about:blank'].map(isSecureUrl)).toEqual([
    true,
    false,
    false
  ]);
});

test('a stored URL has no user info', () => {
  expect(toStoredUrl('https://user:p@ss@a.com/@alice')).toBe('https://a.com/@alice');
});

test('a URL over the length limit is not stored', () => {
  const longestUrl = 'https://a.com/'.padEnd(MAX_STORED_URL_LENGTH, 'a');
  expect(toStoredUrl(longestUrl)).toBe(longestUrl);
  expect(toStoredUrl(`${longestUrl}a`)).toBeNull();
});

test('removes the fragment and keeps the query', () => {
  expect(removeFragment('https://a.com/?b#c#d')).toBe('https://a.com/?b');
});

describeEachUrlImplementation(() => {
  test('the URL class leaves a normalized URL unchanged', () => {
    fc.assert(
      fc.property(urlTextArbitrary, (text) => {
        const url = normalizeWebUrl(text);
        if (url !== null) expect(new URL(url).href).toBe(url);
      }),
      PROPERTY_OPTIONS
    );
  });
});
