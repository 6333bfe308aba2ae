import type { User } from '@jobcard/domain';
import { inChunks } from '../db/chunks';
import type { JobRow } from '../db/schema/jobs';
import type { Database } from '../db/tables';
import type { CompanyWrite } from '../db/write';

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

export async function addPastAssignee(
  { db, companyId, changedAt }: CompanyWrite,
  jobId: string,
  userId: string,
): Promise<void> {
  await db
    .insertInto('pastAssignees')
    .values({ companyId, userId, jobId, changedAt })
    .onConflict((conflict) => conflict.columns(['companyId', 'userId', 'jobId']).doUpdateSet({ changedAt }))
    .execute();
}

/** Those of these clients that are, or were, on a job that is or was the user's. */
export async function clientsSeenBy(
  db: Database,
  { id: userId, companyId }: User,
  clientIds: string[],
): Promise<Set<string>> {
  const past = db
    .selectFrom('pastAssignees')
    .select('jobId')
    .where((row) => row.and({ companyId, userId }));
  const ownJobs = db
    .selectFrom('jobs')
    .where('companyId', '=', companyId)
    .where((job) => job.or([job('assigneeId', '=', userId), job('id', 'in', past)]));
  const rows = await inChunks(clientIds, async (ids) => [
    ...(await ownJobs.select('clientId').distinct().where('clientId', 'in', ids).execute()),
    ...(await db
      .selectFrom('clientChanges')
      .select('previousId as clientId')
      .where('companyId', '=', companyId)
      .where('previousId', 'in', ids)
      .where('sameClient', '=', 0)
      .where('jobId', 'in', ownJobs.select('id'))
      .execute()),
  ]);
  return new Set(rows.flatMap(({ clientId }) => clientId ?? []));
}
