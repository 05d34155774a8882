import { classifyLoadError } from '../../libs/domain/LoadError';

test.each([
  [-1009, 'offline'],
  [-1020, 'offline'],
  [-1202, 'certificate'],
  [-1200, 'secureConnection'],
  [-1003, 'dns'],
  [-1001, 'timeout'],
  [-1004, 'refused'],
  [-1005, 'connectionLost'],
  [-1007, 'redirectLoop'],
  [-1, 'unknown']
])('classifies NSURLErrorDomain %i as %s', (code, expected) => {
  expect(classifyLoadError({ domain: 'NSURLErrorDomain', code })).toBe(expected);
});

test('ignores a known code in another domain', () => {
  expect(classifyLoadError({ domain: 'WebKitErrorDomain', code: -1009 })).toBe('unknown');
});
