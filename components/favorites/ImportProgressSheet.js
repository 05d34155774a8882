import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { usePresentedSheet } from '../../hooks/useSheets';
import useTheme from '../../hooks/useTheme';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import SheetHeader from '../common/SheetHeader';

export default function ImportProgressSheet({ fileName }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { closeSheet } = usePresentedSheet();
  return (
    <Sheet
      header={
        <SheetHeader
          title={t('bookmarks.importing')}
          message={fileName}
          trailing={<ActivityIndicator color={theme.accent} />}
        />
      }
    >
      <Button label={t('common.cancel')} variant="secondary" onPress={() => closeSheet()} />
    </Sheet>
  );
}
