import { jobIdOf, type JobPatch, type OpStatus, type OutboxOp } from '@jobcard/domain';
import { isRow, type Work } from './work';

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
  | { kind: 'cancel' | 'accept' | 'dismiss'; jobId: string }
  /** It settled something about a bill: a correction, a review, or an export. */
  | { kind: 'decision'; jobId: string }
  /** It picked a listed client in place of the one that was typed for a call-out. */
  | { kind: 'match'; jobId: string; typedId: string; clientId: string }
  /** It made a client, product, store, form version or rate that a card can depend on. */
  | { kind: 'record' }
  | { kind: 'adjustment'; storeId: string; productId: string; thousandths: number }
);

/** What the server answered about an op, whether or not the phone heard. */
export interface Arrival extends Author {
  order: number;
  at: number;
  op: OutboxOp;
  status: OpStatus;
  reason: string | undefined;
  /** The network damaged it on the way, to have it rejected. */
  damaged: boolean;
  /** A restore took the server back to before it. */
  undone: boolean;
}

export interface Restore {
  /** The replaced database could not be read. */
  diskLost: boolean;
  /** The jobs that the server had just afterwards. */
  keptJobIds: string[];
  /** Those of them that were invoiced, and so came over from the replaced database as they were. */
  carriedJobIds: string[];
  /** The jobs that needed review just before. */
  jobIdsInReview: string[];
}

/** What the office had done since the backup. */
interface Loss {
  touchedJobIds: string[];
  lostRecords: boolean;
}

type Unordered<T> = T extends unknown ? Omit<T, 'order'> : never;

/** What people did and were told, kept without any help from the product's rules. */
export class RunRecord {
  entries: Entry[] = [];
  officeActs: OfficeAct[] = [];
  readonly arrivals: Arrival[] = [];
  readonly discarded: (Author & { op: OutboxOp })[] = [];
  readonly uploads: { id: string; order: number; at: number; undone: boolean }[] = [];
  /** Every job that each user was ever given, also in a past that a restore has undone. */
  readonly given = new Set<`${string}/${string}`>();
  /** Ids of the files that were deleted behind the app's back. */
  readonly lostFiles = new Set<string>();
  readonly tornSignatures = new Set<string>();
  /** Timers whose start the app died in, so that nobody saw their ids. */
  readonly unseenTimers: (Author & { jobId: string; at: number })[] = [];
  /** The phones whose cache was ever damaged or lost. */
  readonly lostCaches = new Set<string>();
  /** When each phone last had no room for a write. */
  readonly ranShortAt = new Map<string, number>();
  readonly restores: (Restore & Loss)[] = [];
  #order = 0;

  /** A number above all that have been given out. */
  next(): number {
    return (this.#order += 1);
  }

  add(entry: Omit<Entry, 'order'>): void {
    this.entries.push({ ...entry, order: this.next() });
  }

  entryOf(kind: Work['kind'], id: string): Entry | undefined {
    return this.entries.find(({ work }) => work.kind === kind && 'id' in work && work.id === id);
  }

  wasReassigned(jobId: string): boolean {
    return [...this.given].filter((pair) => pair.endsWith(jobId)).length > 1;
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
  restoreTo(backupOrder: number, restore: Restore): void {
    const isLost = ({ order, jobId = '' }: { order: number; jobId?: string }): boolean =>
      order > backupOrder && !restore.carriedJobIds.includes(jobId);
    const isContact = ({ work }: Entry): boolean => work.kind === 'edit' && work.field.of === 'contact';
    const entries = this.entries.filter(
      (entry) => entry.phone === OFFICE && (isContact(entry) ? entry.order > backupOrder : isLost(entry)),
    );
    const acts = this.officeActs.filter(isLost);
    this.restores.push({
      ...restore,
      touchedJobIds: [...entries.filter((entry) => !isContact(entry)), ...acts].flatMap((lost) =>
        'jobId' in lost ? lost.jobId : [],
      ),
      lostRecords: acts.some(({ kind }) => kind === 'record'),
    });
    // A phone may bring back a row that it was shown, and contact details may come over with an invoiced job.
    const mayComeBack = (entry: Entry): boolean =>
      isContact(entry) || isRow(entry.work) || entry.work.kind === 'price';
    for (const entry of entries) entry.state = 'unsure';
    this.entries = this.entries.filter((entry) => !entries.includes(entry) || mayComeBack(entry));
    this.officeActs = this.officeActs.filter((act) => !acts.includes(act));
    for (const arrival of this.arrivals)
      arrival.undone ||= isLost({ ...arrival, jobId: jobIdOf(arrival.op) });
    for (const upload of this.uploads) upload.undone ||= isLost(upload);
  }
}
