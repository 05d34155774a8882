import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BUTTON_HEIGHT } from '../../constants/Tokens';
import AddButton from '../common/AddButton';
import Button from '../common/Button';
import ScreenFooter from '../common/ScreenFooter';
import SpaceRow from './SpaceRow';

/** The row of spaces, the new tab button and Done. */
export default function TabSwitcherFooter({ spaceId, isLocked, onShowPicker, onNewTab, onDone }) {
  const { t } = useTranslation();
  return (
    <ScreenFooter>
      <SpaceRow selectedSpaceId={spaceId} onShowPicker={onShowPicker} />
      <AddButton
        size={BUTTON_HEIGHT}
        label={t('tabSwitcher.newTab')}
        disabled={isLocked}
        onPress={onNewTab}
        style={styles.newTabButton}
      />
      <Button
        label={t('common.done')}
        variant="surface"
        onPress={onDone}
        style={styles.doneButton}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  newTabButton: { marginLeft: 'auto' },
  doneButton: { paddingHorizontal: 16 }
});
