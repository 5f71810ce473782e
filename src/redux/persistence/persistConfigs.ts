import { createMigrate, type PersistConfig, type Storage } from 'redux-persist';
import { mergePages } from '../../domain/history/historyPages';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import type { HistoryState } from '../historySlice';
import type { HistoryStorage, StorageFormat } from './createHistoryStorage';

/** To change a stored shape, increment its version and add the migration to that version. */
export const STORAGE_FORMATS = {
  settings: { version: 1, migrations: {} },
  rule: { version: 1, migrations: {} },
  licence: { version: 1, migrations: {} },
  pipeline: { version: 1, migrations: {} },
  crash: { version: 1, migrations: {} },
  history: { version: 1, migrations: {} },
} satisfies Record<string, StorageFormat>;

export type PersistKey = keyof typeof STORAGE_FORMATS;

export const PERSIST_KEYS = Object.keys(STORAGE_FORMATS) as PersistKey[];

/** The app does not start without these, and never writes one whose read failed. */
export const REQUIRED_KEYS: readonly PersistKey[] = ['settings', 'rule', 'licence'];

/** After its default timeout, redux-persist would overwrite a slowly read value with defaults. */
const NO_TIMEOUT = 0;

export function createSliceConfig<State>(
  key: PersistKey,
  storage: KeyValueStorage,
  isWritable: (key: PersistKey) => boolean,
): PersistConfig<State> {
  const { version, migrations } = STORAGE_FORMATS[key];
  const guardedStorage: Storage = {
    getItem: (storageKey: string) => storage.getItem(storageKey),
    setItem: (storageKey: string, value: string) =>
      isWritable(key) ? storage.setItem(storageKey, value) : Promise.resolve(),
    removeItem: (storageKey: string) => storage.removeMany([storageKey]),
  };
  return {
    key,
    version,
    migrate: createMigrate(migrations),
    storage: guardedStorage,
    timeout: NO_TIMEOUT,
    blacklist: key === 'licence' ? ['claims'] : [],
  };
}

export function createHistoryConfig(historyStorage: HistoryStorage): PersistConfig<HistoryState> {
  // redux-persist reads `deserialize`, but its type definitions omit it.
  const config: PersistConfig<HistoryState> & { deserialize: boolean } = {
    key: 'history',
    version: STORAGE_FORMATS.history.version,
    storage: {
      ...historyStorage,
      removeItem: async () => historyStorage.removePages(await historyStorage.listPageKeys()),
    },
    timeout: NO_TIMEOUT,
    serialize: false,
    deserialize: false,
    stateReconciler: (stored: HistoryState, _original, current: HistoryState) => ({
      pages: mergePages(stored.pages, current.pages),
      unreadablePageCount: stored.unreadablePageCount,
    }),
  };
  return config;
}
