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
import { Memo, Memos } from './memo';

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
    contactOps: new Memos<OpEntry[]>(),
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
    const inputs = [
      outbox.version,
      cache.jobs.version,
      cache.clients.version,
      cache.templates.version,
      cache.cursor.epoch,
    ];
    return this.memo.listing.get(inputs, () => {
      const digests = [...outbox.jobs.keys()].map((jobId) => this.digest(jobId));
      const contactOps = this.contactOpsByClient();
      const ids = new Set([
        ...cache.jobs.values().map(({ card }) => card.id),
        ...outbox.jobs.keys(),
        ...outbox.unreadable.keys(),
      ]);
      const jobs = [...ids]
        .flatMap((id) => this.jobView(id, contactOps) ?? [])
        .sort(
          ({ card: a }, { card: b }) =>
            compareText(a.scheduledAt, b.scheduledAt) || compareText(a.number, b.number),
        );
      return {
        jobs: this.memo.jobList.get(jobs, () => jobs),
        waiting: digests.reduce((sum, digest) => sum + digest.waiting, 0),
        failed: digests.reduce((sum, digest) => sum + digest.failed, 0),
      };
    });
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

  /** Several jobs can share a client, and an edit made on one of them shows on all. */
  private contactOpsByClient(): Map<string, OpEntry[]> {
    const byClient = new Map<string, OpEntry[]>();
    for (const jobId of this.outbox.jobs.keys()) {
      const digest = this.digest(jobId);
      const entries = this.memo.contactOps.get(jobId, [digest], () =>
        digest.unsettled.filter(({ op }) => op.entity === 'client'),
      );
      for (const entry of entries) {
        const others = byClient.get(entry.op.entityId);
        if (others) others.push(entry);
        else byClient.set(entry.op.entityId, [entry]);
      }
    }
    return byClient;
  }

  private client(clientId: string, entries: OpEntry[]): Client | undefined {
    const cached = this.cache.clients.get(clientId);
    const replay = (client: Client, { op }: OpEntry): Client =>
      op.entity === 'client' ? mergeContact(client, op.payload, {}, { changed: false, lost: [] }) : client;
    return this.memo.clients.get(
      clientId,
      [cached, ...entries],
      () => cached && [...entries].sort((a, b) => a.seq - b.seq).reduce(replay, cached),
    );
  }

  private jobView(id: string, contactOps: Map<string, OpEntry[]>): JobView | undefined {
    const cached = this.cache.jobs.get(id);
    const client = cached && this.client(cached.card.clientId, contactOps.get(cached.card.clientId) ?? []);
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
