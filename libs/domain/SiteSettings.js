import {
  DEFAULT_TEXT_SIZE_PERCENTAGE,
  TEXT_SIZE_PERCENTAGES
} from '../../constants/SettingOptions';
import { NOT_FOUND, filterRecords, findRecord, mergeFields } from './Records';
import { pickValidOptions } from './Settings';

export const DEFAULT_SITE_SETTINGS = {
  textSizePercentage: DEFAULT_TEXT_SIZE_PERCENTAGE,
  isDesktop: false
};

const SITE_OPTIONS = { textSizePercentage: TEXT_SIZE_PERCENTAGES, isDesktop: [true, false] };

/** A site whose settings all have their default values has no record. */
export function updateSiteSettings({ spaces, siteSettings }, spaceId, host, fields) {
  if (!findRecord(spaces, spaceId)) return NOT_FOUND;
  if (!host) return { error: 'invalidUrl' };
  const previous = siteSettings.find((site) => site.spaceId === spaceId && site.host === host) ?? {
    spaceId,
    host,
    ...DEFAULT_SITE_SETTINGS
  };
  const updated = mergeFields(previous, pickValidOptions(fields, SITE_OPTIONS));
  if (updated === previous) return {};
  const otherSites = siteSettings.filter((site) => site !== previous);
  const isDefault = mergeFields(updated, DEFAULT_SITE_SETTINGS) === updated;
  return { changes: { siteSettings: isDefault ? otherSites : [...otherSites, updated] } };
}

export function removeSiteRule({ siteRules }, host) {
  return { changes: { siteRules: filterRecords(siteRules, (rule) => rule.host !== host) } };
}

/** Replaces any other rule for `host`. */
export function setSiteRule({ spaces, siteRules }, host, spaceId) {
  if (!findRecord(spaces, spaceId)) return NOT_FOUND;
  if (!host) return { error: 'invalidUrl' };
  const otherRules = siteRules.filter((rule) => rule.host !== host);
  return { changes: { siteRules: [...otherRules, { host, spaceId }] } };
}
