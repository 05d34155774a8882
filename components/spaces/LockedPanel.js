import { useTranslation } from 'react-i18next';
import useSpaceUnlock from '../../hooks/spaces/useSpaceUnlock';
import Button from '../common/Button';
import MessagePanel from '../common/MessagePanel';

/** Stands in for the contents of a locked `space`. */
export default function LockedPanel({ space }) {
  const { t } = useTranslation();
  const ensureUnlocked = useSpaceUnlock();
  return (
    <MessagePanel
      iconName="lock-closed"
      title={t('lock.title', { name: space.name })}
      message={t('lock.message')}
    >
      <Button label={t('lock.unlock')} onPress={() => ensureUnlocked(space.id)} />
    </MessagePanel>
  );
}
