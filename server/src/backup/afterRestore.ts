import { DAY } from '@jobcard/domain';
import { startNewEpoch } from '../db/epoch';
import type { Database } from '../db/tables';

const JOB_NUMBERS_A_DAY = 1_000;

/** What is known of the time between the backup and its restore. */
export interface LostTime {
  milliseconds?: number;
  /** Each company's last job number in the database being replaced, if that could still be read. */
  lastJobNumbers?: { id: string; lastJobNumber: number }[];
}

/**
 * Readies a restored database. The new epoch makes phones send their recent work again, and
 * job numbers skip past any that may already be on a printed card.
 */
export async function afterRestore(db: Database, newId: () => string, lost: LostTime = {}): Promise<void> {
  const days = Math.max(1, Math.ceil((lost.milliseconds ?? 0) / DAY));
  await startNewEpoch(db, newId);
  await db
    .updateTable('companies')
    .set((row) => ({ lastJobNumber: row('lastJobNumber', '+', days * JOB_NUMBERS_A_DAY) }))
    .execute();
  for (const { id, lastJobNumber } of lost.lastJobNumbers ?? []) {
    await db
      .updateTable('companies')
      .set({ lastJobNumber })
      .where('id', '=', id)
      .where('lastJobNumber', '<', lastJobNumber)
      .execute();
  }
}
