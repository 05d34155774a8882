import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BUTTON_HEIGHT } from '../../constants/Tokens';
import useContentInsets from '../../hooks/useContentInsets';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import SpaceRow from './SpaceRow';

/** The row of spaces, the new tab button and Done. */
export default function TabSwitcherFooter({ spaceId, isLocked, onShowPicker, onNewTab, onDone }) {
  const { t } = useTranslation();
  const { bottom, horizontal } = useContentInsets();
  return (
    <View style={[styles.footer, { paddingBottom: bottom, paddingHorizontal: horizontal }]}>
      <SpaceRow selectedSpaceId={spaceId} onShowPicker={onShowPicker} />
      <IconButton
        iconName="add"
        iconSize={26}
        size={BUTTON_HEIGHT}
        color="onAccent"
        background="accent"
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
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingTop: 4 },
  newTabButton: { marginLeft: 'auto' },
  doneButton: { paddingHorizontal: 16 }
});
