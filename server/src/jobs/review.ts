import { isFinished, removalOf, type JobCard, type ReviewInput } from '@jobcard/domain';
import type { CompanyWrite } from '../db/write';
import { errors } from '../http/errors';
import { pacedMap } from '../reports/pace';
import { applyToJob } from './applyToJob';
import { changeClient, chosenClient, hasUnlistedClient } from './clientChanges';
import { checkFieldWork } from './consequences';
import { editInOffice, requireTime } from './corrections';
import { billAsFollowUp } from './followUp';
import type { StoredEvent } from './history';
import { describeOp } from './opEvents';
import { markAlreadyInvoiced, reviewVersionOf } from './recovered';
import { saveUnitOfWork } from './save';
import { loadSignedCard } from './signedCards';
import { openJob, stateOf, type JobDraft, type UnitOfWork } from './unitOfWork';

interface Review {
  unit: UnitOfWork<CompanyWrite>;
  job: JobDraft;
  managerId: string;
  input: ReviewInput;
}

/**
 * Applies a job's held ops in memory, and gives each in words. One that no longer fits the card
 * goes to history with the reason, and holds none of the others back.
 */
export async function acceptHeld(unit: UnitOfWork, job: JobDraft): Promise<StoredEvent[]> {
  const described = await pacedMap(job.held.splice(0), (sent) => {
    const { userId } = sent;
    const event = describeOp(sent.op, job.card, unit.references);
    const position = job.events.push({ kind: 'accepted', userId, ...event }) - 1;
    const verdict = applyToJob(unit, job, sent, 'accept');
    if (verdict.status === 'rejected') {
      const summary = `${event.summary} (not applied. ${verdict.error.message})`;
      job.events[position] = { kind: 'dismissed', userId, ...event, summary };
    }
    job.decisions.set(sent, verdict.status === 'rejected' ? 'dismissed' : 'accepted');
    return event;
  });
  await checkFieldWork(unit);
  return described;
}

function setHeldAside({ unit, job }: Review, decision: 'dismissed' | 'follow_up', note = ''): void {
  for (const sent of job.held.splice(0)) {
    const event = describeOp(sent.op, job.card, unit.references);
    job.events.push({ kind: 'dismissed', userId: sent.userId, ...event, summary: event.summary + note });
    job.decisions.set(sent, decision);
  }
}

/** The manager was shown the flags that the job had, so those go. Any that the decision raises stay. */
function begin({ job, managerId }: Review, kind: 'accepted' | 'dismissed'): void {
  job.flags = [];
  job.events.push(
    job.held.length > 0
      ? { kind, userId: managerId, summary: 'Late work reviewed' }
      : { kind: 'flagged', userId: managerId, summary: 'Flags reviewed and cleared' },
  );
}

const rowIdsNotKept = ({ timeEntries, jobProducts }: JobCard, keep: Set<string>): string[] =>
  [...timeEntries, ...jobProducts].map(({ id }) => id).filter((id) => !keep.has(id));

async function accept(review: Review): Promise<void> {
  const { unit, job, managerId } = review;
  const { keep, clientId = job.card.clientId } = review.input;
  if (job.card.status === 'invoiced' && (job.held.length > 0 || clientId !== job.card.clientId))
    throw errors.conflict(
      'This job is invoiced, so its late work can only be dismissed, or billed as a follow-up job.',
    );
  begin(review, 'accepted');
  await acceptHeld(unit, job);

  if (clientId !== job.card.clientId) {
    const signed = job.signed ?? (await loadSignedCard(unit.scope, job.row.id));
    await changeClient(
      unit,
      job,
      await chosenClient(unit.scope, clientId, signed?.summary.client.id),
      managerId,
    );
  }
  if (!keep || job.card.status === 'invoiced') return;
  const removals = rowIdsNotKept(job.card, new Set(keep)).flatMap((id) => removalOf(job.card, id) ?? []);
  for (const change of removals) editInOffice(unit, job, change, managerId);
  if (removals.length > 0) requireTime(job.card);
  job.flags = [];
}

/** Dismisses late work or, where there is none, a call-out itself. */
async function dismiss(review: Review): Promise<void> {
  const { job, managerId } = review;
  const callOutFlags =
    job.card.status === 'invoiced' ? [] : job.flags.filter(({ kind }) => kind === 'call_out');
  begin(review, 'dismissed');
  if (job.held.length > 0) {
    setHeldAside(review, 'dismissed');
    job.flags = callOutFlags;
  } else if (callOutFlags.length > 0) {
    job.card = { ...job.card, status: 'cancelled' };
    job.events.push({ kind: 'cancelled', userId: managerId, summary: 'Call-out dismissed' });
  }
}

async function followUp(review: Review): Promise<void> {
  const { unit, job, managerId, input } = review;
  if (!isFinished(job.card.status))
    throw errors.conflict('Only late work on a finished job can be billed as a follow-up.');
  const preview = await openJob(unit.scope, job.row.id);
  await acceptHeld(preview.unit, preview.job);
  const number = await billAsFollowUp(unit.scope, managerId, preview.job, input.keep);
  begin(review, 'accepted');
  setHeldAside(review, 'follow_up', ` (moved to ${number})`);
}

/** Late work on a card that was finished in the backup stays held, since it may not have been on the invoice. */
async function alreadyInvoiced(review: Review): Promise<void> {
  const { job, managerId } = review;
  if (!isFinished(job.card.status)) await accept(review);
  if (job.card.status !== 'completed' || !job.stored.flags.some(({ kind }) => kind === 'recovered'))
    throw errors.conflict(
      'Only a completed job that was recovered after a restore can be marked as already invoiced.',
    );
  markAlreadyInvoiced(job, managerId);
}

const DECISIONS: Record<ReviewInput['decision'], (review: Review) => Promise<void>> = {
  accept,
  dismiss,
  follow_up: followUp,
  already_invoiced: alreadyInvoiced,
};

function isStale(
  { row, held, flags }: JobDraft,
  { seen = held.length, reviewVersion = reviewVersionOf(row) }: ReviewInput,
): boolean {
  // The repeat of an Accept whose reply was lost must not clear the flags that the first one raised.
  const wasDecided = held.length < seen && flags.length > 0;
  return wasDecided || held.length > seen || reviewVersion !== reviewVersionOf(row);
}

export async function reviewJob(
  write: CompanyWrite,
  managerId: string,
  jobId: string,
  input: ReviewInput,
): Promise<void> {
  const { unit, job } = await openJob(write, jobId);
  if (isStale(job, input))
    throw errors.conflict('The work under review has changed since this page was shown. Look at it again.');
  if (!job.row.needsReview) return;

  await DECISIONS[input.decision]({ unit, job, managerId, input });
  const isKept = job.card.status !== 'cancelled' && !job.flags.some(({ kind }) => kind === 'call_out');
  if (isKept && hasUnlistedClient(unit, job)) {
    const { client } = stateOf(unit, job);
    unit.editedClients.set(client.id, { ...client, deleted: false });
  }
  await saveUnitOfWork(unit);
}
