const { emulateLargestText } = require('./DynamicType');
const { buildFullRecords } = require('./FullContent');
const { buildOrdinaryRecords, getTimestamp } = require('./SampleContent');
const browsing = require('./scenes/Browsing');
const failures = require('./scenes/Failures');
const library = require('./scenes/Library');
const overview = require('./scenes/Overview');

const records = buildOrdinaryRecords();
const fullRecords = buildFullRecords();
const lockedRecords = {
  ...records,
  spaces: records.spaces.map((space) => ({ ...space, requiresAuthentication: space.id === 'work' }))
};

const staleRecords = {
  ...records,
  tabs: records.tabs.map((tab) => ({ ...tab, lastOpenedAt: getTimestamp(13) }))
};

const OPTIONS_BY_VARIANT = {
  light: {},
  dark: { colorScheme: 'dark' },
  'small-german': { device: 'small', language: 'de' },
  'large-japanese': { device: 'large', language: 'ja' },
  landscape: { isLandscape: true },
  'largest-text': { beforeLoad: emulateLargestText }
};

const createScene = (name, run, launchOptions) => ({ name, run, launchOptions });

/** A scene is one launch with `launchOptions`. `run(driver)` captures its states; see Driver.js. */
module.exports = [
  ...Object.entries(OPTIONS_BY_VARIANT).flatMap(([variant, options]) => [
    createScene(`${variant}-first-run`, overview.showFirstRun, options),
    createScene(`${variant}-browser`, overview.showBrowser, { ...options, records }),
    createScene(`${variant}-lists`, overview.showLists, { ...options, records })
  ]),
  createScene('full-browser', overview.showBrowser, { records: fullRecords }),
  createScene('full-lists', overview.showLists, { records: fullRecords }),
  createScene('full-limits', browsing.showLongHost, { records: fullRecords }),
  createScene('state-page', browsing.showPageTools, { records }),
  createScene('state-private', browsing.showPrivate, { records }),
  createScene('state-lock', browsing.showLock, {
    records: lockedRecords,
    authenticationResult: 'cancelled'
  }),
  createScene('state-archived', browsing.showArchiveNotice, { records: staleRecords }),
  createScene('state-empty', library.showEmptyLists, {}),
  createScene('state-tabs', library.showTabActions, { records }),
  createScene('state-favorites', library.showFavoriteActions, { records }),
  createScene('state-settings', library.showSettingsActions, { records }),
  createScene('error-load', failures.showLoadErrors, { records }),
  createScene('error-engine', failures.showEngineErrors, { records }),
  createScene('error-write', failures.showFailedWrites, { records }),
  createScene('error-page-crash', failures.showPageCrash, { records }),
  createScene('error-crash', failures.showCrash, { records }),
  createScene('error-storage-read', failures.showLaunch, { failingCalls: ['storage.multiGet'] }),
  createScene('error-newer-version', failures.showLaunch, {
    storageEntries: [['facet:schemaVersion', '999']]
  }),
  createScene('error-damaged-data', failures.showLaunch, {
    records,
    storageEntries: [['facet:favorites', '[{']]
  })
];
