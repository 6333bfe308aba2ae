import type { Role, Timestamp, User } from '@jobcard/domain';
import type { Generated } from 'kysely';
import { required, type Bit, type SchemaKit } from './parts';

export interface UserRow {
  companyId: string;
  id: string;
  /** Lower case, and unique on the server. */
  email: string;
  fullName: string;
  role: Role;
  active: Bit;
  /** Null until the invitation is used. */
  passwordHash: string | null;
  lastSyncAt: Timestamp | null;
  createdAt: Timestamp;
  /** For an admin, the time of a restored backup after which changes to users were lost, until they have checked. */
  checkUsersSince: Timestamp | null;
}

interface TokenRow {
  tokenHash: string;
  userId: string;
  expiresAt: Timestamp;
}

/** The columns from `phoneId` on are null until the session syncs, which makes it a phone. */
export interface SessionRow extends TokenRow {
  /** Set when a restore cannot tell whether the session had been ended. */
  syncOnly: Generated<Bit>;
  phoneId: string | null;
  lastHeardAt: Timestamp | null;
  version: string | null;
  waiting: number | null;
  failed: number | null;
}

export interface AccountTables {
  /** A withdrawn invitation keeps its row, since a job may name it. Its id stands in for its address. */
  users: UserRow & { withdrawn: Generated<Bit> };
  /** One for each sign-in, named by its refresh token. */
  sessions: SessionRow;
  accessTokens: TokenRow & { sessionHash: string };
  /** Invitations and password resets. */
  linkTokens: TokenRow;
  /** Sign-ups and failed sign-ins, counted here so that every process sees them. */
  attempts: { subject: string; count: number; resetsAt: Timestamp };
}

export const userOf = ({
  id,
  companyId,
  email,
  fullName,
  role,
  active,
}: Pick<UserRow, keyof User>): User => ({ id, companyId, email, fullName, role, active: active === 1 });

export async function createAccountTables({ db, text, companyTable, index }: SchemaKit): Promise<void> {
  await companyTable('users')
    .addColumn('id', text, (column) => column.notNull().primaryKey())
    .addColumn('email', text, (column) => column.notNull().unique())
    .addColumn('fullName', text, required)
    .addColumn('role', text, required)
    .addColumn('active', 'integer', required)
    .addColumn('passwordHash', text)
    .addColumn('lastSyncAt', text)
    .addColumn('createdAt', text, required)
    .execute();
  await index('users', 'usersByName', ['companyId', 'fullName', 'id']);

  for (const name of ['sessions', 'accessTokens', 'linkTokens']) {
    const table = db.schema
      .createTable(name)
      .addColumn('tokenHash', text, (column) => column.notNull().primaryKey())
      .addColumn('userId', text, (column) => column.notNull().references('users.id'))
      .addColumn('expiresAt', text, required);
    await (name === 'accessTokens' ? table.addColumn('sessionHash', text, required) : table).execute();
    await index(name, `${name}ByUser`, ['userId']);
  }

  await db.schema
    .createTable('attempts')
    .addColumn('subject', text, (column) => column.notNull().primaryKey())
    .addColumn('count', 'integer', required)
    .addColumn('resetsAt', text, required)
    .execute();
  await index('attempts', 'attemptsByReset', ['resetsAt']);
}
