import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  getButton,
  pressButtons,
  pressControl,
  typeText,
  waitUntilIdle
} from '../../support/controlSteps';
import { getRadios } from '../../support/managementFixtures';
import renderApp from '../../support/renderApp';

test('saves Personal in coral with the house icon and dots by default, and opens the Browser', async () => {
  const app = await renderApp();
  await pressButtons('Start browsing');
  expect(await app.readCollection('spaces')).toEqual([
    expect.objectContaining({
      name: 'Personal',
      colorHex: '#F2545B',
      iconName: 'home',
      texture: 'dots'
    })
  ]);
  expect(getButton('Space: Personal')).toBeOnTheScreen();
});

test('offers 12 colors and 24 icons', async () => {
  await renderApp();
  expect(getRadios('Color')).toHaveLength(12);
  expect(getRadios('Icon')).toHaveLength(24);
});

test('saves the trimmed name with the chosen color and icon', async () => {
  const app = await renderApp();
  await typeText('Space name', '  Travel ');
  await pressControl('radio', 'Teal');
  await pressControl('radio', 'Airplane');
  await pressButtons('Start browsing');
  expect(await app.readCollection('spaces')).toMatchObject([
    { name: 'Travel', colorHex: '#12A5B0', iconName: 'airplane' }
  ]);
});

test('refuses an empty name and stores nothing', async () => {
  const app = await renderApp();
  await typeText('Space name', '   ');
  expect(screen.queryByText('Enter a name')).toBeNull();
  await pressButtons('Start browsing');
  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  expect(await app.readCollection('spaces')).toBeNull();
});

test('reports a name of 31 characters while typing', async () => {
  await renderApp();
  await typeText('Space name', 'a'.repeat(31));
  expect(screen.getByText('31/30')).toBeOnTheScreen();
  expect(screen.getByText('Use 30 characters or fewer')).toBeOnTheScreen();
});

test('counts an emoji as one character', async () => {
  await renderApp();
  await typeText('Space name', '🌱'.repeat(30));
  expect(screen.getByText('30/30')).toBeOnTheScreen();
  expect(screen.queryByText('Use 30 characters or fewer')).toBeNull();
});

test('creates one space on a double tap', async () => {
  const app = await renderApp();
  const button = getButton('Start browsing');
  act(() => [button, button].forEach((element) => fireEvent.press(element)));
  await waitUntilIdle();
  expect(await app.readCollection('spaces')).toHaveLength(1);
});

test('can be retried after a rejected write', async () => {
  const app = await renderApp();
  app.setStorageWritesFailing(true);
  await pressButtons('Start browsing');
  expect(screen.getByText("Couldn't save changes")).toBeOnTheScreen();
  app.setStorageWritesFailing(false);
  await pressButtons('Start browsing');
  expect(await app.readCollection('spaces')).toHaveLength(1);
});
