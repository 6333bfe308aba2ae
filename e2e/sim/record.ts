import type { JobPatch, OpStatus, OutboxOp } from '@jobcard/domain';
import type { Work } from './work';

/** One user on one phone, which is to say one outbox; or the office. */
export interface Author {
  phone: string;
  userId: string;
}

export const OFFICE = 'office';

export const sameAuthor = (a: Author, b: Author): boolean => a.phone === b.phone && a.userId === b.userId;

export interface Entry extends Author {
  /** Rises with true time. */
  order: number;
  at: number;
  jobId: string;
  work: Work;
  /**
   * `shown`: the person was told that it was saved. `unsure`: the app died before it answered.
   * `given up`: they discarded it, or withdrew it by discarding or correcting something else.
   */
  state: 'shown' | 'unsure' | 'given up';
  /** How far from true time its author could have put it. Infinite after the clock has jumped. */
  clockError: number;
}

export type OfficeAct = { order: number } & (
  | { kind: 'plan'; jobId: string; fields: JobPatch }
  | { kind: 'cancel' | 'reassign' | 'accept' | 'dismiss'; jobId: string }
  | { kind: 'adjustment'; storeId: string; productId: string; thousandths: number }
);

/** What the server answered about an op, whether or not the phone heard. */
export interface Arrival extends Author {
  order: number;
  at: number;
  op: OutboxOp;
  status: OpStatus;
  /** The network damaged it on the way, to have it rejected. */
  damaged: boolean;
  /** A restore took the server back to before it. */
  undone: boolean;
}

type Unordered<T> = T extends unknown ? Omit<T, 'order'> : never;

/** What people did and were told, kept without any help from the product's rules. */
export class RunRecord {
  entries: Entry[] = [];
  officeActs: OfficeAct[] = [];
  readonly arrivals: Arrival[] = [];
  readonly uploads: { id: string; order: number; at: number; undone: boolean }[] = [];
  /** Every job that each user was ever given, also in a past that a restore has undone. */
  readonly given = new Set<`${string}/${string}`>();
  /** Ids of the files that were deleted behind the app's back. */
  readonly lostFiles = new Set<string>();
  /** Timers whose start the app died in, so that nobody saw their ids. */
  readonly unseenTimers: (Author & { jobId: string })[] = [];
  /** When each phone last had no room for a write. */
  readonly ranShortAt = new Map<string, number>();
  restores = 0;
  #order = 0;

  /** A number above all that have been given out. */
  next(): number {
    return (this.#order += 1);
  }

  add(entry: Omit<Entry, 'order'>): void {
    this.entries.push({ ...entry, order: this.next() });
  }

  officeDid(act: Unordered<OfficeAct>): void {
    this.officeActs.push({ ...act, order: this.next() });
  }

  arrived(arrival: Omit<Arrival, 'order' | 'undone'>): void {
    this.arrivals.push({ ...arrival, order: this.next(), undone: false });
  }

  uploaded(id: string, at: number): void {
    this.uploads.push({ id, at, order: this.next(), undone: false });
  }

  /** What the office did since the backup is gone. What technicians did is still promised. */
  restoreTo(backupOrder: number): void {
    this.restores += 1;
    this.entries = this.entries.filter(({ phone, order }) => phone !== OFFICE || order < backupOrder);
    this.officeActs = this.officeActs.filter(({ order }) => order < backupOrder);
    for (const arrival of [...this.arrivals, ...this.uploads]) arrival.undone ||= arrival.order > backupOrder;
  }
}
