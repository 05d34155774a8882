import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useOpenTabHandlers from '../../hooks/tabs/useOpenTabHandlers';
import useBrowserStore from '../../hooks/useBrowserStore';
import useCurrentTime from '../../hooks/useCurrentTime';
import { findRecord } from '../../libs/domain/Records';
import { buildTabRows } from '../../libs/domain/TabRows';
import { selectFavorites, selectFolders, selectOpenTabs } from '../../libs/store/Selectors';
import MessagePanel from '../common/MessagePanel';
import RowList from '../common/RowList';
import ArchiveLink from './ArchiveLink';
import EmptyFolderRow from './EmptyFolderRow';
import FolderContentRow from './FolderContentRow';
import FolderRow from './FolderRow';
import PinnedTabsRow from './PinnedTabsRow';
import TabRow from './TabRow';
import TabSectionLabel from './TabSectionLabel';

const ARCHIVE_LINK_ROW = { type: 'link', key: 'archiveLink' };

/** The pinned tabs, folders and open tabs of `space`. The active tab's folder starts expanded. */
export default function TabList({ space, onTabOpened, onShowArchive }) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const handlers = useOpenTabHandlers(onTabOpened);
  const tabs = useBrowserStore((state) => selectOpenTabs(state, space.id));
  const folders = useBrowserStore((state) => selectFolders(state, space.id));
  const favorites = useBrowserStore((state) => selectFavorites(state, space.id));
  const [expandedFolderIds, setExpandedFolderIds] = useState(() => {
    const activeFolderId = findRecord(tabs, space.activeTabId)?.folderId;
    return activeFolderId ? [activeFolderId] : [];
  });

  const rows = useMemo(() => {
    const tabRows = buildTabRows({ tabs, folders, favorites, expandedFolderIds });
    return tabRows.length === 0 || space.isPrivate ? tabRows : [...tabRows, ARCHIVE_LINK_ROW];
  }, [tabs, folders, favorites, expandedFolderIds, space.isPrivate]);

  const toggleFolder = useCallback((folderId) => {
    setExpandedFolderIds((ids) =>
      ids.includes(folderId) ? ids.filter((id) => id !== folderId) : [...ids, folderId]
    );
  }, []);

  const archiveLink = <ArchiveLink spaceId={space.id} onPress={onShowArchive} />;

  function renderRowContent({ type, key, page, pinnedTabs, ...rowProps }) {
    switch (type) {
      case 'label':
        return <TabSectionLabel {...rowProps} />;
      case 'pinned':
        return (
          <PinnedTabsRow tabs={pinnedTabs} activeTabId={space.activeTabId} handlers={handlers} />
        );
      case 'folder':
        return <FolderRow onToggle={toggleFolder} {...rowProps} />;
      case 'hint':
        return <EmptyFolderRow {...rowProps} />;
      case 'link':
        return archiveLink;
      default:
        return (
          <TabRow
            tab={page}
            now={now}
            isActive={page.id === space.activeTabId}
            handlers={handlers}
            {...rowProps}
          />
        );
    }
  }

  function renderRow(row) {
    const content = renderRowContent(row);
    return row.isNested ? <FolderContentRow>{content}</FolderContentRow> : content;
  }

  if (rows.length > 0) {
    return (
      <RowList
        rows={rows}
        renderRow={renderRow}
        initialRowKey={space.activeTabId}
        testID="tab-list"
      />
    );
  }
  return space.isPrivate ? (
    <MessagePanel
      iconName={space.iconName}
      title={t('tabSwitcher.emptyPrivateTitle')}
      message={t('tabSwitcher.emptyPrivateMessage')}
    />
  ) : (
    <MessagePanel
      iconName="albums"
      title={t('tabSwitcher.emptyTitle')}
      message={t('tabSwitcher.emptyMessage')}
    >
      {archiveLink}
    </MessagePanel>
  );
}
