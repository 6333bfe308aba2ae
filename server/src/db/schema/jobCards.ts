import { sql, type SelectQueryBuilder } from 'kysely';
import { insertAll } from '../chunks';
import type { Database, Tables } from '../tables';
import type { JobRow } from './jobs';
import { required, type JsonText, type SchemaKit } from './parts';

export interface JobCardTables {
  /** Apart from `jobs`, since SQLite rewrites a whole row to change a column, as invoicing does to thousands. */
  jobCards: { companyId: string; jobId: string; card: JsonText };
}

export const withCards = <Row>(
  jobs: SelectQueryBuilder<Tables, 'jobs', Row>,
): SelectQueryBuilder<Tables, 'jobs' | 'jobCards', Row> =>
  jobs.innerJoin('jobCards', (join) =>
    join.onRef('jobCards.companyId', '=', 'jobs.companyId').onRef('jobCards.jobId', '=', 'jobs.id'),
  );

export async function insertJobs(db: Database, rows: JobRow[]): Promise<void> {
  const parts = rows.map(({ card, ...job }) => ({
    job,
    card: { companyId: job.companyId, jobId: job.id, card },
  }));
  await insertAll(
    db,
    'jobs',
    parts.map(({ job }) => job),
  );
  await insertAll(
    db,
    'jobCards',
    parts.map(({ card }) => card),
  );
}

export async function moveCardsOutOfJobs({ db, text, companyTable }: SchemaKit): Promise<void> {
  await companyTable('jobCards')
    .addColumn('jobId', text, required)
    .addColumn('card', text, required)
    .addPrimaryKeyConstraint('jobCardsKey', ['companyId', 'jobId'])
    .execute();
  await sql`insert into "jobCards" select "companyId", id, card from jobs`.execute(db);
  await db.schema.alterTable('jobs').dropColumn('card').execute();
}
