import type { Drafts } from '../../../types/capture';
import type { NamespacedStore } from './namespacedStore';

export class DraftStore implements Drafts {
  /** It gets a new identity at each change. */
  all: Readonly<Record<string, string>> = {};

  constructor(
    private readonly store: NamespacedStore,
    /** Runs a write under the outbox's mutex, evicting if it must. */
    private readonly runWrite: (write: () => Promise<void>) => Promise<void>,
    private readonly onChange: () => void,
  ) {}

  async load(storageKeys: readonly string[]): Promise<void> {
    const names = this.store.keysIn(storageKeys);
    const readings = await this.store.readMany<string>(names, (value) => typeof value === 'string');
    this.all = Object.fromEntries(
      readings.flatMap(([key, reading]) => (reading.unreadable ? [] : [[key, reading.value]])),
    );
  }

  get(key: string): string | undefined {
    return this.all[key];
  }

  async set(key: string, value: string | null): Promise<void> {
    const { [key]: old, ...others } = this.all;
    if (value === null && old === undefined) return;
    this.all = value === null ? others : { ...others, [key]: value };
    this.onChange();
    await this.runWrite(() => (value === null ? this.store.remove(key) : this.store.write(key, value)));
  }

  async forgetJobs(isGone: (jobId: string) => boolean): Promise<void> {
    for (const key of Object.keys(this.all)) {
      const [jobId = '', rest] = key.split('/');
      if (rest !== undefined && isGone(jobId)) await this.set(key, null);
    }
  }
}
