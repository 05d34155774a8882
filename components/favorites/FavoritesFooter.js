import { useTranslation } from 'react-i18next';
import { FIELD_HEIGHT } from '../../constants/Tokens';
import AddButton from '../common/AddButton';
import SearchBar from '../common/SearchBar';

export default function FavoritesFooter({ query, onChangeQuery, onAdd }) {
  const { t } = useTranslation();
  return (
    <SearchBar label={t('favorites.search')} query={query} onChangeQuery={onChangeQuery}>
      <AddButton size={FIELD_HEIGHT} label={t('favorites.addLabel')} onPress={onAdd} />
    </SearchBar>
  );
}
