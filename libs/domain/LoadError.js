const URL_ERROR_DOMAIN = 'NSURLErrorDomain';

const URL_ERROR_CODES = {
  offline: [-1009, -1018, -1020],
  certificate: [-1201, -1202, -1203, -1204, -1205, -1206],
  secureConnection: [-1200],
  dns: [-1003, -1006],
  timeout: [-1001],
  refused: [-1004],
  connectionLost: [-1005],
  redirectLoop: [-1007]
};

/** Maps the NSError of a failed load to a key of URL_ERROR_CODES, or to 'unknown'. */
export function classifyLoadError({ domain, code }) {
  if (domain !== URL_ERROR_DOMAIN) return 'unknown';
  const errorKinds = Object.keys(URL_ERROR_CODES);
  return errorKinds.find((kind) => URL_ERROR_CODES[kind].includes(code)) ?? 'unknown';
}
