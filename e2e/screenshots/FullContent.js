const { buildFavorite, buildSpace, buildTab } = require('../../dev/SampleRecords');
const { buildOrdinaryRecords, getUrl } = require('./SampleContent');

const LONG_SPACE_NAMES = {
  personal: 'Personal projects and pastimes',
  work: 'Westmoreland Museum Commission',
  garden: 'Garden, greenhouse and orchard'
};
const LONG_FOLDER_NAME = 'Spring launch and press events';
const LONG_SUBDOMAIN = 'collections-and-conservation-department.northern-regional-archives';
const LONG_TITLE =
  'Coastal heritage survey: a comprehensive reassessment of lighthouses, harbours and sea walls';

/** `[name, iconName, colorHex]` of the spaces that follow the ordinary three. */
const EXTRA_SPACES = [
  ['Travel', 'airplane', '#2A9BF0'],
  ['Cooking', 'restaurant', '#F7803C'],
  ['Studies', 'school', '#F2B01E'],
  ['Cycling', 'bicycle', '#7CB932'],
  ['Money', 'wallet', '#12A5B0'],
  ['Music', 'musical-notes', '#8F55EE'],
  ['Painting', 'color-palette', '#CF4FCB'],
  ['Family', 'people', '#F0569B'],
  ['Code', 'code-slash', '#66758C'],
  ['Reading', 'book', '#F2545B'],
  ['Shopping', 'cart', '#F7803C'],
  ['Games', 'game-controller', '#5661F0'],
  ['Training', 'barbell', '#1FAF7A'],
  ['Photos', 'camera', '#2A9BF0'],
  ['Films', 'film', '#8F55EE'],
  ['Pets', 'paw', '#F2B01E'],
  ['Repairs', 'construct', '#66758C']
];

/** The ordinary records at their limits: 20 spaces, 500 open tabs, and the longest names. */
function buildFullRecords() {
  const records = buildOrdinaryRecords();
  const buildLongPage = (index) => ({
    spaceId: 'work',
    url: getUrl(LONG_SUBDOMAIN, String(index)),
    title: LONG_TITLE
  });
  const buildLongPages = (length, buildRecord, fields) =>
    Array.from({ length }, (_, index) => buildRecord({ ...buildLongPage(index), ...fields }));

  const openTabCount = records.tabs.filter(
    (tab) => tab.spaceId === 'work' && !tab.archivedAt
  ).length;

  return {
    ...records,
    spaces: [
      ...records.spaces.map((space) => ({ ...space, name: LONG_SPACE_NAMES[space.id] })),
      ...EXTRA_SPACES.map(([name, iconName, colorHex]) => buildSpace({ name, iconName, colorHex }))
    ],
    tabs: [
      ...records.tabs,
      ...buildLongPages(4, buildTab, { pinned: true }),
      ...buildLongPages(500 - 4 - openTabCount, buildTab),
      ...buildLongPages(3, buildTab, { state: 'archived' })
    ],
    folders: records.folders.map((folder) => ({ ...folder, name: LONG_FOLDER_NAME })),
    favorites: [...records.favorites, ...buildLongPages(60, buildFavorite)],
    history: records.history.map((visit, index) => ({ ...visit, ...buildLongPage(index) })),
    siteRules: [{ host: `${LONG_SUBDOMAIN}.example.test`, spaceId: 'work' }]
  };
}

module.exports = { LONG_SUBDOMAIN, buildFullRecords };
