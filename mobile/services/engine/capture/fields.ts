import {
  CONTACT_FIELDS,
  formsOn,
  ownValue,
  parseContactField,
  type Answers,
  type Change,
  type JobPayload,
} from '@jobcard/domain';
import type { TypedContact } from '../../../types/capture';
import type { JobView } from '../../../types/phone';
import { Refusal } from '../refusal';
import type { Workspace } from '../workspace';
import type { Plan } from './recorder';
import { checkNotSigned } from './rows';

// Last-write-wins fields. Each gets an op of its own, so that a later edit replaces exactly that one.

export const jobChange = (job: JobView, payload: JobPayload): Change => ({
  entity: 'job',
  entityId: job.id,
  op: 'upsert',
  payload,
});

export function notes({ clock }: Workspace, job: JobView, text: string): Plan | undefined {
  const card = job.cardWithAdditions;
  if (text === card.notes) return undefined;
  return { changes: [jobChange(job, { updatedAt: clock.stamp(card.notesEditedAt), notes: text })] };
}

export function addedNote(workspace: Workspace, job: JobView, typed: string): Plan | undefined {
  const [before, text] = [job.cardWithAdditions.notes, typed.trim()];
  if (text === '') throw new Refusal('Type a note.', 'text');
  if (`\n${before}`.endsWith(`\n${text}`)) return undefined;
  return notes(workspace, job, before.trim() === '' ? text : `${before}\n\n${text}`);
}

export function contact(
  { clock }: Workspace,
  { id: jobId, card, client }: JobView,
  typed: TypedContact,
  clientId: string = card.clientId,
): Plan {
  if (clientId !== card.clientId)
    throw new Refusal(`Not saved: this was typed for another client. The job is now for ${client.name}.`);
  const changes = CONTACT_FIELDS.flatMap((field): Change[] => {
    const text = typed[field];
    if (text === undefined) return [];
    const parsed = parseContactField(field, text);
    if (!parsed.ok) throw new Refusal(parsed.message, field);
    if (parsed.value === client[field]) return [];
    const payload = { jobId, updatedAt: clock.stamp(client.contactEditedAt[field]), [field]: parsed.value };
    return [{ entity: 'client', entityId: clientId, op: 'upsert', payload }];
  });
  return { changes };
}

export function answers(
  { clock, views, newRowId }: Workspace,
  job: JobView,
  templateId: string,
  typed: Answers,
): Plan {
  const form = formsOn(job.card, views.findTemplate).find(({ template }) => template.id === templateId);
  if (!form) throw new Refusal('This form is no longer on the job.');
  const response = job.card.formResponses.find((candidate) => candidate.templateId === templateId);
  const entityId = response?.id ?? newRowId();
  const changes = Object.entries(typed)
    .filter(([key, answer]) => answer !== (ownValue(form.answers, key) ?? null))
    .map(([key, answer]): Change => ({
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
  return { changes };
}

export function caption(
  { clock }: Workspace,
  job: JobView,
  photoId: string,
  typed: string,
): Plan | undefined {
  const photo = job.cardWithAdditions.photos.find(({ id }) => id === photoId);
  if (!photo) throw new Refusal('This photo has been removed.');
  const text = typed || null;
  if (text === photo.caption) return undefined;
  checkNotSigned(job, photoId);
  const payload = {
    jobId: job.id,
    takenAt: photo.takenAt,
    updatedAt: clock.stamp(photo.updatedAt),
    caption: text,
    // This op takes the place of the one that added the photo.
    ...(photo.source && { source: photo.source }),
  };
  return { changes: [{ entity: 'photo', entityId: photoId, op: 'upsert', payload }] };
}
