import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatRand } from '../money';
import { sampleCard } from '../samples';
import { billFor } from './totals';

const rates = { hourlyRateCents: 45_000, vatRate: 0.15 };
const twoHours = {
  userId: 'a',
  start: '2027-01-05T06:00:00.000Z',
  end: '2027-01-05T08:00:00.000Z',
  billable: true,
};
const line = (quantity, unitPriceCents) => ({ quantity, unitPriceCents });

test('2 h at R450 and R300 of products come to R1,200.00, R180.00 VAT and R1,380.00', () => {
  const { totals, lines } = billFor(
    sampleCard({ timeEntries: [twoHours], jobProducts: [line(2, 15_000)] }),
    rates,
  );
  expect([totals.subtotalCents, totals.vatCents, totals.totalCents].map(formatRand)).toEqual([
    'R1,200.00',
    'R180.00',
    'R1,380.00',
  ]);
  expect(lines).toMatchObject([
    { product: null, quantity: 2, amountCents: 90_000, vatCents: 13_500 },
    { quantity: 2, amountCents: 30_000, vatCents: 4_500 },
  ]);
});

test('VAT is rounded once for the job, not once for each line', () => {
  const { totals } = billFor(
    sampleCard({ jobProducts: [line(1, 2506), line(1, 2561), line(1, 2563)] }),
    rates,
  );
  expect(totals.vatCents).toBe(1145);
});

test('a completed card keeps its rates when the company changes them', () => {
  const card = sampleCard({ timeEntries: [twoHours], rates });
  expect(billFor(card, { hourlyRateCents: 99_900, vatRate: 0 }).totals.totalCents).toBe(103_500);
});

test('a job with no billable time has no labour line', () => {
  const bill = billFor(sampleCard({ timeEntries: [{ ...twoHours, billable: false }] }), rates);
  expect(bill).toMatchObject({ lines: [], totals: { billableHours: 0, totalCents: 0 } });
});

test("the lines' VAT shares add up to the job's VAT, each within a cent of its own", () => {
  const lines = fc.array(fc.tuple(fc.integer({ min: 1, max: 99_000 }), fc.nat(500_000)), { maxLength: 30 });
  fc.assert(
    fc.property(lines, fc.nat(2_500), (pairs, basisPoints) => {
      const vatRate = basisPoints / 10_000;
      const jobProducts = pairs.map(([thousandths, price]) => line(thousandths / 1000, price));
      const bill = billFor(sampleCard({ timeEntries: [twoHours], jobProducts }), { ...rates, vatRate });
      const sum = (key) => bill.lines.reduce((total, each) => total + each[key], 0);
      const vat = Math.floor((sum('amountCents') * basisPoints + 5_000) / 10_000);
      expect(sum('vatCents')).toBe(vat);
      expect(bill.totals).toMatchObject({
        subtotalCents: sum('amountCents'),
        vatCents: vat,
        totalCents: sum('amountCents') + vat,
      });
      for (const each of bill.lines) {
        expect(each.vatCents).toBeGreaterThanOrEqual(0);
        expect(Math.abs(each.vatCents - each.amountCents * vatRate)).toBeLessThan(1);
      }
    }),
    { seed: 2 },
  );
});
