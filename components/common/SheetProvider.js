import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { PresentedSheetContext, SheetOpenContext, SheetsContext } from '../../hooks/useSheets';
import useToast from '../../hooks/useToast';
import ActionSheet from './ActionSheet';
import ChoiceSheet from './ChoiceSheet';
import PromptSheet from './PromptSheet';
import ThemeProvider from './ThemeProvider';

function createPresenter(setSheets) {
  let nextSheetId = 0;
  let closeOpenSheet = () => {};

  function showSheet(Content, props) {
    closeOpenSheet();
    Keyboard.dismiss();
    return new Promise((resolve) => {
      const id = nextSheetId++;
      const closeSheet = (result) => {
        resolve(result);
        setSheets((sheets) =>
          sheets.map((sheet) => (sheet.id === id ? { ...sheet, isOpen: false } : sheet))
        );
      };
      const onClosed = () => setSheets((sheets) => sheets.filter((sheet) => sheet.id !== id));
      closeOpenSheet = closeSheet;
      setSheets((sheets) => [
        ...sheets,
        { id, Content, props, isOpen: true, closeSheet, onClosed }
      ]);
    });
  }

  function dismissSheets() {
    closeOpenSheet();
    setSheets([]);
  }

  return { showSheet, dismissSheets };
}

/** A sheet has the current space's colors unless it is given a `colorHex`. */
function SheetContent({ Content, colorHex, ...contentProps }) {
  const content = <Content {...contentProps} />;
  return colorHex ? <ThemeProvider colorHex={colorHex}>{content}</ThemeProvider> : content;
}

/** Draws sheets in the view tree above `children`: iOS cannot present two `Modal`s at once. */
export default function SheetProvider({ children }) {
  const { t } = useTranslation();
  const { hideToast } = useToast();
  const [sheets, setSheets] = useState([]);
  const [presenter] = useState(() => createPresenter(setSheets));
  const isSheetOpen = sheets.some((sheet) => sheet.isOpen);

  const presenters = useMemo(() => {
    const showSheet = (Content, props) => {
      hideToast();
      return presenter.showSheet(Content, props);
    };
    const showChoice = (props) => showSheet(ChoiceSheet, props);
    return {
      dismissSheets: presenter.dismissSheets,
      showSheet,
      showChoice,
      showActions: (props) => showSheet(ActionSheet, props),
      promptText: (props) => showSheet(PromptSheet, props),
      confirmAction: ({ confirmLabel, cancelLabel, isDestructive, ...question }) =>
        showChoice({
          ...question,
          choices: [
            {
              label: confirmLabel,
              value: true,
              variant: isDestructive ? 'destructive' : 'primary'
            },
            { label: cancelLabel ?? t('common.cancel'), value: false, variant: 'surface' }
          ]
        })
    };
  }, [hideToast, presenter, t]);

  return (
    <SheetsContext value={presenters}>
      <View collapsable={false} aria-hidden={isSheetOpen} style={styles.content}>
        <SheetOpenContext value={isSheetOpen}>{children}</SheetOpenContext>
      </View>
      {sheets.map((sheet) => (
        <PresentedSheetContext key={sheet.id} value={sheet}>
          <SheetContent Content={sheet.Content} {...sheet.props} />
        </PresentedSheetContext>
      ))}
    </SheetsContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
