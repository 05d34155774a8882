function createLoadError(code, description) {
  return { domain: 'NSURLErrorDomain', code, description };
}

/** The errors that WKWebView reports, by cause. */
const LOAD_ERRORS = {
  offline: createLoadError(-1009, 'The Internet connection appears to be offline.'),
  certificate: createLoadError(-1202, 'The certificate for this server is invalid.'),
  dns: createLoadError(-1003, 'A server with the specified hostname could not be found.'),
  timeout: createLoadError(-1001, 'The request timed out.'),
  refused: createLoadError(-1004, 'Could not connect to the server.'),
  connectionLost: createLoadError(-1005, 'The network connection was lost.'),
  redirectLoop: createLoadError(-1007, 'too many HTTP redirects'),
  unknown: createLoadError(-1, 'unknown error')
};

module.exports = { LOAD_ERRORS };
