import {
  completionGaps,
  currentVersions,
  isCompletion,
  isFinished,
  merge,
  type Change,
  type FindTemplate,
  type JobCard,
  type SubscriptionStatus,
} from '@jobcard/domain';
import type { Position, SignOffInput } from '../../../types/capture';
import type { JobView } from '../../../types/phone';
import { Refusal } from '../refusal';
import type { Workspace } from '../workspace';
import { jobChange } from './fields';
import type { Plan } from './recorder';
import { timerStops } from './time';

export function start(
  { clock, views }: Workspace,
  job: JobView,
  subscription: SubscriptionStatus,
): Plan | undefined {
  if (job.card.status !== 'scheduled') return undefined;
  if (subscription === 'expired') {
    throw new Refusal(
      "Your company's subscription has expired, so new jobs cannot be started. Ask your admin to renew it.",
    );
  }
  const startedAt = clock.stamp();
  // With a form missing from a damaged cache, pinning is left to the server, so that the form still binds.
  const templateVersions = job.card.templateIds.every((id) => views.findTemplate(id))
    ? currentVersions(job.card.templateIds, views.findTemplate)
    : undefined;
  return {
    changes: [jobChange(job, { updatedAt: startedAt, status: 'in_progress', startedAt, templateVersions })],
  };
}

export function location(
  { clock }: Workspace,
  job: JobView,
  moment: 'start' | 'complete',
  { lat, lng }: Position,
): Plan | undefined {
  const { card } = job;
  const due =
    moment === 'start' ? card.startLat === null : card.completeLat === null && isFinished(card.status);
  const stamp =
    moment === 'start' ? { startLat: lat, startLng: lng } : { completeLat: lat, completeLng: lng };
  return due ? { changes: [jobChange(job, { updatedAt: clock.stamp(), ...stamp })] } : undefined;
}

/** The server would refuse the completion only after the client has signed and gone. */
const lacksUnansweredForm = (card: JobCard, findTemplate: FindTemplate): boolean =>
  card.templateIds.some(
    (id) =>
      !findTemplate(id, card.templateVersions[id]) &&
      !card.formResponses.some(({ templateId, complete }) => templateId === id && complete),
  );

export function completion(workspace: Workspace, job: JobView, input: SignOffInput): Plan | undefined {
  const { signatureId, signerName, sourceUri } = input;
  if (isFinished(job.card.status) && job.card.signature?.id === signatureId) return undefined;
  if (job.card.status === 'scheduled') throw new Refusal('Start the job first.');
  if (signerName.trim() === '') throw new Refusal("Enter the signer's name.", 'signerName');
  const failed = job.outbox.find(
    (item) => item.state === 'failed' && item.kind === 'op' && !isCompletion(item.op),
  );
  if (failed) throw new Refusal(`"${failed.summary}" has failed. Correct or discard it in the outbox first.`);

  const { userId, views, clock } = workspace;
  const { findTemplate } = views;
  if (lacksUnansweredForm(job.card, findTemplate))
    throw new Refusal("One of this job's forms is not on the phone. Sync, then sign off.");
  const stops = timerStops(workspace, job);
  const at = clock.stamp();
  const payload = { jobId: job.id, signerName, signedAt: at };
  const changes: Change[] = [...stops, { entity: 'signature', entityId: signatureId, op: 'upsert', payload }];
  const card = changes.reduce(
    (state, change) => merge({ ...job, card: state }, change, { userId, findTemplate }).card,
    job.card,
  );
  const [gap] = completionGaps(card, findTemplate);
  if (gap) throw new Refusal(gap.message);

  const signedFor = {
    timeEntryIds: card.timeEntries.filter(({ end }) => end !== null).map(({ id }) => id),
    jobProductIds: card.jobProducts.map(({ id }) => id),
  };
  return {
    changes: [...changes, jobChange(job, { updatedAt: at, status: 'completed', completedAt: at, signedFor })],
    file: { id: signatureId, kind: 'signature', sourceUri, summary: 'Signature image' },
  };
}
