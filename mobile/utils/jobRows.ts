import { SECOND, toTimestamp, type JobCard, type TimeEntry } from '@jobcard/domain';
import type { JobView, OutboxItem } from '../types/phone';

/** Whether a time entry or product line with this id was ever added. */
export const hasRow = (card: JobCard, id: string): boolean =>
  card.voidedIds.includes(id) || [...card.timeEntries, ...card.jobProducts].some((row) => row.id === id);

export const isFailure = ({ state }: OutboxItem): boolean => state === 'failed' || state === 'stalled';

/** Capture waits for Start, which pins the forms and stamps the place. */
export const canCapture = (job: JobView): boolean => job.editable && job.card.status !== 'scheduled';

/** Why the office refused a row, if it did. */
export const failureOfRow = (job: JobView, rowId: string): string | null =>
  job.outbox.find((item) => item.kind === 'op' && item.op.entityId === rowId && isFailure(item))?.lastError ??
  null;

/** A running timer as it would be if it were stopped now. */
export const stoppedAt = (timer: TimeEntry, now: number): TimeEntry => ({
  ...timer,
  end: toTimestamp(Math.max(now, Date.parse(timer.start) + SECOND)),
});
