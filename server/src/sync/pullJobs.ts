import { PAGE_KB, type Client, type JobCard, type PullReply, type User } from '@jobcard/domain';
import { loadClients } from '../clients/clients';
import { clientOf } from '../db/schema/clients';
import { withCards } from '../db/schema/jobCards';
import { cardOf, OFF_PHONE } from '../db/schema/jobs';
import type { ClockReading } from '../db/schema/parts';
import type { Database } from '../db/tables';
import { loadJobRows } from '../jobs/unitOfWork';
import { BEGINNING } from './cursor';
import { formWeigher, templatesFor } from './pullForms';

/** What a job takes of a page when it is only named. */
const MENTION_BYTES = 40;

/** One user's pull, from one reading of the change clock to another. */
export interface PullScope {
  db: Database;
  user: User;
  from: ClockReading;
  to: ClockReading;
  pageKb: number;
  /** True for a card or client that the phone has already, as it now stands. */
  leaveOut?: (record: JobCard | Client) => boolean;
}

export interface JobsPage extends Pick<PullReply, 'jobs' | 'removedJobIds' | 'clients' | 'templates'> {
  /** Set when more jobs follow this one. */
  lastId?: string;
}

interface Touched {
  id: string;
  onPhone: boolean;
  bytes: number;
}

const idsWhere = (jobs: Touched[], onPhone: boolean): string[] =>
  jobs.filter((job) => job.onPhone === onPhone).map((job) => job.id);

/** The jobs that the phone must add, replace or remove. */
async function touchedJobs({ db, user, from }: PullScope): Promise<Touched[]> {
  const assigned = withCards(db.selectFrom('jobs'))
    .select(({ fn }) => ['id', 'onPhoneUntil', fn<number>('octet_length', ['card']).as('bytes')])
    .where('jobs.companyId', '=', user.companyId)
    .where('assigneeId', '=', user.id);
  const query =
    from === BEGINNING
      ? assigned.where('onPhoneUntil', '>', OFF_PHONE)
      : assigned.where('changedAt', '>', from);
  const rows = await query.execute();
  return rows.map(({ id, onPhoneUntil, bytes }) =>
    onPhoneUntil > OFF_PHONE ? { id, onPhone: true, bytes } : { id, onPhone: false, bytes: MENTION_BYTES },
  );
}

async function reassignedJobs({ db, user, from }: PullScope): Promise<Touched[]> {
  const rows = await db
    .selectFrom('pastAssignees')
    .select('jobId')
    .where('companyId', '=', user.companyId)
    .where('userId', '=', user.id)
    .where('changedAt', '>', from)
    .execute();
  return rows.map(({ jobId }) => ({ id: jobId, onPhone: false, bytes: MENTION_BYTES }));
}

/** Of the jobs on the phone, whether or not those have changed. */
async function changedClients({ db, user, from }: PullScope): Promise<Client[]> {
  const clientIds = db
    .selectFrom('jobs')
    .select('clientId')
    .where('companyId', '=', user.companyId)
    .where('assigneeId', '=', user.id)
    .where('onPhoneUntil', '>', OFF_PHONE);
  const rows = await db
    .selectFrom('clients')
    .selectAll()
    .where('companyId', '=', user.companyId)
    .where('id', 'in', clientIds)
    .where('changedAt', '>', from)
    .execute();
  return rows.map(clientOf);
}

/** Takes items until their bytes fill a page, and always the first. `bytesOf` is asked only of those taken. */
function fillPage<T>(items: T[], pageKb: number, bytesOf: (item: T) => number): T[] {
  let bytes = 0;
  return items.filter((item) => {
    if (bytes >= pageKb * 1_000) return false;
    bytes += bytesOf(item);
    return true;
  });
}

/** The jobs after `afterId`, each with its client and forms however old those are. */
export async function pullJobs(scope: PullScope, afterId: string): Promise<JobsPage> {
  const { db, user, from, pageKb, leaveOut } = scope;
  const isUpdate = from !== BEGINNING;
  // In this order, so that a job that was taken away and given back counts as the user's.
  const all = [...(isUpdate ? await reassignedJobs(scope) : []), ...(await touchedJobs(scope))];
  const waiting = [...new Map(all.map((job) => [job.id, job])).values()]
    .filter((job) => job.id > afterId)
    .sort((a, b) => (a.id < b.id ? -1 : 1));

  // Cards that are left out take almost no room, so more are read than a page would hold.
  const read = fillPage(waiting, leaveOut ? PAGE_KB.largest : pageKb, (job) => job.bytes);
  const rows = await loadJobRows(db, user.companyId, idsWhere(read, true));
  const cards = new Map(rows.sort((a, b) => a.sequence - b.sequence).map((row) => [row.id, cardOf(row)]));
  const formBytes = await formWeigher(scope, [...cards.values()]);
  const sentIds = new Set<string>();
  const page = fillPage(read, pageKb, ({ id, bytes }) => {
    const card = cards.get(id);
    if (!card || leaveOut?.(card)) return MENTION_BYTES;
    sentIds.add(id);
    return bytes + formBytes(card);
  });

  const jobs = [...cards.values()].filter(({ id }) => sentIds.has(id));
  const clients = [
    ...(await loadClients(
      db,
      user.companyId,
      jobs.map((job) => job.clientId),
    )),
    ...(isUpdate && afterId === '' ? await changedClients(scope) : []),
  ];
  return {
    jobs,
    removedJobIds: idsWhere(page, false),
    clients: [...new Map(clients.map((client) => [client.id, client])).values()].filter(
      (client) => !leaveOut?.(client),
    ),
    templates: await templatesFor(scope, jobs),
    lastId: page.length < waiting.length ? page.at(-1)?.id : undefined,
  };
}
