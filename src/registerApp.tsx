import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from './App';
import { startPipeline } from './pipeline/startPipeline';
import { createAppStore } from './redux/createAppStore';
import { createUncaughtErrorHandler } from './redux/createUncaughtErrorHandler';
import type { BuildConfig } from './services/BuildConfig';
import type { Services } from './services/Services';

/** Starts the pipeline at once. The UI mounts only if Android later starts the Activity. */
export function registerApp(services: Services, config: BuildConfig): void {
  const store = createAppStore(services, config);
  ErrorUtils.setGlobalHandler(
    createUncaughtErrorHandler(store, services, {
      defaultHandler: ErrorUtils.getGlobalHandler(),
      shouldRedact: !__DEV__,
    }),
  );
  startPipeline(store, services);

  function Root(): ReactElement {
    return <App store={store} services={services} />;
  }
  AppRegistry.registerComponent(appName, () => Root);
}
