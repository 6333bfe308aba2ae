import { isDeepStrictEqual } from 'node:util';
import {
  blankCard,
  formatJobNumber,
  formatMoment,
  isOpen,
  merge,
  STATUS_LABELS,
  type JobCard,
  type JobInput,
  type JobPatch,
  type JobPlan,
} from '@jobcard/domain';
import { loadClients } from '../clients/clients';
import { insertAll } from '../db/chunks';
import { insertJobs } from '../db/schema/jobCards';
import { cardColumns, phoneWindowEnd } from '../db/schema/jobs';
import type { CompanyWrite } from '../db/write';
import { errors, type HttpError } from '../http/errors';
import { historyRows, type StoredEvent } from './history';
import { describeLost } from './opEvents';
import { loadTemplates } from './references';
import { saveUnitOfWork } from './save';
import { loadJobRows, openJob, stateOf, type JobDraft, type UnitOfWork } from './unitOfWork';

type PlanEdit = Partial<Omit<JobPlan, 'id' | 'number'>>;

async function chosenClient({ db, companyId }: CompanyWrite, id: string): Promise<string> {
  const [client] = await loadClients(db, companyId, [id]);
  if (!client || client.deleted)
    throw errors.invalidField('clientId', 'There is no such client. Choose another.');
  return client.name;
}

async function chosenAssignee({ db, companyId }: CompanyWrite, id: string): Promise<string> {
  const user = await db
    .selectFrom('users')
    .select('fullName')
    .where((row) => row.and({ companyId, id, active: 1 }))
    .executeTakeFirst();
  if (!user) throw errors.invalidField('assigneeId', 'There is no such active user. Choose another.');
  return user.fullName;
}

async function checkChosenForms({ db, companyId }: CompanyWrite, ids: string[]): Promise<void> {
  const templates = await loadTemplates(db, companyId, ids);
  if (ids.every((id) => templates.some((template) => template.id === id && !template.archived))) return;
  throw errors.invalidField('templateIds', 'One of these forms does not exist or is archived.');
}

/** Gives the job's id. A repeat of an id creates nothing. */
export async function createJob(write: CompanyWrite, userId: string, input: JobInput): Promise<string> {
  const { db, companyId, changedAt, at, now } = write;
  const { id = write.newId(), clientId, assigneeId, description, scheduledAt, templateIds = [] } = input;
  if ((await loadJobRows(db, companyId, [id])).length > 0) return id;
  await chosenClient(write, clientId);
  const assigneeName = await chosenAssignee(write, assigneeId);
  await checkChosenForms(write, templateIds);

  const { lastJobNumber: sequence } = await db
    .updateTable('companies')
    .set((company) => ({ lastJobNumber: company('lastJobNumber', '+', 1) }))
    .where('id', '=', companyId)
    .returning('lastJobNumber')
    .executeTakeFirstOrThrow();
  const number = formatJobNumber(sequence);
  const card = blankCard({ id, number, clientId, assigneeId, description, scheduledAt, templateIds }, at);
  const onPhoneUntil = phoneWindowEnd(card.status, now);
  await insertJobs(db, [
    {
      companyId,
      id,
      sequence,
      ...cardColumns(card),
      needsReview: 0,
      reviewVersion: 0,
      onPhoneUntil,
      changedAt,
    },
  ]);
  const summary = `Job created for ${assigneeName}`;
  await insertAll(db, 'history', historyRows(write, id, [{ kind: 'created', userId, summary }]));
  return id;
}

const refusedAs = ({ status }: JobCard, consequence: string): HttpError =>
  errors.conflict(`This job is ${STATUS_LABELS[status].toLowerCase()}, so ${consequence}.`);

/** Checks only what is newly chosen, so that a job keeps a client or form that has since been retired. */
async function describeEdit(write: CompanyWrite, card: JobCard, edit: PlanEdit): Promise<StoredEvent[]> {
  const { clientId, assigneeId, scheduledAt, description, templateIds } = edit;
  const events: StoredEvent[] = [];
  if (clientId) events.push({ summary: `Client changed to ${await chosenClient(write, clientId)}` });
  if (assigneeId) events.push({ summary: `Reassigned to ${await chosenAssignee(write, assigneeId)}` });
  if (scheduledAt) {
    events.push({ summary: `Moved from ${formatMoment(card.scheduledAt)} to ${formatMoment(scheduledAt)}` });
  }
  if (description) events.push({ summary: 'Description changed', detail: `It was: ${card.description}` });
  if (templateIds) {
    await checkChosenForms(
      write,
      templateIds.filter((id) => !card.templateIds.includes(id)),
    );
    events.push({ summary: 'Forms changed' });
  }
  return events;
}

function editNotes(unit: UnitOfWork, job: JobDraft, userId: string, notes: string): void {
  const { id, notesEditedAt, status } = job.card;
  // The manager saw the standing note, so theirs is the later one even if the server's clock has stepped back.
  const updatedAt = notesEditedAt !== null && notesEditedAt > unit.write.at ? notesEditedAt : unit.write.at;
  const { card, lost } = merge(
    stateOf(unit, job),
    { entity: 'job', entityId: id, op: 'upsert', payload: { updatedAt, notes } },
    { userId, findTemplate: unit.references.findTemplate },
  );
  job.card = card;
  job.events.push({
    kind: isOpen(status) ? 'edited' : 'corrected',
    userId,
    summary: 'Notes edited in the office',
  });
  for (const value of lost) job.events.push({ kind: 'lost', userId, ...describeLost(value) });
}

export async function editJob(
  write: CompanyWrite,
  userId: string,
  jobId: string,
  patch: JobPatch,
): Promise<void> {
  const { unit, job } = await openJob(write, jobId);
  const { card } = job;
  const differing = Object.entries(patch).filter(
    ([field, value]) => value !== undefined && !isDeepStrictEqual(value, card[field as keyof JobCard]),
  );
  if (differing.length === 0) return;
  const { notes, ...edit }: JobPatch = Object.fromEntries(differing);
  if (card.status === 'invoiced' || card.status === 'cancelled')
    throw refusedAs(card, 'it cannot be changed');
  if (card.status === 'completed' && Object.keys(edit).length > 0) {
    throw refusedAs(card, 'only its time, products and notes can be corrected');
  }

  for (const event of await describeEdit(write, card, edit))
    job.events.push({ kind: 'edited', userId, ...event });
  if (notes !== undefined) editNotes(unit, job, userId, notes);
  job.card = { ...job.card, ...edit };
  await saveUnitOfWork(unit);
}

export async function cancelJob(write: CompanyWrite, userId: string, jobId: string): Promise<void> {
  const { unit, job } = await openJob(write, jobId);
  if (job.card.status === 'cancelled') return;
  if (!isOpen(job.card.status)) throw refusedAs(job.card, 'it cannot be cancelled');
  job.card = { ...job.card, status: 'cancelled' };
  job.events.push({ kind: 'cancelled', userId, summary: 'Job cancelled' });
  await saveUnitOfWork(unit);
}
