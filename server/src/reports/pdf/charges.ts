import {
  billFor,
  durationOf,
  formatDuration,
  formatMoment,
  formatRand,
  formatSpan,
  formatVatRate,
  PALETTE,
  type JobDetail,
} from '@jobcard/domain';
import { itemsOn } from '../items';
import { heading, MUTED, table, TABLE_ROW, type Pen } from './blocks';
import { CONTENT_WIDTH, MARGIN } from './sheet';

const SKU_WIDTH = 76;

/** A number must never wrap, so its column widens for a very large one. */
const widthFor = (numbers: string[]): number =>
  numbers.reduce((width, number) => Math.max(width, number.length * 6.4 + 12), 62);

export async function timeEntries(pen: Pen, job: JobDetail): Promise<void> {
  await heading(pen, 'Time');
  if (job.timeEntries.length === 0) return pen.sheet.paragraph('No time was recorded.', MUTED);
  const entries = job.timeEntries.toSorted((a, b) => Date.parse(a.start) - Date.parse(b.start));
  await table(
    pen,
    [
      { title: 'When', width: 205 },
      { title: 'Who', width: CONTENT_WIDTH - 345 },
      { title: 'Duration', width: 85, align: 'right' },
      { title: 'Billable', width: 55, align: 'right' },
    ],
    entries.map((entry) =>
      entry.end === null
        ? [formatMoment(entry.start), entry.userName, 'Not stopped', 'No']
        : [
            formatSpan(entry.start, entry.end),
            entry.userName,
            formatDuration(durationOf(entry)),
            entry.billable ? 'Yes' : 'No',
          ],
    ),
  );
  pen.sheet.y += 4;
  const hours = `Billable time, rounded up to a quarter of an hour: ${job.totals.billableHours} h`;
  await pen.sheet.paragraph(hours, { ...MUTED, size: 8.5 });
}

export async function charges(pen: Pen, job: JobDetail): Promise<void> {
  const { sheet, company } = pen;
  const bill = billFor(job, company);
  const items = itemsOn(bill, new Map(job.jobProducts.map((line) => [line.productId, line])));
  const moneyWidth = widthFor([formatRand(bill.totals.totalCents)]);
  const priceWidth = widthFor(items.map((item) => formatRand(item.unitPriceCents)));
  const quantityWidth = widthFor(items.map((item) => String(item.quantity)));

  await heading(pen, 'Labour and products');
  if (items.length === 0) await sheet.paragraph('Nothing to charge for.', MUTED);
  else {
    await table(
      pen,
      [
        { title: 'Item', width: CONTENT_WIDTH - SKU_WIDTH - quantityWidth - priceWidth - moneyWidth },
        { title: 'SKU', width: SKU_WIDTH, ...MUTED },
        { title: 'Quantity', width: quantityWidth, align: 'right' },
        { title: 'Unit price', width: priceWidth, align: 'right' },
        { title: 'Amount', width: moneyWidth, align: 'right' },
      ],
      items.map((item, index) => [
        item.name,
        item.sku,
        `${item.quantity} ${item.unit}`,
        ...(bill.lines[index]?.product?.unitPriceCents === null
          ? ['No price', '']
          : [formatRand(item.unitPriceCents), formatRand(item.amountCents)]),
      ]),
    );
  }

  const labelWidth = 140;
  const left = MARGIN + CONTENT_WIDTH - labelWidth - moneyWidth;
  const sum = (label: string, cents: number, bold = false): Promise<void> =>
    sheet.row(
      [
        { text: label, width: labelWidth, bold },
        { text: formatRand(cents), width: moneyWidth, align: 'right', bold },
      ],
      { ...TABLE_ROW, left, ruled: false, fill: bold ? PALETTE.ground : undefined },
    );
  sheet.y += 4;
  await sheet.reserve(64);
  await sum('Subtotal', bill.totals.subtotalCents);
  await sum(`VAT at ${formatVatRate(bill.rates.vatRate)}`, bill.totals.vatCents);
  await sum('Total', bill.totals.totalCents, true);
  if (job.jobProducts.some(({ unitPriceCents }) => unitPriceCents === null))
    await sheet.paragraph('Parts with no price are not in this total.', {
      ...MUTED,
      size: 8.5,
      align: 'right',
    });
}
