import { createContext, useContext } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, SHADOWS } from '../../constants/Tokens';
import useContentInsets from '../../hooks/useContentInsets';
import useDeviceSettings from '../../hooks/useDeviceSettings';
import useSpringValue from '../../hooks/useSpringValue';
import useTheme from '../../hooks/useTheme';
import AppText from './AppText';
import PressableScale from './PressableScale';

const GAP = 8;

/** Holds the `height` of the `ToastClearance` that applies. */
export const ToastOffsetContext = createContext(0);

/** The floating capsule that `ToastProvider` shows. A tap on its message dismisses it. */
export default function Toast({ message: { message, actionLabel, onAction, onDismiss } }) {
  const theme = useTheme();
  const { bottom, horizontal } = useContentInsets();
  const { keyboardHeight } = useDeviceSettings();
  const offset = useSpringValue(useContext(ToastOffsetContext));
  const positionStyle = useAnimatedStyle(() => ({
    marginBottom: Math.max(bottom, keyboardHeight.get() + GAP) + offset.get() + GAP
  }));

  return (
    <Animated.View
      style={[
        styles.toast,
        { backgroundColor: theme.toast, marginHorizontal: horizontal },
        positionStyle
      ]}
    >
      <Pressable role="alert" accessible={false} onPress={onDismiss} style={styles.message}>
        <AppText color="onToast" numberOfLines={3} isControlLabel style={styles.text}>
          {message}
        </AppText>
      </Pressable>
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
