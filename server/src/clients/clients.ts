import { CONTACT_FIELDS, mergeContact, type Client, type ClientInput, type Page } from '@jobcard/domain';
import { comesAfter } from '../db/keyset';
import { clientOf, clientRow } from '../db/schema/clients';
import { hasWords } from '../db/search';
import type { Database } from '../db/tables';
import type { CompanyWrite } from '../db/write';
import { errors } from '../http/errors';
import type { PageQuery } from '../http/listQuery';
import { readAfter, toPage } from '../http/paging';

type ClientPatch = Partial<Omit<ClientInput, 'id'>>;

export async function listClients(
  db: Database,
  companyId: string,
  { q, after, limit }: PageQuery,
): Promise<Page<Client>> {
  const rows = await db
    .selectFrom('clients')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('deleted', '=', 0)
    .where(hasWords('searchText', q))
    .where(comesAfter(['sortName', 'id'], readAfter(after, ['', ''])))
    .orderBy('sortName')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => [row.sortName, row.id], clientOf);
}

async function findClient(db: Database, companyId: string, id: string): Promise<Client | undefined> {
  const row = await db
    .selectFrom('clients')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row && clientOf(row);
}

/** A deleted client too, since old jobs still name it. */
export async function loadClient(db: Database, companyId: string, id: string): Promise<Client> {
  const client = await findClient(db, companyId, id);
  if (!client) throw errors.notFound('client');
  return client;
}

export async function createClient(write: CompanyWrite, input: ClientInput): Promise<Client> {
  const { id = write.newId(), ...fields } = input;
  const earlier = await findClient(write.db, write.companyId, id);
  if (earlier) return earlier;
  const blank = { contactName: null, phone: null, email: null, accountCode: null, contactEditedAt: {} };
  const client = { id, ...blank, ...fields, updatedAt: write.at, deleted: false };
  await write.db.insertInto('clients').values(clientRow(write, client)).execute();
  return client;
}

async function saveClient(write: CompanyWrite, edited: Client): Promise<Client> {
  const client = { ...edited, updatedAt: write.at };
  const { companyId, id, ...columns } = clientRow(write, client);
  await write.db
    .updateTable('clients')
    .set(columns)
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .execute();
  return client;
}

/** An export may need an account code after the client was deleted, or the subscription has expired. */
export const isOnlyForExports = (patch: ClientPatch): boolean =>
  Object.keys(patch).every((field) => field === 'accountCode');

function withContactEdits({ at }: CompanyWrite, before: Client, patch: ClientPatch): Client {
  // A field sent back unchanged is no edit, and must not beat one that a phone has yet to send.
  const changed = CONTACT_FIELDS.filter(
    (field) => patch[field] !== undefined && patch[field] !== before[field],
  );
  return changed.reduce((client, field) => {
    // The edit must also win when the server's clock has stepped back since the last one.
    const standingAt = client.contactEditedAt[field] ?? at;
    const edit = { [field]: patch[field], updatedAt: standingAt > at ? standingAt : at };
    return mergeContact(client, edit, {}, { changed: false, lost: [] });
  }, before);
}

export async function editClient(write: CompanyWrite, id: string, patch: ClientPatch): Promise<Client> {
  const before = await loadClient(write.db, write.companyId, id);
  if (before.deleted && !isOnlyForExports(patch)) throw errors.conflict('This client has been deleted.');
  const { name = before.name, address = before.address, accountCode = before.accountCode } = patch;
  return saveClient(write, { ...withContactEdits(write, before, patch), name, address, accountCode });
}

export async function deleteClient(write: CompanyWrite, id: string): Promise<void> {
  const client = await loadClient(write.db, write.companyId, id);
  if (!client.deleted) await saveClient(write, { ...client, deleted: true });
}
