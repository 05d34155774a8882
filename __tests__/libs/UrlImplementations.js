import { URL as NodeUrl } from 'node:url';
import { URL as MinimumUrl } from 'whatwg-url-minimum';

/** Runs `defineTests` with the phone's URL class, which has no IDNA support, and with Node's. */
export function describeEachUrlImplementation(defineTests) {
  describe.each([
    ['whatwg-url-minimum', MinimumUrl],
    ['node:url', NodeUrl]
  ])('with %s', (_, UrlClass) => {
    const originalUrlClass = globalThis.URL;
    beforeAll(() => {
      globalThis.URL = UrlClass;
    });
    afterAll(() => {
      globalThis.URL = originalUrlClass;
    });
    defineTests();
  });
}
