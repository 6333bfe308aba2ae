import type {
  Client,
  Company,
  FormTemplate,
  JobCard,
  OutboxOp,
  Product,
  Store,
  Timestamp,
  User,
} from '@jobcard/domain';

/** Who is, or last was, signed in on this phone. */
export interface Account {
  serverUrl: string;
  user: User;
  company: Company;
  /** The logo as a `data:` URI, so that it shows offline. */
  logoUri: string | null;
}

export type SignedOutReason = 'signed_out' | 'session_ended' | 'deactivated';

export type SessionView =
  | { phase: 'opening' }
  /** Storage could not be read. Nothing has been changed, and `open` tries again. */
  | { phase: 'unreadable' }
  | { phase: 'signed_out'; reason: SignedOutReason; last: Account | null; keptChanges: number }
  | { phase: 'signed_in'; account: Account };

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

export interface SyncProgress {
  done: number;
  total: number;
  /** The file that is being sent. */
  uploading: { id: string; fraction: number } | null;
}

/** Why the last attempt did not finish. `offline` includes a network that answers in the server's place. */
export interface SyncProblem {
  kind: 'offline' | 'server' | 'phone';
  message: string;
}

export interface SyncView {
  running: boolean;
  /** Present while changes are being sent. */
  progress: SyncProgress | null;
  problem: SyncProblem | null;
  /** The banner's N: ops not yet confirmed, and files not yet uploaded. Failed ones are among them. */
  waiting: number;
  /** Failed and stalled items. */
  failed: number;
  /** Null until this user's first pull has finished. */
  lastSyncAt: Timestamp | null;
  /** Part of the cache could not be read, and comes back with the next sync. */
  cacheDamaged: boolean;
}

/** Each part keeps its identity until it changes, as does each job. */
export interface PhoneView {
  session: SessionView;
  /** By scheduled time. */
  jobs: JobView[];
  catalogue: CatalogueView;
  sync: SyncView;
}
