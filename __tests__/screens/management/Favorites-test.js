import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildFavorite, buildFolder, buildTab } from '../../../dev/SampleRecords';
import {
  getButton,
  longPressButton,
  performAccessibilityAction,
  pressButtons,
  queryButton,
  typeText,
  waitUntilIdle
} from '../../support/controlSteps';
import { PERSONAL, WORK } from '../../support/managementFixtures';
import renderApp from '../../support/renderApp';

const TRIP = buildFolder({ name: 'Trip' });
const MAIL = buildFavorite({ title: 'Mail', url: 'https://mail.example.com/' });
const NEWS = buildFavorite({ title: 'News', url: 'https://news.example.com/' });
const BANK = buildFavorite({ title: 'Bank', url: 'https://bank.example.com/' });
const TRAINS = buildFavorite({ title: 'Trains', folderId: TRIP.id });
const TAB = buildTab({ title: 'Tide tables', url: 'https://wiki.example.org/tides' });
const OPEN_PAGE = { spaces: [{ ...PERSONAL, activeTabId: TAB.id }], tabs: [TAB] };
const EMPTY = { favorites: [], folders: [] };

function renderStartPanel(records) {
  return renderApp({
    records: {
      spaces: [PERSONAL, WORK],
      folders: [TRIP],
      favorites: [MAIL, NEWS, BANK, TRAINS],
      ...records
    }
  });
}

async function openFavorites(records) {
  const app = await renderStartPanel(records);
  await pressButtons('Menu', 'Favorites');
  return app;
}

function buildSites(count) {
  return Array.from({ length: count }, (_, index) => buildFavorite({ title: `Site ${index}` }));
}

async function readTopLevelTitles(app) {
  return (await app.readCollection('favorites'))
    .filter((favorite) => favorite.folderId === null)
    .sort((first, second) => first.order - second.order)
    .map((favorite) => favorite.title);
}

describe('the start panel', () => {
  test('opens a favorite in a tab', async () => {
    const app = await renderStartPanel();
    await pressButtons('Mail');
    expect(await app.readCollection('tabs')).toMatchObject([{ url: MAIL.url }]);
  });

  test('opens a folder on the Favorites screen', async () => {
    await renderStartPanel();
    await pressButtons('Trip, folder with 1 favorite');
    expect(getButton('Trains')).toBeOnTheScreen();
  });

  test('shows ten of many favorites and leads to the rest', async () => {
    await renderStartPanel({ favorites: buildSites(200) });
    expect(screen.getAllByText(/^Site \d/)).toHaveLength(10);
    await pressButtons('Show all');
    expect(getButton('Site 10')).toBeOnTheScreen();
  });

  test('invites the first favorite when there is none', async () => {
    await renderStartPanel(EMPTY);
    expect(screen.getByText(/top sites one tap away/)).toBeOnTheScreen();
    await pressButtons('Add a favorite');
    await typeText('Address', 'example.com');
    await pressButtons('Add');
    expect(getButton('example.com')).toBeOnTheScreen();
  });
});

