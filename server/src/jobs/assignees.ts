import type { User } from '@jobcard/domain';
import { inChunks } from '../db/chunks';
import type { JobRow } from '../db/schema/jobs';
import type { Database } from '../db/tables';

/** The ids of those jobs that are the user's, or once were. */
export async function everAssigned(
  db: Database,
  user: User,
  jobs: Pick<JobRow, 'id' | 'assigneeId'>[],
): Promise<Set<string>> {
  const idsWhere = (present: boolean): string[] =>
    jobs.filter((job) => (job.assigneeId === user.id) === present).map((job) => job.id);
  const past = await inChunks(idsWhere(false), (ids) =>
    db
      .selectFrom('pastAssignees')
      .select('jobId')
      .where('companyId', '=', user.companyId)
      .where('userId', '=', user.id)
      .where('jobId', 'in', ids)
      .execute(),
  );
  return new Set([...idsWhere(true), ...past.map((row) => row.jobId)]);
}
