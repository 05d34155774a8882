import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import SectionLabel from '../common/SectionLabel';

/** The heading for a `sectionName` of libs/domain/TabRows. */
function TabSectionLabel({ sectionName }) {
  const { t } = useTranslation();
  const titles = {
    pinned: t('tabSwitcher.pinned'),
    folders: t('tabSwitcher.folders'),
    openTabs: t('tabSwitcher.openTabs'),
    archive: t('archive.title')
  };
  return <SectionLabel>{titles[sectionName]}</SectionLabel>;
}

export default memo(TabSectionLabel);
