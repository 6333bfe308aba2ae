import { isCalendarDate } from '../dates';
import type { CalendarDate } from '../records';
import { refused, understood, type Parsed } from './parsed';

const twoDigits = (part: string | number): string => String(part).padStart(2, '0');

/** Day first or year first, the two orders written in South Africa: `6/1/2027`, `2027-01-06`. */
export function parseDay(typed: string): Parsed<CalendarDate> {
  const parts = typed.trim().split(/[\s/.,-]+/);
  const [year = '', month = '', day = ''] = parts[0]?.length === 4 ? parts : [...parts].reverse();
  const date = `${year}-${twoDigits(month)}-${twoDigits(day)}`;
  return parts.length === 3 && isCalendarDate(date)
    ? understood(date)
    : refused('Enter a date as DD/MM/YYYY.');
}

/** `8`, `8:30`, `08h30`, `8.30`, `0830` or `2:30 pm` to `HH:MM`. */
export function parseTimeOfDay(typed: string): Parsed<string> {
  const match = /^(\d{1,2})(?:[:h.,\s]?(\d\d)|h)?\s*(am|pm)?$/.exec(typed.trim().toLowerCase());
  const [, hourText, minutes = '00', half] = match ?? [];
  const hour = Number(hourText);
  const inRange = half ? hour >= 1 && hour <= 12 : hour <= 23;
  if (!inRange || Number(minutes) > 59) return refused('Enter a time such as 08:30.');
  return understood(`${twoDigits(half ? (hour % 12) + (half === 'pm' ? 12 : 0) : hour)}:${minutes}`);
}
