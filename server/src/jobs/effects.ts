import { isFinished, stockChanges, type Merged, type ReviewFlag } from '@jobcard/domain';
import { stateOf, type JobDraft, type UnitOfWork } from './unitOfWork';

/** Puts a merge's result on the unit of work, with all that follows from it: the rates and the stock. */
export function takeMerged(unit: UnitOfWork, job: JobDraft, { card, client }: Merged, userId: string): void {
  const before = job.card;
  if (client !== stateOf(unit, job).client) unit.editedClients.set(client.id, client);
  job.card = card;
  if (!isFinished(card.status)) return;

  const completing = !isFinished(before.status);
  if (completing) job.card = { ...card, rates: unit.rates };
  else if (card.jobProducts === before.jobProducts) return;
  const reason = completing ? 'job_use' : 'job_edit';
  for (const change of stockChanges(completing ? [] : before.jobProducts, card.jobProducts)) {
    unit.movements.push({ ...change, reason, jobId: card.id, userId });
  }
}

export function raiseFlag(job: JobDraft, flag: ReviewFlag, userId: string): void {
  job.newFlags.push(flag);
  job.events.push({ kind: 'flagged', userId, summary: flag.message });
}
