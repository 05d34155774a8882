export const MONOGRAM_TEXT_COLOR = '#FFFFFF';

/** Favicons are usually designed for a light background, also in dark appearance. */
export const FAVICON_BACKGROUND_COLOR = '#FFFFFF';

export const MONOGRAM_COLORS = [
  '#C2410C',
  '#1971C2',
  '#495057',
  '#257A35',
  '#9C36B5',
  '#0B7285',
  '#C2255C',
  '#5F3DC4',
  '#8B5A2B'
];

const GENERIC_SUBDOMAIN = /^(m|[a-z]{2})\.(?=[^.]{4,}\.)/;

/** Returns the letter and color that stand in for the favicon of `host`. */
export function getSiteMonogram(host) {
  const siteName = host.replace(GENERIC_SUBDOMAIN, '');
  const hash = [...siteName].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return {
    letter: /[a-z0-9]/.exec(siteName)?.[0].toUpperCase() ?? '',
    color: MONOGRAM_COLORS[hash % MONOGRAM_COLORS.length]
  };
}
