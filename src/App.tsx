import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {ConfirmProvider} from './components/confirm/ConfirmProvider';
import {CrashBoundary} from './components/CrashBoundary';
import {PreferencesProvider} from './components/PreferencesProvider';
import {ToastProvider} from './components/toast/ToastProvider';
import {ServicesContext} from './hooks/useServices';
import {Navigation} from './navigation/Navigation';
import type {Runtime} from './store/startApp';

/** The screens. The runtime outlives them. */
export function App({runtime}: {runtime: Runtime}) {
  return (
    <Provider store={runtime.store}>
      <ServicesContext value={runtime.services}>
        <I18nextProvider i18n={runtime.i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <PreferencesProvider>
                <ToastProvider>
                  <ConfirmProvider>
                    <CrashBoundary crashes={runtime.services.crashes}>
                      <Navigation />
                    </CrashBoundary>
                  </ConfirmProvider>
                </ToastProvider>
              </PreferencesProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </ServicesContext>
    </Provider>
  );
}
