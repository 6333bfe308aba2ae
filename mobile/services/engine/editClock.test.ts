import { HOUR, SECOND, toTimestamp } from '@jobcard/domain';
import { expect, test } from 'vitest';
import { EditClock } from './editClock';

test('a time that was read just before a correction keeps its old offset', () => {
  let elapsed = 0;
  const start = Date.parse('2027-01-06T08:00:00Z');
  const clock = new EditClock({ now: () => start - HOUR + elapsed, elapsed: () => elapsed });
  const shown = clock.now();
  elapsed += 5 * SECOND;
  clock.setBy(toTimestamp(start + elapsed), 0);
  const later = clock.now();
  elapsed += 5 * SECOND;
  clock.setBy(toTimestamp(start + elapsed), 0);
  expect([clock.offsetAt(shown), clock.offsetAt(later)]).toEqual([0, HOUR]);
});
