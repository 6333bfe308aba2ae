import { EXPORT_FORMATS, formatRand, localDate, toTimestamp, DAY } from '@jobcard/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ok } from '../testing/caller';
import { TEST_START } from '../testing/server';
import { startBilling } from './testing/billing';
import { csvRows, pdfText } from './testing/readBack';

const cents = (text) => Number(text.replace('.', ''));
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
// As a package works a line out from the file, apart from the product's own arithmetic.
const times = (quantity, price) =>
  Number((BigInt(Number(quantity).toFixed(3).replace('.', '')) * BigInt(cents(price)) + 500n) / 1000n);

/** Each line's amount, and its VAT where the layout has one. */
const LINES_OF = {
  xero: (rows) => rows.slice(1).map((row) => [times(row[17], row[18]), cents(row[22])]),
  quickbooks: (rows) => rows.slice(1).map((row) => [cents(row[11]), cents(row[13])]),
  pastel: (rows) => rows.slice(1).map((row) => [times(row[2], row[3])]),
  generic: (rows) => rows.slice(1).map((row) => [cents(row[12]) - cents(row[11]), cents(row[11])]),
};

const price = fc.oneof(fc.nat(3_000), fc.nat(5_000_000), fc.nat(1_000_000_000));
const anyJob = fc.record({
  hourlyRateCents: price,
  vatRate: fc.oneof(
    fc.constantFrom(0, 0.15, 0.155),
    fc.nat(9_999).map((parts) => parts / 10_000),
  ),
  minutes: fc.nat(1_200),
  lines: fc.array(
    fc.record({
      quantity: fc
        .oneof(fc.integer({ min: 1, max: 9_999 }), fc.integer({ min: 1, max: 99_999_999 }))
        .map((n) => n / 1_000),
      unitPriceCents: price,
    }),
    { maxLength: 8 },
  ),
});

it("agrees to the cent on any job's detail, PDF and CSV lines, whatever the rates have become", async () => {
  const office = await startBilling();
  const { admin } = office;
  let days = 0;

  await fc.assert(
    fc.asyncProperty(anyJob, async ({ hourlyRateCents, vatRate, ...work }) => {
      const completedAt = toTimestamp(TEST_START - ++days * DAY);
      await ok(admin.patch('/company', { hourlyRateCents, vatRate }));
      const { id } = await office.complete({ ...work, completedAt });
      await ok(admin.patch('/company', { hourlyRateCents: 1, vatRate: 0.01 }));
      const { totals } = await ok(admin.get(`/jobs/${id}`));

      const text = await pdfText((await admin.get(`/jobs/${id}/pdf`)).bytes);
      const [, ...printed] = /Subtotal (\S+)\nVAT at \S+ (\S+)\nTotal (\S+)/.exec(text);
      expect(printed).toEqual([totals.subtotalCents, totals.vatCents, totals.totalCents].map(formatRand));
      const amounts = [...text.matchAll(/ R[\d,.]+ (R[\d,.]+)$/gm)].map(([, amount]) => amount);
      expect(amounts).toHaveLength(work.lines.length + (work.minutes > 0 ? 1 : 0));

      for (const format of EXPORT_FORMATS) {
        const day = localDate(completedAt);
        const saved = await ok(admin.post('/exports', { from: day, to: day, format }));
        const lines = saved.files[0]
          ? LINES_OF[format](csvRows((await admin.get(saved.files[0].url)).bytes))
          : [];
        expect(saved.totalCents).toBe(totals.totalCents);
        expect(lines.map(([amount]) => formatRand(amount))).toEqual(amounts);
        expect(sum(lines.map(([amount]) => amount))).toBe(totals.subtotalCents);
        if (format !== 'pastel') expect(sum(lines.map(([, vat]) => vat))).toBe(totals.vatCents);
      }
    }),
    { seed: 20_270_106, numRuns: 30 },
  );
}, 60_000);
