import type {
  Client,
  Decision,
  FormTemplate,
  JobCard,
  OutboxOp,
  Product,
  Store,
  Timestamp,
} from '@jobcard/domain';

/**
 * - `waiting`: saved on the phone, not yet confirmed.
 * - `failed`: refused by the server, or its file has gone. It waits for the technician.
 * - `stalled`: the server breaks on it. It is shown like a failure, and every sync tries it again.
 * - `held`: the office has it, and a manager has yet to decide.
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
  /** Why a waiting item stays on the phone even with a connection. */
  waitsFor: string | null;
} & ({ kind: 'op'; op: OutboxOp } | { kind: 'file'; path: string });

/** Late work that a manager has decided on. */
export interface DecidedItem {
  id: string;
  summary: string;
  decision: Decision;
}

/** A photo or signature taken on this phone. Those from other phones have none. */
export interface LocalFile {
  path: string;
  uploadState: 'pending' | 'done' | 'failed';
}

export type JobGroup = 'scheduled' | 'in_progress' | 'pending_sync' | 'done';
export type SyncBadge = 'synced' | 'waiting' | 'failed' | 'in_review';

export interface JobView {
  id: string;
  /** The server's last copy, with this phone's unconfirmed changes replayed on it, up to its completion. */
  card: JobCard;
  /** With what was added after the completion and awaits a manager. The same object if there is none. */
  cardWithAdditions: JobCard;
  client: Client;
  group: JobGroup;
  badge: SyncBadge;
  /** The office has cancelled or reassigned it. It is listed only for the work that this phone did on it. */
  removed: boolean;
  /** Whether it can be filled in and signed. A removed job can be, while the technician is busy with it. */
  editable: boolean;
  /** It is finished, and takes additions as late work. */
  canAdd: boolean;
  /**
   * Its saved changes could not be read: `for_now`, `damaged` for good (see `setAsideDamaged`), or
   * written by a `newer` app.
   */
  unreadable: 'for_now' | 'damaged' | 'newer' | null;
  /** Oldest first. */
  outbox: OutboxItem[];
  /** Oldest first. */
  decided: DecidedItem[];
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
  onHand: Pick<ReadonlyMap<string, number>, 'get'> & Iterable<[string, number]>;
  /** Every cached version. */
  templates: FormTemplate[];
}
