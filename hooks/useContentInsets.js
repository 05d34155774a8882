import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../constants/Tokens';

const MIN_VERTICAL_INSET = 12;
/** The inset of a phone with a Home button ends right at its status bar. */
const MIN_PORTRAIT_TOP_INSET = 26;

/** Returns the padding that keeps content inside the safe area and at a readable `width`. */
export default function useContentInsets() {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const horizontal = Math.max(
    Math.max(insets.left, insets.right) + SCREEN_MARGIN,
    (frame.width - MAX_CONTENT_WIDTH) / 2
  );
  const isLandscape = frame.width > frame.height;
  return {
    top: Math.max(insets.top, isLandscape ? MIN_VERTICAL_INSET : MIN_PORTRAIT_TOP_INSET),
    bottom: Math.max(insets.bottom, MIN_VERTICAL_INSET),
    horizontal,
    width: frame.width - 2 * horizontal,
    isLandscape
  };
}
