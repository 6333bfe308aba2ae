import type { NamespacedStore } from './namespacedStore';

/** Read a few at a time, so that a big catalogue never holds up a tap. */
const BUCKETS_PER_READ = 4;

/** FNV-1a. Stored data depends on it: it decides a row's bucket and a user's folder. */
export function stableHash(text: string): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return hash >>> 0;
}

/**
 * Cached rows, spread over storage keys so that no value comes near Android's 2 MB limit and a
 * pull rewrites only the keys that it touched.
 */
export class Collection<T> {
  /** Rises on every change. */
  version = 0;
  private readonly buckets = new Map<string, Map<string, T>>();
  private readonly unwritten = new Set<string>();
  private unconfirmed = new Set<string>();

  constructor(
    private readonly store: NamespacedStore,
    private readonly keyOf: (row: T) => string,
    /** Without a count, each row has a storage key of its own. */
    private readonly bucketCount?: number,
  ) {}

  /** False if any of it could not be read. */
  async load(storageKeys: readonly string[]): Promise<boolean> {
    const names = this.store.keysIn(storageKeys);
    const step = this.bucketCount ? BUCKETS_PER_READ : names.length;
    let whole = true;
    for (let from = 0; from < names.length; from += step) {
      const isWhole = (rows: T[]): boolean => rows.every((row) => typeof this.keyOf(row) === 'string');
      for (const [name, reading] of await this.store.readMany(names.slice(from, from + step), isWhole)) {
        if (!reading.unreadable)
          this.buckets.set(name, new Map(reading.value.map((row) => [this.keyOf(row), row])));
        else this.unwritten.add(name);
        whole &&= !reading.unreadable;
      }
    }
    this.version++;
    return whole;
  }

  get(key: string): T | undefined {
    return this.buckets.get(this.bucketOf(key))?.get(key);
  }

  values(): T[] {
    return [...this.buckets.values()].flatMap((bucket) => [...bucket.values()]);
  }

  put(row: T): void {
    const key = this.keyOf(row);
    const name = this.bucketOf(key);
    this.buckets.set(name, (this.buckets.get(name) ?? new Map<string, T>()).set(key, row));
    this.unconfirmed.delete(key);
    this.touch(name);
  }

  delete(key: string): void {
    const name = this.bucketOf(key);
    if (this.buckets.get(name)?.delete(key)) this.touch(name);
  }

  /** Doubts every row until it is put again, as a full pull does. False if there are none. */
  markAllStale(): boolean {
    this.unconfirmed = new Set(this.values().map(this.keyOf));
    return this.unconfirmed.size > 0;
  }

  /** The keys that were doubted and never put again. */
  takeStaleKeys(): string[] {
    const keys = [...this.unconfirmed];
    this.unconfirmed.clear();
    return keys;
  }

  /** Writes what has changed. Whatever fails is written by the next call. */
  async flush(): Promise<void> {
    const writes = await Promise.allSettled([...this.unwritten].map((name) => this.writeBucket(name)));
    for (const write of writes) if (write.status === 'rejected') throw write.reason;
  }

  flushRow(key: string): Promise<void> {
    return this.writeBucket(this.bucketOf(key));
  }

  /** Frees the room of a row's stored copy. Until it is written again, a launch finds the cache damaged. */
  invalidateStoredRow(key: string): Promise<void> {
    const name = this.bucketOf(key);
    this.unwritten.add(name);
    return this.store.write(name, null);
  }

  private async writeBucket(name: string): Promise<void> {
    const rows = [...(this.buckets.get(name)?.values() ?? [])];
    await (rows.length > 0 ? this.store.write(name, rows) : this.store.remove(name));
    if (rows.length === 0) this.buckets.delete(name);
    this.unwritten.delete(name);
  }

  private bucketOf(key: string): string {
    return this.bucketCount ? String((stableHash(key) >>> 8) % this.bucketCount) : key;
  }

  private touch(name: string): void {
    this.unwritten.add(name);
    this.version++;
  }
}
