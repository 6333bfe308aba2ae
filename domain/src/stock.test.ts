import { expect, test } from 'vitest';
import { isLowStock, stockChanges } from './stock';

test('stock is low at its threshold, and never without one', () => {
  expect([isLowStock(5.001, 5), isLowStock(5, 5), isLowStock(0, 0), isLowStock(-1, null)]).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test('a corrected card returns the lines it lost and takes the lines it gained', () => {
  const line = (id, quantity) => ({ id, storeId: 'van', productId: 'valve', quantity });
  expect(
    stockChanges([line('kept', 1), line('old', 2)], [line('kept', 1), line('new', 1.005)]),
  ).toMatchObject([
    { lineId: 'old', deltaThousandths: 2_000 },
    { lineId: 'new', deltaThousandths: -1_005 },
  ]);
});
