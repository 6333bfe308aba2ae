import { DAY, toTimestamp, type Page, type PhoneListItem, type Timestamp } from '@jobcard/domain';
import { sql, type SqlBool } from 'kysely';
import { endSessionByHash } from '../accounts/sessions';
import { comesAfter } from '../db/keyset';
import { caseless } from '../db/pageByName';
import type { Database } from '../db/tables';
import { errors } from '../http/errors';
import type { PageQuery } from '../http/listQuery';
import { readAfter, toPage } from '../http/paging';
import { openJobCounts } from '../users/openJobs';

const QUIET_AFTER = DAY;

export interface PhoneQuery extends PageQuery {
  userId?: string;
  quiet?: 'true' | 'false';
}

/** By their users' names. */
export async function listPhones(
  db: Database,
  companyId: string,
  query: PhoneQuery,
  now: number,
): Promise<Page<PhoneListItem>> {
  const isQuiet = sql<SqlBool>`("lastHeardAt" < ${toTimestamp(now - QUIET_AFTER)}
    and coalesce("openJobs", 0) + coalesce(waiting, 0) + coalesce(failed, 0) > 0)`;
  const name = sql<string>`${caseless('fullName')}`;
  const rows = await db
    .selectFrom('users')
    .innerJoin('sessions', 'sessions.userId', 'users.id')
    .leftJoin(openJobCounts(db, companyId).as('assigned'), 'assigned.assigneeId', 'users.id')
    .select([
      'phoneId as id',
      'userId',
      'fullName as userName',
      'version',
      'lastHeardAt',
      'waiting',
      'failed',
    ])
    .select(['openJobs', isQuiet.as('quiet'), name.as('sortName')])
    .$narrowType<{ id: string; lastHeardAt: Timestamp }>()
    .where('companyId', '=', companyId)
    .where('phoneId', 'is not', null)
    .where('expiresAt', '>', toTimestamp(now))
    .$if(query.userId !== undefined, (phones) => phones.where('userId', '=', String(query.userId)))
    .$if(query.quiet === 'true', (phones) => phones.where(isQuiet))
    .where(comesAfter([name, 'phoneId'], readAfter(query.after, ['', ''])))
    .orderBy(name)
    .orderBy('phoneId')
    .limit(query.limit + 1)
    .execute();
  return toPage(
    rows,
    query.limit,
    ({ sortName, id }) => [sortName, id],
    ({ sortName: _, openJobs, quiet, ...phone }) => ({
      ...phone,
      openJobs: openJobs ?? 0,
      quiet: Boolean(quiet),
    }),
  );
}

export async function signOutPhone(db: Database, companyId: string, id: string): Promise<void> {
  const phone = await db
    .selectFrom('users')
    .innerJoin('sessions', 'sessions.userId', 'users.id')
    .select('tokenHash')
    .where('companyId', '=', companyId)
    .where('phoneId', '=', id)
    .executeTakeFirst();
  if (!phone) throw errors.notFound('phone');
  await endSessionByHash(db, phone.tokenHash);
}
