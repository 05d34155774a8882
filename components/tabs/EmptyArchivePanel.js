import { useTranslation } from 'react-i18next';
import useBrowserStore from '../../hooks/useBrowserStore';
import MessagePanel from '../common/MessagePanel';

const HOURS_PER_DAY = 24;

export default function EmptyArchivePanel() {
  const { t } = useTranslation();
  const hours = useBrowserStore((state) => state.settings.archiveIntervalHours);
  const message =
    hours < HOURS_PER_DAY
      ? t('archive.emptyMessageHours', { hours })
      : t('archive.emptyMessageDays', { count: hours / HOURS_PER_DAY });
  return <MessagePanel iconName="archive" title={t('archive.emptyTitle')} message={message} />;
}
