import {
  APP_ICONS,
  ARCHIVE_INTERVALS_HOURS,
  DEFAULT_TEXT_SIZE_PERCENTAGE,
  SEARCH_ENGINES,
  TEXT_SIZE_PERCENTAGES
} from '../../constants/SettingOptions';
import { mergeFields } from './Records';

export const DEFAULT_SETTINGS = {
  archiveIntervalHours: 12,
  searchEngine: 'duckduckgo',
  appIcon: 'icon1',
  lastSpaceId: null,
  readerTextSizePercentage: DEFAULT_TEXT_SIZE_PERCENTAGE
};

const SETTING_OPTIONS = {
  archiveIntervalHours: ARCHIVE_INTERVALS_HOURS,
  searchEngine: Object.keys(SEARCH_ENGINES),
  appIcon: APP_ICONS,
  readerTextSizePercentage: TEXT_SIZE_PERCENTAGES
};

/** The entries of `fields` whose value is listed under the same name in `optionsByName`. */
export function pickValidOptions(fields, optionsByName) {
  return Object.fromEntries(
    Object.keys(optionsByName)
      .filter((name) => optionsByName[name].includes(fields[name]))
      .map((name) => [name, fields[name]])
  );
}

/** Applies the user-selectable settings in `fields`, ignoring values that are not an option. */
export function mergeSettings(settings, fields) {
  return mergeFields(settings, pickValidOptions(fields, SETTING_OPTIONS));
}
