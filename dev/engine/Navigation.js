const { LOAD_ERRORS } = require('../shared/LoadErrors');

const MAX_REDIRECT_COUNT = 16;
const MOBILE_USER_AGENT =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 17_0 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/17.0 Mobile/15E148 Safari/604.1';
const DESKTOP_USER_AGENT =
  'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/17.0 Safari/605.1.15';
const ERRORS_BY_REASON = {
  InternetDisconnected: LOAD_ERRORS.offline,
  NameNotResolved: LOAD_ERRORS.dns,
  TimedOut: LOAD_ERRORS.timeout,
  ConnectionRefused: LOAD_ERRORS.refused,
  ConnectionFailed: LOAD_ERRORS.refused,
  AddressUnreachable: LOAD_ERRORS.refused,
  ConnectionClosed: LOAD_ERRORS.connectionLost,
  ConnectionReset: LOAD_ERRORS.connectionLost
};
const CONTINUE = ['Fetch.continueRequest'];
/** An aborted navigation keeps the current page and its history, as a failed one does in WebKit. */
const ABORT = ['Fetch.failRequest', { errorReason: 'Aborted' }];

function failNavigation(view, failingUrl, error) {
  view.reportEnd();
  view.emitEvent('onError', { ...error, failingUrl });
  // A pop-up gets its page only with a commit, which Chromium's own error page provides.
  return view.page ? ABORT : ['Fetch.failRequest', { errorReason: 'Failed' }];
}

function fulfillHtmlSource({ htmlSource, props }) {
  const responseHeaders = [{ name: 'Content-Type', value: 'text/html; charset=utf-8' }];
  if (props.javaScriptEnabled === false) {
    responseHeaders.push({ name: 'Content-Security-Policy', value: "script-src 'none'" });
  }
  const body = Buffer.from(htmlSource.html).toString('base64');
  return ['Fetch.fulfillRequest', { responseCode: 200, responseHeaders, body }];
}

async function handleRequest(view, { request, redirectedRequestId }) {
  const url = request.url + (request.urlFragment ?? '');
  view.announcePopup?.(url);
  view.redirectCount = redirectedRequestId ? view.redirectCount + 1 : 0;
  if (view.redirectCount > MAX_REDIRECT_COUNT) {
    return failNavigation(view, url, LOAD_ERRORS.redirectLoop);
  }
  if (!(await view.requestPolicy(url, true))) {
    view.reportEnd();
    return ABORT;
  }
  view.reportStart(url);
  if (view.htmlSource?.baseUrl === url) return fulfillHtmlSource(view);

  const isDesktop = view.props.desktopHosts?.includes(new URL(url).hostname.replace(/^www\./, ''));
  const userAgent = isDesktop ? DESKTOP_USER_AGENT : MOBILE_USER_AGENT;
  view.sendProtocol('Emulation.setUserAgentOverride', { userAgent });
  const headers = Object.entries({ ...request.headers, 'User-Agent': userAgent });
  return ['Fetch.continueRequest', { headers: headers.map(([name, value]) => ({ name, value })) }];
}

function handleResponse(
  view,
  { requestId, request, responseErrorReason, responseStatusCode, responseHeaders }
) {
  const url = request.url + (request.urlFragment ?? '');
  // A request pauses again when its body fails; by then it is a page or a download.
  if (responseErrorReason === 'Aborted' || requestId === view.answeredRequestId) return ABORT;
  if (responseErrorReason) {
    // The protocol has no reason for TLS errors; it reports them as "Failed".
    const defaultError = url.startsWith('https:') ? LOAD_ERRORS.certificate : LOAD_ERRORS.unknown;
    return failNavigation(view, url, ERRORS_BY_REASON[responseErrorReason] ?? defaultError);
  }
  const location = responseHeaders.find(({ name }) => name.toLowerCase() === 'location')?.value;
  if (/^(?!https?:)[a-z][a-z0-9+.-]*:/i.test(location ?? '')) {
    view.requestPolicy(location, true);
    view.reportEnd();
    return ABORT;
  }
  view.answeredRequestId = requestId;
  if (responseStatusCode >= 400)
    view.emitEvent('onHttpError', { url, statusCode: responseStatusCode });
  if (responseStatusCode === 204) view.reportEnd();
  return CONTINUE;
}

async function requestCredentials(view, { origin }) {
  const credentials =
    view?.props.isActive && (await view.callClient('requestCredentials', new URL(origin).host));
  return credentials
    ? { response: 'ProvideCredentials', ...credentials }
    : { response: 'CancelAuth' };
}

/** Holds each top-frame request and response until the view of that frame has handled it. */
function interceptNavigations(browserSession, findViewByFrameId) {
  // A request that the page has cancelled in the meantime can no longer be resumed.
  const resumeRequest = (method, parameters) =>
    browserSession.send(method, parameters).catch(() => {});

  browserSession.on('Fetch.requestPaused', async (event) => {
    const view = findViewByFrameId(event.frameId);
    const isResponse = event.responseErrorReason || event.responseStatusCode;
    const handleEvent = isResponse ? handleResponse : handleRequest;
    const [method, parameters] = view ? await handleEvent(view, event) : CONTINUE;
    resumeRequest(method, { requestId: event.requestId, ...parameters });
  });
  browserSession.on('Fetch.authRequired', async ({ requestId, frameId, authChallenge }) => {
    const authChallengeResponse = await requestCredentials(
      findViewByFrameId(frameId),
      authChallenge
    );
    resumeRequest('Fetch.continueWithAuth', { requestId, authChallengeResponse });
  });
  return browserSession.send('Fetch.enable', {
    handleAuthRequests: true,
    patterns: ['Request', 'Response'].map((requestStage) => ({
      resourceType: 'Document',
      requestStage
    }))
  });
}

module.exports = { MOBILE_USER_AGENT, interceptNavigations };
