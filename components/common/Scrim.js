import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import useTheme from '../../hooks/useTheme';

/** Dims what is behind a sheet, and dismisses the sheet when tapped. */
export default function Scrim({ style, onDismiss }) {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: theme.scrim }, style]}>
      <Pressable
        role="button"
        aria-label={t('common.dismiss')}
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
