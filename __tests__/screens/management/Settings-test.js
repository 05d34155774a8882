import { screen } from '@testing-library/react-native';
import { buildSettings, buildTab, buildVisit } from '../../../dev/SampleRecords';
import { getButton, pressButtons, pressControl, queryButton } from '../../support/controlSteps';
import { LOCKED_WORK, PERSONAL, WORK } from '../../support/managementFixtures';
import renderApp from '../../support/renderApp';

const HOUR_MS = 3600000;

async function openSettings(records) {
  const app = await renderApp({ records: { spaces: [PERSONAL, WORK], ...records } });
  await pressButtons('Menu', 'Settings');
  return app;
}

test.each([
  ['1 day', 24],
  ['7 days', 168],
  ['30 days', 720]
])('stores the archive interval "%s" as %i hours', async (label, archiveIntervalHours) => {
  const app = await openSettings();
  await pressControl('radio', label);
  expect(screen.getByRole('radio', { name: label })).toBeChecked();
  expect(await app.readCollection('settings')).toMatchObject({ archiveIntervalHours });
});

test('applies a shorter interval at the next archive check, not at once', async () => {
  const app = await openSettings({
    settings: buildSettings({ archiveIntervalHours: 168 }),
    tabs: [buildTab({ lastOpenedAt: new Date(Date.now() - 13 * HOUR_MS).toISOString() })]
  });
  await pressControl('radio', '12 hours');
  expect(await app.readCollection('tabs')).toMatchObject([{ state: 'open' }]);
  await app.setAppState('background');
  await app.setAppState('active');
  await app.finishAnimations();
  expect(await app.readCollection('tabs')).toMatchObject([{ state: 'archived' }]);
});

test('changes the app icon and remembers it', async () => {
  const app = await openSettings();
  await pressControl('radio', 'Sunset');
  expect(app.getCalls('appIcon.setAppIcon')).toEqual([['icon3']]);
  expect(await app.readCollection('settings')).toMatchObject({ appIcon: 'icon3' });
});

test('keeps the app icon and says so when the system refuses', async () => {
  const app = await openSettings();
  app.setCallFailing('appIcon.setAppIcon', true);
  await pressControl('radio', 'Sunset');
  expect(screen.getByText("Couldn't change the app icon")).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Day' })).toBeChecked();
});

test('changes the search engine', async () => {
  const app = await openSettings();
  await pressButtons(/Search engine/, 'Kagi');
  expect(getButton(/Search engine/)).toHaveTextContent(/Kagi/);
  expect(await app.readCollection('settings')).toMatchObject({ searchEngine: 'kagi' });
});

test('opens the system settings from the Language row', async () => {
  const app = await openSettings();
  await pressButtons(/Language/);
  expect(app.getCalls('linking.openSettings')).toHaveLength(1);
});

test('leads to the list of spaces', async () => {
  await openSettings();
  await pressButtons(/^Spaces/);
  expect(getButton('New space')).toBeOnTheScreen();
});

test('clears the history of the current space only', async () => {
  const workVisit = buildVisit({ spaceId: 'work' });
  const app = await openSettings({ history: [buildVisit(), workVisit] });
  await pressButtons('Clear history for this space', 'Clear history');
  expect(await app.readCollection('history')).toEqual([workVisit]);
});

test('does not offer to clear the history of a locked space without authentication', async () => {
  const app = await openSettings({ spaces: [LOCKED_WORK] });
  app.setAuthenticationResult('cancelled');
  await pressButtons('Clear history for this space');
  expect(queryButton('Clear history')).toBeNull();
});

test('has no history to clear in Private', async () => {
  await renderApp({ records: { spaces: [PERSONAL] } });
  await pressButtons('Space: Personal', /^Private/, 'Menu', 'Settings');
  expect(getButton(/Language/)).toBeOnTheScreen();
  expect(queryButton('Clear history for this space')).toBeNull();
});
