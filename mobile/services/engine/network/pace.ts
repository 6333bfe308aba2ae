import { MINUTE, SECOND } from '@jobcard/domain';
import type { Clock } from '../ports';
import { SyncFailure } from './failure';

/** How long a request should take. A longer one spares round trips, but wastes more if the link drops. */
const AIM = { strongSignal: 8 * SECOND, weakSignal: 2.5 * SECOND };
const DROP_REMEMBERED = 10 * MINUTE;
/** A request that fails sooner than this probably found no signal at all, which says nothing of its size. */
const AT_ONCE = SECOND;
const GROWTH = { steady: 8, afterFailure: 2 };

interface Sizes {
  smallest: number;
  first: number;
  largest: number;
  /** Carrying this much in a second takes about 150 kbit/s, which counts as a strong signal. */
  strong: number;
}

/** Sizes batches or pages to the link: halves them when a request gets no answer, and grows them while they pass. */
export class Pace {
  size: number;
  /** The size before any failures that came at once. The first request to pass goes back to it. */
  private tested: number;
  private droppedAt = -Infinity;
  private growth = GROWTH.steady;

  constructor(
    private readonly clock: Clock,
    readonly sizes: Sizes,
  ) {
    this.size = this.tested = sizes.first;
  }

  /**
   * Runs a request of up to this size, and learns from it. `carried` gives the size that it really had,
   * or nothing for the last request of a transfer: the next transfer starts no larger than `first`.
   */
  async run<T>(
    size: number,
    request: () => Promise<T>,
    carried: (reply: T) => number | undefined,
  ): Promise<T> {
    const startedAt = this.clock.elapsed();
    const took = (): number => Math.max(1, this.clock.elapsed() - startedAt);
    try {
      const reply = await request();
      this.resize(Math.min(this.tested * this.growth, this.fitting(carried(reply), took())));
      this.tested = this.size;
      return reply;
    } catch (error) {
      if (error instanceof SyncFailure && error.unanswered) {
        this.resize(Math.min(size, this.size) / 2);
        this.growth = GROWTH.afterFailure;
        if (took() >= AT_ONCE) [this.tested, this.droppedAt] = [this.size, this.clock.elapsed()];
      }
      throw error;
    }
  }

  /** For a new connection. Hours with no signal must not leave a backlog to go in the smallest batches. */
  reconnected(): void {
    this.size = this.tested;
    this.growth = GROWTH.steady;
  }

  private fitting(carried: number | undefined, took: number): number {
    if (carried === undefined) return this.sizes.first;
    const isFast = (carried * SECOND) / took >= this.sizes.strong;
    const hasHeld = this.clock.elapsed() - this.droppedAt >= DROP_REMEMBERED;
    const aim = isFast && hasHeld ? AIM.strongSignal : AIM.weakSignal;
    const inAim = (carried * aim) / took;
    // A short request is mostly its round trip, so it is no reason to shrink.
    return took < aim ? Math.max(this.tested, inAim) : inAim;
  }

  private resize(size: number): void {
    this.size = Math.round(Math.min(this.sizes.largest, Math.max(this.sizes.smallest, size)));
  }
}
