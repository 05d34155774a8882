import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { PresentedSheetContext, SheetsContext } from '../../hooks/useSheets';
import ActionSheet from './ActionSheet';
import ChoiceSheet from './ChoiceSheet';
import PromptSheet from './PromptSheet';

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

/** Draws sheets in the view tree above `children`: iOS cannot present two `Modal`s at once. */
export default function SheetProvider({ children }) {
  const { t } = useTranslation();
  const [sheets, setSheets] = useState([]);
  const [presenter] = useState(() => createPresenter(setSheets));

  const presenters = useMemo(() => {
    const showChoice = (props) => presenter.showSheet(ChoiceSheet, props);
    return {
      ...presenter,
      showChoice,
      showActions: (props) => presenter.showSheet(ActionSheet, props),
      promptText: (props) => presenter.showSheet(PromptSheet, props),
      confirmAction: ({ confirmLabel, isDestructive, ...question }) =>
        showChoice({
          ...question,
          choices: [
            {
              label: confirmLabel,
              value: true,
              variant: isDestructive ? 'destructive' : 'primary'
            },
            { label: t('common.cancel'), value: false, variant: 'surface' }
          ]
        })
    };
  }, [presenter, t]);

  return (
    <SheetsContext value={presenters}>
      <View
        collapsable={false}
        aria-hidden={sheets.some((sheet) => sheet.isOpen)}
        style={styles.content}
      >
        {children}
      </View>
      {sheets.map((sheet) => (
        <PresentedSheetContext key={sheet.id} value={sheet}>
          <sheet.Content {...sheet.props} />
        </PresentedSheetContext>
      ))}
    </SheetsContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
