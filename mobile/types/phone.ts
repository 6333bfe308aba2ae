import type { Company, Timestamp, User } from '@jobcard/domain';
import type { CatalogueView, JobView } from './job';
import type { SyncView } from './sync';

export type * from './job';
export type * from './sync';

/** Who is, or last was, signed in on this phone. */
export interface Account {
  serverUrl: string;
  /** Null until a server has named it, which release 0.1.0's does not. */
  installationId: string | null;
  /** What this user's work is filed under. */
  home: string;
  user: User;
  company: Company;
  /** The logo as a `data:` URI, so that it shows offline. */
  logoUri: string | null;
}

export type SignedOutReason = 'signed_out' | 'session_ended' | 'deactivated';

/** What one user has on this phone that their server has not confirmed. */
export interface UnsentWork {
  /** Null if the phone no longer knows it. */
  fullName: string | null;
  /** Where they last signed in. */
  serverUrl: string | null;
  changes: number;
}

export type SessionView =
  | { phase: 'opening' }
  /** Storage could not be read, or a newer app wrote it. Nothing has been changed, and `open` tries again. */
  | { phase: 'unreadable'; reason: 'for_now' | 'newer' }
  | { phase: 'signed_out'; reason: SignedOutReason; last: Account | null; unsent: UnsentWork[] }
  | { phase: 'signed_in'; account: Account };

/** An entry of the fault log. It holds no tokens or client details. */
export interface Fault {
  /** When it last happened, by the phone's own clock. */
  at: Timestamp;
  /** The step that failed. */
  what: string;
  cause: string;
  count: number;
}

/** Each part keeps its identity until it changes, as does each job. */
export interface PhoneView {
  session: SessionView;
  /** By scheduled time. */
  jobs: JobView[];
  catalogue: CatalogueView;
  sync: SyncView;
  drafts: Readonly<Record<string, string>>;
  /** Newest first. */
  faults: readonly Fault[];
}
