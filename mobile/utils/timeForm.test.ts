import { describe, expect, it } from 'vitest';
import { fieldsOf, lasting, spanOf } from './timeForm';

const typed = { day: '6/1/2027', start: '', end: '', endsNextDay: false };
const now = Date.parse('2027-01-06T00:30:00+02:00');

describe('a time entry as typed', () => {
  it('is read in South African time, in any usual spelling', () => {
    expect(spanOf({ ...typed, day: '2027.1.6', start: '0830', end: '2,15 pm' })).toEqual({
      start: '2027-01-06T06:30:00.000Z',
      end: '2027-01-06T12:15:00.000Z',
    });
  });

  it('keeps the seconds of a timed entry where its time is left alone', () => {
    const timed = { start: '2027-01-06T06:00:40.000Z', end: '2027-01-06T07:00:20.000Z' };
    expect(spanOf({ ...fieldsOf(timed), end: '9:30' }, timed)).toEqual({
      start: timed.start,
      end: '2027-01-06T07:30:00.000Z',
    });
  });
});

describe('a tapped length', () => {
  it('runs on from a typed start, past midnight if it must', () => {
    expect(lasting(90, { ...typed, start: '23' }, now)).toEqual({
      day: '06/01/2027',
      start: '23:00',
      end: '00:30',
      endsNextDay: true,
    });
  });

  it('ends now when no start is typed, and may have begun yesterday', () => {
    expect(lasting(60, typed, now)).toEqual({
      day: '05/01/2027',
      start: '23:30',
      end: '00:30',
      endsNextDay: true,
    });
  });

  it('guesses nothing for another day, or for a start that cannot be read', () => {
    expect(lasting(60, { ...typed, day: '4/1/2027' }, now)).toBeUndefined();
    expect(lasting(60, { ...typed, start: '25' }, now)).toBeUndefined();
  });
});
