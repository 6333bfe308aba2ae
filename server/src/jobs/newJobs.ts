import { blankCard, formatJobNumber, type JobPlan } from '@jobcard/domain';
import { insertJobs } from '../db/schema/jobCards';
import { cardColumns, phoneWindowEnd, type JobRow } from '../db/schema/jobs';
import type { CompanyWrite } from '../db/write';

/** Stores jobs with nothing captured on them, under the company's next numbers. */
export async function addJobs(
  write: CompanyWrite,
  plans: Omit<JobPlan, 'number'>[],
  followUpOf: string | null = null,
): Promise<void> {
  if (plans.length === 0) return;
  const { db, companyId, changedAt, at, now } = write;
  const { lastJobNumber } = await db
    .updateTable('companies')
    .set((company) => ({ lastJobNumber: company('lastJobNumber', '+', plans.length) }))
    .where('id', '=', companyId)
    .returning('lastJobNumber')
    .executeTakeFirstOrThrow();
  const rows = plans.map((plan, index): JobRow => {
    const sequence = lastJobNumber - plans.length + index + 1;
    const card = blankCard({ ...plan, number: formatJobNumber(sequence) }, at);
    const review = { needsReview: 0, reviewVersion: 0 } as const;
    const onPhoneUntil = phoneWindowEnd(card.status, now);
    return {
      companyId,
      id: plan.id,
      sequence,
      ...cardColumns(card),
      ...review,
      onPhoneUntil,
      changedAt,
      followUpOf,
    };
  });
  await insertJobs(db, rows);
}
