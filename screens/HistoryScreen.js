import { useTranslation } from 'react-i18next';
import Button from '../components/common/Button';
import ScreenHeader from '../components/common/ScreenHeader';
import HistoryStatusPanel from '../components/history/HistoryStatusPanel';
import DayGroupedList from '../components/pageList/DayGroupedList';
import LockedPanel from '../components/spaces/LockedPanel';
import SpaceScreen from '../components/spaces/SpaceScreen';
import { ROUTES } from '../constants/Routes';
import useClearHistory from '../hooks/history/useClearHistory';
import useVisitHandlers from '../hooks/history/useVisitHandlers';
import useBrowserStore from '../hooks/useBrowserStore';
import { getSpaceName } from '../libs/format/SpaceName';
import { selectCurrentSpace, selectHistory, selectIsSpaceLocked } from '../libs/store/Selectors';

export default function HistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const space = useBrowserStore(selectCurrentSpace);
  const isLocked = useBrowserStore((state) => selectIsSpaceLocked(state, space.id));
  const historyStatus = useBrowserStore((state) => state.historyStatus);
  const visits = useBrowserStore((state) => selectHistory(state, space.id));
  const confirmClearHistory = useClearHistory();
  const handlers = useVisitHandlers(() => navigation.popTo(ROUTES.browser));
  const name = getSpaceName(space, t);
  const hasVisibleVisits = !isLocked && historyStatus === 'ready' && visits.length > 0;

  const header = (
    <ScreenHeader
      title={t('history.title')}
      subtitle={hasVisibleVisits ? t('history.subtitle', { name }) : name}
      onBack={() => navigation.goBack()}
    >
      {hasVisibleVisits && (
        <Button
          label={t('common.clearAll')}
          variant="header"
          onPress={() => confirmClearHistory(space)}
        />
      )}
    </ScreenHeader>
  );

  return (
    <SpaceScreen space={space}>
      {hasVisibleVisits ? (
        <DayGroupedList
          header={header}
          pages={visits}
          timestampField="visitedAt"
          handlers={handlers}
          searchLabel={t('history.search')}
          testID="history-list"
        />
      ) : (
        <>
          {header}
          {isLocked ? (
            <LockedPanel space={space} />
          ) : (
            <HistoryStatusPanel historyStatus={historyStatus} />
          )}
        </>
      )}
    </SpaceScreen>
  );
}
