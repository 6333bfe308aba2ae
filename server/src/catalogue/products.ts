import type { Page, Product, ProductInput, ProductListItem } from '@jobcard/domain';
import { inChunks } from '../db/chunks';
import { pageByName, SORT_NAME } from '../db/pageByName';
import { productOf, productRow, type ProductRow } from '../db/schema/catalogue';
import { LOW_OR_NEGATIVE, levelOf } from '../db/schema/stock';
import { hasWords } from '../db/search';
import type { Database } from '../db/tables';
import type { CompanyWrite } from '../db/write';
import { errors } from '../http/errors';
import type { PageQuery } from '../http/listQuery';
import { refuseChangedRepeat } from '../repeatedCreates';
import { reviseAlerts } from '../stock/ledger';

export const LABOUR_SKU_TAKEN = 'This SKU is kept for labour, which is billed at the hourly rate.';

export interface ProductQuery extends PageQuery {
  lowOnly: boolean;
  withInactive: boolean;
  /** The one store that `lowOnly` and `stockedOnly` look at. */
  storeId?: string;
  /** Leaves out products that have no level. */
  stockedOnly: boolean;
}

const LEVELS_PER_PAGE = 10_000;

/** With very many stores, a page ends early. */
export async function listProducts(
  db: Database,
  companyId: string,
  { q, lowOnly, withInactive, storeId, stockedOnly, ...asked }: ProductQuery,
): Promise<Page<ProductListItem>> {
  const held = db
    .selectFrom('stockLevels')
    .select('productId')
    .where((level) => level.and({ companyId, storeId }));
  const matches = db
    .selectFrom('products')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('labour', '=', 0)
    .$if(!withInactive, (query) => query.where('active', '=', 1))
    .$if(stockedOnly, (query) => query.where('id', 'in', held))
    .$if(lowOnly, (query) => query.where('id', 'in', held.where(LOW_OR_NEGATIVE)))
    .where(hasWords('searchText', q));
  const { stores } = await db
    .selectFrom('stores')
    .select(db.fn.countAll<number>().as('stores'))
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow();
  const limit = Math.min(asked.limit, Math.ceil(LEVELS_PER_PAGE / stores));
  const page = await pageByName(matches, SORT_NAME, { ...asked, limit }, (row): ProductListItem => ({
    ...productOf(row),
    levels: [],
  }));
  const byId = new Map(page.items.map((product) => [product.id, product]));
  const levels = await inChunks(byId.keys(), (ids) =>
    db
      .selectFrom('stockLevels')
      .selectAll()
      .where('companyId', '=', companyId)
      .where('productId', 'in', ids)
      .orderBy('productId')
      .orderBy('storeId')
      .execute(),
  );
  for (const level of levels) byId.get(level.productId)?.levels.push(levelOf(level));
  return page;
}

const findRow = (
  { db, companyId }: CompanyWrite,
  column: 'id' | 'skuKey',
  value: string,
): Promise<ProductRow | undefined> =>
  db
    .selectFrom('products')
    .selectAll()
    .where('companyId', '=', companyId)
    .where(column, '=', value)
    .executeTakeFirst();

/** Labour is set through the company's hourly rate, and answers here as a product that does not exist. */
export async function findProduct(write: CompanyWrite, id: string): Promise<Product | undefined> {
  const row = await findRow(write, 'id', id);
  return row && !row.labour ? productOf(row) : undefined;
}

async function refuseTakenSku(write: CompanyWrite, row: ProductRow): Promise<void> {
  const holder = await findRow(write, 'skuKey', row.skuKey);
  if (!holder || holder.id === row.id) return;
  if (holder.labour) throw errors.taken('sku', LABOUR_SKU_TAKEN);
  throw errors.taken('sku', `${holder.name}${holder.active ? '' : ' (retired)'} already has this SKU.`);
}

export async function createProduct(write: CompanyWrite, input: ProductInput): Promise<Product> {
  const { id = write.newId(), active = true, ...fields } = input;
  const earlier = await findRow(write, 'id', id);
  if (earlier?.labour) throw errors.taken('id', 'This id is kept for labour.');
  await refuseChangedRepeat(write, 'product', input, () => earlier?.name);
  if (earlier) return productOf(earlier);
  const row = productRow(write, { id, ...fields, active });
  await refuseTakenSku(write, row);
  await write.db.insertInto('products').values(row).execute();
  return productOf(row);
}

export async function editProduct(
  write: CompanyWrite,
  id: string,
  patch: Partial<Omit<Product, 'id'>>,
): Promise<Product> {
  const before = await findProduct(write, id);
  if (!before) throw errors.notFound('product');
  const row = productRow(write, { ...before, ...patch });
  await refuseTakenSku(write, row);
  await write.db
    .updateTable('products')
    .set(row)
    .where('companyId', '=', write.companyId)
    .where('id', '=', id)
    .execute();
  if (patch.active === !before.active) await reviseAlerts(write, id);
  return productOf(row);
}
