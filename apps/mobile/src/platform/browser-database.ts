import { type DBSchema, openDB } from 'idb';
import type { StorageEntry } from './key-value-storage.types';

const SCHEMA_VERSION = 1;

interface Schema extends DBSchema {
  entries: { key: string; value: StorageEntry };
  videos: { key: string; value: Blob };
}

/** The IndexedDB database behind the web implementations of key-value and video storage. */
export const browserDatabase = openDB<Schema>('form-coach', SCHEMA_VERSION, {
  upgrade(database) {
    database.createObjectStore('entries', { keyPath: 'key' });
    database.createObjectStore('videos');
  },
});
