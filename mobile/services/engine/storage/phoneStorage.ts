import { FaultLog } from '../faults/faultLog';
import type { KeyValueStorage, Ports } from '../ports';
import { CopyFolder } from './copyFolder';
import { guardedStorage, LOST } from './guardedStorage';
import { Mirror } from './mirror';
import { MirroredStore } from './mirroredStore';
import { NamespacedStore } from './namespacedStore';

const PREFIX = 'jobcard/';

/** Everything that the engine stores as text, for all of the phone's users. */
export class PhoneStorage {
  readonly faults: FaultLog;
  readonly root: MirroredStore;
  private readonly storage: KeyValueStorage;

  constructor({ storage, documents, clock }: Ports, onFault: () => void) {
    this.faults = new FaultLog(new NamespacedStore(storage, PREFIX), clock, onFault);
    this.storage = guardedStorage(storage, this.faults);
    const mirror = new Mirror(this.storage, new CopyFolder(documents), clock, this.faults);
    this.root = new MirroredStore(new NamespacedStore(this.storage, PREFIX), mirror);
  }

  /** The keys that have a value or a second copy. */
  async listKeys(): Promise<string[]> {
    const [stored, copied] = await Promise.all([
      this.storage.getAllKeys(),
      this.root.mirror.listCopiedKeys(),
    ]);
    const keys = new Set(stored);
    // An owner that only its copy remembers means a wipe. A damaged cursor makes the app say so and pull everything.
    for (const owner of copied.filter((key) => key.endsWith('/owner') && !keys.has(key))) {
      const cursor = owner.replace(/owner$/, 'cache/cursor');
      await this.faults.attempt('Mark a lost value', this.storage.setItem(cursor, LOST));
      keys.add(cursor);
    }
    return [...new Set([...keys, ...copied])];
  }
}
