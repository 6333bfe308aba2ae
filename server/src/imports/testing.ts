import { stringify } from 'csv-stringify/sync';
import writeXlsx from 'write-excel-file/node';

type Rows = (string | number | Date | null)[][];

export const csvOf = (rows: Rows): Buffer => Buffer.from(stringify(rows));

/** A workbook with a sheet for each list of rows. */
export const xlsxOf = (...sheets: Rows[]): Promise<Buffer> =>
  writeXlsx(sheets.map((data, at) => ({ data, sheet: `Sheet ${at + 1}`, dateFormat: 'dd-mmm' }))).toBuffer();
