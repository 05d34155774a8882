import { StyleSheet } from 'react-native';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADII } from '../../constants/Tokens';
import useTheme from '../../hooks/useTheme';
import AppText from './AppText';
import PressableScale from './PressableScale';

const VARIANT_TOKENS = {
  primary: { background: 'accent', text: 'onAccent' },
  secondary: { background: 'fill', text: 'accent' },
  destructive: { background: 'danger', text: 'onAccent' },
  surface: { background: 'surface', text: 'text' },
  header: { background: 'surface', text: 'accent' },
  plain: { text: 'accent' },
  onGradient: { text: 'gradientAccent' }
};
const COMPACT_VARIANTS = ['header', 'plain', 'onGradient'];

/** A capsule button. `onGradient` is a text button for the gradient's trailing edge. */
export default function Button({ label, variant = 'primary', style, ...pressableProps }) {
  const theme = useTheme();
  const tokens = VARIANT_TOKENS[variant];
  const isCompact = COMPACT_VARIANTS.includes(variant);
  return (
    <PressableScale
      label={label}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: theme[tokens.background] },
        style
      ]}
      {...pressableProps}
    >
      <AppText
        variant={isCompact ? 'body' : 'button'}
        weight={isCompact ? 'semibold' : undefined}
        color={tokens.text}
        isControlLabel
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    minWidth: MIN_TOUCH_SIZE,
    borderRadius: RADII.capsule,
    paddingHorizontal: 20,
    paddingVertical: 6,
    justifyContent: 'center'
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 16 },
  label: { textAlign: 'center' }
});
