import { fromThousandths, type AlertPage, type StockAlert } from '@jobcard/domain';
import { sql, type Expression, type SqlBool } from 'kysely';
import { comesAfter } from '../db/keyset';
import type { Database } from '../db/tables';
import type { CompanyWrite } from '../db/write';
import { errors } from '../http/errors';
import type { PageQuery } from '../http/listQuery';
import { readAfter, toPage } from '../http/paging';

/** Newest first, each with its level as it is now. */
async function openAlerts(
  db: Database,
  companyId: string,
  which: Expression<SqlBool>,
  limit: number,
): Promise<StockAlert[]> {
  const rows = await db
    .selectFrom('stockAlerts as alert')
    .innerJoin('stockLevels as level', (join) =>
      join
        .onRef('level.companyId', '=', 'alert.companyId')
        .onRef('level.productId', '=', 'alert.productId')
        .onRef('level.storeId', '=', 'alert.storeId'),
    )
    .innerJoin('products as product', (join) =>
      join.onRef('product.companyId', '=', 'alert.companyId').onRef('product.id', '=', 'alert.productId'),
    )
    .innerJoin('stores as store', (join) =>
      join.onRef('store.companyId', '=', 'alert.companyId').onRef('store.id', '=', 'alert.storeId'),
    )
    .select(['alert.id', 'alert.storeId', 'store.name as storeName', 'openedAt', 'acknowledgedAt'])
    .select(['alert.productId', 'product.name as productName', 'sku', 'unit'])
    .select(['quantityThousandths', 'lowThresholdThousandths'])
    // Taking a threshold away closes its alert.
    .$narrowType<{ lowThresholdThousandths: number }>()
    .where('alert.companyId', '=', companyId)
    .where('closedAt', 'is', null)
    .where(which)
    .orderBy('openedAt', 'desc')
    .orderBy('alert.id', 'desc')
    .limit(limit)
    .execute();
  return rows.map(({ quantityThousandths, lowThresholdThousandths, ...alert }) => ({
    ...alert,
    quantity: fromThousandths(quantityThousandths),
    lowThreshold: fromThousandths(lowThresholdThousandths),
  }));
}

export async function listAlerts(
  db: Database,
  companyId: string,
  { after, limit }: PageQuery,
): Promise<AlertPage> {
  const onPage = comesAfter(['openedAt', 'alert.id'], readAfter(after, ['', '']), 'desc');
  const alerts = await openAlerts(db, companyId, onPage, limit + 1);
  const { unacknowledged } = await db
    .selectFrom('stockAlerts')
    .select(db.fn.countAll<number>().as('unacknowledged'))
    .where('companyId', '=', companyId)
    .where('closedAt', 'is', null)
    .where('acknowledgedAt', 'is', null)
    .executeTakeFirstOrThrow();
  const page = toPage(
    alerts,
    limit,
    (alert) => [alert.openedAt, alert.id],
    (alert) => alert,
  );
  return { ...page, unacknowledged };
}

/** The alert stays open until stock rises. */
export async function acknowledgeAlert({ db, companyId, at }: CompanyWrite, id: string): Promise<StockAlert> {
  const { numUpdatedRows } = await db
    .updateTable('stockAlerts')
    .set({ acknowledgedAt: sql`coalesce("acknowledgedAt", ${at})` })
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw errors.notFound('alert');
  const [alert] = await openAlerts(db, companyId, sql`alert.id = ${id}`, 1);
  if (!alert) throw errors.conflict('This alert has closed, since the stock is no longer low.');
  return alert;
}
