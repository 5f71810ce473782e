import type { Reducer, Store } from '@reduxjs/toolkit';
import {
  FLUSH,
  getStoredState,
  persistReducer,
  persistStore,
  REHYDRATE,
  type PersistConfig,
  type PersistedState,
  type Persistor,
} from 'redux-persist';
import type { Services } from '../../services/Services';
import type { RootState } from '../AppStore';
import { waitUntil } from '../observeStore';
import { markKeyLoading, setFailedWrite, type RehydrateAction } from '../storageSlice';
import { createHistoryStorage, type HistoryStorage } from './createHistoryStorage';
import { createRetryingStorage, type RetryingStorage } from './createRetryingStorage';
import {
  createHistoryConfig,
  createSliceConfig,
  PERSIST_KEYS,
  REQUIRED_KEYS,
  STORAGE_FORMATS,
  type PersistKey,
} from './persistConfigs';

/** Connects a store to redux-persist. Wrap the reducers, create the store, then call `start`. */
export class Persistence {
  readonly historyStorage: HistoryStorage;
  private readonly storage: RetryingStorage;
  private store!: Store<RootState>;
  private persistor!: Persistor;
  /** redux-persist writes from inside a reducer, where `getState` throws. */
  private lastState!: RootState;

  constructor({ storage, logger }: Services) {
    this.storage = createRetryingStorage(storage, hasFailedWrite =>
      this.store.dispatch(setFailedWrite(hasFailedWrite)),
    );
    this.historyStorage = createHistoryStorage(this.storage, STORAGE_FORMATS.history, logger);
  }

  wrapReducer<Key extends PersistKey>(
    key: Key,
    reducer: Reducer<RootState[Key]>,
  ): Reducer<RootState[Key]> {
    const config = this.createConfig(key) as PersistConfig<RootState[Key]>;
    const persistedReducer = persistReducer(config, reducer) as unknown as Reducer<RootState[Key]>;
    return (state, action) => {
      const nextState = persistedReducer(state, action);
      // redux-persist copies the state on a flush, which would look like another change.
      return state && action.type === FLUSH ? state : nextState;
    };
  }

  start(store: Store<RootState>): void {
    this.store = store;
    this.persistor = persistStore(store);
    this.lastState = store.getState();
    store.subscribe(() => this.flushChanges());
    // A new page never has a stored page's key, so it can be written while history is loading.
    store.dispatch<RehydrateAction>({ type: REHYDRATE, key: 'history', isPartial: true });
  }

  /** Resolves when the key's read has finished, even if it failed. */
  waitUntilRead(key: PersistKey): Promise<void> {
    return waitUntil(this.store, state => state.storage.loadStates[key] !== 'loading');
  }

  async flushWrites(): Promise<void> {
    await this.persistor.flush();
  }

  retryFailedWrites(): Promise<void> {
    return this.storage.retryFailedWrites();
  }

  async retryFailedReads(): Promise<void> {
    const { storage, history } = this.store.getState();
    const failedKeys = PERSIST_KEYS.filter(
      key =>
        storage.loadStates[key] === 'failed' ||
        (key === 'history' && history.unreadablePageCount > 0),
    );
    await Promise.all(failedKeys.map(key => this.reloadKey(key)));
  }

  async reloadKey(key: PersistKey): Promise<void> {
    const config = this.createConfig(key);
    const action: RehydrateAction = { type: REHYDRATE, key };
    this.store.dispatch(markKeyLoading(key));
    try {
      const storedState = (await getStoredState(config)) as PersistedState;
      action.payload =
        (await config.migrate?.(storedState, STORAGE_FORMATS[key].version)) ?? storedState;
    } catch (error) {
      action.err = error;
    }
    this.store.dispatch(action);
  }

  private createConfig(key: PersistKey): PersistConfig<unknown> {
    return key === 'history'
      ? (createHistoryConfig(this.historyStorage) as PersistConfig<unknown>)
      : createSliceConfig(key, this.storage, () => this.isWritable(key));
  }

  private isWritable(key: PersistKey): boolean {
    return !REQUIRED_KEYS.includes(key) || this.lastState.storage.loadStates[key] === 'loaded';
  }

  /** redux-persist otherwise writes from a timer, and timers stop in the background. */
  private flushChanges(): void {
    const previousState = this.lastState;
    this.lastState = this.store.getState();
    if (PERSIST_KEYS.some(key => this.lastState[key] !== previousState[key])) {
      void this.persistor.flush();
    }
  }
}
