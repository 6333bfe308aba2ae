import type { PullReply, Timestamp } from '@jobcard/domain';
import { SyncFailure } from '../network/failure';
import { entriesOf, entryId, isConfirmed, isSettled } from '../storage/entries';
import { STORAGE_FULL, type Workspace } from '../workspace';
import type { SyncContext } from './context';

const storageFull = (): SyncFailure => new SyncFailure('phone', `${STORAGE_FULL} Free some space.`);

function unsettledReceipts({ outbox, cache }: Workspace): Set<string> {
  const { epoch } = cache.cursor;
  const unsettled = outbox.entries().filter((entry) => isConfirmed(entry, epoch) && !isSettled(entry, epoch));
  return new Set(unsettled.map(entryId));
}

/** The cached cards now hold these entries' effects, so they need no more replaying. */
function settle({ outbox }: Workspace, ids: Set<string>, settledAt: Timestamp): Promise<void> {
  return outbox.note(
    [...outbox.jobs].flatMap(([jobId, jobOutbox]) =>
      entriesOf(jobOutbox).flatMap((entry) => {
        const [id, { receipt }] = [entryId(entry), entry];
        return receipt && ids.has(id) ? [{ jobId, id, outcome: { receipt: { ...receipt, settledAt } } }] : [];
      }),
    ),
  );
}

async function nextPage({ api, workspace: { cache } }: SyncContext): Promise<PullReply> {
  try {
    return await api.pull(cache.cursor.since);
  } catch (error) {
    // A cursor that the server cannot read would otherwise be offered for ever.
    if (error instanceof SyncFailure && error.details.status === 400 && error.details.error) cache.restart();
    throw error;
  }
}

/** Brings the cache up to date. True if the sync has more to do because of what it learned. */
export async function pull(context: SyncContext): Promise<boolean> {
  const { workspace, report } = context;
  const { cache, outbox, clock } = workspace;
  await workspace.catalogueReady;
  const epochBefore = cache.cursor.epoch;
  // A pull that is taken up again began before the latest receipts and changes, so another must follow it.
  const resumed = cache.cursor.more;
  if (!resumed) context.awaitingPull = unsettledReceipts(workspace);

  let page: PullReply;
  let stored: boolean;
  do {
    page = await nextPage(context);
    report.reached(0);
    if (cache.cursor.epoch !== null && page.epoch !== cache.cursor.epoch) {
      // The server was restored. Recent work goes again before any of its older cards are taken.
      cache.restart(page.epoch);
      workspace.changed();
      if (!(await workspace.storeCache())) throw storageFull();
      return true;
    }
    cache.take(page, clock.setBy(page.serverTime, outbox.lastSeq));
    report.company(page.company);
    workspace.changed();
    stored = await workspace.storeCache();
  } while (page.more);

  if (!stored && !(await workspace.storeCacheInPlaceOf(context.awaitingPull))) throw storageFull();
  if (context.awaitingPull.size > 0) await settle(workspace, context.awaitingPull, page.serverTime);
  context.awaitingPull = new Set();
  return resumed || (epochBefore === null && outbox.jobs.size > 0) || unsettledReceipts(workspace).size > 0;
}
