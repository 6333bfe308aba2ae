import { formatJobNumber, formatSpan, type JobCard, type Timestamp } from '@jobcard/domain';
import { inChunks, insertAll } from '../db/chunks';
import type { JobDraft, UnitOfWork } from './unitOfWork';

interface WorkedSpan {
  id: string;
  jobId: string;
  userId: string;
  start: Timestamp;
  end: Timestamp;
}

const spansOn = (card: JobCard): WorkedSpan[] =>
  card.timeEntries.flatMap(({ id, jobId, userId, start, end }) =>
    end === null ? [] : { id, jobId, userId, start, end },
  );

function spansOnlyOn(card: JobCard, other: JobCard): WorkedSpan[] {
  if (card.timeEntries === other.timeEntries) return [];
  const otherIds = new Set(spansOn(other).map((span) => span.id));
  return spansOn(card).filter((span) => !otherIds.has(span.id));
}

const addedSpans = ({ jobs }: UnitOfWork): WorkedSpan[] =>
  [...jobs.values()].flatMap((job) => spansOnlyOn(job.card, job.storedCard));

export async function saveSpans(unit: UnitOfWork): Promise<void> {
  const { db, companyId } = unit.write;
  const voided = [...unit.jobs.values()].flatMap((job) => spansOnlyOn(job.storedCard, job.card));
  await inChunks(
    voided.map((span) => span.id),
    (ids) => db.deleteFrom('workedSpans').where('id', 'in', ids).execute(),
  );
  await insertAll(
    db,
    'workedSpans',
    addedSpans(unit).map((span) => ({ ...span, companyId })),
  );
}

type NumberedSpan = WorkedSpan & { jobNumber: string };

/** A user's time around these spans, on every job that can still be billed, in order. */
async function spansAround(unit: UnitOfWork, userId: string, spans: WorkedSpan[]): Promise<NumberedSpan[]> {
  const moments = spans.flatMap(({ start, end }) => [start, end]).sort();
  const stored = await unit.write.db
    .selectFrom('workedSpans as span')
    .innerJoin('jobs', (join) =>
      join.onRef('jobs.companyId', '=', 'span.companyId').onRef('jobs.id', '=', 'span.jobId'),
    )
    .select(['span.id', 'jobId', 'userId', 'start', 'end', 'sequence', 'status'])
    .where('userId', '=', userId)
    .where('end', '>', moments[0] ?? '')
    .where('start', '<', moments.at(-1) ?? '')
    .execute();
  const elsewhere = stored
    .filter(({ jobId, status }) => !unit.jobs.has(jobId) && status !== 'cancelled')
    .map((span) => ({ ...span, jobNumber: formatJobNumber(span.sequence) }));
  const here = [...unit.jobs.values()]
    .filter(({ card }) => card.status !== 'cancelled')
    .flatMap(({ card }) => spansOn(card).map((span) => ({ ...span, jobNumber: card.number })))
    .filter((span) => span.userId === userId);
  const order = (span: WorkedSpan): string => span.start + span.id;
  return [...elsewhere, ...here].sort((a, b) => (order(a) < order(b) ? -1 : 1));
}

/** For each job on which this write gave the user time that overlaps other time of theirs, the first case in words. */
export async function findOverlaps(unit: UnitOfWork, userId: string): Promise<Map<JobDraft, string>> {
  const found = new Map<JobDraft, string>();
  const added = addedSpans(unit).filter((span) => span.userId === userId);
  if (added.length === 0) return found;
  const addedIds = new Set(added.map((span) => span.id));

  const report = (span: NumberedSpan, other: NumberedSpan): void => {
    const job = unit.jobs.get(span.jobId);
    if (!job || !addedIds.has(span.id) || found.has(job)) return;
    const where = other.jobId === span.jobId ? 'this job' : other.jobNumber;
    const [time, otherTime] = [span, other].map(({ start, end }) => formatSpan(start, end));
    found.set(job, `The time ${time} overlaps the same person's ${otherTime} on ${where}.`);
  };
  let endsLast: NumberedSpan | undefined;
  for (const span of await spansAround(unit, userId, added)) {
    if (endsLast && span.start < endsLast.end) {
      report(span, endsLast);
      report(endsLast, span);
    }
    if (!endsLast || span.end > endsLast.end) endsLast = span;
  }
  return found;
}
