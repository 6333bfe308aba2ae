import { expect, test } from 'vitest';
import { DAY } from './dates';
import { afterPurchase, newTrial, statusAt, trialDaysLeft } from './subscription';

const start = Date.parse('2027-01-01T08:00:00.000Z');
const trial = newTrial(start);

test('a trial lasts 30 days and then expires by itself', () => {
  expect(statusAt(trial, start + 30 * DAY - 1)).toBe('trial');
  expect(statusAt(trial, start + 30 * DAY)).toBe('expired');
  expect([0, 29.5, 45].map((days) => trialDaysLeft(trial, start + days * DAY))).toEqual([30, 1, 0]);
});

test('paying during the trial keeps its days, and a month from 31 January ends with February', () => {
  expect(afterPurchase(trial, 'monthly', start)).toMatchObject({
    subscriptionStatus: 'active',
    paidUntil: '2027-02-28T08:00:00.000Z',
  });
});

test('renewing early adds to what is left, and renewing after expiry starts from today', () => {
  const paid = afterPurchase(trial, 'yearly', start);
  expect(afterPurchase(paid, 'yearly', start).paidUntil).toBe('2029-01-31T08:00:00.000Z');
  expect(afterPurchase(paid, 'monthly', Date.parse('2028-06-10T00:00:00.000Z')).paidUntil).toBe(
    '2028-07-10T00:00:00.000Z',
  );
});

test('a lapsed subscription is past due for a week, then expired', () => {
  const paid = afterPurchase(trial, 'monthly', start);
  const end = Date.parse(paid.paidUntil);
  const statuses = [-1, 0, 7 * DAY - 1, 7 * DAY].map((offset) => statusAt(paid, end + offset));
  expect(statuses).toEqual(['active', 'past_due', 'past_due', 'expired']);
});

test.each(['active', 'past_due', 'expired'])(
  '%s with no end date stays as it was set',
  (subscriptionStatus) => {
    expect(statusAt({ ...trial, subscriptionStatus }, start + 900 * DAY)).toBe(subscriptionStatus);
  },
);
