import type { Database } from './tables';

/** Short, since every pull carries it. */
const epochFrom = (id: string): string => id.slice(-12);

export async function readEpoch(db: Database): Promise<string> {
  const { epoch } = await db.selectFrom('installation').select('epoch').executeTakeFirstOrThrow();
  return epoch;
}

/** Gives a new database its first epoch. */
export async function ensureEpoch(db: Database, newId: () => string): Promise<void> {
  await db
    .insertInto('installation')
    .values({ id: 1, epoch: epochFrom(newId()) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/**
 * For a database just restored from a backup: makes phones send their recent work again, and
 * skips the job numbers that may have been given out since.
 */
export async function startNewEpoch(
  db: Database,
  newId: () => string,
  skippedJobNumbers: number,
): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('installation').execute();
    await ensureEpoch(transaction, newId);
    await transaction
      .updateTable('companies')
      .set((row) => ({ lastJobNumber: row('lastJobNumber', '+', skippedJobNumbers) }))
      .execute();
  });
}
