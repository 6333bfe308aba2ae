import {
  blankCard,
  describeFully,
  excerpt,
  isFinished,
  isOpen,
  merge,
  referencesOf,
  type Actor,
  type JobCard,
  type LostValue,
  type Merged,
  type Naming,
  type OutboxOp,
} from '@jobcard/domain';
import type { CardRow, NewEvent, StoredEvent } from './history';
import type { SentOp } from './unitOfWork';

const LONGEST_SUMMARY = 400;

function rowOn({ timeEntries, jobProducts, photos }: JobCard, id: string): CardRow | undefined {
  const isIt = (row: CardRow): boolean => row.id === id;
  return timeEntries.find(isIt) ?? jobProducts.find(isIt) ?? photos.find(isIt);
}

/** An op in words, with everything that it carried or removed. `card` is the card before it. */
export function describeOp(op: OutboxOp, card: JobCard, naming: Naming): StoredEvent {
  const { summary, detail } = describeFully(op, card, naming);
  return {
    summary: summary.length > LONGEST_SUMMARY ? excerpt(summary, LONGEST_SUMMARY) : summary,
    detail,
    fileId: referencesOf(op).row === 'photo' ? op.entityId : undefined,
    op,
    row: op.op === 'delete' ? rowOn(card, op.entityId) : undefined,
  };
}

/** One entry for all that an op lost, so that history grows no faster than the ops do. */
function describeLost(lost: LostValue[]): StoredEvent {
  const [first] = lost;
  if (!first || lost.length > 1) {
    const detail = lost.map(({ field, value }) => `${field.slice(0, 30)}: ${value}`).join('\n');
    return { summary: `${lost.length} values, not kept`, detail };
  }
  const { field, value, fileId } = first;
  const quoted = excerpt(value);
  return {
    summary: `${field}, not kept: ${quoted}`,
    detail: value.trim() === quoted ? undefined : value,
    fileId,
  };
}

/** What a change adds to history: the card's milestones, the office's edits, and whatever the card does not show. */
export function eventsOf(
  { op, userId }: SentOp,
  actor: Actor,
  before: JobCard,
  { card, client, changed, lost, ignored }: Merged,
  naming: Naming,
): NewEvent[] {
  const events: NewEvent[] = [];
  const add = (
    kind: NewEvent['kind'],
    word: (summary: string) => string,
    more?: Partial<StoredEvent>,
  ): void => {
    const event = describeOp(op, before, naming);
    events.push({ kind, userId, ...event, summary: word(event.summary), ...more });
  };
  const isRemoval = card.voidedIds !== before.voidedIds;
  if (actor === 'office' && changed) {
    add(isOpen(card.status) ? 'edited' : 'corrected', (summary) => {
      if (card.notes !== before.notes) return 'Notes edited in the office';
      return isRemoval ? summary : `${rowOn(before, op.entityId) ? 'Changed' : 'Added'}: ${summary}`;
    });
  } else if (isRemoval) {
    add('voided', (summary) => summary);
  }
  if (lost.length > 0) events.push({ kind: 'lost', userId, ...describeLost(lost), op });
  if (before.startedAt === null && card.startedAt !== null) add('started', () => 'Job started');
  if (!isFinished(before.status) && isFinished(card.status)) add('completed', () => 'Job completed');
  if (ignored) {
    const alone = merge({ card: blankCard(card, card.updatedAt), client }, op, { userId, ...naming });
    const asSent = { row: rowOn(alone.card, op.entityId) };
    if (ignored === 'voided') add('voided', (summary) => `Arrived after it was removed: ${summary}`, asSent);
    else add('lost', (summary) => `Not kept, since the first values stand: ${summary}`, asSent);
  }
  return events;
}
