import * as fc from 'fast-check';

import { buildFavorite, buildFolder, buildTab, buildVisit } from '../../../dev/SampleRecords';
import { SPACE_COLLECTION_NAMES } from '../../../libs/domain/Spaces';
import { PRIVATE_HOST, createStepRunner, stepsArbitrary } from './RandomActions';
import { findViolations } from './StateInvariants';
import {
  MINUTE,
  START_TIME,
  buildTabs,
  createStorage,
  installFakeClock,
  launchStore,
  openStore,
  pickCollections,
  relaunchStore,
  settlePromises
} from './StoreFixture';

installFakeClock();

const SEED = 20260310;

function openSeededStore(homeTabCount = 3) {
  jest.clearAllTimers();
  jest.setSystemTime(START_TIME);
  const spaceId = 'home';
  return openStore({
    tabs: [
      buildTab({ spaceId, state: 'archived' }),
      ...buildTabs(spaceId, homeTabCount),
      ...buildTabs('work', 2)
    ],
    folders: [buildFolder({ spaceId })],
    favorites: [buildFavorite({ spaceId })],
    history: [buildVisit({ spaceId })]
  });
}

/** Calls `checkStep(previousState, changedSpaceId)` right after each action. */
async function runSteps(fixture, steps, checkStep = () => {}) {
  const runStep = createStepRunner(fixture);
  for (const step of steps) {
    const previousState = fixture.getState();
    checkStep(previousState, runStep(step));
    if (step.waitsForWrites) await jest.advanceTimersByTimeAsync(3000);
  }
}

function checkProperty(numRuns, predicate) {
  return fc.assert(fc.asyncProperty(stepsArbitrary, fc.nat(1000), predicate), {
    seed: SEED,
    numRuns
  });
}

test.each([
  ['a few tabs', 3, 60],
  ['a space at the tab limit', 500, 15]
])('no reference dangles and limits hold, starting with %s', (_, tabCount, numRuns) =>
  checkProperty(numRuns, async (steps) => {
    const fixture = await openSeededStore(tabCount);
    await runSteps(fixture, steps, () => expect(findViolations(fixture.getState())).toEqual([]));
  })
);

test('an action in one space changes no record of another', () =>
  checkProperty(40, async (steps) => {
    const fixture = await openSeededStore();
    await runSteps(fixture, steps, (previousState, spaceId) => {
      if (spaceId === undefined) return;
      const getOtherRecords = (state) =>
        ['spaces', ...SPACE_COLLECTION_NAMES]
          .flatMap((name) => state[name])
          .filter((record) => (record.spaceId ?? record.id) !== spaceId);
      expect(getOtherRecords(fixture.getState())).toEqual(getOtherRecords(previousState));
    });
  }));

test('nothing private is ever written', () =>
  checkProperty(40, async (steps) => {
    const fixture = await openSeededStore();
    const privateTexts = new Set([PRIVATE_HOST, '"private"']);
    await runSteps(fixture, steps, ({ privateSession }) => {
      if (privateSession) privateTexts.add(`"${privateSession.dataStoreId}"`);
    });
    await fixture.actions.flush();
    const writtenText = [...fixture.storage.writes.flat(), ...fixture.faviconFiles].join();
    expect([...privateTexts].filter((text) => writtenText.includes(text))).toEqual([]);
  }));

test.each([
  ['every write succeeds', () => 'resolve'],
  ['some writes are rejected', (index) => (index % 11 === 0 ? 'reject' : 'resolve')],
  ['rejected values are kept', (index) => (index % 7 === 0 ? 'rejectAfterWrite' : 'resolve')]
])('saving and loading returns the same state when %s', (_, getOutcome) =>
  checkProperty(40, async (steps, offset) => {
    const fixture = await openSeededStore();
    fixture.storage.getWriteOutcome = (key, index) => getOutcome(index + offset);
    await runSteps(fixture, steps);
    await jest.advanceTimersByTimeAsync(MINUTE);
    fixture.storage.getWriteOutcome = () => 'resolve';
    fixture.actions.archiveStaleTabs();
    await fixture.actions.flush();
    const relaunched = await relaunchStore(fixture);
    expect(pickCollections(relaunched.getState())).toEqual(pickCollections(fixture.getState()));
    expect(relaunched.notices).toEqual([]);
  })
);

test('a force quit after any write keeps every record that is never deleted', () =>
  checkProperty(15, async (steps) => {
    const fixture = await openSeededStore();
    const initialEntries = [...fixture.storage.values];
    const getRecordIds = ({ spaces, tabs, folders, favorites, history }) =>
      [...spaces, ...tabs, ...folders, ...favorites, ...history].map((record) => record.id);
    let retainedIds = getRecordIds(fixture.getState());
    await runSteps(fixture, steps, () => {
      const recordIds = getRecordIds(fixture.getState());
      retainedIds = retainedIds.filter((id) => recordIds.includes(id));
    });
    await settlePromises();
    const writes = fixture.storage.writes.slice();
    for (const writeIndex of writes.keys()) {
      const entries = [...initialEntries, ...writes.slice(0, writeIndex + 1)];
      const state = (await launchStore(createStorage(entries))).getState();
      expect(findViolations(state)).toEqual([]);
      expect(getRecordIds(state)).toEqual(expect.arrayContaining(retainedIds));
    }
  }));
