import { fromThousandths, type PulledProduct, type PullReply, type StockOnHand } from '@jobcard/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { inChunks } from '../db/chunks';
import { productOf } from '../db/schema/catalogue';
import { templateOf } from '../db/schema/forms';
import type { StockLevelRow } from '../db/schema/stock';
import { BEGINNING, type Position, type RowKey } from './cursor';
import type { PullScope } from './pullJobs';

export type Catalogue = Pick<PullReply, 'products' | 'stores' | 'stockLevels' | 'templates'>;

export const emptyCatalogue = (): Catalogue => ({ products: [], stores: [], stockLevels: [], templates: [] });

interface Entry {
  key: RowKey;
  /** Its share of a page. A product or a stock level is 1. */
  weight: number;
  addTo: (page: Catalogue) => void;
}

/** Reads a table's rows in order of change, so that one changed during a pull moves to the end and is not missed. */
type Section = (scope: PullScope, after: RowKey, limit: number) => Promise<Entry[]>;

/** Products and stock levels, as JSON. */
export const ROWS_PER_KB = 12;
const ROWS_A_QUERY = 500;
/** A product weighs more with each store that stocks it, so a short query first finds out how many fit a page. */
const ROWS_IN_FIRST_QUERY = 50;

const past = (columns: string[], values: (string | number)[]): RawBuilder<SqlBool> =>
  sql`(${sql.join(columns.map((column) => sql.ref(column)))}) > (${sql.join(values)})`;

const onHand = (
  level: Pick<StockLevelRow, 'storeId' | 'productId' | 'quantityThousandths'>,
): StockOnHand => ({
  storeId: level.storeId,
  productId: level.productId,
  quantity: fromThousandths(level.quantityThousandths),
});

const stores: Section = async ({ db, user }, [changedAt, id], limit) => {
  const rows = await db
    .selectFrom('stores')
    .select(['id', 'name', 'changedAt'])
    .where('companyId', '=', user.companyId)
    .where(past(['changedAt', 'id'], [changedAt, id]))
    .orderBy('changedAt')
    .orderBy('id')
    .limit(limit)
    .execute();
  return rows.map((row) => ({
    key: [row.changedAt, row.id, ''],
    weight: 1,
    addTo: (page) => page.stores.push({ id: row.id, name: row.name }),
  }));
};

/** Every version, since another phone may pin any of them. */
const templates: Section = async ({ db, user }, [changedAt, id, version], limit) => {
  const rows = await db
    .selectFrom('templates')
    .selectAll()
    .where('companyId', '=', user.companyId)
    .where(past(['changedAt', 'id', 'version'], [changedAt, id, Number(version) | 0]))
    .orderBy('changedAt')
    .orderBy('id')
    .orderBy('version')
    .limit(limit)
    .execute();
  return rows.map((row) => ({
    key: [row.changedAt, row.id, String(row.version)],
    weight: Math.ceil((row.fields.length / 1_000) * ROWS_PER_KB),
    addTo: (page) => page.templates.push(templateOf(row)),
  }));
};

async function levelsByProduct(
  { db, user }: PullScope,
  productIds: string[],
): Promise<Map<string, StockOnHand[]>> {
  const rows = await inChunks(productIds, (ids) =>
    db
      .selectFrom('stockLevels')
      .select(['storeId', 'productId', 'quantityThousandths'])
      .where('companyId', '=', user.companyId)
      .where('productId', 'in', ids)
      .execute(),
  );
  const levels = new Map(productIds.map((id): [string, StockOnHand[]] => [id, []]));
  for (const row of rows) levels.get(row.productId)?.push(onHand(row));
  return levels;
}

/** In a full pull, each product brings its stock levels. */
const products: Section = async (scope, [changedAt, id], limit) => {
  const rows = await scope.db
    .selectFrom('products')
    .select(['id', 'sku', 'name', 'unit', 'unitPriceCents', 'active', 'changedAt'])
    .where('companyId', '=', scope.user.companyId)
    .where(past(['changedAt', 'id'], [changedAt, id]))
    .where('labour', '=', 0)
    .orderBy('changedAt')
    .orderBy('id')
    .limit(limit)
    .execute();
  const levels = await levelsByProduct(scope, scope.from === BEGINNING ? rows.map((row) => row.id) : []);
  return rows.map((row) => {
    const ownLevels = levels.get(row.id) ?? [];
    return {
      key: [row.changedAt, row.id, ''],
      weight: 1 + ownLevels.length,
      addTo(page) {
        page.products.push(productOf(row));
        page.stockLevels.push(...ownLevels);
      },
    };
  });
};

const changedLevels: Section = async ({ db, user, from }, after, limit) => {
  if (from === BEGINNING) return [];
  const rows = await db
    .selectFrom('stockLevels')
    .select(['storeId', 'productId', 'quantityThousandths', 'changedAt'])
    .where('companyId', '=', user.companyId)
    .where(past(['changedAt', 'productId', 'storeId'], after))
    .orderBy('changedAt')
    .orderBy('productId')
    .orderBy('storeId')
    .limit(limit)
    .execute();
  return rows.map((row) => ({
    key: [row.changedAt, row.productId, row.storeId],
    weight: 1,
    addTo: (page) => page.stockLevels.push(onHand(row)),
  }));
};

const SECTIONS = [
  { read: stores, mostRows: ROWS_A_QUERY },
  // One form can be as large as a thousand products.
  { read: templates, mostRows: 20 },
  { read: products, mostRows: ROWS_A_QUERY },
  { read: changedLevels, mostRows: ROWS_A_QUERY },
];

export const sectionStart = ({ from }: PullScope, section: number): Position => ({
  section,
  after: [from + 1, '', ''],
});

/** Up to `room` of the catalogue's changes, and where the next page starts if there are more. */
export async function pullCatalogue(
  scope: PullScope,
  start: Position,
  room: number,
): Promise<{ page: Catalogue; next?: Position }> {
  const page = emptyCatalogue();
  let position = start;
  let left = room;
  let limit = ROWS_IN_FIRST_QUERY;
  for (let table = SECTIONS[position.section]; table; table = SECTIONS[position.section]) {
    const { section } = position;
    const leftBefore = left;
    limit = Math.min(limit, table.mostRows);
    const entries = await table.read(scope, position.after, limit);
    for (const entry of entries) {
      if (left <= 0) return { page, next: position };
      entry.addTo(page);
      left -= entry.weight;
      position = { section, after: entry.key };
    }
    if (entries.length < limit) [position, limit] = [sectionStart(scope, section + 1), ROWS_IN_FIRST_QUERY];
    else limit = 1 + Math.ceil((Math.max(left, 0) * entries.length) / (leftBefore - left));
  }
  return { page };
}

/** Moves the levels of a page's products inside them. Gzip cannot see far enough back to shorten a repeated id. */
export function withStockInline(page: Catalogue): Catalogue {
  const stocked = new Map(
    page.products.map((product): [string, PulledProduct] => [product.id, { ...product }]),
  );
  const stockLevels = page.stockLevels.filter(({ productId, storeId, quantity }) => {
    const product = stocked.get(productId);
    if (product) (product.onHand ??= {})[storeId] = quantity;
    return !product;
  });
  return { ...page, products: [...stocked.values()], stockLevels };
}
