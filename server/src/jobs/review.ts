import {
  changeProblem,
  completionProblem,
  isFinished,
  merge,
  outgrowsLimit,
  TOO_MANY_ROWS,
  type Change,
  type JobState,
  type Merged,
  type ReviewInput,
} from '@jobcard/domain';
import type { CompanyWrite } from '../db/write';
import { errors } from '../http/errors';
import { takeMerged } from './effects';
import { describeOp, eventsOf } from './opEvents';
import type { References } from './references';
import { saveUnitOfWork } from './save';
import { openJob, stateOf, type JobDraft, type SentOp, type UnitOfWork } from './unitOfWork';

/** Why a held change no longer fits the card, which may have moved on since it arrived. */
function acceptProblem(
  state: JobState,
  change: Change,
  merged: Merged,
  { findTemplate }: References,
): string | undefined {
  const { card } = state;
  if (outgrowsLimit(card, merged.card)) return TOO_MANY_ROWS;
  const completing = !isFinished(card.status) && isFinished(merged.card.status);
  const signedFor = completing && change.entity === 'job' ? change.payload.signedFor : undefined;
  return (
    changeProblem(state, change, findTemplate) ??
    (signedFor && completionProblem(card, signedFor, findTemplate))
  );
}

/** An op that cannot be applied goes to history with the reason, and holds none of the others back. */
function accept(unit: UnitOfWork, job: JobDraft, sent: SentOp): void {
  const { op, userId, at } = sent;
  const { references } = unit;
  const state = stateOf(unit, job);
  const event = describeOp(op, state.card, references);
  const merged = merge(state, op, { userId, findTemplate: references.findTemplate, arrivedAt: at });
  const problem = acceptProblem(state, op, merged, references);
  if (problem) {
    job.events.push({
      kind: 'dismissed',
      userId,
      ...event,
      summary: `${event.summary} (not applied. ${problem})`,
    });
    return;
  }
  job.events.push({ kind: 'accepted', userId, ...event }, ...eventsOf(sent, state.card, merged, references));
  takeMerged(unit, job, merged, userId);
}

function dismiss({ references }: UnitOfWork, job: JobDraft, { op, userId }: SentOp): void {
  job.events.push({ kind: 'dismissed', userId, ...describeOp(op, job.card, references) });
}

export async function reviewJob(
  write: CompanyWrite,
  managerId: string,
  jobId: string,
  { decision, seen = Infinity, reviewVersion }: ReviewInput,
): Promise<void> {
  const { unit, job } = await openJob(write, jobId);
  if (job.held.length > seen || (reviewVersion !== undefined && reviewVersion !== job.row.reviewVersion)) {
    throw errors.conflict('The work under review has changed since this page was shown. Look at it again.');
  }
  if (!job.row.needsReview) return;
  const accepting = decision === 'accept';
  if (accepting && job.card.status === 'invoiced' && job.held.length > 0) {
    throw errors.conflict('This job is invoiced, so its late work can only be dismissed.');
  }

  job.events.push(
    job.held.length > 0
      ? { kind: accepting ? 'accepted' : 'dismissed', userId: managerId, summary: 'Late work reviewed' }
      : { kind: 'flagged', userId: managerId, summary: 'Flags reviewed and cleared' },
  );
  for (const sent of job.held) (accepting ? accept : dismiss)(unit, job, sent);
  job.reviewed = true;
  await saveUnitOfWork(unit);
}