describe('the grid', () => {
  test('has an empty state', async () => {
    await openFavorites(EMPTY);
    expect(screen.getByText('No favorites yet')).toBeOnTheScreen();
  });

  test('omits the favorites of other spaces', async () => {
    await openFavorites({ favorites: [MAIL, { ...NEWS, spaceId: WORK.id }] });
    expect(getButton('Mail')).toBeOnTheScreen();
    expect(queryButton('News')).toBeNull();
  });

  test('omits a folder that holds only tabs', async () => {
    await openFavorites({ favorites: [MAIL], tabs: [buildTab({ folderId: TRIP.id })] });
    expect(queryButton(/^Trip/)).toBeNull();
  });

  test('opens a favorite in the current tab and returns to the Browser', async () => {
    const app = await openFavorites(OPEN_PAGE);
    await pressButtons('Mail');
    expect(getButton('Tabs: 1')).toBeOnTheScreen();
    expect(app.getActiveWebView().commands).toContainEqual({ name: 'loadUrl', argument: MAIL.url });
  });

  test('opens a favorite in a new tab', async () => {
    const app = await openFavorites(OPEN_PAGE);
    await longPressButton('Mail');
    await pressButtons('Open in new tab');
    expect(await app.readCollection('tabs')).toMatchObject([{ url: TAB.url }, { url: MAIL.url }]);
  });

  test('searches inside folders too', async () => {
    await openFavorites();
    await typeText('Search favorites', 'trai');
    await waitUntilIdle();
    expect(getButton('Trains')).toBeOnTheScreen();
    expect(queryButton('Mail')).toBeNull();
  });

  test('says when a search has no match', async () => {
    await openFavorites();
    await typeText('Search favorites', 'zebra');
    await waitUntilIdle();
    expect(screen.getByText('No results')).toBeOnTheScreen();
  });

  test('mounts a bounded number of 5,000 favorites', async () => {
    await openFavorites({ favorites: buildSites(5000) });
    expect(screen.getAllByText(/^Site \d/).length).toBeLessThan(100);
  });

  test('mounts a bounded number of 1,000 folders', async () => {
    await openFavorites({
      favorites: [],
      folders: Array.from({ length: 1000 }, () => buildFolder())
    });
    expect(screen.getAllByText('Reading').length).toBeLessThan(100);
  });
});

describe('adding', () => {
  test('offers the current page', async () => {
    const app = await openFavorites({ ...OPEN_PAGE, ...EMPTY });
    await pressButtons('Add a favorite', 'Add');
    expect(await app.readCollection('favorites')).toMatchObject([
      { url: TAB.url, title: TAB.title }
    ]);
  });

  test('puts a typed address into the open folder', async () => {
    const app = await openFavorites();
    await pressButtons(/^Trip/, 'Add a favorite');
    await typeText('Address', 'hotel.example.com');
    await typeText('Name (optional)', 'Hotel');
    await pressButtons('Add');
    expect((await app.readCollection('favorites')).at(-1)).toMatchObject({
      url: 'https://hotel.example.com/',
      title: 'Hotel',
      folderId: TRIP.id
    });
  });

  test.each([
    ['', 'Enter a web address, like example.com'],
    ['cheap flights', 'Enter a web address, like example.com'],
    ['javascript:alert(1)', 'Enter a web address, like example.com'],
    ['mail.example.com', 'This page is already in Favorites']
  ])('refuses "%s" and keeps the text', async (address, message) => {
    const app = await openFavorites();
    await pressButtons('Add a favorite');
    await typeText('Address', address);
    await pressButtons('Add');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Address').props.value).toBe(address);
    expect(await app.readCollection('favorites')).toHaveLength(4);
  });
});

