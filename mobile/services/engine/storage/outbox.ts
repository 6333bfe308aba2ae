import { jobIdOf } from '@jobcard/domain';
import { Mutex } from 'async-mutex';
import type { FaultLog } from '../faults/faultLog';
import {
  EMPTY_OUTBOX,
  entriesOf,
  entryId,
  keeping,
  withOutcomes,
  type EntryTest,
  type FileEntry,
  type JobOutbox,
  type OpEntry,
  type Outcome,
} from './entries';
import type { Unreadable } from './format';
import type { LooseFiles } from './looseFiles';
import type { MirroredStore } from './mirroredStore';
import type { NamespacedStore } from './namespacedStore';
import { isOutOfSpace } from './writeFailure';

const isWhole = ({ ops, files }: JobOutbox): boolean =>
  ops.every(({ op, seq }) => typeof op.id === 'string' && typeof jobIdOf(op) === 'string' && seq > 0) &&
  files.every(({ path, seq }) => typeof path === 'string' && seq > 0);

const pathsOf = ({ files }: JobOutbox): string[] => files.map(({ path }) => path);

/**
 * One user's ops and files, waiting and recently confirmed, with a storage key for each job.
 * Whatever changes it runs inside `mutex`, so that no write is based on a stale read.
 */
export class Outbox {
  readonly mutex = new Mutex();
  readonly jobs = new Map<string, JobOutbox>();
  /** These keys are never written while they are listed here. */
  readonly unreadable = new Map<string, Unreadable>();
  /** Rises on every change. */
  version = 0;
  lastSeq = 0;
  /** Jobs whose stored value lacks the latest results. Losing those only means sending again. */
  private readonly unwritten = new Set<string>();
  /** Those of them that a flush has failed to store. */
  readonly overdue = new Set<string>();

  constructor(
    private readonly store: MirroredStore,
    readonly looseFiles: LooseFiles,
    private readonly faults: FaultLog,
    private readonly onChange: () => void,
  ) {}

  async load(storageKeys: readonly string[]): Promise<void> {
    await this.read(this.store.plain.keysIn(storageKeys));
    const isNeeded = (path: string): boolean =>
      this.unreadable.size > 0 || [...this.jobs.values()].some((outbox) => pathsOf(outbox).includes(path));
    await this.looseFiles.sweep(storageKeys, isNeeded);
  }

  /** Tries the unreadable jobs again. */
  reread(): Promise<void> {
    return this.read([...this.unreadable.keys()]);
  }

  of(jobId: string): JobOutbox {
    return this.jobs.get(jobId) ?? EMPTY_OUTBOX;
  }

  entries(): (OpEntry | FileEntry)[] {
    return [...this.jobs.values()].flatMap(entriesOf);
  }

  /** The commit point: memory, and so the screen, changes only after storage has. */
  async commit(jobId: string, next: JobOutbox): Promise<void> {
    const kept = pathsOf(next);
    const dropped = pathsOf(this.of(jobId)).filter((path) => !kept.includes(path));
    await this.looseFiles.add(dropped);
    await this.replace(jobId, next);
    await this.looseFiles.delete(dropped);
    await this.looseFiles.settle([...kept, ...dropped]);
  }

  /** For a job whose entries another outbox has taken over. Their files stay. */
  release(jobId: string): Promise<void> {
    return this.replace(jobId, EMPTY_OUTBOX);
  }

  /** Notes what became of entries, by job and id. An entry that has since been replaced is passed over. */
  note(outcomes: { jobId: string; id: string; outcome: Outcome }[]): Promise<void> {
    return this.mutex.runExclusive(() => {
      const byId = new Map(outcomes.map(({ id, outcome }) => [id, outcome]));
      for (const jobId of new Set(outcomes.map((noted) => noted.jobId))) {
        if (!this.jobs.has(jobId)) continue;
        this.jobs.set(
          jobId,
          withOutcomes(this.of(jobId), (entry) => byId.get(entryId(entry))),
        );
        this.unwritten.add(jobId);
      }
      this.changed();
    });
  }

