import type { NamespacedStore } from './namespacedStore';

/** Read a few at a time, so that a big catalogue never holds up a tap. */
const BUCKETS_PER_READ = 8;

/** FNV-1a. Stored data depends on it: it names a user's folder. */
export function stableHash(text: string): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return hash >>> 0;
}

interface Bucket<T> {
  /** Its storage key. */
  name: string;
  rows: Map<string, T>;
}

/**
 * Cached rows, spread over storage keys so that no value comes near Android's 2 MB limit. New rows fill one
 * bucket after another and stay where they are, so a pull writes each about once, however many pages it has.
 */
export class Collection<T> {
  /** Rises when there are changes for the views to show. */
  version = 0;
  private readonly buckets = new Map<string, Bucket<T>>();
  private readonly bucketOfRow = new Map<string, Bucket<T>>();
  private readonly unwritten = new Set<Bucket<T>>();
  /** The number of the bucket that takes new rows. */
  private filling = 0;
  private staleKeys = new Set<string>();
  private unpublishedRows = 0;

  constructor(
    private readonly store: NamespacedStore,
    private readonly keyOf: (row: T) => string,
    /** Without a number, each row is stored under its own key. */
    private readonly rowsPerBucket?: number,
  ) {}

  /** False if any of it could not be read. */
  async load(storageKeys: readonly string[]): Promise<boolean> {
    const names = this.store.keysIn(storageKeys);
    const step = this.rowsPerBucket ? BUCKETS_PER_READ : names.length;
    const isWhole = (rows: T[]): boolean => rows.every((row) => typeof this.keyOf(row) === 'string');
    let whole = true;
    for (let from = 0; from < names.length; from += step) {
      for (const [name, reading] of await this.store.readMany(names.slice(from, from + step), isWhole)) {
        this.adopt(name, reading.unreadable ? undefined : reading.value);
        whole &&= !reading.unreadable;
      }
    }
    this.version++;
    return whole;
  }

  /** How many storage keys the next flush will leave, and how many it will remove. */
  countKeys(): { kept: number; removed: number } {
    const removed = [...this.unwritten].filter(({ rows }) => rows.size === 0).length;
    return { kept: this.buckets.size - removed, removed };
  }

  get(key: string): T | undefined {
    return this.bucketOfRow.get(key)?.rows.get(key);
  }

  getUnlessStale(key: string): T | undefined {
    return this.staleKeys.has(key) ? undefined : this.get(key);
  }

  values(): T[] {
    return [...this.buckets.values()].flatMap(({ rows }) => [...rows.values()]);
  }

  put(row: T): void {
    this.place(row);
    this.publish();
  }

  /** A view is rebuilt from every row, so a long pull publishes only each time that the rows have doubled. */
  putPage(rows: T[]): void {
    for (const row of rows) this.place(row);
    if (this.unpublishedRows * 2 >= this.bucketOfRow.size) this.publish();
  }

  publish(): void {
    if (this.unpublishedRows > 0) this.version++;
    this.unpublishedRows = 0;
  }

  delete(key: string): void {
    const bucket = this.bucketOfRow.get(key);
    if (!bucket) return;
    bucket.rows.delete(key);
    this.bucketOfRow.delete(key);
    this.unwritten.add(bucket);
    this.version++;
  }

  /** Marks every row as stale until it is put again, as a full pull does. False if there are none. */
  markAllStale(): boolean {
    this.staleKeys = new Set(this.bucketOfRow.keys());
    return this.staleKeys.size > 0;
  }

  takeStaleKeys(): string[] {
    const keys = [...this.staleKeys];
    this.staleKeys.clear();
    return keys;
  }

  /** Writes what has changed. Whatever fails is written by the next call. */
  async flush(): Promise<void> {
    const writes = await Promise.allSettled([...this.unwritten].map((bucket) => this.write(bucket)));
    for (const write of writes) if (write.status === 'rejected') throw write.reason;
  }

  async flushRow(key: string): Promise<void> {
    const bucket = this.bucketOfRow.get(key);
    if (bucket) await this.write(bucket);
  }

  /** Frees the room of a row's stored copy. Until it is written again, a launch finds the cache damaged. */
  async invalidateStoredRow(key: string): Promise<void> {
    const bucket = this.bucketOfRow.get(key);
    if (!bucket) return;
    this.unwritten.add(bucket);
    await this.store.write(bucket.name, null);
  }

  /** Takes a stored bucket into memory. One that could not be read has no rows, and is written afresh. */
  private adopt(name: string, rows: T[] | undefined): void {
    const bucket = this.bucketNamed(name);
    for (const row of rows ?? []) {
      const key = this.keyOf(row);
      // A kill can leave a row that was deleted and put again in two buckets. The pull is then repeated.
      if (this.bucketOfRow.has(key)) continue;
      bucket.rows.set(key, row);
      this.bucketOfRow.set(key, bucket);
    }
    if (bucket.rows.size !== rows?.length) this.unwritten.add(bucket);
  }

  private place(row: T): void {
    const key = this.keyOf(row);
    this.staleKeys.delete(key);
    const home = this.bucketOfRow.get(key);
    if (home && JSON.stringify(home.rows.get(key)) === JSON.stringify(row)) return;
    const bucket = home ?? this.bucketForNew(key);
    bucket.rows.set(key, row);
    this.bucketOfRow.set(key, bucket);
    this.unwritten.add(bucket);
    this.unpublishedRows++;
  }

  private bucketForNew(key: string): Bucket<T> {
    if (!this.rowsPerBucket) return this.bucketNamed(key);
    for (; ; this.filling++) {
      const bucket = this.bucketNamed(String(this.filling));
      if (bucket.rows.size < this.rowsPerBucket) return bucket;
    }
  }

  private bucketNamed(name: string): Bucket<T> {
    const bucket = this.buckets.get(name) ?? { name, rows: new Map<string, T>() };
    this.buckets.set(name, bucket);
    return bucket;
  }

  private async write(bucket: Bucket<T>): Promise<void> {
    const { name, rows } = bucket;
    // Before the write, so that a row that is put meanwhile marks it again.
    this.unwritten.delete(bucket);
    try {
      await (rows.size > 0 ? this.store.write(name, [...rows.values()]) : this.store.remove(name));
    } catch (error) {
      this.unwritten.add(bucket);
      throw error;
    }
    if (rows.size === 0) this.buckets.delete(name);
  }
}
