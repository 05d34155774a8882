import { useTranslation } from 'react-i18next';
import MessagePanel from '../common/MessagePanel';

export default function NoResultsPanel() {
  const { t } = useTranslation();
  return (
    <MessagePanel
      iconName="search"
      title={t('pageList.noResultsTitle')}
      message={t('pageList.noResultsMessage')}
    />
  );
}
