import { createStore, type Changes, type Store, type Tables } from 'tinybase/store';
import { keyValueStorage } from '../platform/key-value-storage';
import type { StorageChange } from '../platform/key-value-storage.types';

export interface PersistedStore {
  store: Store;
  /** Resolves when every earlier change has been written. */
  flush(): Promise<void>;
  /** Flushes, then stops persisting. */
  close(): Promise<void>;
}

async function readTables(keyPrefix: string): Promise<Tables> {
  const tables: Tables = {};
  for (const { key, value } of await keyValueStorage.readByPrefix(keyPrefix)) {
    const [tableId = '', rowId = ''] = key.slice(keyPrefix.length).split('/');
    tables[tableId] ??= {};
    tables[tableId][rowId] = { json: value };
  }
  return tables;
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
  if (storageChanges.length > 0) await keyValueStorage.write(storageChanges);
}

/**
 * Opens a TinyBase store whose rows have one `json` cell, persisted under `keyPrefix`. Only changed rows are
 * written. TinyBase's own IndexedDB persister would rewrite every table on each change.
 */
export async function openPersistedStore(keyPrefix: string): Promise<PersistedStore> {
  const store = createStore().setTables(await readTables(keyPrefix));
  // Transactions are written in order and kept until written, so a failed write leaves no gap in storage.
  const unwrittenChanges: Changes[] = [];
  let lastWrite = Promise.resolve();
  let isClosed = false;

  async function writeUnwrittenChanges(): Promise<void> {
    try {
      while (unwrittenChanges[0]) {
        await writeChanges(keyPrefix, unwrittenChanges[0]);
        unwrittenChanges.shift();
      }
    } catch (error) {
      console.warn(`Persisting the store at ${keyPrefix} failed.`, error);
    }
  }

  store.addDidFinishTransactionListener(() => {
    if (isClosed) return;
    unwrittenChanges.push(store.getTransactionChanges());
    lastWrite = lastWrite.then(writeUnwrittenChanges);
  });

  return {
    store,
    flush: () => lastWrite,
    close() {
      isClosed = true;
      return lastWrite;
    },
  };
}

export function readJsonRow<T>(store: Store, tableId: string, rowId: string): T | undefined {
  const json = store.getCell(tableId, rowId, 'json');
  return typeof json === 'string' ? (JSON.parse(json) as T) : undefined;
}

export function writeJsonRow(store: Store, tableId: string, rowId: string, value: unknown): void {
  store.setCell(tableId, rowId, 'json', JSON.stringify(value));
}
