import type { Client, FormTemplate, JobCard, Product, PullReply, Store, Timestamp } from '@jobcard/domain';
import type { ClockMark } from '../editClock';
import type { DataUse } from '../network/dataUse';
import { StockCollection } from './cacheStock';
import { Collection } from './collection';
import type { KnownServer } from './entries';
import type { NamespacedStore } from './namespacedStore';

export { stockKey } from './cacheStock';

export interface CachedJob {
  card: JobCard;
  /** No longer this user's. It is kept while the outbox has anything of it. */
  removed: boolean;
  /** Removed, and the technician has finished with it. */
  left?: true;
}

/** How far this phone has got with the server. */
export interface Cursor extends KnownServer {
  since: string | null;
  /** `since` is a position inside a pull. */
  more: boolean;
  /** The server was restored, and the full pull that follows has not ended. */
  restored?: true;
  lastSyncAt: Timestamp | null;
  clock: ClockMark | null;
  /** Kept here because every sync stores the cursor. */
  dataUse?: DataUse;
}

interface StoredCursor extends Cursor {
  /** The cache had at least this many other keys. iOS can forget one, whose rows no later pull would bring. */
  keyCount?: number;
}

const ROWS_PER_BUCKET = { clients: 50, stores: 200, products: 200 };
const FULL_PULL = { since: null, more: false };
const byId = (row: { id: string }): string => row.id;

/** The server's last copy of what this user may see. All of it can be pulled again. */
export class Cache {
  readonly jobs: Collection<CachedJob>;
  readonly clients: Collection<Client>;
  readonly templates: Collection<FormTemplate>;
  readonly stores: Collection<Store>;
  readonly products: Collection<Product>;
  readonly stock: StockCollection;
  cursor: Cursor = { epoch: null, protocol: 1, since: null, more: false, lastSyncAt: null, clock: null };
  catalogueLoaded = false;
  damaged = false;
  /** A full pull is under way over older rows. Which of them it has confirmed is known only in memory. */
  private replacing = false;
  private storedCursor: StoredCursor | undefined;

  constructor(private readonly store: NamespacedStore) {
    this.jobs = new Collection(store.within('jobs'), (job) => job.card.id);
    this.clients = new Collection<Client>(store.within('clients'), byId, ROWS_PER_BUCKET.clients);
    this.templates = new Collection(store.within('templates'), ({ id, version }) => `${id}/${version}`);
    this.stores = new Collection<Store>(store.within('stores'), byId, ROWS_PER_BUCKET.stores);
    this.products = new Collection<Product>(store.within('products'), byId, ROWS_PER_BUCKET.products);
    this.stock = new StockCollection(store);
  }

  async loadJobs(keys: readonly string[]): Promise<void> {
    const parts = [this.jobs, this.clients, this.templates, this.stores].map((part) => part.load(keys));
    this.noteDamage(await Promise.all([this.loadCursor(keys), ...parts]));
  }

  async loadCatalogue(keys: readonly string[]): Promise<void> {
    this.noteDamage([await this.products.load(keys), await this.stock.load(keys)]);
    this.catalogueLoaded = true;
  }

  /** A pull has finished, and no full one is due or under way. */
  get isWhole(): boolean {
    return this.cursor.since !== null && !this.cursor.more;
  }

  /** Makes the next pull a full one. */
  restart(server?: KnownServer & Pick<Cursor, 'restored' | 'clock'>): void {
    this.cursor = { ...this.cursor, ...server, ...FULL_PULL };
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
    this.products.putPage(page.products);
    this.stock.putLevels(page.stockLevels);
    if (!page.more) this.dropStale();
    const { epoch, protocol = 1, since, more } = page;
    const ended = !more && { lastSyncAt: page.serverTime, restored: undefined };
    this.cursor = { ...this.cursor, epoch, protocol, since, more, clock, ...ended };
  }

  /** For the end of a pull, whether it finished or broke off. */
  publishCatalogue(): void {
    this.products.publish();
    this.stock.publish();
  }

  /** Rows first, then the cursor: a kill between the two only repeats a page. */
  async flush(): Promise<void> {
    const parts = [...this.referenceParts(), this.jobs];
    const count = (keys: 'kept' | 'removed'): number =>
      parts.reduce((sum, part) => sum + part.countKeys()[keys], 0);
    // The stored cursor must first stop vouching for a value that is about to be replaced or removed.
    if (this.damaged) await this.writeCursor({ ...this.cursor, ...FULL_PULL });
    else if (this.storedCursor?.keyCount && count('removed') > 0)
      await this.writeCursor({
        ...this.storedCursor,
        keyCount: this.storedCursor.keyCount - count('removed'),
      });
    for (const part of parts) await part.flush();
    await this.writeCursor({ ...this.cursor, ...(this.replacing && FULL_PULL), keyCount: count('kept') });
    this.damaged &&= !this.isWhole;
  }

  /** Forgets removed jobs that nothing refers to, and then clients that no job has. */
  prune(isNeeded: (jobId: string) => boolean): void {
    for (const { card, removed } of this.jobs.values())
      if (removed && !isNeeded(card.id)) this.jobs.delete(card.id);
    const clientIds = new Set(this.jobs.values().map(({ card }) => card.clientId));
    for (const { id } of this.clients.values()) if (!clientIds.has(id)) this.clients.delete(id);
  }

  private referenceParts(): Pick<
    Collection<never>,
    'markAllStale' | 'takeStaleKeys' | 'delete' | 'countKeys' | 'flush'
  >[] {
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

  private async writeCursor(cursor: StoredCursor): Promise<void> {
    await this.store.write('cursor', cursor);
    this.storedCursor = cursor;
  }

  private async loadCursor(keys: readonly string[]): Promise<boolean> {
    const names = this.store.keysIn(keys);
    if (!names.includes('cursor')) return true;
    const reading = await this.store.read<StoredCursor>(
      'cursor',
      (cursor) => typeof cursor.more === 'boolean',
    );
    if (reading.unreadable) return false;
    this.storedCursor = reading.value;
    const { keyCount = 0, ...cursor } = reading.value;
    this.cursor = { ...this.cursor, ...cursor };
    return names.length > keyCount;
  }

  private noteDamage(partsWhole: boolean[]): void {
    if (!partsWhole.includes(false)) return;
    this.damaged = true;
    this.restart();
  }
}
