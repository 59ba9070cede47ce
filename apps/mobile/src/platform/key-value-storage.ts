import { openDatabaseSync } from 'expo-sqlite';
import { getKeyBounds, type KeyValueStorage, type StorageEntry } from './key-value-storage.types';

const database = openDatabaseSync('form-coach.db');
// The trigger turns a null value into a deletion, so that `write` is one statement and therefore atomic.
database.execSync(`
  PRAGMA journal_mode = WAL;
  CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY NOT NULL, value TEXT);
  CREATE TRIGGER IF NOT EXISTS delete_null_entry AFTER INSERT ON entries WHEN NEW.value IS NULL
  BEGIN DELETE FROM entries WHERE key = NEW.key; END;
`);

export const keyValueStorage: KeyValueStorage = {
  readByPrefix(keyPrefix) {
    return database.getAllAsync<StorageEntry>(
      'SELECT key, value FROM entries WHERE key BETWEEN ? AND ?',
      getKeyBounds(keyPrefix),
    );
  },

  async write(changes) {
    await database.runAsync(
      `INSERT OR REPLACE INTO entries (key, value)
       SELECT change.value ->> 'key', change.value ->> 'value' FROM json_each(?) AS change`,
      [JSON.stringify(changes)],
    );
  },

  async deleteByPrefix(keyPrefix) {
    await database.runAsync('DELETE FROM entries WHERE key BETWEEN ? AND ?', getKeyBounds(keyPrefix));
  },
};
