import {
  CHECKSUMS_PER_PULL,
  headingChecksum,
  PAGE_KB,
  recordChecksum,
  type Client,
  type JobCard,
  type LeanPage,
  type LeanQuery,
  type PullReply,
} from '@jobcard/domain';
import { strangeAnswer } from '../network/failure';
import type { OpEntry } from '../storage/entries';
import type { SyncContext } from './context';
import { expectedRecords } from './expected';

/** In kB of JSON, which zips to about a quarter. */
export const PAGE_SIZES = { ...PAGE_KB, strong: 60 };

/** A request for the next page, and the way to make its lean reply whole. */
export interface PageRequest {
  query: LeanQuery;
  complete(page: LeanPage): Page;
}

export interface Page extends PullReply {
  protocol: number;
  /** The corrected time when it was asked for. */
  askedAt: number;
}

const isCard = (record: JobCard | Client): record is JobCard => 'clientId' in record;

function withStockApart({
  products = [],
  stockLevels = [],
}: LeanPage): Pick<Page, 'products' | 'stockLevels'> {
  const levels = [...stockLevels];
  const bare = products.map(({ onHand, ...product }) => {
    for (const [storeId, quantity] of Object.entries(onHand ?? {}))
      levels.push({ storeId, productId: product.id, quantity });
    return product;
  });
  return { products: bare, stockLevels: levels };
}

/** `sending` are the ops that travel with the request, and so will be applied before the page is read. */
export function pageRequest(context: SyncContext, sending: OpEntry[] = []): PageRequest {
  const { workspace, pagePace } = context;
  const { cursor } = workspace.cache;
  const heading = cursor.epoch && {
    epoch: cursor.epoch,
    protocol: cursor.protocol,
    company: context.company(),
  };
  const expected =
    cursor.since === null ? [] : expectedRecords(context, sending).slice(0, CHECKSUMS_PER_PULL - 1);
  const askedAt = workspace.clock.now();

  function complete(page: LeanPage): Page {
    const { epoch, company, protocol = 1 } = page.epoch === undefined && heading ? heading : page;
    const since = page.since ?? cursor.since;
    if (!epoch || !company || since === null) throw strangeAnswer(200);
    const confirmed = expected.flatMap((record, place) => {
      const updatedAt = page.same?.[place];
      return updatedAt === undefined ? [] : [{ ...record, updatedAt }];
    });
    return {
      ...{ epoch, protocol, company, since, askedAt, serverTime: page.serverTime, more: page.more ?? false },
      jobs: [...confirmed.filter(isCard), ...(page.jobs ?? [])],
      clients: [...confirmed.filter((record): record is Client => !isCard(record)), ...(page.clients ?? [])],
      removedJobIds: page.removedJobIds ?? [],
      stores: page.stores ?? [],
      templates: page.templates ?? [],
      decisions: page.decisions,
      ...withStockApart(page),
    };
  }

  const has = [...expected.map(recordChecksum), heading ? headingChecksum(heading) : 'nothing'];
  const pageKb = pagePace.size === pagePace.sizes.first ? undefined : pagePace.size;
  return { query: { since: cursor.since ?? undefined, has, pageKb }, complete };
}
