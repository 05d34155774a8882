import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useContentInsets from '../../hooks/useContentInsets';
import AppText from './AppText';
import IconButton from './IconButton';

/**
 * The back button, `children` as trailing actions, and a large title. In landscape the title moves
 * up between the buttons.
 */
export default function ScreenHeader({ title, subtitle, onBack, children }) {
  const { t } = useTranslation();
  const { top, horizontal, isLandscape } = useContentInsets();
  const titleBlock = title && (
    <View style={styles.titleBlock}>
      <AppText variant={isLandscape ? 'heading' : 'largeTitle'} numberOfLines={1}>
        {title}
      </AppText>
      {subtitle && (
        <AppText variant="subtitle" color="gradientText" numberOfLines={2} isControlLabel>
          {subtitle}
        </AppText>
      )}
    </View>
  );

  return (
    <View style={[styles.header, { paddingTop: top + 4, paddingHorizontal: horizontal }]}>
      <View style={styles.buttonRow}>
        <IconButton
          iconName="chevron-back"
          label={t('common.back')}
          background="surface"
          onPress={onBack}
        />
        <View style={styles.center}>{isLandscape && titleBlock}</View>
        {children}
      </View>
      {!isLandscape && titleBlock}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingBottom: 4 },
  buttonRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  center: { flex: 1 },
  titleBlock: { paddingHorizontal: 4, gap: 2 }
});
