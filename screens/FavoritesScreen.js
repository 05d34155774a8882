import { useEffect } from 'react';
import ScreenHeader from '../components/common/ScreenHeader';
import FavoritesContent from '../components/favorites/FavoritesContent';
import LockedPanel from '../components/spaces/LockedPanel';
import SpaceScreen from '../components/spaces/SpaceScreen';
import { ROUTES } from '../constants/Routes';
import useBrowserStore from '../hooks/useBrowserStore';
import { findRecord } from '../libs/domain/Records';
import { selectCurrentSpace, selectFolders, selectIsSpaceLocked } from '../libs/store/Selectors';

/** The current space's favorites: the folder `route.params.folderId`, or else the top level. */
export default function FavoritesScreen({ navigation, route }) {
  const folderId = route.params?.folderId;
  const space = useBrowserStore(selectCurrentSpace);
  const isLocked = useBrowserStore((state) => selectIsSpaceLocked(state, space.id));
  const folders = useBrowserStore((state) => selectFolders(state, space.id));
  const folder = findRecord(folders, folderId);
  const isFolderDeleted = Boolean(folderId) && !folder;

  useEffect(() => {
    if (isFolderDeleted && navigation.isFocused()) navigation.goBack();
  }, [isFolderDeleted, navigation]);

  function openFolder(id) {
    // A double tap must not push the folder twice.
    if (navigation.isFocused()) navigation.push(ROUTES.favorites, { folderId: id });
  }

  return (
    <SpaceScreen space={space}>
      {isLocked ? (
        <>
          <ScreenHeader onBack={() => navigation.goBack()} />
          <LockedPanel space={space} />
        </>
      ) : (
        <FavoritesContent
          space={space}
          folder={folder}
          onBack={() => navigation.goBack()}
          onOpenFolder={openFolder}
          onPageOpened={() => navigation.popTo(ROUTES.browser)}
        />
      )}
    </SpaceScreen>
  );
}
