import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/Tokens';
import useContentInsets from '../../hooks/useContentInsets';
import useDeviceSettings from '../../hooks/useDeviceSettings';
import { usePresentedSheet } from '../../hooks/useSheets';
import { parseAddressInput } from '../../libs/domain/AddressInput';
import Button from '../common/Button';
import Icon from '../common/Icon';
import Sheet from '../common/Sheet';
import SheetHeader from '../common/SheetHeader';
import TextField from '../common/TextField';

/**
 * Asks for an address and a name, prefilled from the optional `page`. `onSubmit({ url, title })`
 * returns the store's result, and the sheet resolves with true once that has no error.
 */
export default function AddFavoriteSheet({ page, onSubmit }) {
  const { t } = useTranslation();
  const { announce } = useDeviceSettings();
  const { isLandscape } = useContentInsets();
  const { isOpen, closeSheet } = usePresentedSheet();
  const [address, setAddress] = useState(page?.url ?? '');
  const [title, setTitle] = useState(page?.title ?? '');
  const [errorMessage, setErrorMessage] = useState();

  function showError(message) {
    setErrorMessage(message);
    announce(message);
  }

  function submitFavorite() {
    if (!isOpen) return;
    const url = address === page?.url ? address : parseAddressInput(address).url;
    if (!url) {
      showError(t('favorites.invalidAddress'));
      return;
    }
    const { error } = onSubmit({ url, title });
    if (error) showError(t(`refusal.${error}`));
    else closeSheet(true);
  }

  const submitProps = {
    onSubmitEditing: submitFavorite,
    submitBehavior: 'submit',
    returnKeyType: 'done'
  };
  const isCurrentPage = address === page?.url;
  const columnStyle = isLandscape ? styles.column : undefined;
  const buttons = (
    <View style={[styles.row, columnStyle]}>
      <Button
        label={t('common.cancel')}
        variant="secondary"
        onPress={() => closeSheet()}
        style={[styles.column, isLandscape && styles.compactButton]}
      />
      <Button
        label={t('favorites.add')}
        onPress={submitFavorite}
        style={[styles.column, isLandscape && styles.compactButton]}
      />
    </View>
  );

  // In landscape the keyboard leaves room for two rows only.
  return (
    <Sheet
      header={
        <SheetHeader
          title={isCurrentPage ? t('favorites.addCurrentPage') : t('favorites.addLabel')}
          trailing={isLandscape && buttons}
        />
      }
    >
      <View style={isLandscape ? styles.row : styles.fields}>
        <TextField
          label={t('favorites.address')}
          value={address}
          errorMessage={errorMessage}
          onChangeText={(text) => {
            setAddress(text);
            setErrorMessage(undefined);
          }}
          leading={<Icon name="globe-outline" size={18} color="secondaryText" />}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus={!page}
          style={columnStyle}
          {...submitProps}
        />
        <TextField
          label={t('favorites.optionalName')}
          value={title}
          onChangeText={setTitle}
          leading={<Icon name="star-outline" size={18} color="secondaryText" />}
          style={columnStyle}
          {...submitProps}
        />
      </View>
      {!isLandscape && buttons}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 12 },
  row: { flexDirection: 'row', gap: 10 },
  column: { flex: 1 },
  compactButton: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 8 }
});
