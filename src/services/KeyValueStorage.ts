export interface KeyValueStorage {
  /** On Android this rejects for a value over about 2 MB. */
  getItem(key: string): Promise<string | null>;
  /** Writes and removals take effect in call order. */
  setItem(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}
