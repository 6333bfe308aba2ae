import { DAY } from '@jobcard/domain';
import { sampleId } from '@jobcard/domain/samples';
import { beforeEach, expect, test } from 'vitest';
import { ok } from '../testing/caller';
import { addClient } from '../testing/office';
import { startServer } from '../testing/server';
import { billingFor, setSubscriptionStatus } from './service';

let server, admin;
beforeEach(async () => {
  server = await startServer();
  admin = await server.signUp();
});

const status = async () => (await ok(admin.get('/billing'))).subscription.subscriptionStatus;
const editStatus = async () => (await admin.post('/stores', { name: 'Van' })).status;
const setStatus = (to) => setSubscriptionStatus(server.app.context, admin.company.id, to);

test('an expired trial blocks edits until a plan is bought, from that day', async () => {
  await server.advance(30 * DAY);
  expect([await status(), await editStatus()]).toEqual(['expired', 402]);
  const paidUntil = '2027-03-05T06:00:00.000Z';
  expect(await ok(admin.post('/billing/purchase', { plan: 'monthly' }))).toEqual({
    subscription: { subscriptionStatus: 'active', trialEndsAt: admin.company.trialEndsAt, paidUntil },
    purchases: [{ id: expect.any(String), plan: 'monthly', at: '2027-02-05T06:00:00.000Z', paidUntil }],
  });
  expect(await editStatus()).toBe(200);
});

test('a repeated purchase buys once, and a second one adds on', async () => {
  await Promise.all(
    [1, 1, 2].map((id) => ok(admin.post('/billing/purchase', { id: sampleId(id), plan: 'yearly' }))),
  );
  const { subscription, purchases } = await ok(admin.get('/billing'));
  expect([subscription.paidUntil, purchases.length]).toEqual(['2029-02-05T06:00:00.000Z', 2]);
});

test('past due only warns', async () => {
  await ok(admin.post('/billing/purchase', { plan: 'monthly' }));
  await server.advance(60 * DAY);
  expect([await status(), await editStatus()]).toEqual(['past_due', 200]);
});

test('once expired, only an account code and whether a user is active can be changed', async () => {
  const client = `/clients/${(await addClient(admin)).id}`;
  const user = `/users/${(await server.addUser(admin)).user.id}`;
  await setStatus('expired');
  expect((await admin.patch(client, { accountCode: 'K1' })).status).toBe(200);
  expect((await admin.patch(client, { accountCode: 'K1', name: 'Renamed' })).status).toBe(402);
  expect((await admin.patch(user, { active: false })).status).toBe(200);
  expect((await admin.patch(user, { active: true, role: 'admin' })).status).toBe(402);
});

test.each(['trial', 'active', 'past_due', 'expired'])(
  "the operator's %s stands, whatever the dates were",
  async (to) => {
    await ok(admin.post('/billing/purchase', { plan: 'monthly' }));
    await server.advance(80 * DAY);
    await setStatus(to);
    await server.advance(29 * DAY);
    expect(await status()).toBe(to);
  },
);

test('a company gets no second trial by asking for one', async () => {
  const billing = billingFor(server.app.context, admin.user);
  expect(await billing.startTrial()).toBe('trial');
  await server.advance(31 * DAY);
  expect([await billing.startTrial(), await billing.restore(), await billing.purchase('monthly')]).toEqual([
    'expired',
    'expired',
    'active',
  ]);
});

test('a purchase that is repeated with another plan says which was bought', async () => {
  const buy = (plan) => admin.post('/billing/purchase', { id: sampleId(1), plan });
  await ok(buy('monthly'));
  expect((await buy('yearly')).body.error.message).toContain('(monthly)');
});
