// Reads an xlsx from standard input, and writes its sheets as JSON. See readXlsx.ts.
import { buffer } from 'node:stream/consumers';
import { unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import type { IMPORT_LIMITS, Sheet } from './sheet';

const limits = JSON.parse(process.argv[2] ?? '') as typeof IMPORT_LIMITS;

/** The reader would unzip any amount, outside the heap. fflate stops at the sizes that the file declares. */
function storedUnzipped(bytes: Buffer): Buffer {
  let size = 0;
  const parts = unzipSync(bytes, {
    filter({ name, size: zippedSize, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      size += Math.max(zippedSize, originalSize);
      if (size > limits.unzippedMegabytes * 1024 * 1024) process.exit(2);
      return true;
    },
  });
  return Buffer.from(zipSync(parts, { level: 0 }));
}

function cellOf(value: unknown): string | number {
  if (value instanceof Date) return value.toJSON() ?? '';
  // A spreadsheet keeps 15 digits. The rest is the noise of its sums.
  return typeof value === 'number' ? Number(value.toPrecision(15)) : String(value ?? '');
}

function filledRows(data: unknown[][]): Sheet['rows'] {
  const rows: Sheet['rows'] = [];
  data.forEach((values, index) => {
    if (values.some((value) => value !== null)) {
      rows.push({ number: index + 1, cells: values.slice(0, limits.columns).map(cellOf) });
    }
  });
  return rows.slice(0, limits.rows + limits.titleRows + 1);
}

const sheets = await readWorkbook(storedUnzipped(await buffer(process.stdin)));
process.stdout.write(
  JSON.stringify(sheets.map(({ sheet, data }) => ({ name: sheet, rows: filledRows(data) }))),
);
