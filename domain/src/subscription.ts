import { DAY, toTimestamp } from './dates';
import type { Subscription, SubscriptionStatus, Timestamp } from './records';

export const TRIAL_DAYS = 30;
/** How long a lapsed subscription is only past due. */
export const GRACE_DAYS = 7;

export const PLANS = ['monthly', 'yearly'] as const;
export type Plan = (typeof PLANS)[number];

export interface BillingService {
  getStatus(): Promise<SubscriptionStatus>;
  startTrial(): Promise<SubscriptionStatus>;
  purchase(plan: Plan): Promise<SubscriptionStatus>;
  restore(): Promise<SubscriptionStatus>;
}

/** The status now, which runs out by date even where nobody has stored a new one. */
export function statusAt(subscription: Subscription, now: number): SubscriptionStatus {
  const { subscriptionStatus, trialEndsAt, paidUntil } = subscription;
  if (subscriptionStatus === 'trial') return now < Date.parse(trialEndsAt) ? 'trial' : 'expired';
  if (subscriptionStatus === 'expired' || paidUntil === null) return subscriptionStatus;
  const overdue = now - Date.parse(paidUntil);
  if (overdue < 0) return subscriptionStatus;
  return overdue < GRACE_DAYS * DAY ? 'past_due' : 'expired';
}

export const newTrial = (now: number): Subscription => ({
  subscriptionStatus: 'trial',
  trialEndsAt: toTimestamp(now + TRIAL_DAYS * DAY),
  paidUntil: null,
});

export const trialDaysLeft = (subscription: Subscription, now: number): number =>
  Math.max(0, Math.ceil((Date.parse(subscription.trialEndsAt) - now) / DAY));

function addMonths(time: number, months: number): Timestamp {
  const date = new Date(time);
  const day = date.getUTCDate();
  date.setUTCMonth(date.getUTCMonth() + months);
  // 31 January plus a month is the end of February, not 3 March.
  if (date.getUTCDate() !== day) date.setUTCDate(0);
  return date.toISOString();
}

/** Adds a plan to the time that is still left, so paying early loses nothing. */
export function afterPurchase(
  subscription: Subscription,
  plan: Plan,
  now: number,
): Subscription & { paidUntil: Timestamp } {
  const status = statusAt(subscription, now);
  const end = status === 'trial' ? subscription.trialEndsAt : subscription.paidUntil;
  const from = end === null || status === 'expired' ? now : Math.max(now, Date.parse(end));
  return {
    subscriptionStatus: 'active',
    trialEndsAt: subscription.trialEndsAt,
    paidUntil: addMonths(from, plan === 'yearly' ? 12 : 1),
  };
}
