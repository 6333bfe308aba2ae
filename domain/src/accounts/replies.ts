import type { Company, Timestamp, User } from '../records';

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
