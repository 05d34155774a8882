import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import useBrowserLayout from '../../hooks/browser/useBrowserLayout';
import { useSpaceFadeStyle } from '../../hooks/browser/useSpaceSwipe';
import useBrowserStore from '../../hooks/useBrowserStore';
import { selectIsSpaceLocked } from '../../libs/store/Selectors';
import Backdrop from '../common/Backdrop';
import ThemeProvider from '../common/ThemeProvider';
import LockedPanel from '../spaces/LockedPanel';
import StartPanel from './StartPanel';

function NeighborBackdrop({ space }) {
  const { gradientHeight } = useBrowserLayout();
  const fadeStyle = useSpaceFadeStyle(space.id);
  return (
    <Animated.View pointerEvents="none" style={[StyleSheet.absoluteFill, fadeStyle]}>
      <ThemeProvider colorHex={space.colorHex}>
        <Backdrop texture={space.texture} gradientHeight={gradientHeight} />
      </ThemeProvider>
    </Animated.View>
  );
}

function SpacePanel({ space, isCurrent, onEditFavorites }) {
  const { stripHeight, barHeight } = useBrowserLayout();
  const isLocked = useBrowserStore((state) => selectIsSpaceLocked(state, space.id));
  const fadeStyle = useSpaceFadeStyle(space.id);
  if (!isLocked && space.activeTabId !== null) return null;

  return (
    <Animated.View
      aria-hidden={!isCurrent}
      pointerEvents={isCurrent ? 'auto' : 'none'}
      style={[styles.panel, { top: stripHeight, bottom: barHeight }, fadeStyle]}
    >
      <ThemeProvider colorHex={space.colorHex}>
        {isLocked ? (
          <LockedPanel space={space} />
        ) : (
          <StartPanel space={space} onEditFavorites={onEditFavorites} />
        )}
      </ThemeProvider>
    </Animated.View>
  );
}

/** What lies under the pages: the neighbors' backdrops, and the panels of spaces without a page. */
export default function SpaceLayers({ currentSpace, nearbySpaces, onEditFavorites }) {
  return (
    <>
      {nearbySpaces
        .filter((space) => space.id !== currentSpace.id)
        .map((space) => (
          <NeighborBackdrop key={space.id} space={space} />
        ))}
      {nearbySpaces.map((space) => (
        <SpacePanel
          key={space.id}
          space={space}
          isCurrent={space.id === currentSpace.id}
          onEditFavorites={onEditFavorites}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ panel: { position: 'absolute', left: 0, right: 0 } });
