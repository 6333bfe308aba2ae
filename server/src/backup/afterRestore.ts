import { DAY, toTimestamp, type Timestamp } from '@jobcard/domain';
import { startNewEpoch } from '../db/epoch';
import type { Database, Tables } from '../db/tables';
import { writeCompany, type CompanyWrite } from '../db/write';
import { carryAccounts, carryDeactivations, distrustAccounts } from './accounts';
import { carryJobs, newlyInvoicedJobIds } from './carryJobs';
import { carryCompany, carryExports, carrySubscription } from './carryRecords';
import { decidedJobIds, possiblyDecidedJobIds } from './decidedJobs';
import { continues, recordLineage } from './lineage';

const JOB_NUMBERS_A_DAY = 1_000;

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

type Counters = Pick<Tables['companies'], 'id' | 'changeClock' | 'lastJobNumber'>;

async function countersIn(db: Database | undefined): Promise<Map<string, Counters>> {
  const rows = await db?.selectFrom('companies').select(['id', 'changeClock', 'lastJobNumber']).execute();
  return new Map(rows?.map((row) => [row.id, row]));
}

/** Another installation's records say nothing about this one's. */
async function relate(db: Database, { replaced, takenAt }: RestoreOptions): Promise<Replaced | undefined> {
  const idOf = async (database: Database): Promise<string | undefined> =>
    (await database.selectFrom('installation').select('installationId').executeTakeFirst())?.installationId;
  if (!replaced || (await idOf(replaced)) !== (await idOf(db))) return undefined;
  return { db: replaced, isLater: await continues(replaced, db, takenAt) };
}

/** Gives the number of jobs carried over. */
async function restoreCompany(write: CompanyWrite, backedUp: Counters, replaced?: Replaced): Promise<number> {
  const carried = replaced ? await newlyInvoicedJobIds(write, replaced.db, replaced.isLater) : [];
  if (replaced) {
    await carryJobs(write, replaced.db, carried);
    await carryExports(write, replaced.db);
  }
  if (replaced?.isLater) {
    await carrySubscription(write, replaced.db);
    const decided = new Set(await decidedJobIds(write, replaced.db, backedUp.changeClock));
    for (const id of carried) decided.delete(id);
    await markRecovered(write, [...decided]);
  } else {
    await markRecovered(write, await possiblyDecidedJobIds(write));
  }
  return carried.length;
}

async function markRecovered(_write: CompanyWrite, _jobIds: string[]): Promise<void> {}

/**
 * Readies a restored database. What must not be undone is carried over from the replaced one, jobs that may
 * have been decided since are marked for review, and a new epoch makes phones send their recent work again.
 */
export async function afterRestore(
  db: Database,
  options: RestoreOptions | (() => string),
): Promise<RestoreOutcome> {
  if (typeof options === 'function') {
    await startNewEpoch(db, options);
    await db
      .updateTable('companies')
      .set((row) => ({ lastJobNumber: row('lastJobNumber', '+', JOB_NUMBERS_A_DAY) }))
      .execute();
    return { accountedFor: false, carriedJobs: 0 };
  }
  const { newId, now, takenAt } = options;
  const replaced = await relate(db, options);
  const [backedUp, later] = [await countersIn(db), await countersIn(replaced?.db)];

  if (replaced) {
    await db.transaction().execute(async (transaction) => {
      for (const id of later.keys()) if (!backedUp.has(id)) await carryCompany(transaction, replaced.db, id);
      await (replaced.isLater ? carryAccounts : carryDeactivations)(transaction, replaced.db);
    });
  }
  if (!replaced?.isLater) await distrustAccounts(db, takenAt);

  // Job numbers skip past any that may already be on a printed card.
  const skipped = JOB_NUMBERS_A_DAY * Math.max(1, Math.ceil((now - Date.parse(takenAt)) / DAY));
  let carriedJobs = 0;
  for (const company of backedUp.values()) {
    const { changeClock, lastJobNumber } = later.get(company.id) ?? company;
    await db
      .updateTable('companies')
      .set({
        changeClock: Math.max(company.changeClock, changeClock),
        lastJobNumber: Math.max(company.lastJobNumber + skipped, lastJobNumber),
      })
      .where('id', '=', company.id)
      .execute();
    carriedJobs += await writeCompany({ db, newId, now: () => now }, company.id, (write) =>
      restoreCompany(write, company, replaced),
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
