import {
  mergeContact,
  templateFinder,
  type Client,
  type FindTemplate,
  type FormTemplate,
  type Product,
  type Store,
} from '@jobcard/domain';
import type { CatalogueView, JobView } from '../../../types/phone';
import { stockKey, type Cache } from '../storage/cache';
import type { OpEntry } from '../storage/entries';
import type { Outbox } from '../storage/outbox';
import { digestOf, type Digest } from './digest';
import { jobViewOf } from './jobView';
import { Memo, Memos, sameItems } from './memo';

interface Listing {
  jobs: JobView[];
  waiting: number;
  failed: number;
}

const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);

/** Derives what the screens show from the cache and the outbox. It stores nothing. */
export class Views {
  private readonly memo = {
    digests: new Memos<Digest>(),
    clients: new Memos<Client | undefined>(),
    jobs: new Memos<JobView | undefined>(),
    listing: new Memo<Listing>(),
    jobList: new Memo<JobView[]>(),
    templates: new Memo<{ all: FormTemplate[]; find: FindTemplate }>(),
    products: new Memo<Map<string, Product>>(),
    stores: new Memo<Store[]>(),
    onHand: new Memo<Map<string, number>>(),
    catalogue: new Memo<CatalogueView>(),
  };

  /** What the last listing took from each job's outbox. */
  private digests = new Map<string, Digest>();

  constructor(
    private readonly userId: string,
    private readonly cache: Cache,
    private readonly outbox: Outbox,
  ) {}

  get findTemplate(): FindTemplate {
    return this.templates().find;
  }

  job(jobId: string): JobView | undefined {
    return this.listing().jobs.find((job) => job.id === jobId);
  }

  listing(): Listing {
    const { cache, outbox } = this;
    const pulled = [cache.jobs.version, cache.clients.version, cache.templates.version, cache.cursor.epoch];
    return this.memo.listing.get([outbox.version, ...pulled], () => {
      const justBefore = this.memo.listing.peek([outbox.version - 1, ...pulled]);
      const jobId = outbox.changedJobId;
      return (justBefore && jobId && this.withJobRevised(justBefore, jobId)) || this.wholeListing();
    });
  }

  /** Replays every card ahead of need, so that no save waits for that. */
  replayAll(): void {
    for (const job of this.listing().jobs) void [job.card, job.outbox];
  }

  catalogue(): CatalogueView {
    const { memo, cache } = this;
    const loaded = cache.catalogueLoaded;
    const parts = {
      loaded,
      templates: this.templates().all,
      stores: memo.stores.get([cache.stores.version], () =>
        cache.stores.values().sort((a, b) => compareText(a.name, b.name)),
      ),
      products: memo.products.get(
        [cache.products.version],
        () => new Map(cache.products.values().map((row) => [row.id, row])),
      ),
      onHand: memo.onHand.get(
        [cache.stock.version],
        () =>
          new Map(cache.stock.values().map((row) => [stockKey(row.storeId, row.productId), row.quantity])),
      ),
    };
    return memo.catalogue.get(Object.values(parts), () => parts);
  }

  private templates(): { all: FormTemplate[]; find: FindTemplate } {
    return this.memo.templates.get([this.cache.templates.version], () => {
      const all = this.cache.templates.values();
      return { all, find: templateFinder(all) };
    });
  }

  private digest(jobId: string): Digest {
    const [outbox, { epoch }] = [this.outbox.of(jobId), this.cache.cursor];
    return this.memo.digests.get(jobId, [outbox, epoch], () => digestOf(jobId, outbox, epoch));
  }

  private wholeListing(): Listing {
    const { cache, outbox } = this;
    this.digests = new Map([...outbox.jobs.keys()].map((jobId) => [jobId, this.digest(jobId)]));
    const digests = [...this.digests.values()];
    // Several jobs can share a client, and an edit made on one of them shows on all.
    const contactOps = new Map<string, OpEntry[]>();
    for (const entry of digests.flatMap((digest) => digest.contactOps)) {
      const others = contactOps.get(entry.op.entityId);
      if (others) others.push(entry);
      else contactOps.set(entry.op.entityId, [entry]);
    }
    const ids = new Set([
      ...cache.jobs.values().map(({ card }) => card.id),
      ...outbox.jobs.keys(),
      ...outbox.unreadable.keys(),
    ]);
    const jobs = [...ids]
      .flatMap((id) => {
        const clientId = cache.jobs.get(id)?.card.clientId;
        return this.jobView(id, clientId === undefined ? undefined : this.client(clientId, contactOps)) ?? [];
      })
      .map((job) => ({ job, plan: cache.jobs.get(job.id)?.card ?? job.card }))
      .sort(
        ({ plan: a }, { plan: b }) =>
          compareText(a.scheduledAt, b.scheduledAt) || compareText(a.number, b.number),
      )
      .map(({ job }) => job);
    return {
      jobs: this.memo.jobList.get(jobs, () => jobs),
      waiting: digests.reduce((sum, digest) => sum + digest.waiting, 0),
      failed: digests.reduce((sum, digest) => sum + digest.failed, 0),
    };
  }

  /** Keeps a save's time apart from the size of the backlog. Undefined if more than that job's view may change. */
  private withJobRevised(listing: Listing, jobId: string): Listing | undefined {
    const [before, after] = [this.digests.get(jobId), this.digest(jobId)];
    const old = listing.jobs.find(({ id }) => id === jobId);
    if (!old || !this.cache.jobs.get(jobId) || !sameItems(before?.contactOps ?? [], after.contactOps))
      return undefined;
    const revised = this.jobView(jobId, old.client);
    if (!revised) return undefined;
    this.digests.set(jobId, after);
    const jobs = listing.jobs.map((job) => (job === old ? revised : job));
    return {
      jobs: this.memo.jobList.get(jobs, () => jobs),
      waiting: listing.waiting + after.waiting - (before?.waiting ?? 0),
      failed: listing.failed + after.failed - (before?.failed ?? 0),
    };
  }

  private client(clientId: string, contactOps: Map<string, OpEntry[]>): Client | undefined {
    const cached = this.cache.clients.get(clientId);
    const entries = contactOps.get(clientId) ?? [];
    const replay = (client: Client, { op }: OpEntry): Client =>
      op.entity === 'client' ? mergeContact(client, op.payload, {}, { changed: false, lost: [] }) : client;
    return this.memo.clients.get(
      clientId,
      [cached, ...entries],
      () => cached && [...entries].sort((a, b) => a.seq - b.seq).reduce(replay, cached),
    );
  }

  private jobView(id: string, client: Client | undefined): JobView | undefined {
    const cached = this.cache.jobs.get(id);
    const digest = this.digest(id);
    const unreadable = this.outbox.unreadable.get(id) ?? null;
    const { userId, findTemplate } = this;
    return this.memo.jobs.get(id, [cached, client, digest, unreadable, findTemplate], () =>
      jobViewOf({
        id,
        cached,
        client,
        digest,
        unreadable,
        outbox: this.outbox.of(id),
        context: { userId, findTemplate },
      }),
    );
  }
}
