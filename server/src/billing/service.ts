import {
  afterPurchase,
  newTrial,
  type BillingService,
  type Plan,
  type Subscription,
  type SubscriptionStatus,
  type Timestamp,
  type User,
} from '@jobcard/domain';
import { loadCompany } from '../accounts/company';
import type { Database } from '../db/tables';
import { writeCompany, type CompanyWrite } from '../db/write';
import type { Context } from '../http/context';
import { refuseChangedRepeat } from '../repeatedCreates';

const PURCHASES_LISTED = 200;

type BillingContext = Pick<Context, 'db' | 'now' | 'newId'>;

export interface Billing {
  subscription: Subscription;
  /** Newest first. */
  purchases: { id: string; plan: Plan; at: Timestamp; paidUntil: Timestamp }[];
}

async function loadSubscription(db: Database, companyId: string, now: number): Promise<Subscription> {
  const { subscriptionStatus, trialEndsAt, paidUntil } = await loadCompany(db, companyId, now);
  return { subscriptionStatus, trialEndsAt, paidUntil };
}

async function saveSubscription(
  { db, companyId }: CompanyWrite,
  fields: Partial<Subscription>,
): Promise<void> {
  await db.updateTable('companies').set(fields).where('id', '=', companyId).execute();
}

export async function loadBilling({ db, now }: BillingContext, companyId: string): Promise<Billing> {
  const purchases = await db
    .selectFrom('purchases')
    .select(['id', 'plan', 'at', 'paidUntil'])
    .where('companyId', '=', companyId)
    .orderBy('at', 'desc')
    .orderBy('paidUntil', 'desc')
    .limit(PURCHASES_LISTED)
    .execute();
  return { subscription: await loadSubscription(db, companyId, now()), purchases };
}

async function recordPurchase(
  write: CompanyWrite,
  purchase: { id: string; userId: string; plan: Plan },
): Promise<void> {
  const { db, companyId, now, at } = write;
  const asked = { id: purchase.id, plan: purchase.plan };
  const earlier = await db
    .selectFrom('purchases')
    .select('plan')
    .where((row) => row.and({ companyId, id: asked.id }))
    .executeTakeFirst();
  await refuseChangedRepeat(write, 'purchase', asked, () => earlier?.plan);
  if (earlier) return;
  const extended = afterPurchase(await loadSubscription(db, companyId, now), purchase.plan, now);
  await db
    .insertInto('purchases')
    .values({ companyId, ...purchase, at, paidUntil: extended.paidUntil })
    .execute();
  await saveSubscription(write, extended);
}

/** A company's subscription, with no payment vendor. A purchase that repeats `purchaseId` buys nothing more. */
export function billingFor(
  context: BillingContext,
  buyer: Pick<User, 'id' | 'companyId'>,
  purchaseId?: string,
): BillingService {
  const getStatus = async (): Promise<SubscriptionStatus> =>
    (await loadSubscription(context.db, buyer.companyId, context.now())).subscriptionStatus;
  return {
    getStatus,
    // A company's one trial starts at sign-up, and the server's record is the one that others restore from.
    startTrial: getStatus,
    restore: getStatus,
    async purchase(plan) {
      const purchase = { id: purchaseId ?? context.newId(), userId: buyer.id, plan };
      await writeCompany(context, buyer.companyId, (write) => recordPurchase(write, purchase));
      return getStatus();
    },
  };
}

/** The operator's override. It stands until the next purchase, except `trial`, which starts a new 30 days. */
export function setSubscriptionStatus(
  context: BillingContext,
  companyId: string,
  status: SubscriptionStatus,
): Promise<void> {
  return writeCompany(context, companyId, (write) =>
    saveSubscription(
      write,
      status === 'trial' ? newTrial(write.now) : { subscriptionStatus: status, paidUntil: null },
    ),
  );
}
