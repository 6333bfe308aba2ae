import type { CalendarDate, Timestamp } from './records';

export const SECOND = 1_000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Africa/Johannesburg has been UTC+2 all year since 1944, so no zone database is needed.
const ZONE_OFFSET = 2 * HOUR;
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

export const toTimestamp = (time: number): Timestamp => new Date(time).toISOString();

const wallClock = (at: Timestamp): string => toTimestamp(Date.parse(at) + ZONE_OFFSET);

/** The South African date on which a moment falls. */
export const localDate = (at: Timestamp): CalendarDate => wallClock(at).slice(0, 10);

/** `14:05`, in South African time. */
export const localTime = (at: Timestamp): string => wallClock(at).slice(11, 16);

/** The moment at which South African clocks show this date and `HH:MM`. */
export const fromLocal = (date: CalendarDate, time = '00:00'): Timestamp =>
  toTimestamp(Date.parse(`${date}T${time}:00.000Z`) - ZONE_OFFSET);

export const addDays = (date: CalendarDate, days: number): CalendarDate =>
  toTimestamp(Date.parse(date) + days * DAY).slice(0, 10);

/** Both days included: a moment is inside when `start <= moment < before`. */
export const dateRange = (from: CalendarDate, to: CalendarDate): { start: Timestamp; before: Timestamp } => ({
  start: fromLocal(from),
  before: fromLocal(addDays(to, 1)),
});

export function isCalendarDate(text: string): boolean {
  if (!/^[12]\d{3}-\d\d-\d\d$/.test(text)) return false;
  const time = Date.parse(text);
  // Date.parse rolls 30 February over into March.
  return !Number.isNaN(time) && toTimestamp(time).startsWith(text);
}

/** True for an ISO 8601 moment that names its zone. */
export const isTimestamp = (text: string): boolean =>
  /^.{10}T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/.test(text) &&
  isCalendarDate(text.slice(0, 10)) &&
  !Number.isNaN(Date.parse(text));

export const normaliseTimestamp = (text: string): Timestamp => toTimestamp(Date.parse(text));

/** `6 Jan 2027` */
export const formatDay = (date: CalendarDate): string =>
  `${Number(date.slice(8))} ${MONTHS[Number(date.slice(5, 7)) - 1]} ${date.slice(0, 4)}`;

/** `06/01/2027` */
export const formatDayNumeric = (date: CalendarDate): string => date.split('-').reverse().join('/');

/** `6 Jan 2027, 14:05` */
export const formatMoment = (at: Timestamp): string => `${formatDay(localDate(at))}, ${localTime(at)}`;

/** `6 Jan 2027, 08:00–09:30`, with the second date only when it differs. */
export function formatSpan(start: Timestamp, end: Timestamp): string {
  const sameDay = localDate(start) === localDate(end);
  return sameDay
    ? `${formatMoment(start)}–${localTime(end)}`
    : `${formatMoment(start)} – ${formatMoment(end)}`;
}

/** `just now`, `5 min ago`, `3 h ago`, `2 days ago` */
export function formatAge(at: Timestamp, now: number): string {
  const age = now - Date.parse(at);
  if (age < MINUTE) return 'just now';
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
  if (age < 2 * DAY) return `${Math.floor(age / HOUR)} h ago`;
  return `${Math.floor(age / DAY)} days ago`;
}
