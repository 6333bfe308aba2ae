import { isOpen, JOB_STATUSES } from '@jobcard/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../db/tables';

/** A row for each user who has jobs that are scheduled or in progress. */
export const openJobCounts = (
  db: Database,
  companyId: string,
): SelectQueryBuilder<Tables, 'jobs', { assigneeId: string; openJobs: number }> =>
  db
    .selectFrom('jobs')
    .select(({ fn }) => ['assigneeId', fn.countAll<number>().as('openJobs')])
    .where('companyId', '=', companyId)
    .where('status', 'in', JOB_STATUSES.filter(isOpen))
    .groupBy('assigneeId');
