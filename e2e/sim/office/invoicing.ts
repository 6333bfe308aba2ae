import { localDate, toTimestamp, type ExportReply, type JobDetail } from '@jobcard/domain';
import { checkExport } from '../checks/exports';
import type { World } from '../world';
import { ask, listJobIds, openPage } from './desk';
import { reviewJob } from './review';

/** A manager's choices are random, and some are refused, so clearing one job can take many. */
const MOST_REVIEWS = 40;

export async function invoice(world: World): Promise<void> {
  const ready: JobDetail[] = [];
  for (const jobId of await listJobIds(world, 'status=completed')) {
    const page = await openPage(world, jobId);
    if (!page.needsReview) ready.push(page);
  }
  // A phone's clock can date a completion long ago.
  const body = {
    from: '2000-01-01',
    to: localDate(toTimestamp(world.clock.now())),
    format: 'generic',
    markInvoiced: true,
  };
  const reply = await ask<ExportReply>(world, 'invoice', { method: 'POST', url: '/exports', body });
  if (!reply) return world.journal.breach('exports', 'An export was refused.');
  for (const { id: jobId } of ready) world.record.officeDid({ kind: 'decision', jobId });
  await checkExport(world, ready, reply);
}

/** Goes through the jobs under review so many times. Gives those that are left. */
export async function reviewAll(world: World, rounds: number): Promise<string[]> {
  let jobIds = await listJobIds(world, 'needsReview=true');
  for (let round = 0; round < rounds && jobIds.length > 0; round++) {
    for (const jobId of jobIds) await reviewJob(world, jobId);
    jobIds = await listJobIds(world, 'needsReview=true');
  }
  return jobIds;
}

/** Reviews until nothing needs it, and invoices all that is completed. */
export async function closeTheMonth(world: World): Promise<void> {
  for (const jobId of await reviewAll(world, MOST_REVIEWS))
    world.journal.breach('review', `No decision takes ${world.jobName(jobId)} out of review.`, jobId);
  await invoice(world);
}
