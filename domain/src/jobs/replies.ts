import type { Totals } from '../card/totals';
import type { JobCard, JobProduct, TimeEntry } from '../card/types';
import type { Client, FormTemplate, Timestamp } from '../records';
import type { Change, OutboxOp } from '../sync/wire';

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

export interface ReviewFlag {
  kind: 'overlap' | 'unsigned_lines';
  message: string;
}

export interface JobDetail extends JobCard {
  client: Client;
  assigneeName: string;
  timeEntries: (TimeEntry & { userName: string })[];
  jobProducts: (JobProduct & { sku: string; name: string; unit: string; storeName: string })[];
  /** Every version that the card's forms are shown on. */
  templates: FormTemplate[];
  needsReview: boolean;
  /** Rises whenever held work or a flag arrives. */
  reviewVersion: number;
  heldOps: HeldOp[];
  flags: ReviewFlag[];
  /** Oldest first. */
  history: HistoryEntry[];
  totals: Totals;
}

/** A manager's edit to a completed card's time or products, applied all or not at all. */
export interface CorrectionInput {
  changes: Change[];
}
