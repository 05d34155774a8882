import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { PRIVATE_ICON_NAME } from '../../constants/SpacePresets';
import useBrowserStore from '../../hooks/useBrowserStore';
import useServices from '../../hooks/useServices';
import Backdrop from '../common/Backdrop';
import IconBadge from '../common/IconBadge';

/**
 * Hides Private, and any space with a lock, from the app switcher. It is drawn in the window, so it
 * also covers a page's dialog and the share sheet.
 */
export default function PrivacyCover() {
  const { lifecycle } = useServices();
  const { width, height } = useSafeAreaFrame();
  const appState = useSyncExternalStore(lifecycle.subscribeToAppState, lifecycle.getAppState);
  const isPrivateActive = useBrowserStore((state) => state.isPrivateActive);
  const isLockInUse = useBrowserStore(
    (state) =>
      state.unlockedSpaceIds.length > 0 ||
      (appState === 'background' && state.spaces.some((space) => space.requiresAuthentication))
  );
  if (appState === 'active' || !(isPrivateActive || isLockInUse)) return null;

  return (
    <View style={styles.container}>
      <FullWindowOverlay>
        <View testID="privacy-cover" style={[styles.cover, { width, height }]}>
          <Backdrop texture="none" gradientHeight={480} />
          <IconBadge
            iconName={isPrivateActive ? PRIVATE_ICON_NAME : 'lock-closed'}
            size={88}
            color="onAccent"
            background="accent"
          />
        </View>
      </FullWindowOverlay>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, zIndex: 100 },
  cover: { alignItems: 'center', justifyContent: 'center' }
});
