import {
  isCompletion,
  isFinished,
  signedSummary,
  type Change,
  type FindTemplate,
  type JobCard,
} from '@jobcard/domain';
import type { SignOffInput, SignOffPreview } from '../../../types/capture';
import type { CatalogueView, JobView } from '../../../types/phone';
import { Refusal } from '../refusal';
import { namingFrom } from '../views/naming';
import type { Workspace } from '../workspace';
import { jobChange } from './fields';
import type { Plan } from './recorder';
import { timerStops, timesheetOf } from './time';
import { withTimersStopped, type Timesheet } from './timers';

/** What the client would sign for at a given time. The screen shows it, and the completion carries it. */
export function previewSignOff(
  phone: Timesheet & { catalogue: CatalogueView },
  job: JobView,
  at: number,
): SignOffPreview {
  const card = withTimersStopped(phone, job, at);
  return { at, card, summary: signedSummary({ card, client: job.client }, namingFrom(phone.catalogue)) };
}

/** The server would refuse the completion only after the client has signed and gone. */
const lacksUnansweredForm = (card: JobCard, findTemplate: FindTemplate): boolean =>
  card.templateIds.some(
    (id) =>
      !findTemplate(id, card.templateVersions[id]) &&
      !card.formResponses.some(({ templateId, complete }) => templateId === id && complete),
  );

export function completion(workspace: Workspace, job: JobView, input: SignOffInput): Plan | undefined {
  const { signatureId, signerName, sourceUri, shown } = input;
  if (isFinished(job.card.status) && job.card.signature?.id === signatureId) return undefined;
  if (job.card.status === 'scheduled') throw new Refusal('Start the job first.');
  if (signerName.trim() === '') throw new Refusal("Enter the signer's name.", 'signerName');
  const failed = job.outbox.find(
    (item) => item.state === 'failed' && item.kind === 'op' && !isCompletion(item.op),
  );
  if (failed) throw new Refusal(`"${failed.summary}" has failed. Correct or discard it in the outbox first.`);

  const { views, clock } = workspace;
  const { findTemplate } = views;
  if (lacksUnansweredForm(job.card, findTemplate))
    throw new Refusal("One of this job's forms is not on the phone. Sync, then sign off.");
  const phone = { ...timesheetOf(workspace), catalogue: views.catalogue() };
  const { at, summary } = previewSignOff(phone, job, shown?.at ?? clock.now());
  if (shown && JSON.stringify(shown.summary) !== JSON.stringify(summary))
    throw new Refusal(
      'The card changed while it was being signed. Check the summary, and ask the client to sign again.',
    );
  const stops = timerStops(workspace, job, at);

  const signedAt = clock.stamp();
  const payload = { jobId: job.id, signerName, signedAt };
  const signature: Change = { entity: 'signature', entityId: signatureId, op: 'upsert', payload };
  const completed = jobChange(job, {
    updatedAt: signedAt,
    status: 'completed',
    completedAt: signedAt,
    summary,
  });
  return {
    changes: [...stops, signature, completed],
    file: { id: signatureId, kind: 'signature', sourceUri, summary: 'Signature image' },
  };
}
