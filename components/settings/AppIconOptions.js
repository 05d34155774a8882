import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { APP_ICONS } from '../../constants/SettingOptions';
import useBrowserStore, { useActions } from '../../hooks/useBrowserStore';
import useExclusiveTask from '../../hooks/useExclusiveTask';
import useServices from '../../hooks/useServices';
import useTheme from '../../hooks/useTheme';
import useToast from '../../hooks/useToast';
import AppText from '../common/AppText';
import OptionGrid from '../common/OptionGrid';
import SelectionRing from '../common/SelectionRing';

const PREVIEW_RADIUS = 14;
const PREVIEW_IMAGES = {
  icon1: require('../../assets/icons/icon1-preview.png'),
  icon2: require('../../assets/icons/icon2-preview.png'),
  icon3: require('../../assets/icons/icon3-preview.png'),
  icon4: require('../../assets/icons/icon4-preview.png')
};

export default function AppIconOptions() {
  const { t } = useTranslation();
  const theme = useTheme();
  const services = useServices();
  const { updateSettings } = useActions();
  const { showToast } = useToast();
  const runExclusively = useExclusiveTask();
  const selectedIcon = useBrowserStore((state) => state.settings.appIcon);

  async function changeAppIcon(appIcon) {
    try {
      await services.appIcon.setAppIcon(appIcon);
      updateSettings({ appIcon });
    } catch {
      showToast({ message: t('settings.appIconFailed') });
    }
  }

  return (
    <OptionGrid
      label={t('settings.appIcon')}
      options={APP_ICONS.map((value) => ({ value, label: t(`appIcon.${value}`) }))}
      selectedValue={selectedIcon}
      onSelect={(appIcon) => runExclusively(() => changeAppIcon(appIcon))}
      renderOption={({ value, label }, isSelected) => (
        <>
          <SelectionRing isSelected={isSelected} radius={PREVIEW_RADIUS} style={styles.ring}>
            <Image
              aria-hidden
              accessibilityIgnoresInvertColors
              source={PREVIEW_IMAGES[value]}
              style={[styles.preview, { borderColor: theme.separator }]}
            />
          </SelectionRing>
          <AppText variant="caption" weight="semibold" numberOfLines={1} isControlLabel>
            {label}
          </AppText>
        </>
      )}
      style={styles.grid}
    />
  );
}

const styles = StyleSheet.create({
  grid: { paddingVertical: 12 },
  ring: { marginBottom: 2 },
  preview: { width: 60, height: 60, borderRadius: PREVIEW_RADIUS, borderWidth: 1 }
});
