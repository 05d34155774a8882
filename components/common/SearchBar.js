import { StyleSheet } from 'react-native';
import { RADII, SHADOWS } from '../../constants/Tokens';
import Icon from './Icon';
import ScreenFooter from './ScreenFooter';
import TextField from './TextField';

/** The search field at the bottom of a screen. `children` are the buttons beside it. */
export default function SearchBar({ label, query, onChangeQuery, children, ...inputProps }) {
  return (
    <ScreenFooter>
      <TextField
        role="searchbox"
        label={label}
        value={query}
        onChangeText={onChangeQuery}
        leading={<Icon name="search" size={18} color="secondaryText" />}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        fieldStyle={styles.field}
        style={styles.fieldContainer}
        {...inputProps}
      />
      {children}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  fieldContainer: { flex: 1 },
  field: { borderRadius: RADII.capsule, boxShadow: SHADOWS.card }
});
