import {
  countOf,
  isFinished,
  judge,
  unsignedRowIds,
  type ApiError,
  type JobCard,
  type OutboxOp,
} from '@jobcard/domain';
import { raiseFlag, takeMerged } from '../jobs/effects';
import { eventsOf } from '../jobs/opEvents';
import {
  claimRow,
  referenceProblem,
  stateOf,
  type JobDraft,
  type SentOp,
  type UnitOfWork,
} from '../jobs/unitOfWork';

export type Outcome = { status: 'applied' | 'held' } | { status: 'rejected' | 'retry'; error: ApiError };

export const rejected = (code: string, message: string): Outcome => ({
  status: 'rejected',
  error: { code, message },
});

function flagUnsignedLines(job: JobDraft, before: JobCard, { op, userId }: SentOp): void {
  const signedFor = op.entity === 'job' && op.payload.signedFor;
  if (!signedFor || isFinished(before.status) || !isFinished(job.card.status)) return;
  const count = unsignedRowIds(job.card, signedFor).length;
  if (count === 0) return;
  const message = `The card has ${countOf(count, 'line')} that the summary did not show when the client signed.`;
  raiseFlag(job, { kind: 'unsigned_lines', message }, userId);
}

/** Decides one op from a present or past assignee. A rejection leaves the unit of work as it was. */
export function receiveOp(unit: UnitOfWork, job: JobDraft, op: OutboxOp, userId: string): Outcome {
  const problem = referenceProblem(unit, op);
  if (problem) return rejected('invalid_op', problem);

  const { references, write } = unit;
  const sent = { op, userId, at: write.at };
  const state = stateOf(unit, job);
  const { findTemplate } = references;
  const verdict = judge(state, op, { userId, findTemplate, arrivedAt: write.at, held: job.held });
  if (verdict.status === 'rejected') return verdict;

  claimRow(unit, op);
  if (verdict.status === 'held') {
    job.card = verdict.card;
    job.held.push(sent);
  } else {
    job.events.push(...eventsOf(sent, state.card, verdict, references));
    takeMerged(unit, job, verdict, userId);
    flagUnsignedLines(job, state.card, sent);
  }
  return { status: verdict.status };
}
