import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import usePageStatus from '../../hooks/browser/usePageStatus';
import useSpringValue from '../../hooks/useSpringValue';
import useTheme from '../../hooks/useTheme';

const MIN_VISIBLE_PROGRESS = 0.08;

function ProgressFill({ session }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const progress = usePageStatus(session, (status) => status.progress);
  const scale = useSpringValue(Math.max(progress, MIN_VISIBLE_PROGRESS), 0);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: scale.get() }] }));
  return (
    <View role="progressbar" aria-label={t('bar.loading')} style={styles.track}>
      <Animated.View style={[styles.fill, { backgroundColor: theme.accent }, fillStyle]} />
    </View>
  );
}

/** The load progress of `session`, along the bottom edge of the parent. */
export default function ProgressLine({ session }) {
  const isLoading = usePageStatus(session, (status) => status.isLoading);
  return isLoading ? <ProgressFill key={session.id} session={session} /> : null;
}

const styles = StyleSheet.create({
  track: { position: 'absolute', left: 24, right: 24, bottom: 0, height: 2.5 },
  fill: { flex: 1, borderRadius: 2, transformOrigin: 'left' }
});
