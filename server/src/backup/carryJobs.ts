import { inChunks, insertAll } from '../db/chunks';
import type { Database, Tables } from '../db/tables';
import type { CompanyWrite } from '../db/write';
import { moveStock, type Movement } from '../stock/ledger';
import { carryReceipts } from './carryReceipts';
import { carryNamedRecords } from './carryRecords';
import { eachBatch, eachSlice, tablesOf, type RowSet } from './tables';

const UUIDS = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/**
 * The jobs that were invoiced after the backup, and with `isLater` those that changed after being invoiced.
 * Their follow-ups come too, since the late work that those bill will not be held again.
 */
export async function jobIdsToCarry(
  { db, companyId }: CompanyWrite,
  replaced: Database,
  isLater: boolean,
): Promise<string[]> {
  const jobsIn = (source: Database) =>
    source
      .selectFrom('jobs')
      .select(['id', 'status', 'changedAt', 'reviewVersion', 'followUpOf'])
      .where('companyId', '=', companyId)
      .execute();
  const backedUp = new Map((await jobsIn(db)).map((job) => [job.id, job]));
  const jobs = await jobsIn(replaced);
  const carried = new Set<string>();
  for (const { id, status, changedAt, reviewVersion } of jobs) {
    const before = backedUp.get(id);
    const isNews =
      before?.status !== 'invoiced' ||
      (isLater && (changedAt > before.changedAt || reviewVersion > before.reviewVersion));
    if (status === 'invoiced' && isNews) carried.add(id);
  }
  const followUps = jobs.flatMap(({ id, followUpOf }) =>
    followUpOf && !backedUp.has(id) ? { id, followUpOf } : [],
  );
  // An invoiced follow-up brings its first job, which would otherwise offer the same late work for billing again.
  for (const { id, followUpOf } of followUps) if (carried.has(id)) carried.add(followUpOf);
  for (const { id, followUpOf } of followUps) if (carried.has(followUpOf)) carried.add(id);
  return [...carried];
}

const movementsOf = (db: Database, companyId: string, jobIds: string[]): Promise<Movement[]> =>
  inChunks(jobIds, (ids) =>
    db
      .selectFrom('stockMovements')
      .select(['storeId', 'productId', 'deltaThousandths', 'reason', 'jobId', 'userId'])
      .$narrowType<{ jobId: string }>()
      .where('companyId', '=', companyId)
      .where('jobId', 'in', ids)
      .execute(),
  );

/** Moves levels and alerts from the backup's movements to the replaced ones. The rows that it adds are replaced next. */
async function carryStockLevels(write: CompanyWrite, replaced: Database, jobIds: string[]): Promise<void> {
  const undone = (await movementsOf(write.db, write.companyId, jobIds)).map((movement) => ({
    ...movement,
    deltaThousandths: -movement.deltaThousandths,
  }));
  await moveStock(write, [...undone, ...(await movementsOf(replaced, write.companyId, jobIds))]);
}

/** Not a delete and an insert, since the search index follows only inserts and updates. */
async function upsertJobs(db: Database, jobs: Tables['jobs'][]): Promise<void> {
  for (const job of jobs) {
    await db
      .insertInto('jobs')
      .values(job)
      .onConflict((conflict) => conflict.columns(['companyId', 'id']).doUpdateSet(job))
      .execute();
  }
}

/** Replaces all that the backup has of these jobs with what `replaced` has, and adds the records that they name. */
export async function carryJobs(write: CompanyWrite, replaced: Database, jobIds: string[]): Promise<void> {
  const { db, companyId } = write;
  await carryStockLevels(write, replaced, jobIds);
  await carryReceipts(write, replaced, jobIds);

  const parts = await tablesOf(replaced, 'companyId', 'jobId');
  const rowSets: RowSet[] = [
    { table: 'jobs', companyId, column: 'id', values: jobIds },
    ...parts.map((table) => ({ table, companyId, column: 'jobId', values: jobIds })),
  ];

  // Every id is collected wherever it stands, so that a card, a signed copy and a held op need no reader each.
  const namedIds = new Set<string>();
  for (const rowSet of rowSets) {
    await eachBatch(replaced, rowSet, (rows) => {
      for (const [id] of JSON.stringify(rows).matchAll(UUIDS)) namedIds.add(id);
    });
  }
  // First, since a job is indexed for search under its client's name as it arrives.
  await carryNamedRecords(write, replaced, namedIds);

  for (const rowSet of rowSets) {
    const { table } = rowSet;
    if (table === 'jobs')
      await eachBatch(replaced, rowSet, (jobs) => upsertJobs(db, jobs as Tables['jobs'][]));
    else {
      await eachSlice(rowSet, (condition) => db.deleteFrom(table).where(condition).execute());
      await eachBatch(replaced, rowSet, (rows) => insertAll(db, table, rows));
    }
  }
}
