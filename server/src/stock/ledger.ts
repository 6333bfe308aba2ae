import { isLowStock, toThousandths, type MovementReason, type StockLevel } from '@jobcard/domain';
import { inChunks, insertAll } from '../db/chunks';
import { bit } from '../db/schema/parts';
import { levelOf, type StockLevelRow } from '../db/schema/stock';
import type { CompanyWrite } from '../db/write';

// The only writer of levels and movements, and the only opener and closer of alerts.
// Callers have checked that the store and the product are the company's.

export interface StockPlace {
  storeId: string;
  productId: string;
}

export interface Movement extends StockPlace {
  id?: string;
  deltaThousandths: number;
  reason: MovementReason;
  jobId?: string;
  userId: string;
}

const keyOf = ({ storeId, productId }: StockPlace): string => `${storeId}/${productId}`;

async function loadLevels(
  { db, companyId }: CompanyWrite,
  places: Pick<StockPlace, 'productId'>[],
): Promise<Map<string, StockLevelRow>> {
  const rows = await inChunks(new Set(places.map((place) => place.productId)), (productIds) =>
    db
      .selectFrom('stockLevels')
      .selectAll()
      .where('companyId', '=', companyId)
      .where('productId', 'in', productIds)
      .execute(),
  );
  return new Map(rows.map((row) => [keyOf(row), row]));
}

const emptyLevel = (
  { companyId, changedAt }: CompanyWrite,
  { storeId, productId }: StockPlace,
): StockLevelRow => ({
  companyId,
  storeId,
  productId,
  quantityThousandths: 0,
  lowThresholdThousandths: null,
  alertOpen: 0,
  changedAt,
});

async function turnAlert({ db, companyId, at, newId }: CompanyWrite, level: StockLevelRow): Promise<void> {
  const { storeId, productId } = level;
  if (level.alertOpen) {
    await db
      .insertInto('stockAlerts')
      .values({ companyId, id: newId(), storeId, productId, openedAt: at })
      .execute();
    return;
  }
  await db
    .updateTable('stockAlerts')
    .set({ closedAt: at })
    .where((alert) => alert.and({ companyId, productId, storeId }))
    .where('closedAt', 'is', null)
    .execute();
}

async function retiredAmong({ db, companyId }: CompanyWrite, places: StockPlace[]): Promise<Set<string>> {
  const rows = await inChunks(new Set(places.map((place) => place.productId)), (ids) =>
    db
      .selectFrom('products')
      .select(['id', 'active'])
      .where('companyId', '=', companyId)
      .where('id', 'in', ids)
      .execute(),
  );
  return new Set(rows.filter((row) => !row.active).map((row) => row.id));
}

const isLow = (level: StockLevelRow): boolean =>
  isLowStock(level.quantityThousandths, level.lowThresholdThousandths);

/** Stores levels that have changed, and opens or closes their alerts. A retired product has no alerts. */
async function saveLevels(write: CompanyWrite, levels: StockLevelRow[]): Promise<StockLevel[]> {
  const retired = await retiredAmong(write, levels.filter(isLow));
  const rows: StockLevelRow[] = [];
  for (const level of levels) {
    const alertOpen = bit(isLow(level) && !retired.has(level.productId));
    const row = { ...level, alertOpen, changedAt: write.changedAt };
    if (alertOpen !== level.alertOpen) await turnAlert(write, row);
    rows.push(row);
  }
  await inChunks(rows, (chunk) =>
    write.db
      .insertInto('stockLevels')
      .values(chunk)
      .onConflict((conflict) =>
        conflict.columns(['companyId', 'productId', 'storeId']).doUpdateSet(({ ref }) => ({
          quantityThousandths: ref('excluded.quantityThousandths'),
          lowThresholdThousandths: ref('excluded.lowThresholdThousandths'),
          alertOpen: ref('excluded.alertOpen'),
          changedAt: ref('excluded.changedAt'),
        })),
      )
      .execute(),
  );
  return rows.map(levelOf);
}

/** Records movements and gives the levels that they changed. Alerts follow the net result. */
export async function moveStock(write: CompanyWrite, movements: Movement[]): Promise<StockLevel[]> {
  const { db, companyId, at, newId } = write;
  const stored = await loadLevels(write, movements);
  const changed = new Map<string, StockLevelRow>();
  for (const movement of movements) {
    const key = keyOf(movement);
    const level = changed.get(key) ?? stored.get(key) ?? emptyLevel(write, movement);
    changed.set(key, {
      ...level,
      quantityThousandths: level.quantityThousandths + movement.deltaThousandths,
    });
  }
  const rows = movements.map(
    ({ id = newId(), storeId, productId, deltaThousandths, reason, jobId, userId }) => {
      return {
        companyId,
        id,
        storeId,
        productId,
        deltaThousandths,
        reason,
        jobId: jobId ?? null,
        userId,
        at,
      };
    },
  );
  await insertAll(db, 'stockMovements', rows);
  return saveLevels(write, [...changed.values()]);
}

export async function setThreshold(
  write: CompanyWrite,
  place: StockPlace,
  lowThreshold: number | null,
): Promise<StockLevel> {
  const level = (await loadLevels(write, [place])).get(keyOf(place)) ?? emptyLevel(write, place);
  const lowThresholdThousandths = lowThreshold === null ? null : toThousandths(lowThreshold);
  const [saved] = await saveLevels(write, [{ ...level, lowThresholdThousandths }]);
  return saved as StockLevel;
}

/** For a product that has just been retired, or taken back into use. */
export async function reviseAlerts(write: CompanyWrite, productId: string): Promise<void> {
  const levels = await loadLevels(write, [{ productId }]);
  await saveLevels(write, [...levels.values()].filter(isLow));
}
