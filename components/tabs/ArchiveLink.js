import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../constants/Tokens';
import useBrowserStore from '../../hooks/useBrowserStore';
import { selectArchivedTabs } from '../../libs/store/Selectors';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import PressableScale from '../common/PressableScale';

/** The link to the Archive of `spaceId`, with the number of archived tabs. */
export default function ArchiveLink({ spaceId, onPress }) {
  const { t } = useTranslation();
  const tabCount = useBrowserStore((state) => selectArchivedTabs(state, spaceId).length);
  const label = tabCount > 0 ? t('tabSwitcher.archiveLink', { tabCount }) : t('archive.title');
  return (
    <PressableScale label={label} onPress={onPress} style={styles.link}>
      <Icon name="archive-outline" size={18} />
      <AppText color="accent" weight="semibold" numberOfLines={1} isControlLabel>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: 6,
    paddingHorizontal: SCREEN_MARGIN,
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    gap: 6
  }
});
