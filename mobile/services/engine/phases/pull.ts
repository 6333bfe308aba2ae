import { SyncFailure } from '../network/failure';
import type { KnownServer } from '../storage/entries';
import type { Workspace } from '../workspace';
import type { SyncContext } from './context';
import { pageRequest, type Page } from './leanPages';
import { keepDecisions, settle, unsettledReceipts, voidReceipts } from './receipts';
import { prepareRecovery } from './restore';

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
      (page) => (page.more ? JSON.stringify(page).length / 1_000 : undefined),
    );
    return complete(page);
  } catch (error) {
    // A cursor that the server cannot read would otherwise be offered for ever.
    if (error instanceof SyncFailure && error.details.status === 400 && error.details.error)
      workspace.cache.restart();
    throw error;
  }
}

/** No release opens a later one's data, so an older protocol means older data, even from a copy that kept its epoch. */
const wasRestored = (known: KnownServer, { epoch, protocol }: Page): boolean =>
  known.epoch !== null && (epoch !== known.epoch || protocol < known.protocol);

/** Recent work goes again before any of its older cards are taken. */
async function startAgain(
  { workspace, phoneReporter }: SyncContext,
  { epoch, protocol }: Page,
): Promise<void> {
  phoneReporter.forget();
  if (epoch === workspace.cache.cursor.epoch) await voidReceipts(workspace);
  workspace.cache.restart({ epoch, protocol, restored: true });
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
      if (wasRestored(cache.cursor, page)) {
        await startAgain(context, page);
        return true;
      }
      const mark = clock.setBy(page.serverTime, outbox.lastSeq, page.askedAt);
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
