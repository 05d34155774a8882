import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { BROWSER_LAYERS, FIELD_HEIGHT, RADII } from '../../constants/Tokens';
import useAddressSubmit from '../../hooks/browser/useAddressSubmit';
import useCardViewport from '../../hooks/useCardViewport';
import useContentInsets from '../../hooks/useContentInsets';
import useRuntime from '../../hooks/useRuntime';
import useSpringValue from '../../hooks/useSpringValue';
import useTheme from '../../hooks/useTheme';
import { toStoredUrl } from '../../libs/domain/WebUrl';
import StartContent from '../browser/StartContent';
import Backdrop from '../common/Backdrop';
import CancelButton from '../common/CancelButton';
import KeyboardSpacer from '../common/KeyboardSpacer';
import TextField from '../common/TextField';
import ToastClearance from '../common/ToastClearance';
import SpaceBadge from '../spaces/SpaceBadge';
import SuggestionList from './SuggestionList';

function getEditableUrl(session) {
  if (!session) return '';
  const { error, url } = session.status.getState();
  return toStoredUrl(error?.url ?? url ?? session.initialLoad.url) ?? '';
}

/** The address field above the keyboard. Until the text changes, it shows the start content. */
export default function AddressEntry({ space, onEditFavorites, onClose }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { pagePool } = useRuntime();
  const { top, horizontal, isLandscape } = useContentInsets();
  const { viewportStyle, contentStyle } = useCardViewport();
  const { submitText, submitSuggestion } = useAddressSubmit();
  const [initialText] = useState(() => getEditableUrl(pagePool.getVisibleSession()));
  const [text, setText] = useState(initialText);
  const scrollViewRef = useRef(null);
  const opacity = useSpringValue(1, 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const query = text === initialText ? '' : text.trim();

  return (
    <Animated.View
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={[styles.entry, { paddingTop: isLandscape ? 0 : top }, fadeStyle]}
    >
      <ToastClearance height={FIELD_HEIGHT} />
      <Backdrop texture={space.texture} gradientHeight={190} />
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="always"
        onLayout={() => query && scrollViewRef.current.scrollToEnd({ animated: false })}
        onContentSizeChange={() => query && scrollViewRef.current.scrollToEnd({ animated: false })}
        style={viewportStyle}
        contentContainerStyle={[styles.content, contentStyle]}
      >
        {query === '' && (
          <StartContent
            space={space}
            hasHints={initialText === ''}
            onEditFavorites={onEditFavorites}
          />
        )}
        <SuggestionList
          spaceId={space.id}
          query={query}
          onSubmitQuery={() => submitText(text)}
          onSubmitSuggestion={submitSuggestion}
        />
      </ScrollView>
      <View style={[styles.fieldRow, { paddingHorizontal: horizontal }]}>
        <TextField
          label={t('address.placeholder')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => submitText(text)}
          leading={<SpaceBadge space={space} size={30} isRound />}
          autoFocus
          selectTextOnFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          keyboardType="web-search"
          returnKeyType="go"
          submitBehavior="submit"
          enablesReturnKeyAutomatically
          fieldStyle={[styles.field, { borderColor: theme.accent }]}
          style={styles.fieldContainer}
        />
        <CancelButton onPress={onClose} />
      </View>
      <KeyboardSpacer />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  entry: { ...StyleSheet.absoluteFill, zIndex: BROWSER_LAYERS.addressEntry },
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: 8 },
  fieldRow: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingTop: 10 },
  fieldContainer: { flex: 1 },
  field: { borderRadius: RADII.capsule, paddingLeft: 7 }
});
