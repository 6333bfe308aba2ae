import fc from 'fast-check';
import { expect, test } from 'vitest';
import { billableHours, formatDuration, overlaps, spanProblem, workedMilliseconds } from './hours';

const at = (minute) => new Date(Date.UTC(2027, 0, 5, 6) + minute * 60_000).toISOString();
const entry = (from, to, fields = {}) => ({
  userId: 'a',
  start: at(from),
  end: to === null ? null : at(to),
  billable: true,
  ...fields,
});

test.each([
  [1, 0.25],
  [15, 0.25],
  [16, 0.5],
  [90, 1.5],
  [91, 1.75],
])('%d minutes are billed as %d h', (minutes, hours) => {
  expect(billableHours([entry(0, minutes)])).toBe(hours);
});

test('hours are rounded up once for the job, not for each entry', () => {
  expect(billableHours([entry(0, 5), entry(10, 15), entry(20, 25)])).toBe(0.25);
});

test('a running timer and time that is not billable bill nothing, and hide nothing', () => {
  expect(billableHours([entry(0, null), entry(0, 120, { billable: false }), entry(30, 60)])).toBe(0.5);
});

test("minutes recorded on two phones are billed once, but two people's minutes both count", () => {
  expect(billableHours([entry(0, 60), entry(30, 90)])).toBe(1.5);
  expect(billableHours([entry(0, 60), entry(30, 90, { userId: 'b' })])).toBe(2);
});

test('time worked equals a count of the minutes that each person covered', () => {
  const spans = fc.array(fc.tuple(fc.constantFrom('a', 'b'), fc.nat(200), fc.integer({ min: 1, max: 90 })));
  fc.assert(
    fc.property(spans, (list) => {
      const minutes = new Set(
        list.flatMap(([user, from, length]) => Array.from({ length }, (_, step) => `${user}${from + step}`)),
      );
      const entries = list.map(([userId, from, length]) => entry(from, from + length, { userId }));
      expect(workedMilliseconds(entries)).toBe(minutes.size * 60_000);
    }),
    { seed: 3 },
  );
});

test('an entry must end after it starts', () => {
  expect(spanProblem(entry(10, 5))).toMatch(/after the start/);
  expect(spanProblem(entry(10, 10))).toMatch(/after the start/);
  expect([spanProblem(entry(10, 11)), spanProblem(entry(10, null))]).toEqual([undefined, undefined]);
});

test.each([
  ['entries that only touch', entry(0, 30), entry(30, 60), false],
  ['entries that share a minute', entry(0, 31), entry(30, 60), true],
  ['an entry inside another', entry(0, 60), entry(10, 20), true],
  ['a running timer and a later entry', entry(0, null), entry(100, 120), true],
  ['a running timer and an earlier entry', entry(60, null), entry(0, 60), false],
])('overlap of %s', (_name, first, second, expected) => {
  expect([overlaps(first, second), overlaps(second, first)]).toEqual([expected, expected]);
});

test('a duration prints in hours and minutes', () => {
  const printed = [0, 0.5, 45, 59.9, 90].map((minutes) => formatDuration(minutes * 60_000));
  expect(printed).toEqual(['0 min', 'under 1 min', '45 min', '1 h', '1 h 30 min']);
});
