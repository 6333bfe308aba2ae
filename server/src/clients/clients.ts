import { CONTACT_FIELDS, mergeContact, type Client, type ClientInput, type Page } from '@jobcard/domain';
import { sql } from 'kysely';
import { inChunks } from '../db/chunks';
import { caseless, pageByName, SORT_NAME } from '../db/pageByName';
import { clientOf, clientRow } from '../db/schema/clients';
import { hasWords } from '../db/search';
import type { Database } from '../db/tables';
import type { CompanyWrite } from '../db/write';
import { errors } from '../http/errors';
import type { PageQuery } from '../http/listQuery';
import { refuseChangedRepeat } from '../repeatedCreates';

type ClientPatch = Partial<Omit<ClientInput, 'id'>>;

export function listClients(
  db: Database,
  companyId: string,
  { q, accountCode, ...page }: PageQuery & { accountCode?: string | null },
): Promise<Page<Client>> {
  const matches = db
    .selectFrom('clients')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('deleted', '=', 0)
    .$if(Boolean(accountCode), (query) =>
      query.where(caseless('accountCode'), '=', sql<string>`lower(${accountCode})`),
    )
    .where(hasWords('searchText', q));
  return pageByName(matches, SORT_NAME, page, clientOf);
}

export async function loadClients(db: Database, companyId: string, ids: string[]): Promise<Client[]> {
  const rows = await inChunks(new Set(ids), (chunk) =>
    db
      .selectFrom('clients')
      .selectAll()
      .where('companyId', '=', companyId)
      .where('id', 'in', chunk)
      .execute(),
  );
  return rows.map(clientOf);
}

/** A deleted client too, since old jobs still name it. */
export async function loadClient(db: Database, companyId: string, id: string): Promise<Client> {
  const [client] = await loadClients(db, companyId, [id]);
  if (!client) throw errors.notFound('client');
  return client;
}

export async function createClient(write: CompanyWrite, input: ClientInput): Promise<Client> {
  const { id = write.newId(), ...fields } = input;
  const [earlier] = await loadClients(write.db, write.companyId, [id]);
  await refuseChangedRepeat(write, 'client', input, () => earlier?.name);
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

export function withContactEdits(
  { at }: Pick<CompanyWrite, 'at'>,
  before: Client,
  patch: ClientPatch,
): Client {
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
