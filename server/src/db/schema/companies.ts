import type { Plan, SubscriptionStatus, Timestamp } from '@jobcard/domain';
import type { Generated } from 'kysely';
import { required, type ClockReading, type JsonText, type SchemaKit } from './parts';

export interface CompanyTables {
  /** One row. */
  installation: {
    id: 1;
    /** Never changes, whatever the server's address and however often it is restored. */
    installationId: string;
    /** Changes with each restore. */
    epoch: string;
    restoredAt: Timestamp | null;
    /** The earlier epochs that this database accounts for; see `backup/lineage.ts`. */
    lineage: JsonText;
  };
  companies: {
    id: string;
    name: string;
    logoUrl: string | null;
    /** The logo's key in the media store. */
    logoKey: string | null;
    primaryColor: string;
    secondaryColor: string;
    vatNumber: string | null;
    vatRate: number;
    /** The product whose price is the hourly rate. */
    labourProductId: string;
    subscriptionStatus: SubscriptionStatus;
    trialEndsAt: Timestamp;
    paidUntil: Timestamp | null;
    createdAt: Timestamp;
    changeClock: ClockReading;
    lastJobNumber: number;
    /** An edited form's version is above this. A restore raises it, so that no lost version's number is used again. */
    versionFloor: Generated<number>;
  };
  purchases: {
    companyId: string;
    id: string;
    userId: string;
    plan: Plan;
    at: Timestamp;
    paidUntil: Timestamp;
  };
}

export async function createCompanyTables({ db, text, companyTable }: SchemaKit): Promise<void> {
  await db.schema
    .createTable('installation')
    .addColumn('id', 'integer', (column) => column.primaryKey())
    .addColumn('epoch', text, required)
    .execute();

  await db.schema
    .createTable('companies')
    .addColumn('id', text, (column) => column.notNull().primaryKey())
    .addColumn('name', text, required)
    .addColumn('logoUrl', text)
    .addColumn('logoKey', text)
    .addColumn('primaryColor', text, required)
    .addColumn('secondaryColor', text, required)
    .addColumn('vatNumber', text)
    .addColumn('vatRate', 'double precision', required)
    .addColumn('labourProductId', text, required)
    .addColumn('subscriptionStatus', text, required)
    .addColumn('trialEndsAt', text, required)
    .addColumn('paidUntil', text)
    .addColumn('createdAt', text, required)
    .addColumn('changeClock', 'bigint', required)
    .addColumn('lastJobNumber', 'integer', required)
    .execute();

  await companyTable('purchases')
    .addColumn('id', text, required)
    .addColumn('userId', text, required)
    .addColumn('plan', text, required)
    .addColumn('at', text, required)
    .addColumn('paidUntil', text, required)
    .addPrimaryKeyConstraint('purchasesKey', ['companyId', 'id'])
    .execute();
}
