import type { Me, User } from '@jobcard/domain';
import { readInstallation } from '../db/epoch';
import type { Database } from '../db/tables';
import { loadCompany } from './company';

export async function loadMe(db: Database, user: User, now: number): Promise<Me> {
  const { installationId } = await readInstallation(db);
  const { checkUsersSince } = await db
    .selectFrom('users')
    .select('checkUsersSince')
    .where('id', '=', user.id)
    .executeTakeFirstOrThrow();
  const company = await loadCompany(db, user.companyId, now);
  return { user, company, installationId, ...(checkUsersSince && { checkUsersSince }) };
}
