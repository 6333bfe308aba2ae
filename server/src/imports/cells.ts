import { refused, understood, type Parsed } from '@jobcard/domain';
import { firstText, type Row } from './sheet';
import { columnsNamed, type Heading } from './table';

/** Without the apostrophe that keeps digits as text, or the `.0` of digits that became a number. */
export const asTyped = (text: string): string => text.replace(/^'/, '').replace(/^(\d+)\.0$/, '$1');

const ROUNDED_OFF = /^\d([.,]\d+)?E\+\d+$/i;
const MONTH = '(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sept?|Oct|Nov|Dec)';
const MADE_A_DATE = new RegExp(`^(\\d\\d?-${MONTH}(-\\d+)?|${MONTH}-\\d\\d|[\\d-]{10}T[\\d:.]+Z)$`);

/** A SKU or an account code, unless a spreadsheet has changed it past recovery. */
export function readCode(row: Row, columns: number[]): Parsed<string | undefined> {
  const text = firstText(row, columns);
  if (text === undefined) return understood(undefined);
  const lostDigits = columns.some(
    (column) => typeof row.cells[column] === 'number' && row.cells[column] >= 1e15,
  );
  return lostDigits || ROUNDED_OFF.test(text) || MADE_A_DATE.test(text)
    ? refused(
        `A spreadsheet has turned the code into ${text.replace(/T.*Z$/, '')}. Format its column as text, and type it again.`,
      )
    : understood(asTyped(text));
}

/** A code as a spreadsheet leaves it, which is without the zeros in front of a number. */
export const withoutZeros = (code: string): string => code.toLowerCase().replace(/^0+(?=\d+$)/, '');

export const saysYes = (text = ''): boolean => /^(y|yes|true|on|1|inclusive)$/i.test(text);

/** Packages export what has been archived along with the rest. */
export function inactiveTest(headings: Heading[]): (row: Row) => boolean {
  const active = columnsNamed(headings, 'active isactive');
  const inactive = columnsNamed(headings, 'inactive archived');
  const status = columnsNamed(headings, 'status activestatus contactstatus');
  return (row) =>
    saysYes(firstText(row, inactive)) ||
    /^(n|no|false|0)$/i.test(firstText(row, active) ?? '') ||
    /^(inactive|not.?active|archived|deleted)$/i.test(firstText(row, [...status, ...active]) ?? '');
}

export const INACTIVE = 'The file marks it as inactive.';
