import { formatJobNumber, searchWords, type Timestamp } from '@jobcard/domain';
import { sql, type Expression, type ExpressionBuilder, type RawBuilder, type SqlBool } from 'kysely';
import { SEARCH_RANGE } from '../db/schema/jobLists';
import type { JobRow } from '../db/schema/jobs';
import { hasWords } from '../db/search';
import type { Database, Tables } from '../db/tables';

export interface JobFilter extends Partial<Pick<JobRow, 'status' | 'assigneeId' | 'needsReview'>> {
  companyId: string;
  scheduledFrom?: Timestamp;
  scheduledBefore?: Timestamp;
}

export const passes =
  ({ scheduledFrom, scheduledBefore, ...columns }: JobFilter) =>
  (job: ExpressionBuilder<Tables, 'jobs'>): Expression<SqlBool> =>
    job.and([
      job.and(columns),
      ...(scheduledFrom ? [job('scheduledAt', '>=', scheduledFrom)] : []),
      ...(scheduledBefore ? [job('scheduledAt', '<', scheduledBefore)] : []),
    ]);

/** Up to this many jobs, reading each one's words is quicker than going through the text index. */
const FEW_JOBS = 1_000;

/** `JC42` and `jc-42` mean `JC-00042`. */
const withFullNumbers = (query: string): string =>
  query.replace(/\bjc[- ]?([1-9]\d{0,8})\b/gi, (_typed, digits: string) => formatJobNumber(Number(digits)));

/** SQLite's text index serves only a `like` with no escape and three characters or more. It narrows; `hasWords` decides. */
const indexedTests = (query: string): RawBuilder<SqlBool>[] =>
  searchWords(query)
    .flatMap((word) => word.split(/[%_\\]/))
    .filter((part) => [...part].length >= 3)
    .sort((a, b) => b.length - a.length)
    .slice(0, 3)
    .map((part) => sql`words like ${`%${part}%`}`);

async function hasFewJobs(db: Database, filter: JobFilter): Promise<boolean> {
  const onePast = await db
    .selectFrom('jobs')
    .select(sql.lit(1).as('found'))
    .where(passes(filter))
    .limit(1)
    .offset(FEW_JOBS)
    .executeTakeFirst();
  return !onePast;
}

/** The sequences, highest first and under `below`, of jobs whose number, description or client has every word. */
export async function searchJobs(
  db: Database,
  filter: JobFilter,
  typed: string,
  below: number | undefined,
  count: number,
): Promise<number[]> {
  const query = withFullNumbers(typed);
  const { number } = await db
    .selectFrom('companyNumbers')
    .select('number')
    .where('companyId', '=', filter.companyId)
    .executeTakeFirstOrThrow();
  const end = Math.min(Math.max(below ?? Infinity, 0), SEARCH_RANGE - 1);
  const firstKey = sql<number>`cast(${number * SEARCH_RANGE} as bigint)`;

  // SQLite keeps the order of a cross join, so the table named first leads.
  const leading = (await hasFewJobs(db, filter))
    ? db
        .selectFrom('jobs')
        .crossJoin('jobSearch')
        .where('jobSearch.rowid', '=', sql<number>`${firstKey} + sequence`)
        .where('sequence', '<', end)
        .orderBy('sequence', 'desc')
    : db
        .selectFrom('jobSearch')
        .crossJoin('jobs')
        .where('sequence', '=', sql<number>`"jobSearch".rowid - ${firstKey}`)
        .where('jobSearch.rowid', '>', firstKey)
        .where('jobSearch.rowid', '<', sql<number>`${firstKey} + ${end}`)
        .where(({ and }) => and(indexedTests(query)))
        .orderBy('jobSearch.rowid', 'desc');
  const rows = await leading
    .select('sequence')
    .where(passes(filter))
    .where(hasWords('words', query))
    .limit(count)
    .execute();
  return rows.map((row) => row.sequence);
}
