import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {useEffect, useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import CrashFallback from './components/CrashFallback';
import type {Api} from './network/api';
import {ApiContext} from './network/hooks';
import Navigator from './routes';
import {createRuntime} from './runtime';
import {DevicesContext, type Devices} from './shared/services/devices';
import {ThemeProvider} from './styles/ThemeProvider';

const App = ({api, devices}: {api: Api; devices: Devices}) => {
  const [runtime] = useState(() => createRuntime(api, devices));
  useEffect(() => runtime.subscribeToDeviceState(), [runtime]);

  return (
    <Provider store={runtime.store}>
      <PersistGate
        persistor={runtime.persistor}
        onBeforeLift={runtime.clearExpiredCache}>
        <SafeAreaProvider initialMetrics={devices.safeArea}>
          <PersistQueryClientProvider
            client={runtime.queryClient}
            persistOptions={runtime.persistOptions}>
            <ApiContext value={runtime.api}>
              <DevicesContext value={devices}>
                <I18nextProvider i18n={runtime.i18n}>
                  <ThemeProvider>
                    <GestureHandlerRootView>
                      <ErrorBoundary
                        FallbackComponent={CrashFallback}
                        onError={devices.hideSplash}>
                        <Navigator navigation={runtime.navigation} />
                      </ErrorBoundary>
                    </GestureHandlerRootView>
                  </ThemeProvider>
                </I18nextProvider>
              </DevicesContext>
            </ApiContext>
          </PersistQueryClientProvider>
        </SafeAreaProvider>
      </PersistGate>
    </Provider>
  );
};

export default App;
