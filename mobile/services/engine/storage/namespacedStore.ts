import type { KeyValueStorage } from '../ports';
import { decode, encode, NewerFormatError, type Guard, type Reading } from './format';

export type { Reading, Unreadable } from './format';

/** Null if there is none, and undefined if it could not be read. */
export type StoredText = string | null | undefined;

/** Versioned JSON values under one key prefix. A value that cannot be read is reported, never taken for empty. */
export class NamespacedStore {
  constructor(
    private readonly storage: KeyValueStorage,
    readonly prefix: string,
    /** Keys that were found to hold a newer app's values. They are never written or removed. */
    private readonly newerKeys = new Set<string>(),
  ) {}

  within(name: string): NamespacedStore {
    return new NamespacedStore(this.storage, `${this.prefix}${name}/`, this.newerKeys);
  }

  /** Which of the storage's keys are in this store. */
  keysIn(keys: readonly string[]): string[] {
    return keys.filter((key) => key.startsWith(this.prefix)).map((key) => key.slice(this.prefix.length));
  }

  async read<T>(name: string, isWhole: Guard<T>): Promise<Reading<T>> {
    return this.decode(name, await this.readText(name), isWhole);
  }

  async readMany<T>(names: string[], isWhole: Guard<T>): Promise<[string, Reading<T>][]> {
    return (await this.readTexts(names)).map(([name, text]) => [name, this.decode(name, text, isWhole)]);
  }

  async readTexts(names: string[]): Promise<[string, StoredText][]> {
    if (names.length === 0) return [];
    try {
      const texts = new Map(await this.storage.multiGet(names.map((name) => this.prefix + name)));
      return names.map((name) => [name, texts.get(this.prefix + name) ?? null]);
    } catch {
      // One bad value fails the whole call, and must not hide the others.
      return Promise.all(names.map(async (name) => [name, await this.readText(name)]));
    }
  }

  decode<T>(name: string, text: StoredText, isWhole: Guard<T>): Reading<T> {
    if (text === undefined) return { unreadable: 'for_now' };
    const reading = decode(this.prefix + name, text, isWhole);
    if (reading.unreadable === 'newer') this.newerKeys.add(this.prefix + name);
    return reading;
  }

  write(name: string, value: unknown): Promise<void> {
    return this.writeText(name, encode(value));
  }

  async writeText(name: string, text: string): Promise<void> {
    await this.storage.setItem(this.writableKey(name), text);
  }

  async remove(name: string): Promise<void> {
    await this.storage.removeItem(this.writableKey(name));
  }

  /** Throws if a newer app's value is there. */
  writableKey(name: string): string {
    if (this.newerKeys.has(this.prefix + name)) throw new NewerFormatError();
    return this.prefix + name;
  }

  private readText(name: string): Promise<StoredText> {
    return this.storage.getItem(this.prefix + name).catch(() => undefined);
  }
}
