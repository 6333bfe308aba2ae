import type { KeyValueStorage, SecretStorage } from '../../../mobile/services/engine/ports';
import type { Launch } from './launch';

export const ANDROID_READ_LIMIT = 2 * 1024 * 1024;
export const ANDROID_DEFAULT_CAPACITY = 6 * 1024 * 1024;

export type KillMoment = 'before' | 'after';

/** Counts a phone's writes to storage, secrets and files, and kills the app at a chosen one. */
export class Writes {
  count = 0;
  /** Called whenever one fails. */
  onFailure = (): void => undefined;
  #planned: { at: number; moment: KillMoment } | undefined;

  /** 1 is the next write. */
  killAt(nth: number, moment: KillMoment): void {
    this.#planned = { at: this.count + nth, moment };
  }

  spare(): void {
    this.#planned = undefined;
  }

  make<T>(launch: Launch, write: () => T): Promise<T> {
    return launch.call(() => {
      this.count += 1;
      const moment = this.#planned?.at === this.count ? this.#planned.moment : undefined;
      if (moment) launch.kill();
      try {
        return moment === 'before' ? (undefined as never) : write();
      } catch (error) {
        this.onFailure();
        throw error;
      }
    });
  }
}

/** AsyncStorage as it behaves on Android. What it holds outlives each launch. */
export class MemoryStorage {
  /** Tests may read this, and damage a value in it. */
  readonly values = new Map<string, string>();
  /** In bytes. A write that would grow the storage past it fails. */
  capacity = Infinity;
  /** Asked at each read: with a key, or with none for the list of keys. */
  failsRead: (key: string | undefined) => boolean = () => false;
  refusedWrites = 0;

  get usedBytes(): number {
    let bytes = 0;
    for (const [key, value] of this.values) bytes += key.length + Buffer.byteLength(value);
    return bytes;
  }

  #read(key: string): string | null {
    if (this.failsRead(key)) throw new Error('disk I/O error (code 10 SQLITE_IOERR)');
    const value = this.values.get(key) ?? null;
    if (value !== null && value.length * 3 > ANDROID_READ_LIMIT) {
      if (Buffer.byteLength(value) > ANDROID_READ_LIMIT)
        throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  #write(key: string, value: string): void {
    if (this.capacity < Infinity) {
      const old = this.values.get(key);
      const growth = Buffer.byteLength(value) + (old === undefined ? key.length : -Buffer.byteLength(old));
      if (growth > 0 && this.usedBytes + growth > this.capacity) {
        this.refusedWrites += 1;
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      }
    }
    this.values.set(key, value);
  }

  port(launch: Launch, writes: Writes): KeyValueStorage {
    return {
      getAllKeys: () =>
        launch.call(() => {
          if (this.failsRead(undefined)) throw new Error('disk I/O error (code 10 SQLITE_IOERR)');
          return [...this.values.keys()].sort();
        }),
      getItem: (key) => launch.call(() => this.#read(key)),
      multiGet: (keys) => launch.call(() => keys.map((key) => [key, this.#read(key)] as const)),
      setItem: (key, value) => writes.make(launch, () => this.#write(key, value)),
      removeItem: (key) => writes.make(launch, () => void this.values.delete(key)),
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
