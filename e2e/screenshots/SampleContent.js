const samples = require('../../dev/SampleRecords');

const HOUR_MS = 60 * 60 * 1000;

const getUrl = (subdomain, path = '') => `https://${subdomain}.example.test/${path}`;
const getTimestamp = (hoursAgo) => new Date(Date.now() - hoursAgo * HOUR_MS).toISOString();

const ARTICLE_URL = getUrl('fieldnotes');

/** `[subdomain, title, hoursAgo]`, newest first. */
const PAST_PAGES = [
  ['notes', 'Coaching notes, March', 0.4],
  ['docs', 'Quarterly plan', 2.7],
  ['news', 'Morning briefing for Tuesday', 4.3],
  ['travel', 'Trains to Lisbon', 22.6],
  ['atlas', 'Coastal erosion', 25.1],
  ['board', 'Board: week 11', 27.9],
  ['bank', 'Statements', 49.2],
  ['recipes', 'Lemon and barley soup', 51.5]
];

function buildSpaces() {
  return [
    { id: 'personal', name: 'Personal', texture: 'dots' },
    {
      id: 'work',
      name: 'Work',
      iconName: 'briefcase',
      colorHex: '#5661F0',
      activeTabId: 'article'
    },
    {
      id: 'garden',
      name: 'Garden',
      iconName: 'leaf',
      colorHex: '#1FAF7A',
      texture: 'grain',
      activeTabId: 'moon'
    }
  ].map((fields) => samples.buildSpace(fields));
}

function buildTabs() {
  const buildWorkTab = (subdomain, title, hoursAgo, fields) =>
    samples.buildTab({
      spaceId: 'work',
      url: getUrl(subdomain),
      title,
      lastOpenedAt: getTimestamp(hoursAgo),
      ...fields
    });
  return [
    buildWorkTab('mail', 'Mail', 1, { pinned: true }),
    buildWorkTab('calendar', 'Calendar', 2, { pinned: true }),
    buildWorkTab('docs', 'Docs', 5, { pinned: true }),
    buildWorkTab('tasks', 'Launch checklist', 1, { folderId: 'launch' }),
    buildWorkTab('board', 'Board: week 12', 3, { folderId: 'launch' }),
    buildWorkTab('fieldnotes', 'Walking the coast path', 0, { id: 'article' }),
    buildWorkTab('coastguard', 'Coast weather warnings', 2),
    buildWorkTab('wiki', 'Tide tables', 10.9),
    ...PAST_PAGES.map(([subdomain, title, hoursAgo]) =>
      buildWorkTab(subdomain, title, hoursAgo + 12, { archivedAt: getTimestamp(hoursAgo) })
    ),
    samples.buildTab({ id: 'moon', spaceId: 'garden', url: getUrl('wiki', 'moon'), title: 'Moon' })
  ];
}

function buildFavorites(spaceId, titles, folderId = null) {
  return titles.map((title) =>
    samples.buildFavorite({ spaceId, folderId, title, url: getUrl(title.toLowerCase()) })
  );
}

/** Three spaces after a few days of use. The app opens on an article in Work. */
function buildOrdinaryRecords() {
  return {
    spaces: buildSpaces(),
    tabs: buildTabs(),
    folders: [
      samples.buildFolder({ id: 'launch', spaceId: 'work', name: 'Spring launch' }),
      samples.buildFolder({ id: 'trip', spaceId: 'personal', name: 'Trip' })
    ],
    favorites: [
      ...buildFavorites('personal', ['Mail', 'Calendar', 'Wiki', 'Recipes', 'News', 'Bank']),
      ...buildFavorites('personal', ['Trains', 'Hotel', 'Maps', 'Ferry'], 'trip'),
      ...buildFavorites('work', ['Mail', 'Calendar', 'Docs', 'Board', 'Payroll', 'Wiki']),
      ...buildFavorites('work', ['Roadmap', 'Press', 'Assets'], 'launch')
    ],
    history: PAST_PAGES.map(([subdomain, title, hoursAgo]) =>
      samples.buildVisit({
        spaceId: 'work',
        url: getUrl(subdomain, 'recent'),
        title,
        visitedAt: getTimestamp(hoursAgo)
      })
    ),
    siteRules: [
      { host: 'docs.example.test', spaceId: 'work' },
      { host: 'seeds.example.test', spaceId: 'garden' }
    ],
    settings: samples.buildSettings({ lastSpaceId: 'work' })
  };
}

module.exports = { ARTICLE_URL, getTimestamp, getUrl, buildOrdinaryRecords };
