import { utf8 } from '@scure/base';
import type { KeyValueStorage } from '../../src/services/KeyValueStorage';

/** Android cannot read a value that is larger than its cursor window. */
const MAX_READ_BYTE_COUNT = 2 * 1024 * 1024;
const MAX_BYTES_PER_CHARACTER = 3;

type KeyPredicate = (key: string) => boolean;

function exceedsReadLimit(value: string): boolean {
  return (
    value.length * MAX_BYTES_PER_CHARACTER > MAX_READ_BYTE_COUNT &&
    utf8.decode(value).length > MAX_READ_BYTE_COUNT
  );
}

export class FakeKeyValueStorage implements KeyValueStorage {
  shouldFailRead: KeyPredicate = () => false;
  shouldFailWrite: KeyPredicate = () => false;
  private delayRead: (key: string) => Promise<void> | null = () => null;

  constructor(readonly values = new Map<string, string>()) {}

  async getItem(key: string): Promise<string | null> {
    const value = this.values.get(key) ?? null;
    await this.delayRead(key);
    if (this.shouldFailRead(key)) throw new Error(`Simulated read failure of key=${key}`);
    if (value !== null && exceedsReadLimit(value)) {
      throw new Error(`key=${key} exceeds MAX_READ_BYTE_COUNT=${MAX_READ_BYTE_COUNT}`);
    }
    return value;
  }

  setItem(key: string, value: string): Promise<void> {
    return this.writeKeys([key], () => this.values.set(key, value));
  }

  removeMany(keys: string[]): Promise<void> {
    return this.writeKeys(keys, key => this.values.delete(key));
  }

  getAllKeys(): Promise<string[]> {
    return Promise.resolve([...this.values.keys()]);
  }

  /** Reads of the matching keys do not finish until the returned function is called. */
  suspendReads(isSuspended: KeyPredicate): () => void {
    let resumeReads = (): void => undefined;
    const resumption = new Promise<void>(resolve => (resumeReads = resolve));
    this.delayRead = key => (isSuspended(key) ? resumption : null);
    return resumeReads;
  }

  private writeKeys(keys: string[], writeKey: (key: string) => void): Promise<void> {
    const failedKey = keys.find(this.shouldFailWrite);
    if (failedKey) return Promise.reject(new Error(`Simulated write failure of key=${failedKey}`));
    keys.forEach(writeKey);
    return Promise.resolve();
  }
}
