import { toTimestamp } from '@jobcard/domain';
import { Mutex } from 'async-mutex';
import type { Fault } from '../../../types/phone';
import type { Clock } from '../ports';
import type { NamespacedStore } from '../storage/namespacedStore';
import { describeError } from './describeError';

export const FAULTS_KEPT = 50;
const KEY = 'faults';

const isWhole = (faults: Fault[]): boolean =>
  faults.every(({ at, what, cause }) => [at, what, cause].every((part) => typeof part === 'string'));

/** A repeat moves to the top and is counted, so that one fault cannot crowd out the rest. */
function withFault(faults: readonly Fault[], fault: Fault): Fault[] {
  const same = faults.find(({ what, cause }) => what === fault.what && cause === fault.cause);
  const counted = { ...fault, count: fault.count + (same?.count ?? 0) };
  return [counted, ...faults.filter((other) => other !== same)].slice(0, FAULTS_KEPT);
}

/** The phone's latest sync and storage faults, for whoever gives support. It never throws. */
export class FaultLog {
  private faults: readonly Fault[] = [];
  /** What storage holds. Undefined until it has been read. */
  private stored: readonly Fault[] | undefined;
  private readonly mutex = new Mutex();

  constructor(
    private readonly store: NamespacedStore,
    private readonly clock: Clock,
    private readonly onChange: () => void,
  ) {}

  /** Newest first. It keeps its identity until it changes. */
  readonly list = (): readonly Fault[] => this.faults;

  /** `what` is fixed text that names the step, such as "Store the cache". It must hold no data. */
  record(what: string, error: unknown): void {
    const at = toTimestamp(this.clock.now());
    this.faults = withFault(this.faults, { at, what, cause: describeError(error), count: 1 });
    this.onChange();
    void this.flush();
  }

  /** For work that is safe to leave undone. False if it failed, and the cause is then recorded. */
  attempt(what: string, work: Promise<unknown>): Promise<boolean> {
    return work.then(
      () => true,
      (error: unknown) => {
        this.record(what, error);
        return false;
      },
    );
  }

  /** The log as plain text, to share. */
  report(): string {
    return this.faults
      .map(({ at, what, cause, count }) => `${at} ${what}${count > 1 ? ` (${count} times)` : ''}: ${cause}`)
      .join('\n');
  }

  /** Takes in the faults of earlier launches, once, and stores the new ones. */
  flush(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!this.stored) await this.load();
      const { faults } = this;
      if (!this.stored || faults === this.stored) return;
      // If storage is the trouble, the log stays in memory and the next fault tries again.
      await this.store.write(KEY, faults).then(
        () => (this.stored = faults),
        () => undefined,
      );
    });
  }

  private async load(): Promise<void> {
    const reading = await this.store.read(KEY, isWhole);
    if (reading.unreadable && reading.unreadable !== 'damaged') return;
    this.stored = reading.unreadable ? [] : reading.value;
    this.faults = this.faults.reduceRight(withFault, this.stored);
    if (this.stored.length > 0) this.onChange();
  }
}
