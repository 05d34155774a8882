import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildSpace, buildTab } from '../../dev/SampleRecords';
import { pressButton, waitUntilIdle } from './controlSteps';
import renderApp from './renderApp';

const SCREEN_WIDTH = 393;
const COALESCED_WRITE_DELAY_MS = 31000;

export const PERSONAL = buildSpace({ id: 'personal', name: 'Personal', activeTabId: 'news' });
export const WORK = buildSpace({
  id: 'work',
  name: 'Work',
  colorHex: '#5661F0',
  activeTabId: 'docs'
});
export const NEWS_URL = 'https://news.example.com/today';
export const DOCS_URL = 'https://docs.example.com/plan';
export const SMALL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

/** Personal with a news tab, and Work with a docs tab. */
export function buildTwoSpaces(overrides) {
  return {
    spaces: [PERSONAL, WORK],
    tabs: [
      buildTab({ id: 'news', spaceId: 'personal', url: NEWS_URL, title: 'News' }),
      buildTab({ id: 'docs', spaceId: 'work', url: DOCS_URL, title: 'Plan' })
    ],
    ...overrides
  };
}

/** Launches with `buildTwoSpaces(records)` and loads the news tab, whose web view is `view`. */
export async function renderLoadedPage(records, options) {
  const app = await renderApp({ records: buildTwoSpaces(records), ...options });
  const view = app.getActiveWebView();
  await view.load({ title: 'News' });
  await app.finishAnimations();
  return { app, view };
}

export async function pressMenuItem(name) {
  await pressButton('Menu');
  await pressButton(name);
}

export async function typeAddress(text) {
  const isEntryOpen = screen.queryByPlaceholderText('Search or enter address') !== null;
  if (!isEntryOpen) await pressButton(/^(Address: |Search or enter address)/);
  fireEvent.changeText(screen.getByPlaceholderText('Search or enter address'), text);
}

export async function submitAddress(text) {
  await typeAddress(text);
  await act(async () =>
    fireEvent(screen.getByPlaceholderText('Search or enter address'), 'submitEditing')
  );
  await waitUntilIdle();
}

/** Drags the bar by `fraction` of the screen's width. A positive one leads to the next space. */
export async function swipeBar(app, fraction, { isAwaitingAnimation = true } = {}) {
  const translationX = -fraction * SCREEN_WIDTH;
  await act(async () =>
    fireGestureHandler(getByGestureTestId('space-swipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 }
    ])
  );
  await (isAwaitingAnimation ? app.finishAnimations() : app.advanceTime(20));
}

export async function pickSpace(name) {
  await pressButton(/^Space: /);
  await pressButton(new RegExp(`^${name}`));
}

export async function scrollThrough(view, offsets, metrics) {
  for (const offsetY of offsets) await view.scrollTo(offsetY, metrics);
}

/** Reads a collection from storage after the coalesced writes have happened. */
export async function readSavedCollection(app, collectionName) {
  await app.advanceTime(COALESCED_WRITE_DELAY_MS);
  return (await app.readCollection(collectionName)) ?? [];
}

export async function readSavedUrls(app, collectionName) {
  return (await readSavedCollection(app, collectionName)).map((record) => record.url);
}
