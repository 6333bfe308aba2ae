import type { Drafts } from '../../../types/capture';
import type { NamespacedStore } from './namespacedStore';

export class DraftStore implements Drafts {
  private readonly values = new Map<string, string>();

  constructor(
    private readonly store: NamespacedStore,
    /** Runs a write under the outbox's mutex, evicting if it must. */
    private readonly runWrite: (write: () => Promise<void>) => Promise<void>,
  ) {}

  async load(storageKeys: readonly string[]): Promise<void> {
    const names = this.store.keysIn(storageKeys);
    for (const [key, reading] of await this.store.readMany<string>(
      names,
      (value) => typeof value === 'string',
    )) {
      if (!reading.unreadable) this.values.set(key, reading.value);
    }
  }

  get(key: string): string | undefined {
    return this.values.get(key);
  }

  async set(key: string, value: string | null): Promise<void> {
    if (value !== null) {
      this.values.set(key, value);
      await this.runWrite(() => this.store.write(key, value));
    } else if (this.values.delete(key)) {
      await this.runWrite(() => this.store.remove(key));
    }
  }

  async forgetJobs(isGone: (jobId: string) => boolean): Promise<void> {
    for (const key of [...this.values.keys()]) {
      const [jobId = '', rest] = key.split('/');
      if (rest !== undefined && isGone(jobId)) await this.set(key, null);
    }
  }
}
