import type { Account } from '../../types/phone';
import { EditClock } from './editClock';
import type { FaultLog } from './faults/faultLog';
import { PhotoPolicy } from './files/photoPolicy';
import type { Ports } from './ports';
import { Refusal } from './refusal';
import { ownerOf } from './storage/accountStore';
import { Cache } from './storage/cache';
import { stableHash } from './storage/collection';
import { DraftStore } from './storage/drafts';
import { entryId, isSettled, type Entry, type EntryTest } from './storage/entries';
import { Outbox } from './storage/outbox';
import type { NamespacedStore } from './storage/namespacedStore';
import { describeWriteFailure } from './storage/writeFailure';
import { Views } from './views/views';

export const STORAGE_FULL = "The phone's storage is full or cannot be written.";

/** All that one user has on this phone for one server. Signing out closes it and clears nothing. */
export class Workspace {
  readonly userId: string;
  readonly folder: string;
  readonly outbox: Outbox;
  readonly cache: Cache;
  readonly drafts: DraftStore;
  readonly clock: EditClock;
  readonly photoPolicy = new PhotoPolicy(this);
  readonly views: Views;
  /** Outbox values that were damaged and set aside. */
  readonly quarantine: NamespacedStore;
  catalogueReady: Promise<void> = Promise.resolve();
  /** Why the cache could not be stored, the last time that it could not, in words for the technician. */
  cacheProblem = '';

  constructor(
    readonly ports: Ports,
    root: NamespacedStore,
    account: Account,
    readonly faults: FaultLog,
    readonly changed: () => void,
  ) {
    const store = root.within(ownerOf(account));
    this.userId = account.user.id;
    this.folder = `${account.user.id}-${stableHash(account.serverUrl).toString(16)}`;
    this.outbox = new Outbox(store.within('outbox'), ports.files, faults, changed);
    this.cache = new Cache(store.within('cache'));
    this.drafts = new DraftStore(
      store.within('drafts'),
      (write) => this.outbox.mutex.runExclusive(() => this.store(write)),
      changed,
    );
    this.quarantine = store.within('damaged');
    this.clock = new EditClock(ports.clock);
    this.views = new Views(this.userId, this.cache, this.outbox);
  }

  /** Reads what the job list needs. */
  async load(keys: readonly string[]): Promise<void> {
    await Promise.all([this.outbox.load(keys), this.cache.loadJobs(keys), this.drafts.load(keys)]);
    const mark = this.cache.cursor.clock;
    this.outbox.lastSeq = Math.max(this.outbox.lastSeq, mark?.seq ?? 0);
    this.clock.resume(mark, this.outbox.entries());
  }

  /** Starts on what can wait until the jobs are on screen. */
  loadRest(keys: readonly string[]): void {
    this.catalogueReady = this.cache.loadCatalogue(keys).then(() => {
      this.views.replayAll();
      this.changed();
    });
    if (this.quarantine.keysIn(keys).length === 0)
      void this.faults.attempt(
        'Delete unused files',
        this.outbox.mutex.runExclusive(() => this.sweepFiles()),
      );
  }

  /** Settled work is kept only in case the server is restored, so it gives way to new work. */
  readonly isEvictable = (entry: Entry): boolean => isSettled(entry, this.cache.cursor.epoch);

  /** Runs a write for the technician, in a turn that the caller holds. */
  async store<T>(write: () => Promise<T>): Promise<T> {
    try {
      return await this.outbox.writeWithEviction(write, this.isEvictable);
    } catch (error) {
      this.faults.record('Save', error);
      throw new Refusal(`Not saved. ${describeWriteFailure(error)}`);
    }
  }

  /** False if it does not fit. It is then in memory alone, and the next call tries again. */
  async storeCache(): Promise<boolean> {
    const { cache, outbox } = this;
    if (await this.attemptCacheWrite(cache.flush())) return true;
    return this.attemptCacheWrite(
      outbox.mutex.runExclusive(() => outbox.writeWithEviction(() => cache.flush(), this.isEvictable)),
    );
  }

  /**
   * For a full phone, where confirmed work cannot settle until the cache that it crowds out is stored.
   * Swaps entries for the pulled cards that hold their effects, a job at a time, until the cache fits.
   */
  async storeCacheInPlaceOf(pulledIds: ReadonlySet<string>): Promise<boolean> {
    const { cache, outbox } = this;
    const isOnCard: EntryTest = (entry) =>
      pulledIds.has(entryId(entry)) && !('op' in entry && entry.op.entity === 'client');
    const swap = async (jobId: string): Promise<void> => {
      // The older card must never be read without its entries, or their work would be entered again.
      const written = await this.attemptCacheWrite(cache.jobs.flushRow(jobId));
      if (!written) await cache.jobs.invalidateStoredRow(jobId);
      await outbox.drop(jobId, isOnCard);
      if (!written) await cache.jobs.flushRow(jobId);
    };
    for (const jobId of outbox.jobsWith(isOnCard)) {
      await this.attemptCacheWrite(outbox.mutex.runExclusive(() => swap(jobId)));
      if (await this.attemptCacheWrite(cache.flush())) return true;
    }
    return false;
  }

  private attemptCacheWrite(write: Promise<void>): Promise<boolean> {
    write.catch((error: unknown) => (this.cacheProblem = describeWriteFailure(error)));
    return this.faults.attempt('Store the cache', write);
  }

  /** Removes files that no entry names: a kill can fall between storing a file and its op. */
  private async sweepFiles(): Promise<void> {
    if (this.outbox.unreadable.size > 0) return;
    const named = new Set(
      [...this.outbox.jobs.values()].flatMap(({ files }) => files.map(({ path }) => path)),
    );
    for (const path of await this.ports.files.list(this.folder))
      if (!named.has(path)) await this.ports.files.remove(path);
  }
}
