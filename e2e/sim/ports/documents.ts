import type { DocumentStorage } from '../../../mobile/services/engine/ports';
import type { Launch } from './launch';
import type { Writes } from './storage';

/** How long the system may keep a change in memory before it reaches the disk. */
const WRITE_BACK_MS = 30_000;

const firstHalf = (text: string): string => text.slice(0, text.length >> 1);

/** Text files as expo-file-system writes them: in place, and never flushed. They outlive each launch. */
export class MemoryDocuments {
  /** By name. Tests may lose or damage one. */
  readonly texts = new Map<string, string>();
  full = false;
  /** Asked at each read: with a name, or with none for the list. */
  failsRead: (name: string | undefined) => boolean = () => false;
  /** Asked at each write and removal, for a fault that is not lack of space. */
  failsWrite: (name: string) => boolean = () => false;
  #unflushed: { name: string; at: number; removed?: string }[] = [];

  constructor(private readonly now: () => number = Date.now) {}

  /** What a flat battery does to the last 30 s: files that were written are cut short, and removed ones are back. */
  cutPower(): void {
    for (const { name, removed } of this.#recent().reverse()) {
      const text = removed ?? this.texts.get(name);
      if (text !== undefined) this.texts.set(name, removed ?? firstHalf(text));
    }
    this.#unflushed = [];
  }

  #recent(): { name: string; at: number; removed?: string }[] {
    const flushed = this.#unflushed.findIndex(({ at }) => this.now() - at < WRITE_BACK_MS);
    this.#unflushed.splice(0, flushed < 0 ? Infinity : flushed);
    return this.#unflushed;
  }

  #write(name: string, text: string): void {
    const fault = this.full ? 'ENOSPC (No space left on device)' : this.failsWrite(name) && 'EIO (I/O error)';
    this.texts.set(name, fault ? '' : text);
    this.#recent().push({ name, at: this.now() });
    if (fault) throw new Error(`java.io.IOException: write failed: ${fault}`);
  }

  #remove(name: string): void {
    if (this.failsWrite(name)) throw new Error('Unable to delete file or directory');
    const removed = this.texts.get(name);
    if (this.texts.delete(name)) this.#recent().push({ name, at: this.now(), removed });
  }

  port(launch: Launch, writes: Writes): DocumentStorage {
    const read = <T>(name: string | undefined, use: () => T): Promise<T> =>
      launch.call(() => {
        if (this.failsRead(name)) throw new Error('java.io.IOException: read failed: EIO (I/O error)');
        return use();
      });
    return {
      list: () => read(undefined, () => [...this.texts.keys()]),
      read: (name) => read(name, () => this.texts.get(name) ?? null),
      write: (name, text) =>
        writes.make(
          launch,
          () => this.#write(name, text),
          () => this.#write(name, firstHalf(text)),
        ),
      remove: (name) => writes.make(launch, () => this.#remove(name)),
    };
  }
}
