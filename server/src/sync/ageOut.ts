import type { User } from '@jobcard/domain';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import { OFF_PHONE } from '../db/schema/jobs';
import type { Tables } from '../db/tables';
import { writeCompany } from '../db/write';
import type { Context } from '../http/context';

/** Takes finished jobs whose week is over off the user's phones, as a change that pulls report like any other. */
export async function ageOutJobs(
  context: Context,
  { id: assigneeId, companyId }: User,
  now: number,
): Promise<void> {
  const isDue = (job: ExpressionBuilder<Tables, 'jobs'>): Expression<SqlBool> =>
    job.and([
      job.and({ companyId, assigneeId }),
      job('onPhoneUntil', '>', OFF_PHONE),
      job('onPhoneUntil', '<=', now),
    ]);
  if (!(await context.db.selectFrom('jobs').select('id').where(isDue).limit(1).executeTakeFirst())) return;
  await writeCompany(context, companyId, ({ db, changedAt }) =>
    db.updateTable('jobs').set({ onPhoneUntil: OFF_PHONE, changedAt }).where(isDue).execute(),
  );
}
