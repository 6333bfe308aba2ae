import { formatAnswer, type FindTemplate } from '../card/forms';
import { durationOf, formatDuration } from '../card/hours';
import type { JobCard } from '../card/types';
import { formatMoment, formatSpan } from '../dates';
import { CONTACT_FIELDS } from '../records';
import { CONTACT_LABELS } from '../text/contact';
import { excerpt } from '../text/words';
import type { Change, JobPayload, Payloads, Void } from './wire';

export interface Naming {
  productName: (productId: string) => string | undefined;
  findTemplate: FindTemplate;
}

function describeJob(payload: JobPayload): string {
  const parts = [
    payload.status === 'in_progress' && 'Job started',
    payload.status === 'completed' && 'Job completed',
    payload.notes !== undefined &&
      (payload.notes.trim() ? `Notes: ${excerpt(payload.notes)}` : 'Notes cleared'),
    payload.startLat !== undefined && 'Location at the start',
    payload.completeLat !== undefined && 'Location at completion',
  ];
  return parts.filter(Boolean).join('; ') || 'Job opened';
}

function describeTime({ start, end, billable }: Payloads['timeEntry']): string {
  if (end === null) return `Timer started ${formatMoment(start)}`;
  return `${formatDuration(durationOf({ start, end }))}${billable ? '' : ', not billable'} (${formatSpan(start, end)})`;
}

const describeLine = ({ quantity, productId }: Payloads['jobProduct'], naming: Naming): string =>
  `${quantity} × ${naming.productName(productId) ?? 'a product'}`;

const describePhoto = ({ caption }: Payloads['photo']): string =>
  caption ? `Photo: ${excerpt(caption)}` : 'Photo';

function describeAnswers(
  { templateId, templateVersion, answers }: Payloads['formResponse'],
  naming: Naming,
): string {
  const template = naming.findTemplate(templateId, templateVersion);
  const parts = Object.entries(answers).map(([key, answer]) => {
    const field = template?.fields.find((candidate) => candidate.key === key);
    return `${field?.label ?? key}: ${excerpt(formatAnswer(field, answer))}`;
  });
  return `${template?.name ?? 'Form'} – ${parts.join('; ')}`;
}

function describeVoided({ entity, entityId }: Void, card: JobCard | undefined, naming: Naming): string {
  const find = <T extends { id: string }>(rows: T[] = []): T | undefined =>
    rows.find((row) => row.id === entityId);
  const [entry, line, photo] = [find(card?.timeEntries), find(card?.jobProducts), find(card?.photos)];
  if (entry) return describeTime(entry);
  if (line) return describeLine(line, naming);
  if (photo) return describePhoto(photo);
  return { timeEntry: 'a time entry', jobProduct: 'a product line', photo: 'a photo' }[entity];
}

/** A change in plain words, such as `2 × Ball valve`. `card` is the card before the change. */
export function describeChange(change: Change, card: JobCard | undefined, naming: Naming): string {
  if (change.op === 'delete') return `Removed: ${describeVoided(change, card, naming)}`;
  switch (change.entity) {
    case 'job':
      return describeJob(change.payload);
    case 'client':
      return CONTACT_FIELDS.filter((field) => change.payload[field] !== undefined)
        .map((field) => `${CONTACT_LABELS[field]}: ${change.payload[field] ?? 'cleared'}`)
        .join('; ');
    case 'timeEntry':
      return describeTime(change.payload);
    case 'jobProduct':
      return describeLine(change.payload, naming);
    case 'formResponse':
      return describeAnswers(change.payload, naming);
    case 'photo':
      return describePhoto(change.payload);
    case 'signature':
      return `Signature of ${change.payload.signerName}`;
  }
}
