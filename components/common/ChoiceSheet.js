import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useAnnouncement from '../../hooks/useAnnouncement';
import useContentInsets from '../../hooks/useContentInsets';
import { usePresentedSheet } from '../../hooks/useSheets';
import AppText from './AppText';
import Button from './Button';
import IconBadge from './IconBadge';
import Sheet from './Sheet';

/**
 * A question with one button for each `{ label, value, variant }` of `choices`. The sheet resolves
 * with the chosen `value`. Without choices it is a notice with an OK button.
 */
export default function ChoiceSheet({ title, message, iconName, choices = [] }) {
  const { t } = useTranslation();
  const { closeSheet } = usePresentedSheet();
  const { isLandscape } = useContentInsets();
  useAnnouncement(title);
  const isDestructive = choices.some((choice) => choice.variant === 'destructive');
  const buttons = choices.length > 0 ? choices : [{ label: t('common.ok') }];
  return (
    <Sheet>
      <View style={styles.question}>
        <IconBadge
          iconName={iconName}
          size={56}
          color={isDestructive ? 'danger' : 'accent'}
          background={isDestructive ? 'surface' : 'fill'}
        />
        <AppText variant="heading" style={[styles.text, styles.title]}>
          {title}
        </AppText>
        <AppText color="secondaryText" style={styles.text}>
          {message}
        </AppText>
      </View>
      <View style={[styles.buttons, isLandscape && styles.landscapeButtons]}>
        {buttons.map(({ label, value, variant }) => (
          <Button
            key={label}
            label={label}
            variant={variant}
            onPress={() => closeSheet(value)}
            style={isLandscape && styles.landscapeButton}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  question: { alignItems: 'center', gap: 6, padding: 10 },
  text: { textAlign: 'center', maxWidth: '100%' },
  title: { marginTop: 8 },
  buttons: { gap: 8 },
  landscapeButtons: { flexDirection: 'row-reverse' },
  landscapeButton: { flex: 1 }
});
