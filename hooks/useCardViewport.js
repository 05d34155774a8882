import { RADII } from '../constants/Tokens';
import useContentInsets from './useContentInsets';

/**
 * Returns the `viewportStyle` and `contentStyle` of a scroll view of cards. In portrait the viewport
 * clips the cards with their own corner radius. In landscape the wide margins scroll too.
 */
export default function useCardViewport() {
  const { horizontal, isLandscape } = useContentInsets();
  const margin = isLandscape ? 0 : horizontal;
  return {
    viewportStyle: {
      marginHorizontal: margin,
      borderTopLeftRadius: RADII.group,
      borderTopRightRadius: RADII.group
    },
    contentStyle: { paddingHorizontal: horizontal - margin }
  };
}
