import type { PullReply, Timestamp } from '@jobcard/domain';
import { entriesOf, entryId, isConfirmed, isSettled, type Receipt } from '../storage/entries';
import type { Workspace } from '../workspace';

export function unsettledReceipts({ outbox, cache }: Workspace): Set<string> {
  const { epoch } = cache.cursor;
  const unsettled = outbox.entries().filter((entry) => isConfirmed(entry, epoch) && !isSettled(entry, epoch));
  return new Set(unsettled.map(entryId));
}

function reviseReceipts(
  { outbox }: Workspace,
  revise: (entryId: string, receipt: Receipt | undefined) => Receipt | undefined,
): Promise<void> {
  return outbox.note(
    [...outbox.jobs].flatMap(([jobId, jobOutbox]) =>
      entriesOf(jobOutbox).flatMap((entry) => {
        const id = entryId(entry);
        const receipt = revise(id, entry.receipt);
        return receipt ? [{ jobId, id, outcome: { receipt } }] : [];
      }),
    ),
  );
}

/** The cached cards now hold these entries' effects, so they need no more replaying. */
export async function settle(workspace: Workspace, ids: Set<string>, settledAt: Timestamp): Promise<void> {
  if (ids.size === 0) return;
  await reviseReceipts(workspace, (id, receipt) =>
    receipt && ids.has(id) ? { ...receipt, settledAt } : undefined,
  );
}

/**
 * Stored before the cursor, since the server tells each decision once. A decision is a receipt too,
 * for an op whose own was lost on the way.
 */
export async function keepDecisions(
  workspace: Workspace,
  { epoch, decisions = [] }: PullReply,
): Promise<void> {
  if (decisions.length === 0) return;
  const byOp = new Map(decisions.flatMap(({ decision, opIds }) => opIds.map((id) => [id, decision])));
  await reviseReceipts(workspace, (id, receipt) => {
    const decision = byOp.get(id);
    return decision && { ...(receipt?.epoch === epoch && receipt), epoch, held: true, decision };
  });
  await workspace.outbox.flush();
}

/** Makes all confirmed work wait again, as a new epoch does. */
export async function voidReceipts(workspace: Workspace): Promise<void> {
  await reviseReceipts(workspace, (_id, receipt) => receipt && { epoch: 'void' });
  await workspace.outbox.flush();
}
