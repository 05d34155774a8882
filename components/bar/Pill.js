import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { BROWSER_LAYERS, MIN_TOUCH_SIZE, RADII, SHADOWS } from '../../constants/Tokens';
import useAddressLabel from '../../hooks/browser/useAddressLabel';
import useBrowserLayout from '../../hooks/browser/useBrowserLayout';
import useTheme from '../../hooks/useTheme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import PressableScale from '../common/PressableScale';
import HostText from './HostText';

/** The collapsed bar. `visibility` is a shared value from 0 to 1. */
export default function Pill({ space, session, isVisible, visibility }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { bottomInset } = useBrowserLayout();
  const { text, isInsecure } = useAddressLabel(session);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: visibility.get(),
    transform: [{ translateY: (visibility.get() - 1) * 36 }, { scale: 1.25 - visibility.get() / 4 }]
  }));

  return (
    <Animated.View
      aria-hidden={!isVisible}
      pointerEvents={isVisible ? 'box-none' : 'none'}
      style={[styles.container, { bottom: Math.max(bottomInset - 10, 4) }, entranceStyle]}
    >
      <PressableScale
        label={t('bar.showControls', { host: text })}
        onPress={session?.expandBar}
        style={styles.target}
      >
        <View style={[styles.pill, { backgroundColor: theme.accent }]}>
          <Icon name={space.iconName} size={14} color="onAccent" />
          {isInsecure && (
            <AppText variant="subtitle" color="onAccent" isControlLabel>
              {t('bar.notSecure')}
            </AppText>
          )}
          <HostText variant="subtitle" weight="semibold" color="onAccent">
            {text}
          </HostText>
        </View>
      </PressableScale>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    zIndex: BROWSER_LAYERS.bar
  },
  target: { height: MIN_TOUCH_SIZE, maxWidth: '72%', justifyContent: 'center' },
  pill: {
    height: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADII.capsule,
    boxShadow: SHADOWS.floating
  }
});
