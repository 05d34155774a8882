import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from './Button';

/** The text button beside a field. */
export default function CancelButton({ onPress }) {
  const { t } = useTranslation();
  return (
    <Button label={t('common.cancel')} variant="plain" onPress={onPress} style={styles.button} />
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: 2 } });
