import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatCentsPlain, formatRand } from '../money';
import { parseNumber, parseQuantity, parseRand, parseStockAmount, parseVatPercent } from './typedNumbers';

const understood = (value) => ({ ok: true, value });
const refused = (message) => ({ ok: false, message: expect.stringMatching(message) });

describe('a quantity', () => {
  test.each([
    ['1,5', 1.5],
    ['1.5', 1.5],
    [',5', 0.5],
    [' 2 ', 2],
    ['2.', 2],
    ['0,125', 0.125],
    ['1 200', 1200],
    ['1.500', 1.5],
  ])('typed as "%s" is %d', (typed, value) => {
    expect(parseQuantity(typed)).toEqual(understood(value));
  });

  test.each([
    ['1,2,3', /Enter a number/],
    ['0', /more than 0/],
    ['1.2345', /3 decimals/],
    ['-1', /more than 0/],
    ['', /Enter a number/],
    ['1 5', /Enter a number/],
    ['1e3', /Enter a number/],
    ['0x10', /Enter a number/],
    ['2 m', /Enter a number/],
    ['1,500', /could mean 1500 or 1.5/],
    ['1000001', /at most/],
  ])('typed as "%s" gets a message', (typed, message) => {
    expect(parseQuantity(typed)).toEqual(refused(message));
  });

  test('of stock may be negative, with either minus sign', () => {
    expect(['-2,5', '− 2.5', '+3'].map(parseStockAmount)).toEqual([-2.5, -2.5, 3].map(understood));
  });
});

describe('an amount', () => {
  test.each([
    ['450', 45_000],
    ['450,50', 45_050],
    ['R 1 200.00', 120_000],
    ['R1,200.00', 120_000],
    ['1.200,00', 120_000],
    ['R\u00a01\u00a0200,00', 120_000],
    ['r19.99', 1_999],
    ['0', 0],
    ['1,200,000', 120_000_000],
  ])('typed as "%s" is %d cents', (typed, cents) => {
    expect(parseRand(typed)).toEqual(understood(cents));
  });

  test.each([
    ['1,200', /two ways/],
    ['R1.200', /two ways/],
    ['0.005', /2 decimals/],
    ['-5', /negative/],
    ['R', /Enter an amount/],
    ['$5', /Enter an amount/],
  ])('typed as "%s" gets a message', (typed, message) => {
    expect(parseRand(typed)).toEqual(refused(message));
  });

  test('reads back from each way that it is printed', () => {
    const locale = new Intl.NumberFormat('en-ZA', { style: 'currency', currency: 'ZAR' });
    fc.assert(
      fc.property(fc.nat(1e9), (cents) => {
        for (const printed of [formatRand(cents), formatCentsPlain(cents), locale.format(cents / 100)]) {
          expect(parseRand(printed)).toEqual(understood(cents));
        }
      }),
      { seed: 4 },
    );
  });
});

test('a VAT percentage becomes a rate, and a rate typed in its place is queried', () => {
  expect(['15', '15,5 %', '0', '7'].map(parseVatPercent)).toEqual([0.15, 0.155, 0, 0.07].map(understood));
  expect(parseVatPercent('0.15')).toEqual(refused(/such as 15/));
  expect(parseVatPercent('100')).toEqual(refused(/under 100/));
});

test('whatever is typed, the result is a message or a number made of the digits typed', () => {
  const significant = (text) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0123456789,. -'), maxLength: 7 }), (typed) => {
      const parsed = parseNumber(typed);
      if (parsed.ok) expect(significant(parsed.value.toFixed(7))).toBe(significant(typed));
      else expect(parsed.message).not.toBe('');
    }),
    { seed: 5, numRuns: 2_000 },
  );
});
