import type { PulledDecision, Timestamp } from '@jobcard/domain';
import { SyncFailure } from '../network/failure';
import { entriesOf, entryId, isConfirmed, isSettled, type Receipt } from '../storage/entries';
import type { Workspace } from '../workspace';
import type { SyncContext } from './context';
import { pageRequest, type Page } from './leanPages';
import { prepareRecovery } from './restore';

const notStored = (workspace: Workspace): SyncFailure => new SyncFailure('phone', workspace.cacheProblem);

function unsettledReceipts({ outbox, cache }: Workspace): Set<string> {
  const { epoch } = cache.cursor;
  const unsettled = outbox.entries().filter((entry) => isConfirmed(entry, epoch) && !isSettled(entry, epoch));
  return new Set(unsettled.map(entryId));
}

function addToReceipts(
  { outbox }: Workspace,
  fieldsFor: (entryId: string) => Partial<Receipt> | undefined,
): Promise<void> {
  return outbox.note(
    [...outbox.jobs].flatMap(([jobId, jobOutbox]) =>
      entriesOf(jobOutbox).flatMap((entry) => {
        const [id, { receipt }] = [entryId(entry), entry];
        const fields = fieldsFor(id);
        return receipt && fields ? [{ jobId, id, outcome: { receipt: { ...receipt, ...fields } } }] : [];
      }),
    ),
  );
}

/** The cached cards now hold these entries' effects, so they need no more replaying. */
const settle = (workspace: Workspace, ids: Set<string>, settledAt: Timestamp): Promise<void> =>
  addToReceipts(workspace, (id) => (ids.has(id) ? { settledAt } : undefined));

/** Stored before the cursor, since the server tells each decision once. */
async function keepDecisions(workspace: Workspace, decisions: PulledDecision[]): Promise<void> {
  const byOp = new Map(decisions.flatMap(({ decision, opIds }) => opIds.map((id) => [id, { decision }])));
  await addToReceipts(workspace, (id) => byOp.get(id));
  await workspace.outbox.flush();
}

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

/** The server was restored. Recent work goes again before any of its older cards are taken. */
async function enterEpoch(
  { workspace, phoneReporter }: SyncContext,
  { epoch, protocol }: Page,
): Promise<void> {
  phoneReporter.forget();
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
      if (cache.cursor.epoch !== null && page.epoch !== cache.cursor.epoch) {
        await enterEpoch(context, page);
        return true;
      }
      const mark = clock.setBy(page.serverTime, outbox.lastSeq, page.askedAt);
      if (page.decisions?.length) await keepDecisions(workspace, page.decisions);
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
  if (context.awaitingPull.size > 0) await settle(workspace, context.awaitingPull, page.serverTime);
  context.awaitingPull = new Set();
  const serverIsNew = before.epoch === null || before.restored === true || before.protocol !== page.protocol;
  return resumed || (serverIsNew && outbox.jobs.size > 0) || unsettledReceipts(workspace).size > 0;
}
