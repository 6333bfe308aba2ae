import type { Client, ContactField, Timestamp } from '@jobcard/domain';
import { foldForSearch } from '../search';
import { bit, required, type Bit, type ClockReading, type JsonText, type SchemaKit } from './parts';

export interface ClientRow {
  companyId: string;
  id: string;
  name: string;
  address: string;
  accountCode: string | null;
  /** The fields that phones edit, and when each was last written. */
  contact: JsonText;
  deleted: Bit;
  updatedAt: Timestamp;
  sortName: string;
  searchText: string;
  changedAt: ClockReading;
}

export interface ClientTables {
  clients: ClientRow;
}

type Contact = Pick<Client, ContactField | 'contactEditedAt'>;

export function clientOf({ id, name, address, accountCode, contact, updatedAt, deleted }: ClientRow): Client {
  const contactFields = JSON.parse(contact) as Contact;
  return { id, name, address, ...contactFields, accountCode, updatedAt, deleted: deleted === 1 };
}

/** People search for `082 123 4567`, not for its stored form. */
const dialledLocally = (phone: string | null): string | null =>
  phone?.startsWith('+27') ? `0${phone.slice(3)}` : null;

export function clientRow(
  { companyId, changedAt }: Pick<ClientRow, 'companyId' | 'changedAt'>,
  client: Client,
): ClientRow {
  const { id, name, address, accountCode, contactName, phone, email, contactEditedAt, updatedAt } = client;
  return {
    companyId,
    id,
    name,
    address,
    accountCode,
    contact: JSON.stringify({ contactName, phone, email, contactEditedAt } satisfies Contact),
    deleted: bit(client.deleted),
    updatedAt,
    sortName: foldForSearch(name),
    searchText: foldForSearch(name, address, contactName, phone, dialledLocally(phone), email, accountCode),
    changedAt,
  };
}

export async function createClientTables({ text, companyTable, index }: SchemaKit): Promise<void> {
  await companyTable('clients')
    .addColumn('id', text, required)
    .addColumn('name', text, required)
    .addColumn('address', text, required)
    .addColumn('accountCode', text)
    .addColumn('contact', text, required)
    .addColumn('deleted', 'integer', required)
    .addColumn('updatedAt', text, required)
    .addColumn('sortName', text, required)
    .addColumn('searchText', text, required)
    .addColumn('changedAt', 'bigint', required)
    .addPrimaryKeyConstraint('clientsKey', ['companyId', 'id'])
    .execute();
  // With `searchText` in it, a search reads the index alone until it finds a match.
  await index('clients', 'clientsByName', ['companyId', 'deleted', 'sortName', 'id', 'searchText']);
}
