import { isUuid } from '@jobcard/domain';
import { v4 } from 'uuid';
import { expect, test } from 'vitest';
import { countedIds } from './syncIds';

test('row ids are UUIDs that never repeat, also when the counter runs out', () => {
  const ids = Array.from({ length: 70_000 }, countedIds(v4));
  expect(ids.every(isUuid)).toBe(true);
  expect(new Set(ids).size).toBe(ids.length);
  expect(new Set(ids.map((id) => id.slice(0, -4))).size).toBe(2);
});
