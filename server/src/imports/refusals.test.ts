import { LIMITS } from '@jobcard/domain';
import { unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { ok } from '../testing/caller';
import { fileForm } from '../testing/office';
import { startServer } from '../testing/server';
import { IMPORT_LIMITS } from './sheet';
import { xlsxOf } from './testing';

const HEAD = 'SKU,Name,Price\n';
const workbook = () =>
  xlsxOf([
    ['SKU', 'Name', 'Price'],
    ['A', 'Valve', 1],
  ]);

async function withSheet(sheetData) {
  const xml = Buffer.from(`<worksheet><sheetData>${sheetData}</sheetData></worksheet>`);
  return zipSync({ ...unzipSync(await workbook()), 'xl/worksheets/sheet1.xml': xml }, { level: 1 });
}

// prettier-ignore
test.each([
  ['an empty file', () => '', 400, 'is empty'],
  ['Windows-1252', () => Buffer.from(`${HEAD}A,Röhr,1`, 'latin1'), 400, 'CSV UTF-8'],
  ['UTF-16', () => Buffer.from(`${HEAD}A,Valve,1`, 'utf16le'), 400, 'CSV UTF-8'],
  ['an old Excel file', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 400, 'save it as .xlsx'],
  ['half a workbook', async () => (await workbook()).subarray(0, 900), 400, 'damaged'],
  ['a list with no headings', () => 'A,Valve,1', 400, 'SKU, Name and Price'],
  ['a quote that is never closed', () => `${HEAD}A,Valve,1\nB,"Bolt,2\nC,Cap,3`, 400, 'Row 3'],
  ['one endless row', () => HEAD + ','.repeat(5_000_000), 413, 'Line 2'],
  ['a row too many', () => HEAD + 'A,Valve,1\n'.repeat(IMPORT_LIMITS.rows + 1), 413, '25000 rows'],
  ['millions of empty rows', () => HEAD + '\n'.repeat(5_000_000) + 'A,Valve,1', 413, '25000 rows'],
  ['a file past the size limit', () => Buffer.alloc(LIMITS.fileBytes + 1, 'a'), 413, '10 MB'],
  ['a workbook that unzips past the limit', () => withSheet(' '.repeat(IMPORT_LIMITS.unzippedMegabytes * 2 ** 20)), 413, 'too large'],
  ['a workbook with a value in its farthest cell', () => withSheet('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'), 413, 'too large'],
])('%s is refused with its cause', async (_name, make, status, words) => {
  const admin = await (await startServer()).signUp();
  const reply = await admin.post('/imports/products', fileForm(Buffer.from(await make())));
  expect([reply.status, reply.body.error?.message]).toEqual([status, expect.stringContaining(words)]);
  expect((await ok(admin.get('/products'))).items).toEqual([]);
});

test('a request with no file is refused', async () => {
  const admin = await (await startServer()).signUp();
  expect((await admin.post('/imports/clients', {})).body.error.fields).toHaveProperty('file');
});