  /** Changes a job's entries in memory, for the next flush to store. The caller holds the mutex. */
  amend(jobId: string, next: JobOutbox): void {
    this.jobs.set(jobId, next);
    this.unwritten.add(jobId);
    this.changed();
  }

  /** Stores noted outcomes, releasing the mutex after each job so that a save never waits behind all of them. */
  async flush(): Promise<void> {
    for (const jobId of [...this.unwritten]) {
      const write = this.mutex.runExclusive(() => this.commit(jobId, this.of(jobId)));
      if (!(await this.faults.attempt('Store sync results', write))) this.overdue.add(jobId);
    }
    await this.store.mirror.purgeTombstones();
  }

  /** The jobs that have such entries, oldest first. */
  jobsWith(matches: EntryTest): string[] {
    return [...this.jobs]
      .flatMap(([jobId, outbox]) => {
        const first = entriesOf(outbox).find(matches);
        return first ? [{ jobId, seq: first.seq }] : [];
      })
      .sort((a, b) => a.seq - b.seq)
      .map(({ jobId }) => jobId);
  }

  drop(jobId: string, matches: EntryTest): Promise<void> {
    return this.commit(
      jobId,
      keeping(this.of(jobId), (entry) => !matches(entry)),
    );
  }

  /** Runs a write. While there is no room for it, evicts entries and their files, a job at a time. */
  async writeWithEviction<T>(write: () => Promise<T>, isEvictable: EntryTest): Promise<T> {
    let evictableJobs: string[] | undefined;
    for (;;) {
      try {
        return await write();
      } catch (error) {
        // The first failure is tried again as it is, so that a passing fault costs nothing.
        if (evictableJobs) {
          const jobId = evictableJobs.shift();
          if (jobId === undefined || !isOutOfSpace(error)) throw error;
          await this.faults.attempt('Evict confirmed work', this.evict(jobId, isEvictable));
        } else this.faults.record('Write to storage', error);
        evictableJobs ??= this.jobsWith(isEvictable);
      }
    }
  }

  async setAside(jobId: string, to: NamespacedStore, newName: string): Promise<void> {
    await this.store.move(jobId, to, newName);
    this.unreadable.delete(jobId);
    this.changed();
  }

  private async replace(jobId: string, next: JobOutbox): Promise<void> {
    const empty = next.ops.length + next.files.length === 0;
    await (empty ? this.store.remove(jobId) : this.store.write(jobId, next));
    this.unwritten.delete(jobId);
    this.overdue.delete(jobId);
    if (next === this.jobs.get(jobId)) return;
    if (empty) this.jobs.delete(jobId);
    else this.jobs.set(jobId, next);
    this.changed();
  }

  private async evict(jobId: string, isEvictable: EntryTest): Promise<void> {
    try {
      await this.drop(jobId, isEvictable);
    } catch (error) {
      if (!isOutOfSpace(error)) throw error;
      // On a full disk even a shorter value needs room while it is written, so the files must go first.
      await this.looseFiles.delete(pathsOf(keeping(this.of(jobId), isEvictable)));
      await this.drop(jobId, isEvictable);
    }
  }

  private async read(jobIds: string[]): Promise<void> {
    for (const [jobId, reading] of await this.store.readMany(jobIds, isWhole)) {
      if (reading.unreadable) {
        this.unreadable.set(jobId, reading.unreadable);
        continue;
      }
      this.unreadable.delete(jobId);
      if (!reading.value) continue;
      this.jobs.set(jobId, reading.value);
      for (const { seq } of entriesOf(reading.value)) this.lastSeq = Math.max(this.lastSeq, seq);
    }
    if (jobIds.length > 0) this.changed();
  }

  private changed(): void {
    this.version++;
    this.onChange();
  }
}
