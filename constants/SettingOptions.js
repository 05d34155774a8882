export const ARCHIVE_INTERVALS_HOURS = [12, 24, 168, 720];

export const APP_ICONS = ['icon1', 'icon2', 'icon3', 'icon4'];

export const TEXT_SIZE_PERCENTAGES = [75, 85, 100, 115, 125, 150, 175, 200];
export const DEFAULT_TEXT_SIZE_PERCENTAGE = 100;

/** The URL-encoded query is appended to `queryUrl`. */
export const SEARCH_ENGINES = {
  duckduckgo: { name: 'DuckDuckGo', queryUrl: 'https://duckduckgo.com/?q=' },
  google: { name: 'Google', queryUrl: 'https://www.google.com/search?q=' },
  bing: { name: 'Bing', queryUrl: 'https://www.bing.com/search?q=' },
  brave: { name: 'Brave', queryUrl: 'https://search.brave.com/search?q=' },
  ecosia: { name: 'Ecosia', queryUrl: 'https://www.ecosia.org/search?q=' },
  startpage: { name: 'Startpage', queryUrl: 'https://www.startpage.com/sp/search?query=' },
  kagi: { name: 'Kagi', queryUrl: 'https://kagi.com/search?q=' }
};
