import { statusAt, type Company } from '@jobcard/domain';
import type { Database } from '../db/tables';

/** The company as every reply shows it, with the status that its subscription has now. */
export async function loadCompany(db: Database, companyId: string, now: number): Promise<Company> {
  const company = await db
    .selectFrom('companies')
    .innerJoin('products as labour', (join) =>
      join
        .onRef('labour.companyId', '=', 'companies.id')
        .onRef('labour.id', '=', 'companies.labourProductId'),
    )
    .select(['companies.id', 'companies.name', 'logoUrl', 'primaryColor', 'secondaryColor', 'vatNumber'])
    .select(['vatRate', 'labour.unitPriceCents as hourlyRateCents', 'createdAt'])
    .select(['subscriptionStatus', 'trialEndsAt', 'paidUntil'])
    .where('companies.id', '=', companyId)
    .executeTakeFirstOrThrow();
  return { ...company, subscriptionStatus: statusAt(company, now) };
}
