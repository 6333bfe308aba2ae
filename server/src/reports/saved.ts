import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { ExportRange, Page, SavedExport } from '@jobcard/domain';
import type { Database, Tables } from '../db/tables';
import { errors } from '../http/errors';
import { toPage } from '../http/paging';

/** Room for a package's whole file, so that zipping it takes one turn of the event loop. */
const ZIP_CHUNK = 64 * 1024;

const fileName = ({ format, from, to }: ExportRange, index: number, count: number): string =>
  `${format}-${from}-to-${to}${count > 1 ? `-part-${index + 1}-of-${count}` : ''}.csv`;

/** Each is zipped while the next is made, so that the transaction that saves them has little to write. */
export async function zipFiles(files: AsyncIterable<Buffer>): Promise<Buffer[]> {
  const zipped: Promise<Buffer>[] = [];
  for await (const bytes of files) zipped.push(promisify(gzip)(bytes, { level: 3, chunkSize: ZIP_CHUNK }));
  return Promise.all(zipped);
}

/** Still gzipped. */
export async function readExportFile(
  db: Database,
  companyId: string,
  exportId: string,
  name: string,
): Promise<Buffer> {
  const saved = await findExport(db, companyId, exportId);
  const position = saved?.files.findIndex((file) => file.name === name) ?? -1;
  if (position === -1) throw errors.notFound('file');
  const { gzipped } = await db
    .selectFrom('exportFiles')
    .select('gzipped')
    .where('companyId', '=', companyId)
    .where('exportId', '=', exportId)
    .where('position', '=', position)
    .executeTakeFirstOrThrow();
  return gzipped;
}

function exportOf(row: Tables['exports'] & { createdByName: string }): SavedExport {
  const { id, fileCount, jobCount, totalCents, createdAt, createdByName } = row;
  const range = { format: row.format, from: row.fromDate, to: row.toDate };
  const files = Array.from({ length: fileCount }, (_, index) => {
    const name = fileName(range, index, fileCount);
    return { name, url: `/exports/${id}/files/${name}` };
  });
  const markInvoiced = row.markInvoiced === 1;
  return { id, ...range, markInvoiced, jobCount, totalCents, createdAt, createdByName, files };
}

const exportsOf = (db: Database, companyId: string) =>
  db
    .selectFrom('exports')
    .innerJoin('users', 'users.id', 'exports.userId')
    .selectAll('exports')
    .select('users.fullName as createdByName')
    .where('exports.companyId', '=', companyId);

export async function findExport(
  db: Database,
  companyId: string,
  id: string,
): Promise<SavedExport | undefined> {
  const row = await exportsOf(db, companyId).where('exports.id', '=', id).executeTakeFirst();
  return row && exportOf(row);
}

/** Newest first. */
export async function listExports(
  db: Database,
  companyId: string,
  limit: number,
  before = Number.MAX_SAFE_INTEGER,
): Promise<Page<SavedExport>> {
  const rows = await exportsOf(db, companyId)
    .where('exports.changedAt', '<', before)
    .orderBy('exports.changedAt', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => [row.changedAt], exportOf);
}
