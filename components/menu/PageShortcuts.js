import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/Tokens';
import usePageOpener from '../../hooks/browser/usePageOpener';
import useBrowserStore, { useActions } from '../../hooks/useBrowserStore';
import useServices from '../../hooks/useServices';
import { usePresentedSheet } from '../../hooks/useSheets';
import useTheme from '../../hooks/useTheme';
import useToast from '../../hooks/useToast';
import useUndoToast from '../../hooks/useUndoToast';
import { removeUserInfo } from '../../libs/domain/WebUrl';
import { selectFavoriteByUrl, selectTab } from '../../libs/store/Selectors';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import PressableScale from '../common/PressableScale';

function Shortcut({ label, iconName, onPress }) {
  const theme = useTheme();
  const { closeSheet } = usePresentedSheet();
  return (
    <PressableScale
      label={label}
      onPress={() => {
        closeSheet();
        onPress();
      }}
      style={[styles.shortcut, { backgroundColor: theme.surface }]}
    >
      <Icon name={iconName} size={24} />
      <AppText variant="caption" numberOfLines={2} isControlLabel style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

/** The row of frequent actions on the page at `url`. Private has no favorites and no pins. */
export default function PageShortcuts({ space, tabId, url, title }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const actions = useActions();
  const { showToast } = useToast();
  const showUndoToast = useUndoToast();
  const { startNewTab } = usePageOpener();
  const favorite = useBrowserStore((state) => selectFavoriteByUrl(state, space.id, url));
  const isPinned = useBrowserStore((state) => Boolean(selectTab(state, tabId)?.pinned));

  function toggleFavorite() {
    if (favorite) {
      showUndoToast(t('menu.favoriteRemoved'), actions.deleteFavorite(favorite.id));
      return;
    }
    const { error } = actions.addFavorite(space.id, { url, title });
    showToast({ message: error ? t(`refusal.${error}`) : t('menu.favoriteAdded') });
  }

  function togglePin() {
    actions.setTabPinned(tabId, !isPinned);
    showToast({ message: isPinned ? t('menu.unpinned') : t('menu.pinned') });
  }

  return (
    <View style={styles.row}>
      {!space.isPrivate && (
        <>
          <Shortcut
            label={favorite ? t('menu.unfavorite') : t('menu.favorite')}
            iconName={favorite ? 'star' : 'star-outline'}
            onPress={toggleFavorite}
          />
          <Shortcut
            label={isPinned ? t('menu.unpin') : t('menu.pin')}
            iconName={isPinned ? 'pin' : 'pin-outline'}
            onPress={togglePin}
          />
        </>
      )}
      <Shortcut
        label={t('common.share')}
        iconName="share-outline"
        onPress={() => sharing.shareUrl(removeUserInfo(url))}
      />
      <Shortcut label={t('menu.newTab')} iconName="add-circle-outline" onPress={startNewTab} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  shortcut: {
    flex: 1,
    minHeight: 72,
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 4,
    paddingTop: 13,
    paddingBottom: 10,
    borderRadius: RADII.group
  },
  label: { textAlign: 'center', fontWeight: '500' }
});
