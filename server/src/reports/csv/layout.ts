import {
  addDays,
  formatCentsPlain,
  formatDayNumeric,
  type CalendarDate,
  type Client,
  type PackageSettings,
} from '@jobcard/domain';
import type { Options } from 'csv-stringify/sync';
import type { Item } from '../items';

/** One completed job, as an accounting package sees it. */
export interface Invoice {
  number: string;
  /** The day of completion. */
  date: CalendarDate;
  client: Pick<Client, 'name' | 'address' | 'contactName' | 'phone' | 'accountCode'>;
  technician: string;
  vatRate: number;
  items: Item[];
}

/** Text, an empty cell, or a number as it is to be written: never quoted or escaped. */
export type Field = string | number | { digits: string } | undefined;

export interface Layout {
  columns: string[] | null;
  /** The most that the package takes in one file. `lines` includes the row of column names. */
  limit?: { lines: number; invoices?: number };
  csvOptions?: Options;
  records: (invoice: Invoice, settings: PackageSettings) => Field[][];
}

export const money = (cents: number): Field => ({ digits: formatCentsPlain(cents) });

export const datesOf = ({ date }: Invoice, { dueDays }: PackageSettings): [date: string, due: string] => [
  formatDayNumeric(date),
  formatDayNumeric(addDays(date, dueDays)),
];

/** Trimmed, and on one line. */
export const plainText = (text: string | null): string =>
  (text ?? '')
    .replace(/[\p{Cc}\u2028\u2029]+/gu, ' ')
    .trim()
    .normalize('NFC');

/** An importer would keep an apostrophe as part of a name, so what could start a formula is dropped. */
export const importedText = (text: string | null): string =>
  plainText(text).replace(/^[=+\-@＝＋－＠\s]+/, '');

// Packages refuse a blank name, which is what a name of nothing but dropped characters becomes.
export const UNNAMED_CLIENT = 'Unnamed client';
export const UNNAMED_ITEM = 'Item';

/** A layout's columns and records, from the few columns that it fills. */
export function namedColumns<Name extends string>(
  columns: readonly Name[],
  fill: (invoice: Invoice, settings: PackageSettings) => Partial<Record<NoInfer<Name>, Field>>[],
): Pick<Layout, 'columns' | 'records'> {
  return {
    columns: [...columns],
    records: (invoice, settings) =>
      fill(invoice, settings).map((filled) => columns.map((column) => filled[column])),
  };
}
