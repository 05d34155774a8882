import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { containsWords, splitQuery } from '../../libs/domain/TextSearch';
import ActionList from './ActionList';
import AppText from './AppText';
import Icon from './Icon';
import Sheet from './Sheet';
import SheetHeader from './SheetHeader';
import TextField from './TextField';

/** A sheet mounts all of its rows, and an import can create thousands of folders. */
const MAX_ROW_COUNT = 25;

/** "Move to folder". `onChoose` receives a folder's id, or null for no folder. */
export default function FolderListSheet({ folders, selectedFolderId, onChoose, onNewFolder }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const words = splitQuery(query);
  const matches = folders.filter(({ name }) => containsWords(name.toLowerCase(), words));
  const hiddenCount = matches.length - MAX_ROW_COUNT;

  return (
    <Sheet header={<SheetHeader title={t('folderActions.move')} />}>
      {folders.length > MAX_ROW_COUNT && (
        <TextField
          role="searchbox"
          label={t('favorites.searchFolders')}
          value={query}
          onChangeText={setQuery}
          leading={<Icon name="search" size={18} color="secondaryText" />}
          autoCorrect={false}
          returnKeyType="search"
        />
      )}
      <ActionList
        actions={[
          {
            label: t('folderActions.newFolder'),
            iconName: 'add-circle-outline',
            onPress: onNewFolder
          },
          selectedFolderId && {
            label: t('folderActions.remove'),
            iconName: 'remove-circle-outline',
            onPress: () => onChoose(null)
          },
          ...matches.slice(0, MAX_ROW_COUNT).map(({ id, name }) => ({
            key: id,
            label: name,
            iconName: 'folder-outline',
            isSelected: id === selectedFolderId,
            onPress: () => onChoose(id)
          }))
        ]}
      />
      {hiddenCount > 0 && (
        <AppText variant="subtitle" color="secondaryText" style={styles.note}>
          {t('favorites.moreFolders', { count: hiddenCount })}
        </AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ note: { textAlign: 'center' } });
