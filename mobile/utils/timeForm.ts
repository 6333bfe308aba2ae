import {
  addDays,
  formatDayNumeric,
  fromLocal,
  localDate,
  localTime,
  MINUTE,
  parseDay,
  parseTimeOfDay,
  spanProblem,
  toTimestamp,
  type Span,
  type Timestamp,
} from '@jobcard/domain';
import { boolean, object, string } from 'yup';
import { typedText } from './schemas';

export interface TimeFields {
  day: string;
  start: string;
  end: string;
  endsNextDay: boolean;
}

export interface ClosedSpan {
  start: Timestamp;
  end: Timestamp;
}

export function momentOf(day: string, time: string, daysLater = 0): Timestamp | undefined {
  const [date, clock] = [parseDay(day), parseTimeOfDay(time)];
  return date.ok && clock.ok ? fromLocal(addDays(date.value, daysLater), clock.value) : undefined;
}

/** What the fields mean. A time left as it was in `original` keeps its seconds, so it overlaps nothing new. */
export function spanOf(fields: TimeFields, original?: Span): ClosedSpan | undefined {
  const exact = (typed: Timestamp, was: Timestamp | null | undefined): Timestamp =>
    was && was.slice(0, 16) === typed.slice(0, 16) ? was : typed;
  const start = momentOf(fields.day, fields.start);
  const end = momentOf(fields.day, fields.end, fields.endsNextDay ? 1 : 0);
  return start && end ? { start: exact(start, original?.start), end: exact(end, original?.end) } : undefined;
}

export const fieldsOf = ({ start, end }: Span): TimeFields => ({
  day: formatDayNumeric(localDate(start)),
  start: localTime(start),
  end: end === null ? '' : localTime(end),
  endsNextDay: end !== null && localDate(end) !== localDate(start),
});

/** Work that lasted this long from the typed start, or that has just ended if no start is typed. */
export function lasting(minutes: number, fields: TimeFields, now: number): TimeFields | undefined {
  const day = parseDay(fields.day);
  const typedStart = momentOf(fields.day, fields.start);
  const today = day.ok && day.value === localDate(toTimestamp(now));
  if (!typedStart && (fields.start.trim() || !today)) return undefined;
  const start = typedStart ? Date.parse(typedStart) : now - minutes * MINUTE;
  return fieldsOf({ start: toTimestamp(start), end: toTimestamp(start + minutes * MINUTE) });
}

export const stopSchema = object({ day: typedText(parseDay), end: typedText(parseTimeOfDay) });

export const timeSchema = object({
  id: string().required(),
  day: typedText(parseDay),
  start: typedText(parseTimeOfDay),
  end: typedText(parseTimeOfDay).test((_typed, { parent, options, createError }) => {
    const span = spanOf(parent as TimeFields, options.context?.original as Span | undefined);
    const message = span && spanProblem(span);
    return !message || createError({ message });
  }),
  endsNextDay: boolean().required(),
  billable: boolean().required(),
});
