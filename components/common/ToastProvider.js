import { useCallback, useMemo, useRef, useState } from 'react';
import FlashMessage from 'react-native-flash-message';
import useDeviceSettings from '../../hooks/useDeviceSettings';
import { ToastContext } from '../../hooks/useToast';
import Toast, { ToastOffsetContext } from './Toast';
import { ToastClearanceContext } from './ToastClearance';

const MESSAGE_DURATION_MS = 2600;
const ACTION_DURATION_MS = 5000;
const SCREEN_READER_DURATION_MS = 12000;

/** Shows one toast at a time above `children`, and announces it to VoiceOver. */
export default function ToastProvider({ children }) {
  const { announce, isReduceMotionEnabled, isScreenReaderEnabled } = useDeviceSettings();
  const flashMessageRef = useRef(null);
  const [clearances, setClearances] = useState(new Map());

  const setClearance = useCallback((id, height) => {
    setClearances((previousClearances) => {
      const nextClearances = new Map(previousClearances).set(id, height);
      if (height === null) nextClearances.delete(id);
      return nextClearances;
    });
  }, []);

  const toastControls = useMemo(() => {
    const hideToast = () => flashMessageRef.current.showMessage(null);
    const actionDuration = isScreenReaderEnabled ? SCREEN_READER_DURATION_MS : ACTION_DURATION_MS;
    const showToast = ({ message, actionLabel, onAction }) => {
      announce(message);
      flashMessageRef.current.showMessage({
        message,
        actionLabel,
        duration: actionLabel ? actionDuration : MESSAGE_DURATION_MS,
        onDismiss: hideToast,
        onAction: () => {
          hideToast();
          onAction();
        }
      });
    };
    return { showToast, hideToast };
  }, [announce, isScreenReaderEnabled]);

  return (
    <ToastContext value={toastControls}>
      <ToastClearanceContext value={setClearance}>{children}</ToastClearanceContext>
      <ToastOffsetContext value={[...clearances.values()].at(-1) ?? 0}>
        <FlashMessage
          ref={flashMessageRef}
          position="bottom"
          animated={!isReduceMotionEnabled}
          canRegisterAsDefault={false}
          MessageComponent={Toast}
        />
      </ToastOffsetContext>
    </ToastContext>
  );
}
