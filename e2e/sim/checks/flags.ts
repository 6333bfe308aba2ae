import { type JobDetail, type ReviewFlag, type TimeEntry } from '@jobcard/domain';
import { lengthOf } from '../bill';
import { OFFICE } from '../record';
import type { World } from '../world';
import {
  CLOCK_TOLERANCE,
  differencesFrom,
  endedAfterArrival,
  LONGEST_UNFLAGGED,
  summarySignedOn,
} from './billing';

// Check 6: a card needs review only for a cause that the simulation knows of, so an ordinary one never does.

/** The office's entries count as anybody's, since they go to whoever has the job. */
function timeEverOverlapped({ record }: World, job: JobDetail): boolean {
  const spans = [
    ...record.arrivals.flatMap(({ op, userId }) =>
      op.entity === 'timeEntry' && op.op === 'upsert' ? { ...op.payload, id: op.entityId, userId } : [],
    ),
    ...record.entries.flatMap(({ work, jobId, phone }) =>
      work.kind === 'timeEntry' && phone === OFFICE
        ? { ...work.values, id: work.id, jobId, userId: null }
        : [],
    ),
  ];
  return spans
    .filter(({ jobId }) => jobId === job.id)
    .some((a) =>
      spans.some(
        (b) =>
          a.id !== b.id &&
          (a.userId ?? b.userId) === (b.userId ?? a.userId) &&
          a.end &&
          b.end &&
          a.start < b.end &&
          b.start < a.end,
      ),
    );
}

/** The clock of a phone that ran this timer has jumped, or had not been checked against the server's. */
function clockWasInDoubt({ record, handsets }: World, { id }: TimeEntry): boolean {
  const about = record.entries.filter(({ work }) => 'id' in work && work.id === id);
  return handsets
    .filter(({ name }) => about.some(({ phone }) => phone === name))
    .some(
      ({ clockJumps, device }) =>
        clockJumps.some(({ by }) => Math.abs(by) > CLOCK_TOLERANCE) ||
        (device.skew !== 0 && about.some(({ clockError }) => clockError === Infinity)),
    );
}

type Cause = (world: World, job: JobDetail, entry: TimeEntry | undefined) => boolean | undefined;

const differs: Cause = (world, job) => {
  const summary = summarySignedOn(world, job);
  return summary && differencesFrom(summary, job).length > 0;
};

const isCallOut: Cause = ({ record }, job) =>
  record.entries.some(({ jobId, work }) => jobId === job.id && work.kind === 'callOut') ||
  record.restores.some(({ keptJobIds }) => !keptJobIds.includes(job.id));

const CAUSES: Record<ReviewFlag['kind'], Cause> = {
  unsigned_lines: differs,
  signed_difference: differs,
  overlap: timeEverOverlapped,
  long_time: (_world, _job, entry) => entry && lengthOf(entry) > LONGEST_UNFLAGGED,
  future_time: (world, _job, entry) => entry && endedAfterArrival(world, entry),
  clock_jump: (world, _job, entry) => entry && clockWasInDoubt(world, entry),
  open_timer: (_world, _job, entry) => entry?.end === null,
  unpriced: (_world, job) => job.jobProducts.some(({ unitPriceCents }) => unitPriceCents === null),
  other_signature: ({ record }, job) =>
    record.entries.filter(({ jobId, work }) => jobId === job.id && work.kind === 'signature').length > 1,
  call_out: isCallOut,
  recovered: (world, job) =>
    world.record.restores.some(
      ({ diskLost, lostRecords, touchedJobIds, jobIdsInReview, keptJobIds }) =>
        diskLost ||
        lostRecords ||
        [...touchedJobIds, ...jobIdsInReview].includes(job.id) ||
        !keptJobIds.includes(job.id),
    ),
};

export function checkFlags(world: World, job: JobDetail): void {
  const breach = (why: string): void =>
    world.journal.breach('review', `${world.jobName(job.id)} needs review for no cause: ${why}`, job.id);
  if (job.needsReview && job.flags.length + job.heldOps.length === 0)
    breach('it has no flag and no held work.');
  for (const { kind, rowId, message } of job.flags) {
    const entry = job.timeEntries.find(({ id }) => id === rowId);
    if (CAUSES[kind](world, job, entry)) world.journal.count('outcome', `flagged: ${kind}`);
    else breach(message);
  }
}
