import {
  CONTACT_FIELDS,
  formsOn,
  ownValue,
  parseContactField,
  type Answers,
  type Change,
  type ContactField,
  type JobPayload,
} from '@jobcard/domain';
import type { JobView } from '../../../types/phone';
import { Refusal } from '../refusal';
import type { Workspace } from '../workspace';

// Last-write-wins fields. Each gets an op of its own, so that a later edit replaces exactly that one.

export const jobChange = (job: JobView, payload: JobPayload): Change => ({
  entity: 'job',
  entityId: job.id,
  op: 'upsert',
  payload,
});

export function notesChanges({ clock }: Workspace, job: JobView, notes: string): Change[] {
  if (notes === job.card.notes) return [];
  return [jobChange(job, { updatedAt: clock.stamp(job.card.notesEditedAt), notes })];
}

export function contactChanges(
  { clock }: Workspace,
  { id: jobId, card, client }: JobView,
  typed: Partial<Record<ContactField, string | null>>,
): Change[] {
  return CONTACT_FIELDS.flatMap((field): Change[] => {
    const text = typed[field];
    if (text === undefined) return [];
    const parsed = parseContactField(field, text);
    if (!parsed.ok) throw new Refusal(parsed.message, field);
    if (parsed.value === client[field]) return [];
    const payload = { jobId, updatedAt: clock.stamp(client.contactEditedAt[field]), [field]: parsed.value };
    return [{ entity: 'client', entityId: card.clientId, op: 'upsert', payload }];
  });
}

export function answerChanges(
  { clock, views, ports }: Workspace,
  job: JobView,
  templateId: string,
  answers: Answers,
): Change[] {
  const form = formsOn(job.card, views.findTemplate).find(({ template }) => template.id === templateId);
  if (!form) throw new Refusal('This form is no longer on the job.');
  const response = job.card.formResponses.find((candidate) => candidate.templateId === templateId);
  const entityId = response?.id ?? ports.newId();
  return Object.entries(answers)
    .filter(([key, answer]) => answer !== (ownValue(form.answers, key) ?? null))
    .map(([key, answer]) => ({
      entity: 'formResponse',
      entityId,
      op: 'upsert',
      payload: {
        jobId: job.id,
        templateId,
        templateVersion: form.template.version,
        updatedAt: clock.stamp(ownValue(response?.answeredAt ?? {}, key)),
        answers: { [key]: answer },
      },
    }));
}

export function captionChanges({ clock }: Workspace, job: JobView, photoId: string, typed: string): Change[] {
  const photo = job.card.photos.find(({ id }) => id === photoId);
  if (!photo) throw new Refusal('This photo has been removed.');
  const caption = typed || null;
  if (caption === photo.caption) return [];
  const payload = { jobId: job.id, takenAt: photo.takenAt, updatedAt: clock.stamp(photo.updatedAt), caption };
  return [{ entity: 'photo', entityId: photoId, op: 'upsert', payload }];
}
