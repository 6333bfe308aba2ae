import {
  fromThousandths,
  toThousandths,
  type AdjustmentInput,
  type Page,
  type StockLevel,
  type ThresholdInput,
  type TransferInput,
  type TransferReply,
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
import { refuseChangedRepeat } from '../repeatedCreates';
import { moveStock, setThreshold, type Movement, type StockPlace } from './ledger';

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

type Moved = Pick<Movement, 'storeId' | 'productId' | 'deltaThousandths'>;

const findMovement = ({ db, companyId }: CompanyWrite, id: string): Promise<Moved | undefined> =>
  db
    .selectFrom('stockMovements')
    .select(['storeId', 'productId', 'deltaThousandths'])
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .executeTakeFirst();

async function describeMovement(write: CompanyWrite, { storeId, deltaThousandths }: Moved): Promise<string> {
  const store = await findStore(write, storeId);
  const quantity = fromThousandths(Math.abs(deltaThousandths));
  return `${quantity} ${deltaThousandths > 0 ? 'added to' : 'taken from'} ${store?.name}`;
}

/** Makes a request's movements, unless an earlier try of it has made them. */
async function moveOnce(
  write: CompanyWrite,
  thing: string,
  input: { id?: string },
  movements: (Movement & { id: string })[],
): Promise<void> {
  const saved: string[] = [];
  for (const movement of movements) {
    await refuseUnknownPlace(write, movement);
    const earlier = await findMovement(write, movement.id);
    if (earlier) saved.push(await describeMovement(write, earlier));
  }
  await refuseChangedRepeat(write, thing, input, () => saved.join(', '));
  if (saved.length === 0) await moveStock(write, movements);
}

async function loadLevel(
  { db, companyId }: CompanyWrite,
  { storeId, productId }: StockPlace,
): Promise<StockLevel> {
  const { items } = await listLevels(db, companyId, { storeId, productId, limit: 1 });
  return items[0] ?? { storeId, productId, quantity: 0, lowThreshold: null, alertOpen: false };
}

/** A repeat moves nothing, and gives the level as it is now. */
export async function adjustStock(
  write: CompanyWrite,
  userId: string,
  input: AdjustmentInput,
): Promise<StockLevel> {
  const { id = write.newId(), storeId, productId, delta } = input;
  await moveOnce(write, 'adjustment', input, [
    { id, storeId, productId, deltaThousandths: toThousandths(delta), reason: 'adjustment', userId },
  ]);
  return loadLevel(write, input);
}

/** Two adjustments that happen together. */
export async function transferStock(
  write: CompanyWrite,
  userId: string,
  input: TransferInput,
): Promise<TransferReply> {
  const { id = write.newId(), productId, fromStoreId, toStoreId, quantity } = input;
  const both = { productId, reason: 'adjustment', userId } as const;
  const from = {
    ...both,
    id: `${id}/from`,
    storeId: fromStoreId,
    deltaThousandths: -toThousandths(quantity),
  };
  const to = { ...both, id: `${id}/to`, storeId: toStoreId, deltaThousandths: toThousandths(quantity) };
  await moveOnce(write, 'move', input, [from, to]);
  return { from: await loadLevel(write, from), to: await loadLevel(write, to) };
}

export async function changeThreshold(
  write: CompanyWrite,
  { lowThreshold, ...place }: ThresholdInput,
): Promise<StockLevel> {
  await refuseUnknownPlace(write, place);
  return setThreshold(write, place, lowThreshold);
}
