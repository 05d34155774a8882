import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BUTTON_HEIGHT, RADII } from '../../constants/Tokens';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import ScreenFooter from '../common/ScreenFooter';
import TextField from '../common/TextField';

export default function FavoritesFooter({ query, onChangeQuery, onAdd }) {
  const { t } = useTranslation();
  return (
    <ScreenFooter>
      <TextField
        label={t('favorites.search')}
        value={query}
        onChangeText={onChangeQuery}
        leading={<Icon name="search" size={18} color="secondaryText" />}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.search}
        fieldStyle={styles.searchField}
      />
      <IconButton
        iconName="add"
        iconSize={26}
        size={BUTTON_HEIGHT}
        color="onAccent"
        background="accent"
        label={t('favorites.addLabel')}
        onPress={onAdd}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1 },
  searchField: { minHeight: BUTTON_HEIGHT, borderRadius: RADII.capsule }
});
