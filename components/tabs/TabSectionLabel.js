import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import RowLabel from '../pageList/RowLabel';

/** The heading for a `sectionName` of libs/domain/TabRows. */
function TabSectionLabel({ sectionName }) {
  const { t } = useTranslation();
  const titles = {
    pinned: t('tabSwitcher.pinned'),
    folders: t('tabSwitcher.folders'),
    openTabs: t('tabSwitcher.openTabs'),
    archive: t('archive.title')
  };
  return <RowLabel>{titles[sectionName]}</RowLabel>;
}

export default memo(TabSectionLabel);
