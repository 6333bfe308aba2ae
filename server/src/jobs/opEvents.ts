import {
  describeChange,
  excerpt,
  formatAnswer,
  isFinished,
  type Change,
  type JobCard,
  type LostValue,
  type Merged,
  type Naming,
  type OutboxOp,
} from '@jobcard/domain';
import type { CardRow, NewEvent, StoredEvent } from './history';
import type { SentOp } from './unitOfWork';

const isCutShort = (text: string): boolean => text.trim() !== excerpt(text);

/** The whole of what a summary only quotes. */
function wholeText(change: Change, { findTemplate }: Naming): string | undefined {
  if (change.op === 'delete') return undefined;
  if (change.entity === 'formResponse') {
    const { templateId, templateVersion, answers } = change.payload;
    const fields = findTemplate(templateId, templateVersion)?.fields ?? [];
    const lines = Object.entries(answers).flatMap(([key, answer]) => {
      const field = fields.find((candidate) => candidate.key === key);
      const text = formatAnswer(field, answer);
      return isCutShort(text) ? `${field?.label ?? key}: ${text}` : [];
    });
    return lines.join('\n') || undefined;
  }
  const text =
    change.entity === 'job' ? change.payload.notes : change.entity === 'photo' && change.payload.caption;
  return text && isCutShort(text) ? text : undefined;
}

const rowOn = (card: JobCard, id: string): CardRow | undefined =>
  [card.timeEntries, card.jobProducts, card.photos].flat().find((row) => row.id === id);

/** An op in words, with everything that it carried or removed. `card` is the card before it. */
export const describeOp = (op: OutboxOp, card: JobCard, naming: Naming): StoredEvent => ({
  summary: describeChange(op, card, naming),
  detail: wholeText(op, naming),
  fileId: op.entity === 'photo' || op.entity === 'signature' ? op.entityId : undefined,
  op,
  row: op.op === 'delete' ? rowOn(card, op.entityId) : undefined,
});

export const describeLost = ({ field, value, fileId }: LostValue): StoredEvent => ({
  summary: `${field}, not kept: ${excerpt(value)}`,
  detail: isCutShort(value) ? value : undefined,
  fileId,
});

/** True when a row kept its first values against those of this change. */
export function wasOverruled(change: Change, card: JobCard): boolean {
  if (change.op === 'delete' || (change.entity !== 'timeEntry' && change.entity !== 'jobProduct'))
    return false;
  const rows: CardRow[] = change.entity === 'timeEntry' ? card.timeEntries : card.jobProducts;
  const row: Record<string, unknown> = { ...rows.find(({ id }) => id === change.entityId) };
  return Object.entries(change.payload).some(([field, value]) => value !== null && row[field] !== value);
}

/** What a phone's op adds to history: the card's milestones, and whatever of the op the card does not show. */
export function eventsOf(
  { op, userId }: SentOp,
  before: JobCard,
  merged: Merged,
  naming: Naming,
): NewEvent[] {
  const { card } = merged;
  const events: NewEvent[] = merged.lost.map((lost) => ({ kind: 'lost', userId, ...describeLost(lost), op }));
  const add = (kind: NewEvent['kind'], word: (summary: string) => string): void => {
    const event = describeOp(op, before, naming);
    events.push({ kind, userId, ...event, summary: word(event.summary) });
  };
  if (before.startedAt === null && card.startedAt !== null) add('started', () => 'Job started');
  if (!isFinished(before.status) && isFinished(card.status)) add('completed', () => 'Job completed');
  if (op.op === 'delete') {
    if (merged.changed) add('voided', (summary) => summary);
  } else if (card.voidedIds.includes(op.entityId)) {
    add('voided', (summary) => `Arrived after it was removed: ${summary}`);
  } else if (wasOverruled(op, card)) {
    add('lost', (summary) => `Not kept, since the first values stand: ${summary}`);
  }
  return events;
}
