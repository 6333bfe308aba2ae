import type { OutboxOp } from '@jobcard/domain';
import { sql } from 'kysely';
import { inChunks } from '../db/chunks';
import type { Database } from '../db/tables';
import type { CompanyWrite } from '../db/write';
import type { StoredEvent } from '../jobs/history';
import { addMissingRows, isAnyOf, type Condition } from './tables';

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
    const theirs = (column: string, values: string[]): Condition =>
      sql`"userId" = ${userId} and ${isAnyOf(column, values)}`;
    const lateIds = await inChunks(jobIds, async (ids) => {
      await db.deleteFrom('receivedOps').where(theirs('jobId', ids)).execute();
      await addMissingRows(replaced, db, 'receivedOps', theirs('jobId', ids));
      return lateOpIds(replaced, companyId, userId, ids);
    });
    // Release 0.1.0's receipts name no job.
    await inChunks(lateIds, async (ids) => {
      const keys = ids.map((id) => JSON.stringify(id));
      await addMissingRows(replaced, db, 'receivedOps', theirs('opId', keys));
      return [];
    });
  }
}
