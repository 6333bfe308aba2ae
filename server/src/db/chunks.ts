import type { InsertObject } from 'kysely';
import type { Database, Tables } from './tables';

/** Keeps a statement of 16 columns well under the 32,766 parameters that SQLite takes. */
const CHUNK_SIZE = 1_000;

/** Runs a statement for each slice of a list of any length, and none for an empty one. Joins the rows. */
export async function inChunks<T, R>(items: Iterable<T>, run: (chunk: T[]) => Promise<R[]>): Promise<R[]> {
  const all = [...items];
  const results: R[][] = [];
  for (let start = 0; start < all.length; start += CHUNK_SIZE) {
    results.push(await run(all.slice(start, start + CHUNK_SIZE)));
  }
  return results.flat();
}

export async function insertAll<T extends keyof Tables>(
  db: Database,
  table: T,
  rows: InsertObject<Tables, T>[],
): Promise<void> {
  await inChunks(rows, (chunk) => db.insertInto(table).values(chunk).execute());
}
