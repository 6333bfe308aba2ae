import type { FaultLog } from '../faults/faultLog';
import type { FileStorage } from '../ports';
import type { NamespacedStore } from './namespacedStore';

const KEY = 'loose-files';

/**
 * Files that are about to gain or lose their outbox entry. A kill can fall between the file and its entry,
 * so the list is stored first. No file is ever deleted merely because no entry names it.
 */
export class LooseFiles {
  private paths = new Set<string>();

  constructor(
    private readonly store: NamespacedStore,
    private readonly files: FileStorage,
    private readonly faults: FaultLog,
  ) {}

  /** At a launch, deletes the listed files that were left without an entry. */
  async sweep(storageKeys: readonly string[], isNeeded: (path: string) => boolean): Promise<void> {
    if (!storageKeys.includes(this.store.prefix + KEY)) return;
    const reading = await this.store.read<string[]>(KEY, Array.isArray);
    if (!reading.unreadable) await this.delete(reading.value.filter((path) => !isNeeded(path)));
    await this.flush();
  }

  async add(paths: string[]): Promise<void> {
    await this.change(new Set([...this.paths, ...paths]));
  }

  /** For files that now have their entry, or have been deleted. */
  async settle(paths: string[]): Promise<void> {
    await this.change(new Set([...this.paths].filter((path) => !paths.includes(path))));
  }

  async delete(paths: string[]): Promise<void> {
    for (const path of paths) await this.faults.attempt('Delete a file', this.files.remove(path));
  }

  private async change(paths: Set<string>): Promise<void> {
    if (paths.size === this.paths.size) return;
    this.paths = paths;
    await this.flush();
  }

  /** If the list cannot be stored, a kill can only leave a file too many. */
  private async flush(): Promise<void> {
    const { store, paths } = this;
    await this.faults.attempt(
      'List loose files',
      paths.size > 0 ? store.write(KEY, [...paths]) : store.remove(KEY),
    );
  }
}
