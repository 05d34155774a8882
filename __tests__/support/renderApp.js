import mockStorage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import { act, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { createFakeServices } from '../../dev/FakeServices';
import { toStorageEntries } from '../../dev/SampleRecords';
import { getStorageKey } from '../../libs/store/StorageSchema';

/** Runs the pending promises, and the timers that are due within `milliseconds`. */
function advanceTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Longer than every sheet and screen transition, and shorter than a toast or a coalesced write. */
function finishAnimations() {
  return advanceTime(1000);
}

async function readCollection(collectionName) {
  return JSON.parse(await mockStorage.getItem(getStorageKey(collectionName)));
}

async function mountApp(options) {
  const fakes = createFakeServices(options);
  render(<App services={fakes.services} />);
  await advanceTime(0);
  await finishAnimations();

  /** Force-quits the app and launches it on the same storage. Resolves with the new instance. */
  async function relaunch(nextOptions) {
    await fakes.setAppState('inactive');
    await fakes.setAppState('background');
    screen.unmount();
    jest.clearAllTimers();
    return mountApp({ faviconFiles: fakes.faviconFiles, ...nextOptions });
  }

  return { ...fakes, advanceTime, finishAnimations, readCollection, relaunch };
}

/**
 * Launches the app under fake timers and waits for its first screen. Storage holds `records`, then
 * the raw `storageEntries`; `now` sets the clock. Other options go to createFakeServices.
 */
export default async function renderApp({ records, storageEntries = [], now, ...options } = {}) {
  jest.useFakeTimers({ now: now ?? Date.now() });
  await mockStorage.clear();
  await mockStorage.multiSet([...(records ? toStorageEntries(records) : []), ...storageEntries]);
  return mountApp(options);
}
