import type { KeyValueStorage } from '../ports';

/** Stored with every value. A release that changes a stored shape raises it, and migrates here. */
const FORMAT = 1;

export type Unreadable = 'for_now' | 'damaged';
export type Reading<T> = { value: T; unreadable?: undefined } | { unreadable: Unreadable };
type Guard<T> = (value: T) => boolean;

function decode<T>(text: string | null, isWhole: Guard<T>): Reading<T> {
  try {
    const { format, value } = JSON.parse(text ?? '') as { format: unknown; value: T };
    return format === FORMAT && isWhole(value) ? { value } : { unreadable: 'damaged' };
  } catch {
    return { unreadable: 'damaged' };
  }
}

/** Versioned JSON values under one key prefix. A value that cannot be read is reported, never taken for empty. */
export class NamespacedStore {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
  ) {}

  within(name: string): NamespacedStore {
    return new NamespacedStore(this.storage, `${this.prefix}${name}/`);
  }

  /** Which of the storage's keys are on this store. */
  keysIn(keys: readonly string[]): string[] {
    return keys.filter((key) => key.startsWith(this.prefix)).map((key) => key.slice(this.prefix.length));
  }

  read<T>(name: string, isWhole: Guard<T>): Promise<Reading<T>> {
    return this.storage.getItem(this.prefix + name).then(
      (text) => decode(text, isWhole),
      () => ({ unreadable: 'for_now' }),
    );
  }

  async readMany<T>(names: string[], isWhole: Guard<T>): Promise<[string, Reading<T>][]> {
    if (names.length === 0) return [];
    try {
      const texts = new Map(await this.storage.multiGet(names.map((name) => this.prefix + name)));
      return names.map((name) => [name, decode(texts.get(this.prefix + name) ?? null, isWhole)]);
    } catch {
      // One bad value fails the whole call, and must not hide the others.
      return Promise.all(names.map(async (name) => [name, await this.read(name, isWhole)]));
    }
  }

  write(name: string, value: unknown): Promise<void> {
    return this.storage.setItem(this.prefix + name, JSON.stringify({ format: FORMAT, value }));
  }

  remove(name: string): Promise<void> {
    return this.storage.removeItem(this.prefix + name);
  }

  /** Moves a value, byte for byte, to another store. */
  async move(name: string, to: NamespacedStore, newName: string): Promise<void> {
    await this.storage.setItem(to.prefix + newName, (await this.storage.getItem(this.prefix + name)) ?? '');
    await this.remove(name);
  }
}
