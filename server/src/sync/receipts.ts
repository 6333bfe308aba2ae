import { setImmediate } from 'node:timers/promises';
import { DAY, LIMITS, toTimestamp } from '@jobcard/domain';
import { sql } from 'kysely';
import { inChunks, insertAll } from '../db/chunks';
import type { Database, Tables } from '../db/tables';
import type { Context } from '../http/context';
import { DECISIONS_KEPT } from '../jobs/decisions';

/** Op ids, with the status that a repeat of each gets. */
export type Receipts = Map<string, Pick<Tables['receivedOps'], 'status' | 'jobId'>>;

const KEPT_AFTER_INVOICING = 90 * DAY;

export async function loadReceipts(db: Database, userId: string, opIds: string[]): Promise<Receipts> {
  const keys = opIds.filter((id) => id.length <= LIMITS.opIdLength).map((id) => JSON.stringify(id));
  const rows = await inChunks(keys, (chunk) =>
    db
      .selectFrom('receivedOps')
      .select(['opId', 'status', 'jobId'])
      .where('userId', '=', userId)
      .where('opId', 'in', chunk)
      .execute(),
  );
  return new Map(rows.map(({ opId, ...receipt }) => [JSON.parse(opId) as string, receipt]));
}

export async function saveReceipts(db: Database, userId: string, receipts: Receipts): Promise<void> {
  const rows = [...receipts].map(([id, receipt]) => ({ userId, opId: JSON.stringify(id), ...receipt }));
  await insertAll(db, 'receivedOps', rows);
}

/**
 * Forgets the applied ops of jobs that were invoiced long ago, and old decisions. An invoiced card never changes
 * and knows each of its rows by id, so such an op that comes again adds nothing. A held op's receipt stays,
 * since its rows are on no card.
 */
export async function pruneReceipts({ db, now }: Pick<Context, 'db' | 'now'>): Promise<void> {
  const invoicedLongAgo = db
    .selectFrom('jobs')
    .select('id')
    .whereRef('jobs.id', '=', sql.ref('receivedOps.jobId'))
    .where('status', '=', 'invoiced')
    .where('updatedAt', '<', toTimestamp(now() - KEPT_AFTER_INVOICING));
  // A user at a time, so that no statement holds the database for long.
  for (const { id: userId, companyId } of await db
    .selectFrom('users')
    .select(['id', 'companyId'])
    .execute()) {
    await db
      .deleteFrom('receivedOps')
      .where((receipt) => receipt.and({ userId, status: 'applied' }))
      .where(({ exists }) => exists(invoicedLongAgo.where('companyId', '=', companyId)))
      .execute();
    await db
      .deleteFrom('decisions')
      .where('userId', '=', userId)
      .where('changedAt', '<', Math.floor(now()) - DECISIONS_KEPT)
      .execute();
    await setImmediate();
  }
}
