import { isCompletion, jobIdOf } from '@jobcard/domain';
import type { OutboxItem } from '../../../mobile/types/phone';
import { sameAuthor, type Arrival } from '../record';
import {
  describeEntry,
  isShownAsFailed,
  waitsBehindFailure,
  wasEvictedThenUndone,
  type Evidence,
} from './evidence';

// Check 2: every outbox drains with no user action, and every file's bytes match.

export const undrained = (items: OutboxItem[]): OutboxItem[] =>
  items.filter(
    (item) => item.state !== 'failed' && item.state !== 'held' && !waitsBehindFailure(item, items),
  );

/** Failing everything would also empty an outbox, so each failure must have a cause. */
function hadCauseToFail({ world: { record } }: Evidence, item: OutboxItem): boolean {
  if (item.kind === 'file') return record.lostFiles.has(item.id) || record.restores > 0;
  return record.arrivals.some(({ op, status }) => op.id === item.id && status === 'rejected');
}

/** The phone refuses at capture whatever the server would, unless the card has since changed under it. */
function hadCauseToBeRejected({ world: { record } }: Evidence, arrival: Arrival): boolean {
  if (arrival.damaged || record.restores > 0) return true;
  const jobId = jobIdOf(arrival.op);
  const disturbed =
    record.entries.some(
      (entry) => entry.jobId === jobId && (!sameAuthor(entry, arrival) || entry.state === 'given up'),
    ) ||
    record.officeActs.some((act) => 'jobId' in act && act.jobId === jobId && act.kind === 'reassign') ||
    record.officeActs.filter((act) => act.kind === 'plan' && act.jobId === jobId && act.fields.templateIds)
      .length > 1;
  return isCompletion(arrival.op) && disturbed;
}

export function checkOutboxes(evidence: Evidence): void {
  const { journal, record } = evidence.world;
  for (const { phone, items } of evidence.outboxes) {
    for (const { summary, state, jobId } of undrained(items))
      journal.breach('drains', `"${summary}" is still ${state} on ${phone}.`, jobId);
    for (const item of items.filter(({ state }) => state === 'failed')) {
      if (!item.lastError || !hadCauseToFail(evidence, item))
        journal.breach('drains', `"${item.summary}" failed without cause: ${item.lastError}`, item.jobId);
    }
  }
  for (const arrival of record.arrivals.filter(({ status }) => status === 'rejected')) {
    if (!hadCauseToBeRejected(evidence, arrival))
      journal.breach('drains', `A sound ${arrival.op.entity} op was rejected.`, jobIdOf(arrival.op));
  }
}

export async function checkFiles(evidence: Evidence): Promise<void> {
  const { journal, office, record } = evidence.world;
  for (const entry of record.entries) {
    const { work, jobId } = entry;
    if (work.kind !== 'file' || entry.state !== 'shown') continue;
    const job = evidence.jobs.get(jobId);
    const photo = job?.photos.find(({ id }) => id === work.id);
    const signature = job?.signature?.id === work.id ? job.signature : undefined;
    // An image that is on no card is filed under its own id.
    const key = photo ? photo.remoteKey : signature ? signature.imageKey : work.id;
    const stored = await office.send('GET', `/media/${key}`);
    if (stored.statusCode === 200 && stored.rawPayload.equals(work.bytes))
      journal.count('outcome', 'file matches');
    else if (stored.statusCode === 404 && isShownAsFailed(evidence, entry))
      journal.count('outcome', 'file shown as failed');
    else if (wasEvictedThenUndone(evidence, entry)) journal.count('outcome', 'file evicted before a restore');
    else
      journal.breach(
        'drains',
        `The office cannot see ${describeEntry(evidence, entry)} as it was taken.`,
        jobId,
      );
  }
}
