import { useTranslation } from 'react-i18next';
import Button from '../components/common/Button';
import ScreenHeader from '../components/common/ScreenHeader';
import DayGroupedList from '../components/pageList/DayGroupedList';
import LockedPanel from '../components/spaces/LockedPanel';
import SpaceScreen from '../components/spaces/SpaceScreen';
import EmptyArchivePanel from '../components/tabs/EmptyArchivePanel';
import { ROUTES } from '../constants/Routes';
import useArchivedTabHandlers from '../hooks/tabs/useArchivedTabHandlers';
import useBrowserStore, { useActions } from '../hooks/useBrowserStore';
import useSheets from '../hooks/useSheets';
import useToast from '../hooks/useToast';
import { getSpaceName } from '../libs/format/SpaceName';
import {
  selectArchivedTabs,
  selectCurrentSpace,
  selectIsSpaceLocked
} from '../libs/store/Selectors';

export default function ArchiveScreen({ navigation }) {
  const { t } = useTranslation();
  const { clearArchive } = useActions();
  const { confirmAction } = useSheets();
  const { showToast } = useToast();
  const space = useBrowserStore(selectCurrentSpace);
  const isLocked = useBrowserStore((state) => selectIsSpaceLocked(state, space.id));
  const tabs = useBrowserStore((state) => selectArchivedTabs(state, space.id));
  const handlers = useArchivedTabHandlers(() => navigation.popTo(ROUTES.browser));
  const name = getSpaceName(space, t);
  const hasVisibleTabs = !isLocked && tabs.length > 0;

  async function confirmClearArchive() {
    const isConfirmed = await confirmAction({
      iconName: 'trash',
      title: t('archive.clearTitle', { count: tabs.length }),
      message: t('archive.clearMessage'),
      confirmLabel: t('archive.clearConfirm'),
      isDestructive: true
    });
    if (!isConfirmed) return;
    clearArchive(space.id);
    showToast({ message: t('archive.cleared') });
  }

  const header = (
    <ScreenHeader
      title={t('archive.title')}
      subtitle={hasVisibleTabs ? t('archive.subtitle', { name }) : name}
      onBack={() => navigation.goBack()}
    >
      {hasVisibleTabs && (
        <Button label={t('common.clearAll')} variant="header" onPress={confirmClearArchive} />
      )}
    </ScreenHeader>
  );

  return (
    <SpaceScreen space={space}>
      {hasVisibleTabs ? (
        <DayGroupedList
          header={header}
          pages={tabs}
          timestampField="archivedAt"
          handlers={handlers}
          searchLabel={t('archive.search')}
          testID="archive-list"
        />
      ) : (
        <>
          {header}
          {isLocked ? <LockedPanel space={space} /> : <EmptyArchivePanel />}
        </>
      )}
    </SpaceScreen>
  );
}
