import './i18n';
import './theme/global.css';

import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { DoubleTapProvider } from './components/DoubleTap';
import { NowContext } from './components/NowContext';
import { ToastStack } from './components/Toast';
import { ToastLayoutProvider } from './components/ToastLayout';
import { DeviceContext } from './device/DeviceContext';
import { Routes } from './routes/Routes';
import { CrashScreen } from './screens/shared/CrashScreen';
import type { Services } from './services';
import type { Clock } from './services/clock';
import { ServicesContext } from './services/ServicesContext';

const NOW_INTERVAL_MS = 15_000;

export function App({ services }: { services: Services }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <Provider store={services.store}>
            <ServicesContext value={services}>
              <DeviceContext value={services.device}>
                <NowProvider clock={services.clock}>
                  <StatusBar style="dark" />
                  <DoubleTapProvider>
                    <ToastLayoutProvider>
                      {/* The services live outside React, so the outbox keeps sending behind the fallback. */}
                      <ErrorBoundary FallbackComponent={CrashScreen}>
                        <Routes />
                      </ErrorBoundary>
                      <ToastStack />
                    </ToastLayoutProvider>
                  </DoubleTapProvider>
                </NowProvider>
              </DeviceContext>
            </ServicesContext>
          </Provider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function NowProvider({ clock, children }: { clock: Clock; children: ReactNode }): ReactNode {
  const [now, setNow] = useState(clock.getTime);
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getTime()), NOW_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return <NowContext value={now}>{children}</NowContext>;
}
