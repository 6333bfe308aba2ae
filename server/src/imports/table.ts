import { searchable } from '@jobcard/domain';
import { readCsv } from './readCsv';
import { readXlsx } from './readXlsx';
import { badFile, IMPORT_LIMITS, textOf, tooManyRows, type Cell, type Row, type Sheet } from './sheet';

export interface Heading {
  column: number;
  text: string;
  /** Its letters and digits, in lower case: `*ItemCode` and `Item code` are both `itemcode`. */
  key: string;
}

/** The list in a file: its headings, and the rows under them. */
export interface Table {
  headings: Heading[];
  rows: Row[];
  /** CSV rows with more cells than the others, whose values may be under the wrong headings. */
  ragged: Row[];
  /** Named when the workbook has others too. */
  sheetName?: string;
}

export interface HeadingRules {
  /** How many of a list's fields these headings give. 0 when they lack one that it needs. */
  count: (headings: Heading[]) => number;
  /** Says which headings the list needs. */
  advice: string;
}

const MOST_SHEETS = 50;

export const keyOf = (text: string): string => searchable(text).replace(/[^\p{L}\p{N}]/gu, '');

function headingsOf(cells: Cell[]): Heading[] {
  return cells.slice(0, IMPORT_LIMITS.columns).flatMap((cell, column) => {
    const text = textOf(String(cell).slice(0, 100));
    return text ? [{ column, text, key: keyOf(text) }] : [];
  });
}

/** The columns that have one of these keys, in the order of the keys. */
export const columnsNamed = (headings: Heading[], keys: string): number[] =>
  keys
    .split(/\s+/)
    .flatMap((key) => headings.filter((heading) => heading.key === key).map(({ column }) => column));

async function readSheets(bytes: Buffer, countHeadings: (cells: Cell[]) => number): Promise<Sheet[]> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === '504b0304') return readXlsx(bytes);
  if (signature === 'd0cf11e0') {
    throw badFile(
      'This is an old Excel file (.xls), or has a password. Open it, and save it as .xlsx without one.',
    );
  }
  return [await readCsv(bytes, countHeadings)];
}

/** `12,50` without quotes is two cells, and would be read as 12. Some programs end every row with an empty cell. */
function raggedRows(header: Row, rows: Row[]): Row[] {
  const widths = rows.map(({ cells }) => cells.length).sort((a, b) => a - b);
  const usual = Math.max(header.cells.length, widths[(widths.length - 1) >> 1] ?? 0);
  return rows.filter(({ cells }) => cells.length > usual || cells.slice(header.cells.length).some(textOf));
}

function tableUnder(header: Row, sheet: Sheet): Table {
  const repeatsHeader = ({ cells }: Row): boolean => header.cells.every((cell, at) => cell === cells[at]);
  const rows = sheet.rows.filter((row) => row.number > header.number && !repeatsHeader(row));
  if (rows.length > IMPORT_LIMITS.rows) throw tooManyRows();
  const ragged = new Set(sheet.name === undefined ? raggedRows(header, rows) : []);
  return {
    headings: headingsOf(header.cells),
    rows: rows.filter((row) => !ragged.has(row)),
    ragged: [...ragged],
  };
}

/** The first sheet that has the list's headings. The file's kind is judged by its bytes, never by its name. */
export async function readTable(bytes: Buffer, rules: HeadingRules): Promise<Table> {
  const countHeadings = (cells: Cell[]): number => rules.count(headingsOf(cells));
  const sheets = (await readSheets(bytes, countHeadings)).filter(({ rows }) => rows.length > 0);
  if (sheets.length === 0) throw badFile('This file is empty.');
  for (const sheet of sheets.slice(0, MOST_SHEETS)) {
    const counts = sheet.rows.slice(0, IMPORT_LIMITS.titleRows).map(({ cells }) => countHeadings(cells));
    const header = sheet.rows[counts.indexOf(Math.max(2, ...counts))];
    if (header)
      return { ...tableUnder(header, sheet), sheetName: sheets.length > 1 ? sheet.name : undefined };
  }
  throw badFile(`This file has no row of headings that can be used. ${rules.advice}`);
}
