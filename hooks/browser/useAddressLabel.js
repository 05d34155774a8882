import { useTranslation } from 'react-i18next';
import { getDisplayHost, isSecureUrl, isWebUrl } from '../../libs/domain/WebUrl';
import usePageStatus from './usePageStatus';

/**
 * Returns how to name the page of `session`: `{ text, isSecure, isInsecure }`. `text` is the
 * committed host, or the host whose error panel is showing, and never that of a pending load.
 */
export default function useAddressLabel(session) {
  const { t } = useTranslation();
  const url = usePageStatus(session, (status) => status.error?.url ?? status.url ?? '');
  const hasError = usePageStatus(session, (status) => status.error !== null);
  const isLoading = usePageStatus(session, (status) => status.isLoading);

  if (!isWebUrl(url)) {
    const text = isLoading ? t('bar.loading') : t('bar.noAddress');
    return { text, isSecure: false, isInsecure: false };
  }
  return {
    text: getDisplayHost(url),
    isSecure: !hasError && isSecureUrl(url),
    isInsecure: !hasError && !isSecureUrl(url)
  };
}
