import { expect, test } from 'vitest';
import { formatLocation, formatPhotoDate } from './proof';

test.each([
  [3, '-33.92487, 18.42406 (within 3 m)'],
  [45.2, '-33.925, 18.424 (within 46 m)'],
  [3_000, '-33.92, 18.42 (within 3 km)'],
  [undefined, '-33.92487, 18.42406 (accuracy not recorded)'],
])('a fix of %s m reads as %s', (accuracy, words) => {
  expect(formatLocation(-33.924868, 18.424058, accuracy)).toBe(words);
});

test('a gallery photo is not dated as if just taken', () => {
  const takenAt = '2027-01-06T08:00:00.000Z';
  expect(formatPhotoDate({ takenAt })).toMatch(/^Taken 6 Jan 2027/);
  expect(formatPhotoDate({ takenAt, source: 'gallery' })).toMatch(/^From the gallery, added 6 Jan 2027/);
});
