import { localDate } from '@jobcard/domain';
import { inChunks } from '../db/chunks';
import type { Database } from '../db/tables';
import type { Invoice } from './csv/layout';
import { itemsOn } from './items';
import { pacer } from './pace';
import type { BilledJob } from './selection';

/** Puts the names of products and technicians to the jobs' bills, one job at a time. */
export async function invoicesFor(
  db: Database,
  companyId: string,
  jobs: BilledJob[],
): Promise<Iterable<Invoice>> {
  const pause = pacer();
  const productIds = new Set<string>();
  for (const { bill } of jobs)
    for (const { product } of bill.lines)
      if (product?.productId && !product.keptName) productIds.add(product.productId);
  const productRows = await inChunks(productIds, async (ids) => {
    await pause();
    return db
      .selectFrom('products')
      .select(['id', 'sku', 'name', 'unit'])
      .where('companyId', '=', companyId)
      .where('id', 'in', ids)
      .execute();
  });
  const products = new Map(productRows.map((product) => [product.id, product]));
  const users = await db
    .selectFrom('users')
    .select(['id', 'fullName'])
    .where('companyId', '=', companyId)
    .execute();
  const technicians = new Map(users.map((user) => [user.id, user.fullName]));

  function* invoices(): Generator<Invoice> {
    for (const { number, completedAt, client, assigneeId, bill } of jobs) {
      yield {
        number,
        date: localDate(completedAt),
        client,
        technician: technicians.get(assigneeId) ?? '',
        vatRate: bill.rates.vatRate,
        items: itemsOn(bill, products),
      };
    }
  }
  return invoices();
}
