import { ScrollView, StyleSheet, View } from 'react-native';
import useContentInsets from '../../hooks/useContentInsets';
import AppText from './AppText';
import IconBadge from './IconBadge';

/** A centered empty or error state. `children` are its buttons, and `detail` is small print. */
export default function MessagePanel({
  iconName,
  iconColor = 'accent',
  title,
  message,
  detail,
  children
}) {
  const { isLandscape } = useContentInsets();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.panel, isLandscape && styles.landscapePanel]}
    >
      <IconBadge iconName={iconName} color={iconColor} size={isLandscape ? 48 : 76} />
      <AppText variant="heading" style={[styles.text, !isLandscape && styles.title]}>
        {title}
      </AppText>
      {message && (
        <AppText color="gradientText" style={styles.text}>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
      {detail ? (
        <AppText variant="subtitle" color="secondaryText" style={[styles.text, styles.detail]}>
          {detail}
        </AppText>
      ) : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 28,
    paddingBottom: 56
  },
  landscapePanel: { paddingTop: 12, paddingBottom: 12 },
  text: { textAlign: 'center', maxWidth: '100%', width: 420 },
  title: { marginTop: 12 },
  actions: { marginTop: 16, minWidth: 168, gap: 8 },
  detail: { marginTop: 14 }
});
