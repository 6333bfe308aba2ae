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

function splitIntoFiles(invoices: Invoice[], format: ExportFormat): Invoice[][] {
  const files: Invoice[][] = [];
  let lines = 0;
  for (const invoice of invoices) {
    const file = files.at(-1);
    lines += invoice.items.length;
    if (file && lines <= mostItems(format) && file.length !== LAYOUTS[format].limit?.invoices) {
      file.push(invoice);
    } else {
      files.push([invoice]);
      lines = invoice.items.length;
    }
  }
  return files;
}

/** The bytes of each file. An invoice with no items is in none of them. */
export async function csvFiles(
  invoices: Invoice[],
  format: ExportFormat,
  settings: PackageSettings,
): Promise<Buffer[]> {
  const { columns, records, csvOptions } = LAYOUTS[format];
  const options: Options = {
    ...csvOptions,
    record_delimiter: 'windows',
    cast: { object: (field) => (field as Extract<Field, object>).digits },
  };
  const pause = pacer();
  const billed = invoices.filter((invoice) => invoice.items.length > 0);
  const files: Buffer[] = [];
  for (const file of splitIntoFiles(billed, format)) {
    const parts = columns ? [Buffer.from(stringify([columns], options))] : [];
    for (const invoice of file) {
      parts.push(Buffer.from(stringify(records(invoice, settings), { ...options, bom: false })));
      await pause();
    }
    files.push(Buffer.concat(parts));
  }
  return files;
}
