import { expect, test } from 'vitest';
import { parseDay, parseTimeOfDay } from './typedDates';

test.each(['6/1/2027', '06-01-2027', ' 6.1.2027 ', '2027-01-06', '2027/1/6'])(
  '"%s" is 6 January',
  (typed) => {
    expect(parseDay(typed)).toEqual({ ok: true, value: '2027-01-06' });
  },
);

test.each(['', '30/2/2027', '1/13/2027', '6/1/27', '6/1', '1/6/1/2027'])(
  'the date "%s" gets a message',
  (typed) => {
    expect(parseDay(typed)).toEqual({ ok: false, message: 'Enter a date as DD/MM/YYYY.' });
  },
);

test.each([
  ['8', '08:00'],
  ['8:30', '08:30'],
  ['08h30', '08:30'],
  ['8h', '08:00'],
  ['8.30', '08:30'],
  ['0830', '08:30'],
  ['830', '08:30'],
  ['2:30 PM', '14:30'],
  ['12am', '00:00'],
  ['12pm', '12:00'],
])('the time "%s" is %s', (typed, value) => {
  expect(parseTimeOfDay(typed)).toEqual({ ok: true, value });
});

test.each(['', '24:00', '8:60', '8.5', '13pm', 'noon'])('the time "%s" gets a message', (typed) => {
  expect(parseTimeOfDay(typed).ok).toBe(false);
});