describe('editing', () => {
  test('renames a favorite', async () => {
    const app = await openFavorites();
    await pressButtons('Edit', 'Mail', 'Rename');
    await typeText('Name', 'Inbox');
    await pressButtons('Save');
    expect(await readTopLevelTitles(app)).toEqual(['Inbox', 'News', 'Bank']);
  });

  test('refuses an empty name', async () => {
    await openFavorites();
    await performAccessibilityAction('Mail', 'Rename');
    await typeText('Name', ' ');
    await pressButtons('Save');
    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  });

  test('deletes a favorite, and Undo restores its position', async () => {
    const app = await openFavorites();
    await longPressButton('News');
    await pressButtons('Delete');
    expect(await readTopLevelTitles(app)).toEqual(['Mail', 'Bank']);
    await pressButtons('Undo');
    expect(await readTopLevelTitles(app)).toEqual(['Mail', 'News', 'Bank']);
  });

  test('moves a favorite into a folder', async () => {
    await openFavorites();
    await longPressButton('Mail');
    await pressButtons('Move to folder', 'Trip');
    expect(getButton('Trip, folder with 2 favorites')).toBeOnTheScreen();
    expect(queryButton('Mail')).toBeNull();
  });

  test('moves a favorite into a new folder', async () => {
    await openFavorites();
    await longPressButton('Mail');
    await pressButtons('Move to folder', 'New folder');
    await typeText('Folder name', 'Daily');
    await pressButtons('Create');
    expect(getButton('Daily, folder with 1 favorite')).toBeOnTheScreen();
  });

  test('offers 25 of 1,000 folders and finds the others by name', async () => {
    const folders = Array.from({ length: 1000 }, (_, index) =>
      buildFolder({ name: `Topic ${index}` })
    );
    await renderStartPanel({ folders, favorites: [MAIL] });
    await performAccessibilityAction('Mail', 'Move to folder');
    expect(screen.getAllByText(/^Topic \d/)).toHaveLength(25);
    await typeText('Search folders', '999');
    await pressButtons('Topic 999');
    expect(screen.getByText('Moved to Topic 999')).toBeOnTheScreen();
  });

  test('moves a favorite out of its folder', async () => {
    const app = await openFavorites();
    await pressButtons(/^Trip/);
    await longPressButton('Trains');
    await pressButtons('Move to folder', 'Remove from folder');
    expect(await readTopLevelTitles(app)).toContain('Trains');
    expect(screen.getByText('This folder is empty')).toBeOnTheScreen();
  });

  test('reorders through an accessibility action', async () => {
    const app = await openFavorites();
    await performAccessibilityAction('Bank', 'Move earlier');
    expect(await readTopLevelTitles(app)).toEqual(['Mail', 'Bank', 'News']);
  });

  test('reorders through the menu', async () => {
    const app = await openFavorites();
    await pressButtons('Edit', 'Mail', 'Change position', 'Move to end');
    expect(await readTopLevelTitles(app)).toEqual(['News', 'Bank', 'Mail']);
  });

  test('shows 48 draggable favorites at a time', async () => {
    await openFavorites({ folders: [], favorites: buildSites(100) });
    await pressButtons('Edit');
    expect(screen.getAllByText(/^Site \d/)).toHaveLength(48);
    await pressButtons('Show next', 'Show next');
    expect(screen.getByText('97–100 of 100')).toBeOnTheScreen();
    expect(screen.getByText('Site 99')).toBeOnTheScreen();
  });

  test('applies a drop in a later range to the favorites of that range', async () => {
    const app = await openFavorites({ favorites: buildSites(50) });
    await pressButtons('Edit', 'Show next');
    const [grid] = screen.UNSAFE_getAllByProps({ columns: 4 });
    act(() => grid.props.onDragEnd({ fromIndex: 0, toIndex: 2 }));
    await waitUntilIdle();
    expect((await readTopLevelTitles(app)).slice(46)).toEqual([
      'Site 46',
      'Site 48',
      'Site 49',
      'Site 47'
    ]);
  });
});

describe('folders', () => {
  test('creates a folder', async () => {
    await openFavorites();
    await pressButtons('More', 'New folder');
    await typeText('Folder name', 'Recipes');
    await pressButtons('Create');
    expect(getButton('Recipes, folder with 0 favorites')).toBeOnTheScreen();
  });

  test('deleting the open folder returns to the top level with its favorites', async () => {
    await openFavorites();
    await pressButtons(/^Trip/, 'More', 'Delete folder', 'Delete folder');
    expect(getButton('Trains')).toBeOnTheScreen();
    await pressButtons('Back');
    expect(getButton('Menu')).toBeOnTheScreen();
  });

  test('opens a folder once on a double tap', async () => {
    await openFavorites();
    const tile = getButton(/^Trip/);
    act(() => [tile, tile].forEach((element) => fireEvent.press(element)));
    await waitUntilIdle();
    await pressButtons('Back');
    expect(getButton('Mail')).toBeOnTheScreen();
  });
});
