import { randomUUID } from 'node:crypto';
import type { SubscriptionStatus } from '@jobcard/domain';
import { loadCompany } from '../accounts/company';
import { issueLinkToken } from '../accounts/links';
import { setSubscriptionStatus } from '../billing/service';
import type { UserRow } from '../db/schema/accounts';
import type { Database } from '../db/tables';
import { OperatorError } from './operatorError';

async function userByEmail(db: Database, typed: string): Promise<UserRow> {
  const email = typed.trim().toLowerCase();
  const user = await db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
  if (!user) throw new OperatorError(`No user has the e-mail address ${email}.`);
  return user;
}

export async function resetLink(db: Database, email: string, serverUrl: string): Promise<string> {
  const user = await userByEmail(db, email);
  if (!user.active)
    throw new OperatorError(`${user.email} is deactivated. An admin must reactivate them first.`);
  const token = await issueLinkToken({ db, now: Date.now(), newId: randomUUID }, user.id);
  return `${serverUrl}/office/welcome#${token}`;
}

/** Gives the company's name. */
export async function setSubscription(
  db: Database,
  email: string,
  status: SubscriptionStatus,
): Promise<string> {
  const { companyId } = await userByEmail(db, email);
  await setSubscriptionStatus({ db, now: Date.now, newId: randomUUID }, companyId, status);
  return (await loadCompany(db, companyId, Date.now())).name;
}
