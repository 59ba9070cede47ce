import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { getKeyBounds, type KeyValueStorage, type StorageEntry } from './key-value-storage.types';

async function openDatabase(): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync('form-coach.db');
  // The trigger turns a null value into a deletion, so that `write` is one statement and therefore atomic.
  await database.execAsync(`
    PRAGMA journal_mode = WAL;
    CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY NOT NULL, value TEXT);
    CREATE TRIGGER IF NOT EXISTS delete_null_entry AFTER INSERT ON entries WHEN NEW.value IS NULL
    BEGIN DELETE FROM entries WHERE key = NEW.key; END;
  `);
  return database;
}

const databasePromise = openDatabase();

export const keyValueStorage: KeyValueStorage = {
  async readByPrefix(keyPrefix) {
    const database = await databasePromise;
    return database.getAllAsync<StorageEntry>(
      'SELECT key, value FROM entries WHERE key BETWEEN ? AND ?',
      getKeyBounds(keyPrefix),
    );
  },

  async write(changes) {
    const database = await databasePromise;
    await database.runAsync(
      `INSERT OR REPLACE INTO entries (key, value)
       SELECT change.value ->> 'key', change.value ->> 'value' FROM json_each(?) AS change`,
      [JSON.stringify(changes)],
    );
  },

  async deleteByPrefix(keyPrefix) {
    const database = await databasePromise;
    await database.runAsync('DELETE FROM entries WHERE key BETWEEN ? AND ?', getKeyBounds(keyPrefix));
  },
};
