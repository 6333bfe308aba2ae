import { errors, type HttpError } from '../http/errors';

export const IMPORT_LIMITS = {
  /** What one transaction can write while phones wait well under a second. */
  rows: 25_000,
  columns: 256,
  /** How far down a sheet its headings may be. */
  titleRows: 30,
  unzippedMegabytes: 64,
  /** An import is compared with the whole list, in memory. */
  listLength: 100_000,
} as const;

/** Only an xlsx has numbers, and they need no guess at the decimal mark. */
export type Cell = string | number;

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: Cell[];
}

export interface Sheet {
  /** A CSV file's sheet has none. */
  name?: string;
  /** Those that are not empty. */
  rows: Row[];
}

export const badFile = (message: string): HttpError => errors.invalidField('file', message);

export const tooManyRows = (): HttpError =>
  errors.tooLarge(
    `An import takes at most ${IMPORT_LIMITS.rows} rows. Split the file, and import each part.`,
  );

/** Far longer than any field, so a cell that is cut here is still refused as too long. */
const LONGEST_CELL = 2_000;

/** A cell's lines, without what a spreadsheet or a paste adds: invisible marks, odd spaces, `="007"`. */
export const linesOf = (cell: Cell | undefined): string[] =>
  String(cell ?? '')
    .slice(0, LONGEST_CELL)
    .normalize('NFC')
    .replace(/(?!\p{Join_Control})\p{Cf}/gu, '')
    .replace(/^\s*="(.*)"\s*$/, '$1')
    .split(/[\r\n]+/)
    .map((line) => line.replace(/[\s\p{Cc}]+/gu, ' ').trim())
    .filter(Boolean);

export const textOf = (cell: Cell | undefined): string => (cell === '' ? '' : linesOf(cell).join(' '));

/** The first of these columns that the row has filled in. */
export function firstText({ cells }: Row, columns: number[]): string | undefined {
  for (const column of columns) {
    const text = textOf(cells[column]);
    if (text) return text;
  }
  return undefined;
}
