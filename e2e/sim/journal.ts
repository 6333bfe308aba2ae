import { SECOND } from '@jobcard/domain';

export const CHECKS = {
  once: 'Check 1, saved work arrives once',
  drains: 'Check 2, outboxes drain and files match',
  stock: 'Check 3, stock adds up',
  views: 'Check 4, each view is true and private',
  billing: 'Check 5, a card is billed as worked and signed',
  review: 'Check 6, an ordinary card needs no review',
  exports: 'Check 7, an export is right and made once',
  restores: 'Check 8, a restore or pruning undoes nothing that must stand',
  crash: 'Nothing crashes',
} as const;

export interface Breach {
  check: keyof typeof CHECKS;
  message: string;
  jobId?: string;
}

export type Topic = 'action' | 'fault' | 'result' | 'outcome';
export type Tally = Record<string, number>;

interface Line {
  at: number;
  text: string;
  /** Empty for what bears on every job. Null for routine traffic. */
  jobIds: string[] | null;
}

const SHORT_TRACE_LINES = 40;

export function addTally(sum: Tally, more: Tally): void {
  for (const [name, count] of Object.entries(more)) sum[name] = (sum[name] ?? 0) + count;
}

/** The story of one run: what happened, how often, and which promises broke. */
export class Journal {
  readonly tally: Tally = {};
  readonly breaches: Breach[] = [];
  readonly #lines: Line[] = [];
  readonly #start: number;

  constructor(private readonly now: () => number) {
    this.#start = now();
  }

  count(topic: Topic, name: string): void {
    addTally(this.tally, { [`${topic}: ${name}`]: 1 });
  }

  note(text: string, jobIds: string[] | null = []): void {
    this.#lines.push({ at: this.now(), text, jobIds });
  }

  fault(name: string, where: string): void {
    this.count('fault', name);
    this.note(`! ${where}: ${name}`);
  }

  breach(check: Breach['check'], message: string, jobId?: string): void {
    this.breaches.push({ check, message, jobId });
  }

  fullTrace(): string[] {
    return this.#lines.map((line) => this.#format(line));
  }

  /** The last lines that bear on the first breach. */
  shortTrace(count = SHORT_TRACE_LINES): string[] {
    const jobId = this.breaches[0]?.jobId;
    return this.#lines
      .filter(({ jobIds }) => jobIds && (!jobId || jobIds.length === 0 || jobIds.includes(jobId)))
      .slice(-count)
      .map((line) => this.#format(line));
  }

  #format({ at, text }: Line): string {
    return `${((at - this.#start) / SECOND).toFixed(3).padStart(12)}  ${text}`;
  }
}
