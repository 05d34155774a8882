import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACE_COLORS } from '../../constants/SpacePresets';
import useAppLifecycle from '../../hooks/app/useAppLifecycle';
import useBrowserStore, { useActions } from '../../hooks/useBrowserStore';
import useRuntime from '../../hooks/useRuntime';
import useServices from '../../hooks/useServices';
import { selectCurrentSpace } from '../../libs/store/Selectors';
import Button from '../common/Button';
import SheetProvider from '../common/SheetProvider';
import ThemeProvider from '../common/ThemeProvider';
import ToastProvider from '../common/ToastProvider';
import AppFailure from './AppFailure';
import ErrorBoundary from './ErrorBoundary';
import PrivacyCover from './PrivacyCover';

function selectThemeColor(state) {
  const space = selectCurrentSpace(state);
  return space ? space.colorHex : SPACE_COLORS[0].hex;
}

/** Loads the store, and shows `children` with the app-wide overlays once it is ready. */
export default function AppShell({ children }) {
  const { t } = useTranslation();
  const { splashScreen, webEngine } = useServices();
  const { pagePool } = useRuntime();
  const { flush, load } = useActions();
  const status = useBrowserStore((state) => state.status);
  const colorHex = useBrowserStore(selectThemeColor);
  useAppLifecycle();

  useEffect(() => {
    if (status !== 'loading') splashScreen.hide();
  }, [splashScreen, status]);

  if (!webEngine.isPatched) return <AppFailure cause="engineUnpatched" />;
  if (status === 'loading') return null;
  if (status === 'newerVersion') return <AppFailure cause="newerVersion" />;
  if (status === 'readFailed') {
    return (
      <AppFailure cause="readFailed">
        <Button label={t('common.retry')} onPress={() => load()} />
      </AppFailure>
    );
  }

  return (
    <ThemeProvider colorHex={colorHex}>
      <ErrorBoundary
        onError={() => {
          flush();
          pagePool.replaceSessions();
        }}
        renderFallback={(restart) => (
          <AppFailure cause="crashed">
            <Button label={t('startup.restart')} onPress={restart} />
          </AppFailure>
        )}
      >
        <ToastProvider>
          <SheetProvider>{children}</SheetProvider>
        </ToastProvider>
      </ErrorBoundary>
      <PrivacyCover />
    </ThemeProvider>
  );
}
