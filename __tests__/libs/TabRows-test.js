import { buildFavorite, buildFolder, buildTab } from '../../dev/SampleRecords';
import { buildTabRows, buildTabSearchRows, getArchiveCountdown } from '../../libs/domain/TabRows';

const HOUR = 60 * 60 * 1000;
const NOW = Date.parse('2027-01-10T12:00:00.000Z');
const folder = buildFolder({ id: 'folder' });
const tabs = [
  buildTab({ id: 'open' }),
  buildTab({ id: 'nested', folderId: 'folder' }),
  buildTab({ id: 'tile', pinned: true })
];

function buildRows(overrides) {
  return buildTabRows({
    tabs,
    folders: [folder],
    favorites: [],
    expandedFolderIds: [],
    ...overrides
  });
}

const getKeys = (rows) => rows.map((row) => row.key);

test('each tab is in exactly one of the pinned row, its folder and the open list', () => {
  expect(buildRows({ expandedFolderIds: ['folder'] })).toMatchObject([
    { sectionName: 'pinned' },
    { pinnedTabs: [{ id: 'tile' }] },
    { sectionName: 'folders' },
    { folder, tabCount: 1, isFirst: true, isLast: false },
    { key: 'nested', isNested: true, isFirst: false, isLast: true },
    { sectionName: 'openTabs' },
    { key: 'open', isFirst: true, isLast: true }
  ]);
});

test('a collapsed folder has no rows for its tabs', () => {
  expect(getKeys(buildRows())).not.toContain('nested');
});

test('an expanded empty folder has a hint row, and empty sections have no label', () => {
  const rows = buildRows({ tabs: [], expandedFolderIds: ['folder'] });
  expect(getKeys(rows)).toEqual(['label:folders', 'folder', 'hint:folder']);
});

test('a folder with favorites is listed only if it also has tabs', () => {
  const favorites = [buildFavorite({ folderId: 'folder' })];
  expect(buildRows({ favorites, tabs: [] })).toEqual([]);
  expect(getKeys(buildRows({ favorites }))).toContain('folder');
});

test('search lists the matching open tabs before the matching archived tabs', () => {
  const rows = buildTabSearchRows({
    tabs: [
      buildTab({ title: 'Mail' }),
      buildTab({ id: 'open', title: 'Tide tables', pinned: true })
    ],
    archivedTabs: [buildTab({ id: 'archived', url: 'https://tides.example/', state: 'archived' })],
    query: 'TIDE'
  });
  expect(getKeys(rows)).toEqual(['label:openTabs', 'open', 'label:archive', 'archived']);
});

test.each([
  [12, 9, {}, null],
  [12, 10, {}, 2 * HOUR],
  [12, 13, {}, -HOUR],
  [12, 11, { pinned: true }, null],
  [12, 13, { state: 'archived' }, null],
  [720, 695, {}, null],
  [720, 696, {}, 24 * HOUR]
])(
  'with a %d h interval, a %d h old tab with %j has the countdown %s',
  (interval, age, fields, expected) => {
    const tab = buildTab({ lastOpenedAt: new Date(NOW - age * HOUR).toISOString(), ...fields });
    expect(getArchiveCountdown(tab, interval, NOW)).toBe(expected);
  }
);
