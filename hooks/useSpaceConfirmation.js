import { useTranslation } from 'react-i18next';
import ChoiceSheet from '../components/common/ChoiceSheet';
import ThemeProvider from '../components/common/ThemeProvider';
import useSheets from './useSheets';

function TintedChoiceSheet({ colorHex, ...sheetProps }) {
  return (
    <ThemeProvider colorHex={colorHex}>
      <ChoiceSheet {...sheetProps} />
    </ThemeProvider>
  );
}

/**
 * Returns `confirmDestruction({ title, message, iconName, confirmLabel, cancelLabel })`, which
 * resolves with true if the user confirms. Its sheet has `colorHex`, not the current space's color.
 */
export default function useSpaceConfirmation(colorHex) {
  const { t } = useTranslation();
  const { showSheet } = useSheets();

  return ({ confirmLabel, cancelLabel = t('common.cancel'), ...question }) =>
    showSheet(TintedChoiceSheet, {
      ...question,
      colorHex,
      choices: [
        { label: confirmLabel, value: true, variant: 'destructive' },
        { label: cancelLabel, value: false, variant: 'surface' }
      ]
    });
}
