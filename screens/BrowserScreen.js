import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import AddressEntry from '../components/address/AddressEntry';
import BottomBar from '../components/bar/BottomBar';
import DownloadBanner from '../components/browser/DownloadBanner';
import SpaceLayers from '../components/browser/SpaceLayers';
import BrowserMenu from '../components/menu/BrowserMenu';
import PageLayers from '../components/page/PageLayers';
import SpaceScreen from '../components/spaces/SpaceScreen';
import { ROUTES } from '../constants/Routes';
import useIncomingLinks from '../hooks/app/useIncomingLinks';
import useBrowserLayout from '../hooks/browser/useBrowserLayout';
import useSpaceSwipe, { SwipePositionContext } from '../hooks/browser/useSpaceSwipe';
import useSpacePicker from '../hooks/spaces/useSpacePicker';
import useSpaceUnlock from '../hooks/spaces/useSpaceUnlock';
import useBrowserStore from '../hooks/useBrowserStore';
import useRuntime from '../hooks/useRuntime';
import useSheets from '../hooks/useSheets';
import useToast from '../hooks/useToast';
import {
  selectCurrentSpace,
  selectIsSpaceLocked,
  selectSpaceSequence
} from '../libs/store/Selectors';

export default function BrowserScreen({ navigation }) {
  const { t } = useTranslation();
  const { interfaceStore, pagePool } = useRuntime();
  const { showSheet } = useSheets();
  const { showToast } = useToast();
  const { gradientHeight } = useBrowserLayout();
  const { position, gesture } = useSpaceSwipe();
  const ensureUnlocked = useSpaceUnlock();
  const space = useBrowserStore(selectCurrentSpace);
  const sequence = useBrowserStore(selectSpaceSequence);
  const isLocked = useBrowserStore((state) => selectIsSpaceLocked(state, space?.id));
  const isAddressEntryOpen = useStore(interfaceStore, (state) => state.isAddressEntryOpen);
  const hasPreview = useStore(pagePool, (state) => state.previewSessions.length > 0);
  const showSpacePicker = useSpacePicker({
    onNewSpace: () => navigation.navigate(ROUTES.spaceEditor),
    onEditSpaces: () => navigation.navigate(ROUTES.spaces)
  });
  useIncomingLinks(() => navigation.popTo(ROUTES.browser));

  // A failed write of the first space removes it while this screen is mounted.
  if (!space) return null;

  const index = sequence.findIndex(({ id }) => id === space.id);
  const nearbySpaces = sequence.slice(Math.max(0, index - 1), index + 2);
  const closeAddressEntry = () => interfaceStore.setState({ isAddressEntryOpen: false });

  async function editAddress() {
    if (await ensureUnlocked(space.id)) interfaceStore.setState({ isAddressEntryOpen: true });
  }

  function editFavorites(folderId) {
    closeAddressEntry();
    navigation.navigate(ROUTES.favorites, { folderId });
  }

  async function openReader() {
    const session = pagePool.getVisibleSession();
    const { url } = session.status.getState();
    const article = await session.requestArticle();
    if (pagePool.getVisibleSession() !== session) return;
    if (article) navigation.navigate(ROUTES.reader, { article, url, spaceId: space.id });
    else showToast({ message: t('reader.unavailable') });
  }

  function showMenu() {
    showSheet(BrowserMenu, {
      space,
      session: pagePool.getVisibleSession(),
      onOpenReader: openReader,
      onNavigate: navigation.navigate
    });
  }

  return (
    <SpaceScreen space={space} gradientHeight={gradientHeight} hasScrim={hasPreview}>
      <SwipePositionContext value={position}>
        <View collapsable={false} aria-hidden={isAddressEntryOpen} style={styles.browser}>
          <SpaceLayers
            currentSpace={space}
            nearbySpaces={nearbySpaces}
            onEditFavorites={editFavorites}
          />
          <PageLayers />
          <BottomBar
            currentSpace={space}
            nearbySpaces={nearbySpaces}
            gesture={gesture}
            onEditAddress={editAddress}
            onShowSpaces={showSpacePicker}
            onShowTabs={() => navigation.navigate(ROUTES.tabSwitcher)}
            onShowMenu={showMenu}
          />
          {!isLocked && <DownloadBanner space={space} />}
        </View>
      </SwipePositionContext>
      {isAddressEntryOpen && !isLocked && (
        <AddressEntry
          key={space.id}
          space={space}
          onEditFavorites={editFavorites}
          onClose={closeAddressEntry}
        />
      )}
    </SpaceScreen>
  );
}

const styles = StyleSheet.create({ browser: { flex: 1, overflow: 'hidden' } });
