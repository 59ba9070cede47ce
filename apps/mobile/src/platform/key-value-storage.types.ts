export interface StorageEntry {
  key: string;
  value: string;
}

/** A null `value` deletes the key. */
export interface StorageChange {
  key: string;
  value: string | null;
}

export interface KeyValueStorage {
  readByPrefix(keyPrefix: string): Promise<StorageEntry[]>;
  /** Applies all of `changes` or none. */
  write(changes: StorageChange[]): Promise<void>;
  deleteByPrefix(keyPrefix: string): Promise<void>;
}

/** Inclusive bounds of the keys that start with `keyPrefix`. Keys are printable ASCII. */
export function getKeyBounds(keyPrefix: string): [lower: string, upper: string] {
  return [keyPrefix, `${keyPrefix}\x7f`];
}
