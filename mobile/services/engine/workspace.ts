import { referencesOf } from '@jobcard/domain';
import { EditClock } from './editClock';
import type { FaultLog } from './faults/faultLog';
import { PhotoPolicy } from './files/photoPolicy';
import type { Ports } from './ports';
import { Refusal } from './refusal';
import { Cache } from './storage/cache';
import { stableHash } from './storage/collection';
import { DraftStore } from './storage/drafts';
import { entriesOf, entryId, isSettled, keeping, type Entry, type EntryTest } from './storage/entries';
import { LooseFiles } from './storage/looseFiles';
import type { NamespacedStore } from './storage/namespacedStore';
import { Outbox } from './storage/outbox';
import { prefixOf, type WorkspaceId } from './storage/owners';
import type { PhoneStorage } from './storage/phoneStorage';
import { describeWriteFailure, isOutOfSpace } from './storage/writeFailure';
import { countedIds } from './syncIds';
import { Views } from './views/views';

/** All that one user has on this phone for one installation. Signing out closes it and clears nothing. */
export class Workspace {
  readonly userId: string;
  readonly folder: string;
  readonly faults: FaultLog;
  readonly outbox: Outbox;
  readonly cache: Cache;
  readonly drafts: DraftStore;
  readonly clock: EditClock;
  readonly photoPolicy = new PhotoPolicy(this);
  readonly views: Views;
  /** Outbox values that were damaged and set aside. */
  readonly quarantine: NamespacedStore;
  /** For the rows that the engine makes. */
  readonly newRowId = countedIds(() => this.ports.newId());
  catalogueReady: Promise<void> = Promise.resolve();
  private lastCacheError: unknown;

  constructor(
    readonly ports: Ports,
    { root, faults }: PhoneStorage,
    readonly id: WorkspaceId,
    readonly changed: () => void,
  ) {
    const mirrored = root.within(prefixOf(id));
    const store = mirrored.plain;
    this.userId = id.userId;
    this.folder = `${id.userId}-${stableHash(id.home).toString(16)}`;
    this.faults = faults;
    this.outbox = new Outbox(
      mirrored.within('outbox'),
      new LooseFiles(store, ports.files, faults),
      faults,
      changed,
    );
    this.cache = new Cache(store.within('cache'));
    this.drafts = new DraftStore(
      store.within('drafts'),
      (write) => this.outbox.mutex.runExclusive(() => this.store(write)),
      changed,
    );
    this.quarantine = store.within('damaged');
    this.clock = new EditClock(ports.clock);
    this.views = new Views(this.userId, this.cache, this.outbox, this.photoPolicy);
  }

  /** Why the cache last failed to be stored, in words for the technician. */
  get cacheProblem(): string {
    return describeWriteFailure(this.lastCacheError);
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
    this.catalogueReady = this.cache.loadCatalogue(keys).then(this.changed);
  }

  /** Moves in the same user's work from another workspace. After a kill, doing it again doubles nothing. */
  async takeWorkFrom(other: Workspace): Promise<void> {
    const { outbox } = this;
    const renumbered = <T extends Entry>(entry: T): T => ({ ...entry, seq: ++outbox.lastSeq });
    for (const [jobId, theirs] of [...other.outbox.jobs]) {
      await outbox.mutex.runExclusive(() => {
        const ours = outbox.of(jobId);
        const ourIds = new Set(entriesOf(ours).map(entryId));
        const { ops, files } = keeping(theirs, (entry) => !ourIds.has(entryId(entry)));
        return outbox.commit(jobId, {
          ops: [...ours.ops, ...ops.map(renumbered)],
          files: [...ours.files, ...files.map(renumbered)],
        });
      });
      await other.outbox.release(jobId);
    }
  }

  /** Settled work is kept only in case the server is restored, so it gives way to new work. */
  readonly isEvictable = (entry: Entry): boolean => isSettled(entry, this.cache.cursor.epoch);

  /** Runs a write for the technician, while the caller holds the outbox's mutex. */
  async store<T>(write: () => Promise<T>): Promise<T> {
    try {
      return await this.outbox.writeWithEviction(write, this.isEvictable);
    } catch (error) {
      this.faults.record('Save', error);
      throw new Refusal(`Not saved. ${describeWriteFailure(error)}`);
    }
  }

  /** False if it could not be stored. It is then in memory alone, and the next call tries again. */
  async storeCache(): Promise<boolean> {
    const { cache, outbox } = this;
    if (outbox.overdue.size === 0 && (await this.attemptCacheWrite(cache.flush()))) return true;
    return this.attemptCacheWrite(
      outbox.mutex.runExclusive(() => outbox.writeWithEviction(this.flushResultsAndCache, this.isEvictable)),
    );
  }

  /**
   * For a full phone, where confirmed work cannot settle until the cache that it crowds out is stored.
   * Swaps entries for the pulled cards that hold their effects, a job at a time, until the cache fits.
   */
  async storeCacheInPlaceOf(pulledIds: ReadonlySet<string>): Promise<boolean> {
    const { cache, outbox } = this;
    // A change to a client shows in the client's row, which this does not store.
    const isOnCard: EntryTest = (entry) =>
      pulledIds.has(entryId(entry)) && !('op' in entry && referencesOf(entry.op).clientId);
    const swap = async (jobId: string): Promise<void> => {
      // The older card must never be read without its entries, or their work would be entered again.
      const written = await this.attemptCacheWrite(cache.jobs.flushRow(jobId));
      if (!written) await cache.jobs.invalidateStoredRow(jobId);
      await outbox.drop(jobId, isOnCard);
      if (!written) await cache.jobs.flushRow(jobId);
    };
    for (const jobId of outbox.jobsWith(isOnCard)) {
      if (!isOutOfSpace(this.lastCacheError)) break;
      await this.attemptCacheWrite(outbox.mutex.runExclusive(() => swap(jobId)));
      if (await this.attemptCacheWrite(outbox.mutex.runExclusive(this.flushResultsAndCache))) return true;
    }
    return false;
  }

  /** The cursor must not get ahead of results that failed to be stored: the server tells a decision only once. */
  private readonly flushResultsAndCache = async (): Promise<void> => {
    const { cache, outbox } = this;
    for (const jobId of [...outbox.overdue]) await outbox.commit(jobId, outbox.of(jobId));
    await cache.flush();
  };

  private attemptCacheWrite(write: Promise<void>): Promise<boolean> {
    write.catch((error: unknown) => (this.lastCacheError = error));
    return this.faults.attempt('Store the cache', write);
  }
}
