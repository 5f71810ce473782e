import type { KeyValueStorage } from '../../services/KeyValueStorage';

export interface RetryingStorage extends KeyValueStorage {
  retryFailedWrites(): Promise<void>;
}

/** Its `setItem` never rejects: it reports the failure and keeps the value for a retry. */
export function createRetryingStorage(
  storage: KeyValueStorage,
  onFailureChange: (hasFailedWrite: boolean) => void,
): RetryingStorage {
  const unsavedValues = new Map<string, string>();
  const failedKeys = new Set<string>();

  function discardUnsavedValue(key: string): void {
    unsavedValues.delete(key);
    if (failedKeys.delete(key)) onFailureChange(failedKeys.size > 0);
  }

  async function setItem(key: string, value: string): Promise<void> {
    unsavedValues.set(key, value);
    const isSaved = await storage.setItem(key, value).then(
      () => true,
      () => false,
    );
    const isSuperseded = unsavedValues.get(key) !== value;
    if (isSuperseded) return;
    if (isSaved) {
      discardUnsavedValue(key);
    } else {
      failedKeys.add(key);
      onFailureChange(true);
    }
  }

  return {
    setItem,
    getItem: key => storage.getItem(key),
    getAllKeys: async () => [...new Set([...(await storage.getAllKeys()), ...failedKeys])],
    removeMany: keys => {
      keys.forEach(discardUnsavedValue);
      return storage.removeMany(keys);
    },
    retryFailedWrites: async () => {
      const failedEntries = [...unsavedValues].filter(([key]) => failedKeys.has(key));
      await Promise.all(failedEntries.map(([key, value]) => setItem(key, value)));
    },
  };
}
