import type { Timestamp } from '@jobcard/domain';
import { readEpoch, readInstallation } from '../db/epoch';
import type { Database } from '../db/tables';
import { countersIn } from './counters';

/** For each epoch that a database descends from, the time up to which it accounts for what happened there. */
type Lineage = Record<string, Timestamp>;

const THE_END = '9999-12-31T00:00:00.000Z';

async function lineageOf(db: Database, until: Timestamp): Promise<Lineage> {
  const { epoch, lineage } = await readInstallation(db);
  return { ...(JSON.parse(lineage) as Lineage), [epoch]: until };
}

/** An old copy that has been served again has the backup's epoch and a later clock, but not its last entries. */
async function hasLastEntries(replaced: Database, backup: Database): Promise<boolean> {
  const entries = await backup
    .selectFrom('history')
    // SQLite takes the other columns from the row with the maximum.
    .select(({ fn }) => ['companyId', 'jobId', fn.max('changedAt').as('changedAt')])
    .groupBy('companyId')
    .execute();
  for (const entry of entries) {
    const same = replaced
      .selectFrom('history')
      .select('jobId')
      .where((row) => row.and(entry));
    if (!(await same.executeTakeFirst())) return false;
  }
  return true;
}

/**
 * True if `replaced` went on from the backup, and so knows all that was decided after it.
 * An old copy on a standby machine is readable too, but its silence about a job proves nothing.
 */
export async function continues(replaced: Database, backup: Database, takenAt: Timestamp): Promise<boolean> {
  const epoch = await readEpoch(backup);
  const knownUntil = (await lineageOf(replaced, THE_END))[epoch];
  if (knownUntil === undefined || knownUntil < takenAt) return false;
  if (epoch === (await readEpoch(replaced)) && !(await hasLastEntries(replaced, backup))) return false;
  const later = await countersIn(replaced);
  const backedUp = [...(await countersIn(backup)).values()];
  return backedUp.every(({ id, changeClock }) => (later.get(id)?.changeClock ?? -1) >= changeClock);
}

/** Call it before the epoch changes. `continuation` is a replaced database that `continues` the backup. */
export async function recordLineage(
  db: Database,
  takenAt: Timestamp,
  continuation?: Database,
): Promise<void> {
  const lineage = await (continuation ? lineageOf(continuation, THE_END) : lineageOf(db, takenAt));
  await db
    .updateTable('installation')
    .set({ lineage: JSON.stringify(lineage) })
    .execute();
}
