import { Readable } from 'node:stream';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { errors } from '../http/errors';
import { pacer } from '../reports/pace';
import { badFile, IMPORT_LIMITS, tooManyRows, type Cell, type Row, type Sheet } from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_BYTES = 8 * 1024;
/** Leaves room for addresses of several lines, and for the empty rows that a spreadsheet saves. */
const MOST_LINES = 6 * IMPORT_LIMITS.rows;
const LONGEST_LINE = 100_000;

const OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  // An inch mark, as in 1/2" valve.
  relax_quotes: true,
  ltrim: true,
  max_record_size: LONGEST_LINE,
};

function decode(bytes: Buffer): string {
  const text = new TextDecoder().decode(bytes);
  if (!text.includes('\uFFFD') && !text.includes('\0')) return text;
  throw badFile(
    'This file is not UTF-8 text. In your spreadsheet, save it as “CSV UTF-8” or as an Excel workbook (.xlsx).',
  );
}

/** Takes milliseconds, where parsing such a file would take seconds. */
function refuseIfHuge(text: string): void {
  let [lines, lineStart] = [0, 0];
  for (const { index } of text.matchAll(/\r\n?|\n|$/g)) {
    if (++lines > MOST_LINES) throw tooManyRows();
    if (index - lineStart > LONGEST_LINE)
      throw errors.tooLarge(`Line ${lines} has over ${LONGEST_LINE} characters.`);
    lineStart = index;
  }
}

/** Decimal commas defeat counting, so the delimiter is the one that gives the most known headings. */
function delimiterOf(text: string, countHeadings: (cells: Cell[]) => number): string | undefined {
  const start = text.slice(0, 2 * CHUNK_BYTES);
  const scores = DELIMITERS.map((delimiter) => {
    const options = {
      delimiter,
      to: IMPORT_LIMITS.titleRows,
      skip_empty_lines: true,
      skip_records_with_error: true,
    };
    return Math.max(0, ...parseAtOnce(start, { ...OPTIONS, ...options }).map(countHeadings));
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

async function* pacedChunks(bytes: Buffer): AsyncGenerator<Buffer> {
  const pause = pacer();
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    yield bytes.subarray(start, start + CHUNK_BYTES);
    await pause();
  }
}

export async function readCsv(bytes: Buffer, countHeadings: (cells: Cell[]) => number): Promise<Sheet> {
  const text = decode(bytes);
  refuseIfHuge(text);
  const parser = parse({ ...OPTIONS, delimiter: delimiterOf(text, countHeadings) });
  const records: AsyncIterable<string[]> = Readable.from(pacedChunks(Buffer.from(text))).pipe(parser);
  const rows: Row[] = [];
  let number = 0;
  try {
    for await (const record of records) {
      const cells = record.slice(0, IMPORT_LIMITS.columns);
      number += 1;
      if (cells.some((cell) => cell.trim())) rows.push({ number, cells });
      if (rows.length > IMPORT_LIMITS.rows + IMPORT_LIMITS.titleRows) throw tooManyRows();
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw badFile(
      `Row ${parser.info.records + 1} cannot be read. Look there for a quote (") that is never closed.`,
    );
  }
  return { rows };
}
