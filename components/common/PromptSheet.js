import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useDeviceSettings from '../../hooks/useDeviceSettings';
import { usePresentedSheet } from '../../hooks/useSheets';
import Button from './Button';
import Sheet from './Sheet';
import SheetHeader from './SheetHeader';
import TextField from './TextField';

/**
 * Asks for one line of text. `onSubmit(text)` returns a store action's result: `{ error }` keeps
 * the sheet open with that refusal's message, and any other result resolves the sheet.
 */
export default function PromptSheet({ title, label, initialText = '', submitLabel, onSubmit }) {
  const { t } = useTranslation();
  const { announce } = useDeviceSettings();
  const { isOpen, closeSheet } = usePresentedSheet();
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState();

  function submitText() {
    if (!isOpen) return;
    const result = onSubmit(text);
    if (result?.error) {
      const message = t(`refusal.${result.error}`);
      setErrorMessage(message);
      announce(message);
    } else {
      closeSheet(result);
    }
  }

  return (
    <Sheet header={<SheetHeader title={title} />}>
      <TextField
        label={label}
        value={text}
        errorMessage={errorMessage}
        onChangeText={(newText) => {
          setText(newText);
          setErrorMessage(undefined);
        }}
        onSubmitEditing={submitText}
        submitBehavior="submit"
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
      <View style={styles.buttons}>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          onPress={() => closeSheet()}
          style={styles.button}
        />
        <Button
          label={submitLabel ?? t('common.save')}
          onPress={submitText}
          style={styles.button}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 10 },
  button: { flex: 1 }
});
