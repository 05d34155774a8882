export const ROUTES = {
  firstRun: 'FirstRun',
  browser: 'Browser',
  reader: 'Reader',
  tabSwitcher: 'TabSwitcher',
  archive: 'Archive',
  favorites: 'Favorites',
  history: 'History',
  spaces: 'Spaces',
  spaceEditor: 'SpaceEditor',
  settings: 'Settings',
  siteRules: 'SiteRules'
};
