import {
  jobIdOf,
  LIMITS,
  PROTOCOL,
  resultsOf,
  SYNC_ERRORS,
  type OpResult,
  type OutboxOp,
} from '@jobcard/domain';
import { recordClockJumps } from '../capture/clockCheck';
import type { PushTarget } from '../network/api';
import { blamesContent, SyncFailure } from '../network/failure';
import type { OpEntry, Outcome } from '../storage/entries';
import { nextBatch, sendableIn, type Batch } from './batches';
import type { SyncContext } from './context';
import { pageRequest } from './leanPages';
import { prepareRecovery, takesRecoveredWork } from './restore';

/** A larger batch is a backlog. Its reply is kept short, so that its receipts get through a weak signal. */
const MOST_OPS_BESIDE_PULL = 50;
/** Bounds the data that one sync spends on finding ops that break their batch. */
const BROKEN_BATCHES_PER_SYNC = 40;

/** An op that is sent though it has a receipt was confirmed in an earlier epoch, before a restore. */
const opToSend = ({ op, receipt }: OpEntry, { protocol }: PushTarget): OutboxOp =>
  receipt && takesRecoveredWork(protocol) ? { ...op, recovered: true } : op;

function outcomeOf({ status, error }: OpResult, epoch: string): Outcome {
  if (status === 'applied') return { receipt: { epoch } };
  if (status === 'held') return { receipt: { epoch, held: true } };
  return { failure: { message: error?.message ?? 'The server refused this change.' } };
}

async function sendBatch(
  context: SyncContext,
  target: PushTarget,
  { entries, characters, leavesMore }: Batch,
  deferredJobs: Set<string>,
): Promise<void> {
  const { api, batchPace, phoneReporter, workspace } = context;
  const ops = entries.map((entry) => opToSend(entry, target));
  const withPull = !leavesMore && ops.length <= MOST_OPS_BESIDE_PULL && workspace.cache.isWhole;
  const pull = withPull ? pageRequest(context, entries) : undefined;
  // An earlier page would not show this batch's work.
  context.pageFromPush = undefined;
  context.resumingUpload = false;
  const reply = await batchPace.run(
    characters,
    () => phoneReporter.sendWith((report) => api.push(ops, target, pull?.query, report), ops.length),
    () => (leavesMore ? characters : undefined),
  );

  const results = resultsOf(ops, reply);
  const decided = ops.flatMap((op, at) => {
    const result = results[at];
    if (result && result.status !== 'retry')
      return [{ jobId: jobIdOf(op), id: op.id, outcome: outcomeOf(result, target.epoch) }];
    deferredJobs.add(jobIdOf(op));
    return [];
  });
  await workspace.outbox.note(decided);
  context.report.reached(decided.filter(({ outcome }) => outcome.receipt).length);
  context.opsPerBatch = Math.min(LIMITS.opsPerBatch, Math.ceil(context.opsPerBatch * 1.25));
  context.pageFromPush = reply.pull && pull?.complete(reply.pull);
}

/** Halves the batch until the op that breaks it stands alone, then marks that op as stalled. */
async function narrowDown(
  context: SyncContext,
  { entries }: Batch,
  failure: SyncFailure,
  deferredJobs: Set<string>,
): Promise<void> {
  const [entry] = entries;
  context.opsPerBatch = entries.length > 1 ? Math.floor(entries.length / 2) : LIMITS.opsPerBatch;
  if (!entry || entries.length > 1) return;
  const jobId = jobIdOf(entry.op);
  if (entry.failure) deferredJobs.add(jobId);
  context.workspace.faults.record('Push one change', failure);
  const reason = failure.details.error?.message ?? `It answered ${failure.details.status}.`;
  const outcome: Outcome = {
    failure: { message: `The server could not take this change. ${reason}`, stalled: true },
  };
  await context.workspace.outbox.note([{ jobId, id: entry.op.id, outcome }]);
}

/** The server is not the one that the last pull described: it was restored, or put back to an older release. */
const hasServerChanged = (error: unknown): boolean =>
  error instanceof SyncFailure &&
  [SYNC_ERRORS.staleEpoch, SYNC_ERRORS.newerProtocol].some((code) => code === error.details.error?.code);

async function sendAll(context: SyncContext, target: PushTarget): Promise<void> {
  const { workspace, batchPace } = context;
  // Jobs that must wait for the next sync: nothing of theirs may overtake the op that was not done.
  const deferredJobs = new Set<string>();
  let brokenBatches = 0;
  for (;;) {
    await recordClockJumps(workspace);
    const sendable = sendableIn(workspace, (jobId) => !deferredJobs.has(jobId));
    const batch = nextBatch(sendable, { ops: context.opsPerBatch, characters: batchPace.size });
    if (!batch) break;
    try {
      await sendBatch(context, target, batch, deferredJobs);
    } catch (error) {
      if (!(error instanceof SyncFailure) || !blamesContent(error) || hasServerChanged(error)) throw error;
      if (++brokenBatches > BROKEN_BATCHES_PER_SYNC) throw error;
      await context.api.probe(target.epoch);
      await narrowDown(context, batch, error, deferredJobs);
    }
  }
  if (sendableIn(workspace, (jobId) => deferredJobs.has(jobId)).length > 0) {
    throw new SyncFailure('server', 'The server could not take every change just now.');
  }
}

/** Sends every op that may go. If the server's epoch or protocol is unknown or has changed, the pull learns it. */
export async function push(context: SyncContext): Promise<void> {
  await prepareRecovery(context.workspace);
  const { epoch, protocol } = context.workspace.cache.cursor;
  try {
    if (epoch !== null) await sendAll(context, { epoch, protocol: Math.min(protocol, PROTOCOL) });
  } catch (error) {
    if (!hasServerChanged(error)) throw error;
  }
}
