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
import { everAssigned } from '../jobs/assignees';
import { raiseFlag } from '../jobs/effects';
import { saveUnitOfWork } from '../jobs/save';
import { findOverlaps } from '../jobs/spans';
import { openUnitOfWork } from '../jobs/unitOfWork';
import { noteSync } from './lastSync';
import { loadReceipts, saveReceipts, type Receipts } from './receipts';
import { receiveOp, rejected, type Outcome } from './receiveOp';

/** An op as it came, with whatever could be made of it. */
export interface Arrival {
  id: string;
  jobId: string | undefined;
  read: Parsed<OutboxOp>;
}

const NO_SUCH_JOB = rejected(
  'unknown_job',
  'The office has no such job for you. Ask them where this work belongs.',
);
const WAITING: Outcome = {
  status: 'retry',
  error: { code: 'waiting', message: 'This waits for an earlier change to the job that was not accepted.' },
};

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

/** Applies a batch in order. Its effects and its op ids are committed together, or not at all. */
export async function push(
  write: CompanyWrite,
  user: User,
  arrivals: Arrival[],
  completionsWait: boolean,
): Promise<OpResult[]> {
  const earlier = await loadReceipts(
    write.db,
    user.id,
    arrivals.map(({ id }) => id),
  );
  const ops = arrivals.flatMap(({ id, read }) => (read.ok && !earlier.has(id) ? read.value : []));
  const unit = await openUnitOfWork(write, ops.map(jobIdOf), ops);
  const ownJobIds = await everAssigned(
    write.db,
    user,
    [...unit.jobs.values()].map((job) => job.row),
  );
  const receipts: Receipts = new Map();
  const failedJobIds = new Set<string | undefined>();
  const waitingJobIds = new Set<string | undefined>();

  const decide = ({ jobId, read }: Arrival): Outcome => {
    if (waitingJobIds.has(jobId)) return WAITING;
    if (!read.ok) return rejected('invalid_op', shortened(read.message));
    const op = read.value;
    const job = unit.jobs.get(jobIdOf(op));
    if (!job || !ownJobIds.has(job.row.id)) return NO_SUCH_JOB;
    if (completionsWait && isCompletion(op) && failedJobIds.has(jobId)) return WAITING;
    return receiveOp(unit, job, op, user.id);
  };

  const results = arrivals.map((arrival): OpResult => {
    const { id, jobId } = arrival;
    const repeated = earlier.get(id) ?? receipts.get(id);
    if (repeated) return { id, status: repeated };
    const outcome = decide(arrival);
    if (outcome.status === 'rejected') failedJobIds.add(jobId);
    else if (outcome.status === 'retry') waitingJobIds.add(jobId);
    else receipts.set(id, outcome.status);
    return { id, ...outcome };
  });

  // Judged on the batch's result, so that an entry voided later in it flags nothing.
  for (const [job, message] of await findOverlaps(unit, user.id)) {
    raiseFlag(job, { kind: 'overlap', message }, user.id);
  }
  await saveUnitOfWork(unit);
  await saveReceipts(write.db, user.id, receipts);
  await noteSync(write.db, user.id, write.now);
  return results;
}
