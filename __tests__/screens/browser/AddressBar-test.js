import { screen } from '@testing-library/react-native';
import {
  buildFavorite,
  buildSettings,
  buildSpace,
  buildTab,
  buildVisit
} from '../../../dev/SampleRecords';
import {
  NEWS_URL,
  buildTwoSpaces,
  pickSpace,
  pressMenuItem,
  readSavedUrls,
  renderLoadedPage,
  submitAddress,
  typeAddress
} from '../../support/browserSteps';
import { pressButton, queryButton } from '../../support/controlSteps';
import renderApp from '../../support/renderApp';

const renderEmptySpace = () => renderApp({ records: { spaces: [buildSpace()] } });

describe('the bar', () => {
  test('keeps the committed host while another host is loading', async () => {
    const { view } = await renderLoadedPage();
    await view.startLoad('https://bank.example.org/');
    expect(queryButton('Address: news.example.com')).toBeOnTheScreen();
  });

  test('shows no host in a new tab until it commits', async () => {
    const app = await renderEmptySpace();
    await submitAddress('bank.example.org');
    await app.getActiveWebView().startLoad();
    expect(screen.queryByText('bank.example.org')).toBeNull();
  });

  test('ignores a history change that reports another origin', async () => {
    const { app, view } = await renderLoadedPage();
    await view.replaceState('https://bank.example.org/');
    await app.finishAnimations();
    expect(queryButton('Address: news.example.com')).toBeOnTheScreen();
  });

  test('marks an http page as not secure', async () => {
    const { view } = await renderLoadedPage();
    await view.load({ url: 'http://www.plain.example.org/' });
    expect(queryButton('Address: Not secure, plain.example.org')).toBeOnTheScreen();
  });

  test('offers Stop while a page loads', async () => {
    const { view } = await renderLoadedPage();
    await view.startLoad('https://slow.example.org/');
    await pressButton('Stop');
    expect(view.commands).toContainEqual({ name: 'stopLoading' });
  });

  test('goes back to the previous page', async () => {
    const { view } = await renderLoadedPage();
    await view.load({ url: 'https://other.example.org/' });
    await pressButton('Previous page');
    expect(view.pendingUrl).toBe(NEWS_URL);
  });

  test('does not count archived tabs', async () => {
    const archivedTab = buildTab({ spaceId: 'personal', state: 'archived' });
    await renderLoadedPage({ tabs: [...buildTwoSpaces().tabs, archivedTab] });
    expect(queryButton('Tabs: 1')).toBeOnTheScreen();
  });
});

describe('address entry', () => {
  test('loads an address in the current tab with https added', async () => {
    const { view } = await renderLoadedPage();
    await submitAddress('example.org/a');
    expect(view.pendingUrl).toBe('https://example.org/a');
  });

  test('sends other text to the chosen search engine', async () => {
    const { view } = await renderLoadedPage({
      settings: buildSettings({ searchEngine: 'kagi' })
    });
    await submitAddress('tea & cake');
    expect(view.pendingUrl).toBe('https://kagi.com/search?q=tea%20%26%20cake');
  });

  test('opens with the current address selected', async () => {
    await renderLoadedPage();
    await pressButton(/^Address: /);
    expect(screen.getByDisplayValue(NEWS_URL)).toHaveProp('selection', {
      start: 0,
      end: NEWS_URL.length
    });
  });

  test('ignores empty input', async () => {
    const app = await renderEmptySpace();
    await submitAddress('   ');
    expect(app.listWebViews()).toEqual([]);
  });

  test('loads user info but does not store it', async () => {
    const app = await renderEmptySpace();
    await submitAddress('https://user:secret@example.org/');
    expect(app.getActiveWebView().pendingUrl).toBe('https://user:secret@example.org/');
    expect(await readSavedUrls(app, 'tabs')).toEqual(['https://example.org/']);
  });

  test('never suggests the records of another space', async () => {
    await renderLoadedPage({
      history: [
        buildVisit({ spaceId: 'personal', title: 'Plants' }),
        buildVisit({ spaceId: 'work', title: 'Planning' })
      ],
      favorites: [buildFavorite({ spaceId: 'work', title: 'Planner' })]
    });
    await typeAddress('plan');
    expect(screen.getByText('Plants')).toBeOnTheScreen();
    expect(screen.queryByText(/Planning|Planner|Switch to tab/)).toBeNull();
  });

  test('suggests no history in Private', async () => {
    await renderLoadedPage({
      history: [buildVisit({ spaceId: 'personal', title: 'Plants' })]
    });
    await pickSpace('Private');
    await typeAddress('plan');
    expect(screen.queryByText('Plants')).toBeNull();
  });

  test('switches to a suggested open tab', async () => {
    const recipeTab = buildTab({ spaceId: 'personal', title: 'Soup recipe' });
    const { app } = await renderLoadedPage({ tabs: [...buildTwoSpaces().tabs, recipeTab] });
    await typeAddress('soup');
    await pressButton(/Switch to tab/);
    expect(app.getActiveWebView().pendingUrl).toBe(recipeTab.url);
  });

  test('a new tab has no record until something loads', async () => {
    await renderLoadedPage();
    await pressMenuItem('New tab');
    await pressButton('Cancel');
    expect(queryButton('Tabs: 1')).toBeOnTheScreen();
  });

  test('offers to archive the oldest tabs when the space is full', async () => {
    const tabs = Array.from({ length: 500 }, () => buildTab());
    await renderApp({ records: { spaces: [buildSpace({ id: 'space-1' })], tabs } });
    await submitAddress('example.org');
    await pressButton('Archive oldest tabs');
    expect(queryButton('Tabs: 451')).toBeOnTheScreen();
  });
});
