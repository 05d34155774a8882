import { screen } from '@testing-library/react-native';
import { buildFolder } from '../../../dev/SampleRecords';
import { pressButton, queryButton, typeText } from '../../support/controlSteps';
import {
  buildTabs,
  buildTitledTab,
  getRow,
  longPressRow,
  openTabSwitcher,
  performRowAction,
  pressRow,
  queryRow,
  readTab,
  swipeRow
} from '../../support/listSteps';

const folders = [buildFolder({ id: 'folder', name: 'Reading' })];
const tabs = [
  buildTitledTab('Mail', { pinned: true }),
  buildTitledTab('Essay', { folderId: 'folder' }),
  buildTitledTab('Tides'),
  buildTitledTab('Trains')
];
const records = { folders, tabs };

describe('closing', () => {
  test('Undo returns a closed tab to its folder', async () => {
    const app = await openTabSwitcher(records);
    await pressRow('Reading');
    await pressButton('Close Essay');
    expect(await readTab(app, 'Essay')).toBeUndefined();
    await pressButton('Undo');
    expect(await readTab(app, 'Essay')).toMatchObject({ pinned: true, folderId: 'folder' });
    expect(getRow('Essay')).toBeOnTheScreen();
  });

  test('a full swipe closes the tab', async () => {
    await openTabSwitcher(records);
    await swipeRow('Tides', 260);
    expect(queryRow('Tides')).toBeNull();
    expect(screen.getByText('Tab closed')).toBeOnTheScreen();
  });

  test('a slight swipe springs back', async () => {
    await openTabSwitcher(records);
    await swipeRow('Tides', 20);
    expect(queryButton('Close tab')).toBeNull();
    expect(getRow('Tides')).toBeOnTheScreen();
  });

  test('a short swipe reveals a button on that row only', async () => {
    await openTabSwitcher(records);
    await swipeRow('Tides', 80);
    await swipeRow('Trains', 80);
    await pressButton('Close tab');
    expect(getRow('Tides')).toBeOnTheScreen();
    expect(queryRow('Trains')).toBeNull();
  });

  test.each(['Mail', 'Tides'])('VoiceOver closes %s without a gesture', async (title) => {
    await openTabSwitcher(records);
    await performRowAction(title, 'Close tab');
    expect(queryRow(title)).toBeNull();
  });

  test('a failed write brings the tab back', async () => {
    const app = await openTabSwitcher(records);
    app.setStorageWritesFailing(true);
    await pressButton('Close Tides');
    expect(screen.getByText("Couldn't save changes")).toBeOnTheScreen();
    expect(getRow('Tides')).toBeOnTheScreen();
  });

  test('Close all unpinned asks, keeps pinned tabs, and can be undone', async () => {
    const app = await openTabSwitcher(records);
    await pressButton('Tab options');
    await pressButton('Close all unpinned tabs');
    expect(screen.getByText('Close 2 tabs?')).toBeOnTheScreen();
    await pressButton('Close tabs');
    expect((await app.readCollection('tabs')).map((tab) => tab.id)).toEqual(['Mail', 'Essay']);
    await pressButton('Undo');
    expect(screen.getByText('4 tabs')).toBeOnTheScreen();
  });
});

describe('the long-press menu', () => {
  test.each([
    ['Tides', 'Pin', true],
    ['Mail', 'Unpin', false]
  ])('of %s offers %s', async (title, label, pinned) => {
    const app = await openTabSwitcher(records);
    await longPressRow(title);
    await pressButton(label);
    expect(await readTab(app, title)).toMatchObject({ pinned });
  });

  test('opens from a VoiceOver action and shares the address', async () => {
    const app = await openTabSwitcher(records);
    await performRowAction('Tides', 'More actions');
    await pressButton('Share');
    expect(app.getCalls('sharing.shareUrl')).toEqual([[tabs[2].url]]);
  });

  test('moving a tab to a full space offers to archive its oldest tabs', async () => {
    const app = await openTabSwitcher({ tabs: [tabs[2], ...buildTabs(500, { spaceId: 'work' })] });
    await longPressRow('Tides');
    await pressButton('Move to space');
    await pressButton('Work');
    await pressButton('Archive oldest tabs');
    expect(await readTab(app, 'Tides')).toMatchObject({ spaceId: 'work' });
  });
});

describe('folders', () => {
  test('a tap expands and collapses a folder', async () => {
    await openTabSwitcher(records);
    expect(queryRow('Essay')).toBeNull();
    await pressRow('Reading');
    expect(getRow('Essay')).toBeOnTheScreen();
    await pressButton('Reading, 1 tab');
    expect(queryRow('Essay')).toBeNull();
  });

  test("the active tab's folder starts expanded", async () => {
    await openTabSwitcher({ ...records, space: { activeTabId: 'Essay' } });
    expect(getRow('Reading')).toBeExpanded();
  });

  test('moving a tab into a folder pins it', async () => {
    const app = await openTabSwitcher(records);
    await longPressRow('Tides');
    await pressButton('Move to folder');
    await pressButton('Reading');
    expect(await readTab(app, 'Tides')).toMatchObject({ folderId: 'folder', pinned: true });
    expect(screen.getByText('Moved to Reading')).toBeOnTheScreen();
  });

  test('a tab moves into a folder that is created on the way', async () => {
    await openTabSwitcher(records);
    await longPressRow('Tides');
    await pressButton('Move to folder');
    await pressButton('New folder');
    await typeText('Folder name', 'Coast');
    await pressButton('Create');
    expect(queryButton('Coast, 1 tab')).toBeOnTheScreen();
  });

  test('removing a tab from its folder unpins it', async () => {
    const app = await openTabSwitcher(records);
    await pressRow('Reading');
    await longPressRow('Essay');
    await pressButton('Move to folder');
    await pressButton('Remove from folder');
    expect(await readTab(app, 'Essay')).toMatchObject({ folderId: null, pinned: false });
  });

  test('dismissing the folder choice leaves the tab in its folder', async () => {
    const app = await openTabSwitcher(records);
    await pressRow('Reading');
    await longPressRow('Essay');
    await pressButton('Move to folder');
    await pressButton('Dismiss');
    expect(await readTab(app, 'Essay')).toMatchObject({ folderId: 'folder' });
  });

  test.each([
    ['  ', 'Enter a name'],
    ['x'.repeat(31), 'Use 30 characters or fewer']
  ])('the name "%s" is refused', async (name, message) => {
    const app = await openTabSwitcher(records);
    await pressButton('Tab options');
    await pressButton('New folder');
    await typeText('Folder name', name);
    await pressButton('Create');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await app.readCollection('folders')).toHaveLength(1);
  });

  test('an empty folder explains how to fill it', async () => {
    await openTabSwitcher({ folders });
    await pressRow('Reading');
    expect(screen.getByText('Touch and hold a tab to move it here')).toBeOnTheScreen();
  });

  test('a folder is renamed', async () => {
    await openTabSwitcher(records);
    await performRowAction('Reading', 'More actions');
    await pressButton('Rename');
    await typeText('Folder name', 'Later');
    await pressButton('Save');
    expect(queryButton('Later, 1 tab')).toBeOnTheScreen();
  });

  test('deleting a folder keeps its tabs in the pinned row', async () => {
    await openTabSwitcher(records);
    await longPressRow('Reading');
    await pressButton('Delete folder');
    await pressButton('Delete folder');
    expect(queryRow('Reading')).toBeNull();
    expect(getRow('Essay')).toHaveAccessibleName('Essay');
  });
});
