import { encode, type Guard, type Reading } from './format';
import type { Mirror } from './mirror';
import type { NamespacedStore } from './namespacedStore';

/** A namespaced store for what cannot be pulled again. Each value has a second copy; null means that there is none. */
export class MirroredStore {
  constructor(
    readonly plain: NamespacedStore,
    readonly mirror: Mirror,
  ) {}

  within(name: string): MirroredStore {
    return new MirroredStore(this.plain.within(name), this.mirror);
  }

  async read<T>(name: string, isWhole: Guard<T>): Promise<Reading<T | null>> {
    const [first] = await this.readMany([name], isWhole);
    return first?.[1] ?? { value: null };
  }

  async readMany<T>(names: string[], isWhole: Guard<T>): Promise<[string, Reading<T | null>][]> {
    const { plain, mirror } = this;
    const isWholeOrNull: Guard<T | null> = (value) => value === null || isWhole(value);
    const readings: [string, Reading<T | null>][] = [];
    for (const [name, stored] of await plain.readTexts(names)) {
      const key = plain.prefix + name;
      readings.push([
        name,
        await mirror.resolve(key, stored, (text) => plain.decode(name, text, isWholeOrNull)),
      ]);
    }
    return readings;
  }

  async write(name: string, value: object): Promise<void> {
    await this.mirror.write(this.plain.writableKey(name), encode(value));
  }

  async remove(name: string): Promise<void> {
    await this.mirror.remove(this.plain.writableKey(name));
  }

  /** Moves what is left of a damaged value, byte for byte, to another store. */
  async move(name: string, to: NamespacedStore, newName: string): Promise<void> {
    const remains = await this.mirror.readAll(this.plain.prefix + name);
    for (const [index, text] of remains.entries()) await to.writeText(`${newName}/${index}`, text);
    await this.remove(name);
  }
}
