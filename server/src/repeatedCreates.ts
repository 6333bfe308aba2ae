import { createHash } from 'node:crypto';
import { DAY, isRecord, toTimestamp } from '@jobcard/domain';
import type { CompanyWrite } from './db/write';
import { errors } from './http/errors';

const REMEMBERED_FOR = 30 * DAY;

const withSortedKeys = (_key: string, value: unknown): unknown =>
  isRecord(value) ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1))) : value;

const digestOf = (values: object): string =>
  createHash('sha256').update(JSON.stringify(values, withSortedKeys)).digest('base64url');

/**
 * The first step of a create that takes an `id`. Refuses that id with other values, which would
 * otherwise be answered with success and dropped. The values are compared with the first request's,
 * not with the record's, so a true repeat still passes after someone has edited the record.
 *
 * `describeSaved` says what the first request made, as in "5 added to Workshop".
 */
export async function refuseChangedRepeat(
  { db, companyId, at, now }: CompanyWrite,
  thing: string,
  input: { id?: string },
  describeSaved: () => string | undefined | Promise<string | undefined>,
): Promise<void> {
  const { id } = input;
  if (id === undefined) return;
  const digest = digestOf(input);
  await db
    .deleteFrom('createDigests')
    .where('companyId', '=', companyId)
    .where('at', '<', toTimestamp(now - REMEMBERED_FOR))
    .execute();
  const first = await db
    .selectFrom('createDigests')
    .select('digest')
    .where((row) => row.and({ companyId, thing, id }))
    .executeTakeFirst();
  if (!first) await db.insertInto('createDigests').values({ companyId, thing, id, digest, at }).execute();
  if (!first || first.digest === digest) return;
  const saved = await describeSaved();
  throw errors.taken(
    'id',
    `An earlier try already saved this ${thing}${saved ? ` (${saved})` : ''}. Your changes since then were not saved.`,
  );
}
