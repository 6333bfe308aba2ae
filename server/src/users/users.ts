import type { Page, User, UserListItem, UserPatch } from '@jobcard/domain';
import type { Updateable } from 'kysely';
import { issueLinkToken } from '../accounts/links';
import { isUniqueViolation } from '../db/faults';
import { caseless, pageByName } from '../db/pageByName';
import { userOf, type UserRow } from '../db/schema/accounts';
import { bit } from '../db/schema/parts';
import type { Database, Tables } from '../db/tables';
import type { CompanyWrite } from '../db/write';
import { errors } from '../http/errors';
import type { PageQuery } from '../http/listQuery';

export function listUsers(db: Database, companyId: string, page: PageQuery): Promise<Page<UserListItem>> {
  const users = db
    .selectFrom('users')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('withdrawn', '=', 0);
  return pageByName(users, caseless('fullName'), page, (row) => ({
    ...userOf(row),
    lastSyncAt: row.lastSyncAt,
    hasPassword: row.passwordHash !== null,
  }));
}

export const findUser = ({ db, companyId }: CompanyWrite, id: string): Promise<UserRow | undefined> =>
  db
    .selectFrom('users')
    .selectAll()
    .where((user) => user.and({ companyId, id, withdrawn: 0 }))
    .executeTakeFirst();

/** Ends an unused invitation's link, and changes its user. False if the invitation has been used. */
export async function revokeInvitation(
  db: Database,
  id: string,
  changes: Updateable<Tables['users']>,
): Promise<boolean> {
  // The link goes first, as when it is used, so that doing both at once cannot deadlock.
  await db.deleteFrom('linkTokens').where('userId', '=', id).execute();
  const { numUpdatedRows } = await db
    .updateTable('users')
    .set(changes)
    .where('id', '=', id)
    .where('passwordHash', 'is', null)
    .executeTakeFirstOrThrow()
    .catch((error: unknown) => {
      throw isUniqueViolation(error) ? errors.emailTaken() : error;
    });
  return numUpdatedRows > 0n;
}

/** An admin who has yet to use their invitation could not rescue the company, and so does not count. */
async function refuseIfLastAdmin({ db, companyId }: CompanyWrite, id: string): Promise<void> {
  const other = await db
    .selectFrom('users')
    .select('id')
    .where((user) => user.and({ companyId, role: 'admin', active: 1 }))
    .where('passwordHash', 'is not', null)
    .where('id', '!=', id)
    .executeTakeFirst();
  if (!other)
    throw errors.conflict('This is the last admin who can sign in. Make someone else an admin first.');
}

const isActiveAdmin = (user: User): boolean => user.active && user.role === 'admin';

export async function editUser(write: CompanyWrite, id: string, patch: UserPatch): Promise<User> {
  const row = await findUser(write, id);
  if (!row) throw errors.notFound('user');
  const before = userOf(row);
  const user = { ...before, ...patch };
  // The link may have been sent to the wrong address, so it must not work for the right one.
  if (user.email !== before.email && !(await revokeInvitation(write.db, id, { email: user.email }))) {
    throw errors.conflict('This invitation has been used, so its e-mail address can no longer change.');
  }
  if (isActiveAdmin(before) && !isActiveAdmin(user)) await refuseIfLastAdmin(write, id);
  await write.db
    .updateTable('users')
    .set({ fullName: user.fullName, role: user.role, active: bit(user.active) })
    .where('companyId', '=', write.companyId)
    .where('id', '=', id)
    .execute();
  return user;
}

export async function issueResetToken(write: CompanyWrite, id: string): Promise<string> {
  const user = await findUser(write, id);
  if (!user) throw errors.notFound('user');
  if (!user.active) throw errors.conflict('This user is deactivated. Reactivate them first.');
  return issueLinkToken(write, id);
}
