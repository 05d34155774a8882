import Ionicons from '@expo/vector-icons/Ionicons';
import { useWindowDimensions } from 'react-native';
import DeviceControls from './DeviceControls';
import FindBar from './FindBar';
import Keyboard from './Keyboard';
import { SCREEN } from './Options';
import './Preview.css';
import SystemDialog from './SystemDialog';
import { useSystemState } from './SystemState';
import useTapOnlyClicks from './useTapOnlyClicks';

const DISCONNECTED_DIALOG = {
  title: 'The preview is disconnected',
  message: '“npm run dev” has stopped, or the preview is open in another window.',
  buttons: { reload: 'Reconnect' },
  closeDialog: () => location.reload()
};

function SystemBars() {
  const barStyle = useSystemState((state) => state.barStyle);
  const iconSize = SCREEN.hasHomeButton ? 13 : 18;
  return (
    <div className={`system-bars ${barStyle}`} data-testid="status-bar" aria-hidden>
      {!SCREEN.isLandscape && (
        <div className="status-bar" style={{ height: SCREEN.insets.top }}>
          <span data-label="9:41" />
          <span>
            <Ionicons name="cellular" size={iconSize} />
            <Ionicons name="wifi" size={iconSize} />
            <Ionicons name="battery-full" size={iconSize + 7} />
          </span>
        </div>
      )}
      {!SCREEN.hasHomeButton && <div className="dynamic-island" />}
      {!SCREEN.hasHomeButton && <div className="home-indicator" />}
    </div>
  );
}

function SystemOverlays() {
  const findText = useSystemState((state) => state.findText);
  const dialog = useSystemState((state) =>
    state.isDisconnected ? DISCONNECTED_DIALOG : state.dialogs[0]
  );
  return (
    <>
      {findText && <FindBar findText={findText} />}
      {dialog && <SystemDialog key={dialog.id} dialog={dialog} />}
    </>
  );
}

export default function PhoneFrame({ controls, children }) {
  const { width, height, hasHomeButton, isLandscape } = SCREEN;
  useTapOnlyClicks();
  const windowSize = useWindowDimensions();
  const hasBezel = windowSize.width !== width || windowSize.height !== height;
  return (
    <main className="preview" data-bezel={hasBezel}>
      <div
        className="phone"
        data-testid="phone"
        data-home-button={hasHomeButton}
        data-landscape={isLandscape}
        style={{ width, height }}
      >
        <div className="phone-app">{children}</div>
        <Keyboard onHeightChange={controls.setKeyboardHeight} />
        <SystemOverlays />
        <SystemBars />
      </div>
      {hasBezel && <DeviceControls controls={controls} />}
    </main>
  );
}
