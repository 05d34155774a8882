import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { human } from 'react-native-typography';
import { MAX_FONT_SCALES, MIN_TOUCH_SIZE, ROW_MIN_HEIGHT, TILE_SIZE } from '../../constants/Tokens';

const TITLE_LINE_HEIGHT = human.calloutObject.lineHeight;
const SUBTITLE_LINE_HEIGHT = human.footnoteObject.lineHeight;
const CAPTION_LINE_HEIGHT = human.caption1Object.lineHeight;
const ROW_PADDING = 16;
const LABEL_PADDING = 26;
const TILE_PADDING = 6;
const STACKED_FONT_SCALE = 1.3;

/**
 * Returns the height of each row type at the current Dynamic Type size. With `isStacked` the text
 * is large, and a page's time moves to a line of its own.
 */
export default function useRowMetrics() {
  const { fontScale } = useWindowDimensions();

  return useMemo(() => {
    const scale = Math.min(fontScale, MAX_FONT_SCALES.content);
    const controlScale = Math.min(fontScale, MAX_FONT_SCALES.control);
    const isStacked = fontScale > STACKED_FONT_SCALE;
    const getRowHeight = (textHeight, minHeight = ROW_MIN_HEIGHT) =>
      Math.max(minHeight, Math.ceil(ROW_PADDING + textHeight * scale));
    return {
      isStacked,
      heightsByType: {
        label: Math.ceil(LABEL_PADDING + SUBTITLE_LINE_HEIGHT * scale),
        page: getRowHeight(TITLE_LINE_HEIGHT + SUBTITLE_LINE_HEIGHT * (isStacked ? 2 : 1)),
        folder: getRowHeight(TITLE_LINE_HEIGHT),
        hint: getRowHeight(SUBTITLE_LINE_HEIGHT * 2, MIN_TOUCH_SIZE),
        link: ROW_MIN_HEIGHT,
        pinned: Math.ceil(TILE_SIZE + TILE_PADDING + CAPTION_LINE_HEIGHT * controlScale)
      }
    };
  }, [fontScale]);
}
