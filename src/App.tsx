import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PresentationProvider } from './components/PresentationProvider';
import { ToastHost } from './components/ToastHost';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppStore } from './redux/AppStore';
import { reportCrash } from './redux/crashSlice';
import { ErrorBoundary } from './screens/launch/ErrorBoundary';
import { LaunchGuard } from './screens/launch/LaunchGuard';
import type { Services } from './services/Services';

interface AppProps {
  store: AppStore;
  services: Services;
}

export function App({ store, services }: AppProps): ReactElement {
  return (
    <Provider store={store}>
      <ServicesContext value={services}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <PresentationProvider>
              <ErrorBoundary onError={error => void store.dispatch(reportCrash(error))}>
                <LaunchGuard>
                  <RootNavigator />
                </LaunchGuard>
                <ToastHost />
              </ErrorBoundary>
            </PresentationProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ServicesContext>
    </Provider>
  );
}
