import type { FaultLog } from '../faults/faultLog';
import type { KeyValueStorage } from '../ports';

/** Stands where a value was lost. It is not JSON, so it reads as damaged. */
export const LOST = 'lost';

/**
 * Logs failed reads, and keeps a lost value's key. iOS forgets a key once it has failed to find its file,
 * and the next launch would then not know that anything is missing.
 */
export function guardedStorage(storage: KeyValueStorage, faults: FaultLog): KeyValueStorage {
  /** The keys that were listed and have not been written since. */
  let listed = new Set<string>();

  function logged<T>(read: Promise<T>): Promise<T> {
    void faults.attempt('Read storage', read);
    return read;
  }

  async function orLost(key: string, text: string | null): Promise<string | null> {
    if (text !== null || !listed.has(key)) return text;
    faults.record('Read storage', new Error('A listed key had no value.'));
    await faults.attempt('Mark a lost value', storage.setItem(key, LOST));
    return LOST;
  }

  return {
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      listed = new Set(keys);
      return keys;
    },
    getItem: async (key) => orLost(key, await logged(storage.getItem(key))),
    async multiGet(keys) {
      const pairs = await logged(storage.multiGet(keys));
      return Promise.all(pairs.map(async ([key, text]) => [key, await orLost(key, text)] as const));
    },
    setItem(key, text) {
      listed.delete(key);
      return storage.setItem(key, text);
    },
    removeItem(key) {
      listed.delete(key);
      return storage.removeItem(key);
    },
  };
}
