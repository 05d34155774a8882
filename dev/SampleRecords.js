/**
 * Record builders for tests, screenshots and benchmarks. This is a CommonJS module without imports,
 * so that Jest, Playwright and plain Node can all load it.
 *
 * Each builder returns a valid record with a unique id. Timestamps default to the current time, and
 * `spaceId` defaults to 'space-1'.
 */
const SCHEMA_VERSION = 1;
const DEFAULT_SPACE_ID = 'space-1';

let recordCount = 0;

function getTimestamp() {
  return new Date(Date.now()).toISOString();
}

/** A UUID derived from `text`, so that the same space id always has the same data store. */
function deriveUuid(text) {
  const hash = Array.from(text).reduce(
    (value, character) => (value * 131 + character.codePointAt(0)) % 2 ** 44,
    0
  );
  return `00000000-0000-4000-8000-${hash.toString(16).padStart(12, '0')}`;
}

function buildSpace(overrides = {}) {
  const id = overrides.id ?? `sample-space-${recordCount}`;
  return {
    id,
    name: 'Personal',
    iconName: 'home',
    colorHex: '#F2545B',
    texture: 'none',
    order: recordCount++,
    dataStoreId: deriveUuid(id),
    activeTabId: null,
    createdAt: getTimestamp(),
    requiresAuthentication: false,
    ...overrides
  };
}

function buildPageFields(prefix) {
  const index = recordCount++;
  return {
    id: `sample-${prefix}-${index}`,
    spaceId: DEFAULT_SPACE_ID,
    url: `https://example.com/${prefix}/${index}`,
    title: `Page ${index}`
  };
}

/** `state` and `archivedAt` default to agree with each other, and `pinned` with `folderId`. */
function buildTab(overrides = {}) {
  return {
    ...buildPageFields('tab'),
    faviconUri: null,
    state: overrides.archivedAt ? 'archived' : 'open',
    pinned: Boolean(overrides.folderId),
    folderId: null,
    scrollY: 0,
    lastOpenedAt: getTimestamp(),
    archivedAt: overrides.state === 'archived' ? getTimestamp() : null,
    order: recordCount,
    ...overrides
  };
}

function buildFolder(overrides = {}) {
  const order = recordCount++;
  const id = `sample-folder-${order}`;
  return { id, spaceId: DEFAULT_SPACE_ID, name: 'Reading', order, ...overrides };
}

function buildFavorite(overrides = {}) {
  return { ...buildPageFields('favorite'), folderId: null, order: recordCount, ...overrides };
}

function buildVisit(overrides = {}) {
  return { ...buildPageFields('visit'), visitedAt: getTimestamp(), ...overrides };
}

function buildSettings(overrides = {}) {
  return {
    archiveIntervalHours: 12,
    searchEngine: 'duckduckgo',
    appIcon: 'icon1',
    lastSpaceId: null,
    readerTextSizePercentage: 100,
    ...overrides
  };
}

/**
 * The `[key, json]` pairs that seed a storage with `collections`. It adds the schema version and
 * the backup of `spaces`, and defaults `lastSpaceId` to the first space.
 */
function toStorageEntries({ spaces = [], settings = buildSettings(), ...collections }) {
  const sortedSpaces = spaces.slice().sort((first, second) => first.order - second.order);
  const values = {
    schemaVersion: SCHEMA_VERSION,
    spaces: sortedSpaces,
    spacesBackup: sortedSpaces,
    settings: { ...settings, lastSpaceId: settings.lastSpaceId ?? sortedSpaces[0]?.id ?? null },
    ...collections
  };
  return Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [`facet:${name}`, JSON.stringify(value)]);
}

module.exports = {
  buildSpace,
  buildTab,
  buildFolder,
  buildFavorite,
  buildVisit,
  buildSettings,
  toStorageEntries
};
