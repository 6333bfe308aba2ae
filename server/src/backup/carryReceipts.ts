import type { OutboxOp } from '@jobcard/domain';
import { sql } from 'kysely';
import { inChunks } from '../db/chunks';
import type { Database } from '../db/tables';
import type { CompanyWrite } from '../db/write';
import type { StoredEvent } from '../jobs/history';
import { loadReceipts, saveReceipts } from '../sync/receipts';
import { addMissingRows, isAnyOf } from './tables';

/** The ids of the ops that a user sent late for these jobs: those that are held, and those that were decided. */
async function lateOpIds(
  db: Database,
  companyId: string,
  userId: string,
  jobIds: string[],
): Promise<string[]> {
  const theirs = sql<boolean>`"companyId" = ${companyId} and "userId" = ${userId} and ${isAnyOf('jobId', jobIds)}`;
  const held = await db.selectFrom('heldOps').select('op').where(theirs).execute();
  const decided = await db
    .selectFrom('history')
    .select('event')
    .where(theirs)
    .where('kind', 'in', ['accepted', 'dismissed'])
    .execute();
  return [
    ...held.map(({ op }) => (JSON.parse(op) as OutboxOp).id),
    ...decided.flatMap(({ event }) => (JSON.parse(event) as StoredEvent).op?.id ?? []),
  ];
}

/** Makes what phones send again for these jobs a repeat, so that dismissed work is not offered a second time. */
export async function carryReceipts(
  { db, companyId }: CompanyWrite,
  replaced: Database,
  jobIds: string[],
): Promise<void> {
  const users = await replaced.selectFrom('users').select('id').where('companyId', '=', companyId).execute();
  for (const { id: userId } of users) {
    const late = await inChunks(jobIds, async (ids) => {
      const theirs = sql<boolean>`"userId" = ${userId} and ${isAnyOf('jobId', ids)}`;
      await db.deleteFrom('receivedOps').where(theirs).execute();
      await addMissingRows(replaced, db, 'receivedOps', theirs);
      return lateOpIds(replaced, companyId, userId, ids);
    });
    // Release 0.1.0's receipts name no job.
    const present = await loadReceipts(db, userId, late);
    const missing = late.filter((id) => !present.has(id));
    await saveReceipts(db, userId, await loadReceipts(replaced, userId, missing));
  }
}
