import { isDeepStrictEqual } from 'node:util';
import { isFinished, type JobDetail } from '@jobcard/domain';
import { isValueOf } from '../work';
import { reviewsOn, rowsOn, type Evidence } from './evidence';

// Check 1, from the server's side: a job holds nothing twice, and nothing that nobody did.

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

/** Nothing is there that nobody saved, such as a change that was refused. */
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

export function checkNothingElse(evidence: Evidence): void {
  for (const job of evidence.jobs.values()) {
    checkNothingDoubled(evidence, job);
    if (!evidence.world.ledger.followUps.has(job.id)) checkNothingInvented(evidence, job);
    checkPlanStands(evidence, job);
  }
}
