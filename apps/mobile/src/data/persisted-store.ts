import { createStore, type Changes, type Content, type Store, type Tables } from 'tinybase/store';
import { createCustomPersister } from 'tinybase/persisters';
import { keyValueStorage } from '../platform/key-value-storage';
import type { StorageChange } from '../platform/key-value-storage.types';

export interface PersistedStore {
  store: Store;
  /** Resolves when every earlier change has been written. */
  flush(): Promise<void>;
  /** Flushes, then stops persisting. */
  close(): Promise<void>;
}

async function readContent(keyPrefix: string): Promise<Content> {
  const tables: Tables = {};
  for (const { key, value } of await keyValueStorage.readByPrefix(keyPrefix)) {
    const [tableId = '', rowId = ''] = key.slice(keyPrefix.length).split('/');
    tables[tableId] ??= {};
    tables[tableId][rowId] = { json: value };
  }
  return [tables, {}];
}

async function writeChanges(keyPrefix: string, [changedTables]: Changes): Promise<void> {
  const storageChanges: StorageChange[] = [];
  for (const [tableId, changedRows] of Object.entries(changedTables)) {
    // TinyBase reports the deletion of a table's last row as the deletion of the table.
    if (!changedRows) await keyValueStorage.deleteByPrefix(`${keyPrefix}${tableId}/`);
    for (const [rowId, row] of Object.entries(changedRows ?? {})) {
      storageChanges.push({ key: `${keyPrefix}${tableId}/${rowId}`, value: row ? String(row.json) : null });
    }
  }
  await keyValueStorage.write(storageChanges);
}

/**
 * Opens a TinyBase store whose rows have one `json` cell, persisted under `keyPrefix`.
 * The persister writes only changed rows; TinyBase's IndexedDB persister rewrites every table on each change.
 */
export async function openPersistedStore(keyPrefix: string): Promise<PersistedStore> {
  const store = createStore();
  // Transactions are written in order and kept until written, so a failed write leaves no gap in storage.
  const unwrittenChanges: Changes[] = [];

  const persister = createCustomPersister(
    store,
    () => readContent(keyPrefix),
    async (_getContent, changes) => {
      if (changes) unwrittenChanges.push(changes);
      while (unwrittenChanges[0]) {
        await writeChanges(keyPrefix, unwrittenChanges[0]);
        unwrittenChanges.shift();
      }
    },
    // No external change is observed, so there is no listener to add or remove.
    () => undefined,
    () => undefined,
    (error) => console.warn(`Persisting the store at ${keyPrefix} failed.`, error),
  );
  await persister.load();
  await persister.startAutoSave();

  async function flush(): Promise<void> {
    await persister.save();
  }

  async function close(): Promise<void> {
    await flush();
    await persister.destroy();
  }

  return { store, flush, close };
}

export function readJsonRow<T>(store: Store, tableId: string, rowId: string): T | undefined {
  const json = store.getCell(tableId, rowId, 'json');
  return typeof json === 'string' ? (JSON.parse(json) as T) : undefined;
}

export function writeJsonRow(store: Store, tableId: string, rowId: string, value: unknown): void {
  store.setCell(tableId, rowId, 'json', JSON.stringify(value));
}
