import type { Difference } from '../card/differences';
import type { ReviewFlag } from '../card/flags';
import type { SignedSummary } from '../card/summary';
import type { Totals } from '../card/totals';
import type { JobCard, JobProduct, JobStatus, ProductName, Rates, TimeEntry } from '../card/types';
import type { Change, OutboxOp } from '../changes';
import type { Client, FormTemplate, Timestamp } from '../records';

/** Something that a person did or sent, in words. */
export interface JobEvent {
  userId: string;
  userName: string;
  at: Timestamp;
  summary: string;
  /** The whole text, where the summary only quotes its start. */
  detail: string | null;
  /** The photo or signature that it is about, once that has arrived. */
  imageKey: string | null;
}

export type HeldOp = OutboxOp & JobEvent;

export type HistoryKind =
  | 'created'
  | 'edited'
  | 'cancelled'
  | 'started'
  | 'completed'
  | 'lost'
  | 'voided'
  | 'flagged'
  | 'accepted'
  | 'dismissed'
  | 'corrected'
  | 'invoiced';

export interface HistoryEntry extends JobEvent {
  kind: HistoryKind;
  /** The op that caused it, where one did. */
  op: OutboxOp | null;
}

/** What the client signed for, beside a bill. */
export interface SignedComparison {
  summary: SignedSummary;
  totals: Totals;
  /** How the bill differs. Empty when it is as signed. */
  differences: Difference[];
}

/** A card's bill, with its ids put in words. */
export interface NamedBill {
  status: JobStatus;
  /** On a finished card, with the name and address that it kept. */
  client: Client;
  assigneeName: string;
  timeEntries: (TimeEntry & { userName: string })[];
  jobProducts: (JobProduct & ProductName & { storeName: string })[];
  totals: Totals;
  /** Null until the card is signed off, and for one that was signed off on release 0.1.0's server. */
  signed: SignedComparison | null;
}

/** The card as Accept would leave it. For an invoiced job, the follow-up that its late work would make. */
export interface ReviewPreview extends NamedBill {
  rates: Rates;
  /** The job's flags, and those that the late work would raise. */
  flags: ReviewFlag[];
  /** For a call-out whose client is new: those on the list that may be the same one, likeliest first. */
  clientMatches: Client[];
}

/** A job that may have been invoiced between a backup and its restore. */
export interface RecoveredJob {
  id: string;
  number: string;
  clientName: string;
  completedAt: Timestamp | null;
  totalCents: number;
}

export interface JobDetail extends Omit<JobCard, keyof NamedBill>, NamedBill {
  /** Every version that the card's forms are shown on. */
  templates: FormTemplate[];
  needsReview: boolean;
  /** Rises whenever what there is to review changes. */
  reviewVersion: number;
  heldOps: HeldOp[];
  flags: ReviewFlag[];
  /** Null unless it needs review. */
  review: ReviewPreview | null;
  /** The latest entries, oldest first. */
  history: HistoryEntry[];
  /** Where there are earlier entries, `GET /jobs/{id}/history?after=` takes this. */
  earlierHistory?: string;
}

/** A manager's edit to a card's time or products, applied all or not at all. */
export interface CorrectionInput {
  changes: Change[];
}
