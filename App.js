import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import AppNavigator from './AppNavigator';
import AppShell from './components/app/AppShell';
import DeviceSettingsProvider from './components/app/DeviceSettingsProvider';
import { RuntimeContext } from './hooks/useRuntime';
import { ServicesContext } from './hooks/useServices';
import { createRuntime } from './libs/browser/Runtime';
import { createTranslator } from './libs/format/Translation';

/** `services` holds every device capability; see libs/services. */
export default function App({ services }) {
  const [runtime] = useState(() => createRuntime(services));
  const [translator] = useState(() => createTranslator(services.localization.getLanguageTags()));
  const { SafeAreaProvider } = services;

  return (
    <ServicesContext value={services}>
      <RuntimeContext value={runtime}>
        <I18nextProvider i18n={translator}>
          <SafeAreaProvider>
            <GestureHandlerRootView style={styles.root}>
              <DeviceSettingsProvider>
                <AppShell>
                  <AppNavigator />
                </AppShell>
              </DeviceSettingsProvider>
            </GestureHandlerRootView>
          </SafeAreaProvider>
        </I18nextProvider>
      </RuntimeContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
