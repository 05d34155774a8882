import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SHADOWS } from '../../constants/Tokens';
import useContentInsets from '../../hooks/useContentInsets';
import Button from './Button';
import Icon from './Icon';
import KeyboardSpacer from './KeyboardSpacer';
import TextField from './TextField';

/** The search field at the bottom of a screen. With `onCancel` it has a Cancel button. */
export default function SearchBar({ label, query, onChangeQuery, onCancel, ...inputProps }) {
  const { t } = useTranslation();
  const { horizontal } = useContentInsets();
  return (
    <>
      <View style={[styles.bar, { paddingHorizontal: horizontal }]}>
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
        {onCancel && (
          <Button
            label={t('common.cancel')}
            variant="plain"
            onPress={onCancel}
            style={styles.cancelButton}
          />
        )}
      </View>
      <KeyboardSpacer />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingTop: 4 },
  fieldContainer: { flex: 1 },
  field: { borderRadius: RADII.capsule, boxShadow: SHADOWS.card },
  cancelButton: { paddingLeft: 12, paddingRight: 2 }
});
