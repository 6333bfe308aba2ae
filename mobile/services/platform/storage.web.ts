import type { KeyValueStorage } from '../engine/ports';
import { browserDatabase, writeDurably } from './browserDatabase';

/** The wanted keys, in groups that are neighbours in the store. */
function runsOf(stored: string[], wanted: Set<string>): string[][] {
  const runs: string[][] = [[]];
  for (const key of stored) {
    if (wanted.has(key)) runs.at(-1)?.push(key);
    else if (runs.at(-1)?.length) runs.push([]);
  }
  return runs.filter((run) => run.length > 0);
}

/** AsyncStorage's browser version is localStorage, which holds about 5 MB and reaches the disk late. */
export const storage: KeyValueStorage = {
  getAllKeys: async () => (await browserDatabase()).getAllKeys('values'),
  getItem: async (key) => (await (await browserDatabase()).get('values', key)) ?? null,

  // One request a run of keys, since each request costs far more than the bytes it brings.
  async multiGet(keys) {
    const { store, done } = (await browserDatabase()).transaction('values');
    const found = new Map<string, string | undefined>();
    const readRun = async (run: string[]): Promise<void> => {
      const values = await store.getAll(IDBKeyRange.bound(run[0], run.at(-1)));
      run.forEach((key, index) => found.set(key, values[index]));
    };
    const reads = store
      .getAllKeys()
      .then((stored) => Promise.all(runsOf(stored, new Set(keys)).map(readRun)));
    await Promise.all([reads, done]);
    return keys.map((key) => [key, found.get(key) ?? null]);
  },

  setItem: (key, value) => writeDurably('values', key, value),
  removeItem: (key) => writeDurably('values', key, null),
};

// Opening is slow and happens off the page's thread, so it is begun while the app's code is still starting.
// If it fails, the first read tries again and reports it.
browserDatabase().catch(() => undefined);
