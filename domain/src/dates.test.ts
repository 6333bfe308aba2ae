import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  dateRange,
  formatAge,
  formatMoment,
  formatSpan,
  fromLocal,
  isTimestamp,
  localDate,
  localTime,
  normaliseTimestamp,
} from './dates';

test("dates and times agree with the zone database's Africa/Johannesburg", () => {
  const clock = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'Africa/Johannesburg',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  fc.assert(
    fc.property(fc.nat(60 * 24 * 365 * 70), (minute) => {
      const at = new Date(minute * 60_000).toISOString();
      expect(`${localDate(at)} ${localTime(at)}`).toBe(clock.format(new Date(at)));
      expect(fromLocal(localDate(at), localTime(at))).toBe(at);
    }),
    { seed: 6 },
  );
});

test('a date range runs from local midnight to the end of its last day', () => {
  expect(dateRange('2027-01-01', '2027-01-31')).toEqual({
    start: '2026-12-31T22:00:00.000Z',
    before: '2027-01-31T22:00:00.000Z',
  });
});

test('adding days crosses months, years and leap days', () => {
  expect([addDays('2028-02-28', 1), addDays('2026-12-15', 30)]).toEqual(['2028-02-29', '2027-01-14']);
});

test.each(['2027-01-06T08:00:00+02:00', '2027-01-06T06:00Z', '2027-01-06T06:00:00.000000Z'])(
  '%s is stored in UTC with milliseconds',
  (text) => {
    expect(isTimestamp(text)).toBe(true);
    expect(normaliseTimestamp(text)).toBe('2027-01-06T06:00:00.000Z');
  },
);

test.each(['2027-01-06T08:00:00', '2027-01-06', '2027-02-30T08:00:00Z', '2027-01-06T25:00:00Z', 'today'])(
  '%s is not a moment',
  (text) => {
    expect(isTimestamp(text)).toBe(false);
  },
);

test('moments, spans and ages print in South African time', () => {
  const at = '2027-01-05T22:30:00.000Z';
  expect(formatMoment(at)).toBe('6 Jan 2027, 00:30');
  expect(formatSpan(at, '2027-01-06T01:00:00.000Z')).toBe('6 Jan 2027, 00:30–03:00');
  expect(formatSpan('2027-01-05T21:00:00.000Z', at)).toBe('5 Jan 2027, 23:00 – 6 Jan 2027, 00:30');
  const ages = [-5, 5, 180, 2_880].map((minutes) => formatAge(at, Date.parse(at) + minutes * 60_000));
  expect(ages).toEqual(['just now', '5 min ago', '3 h ago', '2 days ago']);
});
