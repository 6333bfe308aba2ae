import type { KeyValueStorage, SecretStorage } from '../../../mobile/services/engine/ports';
import type { Launch } from './launch';

export const ANDROID_READ_LIMIT = 2 * 1024 * 1024;
export const ANDROID_DEFAULT_CAPACITY = 6 * 1024 * 1024;

/** On iOS a longer value has a file of its own, and a shorter one is inside the manifest. */
export const IOS_INLINE_LIMIT = 1024;

const READ_FAULTS = {
  android: 'disk I/O error (code 10 SQLITE_IOERR)',
  ios: 'Failed to read storage file.Error Domain=NSCocoaErrorDomain Code=257',
};
const WRITE_FAULTS = {
  android: 'disk I/O error (code 10 SQLITE_IOERR)',
  ios: 'Failed to write value.Error Domain=NSCocoaErrorDomain Code=513',
};
const FULL = {
  android: 'database or disk is full (code 13 SQLITE_FULL)',
  ios: 'Failed to write value.Error Domain=NSCocoaErrorDomain Code=640',
};
const meansFull = ({ message }: Error): boolean =>
  Object.values(FULL).includes(message) || message.includes('ENOSPC');

/** `during` leaves a write that is not atomic half done. For any other write it is `before`. */
export type KillMoment = 'before' | 'during' | 'after';

/** Counts a phone's writes to storage, secrets and files, and kills the app at a chosen one. */
export class Writes {
  count = 0;
  /** Called whenever one fails. */
  onFailure = (): void => undefined;
  /** Called as well when one fails for lack of space. */
  onFull = (): void => undefined;
  #planned: { at: number; moment: KillMoment } | undefined;

  /** 1 is the next write. */
  killAt(nth: number, moment: KillMoment): void {
    this.#planned = { at: this.count + nth, moment };
  }

  spare(): void {
    this.#planned = undefined;
  }

  make<T>(launch: Launch, write: () => T, halfWrite?: () => void): Promise<T> {
    return launch.call(() => {
      this.count += 1;
      const moment = this.#planned?.at === this.count ? this.#planned.moment : undefined;
      if (moment) launch.kill();
      try {
        if (moment === 'during') halfWrite?.();
        return moment && moment !== 'after' ? (undefined as never) : write();
      } catch (error) {
        this.onFailure();
        if (meansFull(error as Error)) this.onFull();
        throw error;
      }
    });
  }
}

/** AsyncStorage 2.2, failing as its native source does. What it holds outlives each launch. */
export class MemoryStorage {
  platform: 'android' | 'ios' = 'android';
  /** Tests may read this, and damage a value in it. */
  readonly values = new Map<string, string>();
  /** In bytes. A write that would grow the storage past it fails. */
  capacity = Infinity;
  /** Asked at each read: with a key, or with none for the list of keys. */
  failsRead: (key: string | undefined) => boolean = () => false;
  /** Asked at each write and removal, for a fault that is not lack of space. */
  failsWrite: (key: string) => boolean = () => false;
  refusedWrites = 0;
  /** Keys that the manifest lists, but whose file has gone. */
  readonly #dangling = new Set<string>();

  /** Android deletes a database that fails to open, and iOS replaces a manifest that does not parse. */
  wipe(): void {
    this.values.clear();
    this.#dangling.clear();
  }

  /** The keys that would each have a file on iOS. */
  keysWithFiles(): string[] {
    return [...this.values.keys()].filter((key) => this.#hasFile(key));
  }

  /** On iOS the key is still listed, reads as null, and is then forgotten. */
  loseFile(key: string): void {
    if (this.values.delete(key)) this.#dangling.add(key);
  }

  #hasFile(key: string): boolean {
    return (this.values.get(key)?.length ?? 0) > IOS_INLINE_LIMIT;
  }

  /** iOS deletes the file of a value that shrinks or goes before it writes the manifest. */
  #halfWrite(key: string, value = ''): void {
    if (this.platform === 'ios' && this.#hasFile(key) && value.length <= IOS_INLINE_LIMIT) this.loseFile(key);
  }

  get usedBytes(): number {
    let bytes = 0;
    for (const [key, value] of this.values) bytes += key.length + Buffer.byteLength(value);
    return bytes;
  }

  #read(key: string): string | null {
    if (this.failsRead(key)) throw new Error(READ_FAULTS[this.platform]);
    this.#dangling.delete(key);
    const value = this.values.get(key) ?? null;
    if (value !== null && value.length * 3 > ANDROID_READ_LIMIT) {
      if (Buffer.byteLength(value) > ANDROID_READ_LIMIT)
        throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  #fits(key: string, value: string): boolean {
    if (this.capacity === Infinity) return true;
    const old = this.values.get(key);
    const growth = Buffer.byteLength(value) + (old === undefined ? key.length : -Buffer.byteLength(old));
    return growth <= 0 || this.usedBytes + growth <= this.capacity;
  }

  #write(key: string, value: string): void {
    if (!this.#fits(key, value)) {
      this.refusedWrites += 1;
      throw new Error(FULL[this.platform]);
    }
    this.#change(key, () => this.values.set(key, value));
  }

  #remove(key: string): void {
    this.#change(key, () => this.values.delete(key));
  }

  #change(key: string, change: () => void): void {
    const fails = this.failsWrite(key);
    // iOS keeps a refused change in memory, where reads find it and the next write may store it.
    if (!fails || this.platform === 'ios') {
      change();
      this.#dangling.delete(key);
    }
    if (fails) throw new Error(WRITE_FAULTS[this.platform]);
  }

  port(launch: Launch, writes: Writes): KeyValueStorage {
    return {
      getAllKeys: () =>
        launch.call(() => {
          if (this.failsRead(undefined)) throw new Error(READ_FAULTS[this.platform]);
          return [...this.values.keys(), ...this.#dangling].sort();
        }),
      getItem: (key) => launch.call(() => this.#read(key)),
      multiGet: (keys) => launch.call(() => keys.map((key) => [key, this.#read(key)] as const)),
      setItem: (key, value) =>
        writes.make(
          launch,
          () => this.#write(key, value),
          () => this.#halfWrite(key, value),
        ),
      removeItem: (key) =>
        writes.make(
          launch,
          () => this.#remove(key),
          () => this.#halfWrite(key),
        ),
    };
  }
}

export class MemorySecrets {
  /** Set it to null for a phone that was restored from a backup. */
  value: string | null = null;
  locked = false;

  #unlocked<T>(use: () => T): T {
    if (this.locked) throw new Error('User interaction is not allowed.');
    return use();
  }

  port(launch: Launch, writes: Writes): SecretStorage {
    const store = (value: string | null): Promise<void> =>
      writes.make(launch, () => this.#unlocked(() => void (this.value = value)));
    return {
      read: () => launch.call(() => this.#unlocked(() => this.value)),
      write: store,
      clear: () => store(null),
    };
  }
}
