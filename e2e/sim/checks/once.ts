import { isDeepStrictEqual } from 'node:util';
import type { JobDetail } from '@jobcard/domain';
import { OFFICE, sameAuthor, type Entry } from '../record';
import { carries, isRow, type Row } from '../work';
import { fateOfEdit, isReplaced } from './edits';
import {
  describeEntry,
  isShownAsFailed,
  reviewsOf,
  rowsOn,
  wasEvictedThenUndone,
  type Evidence,
} from './evidence';

// Check 1: each saved change is on the server once, or shown as failed on its phone.

function fateOfRow({ world }: Evidence, job: JobDetail, entry: Entry, row: Row): string | undefined {
  const stored: Record<string, unknown> | undefined = rowsOn(job).find(({ id }) => id === row.id);
  if (!stored) return job.voidedIds.includes(row.id) ? 'voided' : undefined;
  const { entries, arrivals } = world.record;
  const { unitPriceCents } = stored;
  const wasPriced = entries.some(({ work }) =>
    isDeepStrictEqual(work, { kind: 'price', id: row.id, unitPriceCents }),
  );
  const expected = {
    ...row.values,
    ...(wasPriced && { unitPriceCents }),
    ...(row.kind === 'timeEntry' && entry.phone !== OFFICE && { userId: entry.userId }),
  };
  if (isDeepStrictEqual({ ...stored, ...expected }, stored)) return 'applied';
  // After a restore, a phone without this row's op may get in first with only what its signed summary said.
  const rebuilt = arrivals.find(
    ({ op }) => op.recovered && op.entityId === row.id && 'description' in op.payload,
  );
  const isBilledAlike = ['quantity', 'unitPriceCents'].every(
    (name) => stored[name] === (expected as typeof stored)[name],
  );
  if (rebuilt && sameAuthor(rebuilt, entry) && isBilledAlike) return 'applied';
  const wasRebuilt = arrivals.some(
    (sent) => sent.op.recovered && sent.op.entityId === row.id && !sameAuthor(sent, entry),
  );
  const isInHistory = job.history.some(({ kind, op }) => kind === 'lost' && op?.entityId === row.id);
  return wasRebuilt && isInHistory ? 'in history' : undefined;
}

/** Where the office can see this work, other than under review. */
function fateOnServer(evidence: Evidence, entry: Entry): string | undefined {
  const { work } = entry;
  const job = evidence.jobs.get(entry.jobId);
  if (work.kind === 'edit') return fateOfEdit(evidence, entry, work);
  if (!job) return undefined;
  if (isRow(work)) return fateOfRow(evidence, job, entry, work);
  const applied = (condition: boolean | undefined): string | undefined => (condition ? 'applied' : undefined);
  switch (work.kind) {
    case 'start':
      // A second Start changes nothing, and neither does one that reaches a finished card.
      return applied(job.startedAt !== null || job.completedAt !== null);
    case 'callOut':
      if (job.history.some(({ kind, detail }) => kind === 'lost' && detail === work.description))
        return 'in history';
      return applied(job.description === work.description);
    case 'price':
      return applied(
        job.jobProducts.every(
          ({ id, unitPriceCents }) => id !== work.id || unitPriceCents === work.unitPriceCents,
        ),
      );
    case 'stamp':
      return applied(job[`${work.moment}Lat`] !== null);
    case 'stop':
      return applied(
        job.voidedIds.includes(work.id) || job.timeEntries.some(({ id, end }) => id === work.id && end),
      );
    case 'void':
      return applied(job.voidedIds.includes(work.id) && !rowsOn(job).some(({ id }) => id === work.id));
    case 'signature':
      if (job.history.some(({ kind, summary }) => kind === 'lost' && summary.includes(work.signerName)))
        return 'in history';
      return applied(job.signature?.id === work.id && job.signature.signerName === work.signerName);
    default:
      return applied(job.completedAt !== null);
  }
}

/** Work is held only when the job was closed to its author, and never by that author's own later completion. */
function hadCauseToBeHeld({ world: { record, ledger } }: Evidence, entry: Entry): boolean {
  const closes = (other: Entry): boolean =>
    other.work.kind === 'completion' && (!sameAuthor(other, entry) || other.order < entry.order);
  return (
    ledger.followUps.has(entry.jobId) ||
    record.wasReassigned(entry.jobId) ||
    record.officeActs.some((act) => act.kind === 'cancel' && act.jobId === entry.jobId) ||
    record.entries.some((other) => other.jobId === entry.jobId && closes(other))
  );
}

function checkEntry(evidence: Evidence, entry: Entry): void {
  const { journal } = evidence.world;
  const breach = (problem: string): void =>
    journal.breach('once', `${describeEntry(evidence, entry)} ${problem}.`, entry.jobId);
  const reviews = reviewsOf(evidence, entry);
  if (reviews.some(({ userId }) => userId !== entry.userId)) breach("arrived as somebody else's");
  if (reviews.length > 0 && !isReplaced(evidence, entry) && !hadCauseToBeHeld(evidence, entry))
    breach('was held, though nobody else had closed the job');

  const fate =
    reviews.find(({ state }) => state !== 'accepted')?.state ??
    (isShownAsFailed(evidence, entry) ? 'shown as failed' : fateOnServer(evidence, entry)) ??
    (wasEvictedThenUndone(evidence, entry) ? 'evicted before a restore' : undefined);
  if (!fate)
    breach(
      `was shown as saved, and is ${entry.work.kind === 'edit' ? 'missing, or wrongly overwritten' : 'missing'}`,
    );
  else if (entry.phone !== OFFICE) journal.count('outcome', `change ${fate}`);
}

/** A completion never goes ahead of an earlier change to its job, nor past one that has failed. */
function checkNothingOvertaken(evidence: Evidence, completion: Entry, opId: string): void {
  const { record, journal } = evidence.world;
  const standing = record.arrivals.filter(
    ({ undone, damaged, status }) => !undone && !damaged && status !== 'retry',
  );
  // After a restore, all that names a job which the backup lacks is rejected together.
  const judged = standing.find(
    ({ op, status }) => op.id === opId && (status !== 'rejected' || record.restores.length === 0),
  );
  if (!judged) return;
  const before = standing.filter(({ order, status }) => order < judged.order && status !== 'rejected');
  const overtaken = record.entries.find(
    (entry) =>
      entry.jobId === completion.jobId &&
      entry.order < completion.order &&
      entry.state === 'shown' &&
      sameAuthor(entry, completion) &&
      entry.work.kind !== 'file' &&
      !before.some(({ op }) => carries(op, entry.jobId, entry.work)) &&
      !isReplaced(evidence, entry) &&
      !wasEvictedThenUndone(evidence, entry),
  );
  if (overtaken)
    journal.breach('once', `A completion overtook ${describeEntry(evidence, overtaken)}.`, completion.jobId);
}

export function checkSavedOnce(evidence: Evidence): void {
  for (const entry of evidence.world.record.entries) {
    if (entry.work.kind === 'file') continue;
    if (entry.work.kind === 'completion' && entry.work.opId)
      checkNothingOvertaken(evidence, entry, entry.work.opId);
    if (entry.state === 'shown') checkEntry(evidence, entry);
    else evidence.world.journal.count('outcome', `change ${entry.state}`);
  }
}
