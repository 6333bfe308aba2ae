import type { ReviewFlag } from '@jobcard/domain';
import type { Bill } from './bill';

export const flagSeen = (kind: ReviewFlag['kind'], rowId = ''): string => `flag ${kind} ${rowId}`;

/** What managers have seen and billed. A restore undoes none of it. */
export class Ledger {
  /** By the id of each follow-up job: the job that it came from, and the bill that its manager was shown. */
  readonly followUps = new Map<string, { sourceId: string; bill: Bill }>();
  /** When each job, and each line, last went to the accounting package. */
  readonly exportedAt = new Map<string, number>();
  /** When a restore last undid a manager's decision about each job's bill. */
  readonly undoneAt = new Map<string, number>();
  /** When a manager last decided a review of each job. */
  readonly reviewedAt = new Map<string, number>();
  readonly #seen = new Map<string, number>();

  /** Times here are the record's order. */
  constructor(private readonly next: () => number) {}

  /** Flags, and differences from what was signed, that a manager made or was shown before deciding. */
  saw(jobId: string, things: string[]): void {
    for (const thing of things) this.#seen.set(`${jobId} ${thing}`, this.next());
  }

  /** 0 if never. */
  seenAt(jobId: string, thing: string): number {
    return this.#seen.get(`${jobId} ${thing}`) ?? 0;
  }
}
