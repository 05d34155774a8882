import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { PRIVATE_SPACE_ID } from '../../constants/SpacePresets';
import useBrowserStore from '../../hooks/useBrowserStore';
import { getArchiveCountdown } from '../../libs/domain/TabRows';
import { formatArchiveCountdown, formatElapsedTime } from '../../libs/format/Dates';
import PageRow from '../pageList/PageRow';

/** A `PageRow` with the time since `tab` was last opened, and a warning if its archiving is near. */
function TabRow({ tab, now, isActive, ...rowProps }) {
  const { t } = useTranslation();
  const intervalHours = useBrowserStore((state) => state.settings.archiveIntervalHours);
  const isExempt = isActive || tab.spaceId === PRIVATE_SPACE_ID;
  const countdown = isExempt ? null : getArchiveCountdown(tab, intervalHours, now);
  return (
    <PageRow
      page={tab}
      isActive={isActive}
      elapsedTime={isActive ? t('time.now') : formatElapsedTime(tab.lastOpenedAt, now, t)}
      warning={countdown === null ? undefined : formatArchiveCountdown(countdown, t)}
      {...rowProps}
    />
  );
}

export default memo(TabRow);
