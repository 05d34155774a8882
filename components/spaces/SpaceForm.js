import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { MAX_NAME_LENGTH } from '../../constants/Limits';
import { ROW_MIN_HEIGHT } from '../../constants/Tokens';
import useCardViewport from '../../hooks/useCardViewport';
import { countCharacters } from '../../libs/domain/Names';
import AppText from '../common/AppText';
import TextField from '../common/TextField';
import ColorOptions from './ColorOptions';
import IconOptions from './IconOptions';

const FIELD_MARGIN = 16;

/** The scrolling name, color and icon of `draft` (`useSpaceDraft`), between `header` and `children`. */
export default function SpaceForm({ draft, header, children }) {
  const { t } = useTranslation();
  const { viewportStyle, contentStyle } = useCardViewport();
  const { fields, updateFields, nameErrorMessage, nameInputRef } = draft;
  const scrollViewRef = useRef(null);
  const layoutRef = useRef({ viewportHeight: 0, fieldBottom: 0, isFieldFocused: false });
  const nameLength = countCharacters(fields.name.trim());

  /** Keeps the focused field visible while the keyboard shrinks the viewport. */
  function updateLayout(changes) {
    Object.assign(layoutRef.current, changes);
    const { viewportHeight, fieldBottom, isFieldFocused } = layoutRef.current;
    if (!isFieldFocused) return;
    const y = Math.max(0, fieldBottom + FIELD_MARGIN - viewportHeight);
    scrollViewRef.current.scrollTo({ y, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      onLayout={({ nativeEvent }) => updateLayout({ viewportHeight: nativeEvent.layout.height })}
      style={viewportStyle}
      contentContainerStyle={[styles.content, contentStyle]}
    >
      <View
        onLayout={({ nativeEvent }) => updateLayout({ fieldBottom: nativeEvent.layout.height })}
      >
        {header}
        <TextField
          ref={nameInputRef}
          label={t('spaceForm.name')}
          value={fields.name}
          errorMessage={nameErrorMessage}
          onChangeText={(name) => updateFields({ name })}
          onFocus={() => updateLayout({ isFieldFocused: true })}
          onBlur={() => updateLayout({ isFieldFocused: false })}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          fieldStyle={styles.field}
          trailing={
            <AppText
              aria-label={t('spaceForm.characterCount', {
                length: nameLength,
                limit: MAX_NAME_LENGTH
              })}
              variant="subtitle"
              color={nameLength > MAX_NAME_LENGTH ? 'danger' : 'secondaryText'}
              isControlLabel
              style={styles.counter}
            >
              {`${nameLength}/${MAX_NAME_LENGTH}`}
            </AppText>
          }
        />
      </View>
      <ColorOptions
        colorHex={fields.colorHex}
        onSelect={(colorHex) => updateFields({ colorHex })}
      />
      <IconOptions iconName={fields.iconName} onSelect={(iconName) => updateFields({ iconName })} />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 16 },
  field: { minHeight: ROW_MIN_HEIGHT },
  counter: { fontVariant: ['tabular-nums'] }
});
