import { toTimestamp, type Timestamp } from '@jobcard/domain';
import { startNewEpoch } from '../db/epoch';
import type { Database } from '../db/tables';
import { writeCompany, type CompanyWrite } from '../db/write';
import { markRecovered } from '../jobs/recovered';
import { carryAccounts, carryDeactivations, distrustAccounts } from './accounts';
import { carryJobs, jobIdsToCarry } from './carryJobs';
import { carryCompany, carryExports, carryRates, carrySubscription } from './carryRecords';
import { countersIn, skipCounters, type Counters } from './counters';
import { decidedJobIds, possiblyDecidedJobIds } from './decidedJobs';
import { continues, recordLineage } from './lineage';

export interface RestoreOptions {
  newId: () => string;
  now: number;
  /** When the backup was made. */
  takenAt: Timestamp;
  /** The database that the backup replaces, as SQLite, if it can be read. It is not changed. */
  replaced?: Database;
}

export interface RestoreOutcome {
  /** False when nothing shows what was decided after the backup, so that people have to check. */
  accountedFor: boolean;
  carriedJobs: number;
}

interface Replaced {
  db: Database;
  /** It went on from the backup. */
  isLater: boolean;
}

/** Another installation's records say nothing about this one's. */
async function relate(db: Database, { replaced, takenAt }: RestoreOptions): Promise<Replaced | undefined> {
  const idOf = async (database: Database): Promise<string | undefined> =>
    (await database.selectFrom('installation').select('installationId').executeTakeFirst())?.installationId;
  if (!replaced || (await idOf(replaced)) !== (await idOf(db))) return undefined;
  return { db: replaced, isLater: await continues(replaced, db, takenAt) };
}

/** Gives the number of jobs carried over. */
async function restoreCompany(
  write: CompanyWrite,
  backedUp: Counters & { takenAt: Timestamp },
  replaced?: Replaced,
): Promise<number> {
  const carried = replaced ? await jobIdsToCarry(write, replaced.db, replaced.isLater) : [];
  if (replaced) {
    await carryJobs(write, replaced.db, carried);
    await carryExports(write, replaced.db);
  }
  if (replaced?.isLater) {
    await carrySubscription(write, replaced.db);
    await carryRates(write, replaced.db);
    const decided = new Set(await decidedJobIds(write, replaced.db, backedUp.changeClock, backedUp.takenAt));
    for (const id of carried) decided.delete(id);
    await markRecovered(write, [...decided]);
  } else {
    await markRecovered(write, await possiblyDecidedJobIds(write));
  }
  return carried.length;
}

/**
 * Readies a restored SQLite database. What must not be undone is carried over from the replaced one, jobs that may
 * have been decided since are marked for review, and a new epoch makes phones send their recent work again.
 */
export async function afterRestore(db: Database, options: RestoreOptions): Promise<RestoreOutcome> {
  const { newId, now, takenAt } = options;
  const replaced = await relate(db, options);
  const backedUp = await countersIn(db);
  const later = replaced ? await countersIn(replaced.db) : backedUp;

  if (replaced) {
    await db.transaction().execute(async (transaction) => {
      for (const id of later.keys()) if (!backedUp.has(id)) await carryCompany(transaction, replaced.db, id);
      await (replaced.isLater ? carryAccounts : carryDeactivations)(transaction, replaced.db);
    });
  }
  if (!replaced?.isLater) await distrustAccounts(db, takenAt);

  let carriedJobs = 0;
  for (const company of backedUp.values()) {
    await skipCounters(db, company, later.get(company.id) ?? company, now - Date.parse(takenAt));
    carriedJobs += await writeCompany({ db, newId, now: () => now }, company.id, (write) =>
      restoreCompany(write, { ...company, takenAt }, replaced),
    );
  }

  await recordLineage(db, takenAt, replaced?.isLater ? replaced.db : undefined);
  await db
    .updateTable('installation')
    .set({ restoredAt: toTimestamp(now) })
    .execute();
  await startNewEpoch(db, newId);
  return { accountedFor: replaced?.isLater === true, carriedJobs };
}
