import { Caller } from './caller';
import type { Stage } from './company';
import type { Handset } from './handset';
import { Journal } from './journal';
import { createRandom, VirtualClock, type Random } from './ports';
import { RunRecord } from './record';
import type { Snapshot } from './server';

/** All that one seed's run consists of. */
export class World {
  readonly clock = new VirtualClock();
  readonly random: Random;
  readonly record = new RunRecord();
  readonly journal = new Journal(this.clock.now);
  readonly office: Caller;
  readonly handsets: Handset[] = [];
  /** The jobs that the server has. */
  jobIds: string[] = [];
  backup:
    { snapshot: Snapshot; at: number; order: number; jobIds: string[]; deactivated: string[] } | undefined;
  serverDown = false;
  /** When the faults were lifted for good. */
  liftedAt = Infinity;
  /** When each deactivated user is due to be let back in. */
  readonly reactivateAt = new Map<string, number>();
  /** Requests on their way to the server, including those that their phone has given up on. */
  travelling = 0;
  readonly #lifts = new Map<string, () => void>();
  readonly #jobNames = new Map<string, string>();
  #serial = 0;

  constructor(
    readonly stage: Stage,
    seed: number,
  ) {
    this.random = createRandom(seed);
    stage.server.sources = { now: this.clock.now, newId: this.random.fork().uuid };
    this.office = new Caller(stage.server, stage.admin.user.email, stage.admin.accessToken);
  }

  /** Never the same twice in a run. */
  serial(): number {
    return (this.#serial += 1);
  }

  jobName(jobId: string): string {
    if (!this.#jobNames.has(jobId)) this.#jobNames.set(jobId, `job${this.#jobNames.size + 1}`);
    return this.#jobNames.get(jobId) ?? jobId;
  }

  /** Lifts a fault after a while, or at the end of the run if that is sooner. */
  liftAfter(milliseconds: number, name: string, lift: () => void): void {
    const once = (): void => {
      if (this.#lifts.get(name) !== once) return;
      this.#lifts.delete(name);
      this.journal.note(`  over: ${name}`);
      lift();
    };
    this.#lifts.set(name, once);
    this.clock.after(milliseconds, once);
  }

  liftAll(): void {
    for (const lift of [...this.#lifts.values()]) lift();
  }
}
