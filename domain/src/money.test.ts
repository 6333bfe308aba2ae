import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatCentsPlain, formatRand, formatVatRate, lineAmountCents, vatOnCents } from './money';

test.each([
  [2, 15_000, 30_000],
  [0.5, 101, 51],
  [1.005, 100, 101], // 1.005 * 100 is 100.49999999999999 in floating point
  [0.001, 499, 0],
  [0.001, 500, 1],
  [999_999.999, 999_999_999, 999_999_998_000_000],
])('%d at %d cents is %d cents, rounded half up', (quantity, price, amount) => {
  expect(lineAmountCents(quantity, price)).toBe(amount);
});

test('a line is never more than half a cent from its exact amount', () => {
  const thousandths = fc.integer({ min: 1, max: 1e9 });
  fc.assert(
    fc.property(thousandths, fc.integer({ min: 0, max: 1e9 }), (quantity, price) => {
      const error =
        BigInt(lineAmountCents(quantity / 1000, price)) * 1000n - BigInt(quantity) * BigInt(price);
      expect(error > -500n && error <= 500n).toBe(true);
    }),
    { seed: 1 },
  );
});

test.each([
  [120_000, 0.15, 18_000],
  [10, 0.15, 2],
  [3, 0.15, 0],
  [100, 0.155, 16],
  [100, 0.145, 15], // 100 * 0.145 is 14.499999999999998 in floating point
  [12_345, 0, 0],
])('VAT on %d cents at %d is %d cents', (cents, rate, vat) => {
  expect(vatOnCents(cents, rate)).toBe(vat);
});

test.each([
  [0, 'R0.00', '0.00'],
  [5, 'R0.05', '0.05'],
  [99_999, 'R999.99', '999.99'],
  [120_000, 'R1,200.00', '1200.00'],
  [123_456_789, 'R1,234,567.89', '1234567.89'],
  [-120_050, '-R1,200.50', '-1200.50'],
])('%d cents prints as %s, and as %s in a file', (cents, rand, plain) => {
  expect([formatRand(cents), formatCentsPlain(cents)]).toEqual([rand, plain]);
});

test('a VAT rate prints as a percentage with no floating-point tail', () => {
  expect([0, 0.07, 0.15, 0.155].map(formatVatRate)).toEqual(['0%', '7%', '15%', '15.5%']);
});
