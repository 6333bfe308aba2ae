import type { Timestamp } from '@jobcard/domain';
import { readInstallation } from '../db/epoch';
import type { Database } from '../db/tables';

/** For each epoch that a database descends from, the time up to which it accounts for what happened there. */
type Lineage = Record<string, Timestamp>;

const THE_END = '9999-12-31T00:00:00.000Z';

async function lineageOf(db: Database, until: Timestamp): Promise<Lineage> {
  const { epoch, lineage } = await readInstallation(db);
  return { ...(JSON.parse(lineage) as Lineage), [epoch]: until };
}

/**
 * True if `replaced` went on from the backup, and so knows all that was decided after it.
 * An old copy on a standby machine is readable too, but its silence about a job proves nothing.
 */
export async function continues(replaced: Database, backup: Database, takenAt: Timestamp): Promise<boolean> {
  const knownUntil = (await lineageOf(replaced, THE_END))[(await readInstallation(backup)).epoch];
  if (knownUntil === undefined || knownUntil < takenAt) return false;
  const clocksIn = (db: Database) => db.selectFrom('companies').select(['id', 'changeClock']).execute();
  const later = new Map((await clocksIn(replaced)).map(({ id, changeClock }) => [id, changeClock]));
  return (await clocksIn(backup)).every(({ id, changeClock }) => (later.get(id) ?? -1) >= changeClock);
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
