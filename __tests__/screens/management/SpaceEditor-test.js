import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildFavorite, buildTab, buildVisit } from '../../../dev/SampleRecords';
import {
  getButton,
  pressButtons,
  pressControl,
  queryButton,
  typeText,
  waitUntilIdle
} from '../../support/controlSteps';
import { GARDEN, LOCKED_WORK, PERSONAL, WORK } from '../../support/managementFixtures';
import renderApp from '../../support/renderApp';

async function openEditor(buttonName, records) {
  const app = await renderApp({ records: { spaces: [PERSONAL, WORK, GARDEN], ...records } });
  await pressButtons('Menu', 'Edit spaces', buttonName);
  return app;
}

async function readWork(app) {
  return (await app.readCollection('spaces')).find((space) => space.id === 'work');
}

describe('an existing space', () => {
  test('saves the name, color, icon and texture without a question', async () => {
    const app = await openEditor(/^Work/);
    await typeText('Space name', 'Studio');
    await pressControl('radio', 'Amber');
    await pressControl('radio', 'Camera');
    await pressControl('radio', 'Paper');
    await pressButtons('Save');
    expect(await readWork(app)).toMatchObject({
      name: 'Studio',
      colorHex: '#F2B01E',
      iconName: 'camera',
      texture: 'paper'
    });
    expect(getButton(/^Studio/)).toBeOnTheScreen();
  });

  test.each([
    ['', 'Enter a name'],
    ['a'.repeat(31), 'Use 30 characters or fewer']
  ])('refuses the name "%s" and changes nothing', async (name, message) => {
    const app = await openEditor(/^Work/);
    await typeText('Space name', name);
    await pressControl('radio', 'Amber');
    await pressButtons('Save');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await readWork(app)).toEqual(WORK);
  });

  test('leads to the list that reorders spaces', async () => {
    await openEditor(/^Work/);
    await pressButtons('Reorder spaces');
    expect(screen.getByLabelText('Drag to reorder Work')).toBeOnTheScreen();
  });
});

