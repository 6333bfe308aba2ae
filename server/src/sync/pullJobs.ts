import {
  formsOn,
  templateFinder,
  type Client,
  type FormTemplate,
  type JobCard,
  type PullReply,
  type User,
} from '@jobcard/domain';
import { loadClients } from '../clients/clients';
import { clientOf } from '../db/schema/clients';
import { withCards } from '../db/schema/jobCards';
import { cardOf, OFF_PHONE } from '../db/schema/jobs';
import type { ClockReading } from '../db/schema/parts';
import type { Database } from '../db/tables';
import { loadTemplates, templateIdsOn } from '../jobs/references';
import { loadJobRows } from '../jobs/unitOfWork';
import { BEGINNING } from './cursor';

/** Of JSON. A page takes about a sixth of this on the wire. */
const PAGE_BYTES = 1_000_000;
const REMOVAL_BYTES = 40;

/** One user's pull, from one reading of the change clock to another. */
export interface PullScope {
  db: Database;
  user: User;
  from: ClockReading;
  to: ClockReading;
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
    onPhoneUntil > OFF_PHONE ? { id, onPhone: true, bytes } : { id, onPhone: false, bytes: REMOVAL_BYTES },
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
  return rows.map(({ jobId }) => ({ id: jobId, onPhone: false, bytes: REMOVAL_BYTES }));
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

/** The version that each form is shown on, and the newest, which a Start would pin. */
async function templatesFor({ db, user }: PullScope, cards: JobCard[]): Promise<FormTemplate[]> {
  const findTemplate = templateFinder(await loadTemplates(db, user.companyId, cards.flatMap(templateIdsOn)));
  const shown = cards.flatMap((card) => formsOn(card, findTemplate).map((form) => form.template));
  return [...new Set(shown.flatMap((template) => [template, findTemplate(template.id) ?? template]))];
}

/** The jobs after `afterId`, each with its client and forms however old those are. */
export async function pullJobs(scope: PullScope, afterId: string): Promise<JobsPage> {
  const { db, user, from } = scope;
  const isUpdate = from !== BEGINNING;
  // In this order, so that a job that was taken away and given back counts as the user's.
  const all = [...(isUpdate ? await reassignedJobs(scope) : []), ...(await touchedJobs(scope))];
  const waiting = [...new Map(all.map((job) => [job.id, job])).values()]
    .filter((job) => job.id > afterId)
    .sort((a, b) => (a.id < b.id ? -1 : 1));
  let bytes = 0;
  const page = waiting.filter((job) => (bytes += job.bytes) - job.bytes < PAGE_BYTES);
  const idsWhere = (onPhone: boolean): string[] =>
    page.filter((job) => job.onPhone === onPhone).map((job) => job.id);

  const rows = await loadJobRows(db, user.companyId, idsWhere(true));
  const jobs = rows.sort((a, b) => a.sequence - b.sequence).map(cardOf);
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
    removedJobIds: idsWhere(false),
    clients: [...new Map(clients.map((client) => [client.id, client])).values()],
    templates: await templatesFor(scope, jobs),
    lastId: page.length < waiting.length ? page.at(-1)?.id : undefined,
  };
}
