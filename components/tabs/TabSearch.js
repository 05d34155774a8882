import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useArchivedTabHandlers from '../../hooks/tabs/useArchivedTabHandlers';
import useOpenTabHandlers from '../../hooks/tabs/useOpenTabHandlers';
import useBrowserStore from '../../hooks/useBrowserStore';
import useCurrentTime from '../../hooks/useCurrentTime';
import { buildTabSearchRows } from '../../libs/domain/TabRows';
import { selectArchivedTabs, selectOpenTabs } from '../../libs/store/Selectors';
import CancelButton from '../common/CancelButton';
import RowList from '../common/RowList';
import SearchBar from '../common/SearchBar';
import NoResultsPanel from '../pageList/NoResultsPanel';
import TabRow from './TabRow';
import TabSectionLabel from './TabSectionLabel';

/** Searches the open and archived tabs of `space`. */
export default function TabSearch({ space, onTabOpened, onCancel }) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const openTabHandlers = useOpenTabHandlers(onTabOpened);
  const archivedTabHandlers = useArchivedTabHandlers(onTabOpened);
  const tabs = useBrowserStore((state) => selectOpenTabs(state, space.id));
  const archivedTabs = useBrowserStore((state) => selectArchivedTabs(state, space.id));
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const rows = useMemo(
    () => buildTabSearchRows({ tabs, archivedTabs, query: deferredQuery }),
    [tabs, archivedTabs, deferredQuery]
  );

  function renderRow({ type, sectionName, page, isFirst, isLast }) {
    if (type === 'label') return <TabSectionLabel sectionName={sectionName} />;
    return (
      <TabRow
        tab={page}
        now={now}
        query={deferredQuery}
        isActive={page.id === space.activeTabId}
        isFirst={isFirst}
        isLast={isLast}
        handlers={page.state === 'open' ? openTabHandlers : archivedTabHandlers}
      />
    );
  }

  return (
    <>
      {rows.length > 0 ? (
        <RowList key={deferredQuery} rows={rows} renderRow={renderRow} testID="tab-search-list" />
      ) : (
        <NoResultsPanel />
      )}
      <SearchBar
        label={t('tabSwitcher.search')}
        query={query}
        onChangeQuery={setQuery}

        autoFocus
      >
        <CancelButton onPress={onCancel} />
      </SearchBar>
    </>
  );
}
