import { getCalendars, getLocales } from 'expo-localization';

/** The per-app language comes first. iOS restarts the app when it changes. */
export function getLanguageTags() {
  return getLocales().map((locale) => locale.languageTag);
}

export function uses24HourClock() {
  return getCalendars()[0].uses24hourClock;
}
