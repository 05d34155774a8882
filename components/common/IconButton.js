import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../../constants/Tokens';
import useTheme from '../../hooks/useTheme';
import Icon from './Icon';
import PressableScale from './PressableScale';

/** A round button with one glyph. `color` and `background` name theme tokens. */
export default function IconButton({
  iconName,
  iconSize = 22,
  size = MIN_TOUCH_SIZE,
  color = 'text',
  background,
  style,
  ...pressableProps
}) {
  const theme = useTheme();
  return (
    <PressableScale
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: theme[background] },
        style
      ]}
      {...pressableProps}
    >
      <Icon name={iconName} size={iconSize} color={color} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.capsule, alignItems: 'center', justifyContent: 'center' }
});
