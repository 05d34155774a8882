import Ionicons from '@expo/vector-icons/Ionicons';
import useTheme from '../../hooks/useTheme';

/** A decorative Ionicons glyph. `color` names a theme token. */
export default function Icon({ name, size = 22, color = 'accent', style }) {
  const theme = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={theme[color]} style={style} />;
}
