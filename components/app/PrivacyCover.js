import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { PRIVATE_ICON_NAME } from '../../constants/SpacePresets';
import useBrowserStore from '../../hooks/useBrowserStore';
import useServices from '../../hooks/useServices';
import Backdrop from '../common/Backdrop';
import IconBadge from '../common/IconBadge';

/** Hides Private, and any space with a lock, from the app switcher. */
export default function PrivacyCover() {
  const { lifecycle } = useServices();
  const appState = useSyncExternalStore(lifecycle.subscribeToAppState, lifecycle.getAppState);
  const isPrivateActive = useBrowserStore((state) => state.isPrivateActive);
  const isLockInUse = useBrowserStore(
    (state) =>
      state.unlockedSpaceIds.length > 0 ||
      (appState === 'background' && state.spaces.some((space) => space.requiresAuthentication))
  );
  if (appState === 'active' || !(isPrivateActive || isLockInUse)) return null;

  return (
    <View testID="privacy-cover" style={styles.cover}>
      <Backdrop texture="none" gradientHeight={480} />
      <IconBadge
        iconName={isPrivateActive ? PRIVATE_ICON_NAME : 'lock-closed'}
        size={88}
        color="onAccent"
        background="accent"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, zIndex: 100, alignItems: 'center', justifyContent: 'center' }
});
