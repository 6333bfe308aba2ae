import {
  describeChange,
  isOpen,
  jobOpenedBy,
  readOp,
  type Change,
  type JobProduct,
  type SummaryTime,
} from '@jobcard/domain';
import { isRefused, type OpEntry } from '../storage/entries';
import type { Workspace } from '../workspace';
import { recoveredJob, summaryIn } from './recoveredJob';

type Line = Pick<JobProduct, 'id' | 'quantity' | 'unitPriceCents'> & Partial<JobProduct>;

const timeChange = (jobId: string, { id, start, end, billable }: SummaryTime): Change => ({
  entity: 'timeEntry',
  entityId: id,
  op: 'upsert',
  payload: { jobId, start, end, billable },
});

function lineChange(jobId: string, line: Line): Change {
  const { id, productId, storeId, description = '', quantity, unitPriceCents } = line;
  const row = { entity: 'jobProduct', entityId: id, op: 'upsert' } as const;
  return productId && storeId && unitPriceCents !== null
    ? { ...row, payload: { jobId, productId, storeId, quantity, unitPriceCents } }
    : { ...row, payload: { jobId, description, quantity, unitPriceCents } };
}

/**
 * The rows that the client has signed for, or is about to, and that none of this phone's ops would
 * bring back: those that the office added. The server rejects a completion that lacks one.
 */
function rowsWithoutOps({ cache, userId }: Workspace, jobId: string, ops: OpEntry[]): Change[] {
  const card = cache.jobs.get(jobId)?.card;
  const open = card && isOpen(card.status) ? card : undefined;
  const signed = summaryIn(ops);
  const time =
    signed?.timeEntries ??
    open?.timeEntries.flatMap(({ end, ...entry }) =>
      end !== null && entry.userId === userId ? { ...entry, end } : [],
    );
  const lines: Line[] | undefined =
    signed?.lines.map(
      (line) => card?.jobProducts.find(({ id }) => id === line.id) ?? { ...line, description: line.name },
    ) ?? open?.jobProducts;
  const sentIds = new Set(ops.map(({ op }) => op.entityId));
  return [
    ...(time ?? []).map((entry) => timeChange(jobId, entry)),
    ...(lines ?? []).map((line) => lineChange(jobId, line)),
  ].filter(({ entityId }) => !sentIds.has(entityId));
}

function recoverJob(workspace: Workspace, jobId: string): void {
  const { outbox, views, userId, ports } = workspace;
  const stored = outbox.of(jobId);
  const [first, ...rest] = stored.ops;
  if (!first) return;
  const entryFor = (change: Change): OpEntry[] => {
    const read = readOp({ id: ports.newId(), recovered: true, ...change });
    const summary = describeChange(change, undefined, views.naming);
    return read.ok ? [{ op: read.value, seq: first.seq, savedAt: first.savedAt, summary }] : [];
  };

  const rows = rowsWithoutOps(workspace, jobId, stored.ops).flatMap(entryFor);
  const [job] = entryFor(recoveredJob(workspace, jobId, [first, ...rest, ...rows]));
  if (!job || (rows.length === 0 && JSON.stringify(job.op.payload) === JSON.stringify(first.op.payload)))
    return;
  const work = jobOpenedBy(first.op, userId)?.recovered ? rest : stored.ops;
  // What was refused may have been refused for want of these very records.
  const retried = work.map((entry) => (isRefused(entry) ? { ...entry, failure: undefined } : entry));
  outbox.amend(jobId, { ...stored, ops: [job, ...rows, ...retried] });
}

/**
 * A restored server may lack a job, or something that its work names. This puts what the phone knows of
 * them ahead of each job's ops. Call it before a full pull drops that knowledge. Repeating it is harmless.
 */
export async function addRecoveryOps(workspace: Workspace): Promise<void> {
  const { outbox } = workspace;
  for (const jobId of [...outbox.jobs.keys()])
    await outbox.mutex.runExclusive(() => recoverJob(workspace, jobId));
  // A full phone cannot store them yet, and sends them all the same.
  await outbox.flush();
}
