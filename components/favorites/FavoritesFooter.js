import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FIELD_HEIGHT } from '../../constants/Tokens';
import useContentInsets from '../../hooks/useContentInsets';
import FooterBackground from '../common/FooterBackground';
import IconButton from '../common/IconButton';
import SearchBar from '../common/SearchBar';

const BUTTON_GAP = 10;

export default function FavoritesFooter({ query, onChangeQuery, onAdd }) {
  const { t } = useTranslation();
  const { horizontal } = useContentInsets();
  return (
    <View style={styles.footer}>
      <FooterBackground />
      <View style={styles.search}>
        <SearchBar label={t('favorites.search')} query={query} onChangeQuery={onChangeQuery} />
      </View>
      <IconButton
        iconName="add"
        iconSize={26}
        size={FIELD_HEIGHT}
        color="onAccent"
        background="accent"
        label={t('favorites.addLabel')}
        onPress={onAdd}
        style={[styles.button, { marginLeft: BUTTON_GAP - horizontal, marginRight: horizontal }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row' },
  search: { flex: 1 },
  button: { marginTop: 4 }
});
