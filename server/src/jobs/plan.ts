import { isDeepStrictEqual } from 'node:util';
import {
  formatJobNumber,
  formatMoment,
  isOpen,
  STATUS_LABELS,
  type JobCard,
  type JobInput,
  type JobPatch,
  type JobPlan,
} from '@jobcard/domain';
import { insertAll } from '../db/chunks';
import type { CompanyWrite } from '../db/write';
import { errors, type HttpError } from '../http/errors';
import { refuseChangedRepeat } from '../repeatedCreates';
import { changeClient, chosenClient } from './clientChanges';
import { editInOffice, requireEditable } from './corrections';
import { historyRows, type StoredEvent } from './history';
import { addJobs } from './newJobs';
import { loadForms } from './references';
import { saveUnitOfWork } from './save';
import { loadJobRows, openJob, type JobDraft, type UnitOfWork } from './unitOfWork';

type PlanEdit = Partial<Omit<JobPlan, 'id' | 'number' | 'clientId'>>;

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
  const templates = await loadForms(
    db,
    companyId,
    ids.map((id) => ({ id })),
  );
  if (ids.every((id) => templates.some((template) => template.id === id && !template.archived))) return;
  throw errors.invalidField('templateIds', 'One of these forms does not exist or is archived.');
}

/** Gives the job's id. A repeat of an id creates nothing. */
export async function createJob(write: CompanyWrite, userId: string, input: JobInput): Promise<string> {
  const { db, companyId } = write;
  const { id = write.newId(), clientId, assigneeId, description, scheduledAt, templateIds = [] } = input;
  const [earlier] = await loadJobRows(db, companyId, [id]);
  await refuseChangedRepeat(write, 'job', input, () => earlier && formatJobNumber(earlier.sequence));
  if (earlier) return id;
  await chosenClient(write, clientId);
  const assigneeName = await chosenAssignee(write, assigneeId);
  await checkChosenForms(write, templateIds);

  await addJobs(write, [{ id, clientId, assigneeId, description, scheduledAt, templateIds }]);
  const summary = `Job created for ${assigneeName}`;
  await insertAll(db, 'history', historyRows(write, id, [{ kind: 'created', userId, summary }]));
  return id;
}

const refusedAs = ({ status }: JobCard, consequence: string): HttpError =>
  errors.conflict(`This job is ${STATUS_LABELS[status].toLowerCase()}, so ${consequence}.`);

/** Checks only what is newly chosen, so that a job keeps a client or form that has since been retired. */
async function describeEdit(write: CompanyWrite, card: JobCard, edit: PlanEdit): Promise<StoredEvent[]> {
  const { assigneeId, scheduledAt, description, templateIds } = edit;
  const events: StoredEvent[] = [];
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

function editNotes(
  unit: UnitOfWork<CompanyWrite>,
  job: JobDraft,
  userId: string,
  notes: string,
  seenNotes = job.card.notes,
): void {
  const { id, notesEditedAt } = job.card;
  if (seenNotes !== job.card.notes)
    throw errors.conflict('The notes have changed since this page was shown. Read them first.');
  // The manager saw the standing note, so theirs is the later one even if the server's clock has stepped back.
  const at = notesEditedAt !== null && notesEditedAt > unit.scope.at ? notesEditedAt : unit.scope.at;
  editInOffice(
    unit,
    job,
    { entity: 'job', entityId: id, op: 'upsert', payload: { updatedAt: at, notes } },
    userId,
    { at },
  );
}

export async function editJob(
  write: CompanyWrite,
  userId: string,
  jobId: string,
  { seenNotes, ...patch }: JobPatch,
): Promise<void> {
  const { unit, job } = await openJob(write, jobId);
  const { card } = job;
  const differing = Object.entries(patch).filter(
    ([field, value]) => value !== undefined && !isDeepStrictEqual(value, card[field as keyof JobCard]),
  );
  if (differing.length === 0) return;
  const { notes, ...edit }: JobPatch = Object.fromEntries(differing);
  requireEditable(card);
  if (card.status === 'completed' && Object.keys(edit).length > 0) {
    throw refusedAs(card, 'only its time, products and notes can be corrected');
  }

  if (edit.clientId) await changeClient(unit, job, await chosenClient(write, edit.clientId), userId);
  for (const event of await describeEdit(write, card, edit))
    job.events.push({ kind: 'edited', userId, ...event });
  if (notes !== undefined) editNotes(unit, job, userId, notes, seenNotes);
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
