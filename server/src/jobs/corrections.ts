import {
  changeProblem,
  isRecord,
  jobIdOf,
  merge,
  outgrowsLimit,
  readOp,
  TOO_MANY_ROWS,
  type JobCard,
  type OutboxOp,
} from '@jobcard/domain';
import type { CompanyWrite } from '../db/write';
import { errors } from '../http/errors';
import { shortened } from '../http/input';
import { takeMerged } from './effects';
import { describeOp, wasOverruled } from './opEvents';
import { saveUnitOfWork } from './save';
import { findOverlaps } from './spans';
import { claimRow, openJob, referenceProblem, stateOf, type JobDraft, type UnitOfWork } from './unitOfWork';

function readCorrection(change: unknown, jobId: string): OutboxOp {
  const read = readOp(isRecord(change) ? { ...change, id: 'correction' } : change);
  if (!read.ok) throw errors.invalid(shortened(read.message));
  const op = read.value;
  if (op.entity !== 'timeEntry' && op.entity !== 'jobProduct') {
    throw errors.invalid('A correction changes time entries and product lines only.');
  }
  if (jobIdOf(op) !== jobId) throw errors.invalid('A correction must name the job that it corrects.');
  if (op.entity === 'timeEntry' && op.op === 'upsert' && op.payload.end === null) {
    throw errors.invalid('A time entry on a completed card needs an end.');
  }
  return op;
}

/** Corrected time stays the time of whoever worked it, and new time is the assignee's. */
function workerOf(card: JobCard, ops: OutboxOp[]): string {
  const touched = new Set(ops.map((op) => op.entityId));
  return card.timeEntries.find((entry) => touched.has(entry.id))?.userId ?? card.assigneeId;
}

function correct(unit: UnitOfWork, job: JobDraft, op: OutboxOp, managerId: string, workerId: string): void {
  const { references } = unit;
  const { findTemplate } = references;
  const state = stateOf(unit, job);
  const problem = referenceProblem(unit, op) ?? changeProblem(state, op, findTemplate);
  if (problem) throw errors.invalid(problem);
  const merged = merge(state, op, { userId: workerId, findTemplate });
  if (outgrowsLimit(state.card, merged.card)) throw errors.invalid(TOO_MANY_ROWS);
  if (wasOverruled(op, merged.card)) {
    throw errors.conflict('A line cannot be changed in place. Remove it, and add one with a new id.');
  }
  if (!merged.changed) return;

  const event = describeOp(op, state.card, references);
  const summary = op.op === 'delete' ? event.summary : `Added: ${event.summary}`;
  job.events.push({ kind: 'corrected', userId: managerId, ...event, summary });
  claimRow(unit, op);
  takeMerged(unit, job, merged, managerId);
}

/** A manager's changes to a completed card, all or none. Row ids make a repeat change nothing. */
export async function correctJob(
  write: CompanyWrite,
  managerId: string,
  jobId: string,
  changes: unknown[],
): Promise<void> {
  const ops = changes.map((change) => readCorrection(change, jobId));
  const { unit, job } = await openJob(write, jobId, ops);
  if (job.card.status === 'invoiced') throw errors.conflict('This job is invoiced, so it cannot be changed.');
  if (job.card.status !== 'completed') throw errors.conflict('Only a completed card can be corrected.');

  const workerId = workerOf(job.card, ops);
  for (const op of ops) correct(unit, job, op, managerId, workerId);
  if (
    job.card.timeEntries.every((entry) => entry.end === null) &&
    ops.some((op) => op.entity === 'timeEntry')
  ) {
    throw errors.invalid('A completed card needs at least one time entry. Add the right one first.');
  }
  const overlap = (await findOverlaps(unit, workerId)).get(job);
  if (overlap) throw errors.invalid(overlap);
  await saveUnitOfWork(unit);
}
