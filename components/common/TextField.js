import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { human } from 'react-native-typography';
import { FIELD_HEIGHT, MAX_FONT_SCALES, RADII, SCREEN_MARGIN } from '../../constants/Tokens';
import useTheme from '../../hooks/useTheme';
import AppText from './AppText';
import IconButton from './IconButton';

/**
 * A one-line input with a clear button, and `errorMessage` beneath it. `label` is its accessibility
 * label and default placeholder. `leading` and `trailing` sit inside the field.
 */
export default function TextField({
  label,
  value,
  onChangeText,
  onFocus,
  errorMessage,
  leading,
  trailing,
  fieldStyle,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const theme = useTheme();
  // On iOS, `autoFocus` ignores `selectTextOnFocus` but applies `selection`.
  const [initialSelection, setInitialSelection] = useState(
    inputProps.selectTextOnFocus ? { start: 0, end: value.length } : undefined
  );
  return (
    <View style={style}>
      <View
        style={[
          styles.field,
          { backgroundColor: theme.surface, borderColor: theme.surface },
          fieldStyle,
          errorMessage && { borderColor: theme.danger }
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={theme.secondaryText}
          selectionColor={theme.accent}
          keyboardAppearance={theme.isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALES.heading}
          value={value}
          selection={initialSelection}
          onFocus={(event) => {
            setInitialSelection(undefined);
            onFocus?.(event);
          }}
          onChangeText={onChangeText}
          style={[styles.input, { color: theme.text }]}
          {...inputProps}
        />
        {trailing}
        {value !== '' && (
          <IconButton
            iconName="close-circle"
            iconSize={19}
            color="secondaryText"
            label={t('common.clearText')}
            onPress={() => onChangeText('')}
            style={styles.clearButton}
          />
        )}
      </View>
      {errorMessage && (
        <AppText role="alert" variant="subtitle" color="danger" style={styles.error}>
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN - 2,
    borderRadius: RADII.group,
    borderWidth: 2
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    fontFamily: human.bodyObject.fontFamily,
    fontSize: human.bodyObject.fontSize
  },
  clearButton: { marginLeft: -8, marginRight: -12 },
  error: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 6 }
});
