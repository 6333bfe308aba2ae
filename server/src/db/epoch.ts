import { createHash } from 'node:crypto';
import type { Timestamp } from '@jobcard/domain';
import type { Database, Tables } from './tables';

/** Short, since every pull carries it. */
const epochFrom = (id: string): string => id.slice(-12);

/** Hashed, since the seed may be one company's id and every company sees the result. */
export const installationIdFrom = (seed: string): string =>
  createHash('sha256').update(seed).digest('hex').slice(0, 16);

export const readInstallation = (db: Database): Promise<Tables['installation']> =>
  db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();

export const readEpoch = async (db: Database): Promise<string> => (await readInstallation(db)).epoch;

export const lastRestoreAt = async (db: Database): Promise<Timestamp | null> =>
  (await readInstallation(db)).restoredAt;

/** Gives a new database its id and its first epoch. */
export async function ensureEpoch(db: Database, newId: () => string): Promise<void> {
  const seed = newId();
  await db
    .insertInto('installation')
    .values({ id: 1, epoch: epochFrom(seed), installationId: installationIdFrom(seed), lineage: '{}' })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Makes phones send their recent work again. */
export async function startNewEpoch(db: Database, newId: () => string): Promise<void> {
  await db
    .updateTable('installation')
    .set({ epoch: epochFrom(newId()) })
    .execute();
}
