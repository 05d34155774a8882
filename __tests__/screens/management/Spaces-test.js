import { act, screen } from '@testing-library/react-native';
import { buildSpace, buildTab } from '../../../dev/SampleRecords';
import {
  getButton,
  longPressButton,
  performAccessibilityAction,
  pressButtons,
  waitUntilIdle
} from '../../support/controlSteps';
import { GARDEN, LOCKED_WORK, PERSONAL, WORK } from '../../support/managementFixtures';
import renderApp from '../../support/renderApp';

async function openSpaces(records) {
  const app = await renderApp({ records: { spaces: [PERSONAL, WORK, GARDEN], ...records } });
  await pressButtons('Menu', 'Edit spaces');
  return app;
}

async function readSpaceNames(app) {
  return (await app.readCollection('spaces')).map((space) => space.name);
}

test('lists each space with its number of open tabs', async () => {
  await openSpaces({
    tabs: [buildTab({ spaceId: 'work' }), buildTab({ spaceId: 'work', state: 'archived' })]
  });
  expect(getButton(/^Work/)).toHaveTextContent(/1 tab/);
});

test('reorders through an accessibility action and announces the position', async () => {
  const app = await openSpaces();
  await performAccessibilityAction(/^Personal/, 'Move later');
  expect(await readSpaceNames(app)).toEqual(['Work', 'Personal', 'Garden']);
  expect(app.getCalls('accessibility.announce')).toContainEqual(['Position 2 of 3']);
});

test('reorders through the long-press menu', async () => {
  const app = await openSpaces();
  await longPressButton(/^Garden/);
  await pressButtons('Move to start');
  expect(await readSpaceNames(app)).toEqual(['Garden', 'Personal', 'Work']);
});

test('offers no move before the first position', async () => {
  await openSpaces();
  const labels = getButton(/^Personal/).props.accessibilityActions.map(({ label }) => label);
  expect(labels).toEqual(['Move later', 'Move to end']);
});

test('explains the limit of 20 spaces instead of opening the editor', async () => {
  await openSpaces({
    spaces: Array.from({ length: 20 }, (_, index) => buildSpace({ id: `space-${index}` }))
  });
  await pressButtons('New space');
  expect(screen.getByText('You have 20 spaces')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Space name', { includeHiddenElements: true })).toBeNull();
});

test('hides the tab count of a locked space', async () => {
  await openSpaces({ spaces: [PERSONAL, LOCKED_WORK], tabs: [buildTab({ spaceId: 'work' })] });
  expect(getButton(/^Work/)).toHaveTextContent(/Locked/);
  expect(screen.queryByText('1 tab')).toBeNull();
});

test('does not open the editor of a locked space when authentication is cancelled', async () => {
  const app = await openSpaces({ spaces: [PERSONAL, LOCKED_WORK] });
  app.setAuthenticationResult('cancelled');
  await pressButtons(/^Work/);
  expect(screen.queryByLabelText('Space name')).toBeNull();
});

test('opens the editor of a locked space after authentication', async () => {
  const app = await openSpaces({ spaces: [PERSONAL, LOCKED_WORK] });
  await pressButtons(/^Work/);
  expect(app.getCalls('authentication.authenticate')).toEqual([['Unlock Work']]);
  expect(screen.getByLabelText('Space name')).toHaveDisplayValue('Work');
});

test('stores the order in which a dragged space is dropped', async () => {
  const app = await openSpaces();
  const [grid] = screen.UNSAFE_getAllByProps({ customHandle: true });
  act(() => grid.props.onDragEnd({ fromIndex: 0, toIndex: 2 }));
  await waitUntilIdle();
  expect(await readSpaceNames(app)).toEqual(['Work', 'Garden', 'Personal']);
});
