import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ARCHIVE_INTERVALS_HOURS } from '../../constants/SettingOptions';
import { MIN_TOUCH_SIZE } from '../../constants/Tokens';
import useBrowserStore, { useActions } from '../../hooks/useBrowserStore';
import useTheme from '../../hooks/useTheme';
import AppText from '../common/AppText';
import OptionGrid from '../common/OptionGrid';

const HOURS_PER_DAY = 24;
const TRACK_PADDING = 3;

export default function ArchiveIntervalOptions() {
  const { t } = useTranslation();
  const theme = useTheme();
  const { updateSettings } = useActions();
  const selectedHours = useBrowserStore((state) => state.settings.archiveIntervalHours);

  const formatInterval = (hours) =>
    hours < HOURS_PER_DAY
      ? t('settings.hours', { count: hours })
      : t('settings.days', { count: hours / HOURS_PER_DAY });

  return (
    <OptionGrid
      label={t('settings.archiveInterval')}
      options={ARCHIVE_INTERVALS_HOURS.map((value) => ({ value, label: formatInterval(value) }))}
      selectedValue={selectedHours}
      onSelect={(archiveIntervalHours) => updateSettings({ archiveIntervalHours })}
      renderOption={({ label }, isSelected) => (
        <View style={[styles.segment, isSelected && { backgroundColor: theme.accent }]}>
          <AppText
            variant="label"
            color={isSelected ? 'onAccent' : 'text'}
            isControlLabel
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
      )}
      style={styles.track}
    />
  );
}

const styles = StyleSheet.create({
  track: { padding: TRACK_PADDING, borderRadius: MIN_TOUCH_SIZE / 2 + TRACK_PADDING },
  segment: {
    flexGrow: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: MIN_TOUCH_SIZE / 2
  },
  label: { textAlign: 'center' }
});
