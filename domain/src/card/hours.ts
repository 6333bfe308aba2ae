import { formatMoment, formatSpan, HOUR, MINUTE } from '../dates';
import type { Timestamp } from '../records';
import type { TimeEntry } from './types';

export interface Span {
  start: Timestamp;
  end: Timestamp | null;
}

export const spanProblem = ({ start, end }: Span): string | undefined =>
  end !== null && Date.parse(end) <= Date.parse(start) ? 'The end must be after the start.' : undefined;

/** A span with no end runs on for ever. Spans that only touch do not overlap. */
export const overlaps = (a: Span, b: Span): boolean =>
  (b.end === null || a.start < b.end) && (a.end === null || b.start < a.end);

/** Each span that overlaps another, with one that it overlaps. The phone refuses such time, and the server flags it. */
export function overlapsAmong<S extends Span>(spans: S[]): Map<S, S> {
  const found = new Map<S, S>();
  let endsLast: S | undefined;
  for (const span of [...spans].sort((a, b) => Number(a.start > b.start) - Number(a.start < b.start))) {
    if (endsLast && overlaps(span, endsLast))
      found.set(span, endsLast).set(endsLast, found.get(endsLast) ?? span);
    if (!endsLast || span.end === null || (endsLast.end !== null && span.end > endsLast.end)) endsLast = span;
  }
  return found;
}

export const durationOf = ({ start, end }: Span): number =>
  end === null ? 0 : Date.parse(end) - Date.parse(start);

/** Time worked. Minutes that one person recorded twice count once, and a running timer counts for nothing. */
export function workedMilliseconds(entries: TimeEntry[]): number {
  const countedUntil = new Map<string, number>();
  let total = 0;
  for (const entry of [...entries].sort((a, b) => Date.parse(a.start) - Date.parse(b.start))) {
    if (entry.end === null) continue;
    const end = Date.parse(entry.end);
    const from = Math.max(Date.parse(entry.start), countedUntil.get(entry.userId) ?? -Infinity);
    if (end <= from) continue;
    total += end - from;
    countedUntil.set(entry.userId, end);
  }
  return total;
}

/** Rounded up to a quarter of an hour, once for the job. */
export const billableHours = (entries: TimeEntry[]): number =>
  Math.ceil(workedMilliseconds(entries.filter((entry) => entry.billable)) / (HOUR / 4)) / 4;

/** `1 h 30 min` */
export function formatDuration(milliseconds: number): string {
  if (milliseconds > 0 && milliseconds < MINUTE) return 'under 1 min';
  const minutes = Math.round(milliseconds / MINUTE);
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes} min`;
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
}

/** `2 h (6 Jan 2027, 04:00–06:00)` */
export function describeTime({ start, end, billable }: Span & { billable: boolean }): string {
  if (end === null) return `Timer started ${formatMoment(start)}`;
  return `${formatDuration(durationOf({ start, end }))}${billable ? '' : ', not billable'} (${formatSpan(start, end)})`;
}
