import { createHash } from 'node:crypto';
import type { InviteInput, InviteReply, Page, User, UserListItem, UserPatch } from '@jobcard/domain';
import { issueLinkToken } from '../accounts/links';
import { caseless, pageByName } from '../db/pageByName';
import { userOf } from '../db/schema/accounts';
import { bit } from '../db/schema/parts';
import type { Database } from '../db/tables';
import type { CompanyWrite } from '../db/write';
import { errors } from '../http/errors';
import type { PageQuery } from '../http/listQuery';

export function listUsers(db: Database, companyId: string, page: PageQuery): Promise<Page<UserListItem>> {
  const users = db.selectFrom('users').selectAll().where('companyId', '=', companyId);
  return pageByName(users, caseless('fullName'), page, (row) => ({
    ...userOf(row),
    lastSyncAt: row.lastSyncAt,
    hasPassword: row.passwordHash !== null,
  }));
}

async function findUser({ db, companyId }: CompanyWrite, id: string): Promise<User | undefined> {
  const row = await db
    .selectFrom('users')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row && userOf(row);
}

/** Users' ids are unique on the whole server. This stands in for one that another company has, the same each time. */
const substituteId = (companyId: string, id: string): string =>
  createHash('sha256')
    .update(companyId + id)
    .digest('hex')
    .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');

async function createUser(write: CompanyWrite, input: InviteInput): Promise<User> {
  const { db, companyId, at } = write;
  const { id: askedId = write.newId(), ...fields } = input;
  for (const id of [askedId, substituteId(companyId, askedId)]) {
    await db
      .insertInto('users')
      .values({ ...fields, companyId, id, active: 1, createdAt: at })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const user = await findUser(write, id);
    if (user) return user;
    const idIsTaken = await db.selectFrom('users').select('id').where('id', '=', id).executeTakeFirst();
    if (!idIsTaken) break;
  }
  throw errors.emailTaken();
}

/** Only a token's hash is kept, so a repeat gets a new link in place of the one whose reply was lost. */
export async function inviteUser(write: CompanyWrite, input: InviteInput): Promise<InviteReply> {
  const user = await createUser(write, input);
  return { user, inviteToken: await issueLinkToken(write, user.id) };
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
  const before = await findUser(write, id);
  if (!before) throw errors.notFound('user');
  const user = { ...before, ...patch };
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
