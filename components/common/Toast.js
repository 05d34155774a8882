import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, SHADOWS } from '../../constants/Tokens';
import useContentInsets from '../../hooks/useContentInsets';
import useDeviceSettings from '../../hooks/useDeviceSettings';
import useTheme from '../../hooks/useTheme';
import AppText from './AppText';
import PressableScale from './PressableScale';

/** Keeps the toast above the browser bar and the screens' footers. */
const FOOTER_CLEARANCE = 112;
const LANDSCAPE_FOOTER_CLEARANCE = 68;

/** The floating capsule that `ToastProvider` shows. */
export default function Toast({ message: { message, actionLabel, onAction } }) {
  const theme = useTheme();
  const { bottom, horizontal, isLandscape } = useContentInsets();
  const { keyboardHeight } = useDeviceSettings();
  const clearance = isLandscape ? LANDSCAPE_FOOTER_CLEARANCE : FOOTER_CLEARANCE;
  const positionStyle = useAnimatedStyle(() => ({
    marginBottom: Math.max(bottom + clearance, keyboardHeight.get() + LANDSCAPE_FOOTER_CLEARANCE)
  }));

  return (
    <Animated.View
      style={[
        styles.toast,
        { backgroundColor: theme.toast, marginHorizontal: horizontal },
        positionStyle
      ]}
    >
      <View role="alert" style={styles.message}>
        <AppText color="onToast" numberOfLines={3} isControlLabel style={styles.text}>
          {message}
        </AppText>
      </View>
      {actionLabel && (
        <PressableScale label={actionLabel} onPress={onAction} style={styles.action}>
          <AppText color="onToast" weight="bold" isControlLabel style={styles.text}>
            {actionLabel}
          </AppText>
        </PressableScale>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: BUTTON_HEIGHT / 2,
    boxShadow: SHADOWS.floating
  },
  message: { flex: 1, paddingHorizontal: 22, paddingVertical: 10 },
  text: { fontSize: 15 },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingRight: 22, paddingLeft: 8 }
});
