import { createHash } from 'node:crypto';
import { toTimestamp, type ImportAnswers, type ImportList, type ImportReport } from '@jobcard/domain';
import { sql } from 'kysely';
import { loadCompany } from '../accounts/company';
import type { Database, Tables } from '../db/tables';
import { writeCompany } from '../db/write';
import type { Context } from '../http/context';
import { errors, type HttpError } from '../http/errors';
import { pacer } from '../reports/pace';
import type { ListRules } from './lists';
import type { Plan } from './plan';
import { IMPORT_LIMITS } from './sheet';
import { prepareUpserts, READING_TO_COME } from './store';
import { readTable } from './table';

const ATTEMPTS = 3;
const ROWS_PER_QUERY = 1_000;

export interface ImportRequest extends ImportAnswers {
  bytes: Buffer;
  dryRun: boolean;
  fingerprint?: string;
}

const listTooLong = (list: ImportList): HttpError =>
  errors.tooLarge(`Imports work on a list of up to ${IMPORT_LIMITS.listLength} ${list}.`);

async function loadList<List extends ImportList>(
  db: Database,
  companyId: string,
  list: List,
): Promise<Tables[List][]> {
  const pause = pacer();
  const rows: { id: string }[] = [];
  for (;;) {
    const page = await db
      .selectFrom(list as ImportList)
      .selectAll()
      .where('companyId', '=', companyId)
      .where('id', '>', rows.at(-1)?.id ?? '')
      .$if(list === 'clients', (query) => query.where(sql<boolean>`deleted <> 1`))
      .orderBy('id')
      .limit(ROWS_PER_QUERY)
      .execute();
    if (rows.push(...page) > IMPORT_LIMITS.listLength) throw listTooLong(list);
    if (page.length < ROWS_PER_QUERY) return rows as Tables[List][];
    await pause();
  }
}

async function lastChange(db: Database, companyId: string, list: ImportList): Promise<number | null> {
  const { last } = await db
    .selectFrom(list)
    .select(({ fn }) => fn.max<number | null>('changedAt').as('last'))
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow();
  return last;
}

function reportOf({ report }: Plan<unknown>): ImportReport {
  const fingerprint = createHash('sha256')
    .update(JSON.stringify([report.added, report.changed]))
    .digest('base64url');
  return { ...report, skipped: report.skipped.sort((a, b) => a.row - b.row), fingerprint };
}

/** Plans without the company's lock, so that phones go on syncing. The write checks that the list is as it was. */
export async function runImport<List extends ImportList, Saved>(
  context: Context,
  companyId: string,
  rules: ListRules<List, Saved>,
  { bytes, dryRun, fingerprint, ...answers }: ImportRequest,
): Promise<ImportReport> {
  const { db } = context;
  const { list } = rules;
  const table = await readTable(bytes, rules.headings);
  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    const plannedAt = await lastChange(db, companyId, list);
    const stored = await loadList(db, companyId, list);
    const plan = await rules.plan(table, stored, answers, await loadCompany(db, companyId, context.now()));
    const report = reportOf(plan);
    if (stored.length + report.added.length > IMPORT_LIMITS.listLength) throw listTooLong(list);
    if (dryRun) return report;
    if (report.question) throw errors.invalidField('priceColumn', report.question);
    // Also what a repeat comes to, when the first reply was lost.
    if (plan.records.length === 0) return report;
    if (fingerprint !== undefined && fingerprint !== report.fingerprint) break;
    const stamp = {
      companyId,
      changedAt: READING_TO_COME,
      at: toTimestamp(context.now()),
      newId: context.newId,
    };
    const upsert = await prepareUpserts(db, list, plan.records, (record) => rules.rowOf(stamp, record));
    const saved = await writeCompany(context, companyId, async (write) => {
      if ((await lastChange(write.db, companyId, list)) !== plannedAt) return false;
      await upsert(write);
      return true;
    });
    if (saved) return report;
  }
  throw errors.conflict(
    `Your ${list} have just changed, so nothing was imported. Check the preview and try again.`,
  );
}
