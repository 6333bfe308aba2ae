import type { Product } from '@jobcard/domain';
import { foldForSearch } from '../search';
import { bit, required, type Bit, type ClockReading, type SchemaKit } from './parts';

export interface ProductRow {
  companyId: string;
  id: string;
  sku: string;
  /** The SKU in lower case, unique in the company. */
  skuKey: string;
  name: string;
  unit: string;
  unitPriceCents: number;
  active: Bit;
  /** Marks the product that holds the hourly rate. Lists, stock and phones leave it out. */
  labour: Bit;
  sortName: string;
  searchText: string;
  changedAt: ClockReading;
}

export interface CatalogueTables {
  products: ProductRow;
  stores: { companyId: string; id: string; name: string; changedAt: ClockReading };
}

export const productOf = ({
  id,
  sku,
  name,
  unit,
  unitPriceCents,
  active,
}: Pick<ProductRow, keyof Product>): Product => ({
  id,
  sku,
  name,
  unit,
  unitPriceCents,
  active: active === 1,
});

export const productRow = (
  { companyId, changedAt }: Pick<ProductRow, 'companyId' | 'changedAt'>,
  { id, sku, name, unit, unitPriceCents, active }: Product,
): ProductRow => ({
  companyId,
  id,
  sku,
  skuKey: sku.toLowerCase(),
  name,
  unit,
  unitPriceCents,
  active: bit(active),
  labour: 0,
  sortName: foldForSearch(name),
  searchText: foldForSearch(sku, name),
  changedAt,
});

export async function createCatalogueTables({ text, companyTable, index }: SchemaKit): Promise<void> {
  await companyTable('products')
    .addColumn('id', text, required)
    .addColumn('sku', text, required)
    .addColumn('skuKey', text, required)
    .addColumn('name', text, required)
    .addColumn('unit', text, required)
    .addColumn('unitPriceCents', 'bigint', required)
    .addColumn('active', 'integer', required)
    .addColumn('labour', 'integer', required)
    .addColumn('sortName', text, required)
    .addColumn('searchText', text, required)
    .addColumn('changedAt', 'bigint', required)
    .addPrimaryKeyConstraint('productsKey', ['companyId', 'id'])
    .addUniqueConstraint('productsBySku', ['companyId', 'skuKey'])
    .execute();
  await index('products', 'productsByName', [
    'companyId',
    'sortName',
    'id',
    'labour',
    'active',
    'searchText',
  ]);
  await index('products', 'productsByChange', ['companyId', 'changedAt', 'id']);

  await companyTable('stores')
    .addColumn('id', text, required)
    .addColumn('name', text, required)
    .addColumn('changedAt', 'bigint', required)
    .addPrimaryKeyConstraint('storesKey', ['companyId', 'id'])
    .execute();
  await index('stores', 'storesByChange', ['companyId', 'changedAt', 'id']);
}
