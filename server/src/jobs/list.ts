import {
  formatJobNumber,
  isFinished,
  isOpen,
  type JobListItem,
  type JobStatus,
  type Page,
} from '@jobcard/domain';
import { comesAfter } from '../db/keyset';
import { bit } from '../db/schema/parts';
import type { Database } from '../db/tables';
import { readTogether } from '../db/write';
import type { PageQuery } from '../http/listQuery';
import { readAfter, toPage } from '../http/paging';
import { passes, searchJobs, type JobFilter } from './listSearch';

export interface JobQuery
  extends PageQuery, Pick<JobFilter, 'assigneeId' | 'scheduledFrom' | 'scheduledBefore'> {
  /** Empty for any. */
  statuses: JobStatus[];
  needsReview?: boolean;
}

interface Order {
  /** Without one, jobs go by number alone. */
  time?: 'scheduledAt' | 'completedAt';
  direction: 'asc' | 'desc';
}

/** A job's place in its list. `time` is empty where the order has none. */
interface Position {
  time: string;
  sequence: number;
}

function orderFor({ q, statuses }: JobQuery): Order {
  if (q || statuses.length === 0) return { direction: 'desc' };
  if (statuses.every(isOpen)) return { time: 'scheduledAt', direction: 'asc' };
  return { time: statuses.every(isFinished) ? 'completedAt' : undefined, direction: 'desc' };
}

async function positionsAfter(
  db: Database,
  filter: JobFilter,
  query: JobQuery,
  after: [time: string, sequence: number] | undefined,
): Promise<Position[]> {
  const count = query.limit + 1;
  if (query.q) {
    const sequences = await searchJobs(db, filter, query.q, after?.[1], count);
    return sequences.map((sequence) => ({ time: '', sequence }));
  }
  const { time, direction } = orderFor(query);
  const columns = time ? ([time, 'sequence'] as const) : (['sequence'] as const);
  const rows = await columns
    .reduce((select, column) => select.orderBy(column, direction), db.selectFrom('jobs').select(columns))
    .where(passes(filter))
    .where(comesAfter([...columns], after?.slice(-columns.length), direction))
    .limit(count)
    .execute();
  return rows.map((row) => ({ time: (time && row[time]) ?? '', sequence: row.sequence }));
}

async function loadItems(db: Database, companyId: string, sequences: number[]): Promise<JobListItem[]> {
  if (sequences.length === 0) return [];
  const rows = await db
    .selectFrom('jobs')
    .innerJoin('clients', (join) =>
      join.onRef('clients.companyId', '=', 'jobs.companyId').onRef('clients.id', '=', 'jobs.clientId'),
    )
    .innerJoin('users', 'users.id', 'jobs.assigneeId')
    .select(['jobs.id', 'sequence', 'status', 'description', 'scheduledAt', 'completedAt', 'needsReview'])
    .select(['clientId', 'clients.name as clientName', 'assigneeId', 'users.fullName as assigneeName'])
    .where('jobs.companyId', '=', companyId)
    .where('sequence', 'in', sequences)
    .execute();
  return rows
    .sort((a, b) => sequences.indexOf(a.sequence) - sequences.indexOf(b.sequence))
    .map(({ sequence, needsReview, ...job }) => ({
      ...job,
      number: formatJobNumber(sequence),
      needsReview: needsReview === 1,
    }));
}

const compare = (a: Position, b: Position): number =>
  a.time === b.time ? a.sequence - b.sequence : a.time < b.time ? -1 : 1;

/** Open jobs come soonest first, finished ones last completed first, and any other list highest number first. */
export function listJobs(database: Database, companyId: string, query: JobQuery): Promise<Page<JobListItem>> {
  const { statuses, assigneeId, scheduledFrom, scheduledBefore, limit } = query;
  const needsReview = query.needsReview === undefined ? undefined : bit(query.needsReview);
  const filter = { companyId, assigneeId, needsReview, scheduledFrom, scheduledBefore };
  const after = readAfter<[string, number]>(query.after, ['', 0]);
  const sign = orderFor(query).direction === 'asc' ? 1 : -1;
  return readTogether(database, async (db) => {
    const positions: Position[] = [];
    // One status at a time, since an index then gives its first page with no sorting.
    for (const status of statuses.length > 0 ? statuses : [undefined]) {
      positions.push(...(await positionsAfter(db, { ...filter, status }, query, after)));
    }
    const page = toPage(
      positions.sort((a, b) => sign * compare(a, b)),
      limit,
      ({ time, sequence }) => [time, sequence],
      ({ sequence }) => sequence,
    );
    return { ...page, items: await loadItems(db, companyId, page.items) };
  });
}
