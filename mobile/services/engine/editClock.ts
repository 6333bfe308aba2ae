import { LIMITS, MINUTE, toTimestamp, type Timestamp } from '@jobcard/domain';
import type { Clock } from './ports';
import type { Entry } from './storage/entries';

/** A reply that took longer was read after a sleep, and its time is out of date. */
const SLOWEST_REPLY = 5 * MINUTE;

/** The last reading of the server's clock. */
export interface ClockMark {
  serverTime: Timestamp;
  /** What to add to the phone's time. */
  offset: number;
  /** The last entry saved before it. */
  seq: number;
}

/** The phone's time, corrected by the server's. Between syncs it only moves forward. */
export class EditClock {
  /** What is added to the phone's time. It moves when that is found to have jumped. */
  offset = 0;
  private latest = { time: 0, elapsed: 0 };
  /** When the time last ran ahead of `elapsed`, unless the server's has been read since. */
  private lastGapAt = -Infinity;

  /** The time and offset just before the last large correction. */
  private corrected = { time: -Infinity, offset: 0 };

  constructor(private readonly clock: Clock) {}

  /** The entries saved since the mark are the record of how far the time had got before this launch. */
  resume(mark: ClockMark | null, entries: Entry[]): void {
    this.offset = mark?.offset ?? 0;
    const reached = entries.reduce(
      (latest, { seq, savedAt }) => (seq > (mark?.seq ?? 0) && savedAt > latest ? savedAt : latest),
      mark?.serverTime ?? toTimestamp(0),
    );
    this.latest = { time: Date.parse(reached) + 1, elapsed: this.clock.elapsed() };
    this.lastGapAt = this.now();
  }

  now(): number {
    const elapsed = this.clock.elapsed();
    const reading = this.clock.now() + this.offset;
    const atLeast = this.latest.time + Math.floor(elapsed - this.latest.elapsed);
    // The phone's clock was set back. Carrying on from where it was keeps a running timer true.
    if (reading < atLeast) this.offset += atLeast - reading;
    if (reading > atLeast + MINUTE) this.lastGapAt = reading;
    this.latest = { time: Math.max(reading, atLeast), elapsed };
    return this.latest.time;
  }

  /** An edit's time. It is never before the value that it replaces on screen, so that it wins over that. */
  stamp(replaces?: Timestamp | null): Timestamp {
    const now = toTimestamp(this.now());
    return replaces && replaces > now ? replaces : now;
  }

  /**
   * Whether some of the time since then went unmeasured. A sleep, a restart and a clock that was set
   * forward all look like this, and only the server's time tells them apart.
   */
  hasGapSince(at: Timestamp = toTimestamp(0)): boolean {
    this.now();
    return this.lastGapAt > Date.parse(at);
  }

  /** The offset under which a recent time was read, since a sync can correct the clock while a client signs. */
  offsetAt(time: number): number {
    const isOlder = Math.abs(time - this.corrected.time) < Math.abs(time - this.now());
    return isOlder ? this.corrected.offset : this.offset;
  }

  /** Forgets whatever the phone's clock has said, however wild. `askedAt` is `now()` before the request. */
  setBy(serverTime: Timestamp, seq: number, askedAt = this.now()): ClockMark {
    if (this.now() - askedAt <= SLOWEST_REPLY) {
      const time = Date.parse(serverTime);
      const before = { time: this.now(), offset: this.offset };
      if (Math.abs(time - before.time) > LIMITS.clockToleranceMinutes * MINUTE) this.corrected = before;
      this.offset = time - this.clock.now();
      this.latest = { time, elapsed: this.clock.elapsed() };
      this.lastGapAt = -Infinity;
    }
    return { serverTime, offset: this.offset, seq };
  }
}
