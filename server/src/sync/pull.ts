import {
  PAGE_KB,
  PROTOCOL,
  toTimestamp,
  type FormTemplate,
  type PullReply,
  type User,
} from '@jobcard/domain';
import { loadCompany } from '../accounts/company';
import { readEpoch } from '../db/epoch';
import type { Database } from '../db/tables';
import { loadDecisions } from '../jobs/decisions';
import { readSince, writeSince, type Position } from './cursor';
import {
  emptyCatalogue,
  pullCatalogue,
  ROWS_PER_KB,
  sectionStart,
  withStockInline,
  type Catalogue,
} from './pullCatalogue';
import { pullJobs, type JobsPage, type PullScope } from './pullJobs';

export interface PullQuery extends Pick<PullScope, 'leaveOut'> {
  since?: string;
  stock?: 'inline';
  pageKb?: number;
}

/** The section before the catalogue's. */
const JOBS = -1;
/** A catalogue's changes go with the jobs only when they are too few to delay them. */
const BESIDE_JOBS = 200;

const NO_JOBS: JobsPage = { jobs: [], removedJobIds: [], clients: [], templates: [] };

interface PullPage {
  jobs: JobsPage;
  catalogue: Catalogue;
  next?: Position;
}

async function readPage(scope: PullScope, position: Position): Promise<PullPage> {
  if (scope.from === scope.to) return { jobs: NO_JOBS, catalogue: emptyCatalogue() };
  const room = Math.ceil(scope.pageKb * ROWS_PER_KB);
  if (position.section !== JOBS) {
    const { page, next } = await pullCatalogue(scope, position, room);
    return { jobs: NO_JOBS, catalogue: page, next };
  }
  const jobs = await pullJobs(scope, position.after[1]);
  const onlyJobs = { jobs, catalogue: emptyCatalogue() };
  if (jobs.lastId !== undefined) return { ...onlyJobs, next: { section: JOBS, after: [0, jobs.lastId, ''] } };

  const start = sectionStart(scope, 0);
  const hasJobs = jobs.jobs.length > 0;
  const { page, next } = await pullCatalogue(scope, start, hasJobs ? Math.min(room, BESIDE_JOBS) : room);
  return hasJobs && next ? { ...onlyJobs, next: start } : { jobs, catalogue: page, next };
}

const distinct = (templates: FormTemplate[]): FormTemplate[] => [
  ...new Map(templates.map((template) => [`${template.id}/${template.version}`, template])).values(),
];

/** One page of a pull. `db` must show one moment, so that the rows agree with the clock. */
export async function pull(db: Database, user: User, query: PullQuery, now: number): Promise<PullReply> {
  const epoch = await readEpoch(db);
  const { changeClock } = await db
    .selectFrom('companies')
    .select('changeClock')
    .where('id', '=', user.companyId)
    .executeTakeFirstOrThrow();
  const { from, paging } = readSince(query.since, epoch, changeClock);
  const to = paging?.to ?? changeClock;
  const { jobs, catalogue, next } = await readPage(
    { db, user, from, to, pageKb: query.pageKb ?? PAGE_KB.largest, leaveOut: query.leaveOut },
    paging ?? { section: JOBS, after: [0, '', ''] },
  );

  return {
    protocol: PROTOCOL,
    since: writeSince(epoch, next ? { from, paging: { ...next, to } } : { from: to }),
    more: next !== undefined,
    epoch,
    serverTime: toTimestamp(now),
    company: await loadCompany(db, user.companyId, now),
    jobs: jobs.jobs,
    removedJobIds: jobs.removedJobIds,
    clients: jobs.clients,
    ...(query.stock === 'inline' ? withStockInline(catalogue) : catalogue),
    templates: distinct([...jobs.templates, ...catalogue.templates]),
    // On the last page, so that the phone has the cards that they led to.
    decisions: next || from === to ? [] : await loadDecisions(db, user, from),
  };
}
