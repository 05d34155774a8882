const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { expect } = require('@playwright/test');
const { startEngine } = require('../../dev/engine/EngineServer');
const { toStorageEntries } = require('../../dev/SampleRecords');
const { getScreen } = require('../../dev/shared/Screens');
const { holdBarSwipe, pressWebElement, scrollWebPage, swipeBar } = require('./Gestures');
const { getPreviewUrl } = require('./PreviewBuild');

const LAUNCH_TIMEOUT = 180000;
const ACTION_TIMEOUT = 20000;
const STORAGE_WRITES = ['storage.multiSet', 'storage.multiRemove'];

/**
 * Starts the preview with an engine and test sites of its own, and resolves once the app has hidden
 * its splash screen. `records` seeds storage (see dev/SampleRecords.js), `initialUrl` is a cold-start
 * link, a null `authenticationResult` shows the Face ID dialog, `failingCalls` names storage calls
 * that reject, and `beforeLoad(page)` runs before the app does.
 */
async function launchApp({
  records,
  storageEntries = [],
  device = 'standard',
  isLandscape = false,
  colorScheme = 'light',
  language = 'en-US',
  reducedMotion = false,
  scale = 1,
  timezoneId,
  initialUrl,
  authenticationResult = 'success',
  failingCalls = [],
  beforeLoad
} = {}) {
  const previewUrl = new URL(await getPreviewUrl());
  const stateDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'facet-state-'));
  const calls = [];
  const errors = [];
  const failingCallNames = new Set(failingCalls);
  const presets = { authenticationResult };
  const contextOptions = { colorScheme, locale: language, timezoneId };

  const engine = await startEngine({
    previewOrigin: previewUrl.origin,
    stateDirectory,
    scale,
    isLoopbackOnly: true,
    contextOptions,
    onCall(call) {
      const isSharedDownload = call.name === 'files.shareDownload';
      const download = isSharedDownload && engine.files.downloads.get(call.parameters[0]);
      calls.push(download ? { ...call, download } : call);
      if (failingCallNames.has(call.name)) throw new Error(`${call.name} was set to fail`);
    }
  });
  engine.files.storage.setEntries([
    ...(records ? toStorageEntries(records) : []),
    ...storageEntries
  ]);

  const { width, height } = getScreen(device, isLandscape);
  const page = await engine.browser.newPage({
    ...contextOptions,
    viewport: { width, height },
    deviceScaleFactor: scale,
    reducedMotion: reducedMotion ? 'reduce' : 'no-preference'
  });
  page.setDefaultTimeout(ACTION_TIMEOUT);
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  // Metro's sockets would reload the app whenever a file changes.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});
  await beforeLoad?.(page);

  const getCalls = (name) =>
    calls.filter((call) => call.name === name).map((call) => call.parameters);
  const getSurface = (viewId) => page.locator(`[data-view-id="${viewId}"]`);
  const callControl = (name, value) =>
    page.evaluate((call) => globalThis.previewControls[call.name](call.value), { name, value });
  const setPresets = (changes) => callControl('setPresets', Object.assign(presets, changes));

  async function openApp(link) {
    const query = { engine: engine.port, device, language };
    previewUrl.search = new URLSearchParams({
      ...query,
      ...(isLandscape && { landscape: '' }),
      ...(link && { link })
    });
    const launchCount = getCalls('splashScreen.hide').length;
    const errorCount = errors.length;
    const hasLaunched = () => getCalls('splashScreen.hide').length > launchCount;
    await page.addInitScript((value) => (globalThis.previewPresets = value), presets);
    const bundleResponse = page.waitForResponse(/\.(bundle|js)\b/, { timeout: LAUNCH_TIMEOUT });
    const [bundle] = await Promise.all([
      bundleResponse,
      page.goto(previewUrl.href, { timeout: LAUNCH_TIMEOUT })
    ]);
    if (!bundle.ok())
      throw new Error(`The bundle failed to build: ${await (await fetch(bundle.url())).text()}`);
    await expect
      .poll(() => hasLaunched() || errors.length > errorCount, {
        timeout: ACTION_TIMEOUT,
        intervals: [25],
        message: 'The app did not hide its splash screen'
      })
      .toBe(true);
    if (!hasLaunched()) throw new Error(`The app failed to launch: ${errors.at(-1)}`);
  }

  async function setAppState(state) {
    if (state !== 'inactive') await callControl('setAppState', 'inactive');
    await callControl('setAppState', state);
    // Each round trip lets one more of the app's queued storage writes finish.
    let callCount;
    do {
      callCount = calls.length;
      await callControl('waitForEngine');
    } while (calls.length > callCount);
  }

  async function waitForActiveView(url) {
    let view;
    const readActiveUrl = () => {
      view = engine.listViews().findLast(({ props }) => props.isActive);
      return view?.page && view.state.url ? view.page.url() : null;
    };
    const options = {
      timeout: ACTION_TIMEOUT,
      intervals: [25],
      message: 'URL of the active web view'
    };
    await expect
      .poll(readActiveUrl, options)
      .toEqual(expect[url instanceof RegExp ? 'stringMatching' : 'stringContaining'](url ?? ''));
    return view;
  }

  async function pressElement(locator, isLongPress) {
    const view = engine.listViews().find((item) => item.page === locator.page());
    await pressWebElement(getSurface(view.viewId), locator, isLongPress);
  }

  const app = {
    page,
    calls,
    errors,
    siteRequests: engine.sites.requests,
    getCalls,
    getStorageWrites: () => calls.filter(({ name }) => STORAGE_WRITES.includes(name)),
    readCollection: (name) => JSON.parse(engine.files.storage.getValue(`facet:${name}`)),
    getSharedDownloads: () =>
      calls
        .filter((call) => call.download)
        .map(({ download: { fileName, base64 } }) => ({
          fileName,
          text: Buffer.from(base64, 'base64').toString()
        })),
    listDownloads: () => [...engine.files.downloads.keys()],
    listFavicons: engine.files.favicons.listKeys,
    stateDirectory,
    setCallFailing: (name, isFailing = true) =>
      failingCallNames[isFailing ? 'add' : 'delete'](name),

    getWebPage: async (url) => (await waitForActiveView(url)).page,
    listWebViews: () =>
      engine.listViews().map(({ viewId, props, state, page: webPage }) => ({
        props,
        url: state.url,
        webPage,
        surface: getSurface(viewId)
      })),
    getLiveViewCount: () => engine.listViews().length,
    /** Reports an engine error that no test site can cause. */
    emitLoadError: async (error) => (await waitForActiveView()).emitEvent('onError', error),
    terminateWebProcess: async () =>
      (await waitForActiveView()).emitEvent('onContentProcessDidTerminate'),
    tapWebElement: (locator) => pressElement(locator, false),
    longPressWebElement: (locator) => pressElement(locator, true),
    scrollPage: async (distance) => scrollWebPage(await app.getWebPage(), distance),
    swipeBar: (direction, fraction) => swipeBar(page, direction, fraction),
    holdBarSwipe: (direction, fraction) => holdBarSwipe(page, direction, fraction),

    setAppState,
    setOffline: (isOffline) => callControl('setConnected', !isOffline),
    sendUrl: (url) => callControl('sendUrl', url),
    sendMemoryWarning: () => callControl('sendMemoryWarning'),
    setScreenReader: (isEnabled) => callControl('setScreenReader', isEnabled),
    setAuthenticationResult: (result) => setPresets({ authenticationResult: result }),
    setPickedFile: (pickedFile) => setPresets({ pickedFile }),

    /** A force-quit passes through the app switcher, which lets the app flush; a crash does not. */
    async relaunch({ initialUrl: link, isCrash = false } = {}) {
      if (!isCrash) await setAppState('background');
      await engine.disconnectApp();
      await openApp(link);
    },
    async close() {
      await engine.close();
      fs.rmSync(stateDirectory, { recursive: true, force: true });
    }
  };

  await openApp(initialUrl).catch(async (error) => {
    await app.close();
    throw error;
  });
  return app;
}

module.exports = { launchApp };
