import { createHash } from 'node:crypto';
import { countOf, type InviteInput, type InviteReply, type User } from '@jobcard/domain';
import { issueLinkToken } from '../accounts/links';
import { userOf } from '../db/schema/accounts';
import type { CompanyWrite } from '../db/write';
import { errors } from '../http/errors';
import { refuseChangedRepeat } from '../repeatedCreates';
import { openJobCounts } from './openJobs';
import { findUser, revokeInvitation } from './users';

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
    if (user) return userOf(user);
    const idIsTaken = await db.selectFrom('users').select('id').where('id', '=', id).executeTakeFirst();
    if (!idIsTaken) break;
  }
  throw errors.emailTaken();
}

/** Only a token's hash is kept, so a repeat gets a new link in place of the one whose reply was lost. */
export async function inviteUser(write: CompanyWrite, input: InviteInput): Promise<InviteReply> {
  const user = await createUser(write, input);
  await refuseChangedRepeat(write, 'invitation', input, () => user.email);
  return { user, inviteToken: await issueLinkToken(write, user.id) };
}

export async function withdrawInvitation(write: CompanyWrite, id: string): Promise<void> {
  const { db, companyId } = write;
  const user = await findUser(write, id);
  if (!user) throw errors.notFound('user');
  if (!(await revokeInvitation(db, id, { withdrawn: 1, active: 0, email: id }))) {
    throw errors.conflict('This invitation has been used. Deactivate the user instead.');
  }
  const assigned = await openJobCounts(db, companyId).where('assigneeId', '=', id).executeTakeFirst();
  if (assigned) {
    throw errors.conflict(
      `${user.fullName} has ${countOf(assigned.openJobs, 'open job')}. Reassign or cancel that work first.`,
    );
  }
}
