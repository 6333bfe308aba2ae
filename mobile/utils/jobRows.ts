import { durationOf, formatDuration, type JobCard, type Span } from '@jobcard/domain';
import type { JobView, OutboxItem } from '../types/phone';

const isOnCard = ({ timeEntries, jobProducts, photos }: JobCard, id: string): boolean =>
  [timeEntries, jobProducts, photos].some((rows) => rows.some((row) => row.id === id));

/** Whether a row with this id was ever added. */
export const hasRow = ({ cardWithAdditions: card }: JobView, id = ''): boolean =>
  card.voidedIds.includes(id) || isOnCard(card, id);

export const hasNote = (job: JobView, note = ''): boolean =>
  job.cardWithAdditions.notes.endsWith(note.trim());

/** Whether a row was added after the client signed. */
export const isAddition = (job: JobView, rowId: string): boolean =>
  job.card !== job.cardWithAdditions && !isOnCard(job.card, rowId);

/** Capture waits for Start, which pins the forms and stamps the place. */
export const canCapture = (job: JobView): boolean => job.editable && job.card.status !== 'scheduled';

export const canChangeRow = (job: JobView, rowId: string): boolean =>
  canCapture(job) || (job.canAdd && isAddition(job, rowId));

/** Whether a contact draft was typed for a client that the job no longer has. */
export const isOtherClient = ({ client }: JobView, clientId = client.id): boolean => clientId !== client.id;

export const isFailure = ({ state }: OutboxItem): boolean => state === 'failed' || state === 'stalled';

/** Why the office refused a row, if it did. */
export const failureOfRow = (job: JobView, rowId: string): string | null =>
  job.outbox.find((item) => item.kind === 'op' && item.op.entityId === rowId && isFailure(item))?.lastError ??
  null;

export const byStart = (a: Span, b: Span): number => Date.parse(a.start) - Date.parse(b.start);

/** `1 h 30 min, not billable` */
export const describeTime = (entry: Span & { billable: boolean }): string =>
  `${formatDuration(durationOf(entry))}${entry.billable ? '' : ', not billable'}`;
