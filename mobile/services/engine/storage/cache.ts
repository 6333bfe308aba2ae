import type {
  Client,
  FormTemplate,
  JobCard,
  Product,
  PullReply,
  StockOnHand,
  Store,
  Timestamp,
} from '@jobcard/domain';
import type { ClockMark } from '../editClock';
import { Collection } from './collection';
import type { NamespacedStore } from './namespacedStore';

export const stockKey = (storeId: string, productId: string): string => `${storeId}/${productId}`;

export interface CachedJob {
  card: JobCard;
  /** No longer this user's. It is kept while the outbox has anything of it. */
  removed: boolean;
  /** Removed, and the technician has finished with it. */
  left?: true;
}

/** How far this phone has got with the server. */
export interface Cursor {
  epoch: string | null;
  /** The server's, as of the last pull. */
  protocol: number;
  since: string | null;
  /** `since` is a position inside a pull. */
  more: boolean;
  lastSyncAt: Timestamp | null;
  clock: ClockMark | null;
}

const CATALOGUE_BUCKETS = 64;
const byId = (row: { id: string }): string => row.id;

/** The server's last copy of what this user may see. All of it can be pulled again. */
export class Cache {
  readonly jobs: Collection<CachedJob>;
  readonly clients: Collection<Client>;
  readonly templates: Collection<FormTemplate>;
  readonly stores: Collection<Store>;
  readonly products: Collection<Product>;
  readonly stock: Collection<StockOnHand>;
  cursor: Cursor = { epoch: null, protocol: 1, since: null, more: false, lastSyncAt: null, clock: null };
  catalogueLoaded = false;
  damaged = false;
  /** A full pull is under way over older rows. Which of them it has confirmed is known only in memory. */
  private replacing = false;

  constructor(private readonly store: NamespacedStore) {
    this.jobs = new Collection(store.within('jobs'), (job) => job.card.id);
    this.clients = new Collection<Client>(store.within('clients'), byId, 8);
    this.templates = new Collection(store.within('templates'), ({ id, version }) => `${id}/${version}`);
    this.stores = new Collection<Store>(store.within('stores'), byId, 1);
    this.products = new Collection<Product>(store.within('products'), byId, CATALOGUE_BUCKETS);
    this.stock = new Collection(
      store.within('stock'),
      (row) => stockKey(row.storeId, row.productId),
      CATALOGUE_BUCKETS,
    );
  }

  async loadJobs(keys: readonly string[]): Promise<void> {
    const parts = [this.jobs, this.clients, this.templates, this.stores].map((part) => part.load(keys));
    this.noteDamage(await Promise.all([this.loadCursor(keys), ...parts]));
  }

  async loadCatalogue(keys: readonly string[]): Promise<void> {
    this.noteDamage([await this.products.load(keys), await this.stock.load(keys)]);
    this.catalogueLoaded = true;
  }

  /** Makes the next pull a full one. */
  restart(epoch = this.cursor.epoch): void {
    this.cursor = { ...this.cursor, epoch, since: null, more: false };
  }

  /** Takes one page of a pull into memory. */
  take(page: PullReply, clock: ClockMark): void {
    if (this.cursor.since === null) {
      this.replacing = [this.jobs, ...this.referenceParts()]
        .map((part) => part.markAllStale())
        .includes(true);
    }
    page.removedJobIds.forEach((id) => this.markRemoved(id));
    page.jobs.forEach((card) => this.jobs.put({ card, removed: false }));
    page.clients.forEach((client) => this.clients.put(client));
    page.templates.forEach((template) => this.templates.put(template));
    page.stores.forEach((store) => this.stores.put(store));
    page.products.forEach((product) => this.products.put(product));
    page.stockLevels.forEach((level) => this.stock.put(level));
    if (!page.more) this.dropStale();
    const { epoch, protocol = 1, since, more } = page;
    this.cursor = {
      epoch,
      protocol,
      since,
      more,
      clock,
      lastSyncAt: more ? this.cursor.lastSyncAt : page.serverTime,
    };
  }

  /** Rows first, then the cursor: a kill between the two only repeats a page. */
  async flush(): Promise<void> {
    // A value that could not be read is about to be replaced, so the stored cursor must stop vouching for it.
    if (this.damaged) await this.writeCursor({ since: null, more: false });
    for (const part of [...this.referenceParts(), this.jobs]) await part.flush();
    await this.writeCursor(this.replacing ? { since: null, more: false } : {});
    this.damaged &&= this.cursor.since === null || this.cursor.more;
  }

  /** Forgets removed jobs that nothing refers to, and then clients that no job has. */
  prune(isNeeded: (jobId: string) => boolean): void {
    for (const { card, removed } of this.jobs.values())
      if (removed && !isNeeded(card.id)) this.jobs.delete(card.id);
    const clientIds = new Set(this.jobs.values().map(({ card }) => card.clientId));
    for (const { id } of this.clients.values()) if (!clientIds.has(id)) this.clients.delete(id);
  }

  private referenceParts(): Pick<Collection<never>, 'markAllStale' | 'takeStaleKeys' | 'delete' | 'flush'>[] {
    return [this.clients, this.templates, this.stores, this.products, this.stock];
  }

  private markRemoved(id: string): void {
    const job = this.jobs.get(id);
    if (job && !job.removed) this.jobs.put({ ...job, removed: true });
  }

  private dropStale(): void {
    this.jobs.takeStaleKeys().forEach((id) => this.markRemoved(id));
    // Clients go by `prune`, since a removed job that is kept still needs its own.
    this.clients.takeStaleKeys();
    for (const part of this.referenceParts()) part.takeStaleKeys().forEach((key) => part.delete(key));
    this.replacing = false;
  }

  private writeCursor(overrides: Partial<Cursor>): Promise<void> {
    return this.store.write('cursor', { ...this.cursor, ...overrides });
  }

  private async loadCursor(keys: readonly string[]): Promise<boolean> {
    if (!this.store.keysIn(keys).includes('cursor')) return true;
    const reading = await this.store.read<Cursor>('cursor', (cursor) => typeof cursor.more === 'boolean');
    if (!reading.unreadable) this.cursor = { ...this.cursor, ...reading.value };
    return !reading.unreadable;
  }

  private noteDamage(partsWhole: boolean[]): void {
    if (!partsWhole.includes(false)) return;
    this.damaged = true;
    this.restart();
  }
}
