import { QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DoubleTapGuard } from './components/DoubleTapGuard';
import { paperSettings } from './components/Icon';
import type { Services } from './device/services';
import { useChosenLanguage, useChosenTheme } from './hooks/app/useAppearance';
import { useLinkWatcher } from './hooks/app/useLinkWatcher';
import { RuntimeContext } from './hooks/app/useRuntime';
import { useStartup } from './hooks/app/useStartup';
import { FleetAlertsContext } from './hooks/servers/useAlerts';
import { RootNavigator } from './navigation/RootNavigator';
import { createRuntime } from './runtime/runtime';
import { AppLock } from './screens/shell/AppLock';
import { AppShell } from './screens/shell/AppShell';
import { createFleetAlerts } from './state/alerts/fleetAlerts';
import { allResumers } from './state/resumers';
import { allUndoers } from './state/undoers';

function ThemedApp() {
  const theme = useChosenTheme();
  useChosenLanguage();
  useLinkWatcher();
  return (
    <DoubleTapGuard>
      <PaperProvider theme={theme} settings={paperSettings}>
        <StatusBar style={theme.dark ? 'light' : 'dark'} />
        <AppLock>
          <AppShell>
            <RootNavigator theme={theme.navigation} />
          </AppShell>
        </AppLock>
      </PaperProvider>
    </DoubleTapGuard>
  );
}

export function createApp(services: Services) {
  void preventAutoHideAsync();
  const runtime = createRuntime(services, { resumers: allResumers, undoers: allUndoers });
  const alerts = createFleetAlerts(runtime);

  return function App() {
    const isReady = useStartup(runtime);
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <RuntimeContext value={runtime}>
              <QueryClientProvider client={runtime.queries}>
                <FleetAlertsContext value={alerts}>{isReady && <ThemedApp />}</FleetAlertsContext>
              </QueryClientProvider>
            </RuntimeContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
