import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Clock } from '../../../mobile/services/engine/ports';

const SAMPLE_MORNING = Date.parse('2027-01-05T06:00:00.000Z');
const LONGEST_WAIT = 24 * 60 * 60_000;

interface Timer {
  at: number;
  run: () => void;
}

/**
 * True time. It moves only when told to, and timers fire one at a time, each after all that the last
 * one set off has finished. The same calls therefore always interleave in the same way.
 */
export class VirtualClock {
  /** Soonest last. */
  #timers: Timer[] = [];
  #working = new Set<Promise<unknown>>();
  #time: number;
  /** How long phones have slept so deeply that their count of elapsed time stood still. */
  uncounted = 0;

  constructor(start = SAMPLE_MORNING) {
    this.#time = start;
  }

  readonly now = (): number => this.#time;

  after(milliseconds: number, run: () => void): () => void {
    const timer = { at: this.#time + Math.max(0, Math.ceil(milliseconds)), run };
    this.#timers.splice(this.#timers.findLastIndex(({ at }) => at > timer.at) + 1, 0, timer);
    return () => {
      const index = this.#timers.lastIndexOf(timer);
      if (index >= 0) this.#timers.splice(index, 1);
    };
  }

  /** Resolves once something has moved the clock that far. */
  sleep(milliseconds: number): Promise<void> {
    return new Promise((resolve) => this.after(milliseconds, resolve));
  }

  /** Time stands still until this real work, such as a request inside the server, has ended. */
  track<T>(work: Promise<T>): Promise<T> {
    const forget = (): void => void this.#working.delete(ended);
    const ended: Promise<void> = work.then(forget, forget);
    this.#working.add(ended);
    return work;
  }

  /** Waits until nothing more can happen without time passing. */
  async idle(): Promise<void> {
    do {
      await Promise.all(this.#working);
      await nextTurn();
    } while (this.#working.size > 0);
  }

  /** Lets time pass, firing each timer that falls due. Stops early once `done` is true. */
  async advance(milliseconds: number, done: () => boolean = () => false): Promise<void> {
    const end = this.#time + milliseconds;
    await this.idle();
    while (!done()) {
      const timer = this.#timers.at(-1);
      if (!timer || timer.at > end) {
        this.#time = Math.max(this.#time, end);
        return;
      }
      this.#timers.pop();
      this.#time = Math.max(this.#time, timer.at);
      timer.run();
      await this.idle();
    }
  }

  /** Lets just as much time pass as `work` needs. */
  async finish<T>(work: Promise<T>, limit = LONGEST_WAIT): Promise<T> {
    let ended = false;
    const end = (): boolean => (ended = true);
    work.then(end, end);
    await this.advance(limit, () => ended);
    if (!ended) throw new Error(`Still not finished after ${limit} ms of virtual time.`);
    return work;
  }

  /** Moves on as a sleeping phone does: each overdue timer fires once, late, at the next `advance`. */
  skip(milliseconds: number, { counted = true } = {}): void {
    this.#time += milliseconds;
    if (!counted) this.uncounted += milliseconds;
  }
}

/** One launch's view of true time. */
export function phoneClock(clock: VirtualClock, skew: () => number, alive: () => boolean): Clock {
  const awake = (): number => clock.now() - clock.uncounted;
  const launchedAt = awake();
  return {
    now: () => clock.now() + skew(),
    elapsed: () => awake() - launchedAt,
    after: (milliseconds, run) =>
      clock.after(milliseconds, () => {
        if (alive()) run();
      }),
  };
}
