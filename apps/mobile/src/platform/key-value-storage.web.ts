import { browserDatabase } from './browser-database';
import { getKeyBounds, type KeyValueStorage } from './key-value-storage.types';

export const keyValueStorage: KeyValueStorage = {
  async readByPrefix(keyPrefix) {
    return (await browserDatabase).getAll('entries', IDBKeyRange.bound(...getKeyBounds(keyPrefix)));
  },

  async write(changes) {
    const { store, done } = (await browserDatabase).transaction('entries', 'readwrite');
    const requests = changes.map(({ key, value }) =>
      value === null ? store.delete(key) : store.put({ key, value }),
    );
    await Promise.all([...requests, done]);
  },

  async deleteByPrefix(keyPrefix) {
    await (await browserDatabase).delete('entries', IDBKeyRange.bound(...getKeyBounds(keyPrefix)));
  },
};