describe('a new space', () => {
  test('starts with a color and an icon that no space uses', async () => {
    await openEditor('New space');
    expect(screen.getByRole('radio', { name: 'Lime' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Heart' })).toBeChecked();
    expect(queryButton('Delete space')).toBeNull();
  });

  test('opens in the Browser once created', async () => {
    await openEditor('New space');
    await typeText('Space name', 'Travel');
    await pressButtons('Create');
    expect(getButton('Space: Travel')).toBeOnTheScreen();
  });

  test('is created once on a double tap', async () => {
    const app = await openEditor('New space');
    await typeText('Space name', 'Travel');
    const button = getButton('Create');
    act(() => [button, button].forEach((element) => fireEvent.press(element)));
    await waitUntilIdle();
    expect(await app.readCollection('spaces')).toHaveLength(4);
  });
});

describe('leaving', () => {
  test('asks nothing without edits', async () => {
    await openEditor(/^Work/);
    await pressButtons('Back');
    expect(getButton('New space')).toBeOnTheScreen();
  });

  test('keeps the edits on "Keep editing"', async () => {
    await openEditor(/^Work/);
    await typeText('Space name', 'Studio');
    await pressButtons('Back', 'Keep editing');
    expect(screen.getByLabelText('Space name')).toHaveDisplayValue('Studio');
  });

  test('drops the edits on "Discard changes"', async () => {
    const app = await openEditor(/^Work/);
    await typeText('Space name', 'Studio');
    await pressButtons('Back', 'Discard changes');
    expect(getButton('New space')).toBeOnTheScreen();
    expect(await readWork(app)).toEqual(WORK);
  });

  test('cancels the back swipe and asks when there are edits', async () => {
    await openEditor(/^Work/);
    await typeText('Space name', 'Studio');
    await waitUntilIdle();
    const [nativeScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
    fireEvent(nativeScreen, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
    await waitUntilIdle();
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('the lock', () => {
  const toggleLock = () => pressControl('switch', /Lock with Face ID/);

  test('turns on after authentication', async () => {
    const app = await openEditor(/^Work/);
    await toggleLock();
    expect(app.getCalls('authentication.authenticate')).toEqual([['Lock Work']]);
    expect((await readWork(app)).requiresAuthentication).toBe(true);
  });

  test('stays off and says why when the device has no passcode', async () => {
    const app = await openEditor(/^Work/);
    app.setAuthenticationResult('unavailable');
    await toggleLock();
    expect(screen.getByText(/Set a passcode/)).toBeOnTheScreen();
    expect((await readWork(app)).requiresAuthentication).toBe(false);
  });

  test('stays on when authentication is cancelled', async () => {
    const app = await openEditor(/^Work/, { spaces: [PERSONAL, LOCKED_WORK] });
    app.setAuthenticationResult('cancelled');
    await toggleLock();
    expect((await readWork(app)).requiresAuthentication).toBe(true);
  });

  test('turns off after authentication', async () => {
    const app = await openEditor(/^Work/, { spaces: [PERSONAL, LOCKED_WORK] });
    await toggleLock();
    expect((await readWork(app)).requiresAuthentication).toBe(false);
  });

  test('hides unsaved edits after the background, and restores them on unlocking', async () => {
    const app = await openEditor(/^Work/, { spaces: [PERSONAL, LOCKED_WORK] });
    await typeText('Space name', 'Studio');
    await app.setAppState('background');
    await app.setAppState('active');
    await pressButtons('Keep editing');
    expect(queryButton('Delete space')).toBeNull();
    await pressButtons('Unlock');
    expect(screen.getByLabelText('Space name')).toHaveDisplayValue('Studio');
  });
});

describe('signing out', () => {
  test('replaces the data store after confirmation', async () => {
    const app = await openEditor(/^Work/);
    await pressButtons('Sign out of all sites', 'Sign out');
    expect((await readWork(app)).dataStoreId).not.toBe(WORK.dataStoreId);
    expect(app.getCalls('webEngine.removeDataStore')).toEqual([[WORK.dataStoreId]]);
  });

  test('changes nothing on Cancel', async () => {
    const app = await openEditor(/^Work/);
    await pressButtons('Sign out of all sites', 'Cancel');
    expect(await readWork(app)).toEqual(WORK);
  });
});

describe('deleting', () => {
  test('warns about the logins and changes nothing on Cancel', async () => {
    const app = await openEditor(/^Work/);
    await pressButtons('Delete space');
    expect(screen.getByText(/logins will be erased/)).toBeOnTheScreen();
    await pressButtons('Cancel');
    expect(await readWork(app)).toEqual(WORK);
  });

  test('removes the space, its records and its data store', async () => {
    const fields = { spaceId: 'work' };
    const app = await openEditor(/^Work/, {
      tabs: [buildTab(fields)],
      favorites: [buildFavorite(fields)],
      history: [buildVisit(fields)]
    });
    await pressButtons('Delete space', 'Delete');
    expect(await app.readCollection('spaces')).toEqual([PERSONAL, GARDEN]);
    for (const name of ['tabs', 'favorites', 'history']) {
      expect(await app.readCollection(name)).toEqual([]);
    }
    expect(app.getCalls('webEngine.removeDataStore')).toEqual([[WORK.dataStoreId]]);
  });

  test('returns to the list without asking about the edits', async () => {
    await openEditor(/^Personal/);
    await typeText('Space name', 'Home');
    await pressButtons('Delete space', 'Delete');
    expect(getButton('New space')).toBeOnTheScreen();
  });

  test('is unavailable for the last space, with the reason', async () => {
    await openEditor(/^Personal/, { spaces: [PERSONAL] });
    expect(getButton(/Delete space/)).toBeDisabled();
    expect(screen.getByText(/your only space/)).toBeOnTheScreen();
  });
});
