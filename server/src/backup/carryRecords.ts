import { isDeepStrictEqual } from 'node:util';
import { CONTACT_FIELDS } from '@jobcard/domain';
import { loadCompany } from '../accounts/company';
import { loadClients } from '../clients/clients';
import { productOf, productRow } from '../db/schema/catalogue';
import { clientRow } from '../db/schema/clients';
import type { Database } from '../db/tables';
import type { CompanyWrite } from '../db/write';
import { addMissingRows, eachSlice, isAnyOf, tablesOf, type Table } from './tables';

type Records = 'clients' | 'stores' | 'products' | 'exports' | 'purchases';

async function idsIn(db: Database, table: Records | 'templates', companyId: string): Promise<string[]> {
  const rows = await db
    .selectFrom(table)
    .select('id')
    .distinct()
    .where('companyId', '=', companyId)
    .execute();
  return rows.map(({ id }) => id);
}

async function missingIds(
  { db, companyId }: CompanyWrite,
  replaced: Database,
  table: Records,
): Promise<string[]> {
  const present = new Set(await idsIn(db, table, companyId));
  return (await idsIn(replaced, table, companyId)).filter((id) => !present.has(id));
}

const addRows = (
  { db, companyId }: CompanyWrite,
  replaced: Database,
  table: Table,
  values: string[],
  column = 'id',
): Promise<void> =>
  eachSlice({ table, companyId, column, values }, (condition) =>
    addMissingRows(replaced, db, table, condition),
  );

/** Its SKU may have been taken over from a product that still has it in the backup. */
async function carryProduct(write: CompanyWrite, replaced: Database, id: string): Promise<void> {
  const { db, companyId } = write;
  const row = await replaced
    .selectFrom('products')
    .selectAll()
    .where((product) => product.and({ companyId, id }))
    .executeTakeFirstOrThrow();
  const holder = await db
    .selectFrom('products')
    .select('id')
    .where((product) => product.and({ companyId, skuKey: row.skuKey }))
    .executeTakeFirst();
  const sku = holder ? `${row.sku}-${id.slice(-8)}` : row.sku;
  await db
    .insertInto('products')
    .values(productRow(row, { ...productOf(row), sku }))
    .execute();
}

/** A carried job's contact edits count as repeats when they are sent again, so their results come with it. */
async function carryContacts(write: CompanyWrite, replaced: Database, ids: string[]): Promise<void> {
  const { db, companyId } = write;
  const later = new Map((await loadClients(replaced, companyId, ids)).map((client) => [client.id, client]));
  for (const client of await loadClients(db, companyId, ids)) {
    const theirs = later.get(client.id) ?? client;
    if (isDeepStrictEqual(theirs, client)) continue;
    for (const field of CONTACT_FIELDS) {
      if ((theirs.contactEditedAt[field] ?? '') < (client.contactEditedAt[field] ?? '')) continue;
      client[field] = theirs[field];
      client.contactEditedAt[field] = theirs.contactEditedAt[field];
    }
    // A call-out's client is off the list until a manager keeps it.
    client.deleted &&= theirs.deleted;
    await db
      .updateTable('clients')
      .set(clientRow(write, client))
      .where((row) => row.and({ companyId, id: client.id }))
      .execute();
  }
}

/** Adds the clients, stores, products and form versions among `namedIds` that the backup lacks. */
export async function carryNamedRecords(
  write: CompanyWrite,
  replaced: Database,
  namedIds: Set<string>,
): Promise<void> {
  const named = (ids: string[]): string[] => ids.filter((id) => namedIds.has(id));
  await carryContacts(write, replaced, named(await idsIn(write.db, 'clients', write.companyId)));
  for (const table of ['clients', 'stores'] as const) {
    await addRows(write, replaced, table, named(await missingIds(write, replaced, table)));
  }
  for (const id of named(await missingIds(write, replaced, 'products')))
    await carryProduct(write, replaced, id);
  await addRows(write, replaced, 'templates', named(await idsIn(replaced, 'templates', write.companyId)));
}

export async function carryExports(write: CompanyWrite, replaced: Database): Promise<void> {
  const ids = await missingIds(write, replaced, 'exports');
  await addRows(write, replaced, 'exports', ids);
  for (const table of await tablesOf(replaced, 'companyId', 'exportId')) {
    await addRows(write, replaced, table, ids, 'exportId');
  }
}

/** What the company has paid for since the backup. */
export async function carrySubscription(write: CompanyWrite, replaced: Database): Promise<void> {
  const subscription = await replaced
    .selectFrom('companies')
    .select(['subscriptionStatus', 'trialEndsAt', 'paidUntil'])
    .where('id', '=', write.companyId)
    .executeTakeFirstOrThrow();
  await write.db.updateTable('companies').set(subscription).where('id', '=', write.companyId).execute();
  await addRows(write, replaced, 'purchases', await missingIds(write, replaced, 'purchases'));
}

/** Jobs take these on completion, so a lost change to them would misbill every job from now on. */
export async function carryRates({ db, companyId, now }: CompanyWrite, replaced: Database): Promise<void> {
  const { hourlyRateCents, vatRate } = await loadCompany(replaced, companyId, now);
  await db.updateTable('companies').set({ vatRate }).where('id', '=', companyId).execute();
  await db
    .updateTable('products')
    .set({ unitPriceCents: hourlyRateCents })
    .where((product) => product.and({ companyId, labour: 1 }))
    .execute();
}

/** A company that signed up after the backup has nothing to go back to, so it stays as it is. */
export async function carryCompany(db: Database, replaced: Database, companyId: string): Promise<void> {
  await addMissingRows(replaced, db, 'companies', isAnyOf('id', [companyId]));
  for (const table of await tablesOf(replaced, 'companyId')) {
    await addMissingRows(replaced, db, table, isAnyOf('companyId', [companyId]));
  }
  const users = await replaced.selectFrom('users').select('id').where('companyId', '=', companyId).execute();
  for (const { id } of users) await addMissingRows(replaced, db, 'receivedOps', isAnyOf('userId', [id]));
}
