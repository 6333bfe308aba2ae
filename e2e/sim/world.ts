import type { JobDetail } from '@jobcard/domain';
import type { Backup } from './actions/operator';
import { Caller } from './caller';
import type { Stage } from './company';
import type { Handset } from './handset';
import { Journal } from './journal';
import { Ledger } from './ledger';
import { createRandom, VirtualClock, type Random } from './ports';
import { RunRecord } from './record';
import type { SimServer } from './server';

/** Where another installation of the product is, at which the same people have accounts. */
export const OTHER_ADDRESS = 'https://other.example.com';

export type Listed = 'jobs' | 'clients' | 'products' | 'stores' | 'templates';

/** All that one seed's run consists of. */
export class World {
  readonly clock = new VirtualClock();
  readonly random: Random;
  readonly record = new RunRecord();
  readonly journal = new Journal(this.clock.now);
  readonly office: Caller;
  readonly handsets: Handset[] = [];
  readonly ledger = new Ledger(() => this.record.next());
  /** The ids that the office has to choose from. It is replaced, never changed, so that a backup can keep it. */
  listed: Record<Listed, string[]>;
  /** Every job page that a manager has been shown. Any of them may still be open in some tab. */
  readonly pagesShown: JobDetail[] = [];
  backup: Backup | undefined;
  /** Where the server is now. */
  address = 'https://jobs.example.com';
  /** Set up only once somebody goes there. */
  otherServer: SimServer | undefined;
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
    readonly seed: number,
  ) {
    this.random = createRandom(seed);
    for (const server of [stage.server, stage.elsewhere.server])
      server.sources = { now: this.clock.now, newId: this.random.fork().uuid };
    this.office = new Caller(stage.server, stage.admin.user.email, stage.admin.accessToken);
    const { clientIds: clients, productIds: products, storeIds: stores, templateId } = stage;
    this.listed = { jobs: [], clients, products, stores, templates: [templateId] };
  }

  learnOf(kind: Listed, id: string): void {
    if (!this.listed[kind].includes(id)) this.listed = { ...this.listed, [kind]: [...this.listed[kind], id] };
  }

  /** Often the newest, which a backup is likeliest to lack. */
  some(kind: Listed): string {
    const ids = this.listed[kind];
    return (this.random.chance(0.3) ? ids.at(-1) : this.random.pick(ids)) ?? '';
  }

  serverAt(origin: string): SimServer | undefined {
    if (origin === this.address) return this.stage.server;
    return origin === OTHER_ADDRESS ? this.otherServer : undefined;
  }

  /** Never the same twice in a run. */
  serial(): number {
    return (this.#serial += 1);
  }

  /** Never the same twice in a run, so that a line can be followed into a follow-up job and a CSV file. */
  newQuantity(): number {
    return (this.random.int(0, 8) * 1_000 + this.serial()) / 1_000;
  }

  jobName(jobId: string): string {
    if (!this.#jobNames.has(jobId)) this.#jobNames.set(jobId, `job${this.#jobNames.size + 1}`);
    return this.#jobNames.get(jobId) ?? jobId;
  }

  /** Time passes with every phone asleep, at times so deeply that they cannot count it. */
  sleep(milliseconds: number): void {
    this.clock.skip(milliseconds, { counted: this.random.chance(0.5) });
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

  isInForce(name: string): boolean {
    return this.#lifts.has(name);
  }

  liftAll(): void {
    for (const lift of [...this.#lifts.values()]) lift();
  }
}
