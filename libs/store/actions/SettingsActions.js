import { mergeSettings } from '../../domain/Settings';
import * as SiteSettings from '../../domain/SiteSettings';

export function createSettingsActions({ applyRule, applySpaceRule }) {
  return {
    updateSettings: (fields) =>
      applyRule(({ settings }) => ({ changes: { settings: mergeSettings(settings, fields) } })),

    updateSiteSettings: (spaceId, host, fields) =>
      applySpaceRule(spaceId, (records) =>
        SiteSettings.updateSiteSettings(records, spaceId, host, fields)
      ),

    setSiteRule: (host, spaceId) =>
      applyRule((records) => SiteSettings.setSiteRule(records, host, spaceId)),

    removeSiteRule: (host) => applyRule((records) => SiteSettings.removeSiteRule(records, host))
  };
}
