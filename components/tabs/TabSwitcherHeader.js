import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/Tokens';
import useBrowserStore from '../../hooks/useBrowserStore';
import useContentInsets from '../../hooks/useContentInsets';
import { getSpaceName } from '../../libs/format/SpaceName';
import { selectArchivedTabs, selectOpenTabs } from '../../libs/store/Selectors';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import SpaceBadge from '../spaces/SpaceBadge';

/** Longer names take the smaller heading, so that more of them fits. */
const MAX_LARGE_NAME_LENGTH = 12;

/** The name and tab count of `space`, with the search and menu buttons where they apply. */
export default function TabSwitcherHeader({ space, isLocked, isSearching, onSearch, onShowMenu }) {
  const { t } = useTranslation();
  const { top, horizontal, isLandscape } = useContentInsets();
  const tabCount = useBrowserStore((state) => selectOpenTabs(state, space.id).length);
  const hasArchivedTabs = useBrowserStore(
    (state) => selectArchivedTabs(state, space.id).length > 0
  );
  const name = getSpaceName(space, t);
  const isCompact = isLandscape || name.length > MAX_LARGE_NAME_LENGTH;
  const hasButtons = !isLocked && !isSearching;

  // In landscape the keyboard leaves no room for both the header and the results.
  if (isSearching && isLandscape) return null;

  return (
    <View
      style={[
        styles.header,
        { paddingTop: isLandscape ? top : top + 4, paddingHorizontal: horizontal }
      ]}
    >
      <SpaceBadge space={space} size={MIN_TOUCH_SIZE} />
      <View style={styles.titleBlock}>
        <AppText variant={isCompact ? 'heading' : 'title'} numberOfLines={1}>
          {name}
        </AppText>
        <AppText variant="subtitle" color="gradientText" isControlLabel style={styles.subtitle}>
          {isLocked ? t('spacePicker.locked') : t('spacePicker.tabCount', { count: tabCount })}
        </AppText>
      </View>
      {hasButtons && (tabCount > 0 || hasArchivedTabs) && (
        <IconButton
          iconName="search"
          iconSize={20}
          label={t('tabSwitcher.search')}
          background="surface"
          onPress={onSearch}
        />
      )}
      {hasButtons && (tabCount > 0 || !space.isPrivate) && (
        <IconButton
          iconName="ellipsis-horizontal"
          iconSize={20}
          label={t('tabSwitcher.menu')}
          background="surface"
          onPress={onShowMenu}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingBottom: 4 },
  titleBlock: { flex: 1 },
  subtitle: { fontSize: 14, marginTop: -2 }
});
