import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, REHYDRATE } from 'redux-persist';
import { createLicenceApi } from '../api/createLicenceApi';
import type { BuildConfig } from '../services/BuildConfig';
import type { Services } from '../services/Services';
import type { AppStore, ThunkDependencies } from './AppStore';
import { captureSlice } from './captureSlice';
import { crashSlice } from './crashSlice';
import { deviceSlice, updateDevice } from './deviceSlice';
import { reduceHistory } from './historySlice';
import { licenceSlice } from './licenceSlice';
import { Persistence } from './persistence/Persistence';
import { pipelineSlice } from './pipelineSlice';
import { purchaseSlice } from './purchaseSlice';
import { ruleSlice } from './ruleSlice';
import { settingsSlice } from './settingsSlice';
import { storageSlice } from './storageSlice';

/** Redux Toolkit's development checks would traverse all of history after each action. */
const DEVELOPMENT_CHECK_OPTIONS = { ignoredPaths: ['history'], warnAfter: Infinity };

/** Creates the store and starts loading its stored state. */
export function createAppStore(services: Services, config: BuildConfig): AppStore {
  const persistence = new Persistence(services);
  const api = createLicenceApi(services, config.serverUrl);
  const dependencies: ThunkDependencies = { services, config, api, persistence };

  const reducer = combineReducers({
    settings: persistence.wrapReducer('settings', settingsSlice.reducer),
    rule: persistence.wrapReducer('rule', ruleSlice.reducer),
    licence: persistence.wrapReducer('licence', licenceSlice.reducer),
    pipeline: persistence.wrapReducer('pipeline', pipelineSlice.reducer),
    crash: persistence.wrapReducer('crash', crashSlice.reducer),
    history: persistence.wrapReducer('history', reduceHistory),
    capture: captureSlice.reducer,
    device: deviceSlice.reducer,
    purchase: purchaseSlice.reducer,
    storage: storageSlice.reducer,
  });

  const store = configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: DEVELOPMENT_CHECK_OPTIONS,
        serializableCheck: {
          ...DEVELOPMENT_CHECK_OPTIONS,
          ignoredActions: [FLUSH, PERSIST, REHYDRATE],
        },
      }),
    // Auto-batching notifies subscribers from a timer, and timers stop in the background.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: false }),
    devTools: false,
  });

  // The launch screens need the language before any stored state has loaded.
  store.dispatch(updateDevice({ language: services.device.getLanguage() }));
  persistence.start(store);
  return store;
}
