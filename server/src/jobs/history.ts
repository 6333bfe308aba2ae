import type { HistoryKind, JobProduct, OutboxOp, Photo, TimeEntry } from '@jobcard/domain';
import { inChunks, insertAll } from '../db/chunks';
import type { Tables } from '../db/tables';
import type { CompanyWrite } from '../db/write';

export type CardRow = TimeEntry | JobProduct | Photo;

/** The part of a history entry that is stored as JSON. */
export interface StoredEvent {
  summary: string;
  detail?: string;
  /** The photo or signature that it is about. */
  fileId?: string;
  op?: OutboxOp;
  /** The row that the op removed. */
  row?: CardRow;
}

export interface NewEvent extends StoredEvent {
  kind: HistoryKind;
  userId: string;
}

/** All that one write adds to one job's history. */
export const historyRows = (
  { companyId, changedAt, at }: CompanyWrite,
  jobId: string,
  events: NewEvent[],
): Tables['history'][] =>
  events.map(({ kind, userId, ...event }, position) => {
    return { companyId, jobId, changedAt, position, userId, at, kind, event: JSON.stringify(event) };
  });

/** Marks completed jobs as invoiced, with an entry in each one's history. */
export async function markInvoiced(
  write: CompanyWrite,
  userId: string,
  jobIds: string[],
  summary: string,
): Promise<void> {
  const { db, companyId, changedAt, at } = write;
  const marked = await inChunks(jobIds, (ids) =>
    db
      .updateTable('jobs')
      .set({ status: 'invoiced', updatedAt: at, changedAt })
      .where('companyId', '=', companyId)
      .where('id', 'in', ids)
      .returning('id')
      .execute(),
  );
  const entries = marked.flatMap(({ id }) => historyRows(write, id, [{ kind: 'invoiced', userId, summary }]));
  await insertAll(db, 'history', entries);
}
