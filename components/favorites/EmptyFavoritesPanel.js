import { useTranslation } from 'react-i18next';
import Button from '../common/Button';
import MessagePanel from '../common/MessagePanel';

export default function EmptyFavoritesPanel({ isFolder, onAdd, onImport }) {
  const { t } = useTranslation();
  return (
    <MessagePanel
      iconName={isFolder ? 'folder' : 'star'}
      title={isFolder ? t('favorites.emptyFolderTitle') : t('favorites.emptyTitle')}
      message={isFolder ? t('favorites.emptyFolderMessage') : t('favorites.emptyMessage')}
    >
      <Button label={t('favorites.addLabel')} onPress={onAdd} />
      {!isFolder && <Button label={t('bookmarks.import')} variant="secondary" onPress={onImport} />}
    </MessagePanel>
  );
}
