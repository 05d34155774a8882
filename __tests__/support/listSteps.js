/** Shared steps of the Tab switcher, Archive and History tests. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildSpace, buildTab } from '../../dev/SampleRecords';
import {
  longPressButton,
  performAccessibilityAction,
  pressButton,
  waitUntilIdle
} from './controlSteps';
import renderApp from './renderApp';

export const NOW = new Date(2027, 0, 10, 19, 0).getTime();
export const WORK_SPACE = buildSpace({ id: 'work', name: 'Work', order: 1 });

export function getTimestamp(hoursAgo) {
  return new Date(NOW - hoursAgo * 60 * 60 * 1000).toISOString();
}

/** A tab whose id is its `title`. */
export function buildTitledTab(title, fields) {
  return buildTab({ id: title, title, lastOpenedAt: getTimestamp(1), ...fields });
}

export function buildTabs(count, fields) {
  return Array.from({ length: count }, (_, index) => buildTitledTab(`Tab ${index}`, fields));
}

const toRowName = (title) => new RegExp(`^${title}(,|$)`);

export const getRow = (title) => screen.getByRole('button', { name: toRowName(title) });
export const queryRow = (title) => screen.queryByRole('button', { name: toRowName(title) });

export const pressRow = (title) => pressButton(toRowName(title));
export const longPressRow = (title) => longPressButton(toRowName(title));
export const performRowAction = (title, actionName) =>
  performAccessibilityAction(toRowName(title), actionName);

export async function swipeRow(rowId, distance) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`swipe-${rowId}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { translationX: -distance },
      { state: State.END, translationX: -distance, velocityX: 0 }
    ])
  );
  await waitUntilIdle();
}

/** Reports a layout and a scroll position, as the native list does. */
export async function scrollList(testID, { offset, contentHeight }) {
  const list = screen.getByTestId(testID);
  const viewport = { width: 393, height: 640 };
  fireEvent(list, 'layout', { nativeEvent: { layout: viewport } });
  fireEvent(list, 'contentSizeChange', viewport.width, contentHeight);
  fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: viewport.width, height: contentHeight },
      layoutMeasurement: viewport
    }
  });
  for (let batchIndex = 0; batchIndex < 8; batchIndex++) await waitUntilIdle();
}

/** Launches into Personal, which has the fields of `space`, beside Work. */
export function launchWithRecords(
  { space, ...collections } = {},
  { fontScale = 1, ...options } = {}
) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  const records = {
    spaces: [buildSpace({ id: 'space-1', order: 0, ...space }), WORK_SPACE],
    ...collections
  };
  return renderApp({ records, now: NOW, uses24HourClock: true, ...options });
}

export async function openTabSwitcher(records, options) {
  const app = await launchWithRecords(records, options);
  await pressButton(/^Tabs: /);
  return app;
}

export async function readTab(app, tabId) {
  return (await app.readCollection('tabs')).find((tab) => tab.id === tabId);
}
