import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as ReduxProvider, useSelector } from 'react-redux';

import { ApiContext } from '../api/ApiContext';
import { OverlayProvider } from '../components';
import { selectAppearance } from '../features/accounts/appearanceSlice';
import { useReachabilityMonitor } from '../features/connectivity/useReachabilityMonitor';
import { ServicesProvider, useServices } from '../services/ServicesContext';
import { ThemeProvider } from '../theme';
import { RuntimeContext } from './RuntimeContext';
import { useIsForeground } from './useIsForeground';

function InterfaceProviders({ children }) {
  const appearance = useSelector(selectAppearance);
  const { device } = useServices();

  // The system draws pickers and the keyboard, so it needs the setting too.
  useEffect(() => {
    device.setAppearance(appearance);
  }, [appearance, device]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider appearance={appearance}>
            <OverlayProvider>{children}</OverlayProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** @param {{ runtime: import('./getRuntime').Runtime, children: React.ReactNode }} props */
export function AppProviders({ runtime, children }) {
  const isForeground = useIsForeground();
  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);
  useReachabilityMonitor(runtime);

  return (
    <RuntimeContext value={runtime}>
      <ServicesProvider services={runtime.services}>
        <ApiContext value={runtime.apiClient}>
          <ReduxProvider store={runtime.store}>
            <QueryClientProvider client={runtime.queryClient}>
              <InterfaceProviders>{children}</InterfaceProviders>
            </QueryClientProvider>
          </ReduxProvider>
        </ApiContext>
      </ServicesProvider>
    </RuntimeContext>
  );
}
