import { jobIdOf } from '@jobcard/domain';
import type { OutboxItem } from '../../../mobile/types/phone';
import type { Handset } from '../handset';
import { OFFICE, sameAuthor, type Arrival, type Entry } from '../record';
import { completes } from '../work';
import type { World } from '../world';
import {
  describeEntry,
  isShownAsFailed,
  lostItsOpening,
  waitsBehindFailure,
  wasEvictedThenUndone,
  type Evidence,
} from './evidence';

// Check 2: every outbox drains with no user action, and every file's bytes match.

export const undrained = (items: OutboxItem[]): OutboxItem[] =>
  items.filter(
    (item) => item.state !== 'failed' && item.state !== 'held' && !waitsBehindFailure(item, items),
  );

/** Only an answer with an error status may stall a change. A link that drops or stays silent never does. */
export function checkStalls({ journal, record }: World, { signedIn, app, line, name }: Handset): void {
  for (const item of signedIn ? app.view().jobs.flatMap(({ outbox }) => outbox) : []) {
    // A half-written signature is mended from its copy, and that takes room.
    if (item.kind === 'file' && record.ranShortAt.has(name) && record.tornSignatures.has(item.id)) continue;
    if (item.state === 'stalled' && !line.refused.has(item.kind === 'op' ? item.id : item.jobId))
      journal.breach('drains', `"${item.summary}" stalled, though nothing had refused it.`, item.jobId);
  }
}

/** Failing everything would also empty an outbox, so each failure must have a cause. */
function hadCauseToFail({ world, jobs }: Evidence, item: OutboxItem): boolean {
  const { record } = world;
  // The file itself, or all that could have brought its job back.
  const isNeeded = ({ jobId, work }: Entry): boolean =>
    work.kind === 'file' ? work.id === item.id : jobId === item.jobId && !jobs.has(jobId);
  const wasEvicted = (entry: Entry): boolean => isNeeded(entry) && wasEvictedThenUndone({ world }, entry);
  if (item.kind === 'file') return record.lostFiles.has(item.id) || record.entries.some(wasEvicted);
  return record.arrivals.some(({ op, status }) => op.id === item.id && status === 'rejected');
}

/** The phone refuses at capture whatever the server would, unless the card has since changed under it. */
function hadCauseToBeRejected(evidence: Evidence, arrival: Arrival): boolean {
  const { record } = evidence.world;
  if (arrival.damaged) return true;
  const jobId = jobIdOf(arrival.op);
  // Work that follows a refused or discarded call-out has no job to go to.
  if (lostItsOpening(record, { ...arrival, jobId })) return true;
  // Work that is saved during a push can go just ahead of its job's recovery, and is then sent again.
  const isLater = (other: Arrival): boolean => other.order > arrival.order && other.status !== 'rejected';
  const recovery = record.arrivals.find(
    (other) => isLater(other) && other.op.entityId === jobId && 'recovered' in other.op.payload,
  );
  if (
    recovery &&
    record.arrivals.some(
      (other) => other.op.id === arrival.op.id && isLater(other) && other.at === recovery.at,
    )
  )
    return true;
  const namesForm = arrival.op.entity === 'formResponse' || 'templateVersions' in arrival.op.payload;
  // Nobody can supply a form version that the backup and the phone's cache have both lost.
  if (namesForm)
    return record.lostCaches.has(arrival.phone) && record.restores.some(({ lostRecords }) => lostRecords);
  const plans = record.officeActs.flatMap((act) =>
    act.kind === 'plan' && act.jobId === jobId ? act.fields : [],
  );
  // What the office adds can never be why a card is incomplete, even once a restore has taken it away.
  const isDisturbance = (entry: Entry): boolean =>
    sameAuthor(entry, arrival)
      ? entry.state === 'given up' || wasEvictedThenUndone(evidence, entry)
      : entry.phone !== OFFICE || entry.work.kind === 'void';
  const disturbed =
    record.entries.some((entry) => entry.jobId === jobId && isDisturbance(entry)) ||
    record.wasReassigned(jobId) ||
    plans.some(({ templateIds, description }) => templateIds && !description);
  return completes(arrival.op) && disturbed;
}

export function checkOutboxes(evidence: Evidence): void {
  const { journal, record } = evidence.world;
  for (const { phone, items } of evidence.outboxes) {
    for (const { summary, state, jobId } of undrained(items))
      journal.breach('drains', `"${summary}" is still ${state} on ${phone}.`, jobId);
    for (const { id, summary, jobId } of items.filter(({ state }) => state === 'held')) {
      if (!evidence.jobs.get(jobId)?.heldOps.some((op) => op.id === id))
        journal.breach(
          'drains',
          `"${summary}" shows as sent for review, and the office has no such work.`,
          jobId,
        );
    }
    for (const item of items.filter(({ state }) => state === 'failed')) {
      if (!item.lastError || !hadCauseToFail(evidence, item))
        journal.breach('drains', `"${item.summary}" failed without cause: ${item.lastError}`, item.jobId);
    }
  }
  for (const arrival of record.arrivals.filter(({ status, undone }) => status === 'rejected' && !undone)) {
    if (!hadCauseToBeRejected(evidence, arrival))
      journal.breach(
        'drains',
        `A sound ${arrival.op.entity} op was rejected: ${arrival.reason}`,
        jobIdOf(arrival.op),
      );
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
