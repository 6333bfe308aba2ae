import type { Client, FormTemplate, JobCard, OutboxOp, Product, Store, Timestamp } from '@jobcard/domain';

/**
 * - `waiting`: saved on the phone, not yet confirmed.
 * - `failed`: refused by the server, or its file has gone. It waits for the technician.
 * - `stalled`: the server breaks on it. It is shown like a failure, and every sync tries it again.
 * - `held`: the office has it, sent for review.
 */
export type ItemState = 'waiting' | 'failed' | 'stalled' | 'held';

/** One row of the outbox screen: an op or a file. */
export type OutboxItem = {
  id: string;
  jobId: string;
  summary: string;
  savedAt: Timestamp;
  state: ItemState;
  lastError: string | null;
} & ({ kind: 'op'; op: OutboxOp } | { kind: 'file'; path: string });

/** A photo or signature taken on this phone. Those from other phones have none. */
export interface LocalFile {
  path: string;
  uploadState: 'pending' | 'done' | 'failed';
}

export type JobGroup = 'scheduled' | 'in_progress' | 'pending_sync' | 'done';
export type SyncBadge = 'synced' | 'waiting' | 'failed' | 'in_review';

export interface JobView {
  id: string;
  /** The server's last copy, with this phone's unconfirmed changes replayed on it. */
  card: JobCard;
  client: Client;
  group: JobGroup;
  badge: SyncBadge;
  /** The office has cancelled or reassigned it. It is listed only for the work that this phone did on it. */
  removed: boolean;
  /** Whether anything can be captured on it. */
  editable: boolean;
  /** Its saved changes could not be read: `for_now`, or `damaged` for good (see `setAsideDamaged`). */
  unreadable: 'for_now' | 'damaged' | null;
  /** Oldest first. */
  outbox: OutboxItem[];
  /** By photo or signature id. */
  files: Record<string, LocalFile>;
}

export interface CatalogueView {
  /** False for a moment after a start, since jobs are shown first. */
  loaded: boolean;
  /** Inactive ones too, since old lines name them. */
  products: ReadonlyMap<string, Product>;
  stores: Store[];
  /** Quantities as last synced, by `stockKey`. A missing level is 0. */
  onHand: ReadonlyMap<string, number>;
  /** Every cached version. */
  templates: FormTemplate[];
}
