import { useTranslation } from 'react-i18next';
import { SPACE_COLORS } from '../../constants/SpacePresets';
import MessagePanel from '../common/MessagePanel';
import SpaceScreen from '../spaces/SpaceScreen';

const APPEARANCE = { colorHex: SPACE_COLORS[0].hex, texture: 'none' };

const ICON_NAMES = {
  readFailed: 'file-tray',
  newerVersion: 'arrow-up-circle',
  engineUnpatched: 'shield',
  crashed: 'bandage'
};

/** The full-screen explanation of why the app cannot show the Browser. */
export default function AppFailure({ cause, children }) {
  const { t } = useTranslation();
  return (
    <SpaceScreen space={APPEARANCE}>
      <MessagePanel
        iconName={ICON_NAMES[cause]}
        title={t(`startup.${cause}.title`)}
        message={t(`startup.${cause}.message`)}
      >
        {children}
      </MessagePanel>
    </SpaceScreen>
  );
}
