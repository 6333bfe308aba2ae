import { setTimeout as sleep } from 'node:timers/promises';
import {
  claimedJobId,
  isCompletion,
  isRecord,
  jobIdOf,
  readOp,
  refused,
  type OpResult,
  type OutboxOp,
  type Parsed,
  type User,
} from '@jobcard/domain';
import type { CompanyWrite } from '../db/write';
import { shortened } from '../http/input';
import { applyToJob } from '../jobs/applyToJob';
import { everAssigned } from '../jobs/assignees';
import { openCallOuts } from '../jobs/callOuts';
import { checkFieldWork } from '../jobs/consequences';
import { raiseFlags } from '../jobs/flags';
import { keepStrayEdit, predatesRestore, RECOVERED } from '../jobs/recovered';
import { saveUnitOfWork } from '../jobs/save';
import { openUnitOfWork, type JobDraft, type UnitOfWork } from '../jobs/unitOfWork';
import { BYTES_PER_PUSH, FORM_BYTES_PER_PUSH, inParts, jobsWithinBudget } from './pushBudget';
import { loadReceipts, saveReceipts, type Receipts } from './receipts';

type Outcome = Omit<OpResult, 'id'>;

/** An op as it came, with whatever could be made of it. */
export interface Arrival {
  id: string;
  jobId: string | undefined;
  read: Parsed<OutboxOp>;
}

const outcome = (status: 'rejected' | 'retry', code: string, message: string): Outcome => ({
  status,
  error: { code, message },
});
const NO_SUCH_JOB = outcome(
  'rejected',
  'unknown_job',
  'The office has no such job for you. Ask them where this work belongs.',
);
const WAITING = outcome(
  'retry',
  'waiting',
  'This waits for an earlier change to the job that was not accepted.',
);
const BATCH_FULL = outcome(
  'retry',
  'batch_full',
  `A batch can change at most ${BYTES_PER_PUSH / 1e6} MB of cards. Send this again.`,
);

function readSafely(raw: unknown): Parsed<OutboxOp> {
  try {
    return readOp(raw);
  } catch {
    // Such as a value nested too deeply to quote. One op never fails the batch.
    return refused('This change could not be read.');
  }
}

export const readArrival = (raw: unknown): Arrival => ({
  id: isRecord(raw) && typeof raw.id === 'string' ? raw.id : '',
  jobId: claimedJobId(raw),
  read: readSafely(raw),
});

/** Decides one op from a present or past assignee. */
function receive(unit: UnitOfWork<CompanyWrite>, job: JobDraft, op: OutboxOp, userId: string): Outcome {
  const verdict = applyToJob(unit, job, { op, userId, at: unit.scope.at }, 'push');
  if (verdict.status === 'rejected')
    return keepStrayEdit(unit, job, op, userId) ? { status: 'applied' } : verdict;
  const isNews = verdict.status === 'held' || verdict.changed;
  if (isNews && predatesRestore(op, job.row.restoredAt)) raiseFlags(job, [RECOVERED], userId);
  return { status: verdict.status };
}

/** What the earlier ops of a batch mean for its later ones. */
interface Batch {
  user: User;
  completionsWait: boolean;
  failedJobIds: Set<string | undefined>;
  waitingJobIds: Set<string | undefined>;
}

async function applyPart(write: CompanyWrite, batch: Batch, arrivals: Arrival[]): Promise<OpResult[]> {
  const { user, completionsWait, failedJobIds, waitingJobIds } = batch;
  const earlier = await loadReceipts(write.db, user, arrivals);
  const fresh = arrivals.flatMap(({ id, read }) => (read.ok && !earlier.has(id) ? read.value : []));
  const jobIds = await jobsWithinBudget(write, fresh.map(jobIdOf));
  const ops = fresh.filter((op) => jobIds.has(jobIdOf(op)));
  const flagCallOuts = await openCallOuts(write, user, ops);
  const unit = await openUnitOfWork(write, [...jobIds], ops, ops.length > 1 ? FORM_BYTES_PER_PUSH : Infinity);
  flagCallOuts(unit);
  const ownJobIds = await everAssigned(
    write.db,
    user,
    [...unit.jobs.values()].map((job) => job.row),
  );
  const receipts: Receipts = new Map();

  const decide = ({ jobId, read }: Arrival): Outcome => {
    if (waitingJobIds.has(jobId)) return WAITING;
    if (!read.ok) return outcome('rejected', 'invalid_op', shortened(read.message));
    const op = read.value;
    if (!jobIds.has(jobIdOf(op))) return BATCH_FULL;
    const job = unit.jobs.get(jobIdOf(op));
    if (!job || !ownJobIds.has(job.row.id)) return NO_SUCH_JOB;
    if (completionsWait && isCompletion(op) && failedJobIds.has(jobId)) return WAITING;
    return receive(unit, job, op, user.id);
  };

  const results = arrivals.map((arrival): OpResult => {
    const { id, jobId } = arrival;
    const repeated = earlier.get(id) ?? receipts.get(id);
    if (repeated) return { id, status: repeated.status };
    const result = { id, ...decide(arrival) };
    if (result.status === 'rejected') failedJobIds.add(jobId);
    else if (result.status === 'retry') waitingJobIds.add(jobId);
    else receipts.set(id, { status: result.status, jobId: jobId ?? null });
    return result;
  });

  // Judged on the batch's result, so that an entry voided later in it flags nothing.
  await checkFieldWork(unit, write.at);
  await saveUnitOfWork(unit);
  await saveReceipts(write.db, user.id, receipts);
  return results;
}

/** Applies a batch in order. Each op's effects and its id are committed together, or not at all. */
export async function applyBatch(
  inWrite: (work: (write: CompanyWrite) => Promise<OpResult[]>) => Promise<OpResult[]>,
  user: User,
  arrivals: Arrival[],
  completionsWait: boolean,
): Promise<OpResult[]> {
  const batch: Batch = { user, completionsWait, failedJobIds: new Set(), waitingJobIds: new Set() };
  const results: OpResult[][] = [];
  for (const part of inParts(arrivals)) {
    // Long enough for another phone's request, which takes several passes of the event loop.
    if (results.length > 0) await sleep(10);
    results.push(await inWrite((write) => applyPart(write, batch, part)));
  }
  return results.flat();
}
