import {
  isFinished,
  isRecord,
  jobIdOf,
  readOp,
  referencesOf,
  STATUS_LABELS,
  type Change,
  type JobCard,
  type OutboxOp,
} from '@jobcard/domain';
import type { CompanyWrite } from '../db/write';
import { errors } from '../http/errors';
import { shortened } from '../http/input';
import { applyToJob } from './applyToJob';
import { saveUnitOfWork } from './save';
import { findOverlaps } from './spans';
import { openJob, type JobDraft, type UnitOfWork } from './unitOfWork';

const OP_ID = 'correction';

/** Applies a manager's own change, or throws. False if the card already had it. */
export function editInOffice(
  unit: UnitOfWork<CompanyWrite>,
  job: JobDraft,
  change: Change,
  userId: string,
  { workerId = userId, at = unit.scope.at } = {},
): boolean {
  const verdict = applyToJob(unit, job, { op: { ...change, id: OP_ID }, userId, at }, 'office', workerId);
  if (verdict.status === 'rejected') throw errors.invalid(verdict.error.message);
  if (verdict.status === 'applied' && !verdict.ignored) return verdict.changed;
  throw errors.conflict('A line cannot be changed in place. Remove it, and add one with a new id.');
}

export function requireEditable({ status }: JobCard): void {
  if (status === 'invoiced' || status === 'cancelled')
    throw errors.conflict(`This job is ${STATUS_LABELS[status].toLowerCase()}, so it cannot be changed.`);
}

export function requireTime({ status, timeEntries }: JobCard): void {
  if (isFinished(status) && timeEntries.every((entry) => entry.end === null))
    throw errors.invalid('A completed card needs at least one time entry. Add the right one first.');
}

function readCorrection(change: unknown, jobId: string): OutboxOp {
  const read = readOp(isRecord(change) ? { ...change, id: OP_ID } : change);
  if (!read.ok) throw errors.invalid(shortened(read.message));
  if (!referencesOf(read.value).row)
    throw errors.invalid('A correction changes time entries and product lines only.');
  if (jobIdOf(read.value) !== jobId) throw errors.invalid('A correction must name the job that it corrects.');
  return read.value;
}

/** Corrected time stays the time of whoever worked it, and new time is the assignee's. */
function workerOf(card: JobCard, ops: OutboxOp[]): string {
  const touched = new Set(ops.map((op) => op.entityId));
  return card.timeEntries.find((entry) => touched.has(entry.id))?.userId ?? card.assigneeId;
}

/** A manager's changes to a card's time and products, all or none. Row ids make a repeat change nothing. */
export async function correctJob(
  write: CompanyWrite,
  managerId: string,
  jobId: string,
  changes: unknown[],
): Promise<void> {
  const ops = changes.map((change) => readCorrection(change, jobId));
  const { unit, job } = await openJob(write, jobId, ops);
  const before = job.card;
  requireEditable(before);

  const workerId = workerOf(before, ops);
  const changed = ops.filter((op) => editInOffice(unit, job, op, managerId, { workerId }));
  // Otherwise two replacements of one line would both be billed.
  if (changed.length > 0 && ops.some((op) => before.voidedIds.includes(op.entityId)))
    throw errors.conflict('Someone else has already changed or removed this line. Look at the card again.');
  if (job.card.timeEntries !== before.timeEntries) requireTime(job.card);
  const overlap = (await findOverlaps(unit)).get(job);
  if (overlap) throw errors.invalid(overlap.message);
  await saveUnitOfWork(unit);
}
