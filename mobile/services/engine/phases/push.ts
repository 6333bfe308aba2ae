import { jobIdOf, LIMITS, SYNC_ERRORS, type OpResult } from '@jobcard/domain';
import { blamesContent, SyncFailure } from '../network/failure';
import { sendableOps, type OpEntry, type Outcome } from '../storage/entries';
import type { SyncContext } from './context';

/** A character is at most three bytes, so this keeps a batch under the server's limit. */
const BATCH_CHARACTERS = LIMITS.batchBytes / 4;
/** A day's work fits. After an hour offline the token has expired, and the first batch has to go twice. */
const FIRST_BATCH = 300;
const SMALLEST_BATCH_AFTER_TIMEOUT = 100;
/** Bounds the data that one sync spends on finding ops that break their batch. */
const BROKEN_BATCHES_PER_SYNC = 40;

function sendableIn(
  { workspace: { outbox } }: SyncContext,
  epoch: string,
  wanted: (jobId: string) => boolean,
): OpEntry[] {
  return [...outbox.jobs].flatMap(([jobId, jobOutbox]) =>
    wanted(jobId) ? sendableOps(jobOutbox, epoch) : [],
  );
}

/** The oldest ops that may go. A stalled op goes last and alone, so that it holds up nothing but its own job. */
function nextBatch(context: SyncContext, epoch: string, putOff: Set<string>, most: number): OpEntry[] {
  const sendable = sendableIn(context, epoch, (jobId) => !putOff.has(jobId)).sort((a, b) => a.seq - b.seq);
  const batch: OpEntry[] = [];
  let characters = 0;
  for (const entry of sendable) {
    if (entry.failure) continue;
    characters += JSON.stringify(entry.op).length;
    if (batch.length > 0 && (batch.length >= most || characters > BATCH_CHARACTERS)) break;
    batch.push(entry);
  }
  return batch.length > 0 ? batch : sendable.slice(0, 1);
}

function outcomeOf({ status, error }: OpResult, epoch: string): Outcome {
  if (status === 'applied') return { receipt: { epoch } };
  if (status === 'held') return { receipt: { epoch, held: true } };
  return { failure: { message: error?.message ?? 'The server refused this change.' } };
}

async function sendBatch(
  context: SyncContext,
  epoch: string,
  batch: OpEntry[],
  putOff: Set<string>,
): Promise<void> {
  const ops = batch.map((entry) => entry.op);
  const results = new Map((await context.api.push(ops, epoch)).map((result) => [result.id, result]));
  const decided = ops.flatMap((op) => {
    const result = results.get(op.id);
    if (result && result.status !== 'retry')
      return [{ jobId: jobIdOf(op), id: op.id, outcome: outcomeOf(result, epoch) }];
    putOff.add(jobIdOf(op));
    return [];
  });
  await context.workspace.outbox.note(decided);
  context.report.reached(decided.filter(({ outcome }) => outcome.receipt).length);
  context.batchSize = Math.min(LIMITS.opsPerBatch, Math.ceil(context.batchSize * 1.25));
}

/** Halves the batch until the op that breaks it stands alone, then marks that op as stalled. */
async function narrowDown(
  context: SyncContext,
  batch: OpEntry[],
  failure: SyncFailure,
  putOff: Set<string>,
): Promise<void> {
  const [entry] = batch;
  context.batchSize = batch.length > 1 ? Math.floor(batch.length / 2) : LIMITS.opsPerBatch;
  if (!entry || batch.length > 1) return;
  const jobId = jobIdOf(entry.op);
  if (entry.failure) putOff.add(jobId);
  const reason = failure.details.error?.message ?? `It answered ${failure.details.status}.`;
  const outcome: Outcome = {
    failure: { message: `The server could not take this change. ${reason}`, stalled: true },
  };
  await context.workspace.outbox.note([{ jobId, id: entry.op.id, outcome }]);
}

async function sendAll(context: SyncContext, epoch: string): Promise<void> {
  // Jobs that must wait for the next sync: nothing of theirs may overtake the op that was not done.
  const putOff = new Set<string>();
  let brokenBatches = 0;
  let most = Math.min(FIRST_BATCH, context.batchSize);
  for (let batch; (batch = nextBatch(context, epoch, putOff, most)).length > 0; most = context.batchSize) {
    try {
      await sendBatch(context, epoch, batch, putOff);
    } catch (error) {
      if (!(error instanceof SyncFailure)) throw error;
      if (error.details.timedOut) {
        context.batchSize = Math.min(
          context.batchSize,
          Math.max(SMALLEST_BATCH_AFTER_TIMEOUT, batch.length >> 1),
        );
      }
      if (!blamesContent(error) || isStaleEpoch(error) || ++brokenBatches > BROKEN_BATCHES_PER_SYNC)
        throw error;
      await context.api.probe(epoch);
      await narrowDown(context, batch, error, putOff);
    }
  }
  if (sendableIn(context, epoch, (jobId) => putOff.has(jobId)).length > 0) {
    throw new SyncFailure('server', 'The server could not take every change just now.');
  }
}

const isStaleEpoch = (error: unknown): boolean =>
  error instanceof SyncFailure && error.details.error?.code === SYNC_ERRORS.staleEpoch;

/** Sends every op that may go. When the epoch is unknown or out of date, the pull that follows learns it. */
export async function push(context: SyncContext): Promise<void> {
  const { epoch } = context.workspace.cache.cursor;
  try {
    if (epoch !== null) await sendAll(context, epoch);
  } catch (error) {
    if (!isStaleEpoch(error)) throw error;
  }
}
