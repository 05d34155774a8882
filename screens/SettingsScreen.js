import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import AppText from '../components/common/AppText';
import IconBadge from '../components/common/IconBadge';
import ListGroup from '../components/common/ListGroup';
import ListRow from '../components/common/ListRow';
import ScreenHeader from '../components/common/ScreenHeader';
import AppIconOptions from '../components/settings/AppIconOptions';
import ArchiveIntervalOptions from '../components/settings/ArchiveIntervalOptions';
import SearchEngineRow from '../components/settings/SearchEngineRow';
import SpaceScreen from '../components/spaces/SpaceScreen';
import { ROUTES } from '../constants/Routes';
import useClearHistory from '../hooks/history/useClearHistory';
import useSpaceUnlock from '../hooks/spaces/useSpaceUnlock';
import useVisibleSiteRules from '../hooks/spaces/useVisibleSiteRules';
import useBrowserStore from '../hooks/useBrowserStore';
import useCardViewport from '../hooks/useCardViewport';
import useContentInsets from '../hooks/useContentInsets';
import useServices from '../hooks/useServices';
import { selectCurrentSpace } from '../libs/store/Selectors';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { linking } = useServices();
  const { bottom } = useContentInsets();
  const { viewportStyle, contentStyle } = useCardViewport();
  const space = useBrowserStore(selectCurrentSpace);
  const spaceCount = useBrowserStore((state) => state.spaces.length);
  const { rules } = useVisibleSiteRules();
  const ensureUnlocked = useSpaceUnlock();
  const confirmClearHistory = useClearHistory();

  async function clearHistory() {
    if (await ensureUnlocked(space.id)) confirmClearHistory(space);
  }

  return (
    <SpaceScreen space={space}>
      <ScreenHeader title={t('settings.title')} onBack={() => navigation.goBack()} />
      <ScrollView
        style={viewportStyle}
        contentContainerStyle={[contentStyle, { paddingBottom: bottom }]}
      >
        <ArchiveIntervalOptions />
        <AppIconOptions />
        <ListGroup style={styles.group}>
          <SearchEngineRow />
          <ListRow
            title={t('spacePicker.title')}
            value={spaceCount}
            isMultiline
            leading={<IconBadge iconName="color-palette" />}
            trailingIconName="chevron-forward"
            onPress={() => navigation.navigate(ROUTES.spaces)}
          />
          <ListRow
            title={t('siteRules.title')}
            value={rules.length > 0 ? rules.length : undefined}
            isMultiline
            leading={<IconBadge iconName="git-branch" />}
            trailingIconName="chevron-forward"
            onPress={() => navigation.navigate(ROUTES.siteRules)}
          />
          <ListRow
            title={t('settings.language')}
            subtitle={t('settings.languageDetail')}
            isMultiline
            leading={<IconBadge iconName="language" />}
            trailingIconName="open-outline"
            onPress={() => linking.openSettings()}
          />
        </ListGroup>
        {!space.isPrivate && (
          <ListGroup style={styles.group}>
            <ListRow
              title={t('settings.clearHistory')}
              titleColor="danger"
              isMultiline
              onPress={clearHistory}
            />
          </ListGroup>
        )}
        <AppText variant="subtitle" color="secondaryText" style={styles.note}>
          {t('settings.privacyNote')}
        </AppText>
      </ScrollView>
    </SpaceScreen>
  );
}

const styles = StyleSheet.create({
  group: { marginTop: 18 },
  note: { textAlign: 'center', paddingTop: 16 }
});
