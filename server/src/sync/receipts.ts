import { LIMITS } from '@jobcard/domain';
import { inChunks, insertAll } from '../db/chunks';
import type { Database, Tables } from '../db/tables';

/** Op ids, with the status that a repeat of each gets. */
export type Receipts = Map<string, Tables['receivedOps']['status']>;

export async function loadReceipts(db: Database, userId: string, opIds: string[]): Promise<Receipts> {
  const keys = opIds.filter((id) => id.length <= LIMITS.opIdLength).map((id) => JSON.stringify(id));
  const rows = await inChunks(keys, (chunk) =>
    db
      .selectFrom('receivedOps')
      .select(['opId', 'status'])
      .where('userId', '=', userId)
      .where('opId', 'in', chunk)
      .execute(),
  );
  return new Map(rows.map(({ opId, status }) => [JSON.parse(opId) as string, status]));
}

export async function saveReceipts(db: Database, userId: string, receipts: Receipts): Promise<void> {
  const rows = [...receipts].map(([id, status]) => ({ userId, opId: JSON.stringify(id), status }));
  await insertAll(db, 'receivedOps', rows);
}
