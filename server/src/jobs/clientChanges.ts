import {
  CONTACT_FIELDS,
  isFinished,
  mergeContact,
  type Client,
  type JobCard,
  type Timestamp,
} from '@jobcard/domain';
import { loadClients } from '../clients/clients';
import { inChunks } from '../db/chunks';
import { bit } from '../db/schema/parts';
import type { Database, Tables } from '../db/tables';
import type { CompanyWrite } from '../db/write';
import { errors } from '../http/errors';
import type { CompanyRead, JobDraft, UnitOfWork } from './unitOfWork';

export type ClientChange = Tables['clientChanges'];

/** `signedId` may be chosen even if that client has since been deleted. */
export async function chosenClient(
  { db, companyId }: CompanyRead,
  id: string,
  signedId?: string,
): Promise<Client> {
  const [client] = await loadClients(db, companyId, [id]);
  if (!client || (client.deleted && id !== signedId))
    throw errors.invalidField('clientId', 'There is no such client. Choose another.');
  return client;
}

/** A call-out's own client stays off the list until a manager keeps it, so that the list gains no doubles. */
export const hasUnlistedClient = (unit: UnitOfWork, { card, stored }: JobDraft): boolean =>
  stored.flags.some(({ kind }) => kind === 'call_out') &&
  unit.storedClients.get(card.clientId)?.deleted === true;

/** The contact details that were typed for a call-out's client are edits to the listed one that it turns out to be. */
const withContactOf = (listed: Client, typed: Client): Client =>
  CONTACT_FIELDS.reduce((client, field) => {
    const updatedAt = typed.contactEditedAt[field];
    return updatedAt
      ? mergeContact(client, { [field]: typed[field], updatedAt }, {}, { changed: false, lost: [] })
      : client;
  }, listed);

export async function changeClient(
  unit: UnitOfWork<CompanyWrite>,
  job: JobDraft,
  client: Client,
  userId: string,
): Promise<void> {
  const { db, companyId, changedAt, at } = unit.scope;
  const { keptClient: _dropped, ...card } = job.card;
  const typed = hasUnlistedClient(unit, job) ? unit.storedClients.get(card.clientId) : undefined;
  const assignee = await db
    .selectFrom('users')
    .select('lastSyncAt')
    .where('id', '=', card.assigneeId)
    .executeTakeFirst();
  await db
    .insertInto('clientChanges')
    .values({
      companyId,
      jobId: card.id,
      changedAt,
      previousId: card.clientId,
      sameClient: bit(typed !== undefined),
      // Someone who has never synced can learn only of the new client.
      pulledAt: assignee?.lastSyncAt ? null : at,
    })
    .execute();
  unit.storedClients.set(client.id, client);
  const matched = typed ? withContactOf(client, typed) : client;
  if (matched !== client) unit.editedClients.set(client.id, matched);
  job.card = { ...card, clientId: client.id };
  job.events.push({ kind: 'edited', userId, summary: `Client changed to ${client.name}` });
}

/** Each job's, oldest first. */
export async function loadClientChanges(
  { db, companyId }: CompanyRead,
  jobIds: string[],
): Promise<Map<string, ClientChange[]>> {
  const changes = new Map(jobIds.map((jobId): [string, ClientChange[]] => [jobId, []]));
  const rows = await inChunks(jobIds, (ids) =>
    db
      .selectFrom('clientChanges')
      .selectAll()
      .where('companyId', '=', companyId)
      .where('jobId', 'in', ids)
      .orderBy('changedAt')
      .execute(),
  );
  for (const row of rows) changes.get(row.jobId)?.push(row);
  return changes;
}

/** The record that stands for a client whom a phone names, if the job has or had that client. */
export function clientMeant(unit: UnitOfWork, card: JobCard, namedId: string): string | undefined {
  if (namedId === card.clientId) return namedId;
  const changes = unit.clientChanges.get(card.id) ?? [];
  const from = changes.findIndex(({ previousId }) => previousId === namedId);
  if (from < 0) return undefined;
  return changes.slice(from).find(({ sameClient }) => !sameClient)?.previousId ?? card.clientId;
}

/** Records that a phone now has these jobs' clients, since a completion of protocol 1 does not name its own. */
export async function notePulledJobs(
  db: Database,
  companyId: string,
  cards: JobCard[],
  at: Timestamp,
): Promise<void> {
  const openIds = cards.filter((card) => !isFinished(card.status)).map((card) => card.id);
  await inChunks(openIds, (ids) =>
    db
      .updateTable('clientChanges')
      .set({ pulledAt: at })
      .where('companyId', '=', companyId)
      .where('jobId', 'in', ids)
      .where('pulledAt', 'is', null)
      .execute(),
  );
}
