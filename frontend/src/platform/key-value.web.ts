import { createStore, get, promisifyRequest } from 'idb-keyval';
import type { KeyValueStore } from '@/core/ports';

/** AsyncStorage on the web is 5 MB of localStorage, which a few seasons would fill. */
const withStore = createStore('barrel-racing-record', 'keys');

export const deviceStore: KeyValueStore = {
  get: async (key) => (await get<string>(key, withStore)) ?? null,

  entries: (prefix) =>
    withStore('readonly', async (store) => {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      const [keys, values] = await Promise.all([
        promisifyRequest(store.getAllKeys(range)),
        promisifyRequest(store.getAll(range) as IDBRequest<string[]>),
      ]);
      return values.map((value, i): [string, string] => [keys[i] as string, value]);
    }),

  write: (changes) =>
    withStore('readwrite', (store) => {
      for (const [key, value] of changes) {
        if (value === null) store.delete(key);
        else store.put(value, key);
      }
      return promisifyRequest(store.transaction);
    }),
};
