import { fireEvent, screen } from '@testing-library/react-native';
import { pressMenuItem, renderLoadedPage } from '../../support/browserSteps';
import { pressButton, queryButton } from '../../support/controlSteps';

const getBarStyle = () =>
  screen.getByTestId('status-bar', { includeHiddenElements: true }).props.barStyle;

describe('the status bar', () => {
  test('is light over the scrim of a sheet, and dark again afterwards', async () => {
    await renderLoadedPage();
    await pressButton('Menu');
    expect(getBarStyle()).toBe('light-content');
    await pressButton('Dismiss');
    expect(getBarStyle()).toBe('dark-content');
  });

  test('is light over the scrim of a link preview', async () => {
    const { view } = await renderLoadedPage();
    await view.openWindow('https://wiki.example.com/');
    expect(getBarStyle()).toBe('light-content');
  });
});

test('a sheet announces its title', async () => {
  const { app } = await renderLoadedPage();
  await pressButton(/^Space: /);
  expect(app.getCalls('accessibility.announce')).toContainEqual(['Spaces']);
});

test('a tap on a toast dismisses it', async () => {
  await renderLoadedPage();
  await pressMenuItem('Pin');
  fireEvent.press(screen.getByText('Tab pinned'));
  expect(screen.queryByText('Tab pinned')).toBeNull();
});

test("editing a page's address shows no hint to add a favorite", async () => {
  await renderLoadedPage();
  await pressButton(/^Address: /);
  expect(queryButton('Add a favorite')).toBeNull();
});
