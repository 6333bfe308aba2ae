import {
  billFor,
  isRecord,
  referencesOf,
  type LiftRecoveredInput,
  type OutboxOp,
  type Page,
  type RecoveredJob,
  type ReviewFlag,
  type Timestamp,
} from '@jobcard/domain';
import { inChunks, insertAll } from '../db/chunks';
import { cardOf, type JobRow } from '../db/schema/jobs';
import type { CompanyWrite } from '../db/write';
import { toPage } from '../http/paging';
import { describeOp } from './opEvents';
import { saveUnitOfWork } from './save';
import { loadJobRows, openUnitOfWork, type CompanyRead, type JobDraft, type UnitOfWork } from './unitOfWork';

// A restore undoes what the office decided after the backup, invoicing included.

export const RECOVERED: ReviewFlag = {
  kind: 'recovered',
  message:
    'Recovered after a restore from a backup. It may already have been invoiced, corrected or dismissed.',
};

const isRecovered = ({ kind }: ReviewFlag): boolean => kind === RECOVERED.kind;

/** A restore sets a job's count back, so its time is added, or a page from before it could pass as fresh. */
export const reviewVersionOf = ({ reviewVersion, restoredAt }: JobRow): number =>
  reviewVersion + (restoredAt ? Date.parse(restoredAt) : 0);

/** Whether the server may have had this op before it was restored. A phone of protocol 1 does not say. */
export function predatesRestore(
  { recovered, payload }: OutboxOp,
  restoredAt: Timestamp | null = null,
): boolean {
  if (restoredAt === null) return false;
  const times: Record<string, unknown> = isRecord(payload) ? payload : {};
  const madeAt = times.updatedAt ?? times.openedAt;
  return recovered === true || (typeof madeAt === 'string' && madeAt < restoredAt);
}

/**
 * A restored server cannot know every client that a job had. An edit to such a client goes to the job's
 * history, where it changes nobody's details and holds no signed card back. False for any other op.
 */
export function keepStrayEdit(unit: UnitOfWork, job: JobDraft, op: OutboxOp, userId: string): boolean {
  const isInDoubt = op.recovered || job.row.restoredAt || job.flags.some(isRecovered);
  if (!isInDoubt || !referencesOf(op).clientId) return false;
  const event = describeOp(op, job.card, unit.references);
  job.events.push({
    kind: 'lost',
    userId,
    ...event,
    summary: `For another client, not kept: ${event.summary}`,
  });
  return true;
}

/** For a restore: flags those of these jobs that are Completed or have held work, and the others when old work reaches them. */
export async function markRecovered(
  write: CompanyWrite,
  jobIds: string[],
  restoredAt: Timestamp | null = write.at,
): Promise<void> {
  const { db, companyId, changedAt } = write;
  const withHeldWork = db.selectFrom('heldOps').select('jobId').where('companyId', '=', companyId);
  const flagged = await inChunks(jobIds, async (ids) => {
    const jobs = db.updateTable('jobs').where('companyId', '=', companyId).where('id', 'in', ids);
    await jobs.set({ restoredAt }).execute();
    return jobs
      .set((job) => ({ needsReview: 1, reviewVersion: job('reviewVersion', '+', 1) }))
      .where((job) => job.or([job('status', '=', 'completed'), job('id', 'in', withHeldWork)]))
      .where('id', 'not in', flaggedIds(write).where('jobId', 'in', ids))
      .returning('id')
      .execute();
  });
  const flags = flagged.map(({ id: jobId }) => ({ companyId, jobId, changedAt, position: 0, ...RECOVERED }));
  await insertAll(db, 'reviewFlags', flags);
}

const flaggedIds = ({ db, companyId }: CompanyRead) =>
  db
    .selectFrom('reviewFlags')
    .select('jobId')
    .where('companyId', '=', companyId)
    .where('kind', '=', RECOVERED.kind);

/** The completed jobs that carry the flag, by number. */
export async function listRecovered(
  scope: CompanyRead,
  limit: number,
  afterSequence = 0,
): Promise<Page<RecoveredJob>> {
  const { db, companyId } = scope;
  const found = await db
    .selectFrom('jobs')
    .select('id')
    .where((job) => job.and({ companyId, status: 'completed', needsReview: 1 }))
    .where('sequence', '>', afterSequence)
    .where('id', 'in', flaggedIds(scope))
    .orderBy('sequence')
    .limit(limit + 1)
    .execute();
  const items: (RecoveredJob & { sequence: number })[] = [];
  // A card at a time, since each can be large.
  for (const { id } of found) {
    for (const row of await loadJobRows(db, companyId, [id])) {
      const card = cardOf(row);
      const { sequence, completedAt } = row;
      const totalCents = card.rates ? billFor(card, card.rates).totals.totalCents : 0;
      const clientName = card.keptClient?.name ?? '';
      items.push({ id, sequence, number: card.number, clientName, completedAt, totalCents });
    }
  }
  return toPage(
    items,
    limit,
    ({ sequence }) => [sequence],
    ({ sequence: _sequence, ...item }) => item,
  );
}

/** The bill has gone out, so nothing on it is left to review. */
export function markAlreadyInvoiced(job: JobDraft, userId: string): void {
  job.card = { ...job.card, status: 'invoiced' };
  job.flags = [];
  job.events.push({ kind: 'invoiced', userId, summary: 'Marked as already invoiced before the restore' });
}

/** Lifts this one flag from those of the jobs that are completed and have it. Gives how many did. */
export async function liftRecovered(
  write: CompanyWrite,
  userId: string,
  { jobIds, invoiced }: LiftRecoveredInput,
): Promise<number> {
  let lifted = 0;
  for (const jobId of new Set(jobIds)) {
    const unit = await openUnitOfWork(write, [jobId], []);
    const job = unit.jobs.get(jobId);
    if (job?.card.status !== 'completed' || !job.flags.some(isRecovered)) continue;
    const others = job.flags.filter((flag) => !isRecovered(flag));
    if (invoiced) markAlreadyInvoiced(job, userId);
    else job.events.push({ kind: 'flagged', userId, summary: 'Checked after the restore: not yet invoiced' });
    job.flags = others;
    await saveUnitOfWork(unit);
    lifted++;
  }
  return lifted;
}
