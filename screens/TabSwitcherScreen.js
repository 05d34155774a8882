import { useState } from 'react';
import LockedPanel from '../components/spaces/LockedPanel';
import SpaceScreen from '../components/spaces/SpaceScreen';
import TabList from '../components/tabs/TabList';
import TabSearch from '../components/tabs/TabSearch';
import TabSwitcherFooter from '../components/tabs/TabSwitcherFooter';
import TabSwitcherHeader from '../components/tabs/TabSwitcherHeader';
import { ROUTES } from '../constants/Routes';
import usePageOpener from '../hooks/browser/usePageOpener';
import useSpacePicker from '../hooks/spaces/useSpacePicker';
import useTabSwitcherMenu from '../hooks/tabs/useTabSwitcherMenu';
import useBrowserStore from '../hooks/useBrowserStore';
import { selectCurrentSpace, selectIsSpaceLocked } from '../libs/store/Selectors';

export default function TabSwitcherScreen({ navigation }) {
  const space = useBrowserStore(selectCurrentSpace);
  const isLocked = useBrowserStore((state) => selectIsSpaceLocked(state, space.id));
  const [isSearchRequested, setIsSearchRequested] = useState(false);
  const isSearching = isSearchRequested && !isLocked;
  const { startNewTab } = usePageOpener();

  const showBrowser = () => navigation.popTo(ROUTES.browser);
  const showArchive = () => navigation.navigate(ROUTES.archive);
  const showMenu = useTabSwitcherMenu({ space, onShowArchive: showArchive });
  const showSpacePicker = useSpacePicker({
    onNewSpace: () => navigation.navigate(ROUTES.spaceEditor),
    onEditSpaces: () => navigation.navigate(ROUTES.spaces)
  });

  function openNewTab() {
    startNewTab();
    showBrowser();
  }

  return (
    <SpaceScreen space={space}>
      <TabSwitcherHeader
        space={space}
        isLocked={isLocked}
        isSearching={isSearching}
        onSearch={() => setIsSearchRequested(true)}
        onShowMenu={showMenu}
      />
      {isSearching ? (
        <TabSearch
          space={space}
          onTabOpened={showBrowser}
          onCancel={() => setIsSearchRequested(false)}
        />
      ) : (
        <>
          {isLocked ? (
            <LockedPanel space={space} />
          ) : (
            <TabList
              key={space.id}
              space={space}
              onTabOpened={showBrowser}
              onShowArchive={showArchive}
            />
          )}
          <TabSwitcherFooter
            spaceId={space.id}
            isLocked={isLocked}
            onShowPicker={showSpacePicker}
            onNewTab={openNewTab}
            onDone={showBrowser}
          />
        </>
      )}
    </SpaceScreen>
  );
}
