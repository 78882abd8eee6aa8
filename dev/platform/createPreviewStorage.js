import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

/** IndexedDB, because localStorage holds only about 5 MB. */
export function createPreviewStorage(databaseName) {
  const store = createStore(databaseName, 'values');

  return {
    getItem: async key => (await get(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: key => del(key, store),
    getAllKeys: () => keys(store),
    async multiGet(requestedKeys) {
      const values = await getMany(requestedKeys, store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: entries => setMany(entries, store),
    multiRemove: removedKeys => delMany(removedKeys, store),
  };
}
