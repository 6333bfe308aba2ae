import { check, templateSchema, type RecoveredRecords } from '@jobcard/domain';
import { inChunks, insertAll } from '../db/chunks';
import { productRow } from '../db/schema/catalogue';
import { bit } from '../db/schema/parts';
import type { CompanyWrite } from '../db/write';

// After a restore, a phone's work can name records that the backup lacks. They are made again from what
// the phone holds, and kept out of use where that is possible, so that the card can reach a manager.

type Records<Name extends keyof RecoveredRecords> = RecoveredRecords[Name];

const distinct = <T>(rows: T[], keyOf: (row: T) => string): T[] => [
  ...new Map(rows.map((row) => [keyOf(row), row])).values(),
];
const versionKey = ({ id, version }: { id: string; version?: number }): string => `${id}/${version ?? ''}`;

/** The office may have made the record again by hand, under the same name. */
const unique = (text: string, id: string, taken: Set<string>): string => {
  const chosen = taken.has(text.toLowerCase()) ? `${text.slice(0, 40)} (recovered ${id.slice(-8)})` : text;
  taken.add(chosen.toLowerCase());
  return chosen;
};

async function missingFrom<Row extends { id: string }>(
  { db, companyId }: CompanyWrite,
  table: 'products' | 'stores',
  rows: Row[],
): Promise<Row[]> {
  const missing = new Map(rows.map((row) => [row.id, row]));
  const known = await inChunks(missing.keys(), (ids) =>
    db.selectFrom(table).select('id').where('companyId', '=', companyId).where('id', 'in', ids).execute(),
  );
  for (const { id } of known) missing.delete(id);
  return [...missing.values()];
}

async function addProducts(write: CompanyWrite, products: Records<'products'>): Promise<string[]> {
  const { db, companyId } = write;
  const missing = await missingFrom(write, 'products', products);
  const clashes = await inChunks(
    missing.map(({ sku }) => sku.toLowerCase()),
    (keys) =>
      db
        .selectFrom('products')
        .select('skuKey')
        .where('companyId', '=', companyId)
        .where('skuKey', 'in', keys)
        .execute(),
  );
  const taken = new Set(clashes.map(({ skuKey }) => skuKey));
  const rows = missing.map((product) =>
    productRow(write, { ...product, sku: unique(product.sku, product.id, taken), active: false }),
  );
  await inChunks(rows, (chunk) =>
    db
      .insertInto('products')
      .values(chunk)
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );
  return missing.map(versionKey);
}

async function addStores(write: CompanyWrite, stores: Records<'stores'>): Promise<string[]> {
  const { db, companyId, changedAt } = write;
  const missing = await missingFrom(write, 'stores', stores);
  if (missing.length === 0) return [];
  const names = await db.selectFrom('stores').select('name').where('companyId', '=', companyId).execute();
  const taken = new Set(names.map(({ name }) => name.toLowerCase()));
  await insertAll(
    db,
    'stores',
    missing.map(({ id, name }) => ({ companyId, id, name: unique(name, id, taken), changedAt })),
  );
  return missing.map(versionKey);
}

async function addTemplates(
  { db, companyId, changedAt }: CompanyWrite,
  templates: Records<'templates'>,
): Promise<string[]> {
  const known = await inChunks(new Set(templates.map(({ id }) => id)), (ids) =>
    db
      .selectFrom('templates')
      .select(['id', 'version', 'archived'])
      .where('companyId', '=', companyId)
      .where('id', 'in', ids)
      .execute(),
  );
  const knownKeys = new Set(known.map(versionKey));
  const inUse = new Set(known.filter(({ archived }) => !archived).map(({ id }) => id));
  const rows = distinct(templates, versionKey).flatMap((template) => {
    const read = knownKeys.has(versionKey(template))
      ? undefined
      : check(templateSchema, template, { abortEarly: true });
    if (!read?.ok) return [];
    const { id, version, name } = template;
    return {
      companyId,
      id,
      version,
      name,
      fields: JSON.stringify(read.value.fields),
      archived: bit(!inUse.has(id)),
      changedAt,
    };
  });
  await insertAll(db, 'templates', rows);
  return rows.map(versionKey);
}

/** Makes whichever of these records the company lacks. Gives a test of whether a job's own were among them. */
export async function addMissingRecords(
  write: CompanyWrite,
  all: RecoveredRecords[],
): Promise<(records: RecoveredRecords) => boolean> {
  const made = new Set([
    ...(await addProducts(
      write,
      all.flatMap(({ products }) => products),
    )),
    ...(await addStores(
      write,
      all.flatMap(({ stores }) => stores),
    )),
    ...(await addTemplates(
      write,
      all.flatMap(({ templates }) => templates),
    )),
  ]);
  return ({ products, stores, templates }) =>
    [...products, ...stores, ...templates].some((row) => made.has(versionKey(row)));
}
