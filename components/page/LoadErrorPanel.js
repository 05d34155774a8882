import { useTranslation } from 'react-i18next';
import usePageStatus from '../../hooks/browser/usePageStatus';
import useAnnouncement from '../../hooks/useAnnouncement';
import { getDisplayHost } from '../../libs/domain/WebUrl';
import Button from '../common/Button';
import MessagePanel from '../common/MessagePanel';

const ICON_NAMES = {
  offline: 'cloud-offline',
  certificate: 'warning',
  secureConnection: 'lock-open',
  dns: 'compass',
  timeout: 'hourglass',
  refused: 'hand-left',
  connectionLost: 'unlink',
  redirectLoop: 'repeat',
  crashed: 'bandage',
  unknown: 'alert-circle'
};

/** Explains `error`. `onLeave` is called for "Go back" when there is no page to go back to. */
export default function LoadErrorPanel({ session, error, isActive, onLeave }) {
  const { t } = useTranslation();
  const hasPreviousPage = usePageStatus(session, (status) => status.url !== null);
  const isBlocking = error.kind === 'certificate';
  const title = t(`loadError.${error.kind}.title`);

  useAnnouncement(isActive ? title : undefined);

  return (
    <MessagePanel
      iconName={ICON_NAMES[error.kind]}
      iconColor={isBlocking ? 'danger' : 'accent'}
      title={title}
      message={t(`loadError.${error.kind}.message`, { host: getDisplayHost(error.url) })}
      detail={error.description}
    >
      {isBlocking ? (
        <Button
          label={t('loadError.goBack')}
          onPress={hasPreviousPage ? session.goBack : onLeave}
        />
      ) : (
        <Button label={t('common.retry')} onPress={session.reloadPage} />
      )}
      {error.httpUrl && (
        <Button
          label={t('loadError.tryHttp')}
          variant="secondary"
          onPress={() => session.loadUrl(error.httpUrl)}
        />
      )}
    </MessagePanel>
  );
}
