import type { HistoryEntry, JobEvent, Page } from '@jobcard/domain';
import { sql } from 'kysely';
import { inChunks } from '../db/chunks';
import { encodeKey } from '../http/paging';
import type { StoredEvent } from './history';
import type { CompanyRead } from './unitOfWork';

/** An entry can hold a whole form, so a page also ends once it is this large. */
const PAGE_BYTES = 1_000_000;

export type UserNames = (id: string) => string;

export async function loadUserNames({ db, companyId }: CompanyRead, ids: string[]): Promise<UserNames> {
  const users = await inChunks(new Set(ids), (chunk) =>
    db
      .selectFrom('users')
      .select(['id', 'fullName'])
      .where('companyId', '=', companyId)
      .where('id', 'in', chunk)
      .execute(),
  );
  const names = new Map(users.map(({ id, fullName }) => [id, fullName]));
  return (id) => names.get(id) ?? '';
}

/** Those of these photos and signatures whose files have arrived. */
export async function arrivedFileIds({ db, companyId }: CompanyRead, ids: string[]): Promise<Set<string>> {
  const files = await inChunks(ids, (chunk) =>
    db.selectFrom('files').select('id').where('companyId', '=', companyId).where('id', 'in', chunk).execute(),
  );
  return new Set(files.map(({ id }) => id));
}

type Happening = StoredEvent & Pick<JobEvent, 'userId' | 'at'>;

/** Gives the function that shows any of these events with its user's name and its image. */
export async function eventShower(
  scope: CompanyRead,
  events: Happening[],
): Promise<(event: Happening) => JobEvent> {
  const nameOf = await loadUserNames(
    scope,
    events.map(({ userId }) => userId),
  );
  const arrived = await arrivedFileIds(
    scope,
    events.flatMap(({ fileId }) => fileId ?? []),
  );
  return ({ userId, at, summary, detail, fileId = '' }) => {
    const imageKey = arrived.has(fileId) ? fileId : null;
    return { userId, userName: nameOf(userId), at, summary, detail: detail ?? null, imageKey };
  };
}

/** The latest entries before `before`, oldest first. `next` leads to the ones before those. */
export async function loadHistory(
  scope: CompanyRead,
  jobId: string,
  limit: number,
  before: [changedAt: number, position: number] = [Number.MAX_SAFE_INTEGER, 0],
): Promise<Page<HistoryEntry>> {
  const { db, companyId } = scope;
  const latest = db
    .selectFrom('history')
    .where((entry) => entry.and({ companyId, jobId }))
    .where(sql<boolean>`("changedAt", position) < (${before[0]}, cast(${before[1]} as bigint))`)
    .orderBy('changedAt', 'desc')
    .orderBy('position', 'desc');
  const sizes = await latest
    .select(({ fn }) => fn<number>('octet_length', ['event']).as('bytes'))
    .limit(limit + 1)
    .execute();
  let total = 0;
  const count = sizes.slice(0, limit).filter(({ bytes }) => (total += bytes) - bytes < PAGE_BYTES).length;
  const rows = (await latest.selectAll().limit(count).execute()).reverse();

  const events = rows.map(({ kind, userId, at, event }) => ({
    kind,
    userId,
    at,
    ...(JSON.parse(event) as StoredEvent),
  }));
  const show = await eventShower(scope, events);
  const [oldest] = rows;
  return {
    items: events.map((event) => ({
      kind: event.kind,
      ...show(event),
      op: event.op ?? null,
      row: event.row,
    })),
    ...(oldest && sizes.length > count && { next: encodeKey([oldest.changedAt, oldest.position]) }),
  };
}
