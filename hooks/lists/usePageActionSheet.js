import { useTranslation } from 'react-i18next';
import PageHeader from '../../components/browser/PageHeader';
import useServices from '../useServices';
import useSheets from '../useSheets';

/**
 * Returns `showPageSheet(page, actions, removeAction)`: the long-press menu of a tab or a visit. It
 * lists `actions`, Share, and the destructive `removeAction`.
 */
export default function usePageActionSheet() {
  const { t } = useTranslation();
  const { haptics, sharing } = useServices();
  const { showActions } = useSheets();

  return function showPageSheet({ spaceId, url, title }, actions, removeAction) {
    haptics.playLightImpact();
    showActions({
      header: <PageHeader spaceId={spaceId} url={url} title={title} />,
      actions: [
        ...actions,
        {
          label: t('common.share'),
          iconName: 'share-outline',
          onPress: () => sharing.shareUrl(url)
        },
        { ...removeAction, isDestructive: true }
      ]
    });
  };
}
