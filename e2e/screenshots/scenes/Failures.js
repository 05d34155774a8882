const { getUrl } = require('../SampleContent');

const ADDRESSES_BY_ERROR_KIND = {
  certificate: getUrl('untrusted'),
  dns: getUrl('missing'),
  refused: 'plain.example.test',
  redirectLoop: getUrl('lab', 'loop')
};

const CODES_BY_ERROR_KIND = {
  timeout: -1001,
  connectionLost: -1005,
  secureConnection: -1200,
  unknown: -1
};

async function showEngineErrors({ app, capture, tap, waitForText }) {
  for (const [kind, code] of Object.entries(CODES_BY_ERROR_KIND)) {
    await app.emitLoadError({ domain: 'NSURLErrorDomain', code, failingUrl: getUrl('seeds') });
    await waitForText(`loadError.${kind}.title`);
    await capture(kind.toLowerCase());
    await tap('bar.back');
  }
}

async function showLoadErrors({ app, capture, loadAddress, tap, waitForText }) {
  for (const [kind, address] of Object.entries(ADDRESSES_BY_ERROR_KIND)) {
    await loadAddress(address);
    await waitForText(`loadError.${kind}.title`);
    await capture(kind.toLowerCase());
  }
  await loadAddress('http://plain.example.test/');
  await app.getWebPage('http://plain');
  await capture('not-secure');
  await loadAddress(getUrl('lab', '500'));
  await app.getWebPage('/500');
  await capture('server-error');
  await loadAddress(getUrl('lab', 'apps'));
  await (await app.getWebPage('/apps')).getByRole('link', { name: 'Send an email' }).click();
  await capture('other-app');
  await tap('common.cancel');
  await app.setOffline(true);
  await loadAddress(getUrl('seeds'));
  await waitForText('loadError.offline.title');
  await capture('offline');
}

async function showFailedWrites({ app, capture, loadAddress, openMenuItem, waitForText }) {
  await app.getWebPage('fieldnotes');
  await loadAddress(getUrl('lab', 'interrupted-download'));
  await waitForText('download.state.failed');
  await capture('download');
  app.setCallFailing('storage.multiSet');
  await openMenuItem('menu.pin');
  await waitForText('notice.saveFailed');
  await capture('save');
}

async function showPageCrash({ app, capture, waitForIdle, waitForText }) {
  await app.terminateWebProcess();
  await waitForIdle();
  await app.terminateWebProcess();
  await waitForText('loadError.crashed.title');
  await capture('panel');
}

/** The History screen reads the time zone while it renders, so this makes its rendering throw. */
async function showCrash({ capture, openMenuItem, page, waitForText }) {
  await page.evaluate(() => delete Date.prototype.getTimezoneOffset);
  await openMenuItem('menu.history');
  await waitForText('startup.crashed.title');
  await capture('screen');
}

const showLaunch = ({ capture }) => capture('launch');

module.exports = {
  showEngineErrors,
  showLoadErrors,
  showFailedWrites,
  showPageCrash,
  showCrash,
  showLaunch
};
