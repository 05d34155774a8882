import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import useContentInsets from '../useContentInsets';

const PORTRAIT_CONTROLS_HEIGHT = 106;
const LANDSCAPE_CONTROLS_HEIGHT = 60;
const MIN_BOTTOM_INSET = 4;
const MIN_STRIP_HEIGHT = 12;
const STATUS_BAR_CLEARANCE = 24;

/** Returns the measures that the page area and the bar share. */
export default function useBrowserLayout() {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const { isLandscape } = useContentInsets();
  const controlsHeight = isLandscape ? LANDSCAPE_CONTROLS_HEIGHT : PORTRAIT_CONTROLS_HEIGHT;
  const bottomInset = Math.max(insets.bottom - 2, MIN_BOTTOM_INSET);
  return {
    isLandscape,
    frameWidth: frame.width,
    sideInset: Math.max(insets.left, insets.right),
    stripHeight: Math.max(insets.top, isLandscape ? MIN_STRIP_HEIGHT : STATUS_BAR_CLEARANCE),
    gradientHeight: frame.height * 0.55,
    controlsHeight,
    bottomInset,
    barHeight: controlsHeight + bottomInset
  };
}
