import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, TILE_SIZE } from '../../constants/Tokens';
import useContentInsets from '../../hooks/useContentInsets';
import ScreenHeader from '../common/ScreenHeader';
import SpaceBadge from './SpaceBadge';

/** The screen header with the live preview of `space` in its center. VoiceOver reads `title`. */
export default function SpaceEditorHeader({ title, space, onBack, children }) {
  const { isLandscape } = useContentInsets();
  return (
    <View>
      <ScreenHeader onBack={onBack}>{children}</ScreenHeader>
      <View
        accessible
        role="heading"
        aria-label={title}
        style={[styles.preview, isLandscape && styles.landscapePreview]}
      >
        <SpaceBadge space={space} size={isLandscape ? MIN_TOUCH_SIZE : TILE_SIZE} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', marginTop: -32, marginBottom: 14 },
  landscapePreview: { marginTop: -48, marginBottom: 8 }
});
