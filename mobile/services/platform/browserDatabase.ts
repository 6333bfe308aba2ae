import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

interface Stores extends DBSchema {
  values: { key: string; value: string };
  secrets: { key: string; value: string };
  files: { key: string; value: Blob };
}
type StoreName = 'values' | 'secrets' | 'files';

let connection: Promise<IDBPDatabase<Stores>> | undefined;

/** The browser build's one database. A connection that fails or is cut is opened again on the next call. */
export function browserDatabase(): Promise<IDBPDatabase<Stores>> {
  const forget = (): void => {
    connection = undefined;
  };
  connection ??= openDB<Stores>('jobcard', 1, {
    upgrade(database) {
      for (const name of ['values', 'secrets', 'files'] as const) database.createObjectStore(name);
    },
    terminated: forget,
  }).catch((error: unknown) => {
    forget();
    throw error;
  });
  return connection;
}

/** Resolves once the value is on disk, which is more than IndexedDB promises by default. Null removes it. */
export async function writeDurably<Name extends StoreName>(
  name: Name,
  key: string,
  value: Stores[Name]['value'] | null,
): Promise<void> {
  const store: StoreName = name;
  const transaction = (await browserDatabase()).transaction(store, 'readwrite', { durability: 'strict' });
  const request = value === null ? transaction.store.delete(key) : transaction.store.put(value, key);
  transaction.commit();
  await Promise.all([request, transaction.done]);
}
