import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFolderActions from '../../hooks/lists/useFolderActions';
import useTheme from '../../hooks/useTheme';
import { getAccessibilityActionProps } from '../../libs/format/AccessibilityActions';
import Favicon from '../browser/Favicon';
import Icon from '../common/Icon';
import Tile from '../common/Tile';
import OptionsBadge from './OptionsBadge';

const PREVIEW_INDEXES = [0, 1, 2, 3];
const PREVIEW_SIZE = 21;
const PREVIEW_GAP = 4;

/** A folder with the icons of its first four `favorites`. While `isEditing`, a tap opens the menu. */
export default function FolderTile({ folder, favorites, isEditing = false, onOpen }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { showFolderActions } = useFolderActions();
  const showMenu = () => showFolderActions(folder);

  function renderPreview(index) {
    const url = favorites[index]?.url;
    return url ? (
      <Favicon key={index} spaceId={folder.spaceId} url={url} size={PREVIEW_SIZE} />
    ) : (
      <View key={index} style={[styles.emptyPreview, { backgroundColor: theme.background }]} />
    );
  }

  return (
    <Tile
      title={folder.name}
      label={t('favorites.folderLabel', { name: folder.name, count: favorites.length })}
      onPress={isEditing ? showMenu : () => onOpen(folder.id)}
      onLongPress={showMenu}
      {...getAccessibilityActionProps([{ label: t('favorites.options'), onPress: showMenu }])}
    >
      {favorites.length > 0 ? (
        <View style={styles.previews}>{PREVIEW_INDEXES.map(renderPreview)}</View>
      ) : (
        <Icon name="folder" size={30} />
      )}
      {isEditing && <OptionsBadge />}
    </Tile>
  );
}

const styles = StyleSheet.create({
  previews: {
    width: 2 * PREVIEW_SIZE + PREVIEW_GAP,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: PREVIEW_GAP
  },
  emptyPreview: { width: PREVIEW_SIZE, height: PREVIEW_SIZE, borderRadius: 6 }
});
