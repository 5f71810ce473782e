import type { KeyValueStorage } from '../services/KeyValueStorage';

/**
 * Starts each operation after all earlier writes have settled. AsyncStorage runs its calls
 * concurrently on Android, so an older value could otherwise overwrite a newer one.
 */
export function createOrderedStorage(storage: KeyValueStorage): KeyValueStorage {
  let settledWrites: Promise<void> = Promise.resolve();

  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    const result = settledWrites.then(write);
    // The caller receives the rejection through `result`.
    settledWrites = result.catch(() => undefined);
    return result;
  }

  return {
    getItem: key => settledWrites.then(() => storage.getItem(key)),
    getAllKeys: () => settledWrites.then(() => storage.getAllKeys()),
    setItem: (key, value) => enqueueWrite(() => storage.setItem(key, value)),
    removeMany: keys => enqueueWrite(() => storage.removeMany(keys)),
  };
}
