import {
  selectDesktopHosts,
  selectRuleSpaceId,
  selectSiteSettings
} from '../../../libs/store/Selectors';
import { installFakeClock, openStore } from './StoreFixture';

installFakeClock();

test('a setting changes only to one of its options', async () => {
  const { actions, getState } = await openStore();
  actions.updateSettings({ searchEngine: 'kagi', archiveIntervalHours: 0 });
  expect(getState().settings).toMatchObject({ searchEngine: 'kagi', archiveIntervalHours: 12 });
});

test('site settings apply to one space and host', async () => {
  const { actions, getState } = await openStore();
  actions.updateSiteSettings('home', 'example.com', { isDesktop: true });
  actions.updateSiteSettings('home', 'example.com', { textSizePercentage: 150 });
  expect(selectSiteSettings(getState(), 'home', 'example.com')).toEqual({
    textSizePercentage: 150,
    isDesktop: true
  });
  expect(selectDesktopHosts(getState(), 'home')).toEqual(['example.com']);
  expect(selectSiteSettings(getState(), 'work', 'example.com').isDesktop).toBe(false);
});

test('a site that returns to the defaults leaves no record', async () => {
  const { actions, getState } = await openStore();
  actions.updateSiteSettings('home', 'example.com', { isDesktop: true });
  actions.updateSiteSettings('home', 'example.com', { isDesktop: false });
  expect(getState().siteSettings).toEqual([]);
});

test('a host has one rule, which ignores "www."', async () => {
  const { actions, getState } = await openStore();
  actions.setSiteRule('example.com', 'home');
  actions.setSiteRule('example.com', 'work');
  expect(getState().siteRules).toHaveLength(1);
  expect(selectRuleSpaceId(getState(), 'https://www.example.com/a')).toBe('work');
});

test('a removed rule no longer applies', async () => {
  const { actions, getState } = await openStore();
  actions.setSiteRule('example.com', 'work');
  actions.removeSiteRule('example.com');
  expect(selectRuleSpaceId(getState(), 'https://example.com/')).toBeNull();
});
