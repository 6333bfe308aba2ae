import type { DocumentStorage } from '../ports';

// With no percent sign or slash, which a file's URI would read as its own.
const fileName = (key: string, generation: number): string =>
  `${key.replace(/[^a-zA-Z0-9.-]/g, (char) => `_${char.charCodeAt(0).toString(16)}`)}.${generation}.json`;

function parseFileName(name: string): { key: string; generation: number } | undefined {
  const [, escaped, generation] = /^(.+)\.(\d+)\.json$/.exec(name) ?? [];
  const key = escaped?.replace(/_(..)/g, (_match, code: string) => String.fromCharCode(parseInt(code, 16)));
  return key === undefined ? undefined : { key, generation: Number(generation) };
}

/**
 * Copies of stored values, as files. A write is not atomic, so each one makes a new file with the next
 * generation number, and the older file goes only afterwards.
 */
export class CopyFolder {
  private readonly generations = new Map<string, number[]>();

  constructor(private readonly documents: DocumentStorage) {}

  /** Reads the folder's list, and gives the keys that have a copy. */
  async listKeys(): Promise<string[]> {
    const files = (await this.documents.list()).flatMap((name) => parseFileName(name) ?? []);
    this.generations.clear();
    for (const { key, generation } of files.sort((a, b) => b.generation - a.generation))
      this.generations.set(key, [...this.generationsOf(key), generation]);
    return [...this.generations.keys()];
  }

  /** Newest first. */
  generationsOf(key: string): number[] {
    return this.generations.get(key) ?? [];
  }

  nextGeneration(key: string): number {
    return (this.generationsOf(key)[0] ?? 0) + 1;
  }

  read(key: string, generation: number): Promise<string | null> {
    return this.documents.read(fileName(key, generation));
  }

  /** The file does not count until `adopt`, so the next try after a failure overwrites it. */
  write(key: string, generation: number, text: string): Promise<void> {
    return this.documents.write(fileName(key, generation), text);
  }

  /** Makes a written file the key's copy, and removes the others. */
  async adopt(key: string, generation: number): Promise<void> {
    const older = this.generationsOf(key);
    this.generations.set(key, [generation, ...older]);
    await this.remove(key, older);
  }

  /** Oldest first, so that a kill on the way never leaves an older copy as the newest. */
  async remove(key: string, generations: number[]): Promise<void> {
    for (const generation of [...generations].sort((a, b) => a - b)) {
      await this.documents.remove(fileName(key, generation));
      this.generations.set(
        key,
        this.generationsOf(key).filter((other) => other !== generation),
      );
    }
  }

  /** Includes the file that a failed write may have left. */
  removeAll(key: string): Promise<void> {
    return this.remove(key, [...this.generationsOf(key), this.nextGeneration(key)]);
  }
}
