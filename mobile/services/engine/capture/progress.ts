import { currentVersions, isFinished, type SubscriptionStatus } from '@jobcard/domain';
import type { Position } from '../../../types/capture';
import type { JobView } from '../../../types/phone';
import { Refusal } from '../refusal';
import type { Workspace } from '../workspace';
import { jobChange } from './fields';
import type { Plan } from './recorder';
import { timerStart } from './time';
import { runningTimer } from './timers';

export function checkSubscription(subscription: SubscriptionStatus): void {
  if (subscription !== 'expired') return;
  throw new Refusal(
    "Your company's subscription has expired, so new jobs cannot be started. Ask your admin to renew it.",
  );
}

export function start(
  workspace: Workspace,
  job: JobView,
  subscription: SubscriptionStatus,
  withTimer = false,
): Plan | undefined {
  if (job.card.status !== 'scheduled') return undefined;
  checkSubscription(subscription);
  const { clock, views } = workspace;
  const startedAt = clock.stamp();
  // With a form missing from a damaged cache, pinning is left to the server, so that the form still binds.
  const templateVersions = job.card.templateIds.every((id) => views.findTemplate(id))
    ? currentVersions(job.card.templateIds, views.findTemplate)
    : undefined;
  const started = jobChange(job, {
    updatedAt: startedAt,
    status: 'in_progress',
    startedAt,
    templateVersions,
  });
  const timer = withTimer ? timerStart(workspace, job, true) : undefined;
  return { changes: [started, ...(timer?.changes ?? [])] };
}

export function location(
  { clock }: Workspace,
  job: JobView,
  moment: 'start' | 'complete',
  { lat, lng, accuracy }: Position,
): Plan | undefined {
  const { card } = job;
  const due =
    moment === 'start' ? card.startLat === null : card.completeLat === null && isFinished(card.status);
  // iOS gives a negative radius for a fix that it cannot vouch for.
  const radius = typeof accuracy === 'number' &&
    accuracy >= 0 && { [`${moment}Accuracy`]: Math.ceil(accuracy) };
  const stamp = { [`${moment}Lat`]: lat, [`${moment}Lng`]: lng, ...radius };
  return due ? { changes: [jobChange(job, { updatedAt: clock.stamp(), ...stamp })] } : undefined;
}

export function leaveJob(workspace: Workspace, jobId: string): Promise<void> {
  const { outbox, cache, views, userId } = workspace;
  return outbox.mutex.runExclusive(async () => {
    const job = views.job(jobId);
    if (!job?.removed || !job.editable) return;
    if (runningTimer(job, userId)) throw new Refusal('Stop the timer first.');
    cache.jobs.put({ card: (cache.jobs.get(jobId) ?? job).card, removed: true, left: true });
    workspace.changed();
    await workspace.faults.attempt('Store the cache', cache.jobs.flushRow(jobId));
  });
}
