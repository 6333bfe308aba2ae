import { check, excerpt, refused, type ImportReport, type ImportRow, type Parsed } from '@jobcard/domain';
import type { Schema } from 'yup';
import { pacer } from '../reports/pace';
import type { Row } from './sheet';
import type { Table } from './table';

/** What an import would do: the records to store, and the same in words. */
export interface Plan<Saved> {
  records: Saved[];
  report: Omit<ImportReport, 'fingerprint'>;
}

/** A new record gets its id when it is stored. */
export type Unsaved<Saved> = Omit<Saved, 'id'> & { id?: string };

export const reportRow = (row: number, name: string | undefined, message: string): ImportRow => ({
  row,
  name: excerpt(name ?? '', 200),
  message,
});

/** A plan that so far holds only what was found in reading the table. */
export function startPlan<Saved>({ ragged, sheetName }: Table): Plan<Saved> {
  const why = 'It has more cells than there are headings. Put quotes around a value that has a comma in it.';
  return {
    records: [],
    report: {
      added: [],
      changed: [],
      unchanged: 0,
      skipped: ragged.map(({ number, cells }) => reportRow(number, String(cells[0]), why)),
      notes: [],
      partialMatches: [],
      source: sheetName ? [`Only the sheet “${excerpt(sheetName)}” is read.`] : [],
      priceColumns: [],
    },
  };
}

/** A row of the file, read and checked. `values` has only the cells that were filled in. */
export interface Entry<Values> {
  row: number;
  values: Values;
  notes: string[];
}

export interface RowReader<Item> {
  read: (row: Row) => Parsed<Item>;
  /** What to call a row that cannot be read. */
  nameOf: (row: Row) => string | undefined;
}

const FORMULA_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|#+)$/;

/** Checks a row's values as a form's are checked, and names the field in a refusal. */
export function checkValues<Values>(
  schema: Schema<Values>,
  values: object,
  labels: Record<string, string>,
): Parsed<Values> {
  const broken = Object.entries(values).find(([, value]) => FORMULA_ERROR.test(String(value)));
  if (broken) return refused(`${labels[broken[0]]}: ${broken[1]} is a spreadsheet's error.`);
  const checked = check(schema, values);
  return checked.ok
    ? checked
    : refused(
        Object.entries(checked.fields)
          .map(([field, why]) => `${labels[field]}: ${why}`)
          .join(' '),
      );
}

/** The rows that can be read. The plan skips the others. */
export async function readEntries<Item>(
  { report }: Plan<unknown>,
  table: Table,
  reader: RowReader<Item>,
): Promise<Item[]> {
  const pause = pacer();
  const entries: Item[] = [];
  for (const row of table.rows) {
    const entry = reader.read(row);
    if (entry.ok) entries.push(entry.value);
    else report.skipped.push(reportRow(row.number, reader.nameOf(row), entry.message));
    await pause();
  }
  return entries;
}

export async function groupBy<Item>(
  items: Item[],
  keyOf: (item: Item) => string,
): Promise<Map<string, Item[]>> {
  const pause = pacer();
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
    await pause();
  }
  return groups;
}

/** Of rows about one record, the first stands if they all agree, and none if they differ. */
export async function withoutDoubles<Item extends Entry<{ name?: string }>>(
  { report }: Plan<unknown>,
  entries: Item[],
  keyOf: (entry: Item) => string,
  same: string,
): Promise<Item[]> {
  const groups = await groupBy(entries, keyOf);
  return [...groups.values()].flatMap((group) => {
    if (group.length === 1) return group;
    const agree = new Set(group.map(({ values }) => JSON.stringify(values))).size === 1;
    for (const { row, values } of group.slice(agree ? 1 : 0)) {
      const other = group.find((entry) => entry.row !== row)?.row;
      const why = agree
        ? `It repeats row ${other}.`
        : `Row ${other} has the same ${same}, with other values. Keep one of them.`;
      report.skipped.push(reportRow(row, values.name, why));
    }
    return group.slice(0, agree ? 1 : 0);
  });
}

/** How the preview words each field that an import can change. */
export type Wording<Saved> = Record<string, (record: Saved) => string | null>;

/** Adds a new or changed record to the plan. One that is as it was is only counted. */
export function planRecord<Saved extends { name: string }>(
  { records, report }: Plan<Saved>,
  { row, notes }: Entry<unknown>,
  before: Saved | undefined,
  after: Saved,
  wording: Wording<Saved>,
): void {
  const differences = Object.entries(wording).flatMap(([label, show]) => {
    const [was, is] = [before && show(before), show(after)];
    if (!is || was === is || (!before && label === 'Name')) return [];
    return before ? `${label}: ${was || 'none'} → ${is}` : is;
  });
  for (const note of notes) report.notes.push(reportRow(row, after.name, note));
  if (differences.length === 0) return void report.unchanged++;
  records.push(after);
  report[before ? 'changed' : 'added'].push(reportRow(row, after.name, differences.join(' · ')));
}
