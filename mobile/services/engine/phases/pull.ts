import type { ClockMark } from '../editClock';
import { SyncFailure } from '../network/failure';
import type { Workspace } from '../workspace';
import type { SyncContext } from './context';
import { pageRequest, type Page } from './leanPages';
import { keepDecisions, settle, unsettledReceipts, voidReceipts } from './receipts';
import { mayBeRestored, prepareRecovery } from './restore';

const notStored = (workspace: Workspace): SyncFailure => new SyncFailure('phone', workspace.cacheProblem);

async function nextPage(context: SyncContext): Promise<Page> {
  const { api, pagePace, phoneReporter, pageFromPush, workspace } = context;
  context.pageFromPush = undefined;
  if (pageFromPush) return pageFromPush;
  const { query, complete } = pageRequest(context);
  try {
    const page = await pagePace.run(
      pagePace.size,
      () => phoneReporter.sendWith((report) => api.pull(query, report)),
      (page) => (page.more ? Math.min(pagePace.size, JSON.stringify(page).length / 1_000) : undefined),
    );
    return complete(page);
  } catch (error) {
    // A cursor that the server cannot read would otherwise be offered for ever.
    if (error instanceof SyncFailure && error.details.status === 400 && error.details.error)
      workspace.cache.restart();
    throw error;
  }
}

/** Recent work goes again before any of its older cards are taken. */
async function startAgain(
  { workspace, phoneReporter }: SyncContext,
  { epoch, protocol }: Page,
  clock: ClockMark,
): Promise<void> {
  phoneReporter.forget();
  if (epoch === workspace.cache.cursor.epoch) await voidReceipts(workspace);
  workspace.cache.restart({ epoch, protocol, clock, restored: true });
  workspace.changed();
  if (!(await workspace.storeCache())) throw notStored(workspace);
}

/** Brings the cache up to date. True if the sync has more to do because of what it learned. */
export async function pull(context: SyncContext): Promise<boolean> {
  const { workspace, report } = context;
  const { cache, outbox, clock } = workspace;
  await workspace.catalogueReady;
  const before = cache.cursor;
  // A pull that is taken up again began before the latest receipts and changes, so another must follow it.
  const resumed = before.more;
  if (!resumed) context.awaitingPull = unsettledReceipts(workspace);

  let page: Page;
  let stored: boolean;
  try {
    do {
      page = await nextPage(context);
      report.reached(0);
      const mark = clock.setBy(page.serverTime, outbox.lastSeq, page.askedAt);
      if (mayBeRestored(workspace, page)) {
        await startAgain(context, page, mark);
        return true;
      }
      await keepDecisions(workspace, page);
      if (!page.more) await prepareRecovery(workspace);
      cache.take(page, mark);
      report.company(page.company);
      if (page.more) report.progressed();
      workspace.changed();
      stored = await workspace.storeCache();
    } while (page.more);
  } finally {
    cache.publishCatalogue();
  }

  if (!stored && !(await workspace.storeCacheInPlaceOf(context.awaitingPull))) throw notStored(workspace);
  await settle(workspace, context.awaitingPull, page.serverTime);
  context.awaitingPull = new Set();
  const serverIsNew = before.epoch === null || before.restored === true || before.protocol !== page.protocol;
  return resumed || (serverIsNew && outbox.jobs.size > 0) || unsettledReceipts(workspace).size > 0;
}
