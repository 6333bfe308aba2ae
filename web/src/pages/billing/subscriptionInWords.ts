import {
  countOf,
  DAY,
  formatDay,
  GRACE_DAYS,
  localDate,
  toTimestamp,
  TRIAL_DAYS,
  trialDaysLeft,
  type Subscription,
  type Timestamp,
} from '@jobcard/domain';

export const dayOf = (at: Timestamp): string => formatDay(localDate(at));

/** A browser whose clock is a little slow would otherwise start the trial at 31 days. */
export const trialLeft = (subscription: Subscription, now: number): string =>
  `${countOf(Math.min(TRIAL_DAYS, trialDaysLeft(subscription, now)), 'day')} left`;

export function subscriptionInWords(subscription: Subscription, now: number): string {
  const { subscriptionStatus, trialEndsAt, paidUntil } = subscription;
  switch (subscriptionStatus) {
    case 'trial':
      return `Your free trial has ${trialLeft(subscription, now)}, and ends on ${dayOf(trialEndsAt)}.`;
    case 'active':
      return paidUntil
        ? `Your subscription is paid until ${dayOf(paidUntil)}.`
        : 'Your subscription is active.';
    case 'past_due': {
      const blockedAt = paidUntil && toTimestamp(Date.parse(paidUntil) + GRACE_DAYS * DAY);
      return `Your subscription is past due. Renew it ${blockedAt ? `before ${dayOf(blockedAt)}` : 'soon'} to keep making changes.`;
    }
    case 'expired':
      return 'Your trial or subscription has ended, so changes are blocked. You can still read and export, and phones still send their work.';
  }
}
