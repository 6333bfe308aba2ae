import {
  toThousandths,
  type AdjustmentInput,
  type Page,
  type StockLevel,
  type ThresholdInput,
} from '@jobcard/domain';
import { findProduct } from '../catalogue/products';
import { findStore } from '../catalogue/stores';
import { comesAfter } from '../db/keyset';
import { levelOf } from '../db/schema/stock';
import type { Database } from '../db/tables';
import type { CompanyWrite } from '../db/write';
import { errors } from '../http/errors';
import type { PageQuery } from '../http/listQuery';
import { readAfter, toPage } from '../http/paging';
import { moveStock, setThreshold, type StockPlace } from './ledger';

export async function listLevels(
  db: Database,
  companyId: string,
  { productId, storeId, after, limit }: Omit<PageQuery, 'q'> & Partial<StockPlace>,
): Promise<Page<StockLevel>> {
  const rows = await db
    .selectFrom('stockLevels')
    .selectAll()
    .where((level) => level.and({ companyId, productId, storeId }))
    .where(comesAfter(['productId', 'storeId'], readAfter(after, ['', ''])))
    .orderBy('productId')
    .orderBy('storeId')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => [row.productId, row.storeId], levelOf);
}

async function refuseUnknownPlace(write: CompanyWrite, { storeId, productId }: StockPlace): Promise<void> {
  if (!(await findStore(write, storeId))) throw errors.invalidField('storeId', 'There is no such store.');
  if (!(await findProduct(write, productId)))
    throw errors.invalidField('productId', 'There is no such product.');
}

/** A repeat moves nothing, and gives the level as it is now. */
export async function adjustStock(
  write: CompanyWrite,
  userId: string,
  input: AdjustmentInput,
): Promise<StockLevel> {
  const { db, companyId } = write;
  const { id = write.newId(), storeId, productId, delta } = input;
  const movement = { storeId, productId, deltaThousandths: toThousandths(delta) };
  await refuseUnknownPlace(write, movement);
  const earlier = await db
    .selectFrom('stockMovements')
    .select(['storeId', 'productId'])
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!earlier) await moveStock(write, [{ id, ...movement, reason: 'adjustment', userId }]);
  const place = earlier ?? movement;
  const level = await db
    .selectFrom('stockLevels')
    .selectAll()
    .where((row) => row.and({ companyId, productId: place.productId, storeId: place.storeId }))
    .executeTakeFirstOrThrow();
  return levelOf(level);
}

export async function changeThreshold(
  write: CompanyWrite,
  { lowThreshold, ...place }: ThresholdInput,
): Promise<StockLevel> {
  await refuseUnknownPlace(write, place);
  return setThreshold(write, place, lowThreshold);
}
