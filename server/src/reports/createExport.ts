import {
  billFor,
  countOf,
  EXPORT_FORMAT_LABELS,
  type Client,
  type ExportInput,
  type ExportReply,
  type JobCard,
  type SavedExport,
  type User,
} from '@jobcard/domain';
import { insertAll } from '../db/chunks';
import { withCards } from '../db/schema/jobCards';
import { bit } from '../db/schema/parts';
import { writeCompany, type CompanyWrite } from '../db/write';
import type { Context } from '../http/context';
import { errors, type HttpError } from '../http/errors';
import { markInvoiced } from '../jobs/history';
import { refuseChangedRepeat } from '../repeatedCreates';
import { csvFiles } from './csv/files';
import { invoicesFor } from './invoices';
import { findExport, zipFiles } from './saved';
import { billText, completedWithin, jobsWith, selectJobs, type BilledJob, type Selection } from './selection';
import { loadSettings } from './settings';

const ATTEMPTS = 3;

const NOTHING: ExportReply = {
  id: null,
  jobCount: 0,
  files: [],
  message: 'No job in this range is ready to export, so nothing was changed.',
};

const jobsChanged = (): HttpError =>
  errors.conflict(
    'The jobs in this range have just changed, so nothing was exported. Check them and try again.',
  );

function codesNeeded(clients: Client[]): HttpError {
  const names = clients.slice(0, 5).map((client) => client.name);
  return errors.conflict(
    `Pastel needs an account code of at most 6 characters for ${countOf(clients.length, 'client')}: ` +
      `${names.join(', ')}${clients.length > names.length ? ' and others' : ''}.`,
  );
}

/** Whether each job is still to be invoiced, and for what the files say. A photo that arrived since is no matter. */
async function stillAsBilled(
  { db, companyId }: CompanyWrite,
  input: ExportInput,
  jobs: BilledJob[],
): Promise<boolean> {
  const ready = jobsWith(db, companyId, 'completed').where('needsReview', '=', 0);
  const rows = await completedWithin(ready, input).select(['id', 'changedAt']).execute();
  const readings = new Map(rows.map((row) => [row.id, row.changedAt]));
  for (const { id, changedAt, bill } of jobs) {
    if (readings.get(id) === changedAt) continue;
    const row = await withCards(ready).select('card').where('id', '=', id).executeTakeFirst();
    if (!row || billText(billFor(JSON.parse(row.card) as JobCard, bill.rates)) !== billText(bill))
      return false;
  }
  return true;
}

interface Draft extends Selection {
  id: string;
  input: ExportInput;
  user: User;
  zipped: Buffer[];
}

/** The export that an earlier copy of this request saved. A newer preview does not make it another request. */
async function findRepeat(
  write: CompanyWrite,
  id: string,
  input: ExportInput,
): Promise<SavedExport | undefined> {
  const saved = await findExport(write.db, write.companyId, id);
  const { fingerprint, ...asked } = input;
  await refuseChangedRepeat(
    write,
    'export',
    asked,
    () => saved && `${countOf(saved.jobCount, 'job')} for ${EXPORT_FORMAT_LABELS[saved.format]}`,
  );
  return saved;
}

/** Saves the export and marks its jobs, or does neither if one of them changed while the files were made. */
async function commit(write: CompanyWrite, draft: Draft): Promise<SavedExport | undefined> {
  const { db, companyId, changedAt, at } = write;
  const { id, input, user, jobs, totalCents, zipped } = draft;
  const repeat = await findRepeat(write, id, input);
  if (repeat) return repeat;

  if (input.markInvoiced) {
    if (!(await stillAsBilled(write, input, jobs))) return undefined;
    const summary = `Invoiced in an export for ${EXPORT_FORMAT_LABELS[input.format]}`;
    await markInvoiced(
      write,
      user.id,
      jobs.map((job) => job.id),
      summary,
    );
  }
  await db
    .insertInto('exports')
    .values({
      companyId,
      id,
      userId: user.id,
      format: input.format,
      fromDate: input.from,
      toDate: input.to,
      markInvoiced: bit(input.markInvoiced === true),
      jobCount: jobs.length,
      totalCents,
      fileCount: zipped.length,
      createdAt: at,
      changedAt,
    })
    .execute();
  await insertAll(
    db,
    'exportFiles',
    zipped.map((gzipped, position) => ({ companyId, exportId: id, position, gzipped })),
  );
  return findExport(db, companyId, id);
}

/** The files are made without the company's lock, so that phones go on syncing. `commit` then checks them. */
export async function createExport(context: Context, user: User, input: ExportInput): Promise<ExportReply> {
  const { db } = context;
  const { companyId } = user;
  const id = input.id ?? context.newId();
  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    const selection = await selectJobs(context, companyId, input);
    // Asked after selecting, since a first copy of this request may have just taken the jobs.
    const repeat =
      (await findExport(db, companyId, id)) &&
      (await writeCompany(context, companyId, (write) => findRepeat(write, id, input)));
    if (repeat) return repeat;
    if (input.fingerprint !== undefined && input.fingerprint !== selection.fingerprint) break;
    if (selection.jobs.length === 0) return NOTHING;
    if (selection.uncodedClients.length > 0) throw codesNeeded(selection.uncodedClients);

    const settings = await loadSettings(db, companyId);
    const invoices = await invoicesFor(db, companyId, selection.jobs);
    const zipped = await zipFiles(csvFiles(invoices, input.format, settings[input.format]));
    const draft = { ...selection, id, input, user, zipped };
    const saved = await writeCompany(context, companyId, (write) => commit(write, draft));
    if (saved) return saved;
  }
  throw jobsChanged();
}
