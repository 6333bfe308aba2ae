import {
  formatJobNumber,
  formatSpan,
  overlapsAmong,
  type JobCard,
  type TimeEntry,
  type Timestamp,
} from '@jobcard/domain';
import { inChunks, insertAll } from '../db/chunks';
import type { JobDraft, UnitOfWork } from './unitOfWork';

type EndedEntry = TimeEntry & { end: Timestamp };
type NumberedSpan = Omit<EndedEntry, 'billable'> & { jobNumber: string };

/** Years of one person's work. Past it, a batch's overlaps with the oldest stored time are not looked for. */
const SPANS_COMPARED = 20_000;

const endedOn = (card: JobCard): EndedEntry[] =>
  card.timeEntries.filter((entry): entry is EndedEntry => entry.end !== null);

function endedOnlyOn(card: JobCard, other: JobCard): EndedEntry[] {
  if (card.timeEntries === other.timeEntries) return [];
  const otherIds = new Set(endedOn(other).map((entry) => entry.id));
  return endedOn(card).filter((entry) => !otherIds.has(entry.id));
}

/** The entries that this write added to a job, or gave their end. */
export const newTimeOn = (job: JobDraft): EndedEntry[] => endedOnlyOn(job.card, job.stored.card);

export async function saveSpans({ scope: { db, companyId }, jobs }: UnitOfWork): Promise<void> {
  const drafts = [...jobs.values()];
  const voidedIds = drafts.flatMap((job) => endedOnlyOn(job.stored.card, job.card)).map(({ id }) => id);
  await inChunks(voidedIds, (ids) => db.deleteFrom('workedSpans').where('id', 'in', ids).execute());
  const added = drafts.flatMap(newTimeOn).map(({ id, jobId, userId, start, end }) => {
    return { companyId, id, jobId, userId, start, end };
  });
  await insertAll(db, 'workedSpans', added);
}

/** A user's time around these entries, on every job that can still be billed. */
async function spansAround(unit: UnitOfWork, userId: string, entries: EndedEntry[]): Promise<NumberedSpan[]> {
  const moments = entries.flatMap(({ start, end }) => [start, end]).sort();
  const stored = await unit.scope.db
    .selectFrom('workedSpans as span')
    .innerJoin('jobs', (join) =>
      join.onRef('jobs.companyId', '=', 'span.companyId').onRef('jobs.id', '=', 'span.jobId'),
    )
    .select(['span.id', 'jobId', 'userId', 'start', 'end', 'sequence', 'status'])
    .where('userId', '=', userId)
    .where('end', '>', moments[0] ?? '')
    .where('start', '<', moments.at(-1) ?? '')
    .orderBy('end', 'desc')
    .limit(SPANS_COMPARED)
    .execute();
  const elsewhere = stored
    .filter(({ jobId, status }) => !unit.jobs.has(jobId) && status !== 'cancelled')
    .map((span) => ({ ...span, jobNumber: formatJobNumber(span.sequence) }));
  const here = [...unit.jobs.values()]
    .filter(({ card }) => card.status !== 'cancelled')
    .flatMap(({ card }) => endedOn(card).map((span) => ({ ...span, jobNumber: card.number })))
    .filter((span) => span.userId === userId);
  return [...elsewhere, ...here];
}

/** For each job on which this write gave someone time that overlaps other time of theirs, the first case in words. */
export async function findOverlaps(
  unit: UnitOfWork,
): Promise<Map<JobDraft, { userId: string; message: string }>> {
  const found = new Map<JobDraft, { userId: string; message: string }>();
  const added = [...unit.jobs.values()].flatMap(newTimeOn);
  const addedIds = new Set(added.map((entry) => entry.id));
  for (const userId of new Set(added.map((entry) => entry.userId))) {
    const own = added.filter((entry) => entry.userId === userId);
    for (const [span, other] of overlapsAmong(await spansAround(unit, userId, own))) {
      const job = unit.jobs.get(span.jobId);
      if (!job || !addedIds.has(span.id) || found.has(job)) continue;
      const where = other.jobId === span.jobId ? 'this job' : other.jobNumber;
      const [time, otherTime] = [span, other].map(({ start, end }) => formatSpan(start, end));
      found.set(job, {
        userId,
        message: `The time ${time} overlaps the same person's ${otherTime} on ${where}.`,
      });
    }
  }
  return found;
}
