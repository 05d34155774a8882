import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/Tokens';
import useBrowserStore, { useActions } from '../../hooks/useBrowserStore';
import { getSpaceName } from '../../libs/format/SpaceName';
import { selectSiteSettings } from '../../libs/store/Selectors';
import AppText from '../common/AppText';
import ListGroup from '../common/ListGroup';
import Sheet from '../common/Sheet';
import SheetHeader from '../common/SheetHeader';
import SwitchRow from '../common/SwitchRow';
import TextSizeStepper from './TextSizeStepper';

/** What `space` remembers about `host`. Private has no site rules. */
export default function SiteSettingsSheet({ space, host }) {
  const { t } = useTranslation();
  const { removeSiteRule, setSiteRule, updateSiteSettings } = useActions();
  const settings = useBrowserStore((state) => selectSiteSettings(state, space.id, host));
  const hasRule = useBrowserStore((state) =>
    state.siteRules.some((rule) => rule.host === host && rule.spaceId === space.id)
  );
  const changeSettings = (changes) => updateSiteSettings(space.id, host, changes);

  return (
    <Sheet
      header={
        <SheetHeader
          title={t('menu.siteSettings')}
          message={t('siteSettings.scope', { host, name: getSpaceName(space, t) })}
        />
      }
    >
      <ListGroup separatorInset={16}>
        <View style={styles.textSizeRow}>
          <AppText>{t('siteSettings.textSize')}</AppText>
          <TextSizeStepper
            percentage={settings.textSizePercentage}
            onChange={(textSizePercentage) => changeSettings({ textSizePercentage })}
          />
        </View>
        <SwitchRow
          title={t('siteSettings.desktopSite')}
          isOn={settings.isDesktop}
          onChange={(isDesktop) => changeSettings({ isDesktop })}
        />
      </ListGroup>
      {!space.isPrivate && (
        <ListGroup>
          <SwitchRow
            title={t('siteSettings.alwaysOpenHere')}
            subtitle={t('siteSettings.alwaysOpenHereDetail')}
            isOn={hasRule}
            onChange={(isOn) => (isOn ? setSiteRule(host, space.id) : removeSiteRule(host))}
          />
        </ListGroup>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  textSizeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10
  }
});
