import type { Timestamp } from '@jobcard/domain';
import { inChunks } from '../db/chunks';
import type { Database } from '../db/tables';
import { addMissingRows } from './tables';

const TOKEN_TABLES = ['sessions', 'accessTokens', 'linkTokens'] as const;

/** Users, their passwords and their sessions become what they last were. */
export async function carryAccounts(db: Database, replaced: Database): Promise<void> {
  const users = await replaced.selectFrom('users').selectAll().execute();
  // Addresses are unique, and one may have passed from an invitation to another user.
  for (const { id } of users) await db.updateTable('users').set({ email: id }).where('id', '=', id).execute();
  for (const user of users) {
    await db
      .insertInto('users')
      .values(user)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(user))
      .execute();
  }
  for (const table of TOKEN_TABLES) {
    await db.deleteFrom(table).execute();
    await addMissingRows(replaced, db, table);
  }
}

/**
 * For a replaced database that may be older than the backup. Whoever it has deactivated stays out,
 * and users that only it has come along deactivated, since its invoiced jobs may name them.
 */
export async function carryDeactivations(db: Database, replaced: Database): Promise<void> {
  const known = await db.selectFrom('users').select(['id', 'email']).execute();
  const [ids, emails] = [new Set(known.map(({ id }) => id)), new Set(known.map(({ email }) => email))];
  const users = await replaced.selectFrom('users').selectAll().execute();
  for (const user of users.filter(({ id }) => !ids.has(id))) {
    const reinvited = emails.has(user.email) && ({ email: user.id, withdrawn: 1 } as const);
    await db
      .insertInto('users')
      .values({ ...user, ...reinvited, active: 0 })
      .execute();
  }
  await inChunks(
    users.filter(({ active }) => !active).map(({ id }) => id),
    (chunk) => db.updateTable('users').set({ active: 0 }).where('id', 'in', chunk).execute(),
  );
}

/** Any of the backup's sessions may have been ended since, any link used, and any user deactivated. */
export async function distrustAccounts(db: Database, takenAt: Timestamp): Promise<void> {
  await db.updateTable('sessions').set({ syncOnly: 1 }).execute();
  await db.deleteFrom('linkTokens').execute();
  await db
    .updateTable('users')
    .set({ checkUsersSince: takenAt })
    .where('role', '=', 'admin')
    .where('checkUsersSince', 'is', null)
    .execute();
}
