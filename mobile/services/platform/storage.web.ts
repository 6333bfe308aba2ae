import type { KeyValueStorage } from '../engine/ports';
import { browserDatabase, writeDurably } from './browserDatabase';

/** AsyncStorage's browser version is localStorage, which holds about 5 MB and reaches the disk late. */
export const storage: KeyValueStorage = {
  getAllKeys: async () => (await browserDatabase()).getAllKeys('values'),
  getItem: async (key) => (await (await browserDatabase()).get('values', key)) ?? null,

  // One range, since a request costs far more than the bytes it brings, and the engine asks for neighbours.
  async multiGet(keys) {
    const sorted = [...keys].sort();
    const range = IDBKeyRange.bound(sorted[0] ?? '', sorted.at(-1) ?? '');
    const { store, done } = (await browserDatabase()).transaction('values');
    const [stored, values] = await Promise.all([store.getAllKeys(range), store.getAll(range), done]);
    const found = new Map(stored.map((key, index) => [key, values[index]]));
    return keys.map((key) => [key, found.get(key) ?? null]);
  },

  setItem: (key, value) => writeDurably('values', key, value),
  removeItem: (key) => writeDurably('values', key, null),
};

// Opening is slow and happens off the page's thread, so it is begun while the app's code is still starting.
// If it fails, the first read tries again and reports it.
browserDatabase().catch(() => undefined);
