import { isDeepStrictEqual } from 'node:util';
import { isFinished, type JobDetail } from '@jobcard/domain';
import { OFFICE, sameAuthor, type Entry } from '../record';
import { carries, isRow, isValueOf, type Row } from '../work';
import { fateOfEdit, isReplaced } from './edits';
import {
  describeEntry,
  isShownAsFailed,
  reviewsOf,
  reviewsOn,
  wasEvictedThenUndone,
  type Evidence,
} from './evidence';

// Check 1: each saved change is on the server once, or shown as failed on its phone.

const rowsOn = (job: JobDetail): { id: string }[] => [...job.timeEntries, ...job.jobProducts, ...job.photos];

function fateOfRow({ world }: Evidence, job: JobDetail, entry: Entry, row: Row): string | undefined {
  const stored: Record<string, unknown> | undefined = rowsOn(job).find(({ id }) => id === row.id);
  if (!stored) return job.voidedIds.includes(row.id) ? 'voided' : undefined;
  const priced = world.record.entryOf('price', row.id)?.work;
  const expected = {
    ...row.values,
    ...(priced?.kind === 'price' &&
      stored.unitPriceCents !== null && { unitPriceCents: priced.unitPriceCents }),
    ...(row.kind === 'timeEntry' && entry.phone !== OFFICE && { userId: entry.userId }),
  };
  return isDeepStrictEqual({ ...stored, ...expected }, stored) ? 'applied' : undefined;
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
function hadCauseToBeHeld({ world: { record } }: Evidence, entry: Entry): boolean {
  const closes = (other: Entry): boolean =>
    other.work.kind === 'completion' && (!sameAuthor(other, entry) || other.order < entry.order);
  return (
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

const repeatedIn = (keys: string[]): string | undefined => keys.find((key, at) => keys.indexOf(key) < at);

function checkNothingDoubled({ world }: Evidence, job: JobDetail): void {
  const doubled = {
    row: repeatedIn(rowsOn(job).map(({ id }) => id)),
    'held op': repeatedIn(reviewsOn(job).map(({ op }) => op.id)),
    'history entry': repeatedIn(
      job.history
        .filter(({ kind, op }) => op && !['accepted', 'dismissed', 'corrected', 'edited'].includes(kind))
        .map(({ kind, op, summary }) => `${kind} ${op?.id} ${summary}`),
    ),
  };
  for (const [what, key] of Object.entries(doubled))
    if (key) world.journal.breach('once', `${world.jobName(job.id)} has the ${what} "${key}" twice.`, job.id);
}

/** The converse: nothing is there that nobody saved, such as a change that was refused. */
function checkNothingInvented({ world: { record, journal } }: Evidence, job: JobDetail): void {
  const works = record.entries.filter(({ jobId }) => jobId === job.id).map(({ work }) => work);
  const idsOf = (...kinds: string[]): string[] =>
    works.flatMap((work) => (kinds.includes(work.kind) && 'id' in work ? work.id : []));
  const known = idsOf('timeEntry', 'jobProduct', 'photo', 'signature');
  const strangers = [...rowsOn(job), ...(job.signature ? [job.signature] : [])].filter(
    ({ id }) => !known.includes(id),
  );
  const unseenTimers = record.unseenTimers.filter(({ jobId }) => jobId === job.id).length;
  const invented = {
    'a row': strangers.some((row) => !('billable' in row)) || strangers.length > unseenTimers,
    'a void': job.voidedIds.some((id) => !idsOf('void').includes(id)),
    'a completion': isFinished(job.status) && !works.some(({ kind }) => kind === 'completion'),
    'a note': job.notes !== '' && !works.some((work) => work.kind === 'edit' && isValueOf(work, job.notes)),
  };
  for (const [what, isInvented] of Object.entries(invented))
    if (isInvented) journal.breach('once', `A job has ${what} that nobody saved.`, job.id);
}

/** No op may undo what only the office writes. */
function checkPlanStands({ world: { record, journal } }: Evidence, job: JobDetail): void {
  const acts = record.officeActs.filter((act) => 'jobId' in act && act.jobId === job.id);
  const plan = acts.reduce(
    (fields, act) => (act.kind === 'plan' ? { ...fields, ...act.fields } : fields),
    {},
  );
  const cancelled = acts.some(({ kind }) => kind === 'cancel');
  const accepted = acts.some(({ kind }) => kind === 'accept');
  const cancelStands = job.status === 'cancelled' || accepted;
  // An accepted card names whoever had it signed.
  const signedBy =
    accepted &&
    isFinished(job.status) &&
    record.entries.some(
      ({ jobId, userId, work }) =>
        jobId === job.id && userId === job.assigneeId && work.kind === 'completion',
    );
  if (
    !isDeepStrictEqual({ ...job, ...plan, ...(signedBy && { assigneeId: job.assigneeId }) }, job) ||
    (cancelled && !cancelStands)
  )
    journal.breach('once', "An edit of the office's was undone.", job.id);
}

export function checkSavedOnce(evidence: Evidence): void {
  for (const entry of evidence.world.record.entries) {
    if (entry.work.kind === 'file') continue;
    if (entry.work.kind === 'completion' && entry.work.opId)
      checkNothingOvertaken(evidence, entry, entry.work.opId);
    if (entry.state === 'shown') checkEntry(evidence, entry);
    else evidence.world.journal.count('outcome', `change ${entry.state}`);
  }
  for (const job of evidence.jobs.values()) {
    checkNothingDoubled(evidence, job);
    if (!evidence.world.ledger.followUps.has(job.id)) checkNothingInvented(evidence, job);
    checkPlanStands(evidence, job);
  }
}
