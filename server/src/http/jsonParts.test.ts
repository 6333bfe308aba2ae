import { expect, test } from 'vitest';
import { tooManyContainers } from './jsonParts';

test('objects and lists are limited, and brackets in text are not', () => {
  const json = (item, count) => JSON.stringify(Array(count).fill(item));
  expect(tooManyContainers(json({}, 299_999))).toBeUndefined();
  expect(tooManyContainers(json({ 'a\\': 1 }, 300_000))).toMatchObject({ statusCode: 413 });
  expect(tooManyContainers(json('"[{', 300_000))).toBeUndefined();
});
