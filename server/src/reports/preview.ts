import {
  dateRange,
  formatJobNumber,
  lacksHourlyRate,
  type ExportJob,
  type ExportPreview,
  type ExportRange,
  type JobSample,
  type Timestamp,
} from '@jobcard/domain';
import type { Context } from '../http/context';
import { completedWithin, countJobs, jobsWith, selectJobs, type BilledJob, type JobQuery } from './selection';

const SAMPLE_SIZE = 8;

async function sampleOf(jobs: JobQuery): Promise<JobSample> {
  const rows = await jobs
    .select(['id', 'sequence', 'completedAt'])
    .select((query) =>
      query
        .selectFrom('clients')
        .select('name')
        .whereRef('clients.companyId', '=', 'jobs.companyId')
        .whereRef('clients.id', '=', 'jobs.clientId')
        .as('clientName'),
    )
    .$narrowType<{ completedAt: Timestamp; clientName: string }>()
    .orderBy('completedAt')
    .orderBy('sequence')
    .limit(SAMPLE_SIZE)
    .execute();
  return {
    count: rows.length < SAMPLE_SIZE ? rows.length : await countJobs(jobs),
    first: rows.map(({ sequence, ...job }) => ({ ...job, number: formatJobNumber(sequence) })),
  };
}

const listed = ({ id, number, client, completedAt }: BilledJob): ExportJob => ({
  id,
  number,
  clientName: client.name,
  completedAt,
});

const sampleAmong = (jobs: BilledJob[]): JobSample => ({
  count: jobs.length,
  first: jobs.slice(0, SAMPLE_SIZE).map(listed),
});

export async function previewExport(
  context: Context,
  companyId: string,
  range: ExportRange,
): Promise<ExportPreview> {
  const { db } = context;
  const { jobs, tooLong, totalCents, uncodedClients, fingerprint } = await selectJobs(
    context,
    companyId,
    range,
  );
  const completed = jobsWith(db, companyId, 'completed');
  return {
    included: jobs.map((job) => ({
      ...listed(job),
      clientId: job.client.id,
      lineCount: job.bill.lines.length,
      totalCents: job.bill.totals.totalCents,
    })),
    totalCents,
    leftOut: {
      needs_review: await sampleOf(completedWithin(completed, range).where('needsReview', '=', 1)),
      too_long: sampleAmong(tooLong),
      invoiced: await sampleOf(completedWithin(jobsWith(db, companyId, 'invoiced'), range)),
    },
    older: await sampleOf(completed.where('completedAt', '<', dateRange(range.from, range.to).start)),
    unrated: sampleAmong(jobs.filter(({ bill }) => lacksHourlyRate(bill))),
    uncodedClients: uncodedClients.map(({ id, name, accountCode }) => ({ id, name, accountCode })),
    fingerprint,
  };
}
