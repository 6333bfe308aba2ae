import { MINUTE } from '@jobcard/domain';
import { Mutex } from 'async-mutex';
import type { FaultLog } from '../faults/faultLog';
import type { Clock, KeyValueStorage } from '../ports';
import type { CopyFolder } from './copyFolder';
import { encode, type Reading } from './format';
import type { StoredText } from './namespacedStore';

/** Outranks a copy whose removal a flat battery has undone. */
const TOMBSTONE = encode(null);
/** By then the system has written the removal to disk. */
const TOMBSTONE_KEPT = MINUTE;
/** Only a value's first write has this generation. Cut short, with nothing in storage, it was never saved. */
const FIRST_WRITE = 1;

type Decode<T> = (text: StoredText) => Reading<T | null>;

/**
 * Keeps values twice, in key-value storage and as files, since either can lose one by itself.
 * A whole value in storage always wins, and each side is mended from the other.
 */
export class Mirror {
  private readonly mutex = new Mutex();
  /** What both sides should hold. */
  private readonly texts = new Map<string, string>();
  /** Keys whose copy has not yet been compared with storage. */
  private readonly unchecked = new Set<string>();
  private readonly removedAt = new Map<string, number>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly copies: CopyFolder,
    private readonly clock: Clock,
    private readonly faults: FaultLog,
  ) {}

  listCopiedKeys(): Promise<string[]> {
    return this.mutex.runExclusive(() => this.copies.listKeys());
  }

  /** The value, given what storage holds for it. It is null if it was removed or never saved. */
  async resolve<T>(key: string, stored: StoredText, decode: Decode<T>): Promise<Reading<T | null>> {
    const reading = decode(stored);
    if (stored && !reading.unreadable) this.found(key, stored);
    if (reading.unreadable !== 'damaged') return reading;
    return this.mutex.runExclusive(() => this.recover(key, stored, decode));
  }

  /** Whatever each side holds, whole or not. */
  async readAll(key: string): Promise<string[]> {
    const copies = this.copies.generationsOf(key).map((generation) => this.copies.read(key, generation));
    return (await Promise.all([this.storage.getItem(key), ...copies])).filter((text) => text !== null);
  }

  /** Resolves once both sides have it. If it rejects, both are as they were. */
  write(key: string, text: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.writeCopy(key, text, () => this.store(key, text));
      this.unchecked.delete(key);
    });
  }

  /** It writes no file, so that it works on a full phone. If it rejects, the value is still there. */
  remove(key: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const before = this.texts.get(key);
      await this.store(key, TOMBSTONE);
      try {
        await this.copies.removeAll(key);
      } catch (error) {
        // A wipe would bring the value back from its copy, so it must not be reported as gone.
        if (before) await this.faults.attempt('Undo a failed removal', this.store(key, before));
        throw error;
      }
    });
  }

  /** Rewrites each copy that is missing, stale or cut short. A save waits for at most one of them. */
  async checkCopies(): Promise<void> {
    for (const key of this.unchecked) {
      this.unchecked.delete(key);
      const check = this.mutex.runExclusive(() => this.mendCopy(key));
      await this.faults.attempt('Mend a second copy', check);
    }
  }

  async purgeTombstones(): Promise<void> {
    const purge = async (key: string): Promise<void> => {
      if (this.clock.elapsed() - (this.removedAt.get(key) ?? Infinity) < TOMBSTONE_KEPT) return;
      await this.copies.removeAll(key);
      await this.storage.removeItem(key);
      this.removedAt.delete(key);
      this.texts.delete(key);
    };
    for (const key of [...this.removedAt.keys()])
      await this.faults.attempt(
        'Remove a tombstone',
        this.mutex.runExclusive(() => purge(key)),
      );
  }

  private found(key: string, text: string): void {
    this.remember(key, text);
    this.unchecked.add(key);
  }

  private remember(key: string, text: string): void {
    this.texts.set(key, text);
    if (text === TOMBSTONE) this.removedAt.set(key, this.clock.elapsed());
    else this.removedAt.delete(key);
  }

  private async recover<T>(key: string, stored: StoredText, decode: Decode<T>): Promise<Reading<T | null>> {
    const generations = this.copies.generationsOf(key);
    for (const generation of generations) {
      const text = await this.readCopy(key, generation);
      const copy = decode(text);
      if (text && !copy.unreadable) {
        this.faults.record(
          'Read storage',
          new Error('A value was lost, and its second copy brought it back.'),
        );
        await this.faults.attempt('Store a recovered value', this.storage.setItem(key, text));
        this.found(key, text);
      }
      if (copy.unreadable !== 'damaged') return copy;
    }
    if (stored === null && generations.every((generation) => generation === FIRST_WRITE)) {
      await this.faults.attempt('Remove a second copy', this.copies.remove(key, generations));
      return { value: null };
    }
    this.faults.record('Read storage', new Error('A value is damaged, and has no whole second copy.'));
    return { unreadable: 'damaged' };
  }

  private async store(key: string, text: string): Promise<void> {
    try {
      await this.storage.setItem(key, text);
      this.remember(key, text);
    } catch (error) {
      await this.faults.attempt('Undo a failed write', this.undo(key, text));
      throw error;
    }
  }

  /** iOS keeps a value that it failed to write, and stores it along with the next one. */
  private async undo(key: string, refused: string): Promise<void> {
    // If it cannot be read either, it may be there.
    if ((await this.storage.getItem(key).catch(() => refused)) !== refused) return;
    const before = this.texts.get(key);
    await (before === undefined ? this.storage.removeItem(key) : this.storage.setItem(key, before));
  }

  private async writeCopy(key: string, text: string, commit?: () => Promise<void>): Promise<void> {
    const lowest = this.texts.has(key) ? FIRST_WRITE + 1 : FIRST_WRITE;
    const generation = Math.max(lowest, this.copies.nextGeneration(key));
    try {
      await this.copies.write(key, generation, text);
      await commit?.();
    } catch (error) {
      await this.faults.attempt('Remove a second copy', this.copies.remove(key, [generation]));
      throw error;
    }
    await this.faults.attempt('Remove a second copy', this.copies.adopt(key, generation));
  }

  private async mendCopy(key: string): Promise<void> {
    const text = this.texts.get(key);
    if (text === undefined) return;
    if (text === TOMBSTONE) return this.copies.removeAll(key);
    const [newest, ...older] = this.copies.generationsOf(key);
    const isCurrent = newest !== undefined && (await this.readCopy(key, newest)) === text;
    await (isCurrent ? this.copies.remove(key, older) : this.writeCopy(key, text));
  }

  private readCopy(key: string, generation: number): Promise<StoredText> {
    return this.copies
      .read(key, generation)
      .catch((error: unknown) => void this.faults.record('Read a second copy', error));
  }
}
