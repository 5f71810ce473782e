import { createMigrate, type MigrationManifest } from 'redux-persist';
import type { HistoryPage } from '../../domain/history/historyPages';
import type { Offer } from '../../domain/offer/Offer';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import type { Logger } from '../../services/Logger';
import type { HistoryState } from '../historySlice';

const KEY_PREFIX = 'persist:history:';

export interface StorageFormat {
  version: number;
  /** `migrations[n]` converts version `n - 1` to version `n`. */
  migrations: MigrationManifest;
}

/** Pages are written independently, so each has its own version and is migrated on its own. */
interface StoredPage {
  _persist: { version: number; rehydrated: boolean };
  offers: readonly Offer[];
}

/** A redux-persist storage engine that keeps each history page under its own key. */
export interface HistoryStorage {
  getItem(): Promise<HistoryState>;
  /** Writes the pages whose reference changed. It never deletes one. */
  setItem(persistKey: string, state: HistoryState): Promise<void>;
  listPageKeys(): Promise<string[]>;
  removePages(pageKeys: string[]): Promise<void>;
}

function isOffer(value: unknown): boolean {
  const { id, receivedAt } = value as Record<string, unknown>;
  return typeof id === 'string' && typeof receivedAt === 'string';
}

export function createHistoryStorage(
  storage: KeyValueStorage,
  { version, migrations }: StorageFormat,
  logger: Logger,
): HistoryStorage {
  const migratePage = createMigrate(migrations);
  const storedPages = new WeakSet<HistoryPage>();

  async function listPageKeys(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter(key => key.startsWith(KEY_PREFIX)).map(key => key.slice(KEY_PREFIX.length));
  }

  async function readPage(key: string): Promise<HistoryPage> {
    const storedPage = JSON.parse((await storage.getItem(KEY_PREFIX + key)) ?? '') as StoredPage;
    const { offers } = (await migratePage(storedPage, version)) as StoredPage;
    if (!offers.every(isOffer)) throw new TypeError(`key=${key} holds a malformed offer`);
    const page = { key, offers };
    storedPages.add(page);
    return page;
  }

  function readPageOrNull(key: string): Promise<HistoryPage | null> {
    return readPage(key).catch(() => {
      logger.warn(`History page key=${key} is unreadable`);
      return null;
    });
  }

  function writePage(page: HistoryPage): Promise<void> {
    storedPages.add(page);
    const storedPage: StoredPage = { _persist: { version, rehydrated: true }, offers: page.offers };
    return storage.setItem(KEY_PREFIX + page.key, JSON.stringify(storedPage));
  }

  return {
    listPageKeys,
    getItem: async () => {
      const results = await Promise.all((await listPageKeys()).map(readPageOrNull));
      const pages = results.filter(page => page !== null);
      return { pages, unreadablePageCount: results.length - pages.length };
    },
    setItem: async (_persistKey, { pages }) => {
      await Promise.all(pages.filter(page => !storedPages.has(page)).map(writePage));
    },
    removePages: pageKeys => storage.removeMany(pageKeys.map(key => KEY_PREFIX + key)),
  };
}
