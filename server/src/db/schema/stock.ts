import { fromThousandths, type MovementReason, type StockLevel, type Timestamp } from '@jobcard/domain';
import { sql, type SqlBool } from 'kysely';
import { required, type Bit, type ClockReading, type SchemaKit } from './parts';

interface Place {
  companyId: string;
  storeId: string;
  productId: string;
}

export interface StockLevelRow extends Place {
  quantityThousandths: number;
  lowThresholdThousandths: number | null;
  alertOpen: Bit;
  changedAt: ClockReading;
}

export interface StockTables {
  stockLevels: StockLevelRow;
  stockMovements: Place & {
    id: string;
    deltaThousandths: number;
    reason: MovementReason;
    jobId: string | null;
    userId: string;
    at: Timestamp;
  };
  stockAlerts: Place & {
    id: string;
    openedAt: Timestamp;
    acknowledgedAt: Timestamp | null;
    closedAt: Timestamp | null;
  };
}

/** The levels that stand out in the office. A query must use these very words to get their index. */
export const LOW_OR_NEGATIVE = sql<SqlBool>`("alertOpen" = 1 or "quantityThousandths" < 0)`;

export const levelOf = (row: StockLevelRow): StockLevel => ({
  storeId: row.storeId,
  productId: row.productId,
  quantity: fromThousandths(row.quantityThousandths),
  lowThreshold: row.lowThresholdThousandths === null ? null : fromThousandths(row.lowThresholdThousandths),
  alertOpen: row.alertOpen === 1,
});

export async function createStockTables({
  db,
  text,
  companyTable,
  compact,
  index,
}: SchemaKit): Promise<void> {
  const placeTable: SchemaKit['companyTable'] = (name) =>
    companyTable(name).addColumn('productId', text, required).addColumn('storeId', text, required);

  await placeTable('stockLevels')
    .addColumn('quantityThousandths', 'bigint', required)
    .addColumn('lowThresholdThousandths', 'bigint')
    .addColumn('alertOpen', 'integer', required)
    .addColumn('changedAt', 'bigint', required)
    .addPrimaryKeyConstraint('stockLevelsKey', ['companyId', 'productId', 'storeId'])
    .modifyEnd(compact)
    .execute();
  await index('stockLevels', 'stockLevelsByChange', [
    'companyId',
    'changedAt',
    'productId',
    'storeId',
    'quantityThousandths',
  ]);
  await db.schema
    .createIndex('stockLevelsLow')
    .on('stockLevels')
    .columns(['companyId', 'productId', 'alertOpen', 'quantityThousandths'])
    .where(LOW_OR_NEGATIVE)
    .execute();

  await placeTable('stockMovements')
    .addColumn('id', text, required)
    .addColumn('deltaThousandths', 'bigint', required)
    .addColumn('reason', text, required)
    .addColumn('jobId', text)
    .addColumn('userId', text, required)
    .addColumn('at', text, required)
    .addPrimaryKeyConstraint('stockMovementsKey', ['companyId', 'id'])
    .execute();

  await placeTable('stockAlerts')
    .addColumn('id', text, required)
    .addColumn('openedAt', text, required)
    .addColumn('acknowledgedAt', text)
    .addColumn('closedAt', text)
    .addPrimaryKeyConstraint('stockAlertsKey', ['companyId', 'id'])
    .execute();
  await index('stockAlerts', 'stockAlertsByAge', ['companyId', 'closedAt', 'openedAt', 'id']);
  await index('stockAlerts', 'stockAlertsByPlace', ['companyId', 'productId', 'storeId']);
}

/** Release 0.1.0 left a retired product's alerts open. */
export async function closeAlertsOfRetiredProducts({ db }: SchemaKit): Promise<void> {
  const isRetired = sql`("companyId", "productId") in (select "companyId", id from products where active = 0)`;
  await sql`update "stockLevels" set "alertOpen" = 0 where "alertOpen" = 1 and ${isRetired}`.execute(db);
  await sql`update "stockAlerts" set "closedAt" = ${new Date().toISOString()}
    where "closedAt" is null and ${isRetired}`.execute(db);
}
