import { MINUTE, SECOND } from '@jobcard/domain';
import type { SyncFailure } from './network/failure';
import type { Ports } from './ports';
import type { SyncResult } from './sync';

const PERIOD = 2 * MINUTE;
const FIRST_RETRY = 2 * SECOND;
const LONGEST_RETRY = 5 * MINUTE;
/** A link that has just carried something is likely to return soon, and only for a few seconds. */
const QUICK_RETRY = SECOND;
const QUICK_RETRIES_FOR = MINUTE;
/** A sync follows a pause in saving, so that a note is not sent at every keystroke... */
const PAUSE_AFTER_SAVE = 2 * SECOND;
/** ...but no later than this after the first unsent save. */
const LONGEST_AFTER_SAVE = 15 * SECOND;

export type SyncKind = 'full' | 'pull';
type Timer = 'period' | 'retry' | 'retryAfter' | 'pause' | 'sinceSave';

interface Syncer {
  /** Never rejects. */
  attempt(kind: SyncKind): Promise<SyncResult>;
  /** The connection may be another than the one that has been failing. */
  reconnected(): void;
}

/** Decides when to sync, and runs one sync at a time. */
export class Scheduler {
  /** A full sync has been asked for and has not begun. */
  wanted = false;
  private running: Promise<void> | undefined;
  private failures = 0;
  private progressedAt = -Infinity;
  private wasReached = true;
  private hasUrgentSave = false;
  private stopped = false;
  private readonly timers = new Map<Timer, () => void>();

  constructor(
    private readonly ports: Pick<Ports, 'clock' | 'random' | 'isOnMobileData'>,
    private readonly syncer: Syncer,
  ) {}

  start(): void {
    this.startPeriod();
    void this.run('full');
  }

  /** For a reconnect, the foreground and Sync now. */
  now(): Promise<void> {
    this.failures = 0;
    this.syncer.reconnected();
    return this.run('full');
  }

  /** On mobile data, a save that `canWait` goes with the next poll, since a request costs more than it carries. */
  afterSave({ canWait = false } = {}): void {
    this.hasUrgentSave ||= !canWait;
    const sync = async (): Promise<void> => {
      if (this.hasUrgentSave || !(await this.ports.isOnMobileData?.())) await this.run('full');
    };
    this.setTimer('pause', PAUSE_AFTER_SAVE, () => void sync());
    if (!this.timers.has('sinceSave')) this.setTimer('sinceSave', LONGEST_AFTER_SAVE, () => void sync());
  }

  progressed(): void {
    this.failures = 0;
    this.progressedAt = this.ports.clock.elapsed();
  }

  /** Resolves once the sync under way has ended. */
  async stop(): Promise<void> {
    this.stopped = true;
    this.clearTimers(...this.timers.keys());
    await this.running;
  }

  private startPeriod(): void {
    this.setTimer('period', PERIOD, () => {
      this.startPeriod();
      if (!this.running) void this.run(this.timers.has('retry') ? 'pull' : 'full');
    });
  }

  private run(kind: SyncKind): Promise<void> {
    this.wanted ||= kind === 'full';
    this.running ??= this.drain(kind);
    return this.running;
  }

  private async drain(kind: SyncKind): Promise<void> {
    // Triggers that arrive together make one sync.
    await Promise.resolve();
    if (kind === 'pull' && !this.wanted && this.mayRun) {
      const { failure, pulled, again } = await this.syncer.attempt('pull');
      if (failure) this.waitAsAsked(failure);
      if (again || (pulled && !this.wasReached)) [this.failures, this.wanted] = [0, true];
    }
    while (this.wanted && this.mayRun) {
      this.wanted = this.hasUrgentSave = false;
      this.clearTimers('retry', 'pause', 'sinceSave');
      const { failure, pulled, again } = await this.syncer.attempt('full');
      this.wanted ||= again;
      // A busy server was within reach, so a poll that passes is no reason to push sooner.
      this.wasReached = pulled || failure?.details.retryAfter !== undefined;
      if (pulled) this.startPeriod();
      if (failure) this.backOff(failure);
      else this.failures = 0;
    }
    this.running = undefined;
  }

  private get mayRun(): boolean {
    return !this.stopped && !this.timers.has('retryAfter');
  }

  /** No trigger starts a sync before the server's `Retry-After` is over. */
  private waitAsAsked({ details: { retryAfter } }: SyncFailure): void {
    if (retryAfter === undefined) return;
    const delay = Math.min(LONGEST_RETRY, Math.round(retryAfter * (1 + this.ports.random() / 2)));
    this.setTimer('retryAfter', delay, () => {
      if (this.wanted) void this.run('full');
    });
  }

  private backOff(failure: SyncFailure): void {
    this.waitAsAsked(failure);
    const isQuick = failure.unanswered && this.ports.clock.elapsed() - this.progressedAt < QUICK_RETRIES_FOR;
    const longest = isQuick ? QUICK_RETRY : Math.min(LONGEST_RETRY, FIRST_RETRY * 2 ** this.failures++);
    // Jitter keeps a fleet of phones from all returning in the same second.
    this.setTimer(
      'retry',
      Math.round(longest * (0.5 + this.ports.random() / 2)),
      () => void this.run('full'),
    );
  }

  private setTimer(name: Timer, delay: number, run: () => void): void {
    this.clearTimers(name);
    if (this.stopped) return;
    const fire = (): void => {
      this.timers.delete(name);
      run();
    };
    this.timers.set(name, this.ports.clock.after(delay, fire));
  }

  private clearTimers(...names: Timer[]): void {
    for (const name of names) {
      this.timers.get(name)?.();
      this.timers.delete(name);
    }
  }
}
