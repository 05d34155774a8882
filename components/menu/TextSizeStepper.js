import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TEXT_SIZE_PERCENTAGES } from '../../constants/SettingOptions';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';

export default function TextSizeStepper({ percentage, onChange }) {
  const { t } = useTranslation();
  const smallerPercentage = TEXT_SIZE_PERCENTAGES.findLast((option) => option < percentage);
  const largerPercentage = TEXT_SIZE_PERCENTAGES.find((option) => option > percentage);
  return (
    <View style={styles.stepper}>
      <IconButton
        iconName="remove"
        color="accent"
        background="fill"
        label={t('siteSettings.smallerText')}
        disabled={smallerPercentage === undefined}
        onPress={() => onChange(smallerPercentage)}
      />
      <AppText weight="semibold" isControlLabel style={styles.percentage}>
        {t('siteSettings.percentage', { percentage })}
      </AppText>
      <IconButton
        iconName="add"
        color="accent"
        background="fill"
        label={t('siteSettings.largerText')}
        disabled={largerPercentage === undefined}
        onPress={() => onChange(largerPercentage)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  percentage: {
    minWidth: 64,
    paddingHorizontal: 6,
    textAlign: 'center',
    fontVariant: ['tabular-nums']
  }
});
