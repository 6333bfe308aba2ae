import type { Totals } from '../card/totals';
import type { JobCard, JobProduct, JobStatus, TimeEntry } from '../card/types';
import type { Client, Company, FormTemplate, Product, StockLevel, Timestamp, User } from '../records';
import type { Change, OutboxOp } from '../sync/wire';

/** Pass `next` back as `?after=` for the following page. */
export interface Page<T> {
  items: T[];
  next?: string;
}

export interface Me {
  user: User;
  company: Company;
}

export interface UserListItem extends User {
  lastSyncAt: Timestamp | null;
  /** False until they have used their invitation. */
  hasPassword: boolean;
}

export interface InviteReply {
  user: User;
  inviteToken: string;
}

export interface ResetLinkReply {
  resetToken: string;
}

export interface ProductListItem extends Product {
  /** A store that is not listed has none. */
  levels: StockLevel[];
}

export interface StockAlert {
  id: string;
  storeId: string;
  storeName: string;
  productId: string;
  productName: string;
  sku: string;
  unit: string;
  quantity: number;
  lowThreshold: number;
  openedAt: Timestamp;
  acknowledgedAt: Timestamp | null;
}

export interface AlertPage extends Page<StockAlert> {
  unacknowledged: number;
}

export interface JobListItem {
  id: string;
  number: string;
  status: JobStatus;
  description: string;
  scheduledAt: Timestamp;
  completedAt: Timestamp | null;
  clientId: string;
  clientName: string;
  assigneeId: string;
  assigneeName: string;
  needsReview: boolean;
}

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
