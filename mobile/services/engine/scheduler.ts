import { MINUTE, SECOND } from '@jobcard/domain';
import type { Ports } from './ports';
import type { SyncResult } from './sync';

const PERIOD = 2 * MINUTE;
const FIRST_RETRY = 2 * SECOND;
const LONGEST_RETRY = 5 * MINUTE;
/** A sync follows a pause in saving, so that a note is not sent at every keystroke... */
const PAUSE_AFTER_SAVE = 2 * SECOND;
/** ...but no later than this after the first unsent save. */
const LONGEST_AFTER_SAVE = 15 * SECOND;

export type SyncKind = 'full' | 'pull';
type Timer = 'period' | 'retry' | 'pause' | 'sinceSave';

/** Decides when to sync, and runs one sync at a time. */
export class Scheduler {
  /** A full sync has been asked for and has not begun. */
  wanted = false;
  private running: Promise<void> | undefined;
  private failures = 0;
  private lastPulled = true;
  private stopped = false;
  private readonly timers = new Map<Timer, () => void>();

  constructor(
    private readonly ports: Pick<Ports, 'clock' | 'random'>,
    /** Never rejects. */
    private readonly attempt: (kind: SyncKind) => Promise<SyncResult>,
  ) {}

  start(): void {
    this.startPeriod();
    void this.run('full');
  }

  /** For a reconnect, the foreground and Sync now. */
  now(): Promise<void> {
    this.failures = 0;
    return this.run('full');
  }

  afterSave(): void {
    this.setTimer('pause', PAUSE_AFTER_SAVE, () => void this.run('full'));
    if (!this.timers.has('sinceSave'))
      this.setTimer('sinceSave', LONGEST_AFTER_SAVE, () => void this.run('full'));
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
    if (kind === 'pull' && !this.wanted && !this.stopped) {
      const { pulled, again } = await this.attempt('pull');
      if (again || (pulled && !this.lastPulled)) [this.failures, this.wanted] = [0, true];
    }
    while (this.wanted && !this.stopped) {
      this.wanted = false;
      this.clearTimers('retry', 'pause', 'sinceSave');
      const { failure, pulled, again } = await this.attempt('full');
      this.wanted ||= again;
      this.lastPulled = pulled;
      if (failure) this.backOff();
      else this.failures = 0;
    }
    this.running = undefined;
  }

  private backOff(): void {
    const longest = Math.min(LONGEST_RETRY, FIRST_RETRY * 2 ** this.failures++);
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
