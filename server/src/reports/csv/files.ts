import type { ExportFormat, PackageSettings } from '@jobcard/domain';
import { stringify, type Options } from 'csv-stringify/sync';
import { pacer } from '../pace';
import { generic } from './generic';
import type { Field, Invoice, Layout } from './layout';
import { pastel } from './pastel';
import { quickbooks } from './quickbooks';
import { xero } from './xero';

const LAYOUTS: Record<ExportFormat, Layout> = { xero, quickbooks, pastel, generic };

/** The most items that one invoice can have, since a file is never split inside an invoice. */
export const mostItems = (format: ExportFormat): number => (LAYOUTS[format].limit?.lines ?? Infinity) - 1;

/** The bytes of each file. An invoice with no items is in none of them. */
export async function* csvFiles(
  invoices: Iterable<Invoice>,
  format: ExportFormat,
  settings: PackageSettings,
): AsyncGenerator<Buffer> {
  const { columns, limit, records, csvOptions } = LAYOUTS[format];
  const options: Options = {
    ...csvOptions,
    record_delimiter: 'windows',
    cast: { object: (field) => (field as Extract<Field, object>).digits },
  };
  const head = columns ? stringify([columns], options) : '';
  const laterOptions = { ...options, bom: false };
  const pause = pacer();
  let file = { invoices: [] as string[], items: 0 };

  for (const invoice of invoices) {
    const items = invoice.items.length;
    if (items === 0) continue;
    const isFull = file.items + items > mostItems(format) || file.invoices.length === limit?.invoices;
    if (isFull && file.items > 0) {
      yield Buffer.from(head + file.invoices.join(''));
      file = { invoices: [], items: 0 };
    }
    file.invoices.push(stringify(records(invoice, settings), laterOptions));
    file.items += items;
    await pause();
  }
  if (file.items > 0) yield Buffer.from(head + file.invoices.join(''));
}
