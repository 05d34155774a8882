import { useTranslation } from 'react-i18next';
import useServices from '../useServices';
import useSheets from '../useSheets';
import useToast from '../useToast';

const MAX_SHOWN_URL_LENGTH = 80;

/** Returns `confirmExternalUrl(url)`, which asks before handing `url` to another app. */
export default function useExternalAppPrompt() {
  const { t } = useTranslation();
  const { linking } = useServices();
  const { confirmAction } = useSheets();
  const { showToast } = useToast();

  function describeUrl(url) {
    if (/^mailto:/i.test(url)) return { iconName: 'mail', title: t('externalApp.mailTitle') };
    if (/^tel:/i.test(url)) return { iconName: 'call', title: t('externalApp.callTitle') };
    return { iconName: 'open', title: t('externalApp.appTitle') };
  }

  return async function confirmExternalUrl(url) {
    const isTruncated = url.length > MAX_SHOWN_URL_LENGTH;
    const isConfirmed = await confirmAction({
      ...describeUrl(url),
      message: isTruncated ? `${url.slice(0, MAX_SHOWN_URL_LENGTH)}…` : url,
      confirmLabel: t('externalApp.open')
    });
    if (isConfirmed) {
      linking.openUrl(url).catch(() => showToast({ message: t('externalApp.noApp') }));
    }
  };
}
