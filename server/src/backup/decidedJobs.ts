import type { HistoryKind, Timestamp } from '@jobcard/domain';
import { loadCompany } from '../accounts/company';
import { withCards } from '../db/schema/jobCards';
import { cardOf, OFF_PHONE } from '../db/schema/jobs';
import type { ClockReading } from '../db/schema/parts';
import type { Database } from '../db/tables';
import type { CompanyWrite } from '../db/write';

/** What phones bring about again by sending their work again. Every other kind of entry is a decision. */
const REPEATABLE: HistoryKind[] = ['created', 'started', 'completed', 'lost', 'voided'];

/** With nothing to go by, any job may have been corrected or invoiced, or had late work decided. */
export async function possiblyDecidedJobIds({ db, companyId }: CompanyWrite): Promise<string[]> {
  const jobs = await db
    .selectFrom('jobs')
    .select('id')
    .where('companyId', '=', companyId)
    .where((job) => job.or([job('status', '!=', 'invoiced'), job('onPhoneUntil', '>', OFF_PHONE)]))
    .execute();
  return jobs.map(({ id }) => id);
}

/** Completed again, these would take the backup's rates, and so be billed for another amount. */
async function repricedJobIds(
  write: CompanyWrite,
  replaced: Database,
  since: ClockReading,
): Promise<string[]> {
  const { db, companyId, now } = write;
  const { hourlyRateCents, vatRate } = await loadCompany(db, companyId, now);
  const completions = replaced
    .selectFrom('history')
    .select('jobId')
    .where((entry) => entry.and({ companyId, kind: 'completed' }))
    .where('changedAt', '>', since);
  const completed = withCards(replaced.selectFrom('jobs'))
    .select(['card', 'status', 'updatedAt'])
    .where('jobs.companyId', '=', companyId)
    .where('id', 'in', completions);
  const ids: string[] = [];
  for await (const row of completed.stream()) {
    const { id, rates } = cardOf(row);
    if (rates?.hourlyRateCents !== hourlyRateCents || rates.vatRate !== vatRate) ids.push(id);
  }
  return ids;
}

/**
 * The jobs that may not come out as they were in `replaced` when phones send their work again.
 * `since` and `takenAt` are the backup's moment, on the company's change clock and in time.
 */
export async function decidedJobIds(
  write: CompanyWrite,
  replaced: Database,
  since: ClockReading,
  takenAt: Timestamp,
): Promise<string[]> {
  const { companyId } = write;
  const markedByEarlierRestore = replaced
    .selectFrom('jobs')
    .select('id as jobId')
    .where('companyId', '=', companyId)
    .where('restoredAt', '>=', takenAt);
  const decided = await replaced
    .selectFrom('history')
    .select('jobId')
    .where('companyId', '=', companyId)
    .where('changedAt', '>', since)
    .where('kind', 'not in', REPEATABLE)
    .union(markedByEarlierRestore)
    .execute();
  return [...decided.map(({ jobId }) => jobId), ...(await repricedJobIds(write, replaced, since))];
}
