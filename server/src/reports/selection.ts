import { createHash } from 'node:crypto';
import {
  billFor,
  dateRange,
  JOBS_PER_EXPORT,
  pastelCodeProblem,
  type Bill,
  type Client,
  type ExportInput,
  type ExportRange,
  type JobCard,
  type JobStatus,
  type Rates,
  type Timestamp,
} from '@jobcard/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import { loadCompany } from '../accounts/company';
import { loadClients } from '../clients/clients';
import { withCards } from '../db/schema/jobCards';
import type { ClockReading } from '../db/schema/parts';
import type { Database, Tables } from '../db/tables';
import type { Context } from '../http/context';
import { errors } from '../http/errors';
import { mostItems } from './csv/files';
import { pacer } from './pace';

/** Few enough cards to read and price in a few milliseconds. */
const JOBS_PER_QUERY = 100;
/** A larger card is read by a query of its own. */
const CARD_UNLESS_LARGE = sql<string | null>`case when octet_length(card) < 20000 then card end`;
/** An export holds every line in memory. */
const LINES_PER_EXPORT = 10 * JOBS_PER_EXPORT;

export interface BilledJob extends Pick<JobCard, 'id' | 'number' | 'assigneeId'> {
  client: Client;
  completedAt: Timestamp;
  changedAt: ClockReading;
  bill: Bill;
}

/** The jobs that an export of a range would hold. */
export interface Selection {
  jobs: BilledJob[];
  tooLong: BilledJob[];
  totalCents: number;
  /** Clients with something to bill, and no code that Pastel can take. */
  uncodedClients: Client[];
  /** Changes when a job comes or goes, or its bill changes. Unticking a job does not change it. */
  fingerprint: string;
}

export type JobQuery = SelectQueryBuilder<Tables, 'jobs', object>;

export const jobsWith = (db: Database, companyId: string, status: JobStatus): JobQuery =>
  db.selectFrom('jobs').where('jobs.companyId', '=', companyId).where('status', '=', status);

export function completedWithin(jobs: JobQuery, { from, to }: ExportRange): JobQuery {
  const { start, before } = dateRange(from, to);
  return jobs.where('completedAt', '>=', start).where('completedAt', '<', before);
}

export async function countJobs(jobs: JobQuery): Promise<number> {
  const { count } = await jobs
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

/** All that a job is billed for, as text to compare. */
export const billText = ({ rates, lines }: Bill): string =>
  `${rates.vatRate};${lines.map((line) => `${line.product?.productId ?? line.product?.description} ${line.quantity} ${line.unitPriceCents}`).join()}`;

async function loadCardText(db: Database, companyId: string, jobId: string): Promise<string> {
  const cards = db.selectFrom('jobCards').select('card');
  return (await cards.where((row) => row.and({ companyId, jobId })).executeTakeFirstOrThrow()).card;
}

/** Oldest first. It holds no lock, and lets other requests through between its queries. */
async function* readyJobs(
  db: Database,
  companyId: string,
  range: ExportRange,
  rates: Rates,
): AsyncGenerator<BilledJob> {
  const { start, before } = dateRange(range.from, range.to);
  const clients = new Map<string, Client>();
  const pause = pacer();
  let last = { completedAt: start, sequence: 0 };
  for (;;) {
    const rows = await withCards(jobsWith(db, companyId, 'completed'))
      .select(['id', 'clientId', 'completedAt', 'sequence', 'changedAt', CARD_UNLESS_LARGE.as('card')])
      .$narrowType<{ completedAt: Timestamp }>()
      .where(sql<boolean>`("completedAt", "sequence") > (${last.completedAt}, ${last.sequence})`)
      .where('completedAt', '<', before)
      .where('needsReview', '=', 0)
      .orderBy('completedAt')
      .orderBy('sequence')
      .limit(JOBS_PER_QUERY)
      .execute();
    if (rows.length === 0) return;
    const unknownIds = rows.map((row) => row.clientId).filter((id) => !clients.has(id));
    for (const client of await loadClients(db, companyId, unknownIds)) clients.set(client.id, client);
    for (const row of rows) {
      const card = JSON.parse(row.card ?? (await loadCardText(db, companyId, row.id))) as JobCard;
      const { id, number, assigneeId } = card;
      const { completedAt, changedAt } = row;
      const client = clients.get(row.clientId) as Client;
      yield { id, number, assigneeId, client, completedAt, changedAt, bill: billFor(card, rates) };
      last = row;
      await pause();
    }
  }
}

export async function selectJobs(
  { db, now }: Context,
  companyId: string,
  range: ExportRange & Pick<ExportInput, 'exceptJobIds'>,
): Promise<Selection> {
  const count = await countJobs(completedWithin(jobsWith(db, companyId, 'completed'), range));
  if (count > JOBS_PER_EXPORT) {
    throw errors.tooLarge(
      `This range has ${count} jobs, and an export takes ${JOBS_PER_EXPORT}. Choose fewer days.`,
    );
  }

  const company = await loadCompany(db, companyId, now());
  const jobs: BilledJob[] = [];
  const tooLong: BilledJob[] = [];
  const uncoded = new Set<Client>();
  const unticked = new Set(range.exceptJobIds);
  const hash = createHash('sha256');
  let lineCount = 0;
  for await (const job of readyJobs(db, companyId, range, company)) {
    const { client, bill } = job;
    lineCount += bill.lines.length;
    if (lineCount > LINES_PER_EXPORT) {
      throw errors.tooLarge(
        `An export takes ${LINES_PER_EXPORT} lines, and this range has more. Choose fewer days.`,
      );
    }
    if (bill.lines.length > mostItems(range.format)) {
      tooLong.push(job);
      continue;
    }
    hash.update(`${job.id} ${client.id} ${billText(bill)}\n`);
    if (unticked.has(job.id)) continue;
    jobs.push(job);
    if (range.format === 'pastel' && bill.lines.length > 0 && pastelCodeProblem(client.accountCode)) {
      uncoded.add(client);
    }
  }
  return {
    jobs,
    tooLong,
    totalCents: jobs.reduce((sum, job) => sum + job.bill.totals.totalCents, 0),
    uncodedClients: [...uncoded],
    fingerprint: hash.digest('base64url'),
  };
}
