import {
  buildFavorite,
  buildFolder,
  buildSpace,
  buildTab,
  buildVisit
} from '../../../dev/SampleRecords';
import { selectCurrentSpaceId, selectIsSpaceLocked } from '../../../libs/store/Selectors';
import { findViolations } from './StateInvariants';
import {
  buildTwoSpaces,
  createStorage,
  getIds,
  installFakeClock,
  launchStore,
  openStore,
  relaunchStore,
  settlePromises
} from './StoreFixture';

installFakeClock();

describe('creating and editing', () => {
  test('the first space becomes current and survives a relaunch', async () => {
    const fixture = await launchStore(createStorage());
    const fields = { iconName: 'leaf', colorHex: '#1FAF7A', texture: 'dots' };
    const { spaceId } = fixture.actions.createSpace({ name: '  Garden ', ...fields });
    await settlePromises();
    const state = (await relaunchStore(fixture)).getState();
    expect(state.spaces).toMatchObject([{ id: spaceId, name: 'Garden', ...fields }]);
    expect(selectCurrentSpaceId(state)).toBe(spaceId);
  });

  test.each([
    ['   ', 'nameEmpty'],
    ['a'.repeat(31), 'nameTooLong']
  ])('the name "%s" is refused and changes nothing', async (name, error) => {
    const { actions, getState } = await openStore();
    const state = getState();
    expect(actions.createSpace({ name })).toEqual({ error });
    expect(actions.updateSpace('home', { name, texture: 'dots' })).toEqual({ error });
    expect(getState()).toBe(state);
  });

  test('a name of 30 emoji is accepted', async () => {
    const { actions } = await openStore();
    expect(actions.updateSpace('home', { name: '🌿'.repeat(30) })).toEqual({});
  });

  test('the 21st space is refused', async () => {
    const { actions } = await openStore({ spaces: Array.from({ length: 19 }, () => buildSpace()) });
    expect(actions.createSpace({ name: 'Twentieth' }).error).toBeUndefined();
    expect(actions.createSpace({ name: 'Extra' })).toEqual({ error: 'spaceLimit' });
  });

  test('reordering changes the sequence of spaces', async () => {
    const { actions, getState } = await openStore();
    actions.reorderSpaces(['work', 'deleted', 'home']);
    expect(getIds(getState().spaces)).toEqual(['work', 'home']);
  });

  test('rapid switches store the last space with one write', async () => {
    const { actions, storage } = await openStore();
    ['work', 'home', 'private', 'work', 'work'].forEach((id) => actions.switchSpace(id));
    await settlePromises();
    expect(storage.getWrittenNames()).toEqual(['settings']);
    expect(storage.readCollection('settings').lastSpaceId).toBe('work');
  });
});

describe('deleting', () => {
  test('deletes the records of that space only', async () => {
    const buildForBoth = (build) => ['home', 'work'].map((spaceId) => build({ spaceId }));
    const fixture = await openStore({
      tabs: buildForBoth(buildTab),
      folders: buildForBoth(buildFolder),
      favorites: buildForBoth(buildFavorite),
      history: buildForBoth(buildVisit),
      siteSettings: buildForBoth((site) => ({
        ...site,
        host: 'example.com',
        textSizePercentage: 100,
        isDesktop: true
      })),
      siteRules: buildForBoth(({ spaceId }) => ({ spaceId, host: `${spaceId}.example` }))
    });
    fixture.actions.deleteSpace('home');
    await settlePromises();
    for (const name of ['tabs', 'folders', 'favorites', 'history', 'siteSettings', 'siteRules']) {
      expect(fixture.storage.readCollection(name)).toMatchObject([{ spaceId: 'work' }]);
    }
    expect(selectCurrentSpaceId(fixture.getState())).toBe('work');
  });

  test('the last space is not deleted', async () => {
    const { actions } = await openStore();
    actions.deleteSpace('work');
    expect(actions.deleteSpace('home')).toEqual({ error: 'lastSpace' });
  });

  test('reports from the page of a deleted space leave nothing behind', async () => {
    const url = 'https://mail.example/';
    const fixture = await openStore({ tabs: [buildTab({ id: 'tab', spaceId: 'work', url })] });
    const { actions, getState, faviconFiles } = fixture;
    const faviconWrite = actions.saveFavicon('tab', url, 'AAAA');
    actions.deleteSpace('work');
    actions.updateTabPage('tab', { url, title: 'Inbox' });
    actions.recordVisit('tab', { url, title: 'Inbox' });
    actions.reportScrollOffset('tab', 200);
    await Promise.all([faviconWrite, actions.saveFavicon('tab', url, 'AAAA'), actions.flush()]);
    expect(findViolations(getState())).toEqual([]);
    expect([...fixture.storage.values.values()].join()).not.toContain('mail.example');
    expect(faviconFiles.size).toBe(0);
  });
});

describe('locking', () => {
  const openLockedStore = () =>
    openStore({ spaces: buildTwoSpaces({ work: { requiresAuthentication: true } }) });

  test('a protected space is locked at launch until it is unlocked', async () => {
    const { actions, getState } = await openLockedStore();
    expect(selectIsSpaceLocked(getState(), 'work')).toBe(true);
    actions.unlockSpace('work');
    expect(selectIsSpaceLocked(getState(), 'work')).toBe(false);
  });

  test('a newly protected space stays unlocked until lockSpaces', async () => {
    const { actions, getState } = await openStore();
    actions.setSpaceLock('work', true);
    expect(selectIsSpaceLocked(getState(), 'work')).toBe(false);
    actions.lockSpaces();
    expect(selectIsSpaceLocked(getState(), 'work')).toBe(true);
  });

  test('a rollback does not unlock a space that has locked', async () => {
    const { actions, getState, storage } = await openStore();
    storage.getWriteOutcome = () => 'reject';
    actions.setSpaceLock('work', true);
    actions.lockSpaces();
    await settlePromises();
    expect(selectIsSpaceLocked(getState(), 'work')).toBe(true);
  });
});
