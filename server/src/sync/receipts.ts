import { setImmediate } from 'node:timers/promises';
import { deflateSync, inflateSync } from 'node:zlib';
import { DAY, LIMITS, toTimestamp, type User } from '@jobcard/domain';
import { inChunks, insertAll } from '../db/chunks';
import type { Database, Tables } from '../db/tables';
import { writeCompany, type CompanyWrite } from '../db/write';
import type { Context } from '../http/context';
import { DECISIONS_KEPT } from '../jobs/decisions';

type Sender = Pick<User, 'id' | 'companyId'>;
type ReceiptRow = Omit<Tables['receivedOps'], 'userId'>;

/** Op ids, with the status that a repeat of each gets. */
export type Receipts = Map<string, Omit<ReceiptRow, 'opId'>>;

const ARCHIVED_AFTER = 90 * DAY;
const JOBS_PER_WRITE = 100;

const pack = (rows: ReceiptRow[]): string => deflateSync(JSON.stringify(rows)).toString('base64');
const unpack = (text: string): ReceiptRow[] =>
  JSON.parse(inflateSync(Buffer.from(text, 'base64')).toString()) as ReceiptRow[];

export async function loadReceipts(
  db: Database,
  { id: userId, companyId }: Sender,
  ops: { id: string; jobId: string | undefined }[],
): Promise<Receipts> {
  const keys = ops.filter(({ id }) => id.length <= LIMITS.opIdLength).map(({ id }) => JSON.stringify(id));
  const recent = await inChunks(keys, (chunk) =>
    db
      .selectFrom('receivedOps')
      .select(['opId', 'status', 'jobId'])
      .where('userId', '=', userId)
      .where('opId', 'in', chunk)
      .execute(),
  );
  const archives = await inChunks(new Set(ops.flatMap(({ jobId }) => jobId ?? [])), (jobIds) =>
    db
      .selectFrom('archivedReceipts')
      .select('receipts')
      .where((archive) => archive.and({ companyId, userId }))
      .where('jobId', 'in', jobIds)
      .execute(),
  );
  const rows = [...archives.flatMap(({ receipts }) => unpack(receipts)), ...recent];
  return new Map(rows.map(({ opId, ...receipt }) => [JSON.parse(opId) as string, receipt]));
}

export async function saveReceipts(db: Database, userId: string, receipts: Receipts): Promise<void> {
  const rows = [...receipts].map(([id, receipt]) => ({ userId, opId: JSON.stringify(id), ...receipt }));
  await insertAll(db, 'receivedOps', rows);
}

async function archive(
  { db, companyId, changedAt }: CompanyWrite,
  userId: string,
  jobIds: string[],
): Promise<void> {
  const rows = await db
    .deleteFrom('receivedOps')
    .where('userId', '=', userId)
    .where('jobId', 'in', jobIds)
    .returning(['opId', 'status', 'jobId'])
    .execute();
  const archives = jobIds.map((jobId) => {
    return { companyId, jobId, userId, changedAt, receipts: pack(rows.filter((row) => row.jobId === jobId)) };
  });
  await insertAll(db, 'archivedReceipts', archives);
}

/**
 * Folds the receipts of each job that closed long ago into one zipped row, and drops old decisions.
 * No op id is forgotten, since a phone that lost a reply can come back after any time.
 */
export async function pruneReceipts(context: Pick<Context, 'db' | 'now' | 'newId'>): Promise<void> {
  const { db } = context;
  const now = Math.floor(context.now());
  // In small writes, so that none holds the database for long.
  for (const { id: userId, companyId } of await db
    .selectFrom('users')
    .select(['id', 'companyId'])
    .execute()) {
    const closed = await db
      .selectFrom('jobs')
      .select('id')
      .where('companyId', '=', companyId)
      .where('id', 'in', db.selectFrom('receivedOps').select('jobId').where('userId', '=', userId))
      .where('status', 'in', ['invoiced', 'cancelled'])
      .where('updatedAt', '<', toTimestamp(now - ARCHIVED_AFTER))
      .execute();
    while (closed.length > 0) {
      const jobIds = closed.splice(0, JOBS_PER_WRITE).map(({ id }) => id);
      await writeCompany(context, companyId, (write) => archive(write, userId, jobIds));
      await setImmediate();
    }
    await db
      .deleteFrom('decisions')
      .where('userId', '=', userId)
      .where('changedAt', '<', now - DECISIONS_KEPT)
      .execute();
    await setImmediate();
  }
}
