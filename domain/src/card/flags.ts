import { formatMoment, HOUR, MINUTE } from '../dates';
import { LIMITS } from '../limits';
import type { Timestamp } from '../records';
import { countOf } from '../text/words';
import type { Difference } from './differences';
import { describeTime, durationOf, formatDuration, type Span } from './hours';
import type { JobCard, TimeEntry } from './types';

/** A reason why a job needs review. */
export interface ReviewFlag {
  kind:
    | 'unsigned_lines'
    | 'signed_difference'
    | 'other_signature'
    | 'overlap'
    | 'long_time'
    | 'future_time'
    | 'clock_jump'
    | 'open_timer'
    | 'unpriced'
    | 'call_out'
    | 'recovered';
  message: string;
  /** The row that it is about. It goes when that row does. */
  rowId?: string;
}

export const isLongEntry = (span: Span): boolean => durationOf(span) > LIMITS.longEntryHours * HOUR;

export const endsInFuture = ({ end }: Pick<Span, 'end'>, now: number): boolean =>
  end !== null && Date.parse(end) > now + LIMITS.clockToleranceMinutes * MINUTE;

/** What is doubtful about time as it reaches the server, which refuses none of it. */
export function timeFlags(entry: TimeEntry, arrivedAt: Timestamp): ReviewFlag[] {
  const flags: ReviewFlag[] = [];
  const add = (kind: ReviewFlag['kind'], doubt: string): void =>
    void flags.push({ kind, rowId: entry.id, message: `${describeTime(entry)} ${doubt}.` });
  const jump = Math.abs(entry.clockJumpMinutes ?? 0);
  if (isLongEntry(entry)) add('long_time', `is over ${LIMITS.longEntryHours} hours long`);
  if (endsInFuture(entry, Date.parse(arrivedAt)))
    add('future_time', `had not ended when it arrived on ${formatMoment(arrivedAt)}`);
  if (jump > LIMITS.clockToleranceMinutes)
    add('clock_jump', `was timed while the phone's clock jumped by ${formatDuration(jump * MINUTE)}`);
  return flags;
}

export const openTimerFlag = ({ id, start }: TimeEntry): ReviewFlag => ({
  kind: 'open_timer',
  rowId: id,
  message: `A timer started on ${formatMoment(start)} was never stopped, and is not billed.`,
});

/** A phone dates a signature and its completion alike, so one with another date was given for another summary. */
export function signatureFlags({ signature }: JobCard, completedAt: Timestamp): ReviewFlag[] {
  if (!signature || signature.signedAt === completedAt) return [];
  const message = `The card was signed off more than once. ${signature.signerName}'s signature may be for another summary than the one shown.`;
  return [{ kind: 'other_signature', message }];
}

export function unpricedFlags({ jobProducts }: JobCard): ReviewFlag[] {
  return jobProducts
    .filter((line) => line.unitPriceCents === null)
    .map(({ id, description }) => ({
      kind: 'unpriced',
      rowId: id,
      message: `${description} needs a price.`,
    }));
}

export function differenceFlags(differences: Difference[]): ReviewFlag[] {
  if (differences.length === 0) return [];
  const added = differences.filter(({ kind }) => kind === 'added').length;
  if (added > 0 && differences.every(({ kind }) => kind === 'added' || kind === 'hours')) {
    const message = `The card has ${countOf(added, 'line')} that the summary did not show when the client signed.`;
    return [{ kind: 'unsigned_lines', message }];
  }
  const first = differences.slice(0, 3).map(({ message }) => `${message}.`);
  return [
    { kind: 'signed_difference', message: ['The card is not as the client signed it.', ...first].join(' ') },
  ];
}
