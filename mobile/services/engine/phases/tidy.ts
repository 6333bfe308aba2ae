import { DAY, toTimestamp } from '@jobcard/domain';
import { isSettled, type Entry } from '../storage/entries';
import type { Workspace } from '../workspace';

/** Long enough to send work again after the server is restored from a recent backup. */
const CONFIRMED_WORK_KEPT = 7 * DAY;

/** Stores the latest results, and lets go of what is no longer needed. It goes by the server's clock alone. */
export async function tidy({ outbox, cache, drafts, faults }: Workspace): Promise<void> {
  const { epoch, lastSyncAt } = cache.cursor;
  const keptFrom = toTimestamp(lastSyncAt === null ? 0 : Date.parse(lastSyncAt) - CONFIRMED_WORK_KEPT);
  const isExpired = (entry: Entry): boolean =>
    isSettled(entry, epoch) && (entry.receipt?.settledAt ?? keptFrom) < keptFrom;
  // An unknown epoch may yet turn out to be a new one, and then all of it must go again.
  for (const jobId of epoch === null ? [] : outbox.jobsWith(isExpired)) {
    await faults.attempt(
      'Drop old confirmed work',
      outbox.mutex.runExclusive(() => outbox.drop(jobId, isExpired)),
    );
  }
  await outbox.flush();
  if (!cache.isWhole) return;
  const hasWork = (jobId: string): boolean => outbox.jobs.has(jobId) || outbox.unreadable.has(jobId);
  await outbox.mutex.runExclusive(() => cache.prune(hasWork));
  await faults.attempt(
    'Drop old drafts',
    drafts.forgetJobs((jobId) => !cache.jobs.get(jobId) && !hasWork(jobId)),
  );
}
