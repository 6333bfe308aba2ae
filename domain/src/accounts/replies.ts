import type { Company, Timestamp, User } from '../records';

export interface Me {
  user: User;
  company: Company;
  /** Names the server's data. It outlasts a change of address and a restore. */
  installationId: string;
  /** Asks an admin to check who is active: a restore has lost the changes made to users since this time. */
  checkUsersSince?: Timestamp;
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

/** What a phone says of itself when it syncs. */
export interface PhoneReport {
  version: string;
  waiting: number;
  failed: number;
}

/** A session that has synced. What it has never reported is null. */
export interface PhoneListItem {
  id: string;
  userId: string;
  userName: string;
  version: string | null;
  lastHeardAt: Timestamp;
  waiting: number | null;
  failed: number | null;
  /** How many of its user's jobs are scheduled or in progress. */
  openJobs: number;
  /** Silent for over a day, with open jobs or with work that it had not yet sent. */
  quiet: boolean;
}
