import { DAY, HOUR, MINUTE, SECOND } from '@jobcard/domain';
import { describe, expect, test } from 'vitest';
import { normaliseServerUrl } from '../../mobile/services/engine';
import { delayed, loseReply, offline, online, when } from '../sim/ports';
import { opsIn, SERVER_URL } from './support/handset';
import { setScene } from './support/scene';

const sessionOf = (handset) => handset.phone.view().session;

test('capture goes on after both tokens expire, and all of it arrives once the same user signs in', async () => {
  const { handset, jobId, office, api, skip, drains, stockUsed } = await setScene();
  await api.post('/billing/purchase', { plan: 'yearly' });
  await handset.syncNow();
  handset.device.route = offline;
  await skip(100 * DAY);
  await handset.launch();
  await handset.doJob(jobId);

  handset.device.route = online;
  await handset.syncNow();
  expect(sessionOf(handset)).toMatchObject({
    phase: 'signed_out',
    reason: 'session_ended',
    unsent: [{ changes: 8 }],
  });
  await handset.signIn(office.technician);
  await drains();
  expect(await stockUsed()).toBe(2);
});

test('a refresh whose reply was lost can be asked for again hours later', async () => {
  const { handset, jobId, skip, drains } = await setScene();
  handset.device.route = when('/auth/refresh', loseReply);
  await skip(2 * HOUR);
  await handset.doJob(jobId);
  await handset.syncNow();
  await skip(9 * HOUR);
  await handset.launch();
  await drains();
  expect(handset.requestsTo('/auth/refresh').length).toBeGreaterThan(1);
});

test('an expired token is renewed before a long backlog goes, so that no batch goes twice', async () => {
  const { handset, jobId, skip, drains } = await setScene();
  handset.device.route = offline;
  await handset.capture.startJob(jobId);
  for (let line = 0; line < 700; line++) await handset.addProduct(jobId, 1);
  await skip(2 * HOUR);
  await drains();
  const batches = handset.requestsTo('/sync/outbox').map((request) => opsIn(request).length);
  expect(batches.reduce((sum, size) => sum + size)).toBe(701);
  expect(handset.card(jobId).jobProducts).toHaveLength(700);
});

describe('secure storage', () => {
  async function withWorkWaiting() {
    const scene = await setScene();
    scene.handset.device.route = offline;
    await scene.handset.doJob(scene.jobId);
    scene.handset.device.kill();
    scene.handset.device.route = online;
    return scene;
  }

  test('that is locked makes sync wait, and it resumes by itself', async () => {
    const { handset, clock, drains, stockUsed } = await withWorkWaiting();
    handset.device.secrets.locked = true;
    await handset.launch();
    await clock.advance(10 * MINUTE);
    expect(handset.sync).toMatchObject({ waiting: 8, problem: { kind: 'phone' } });
    handset.device.secrets.locked = false;
    await drains();
    expect(await stockUsed()).toBe(2);
  });

  test('that is empty asks for sign-in, and leaves the outbox untouched', async () => {
    const { handset, office, drains, stockUsed } = await withWorkWaiting();
    handset.device.secrets.value = null;
    await handset.launch();
    expect(sessionOf(handset)).toMatchObject({ phase: 'signed_out', unsent: [{ changes: 8 }] });
    await handset.signIn(office.technician);
    await drains();
    expect(await stockUsed()).toBe(2);
  });

  test('that is locked at sign-out does not keep the user signed in', async () => {
    const { handset } = await setScene();
    handset.device.secrets.locked = true;
    await handset.phone.signOut();
    handset.device.secrets.locked = false;
    await handset.launch();
    expect(sessionOf(handset).phase).toBe('signed_out');
  });
});

test('on a shared phone B sees and sends none of A’s work, and it arrives as A’s', async () => {
  const { handset, jobId, clock, office, addJob, drains } = await setScene();
  const b = await office.addUser({ fullName: 'Second Sample Technician' });
  const jobOfB = await addJob({ assigneeId: b.id });
  handset.device.route = delayed(clock, 5 * SECOND, 0, offline);
  await handset.doJob(jobId);
  await clock.advance(3 * SECOND);
  expect(handset.sync.running).toBe(true);
  await handset.phone.signOut();
  expect(sessionOf(handset)).toMatchObject({ phase: 'signed_out', unsent: [{ changes: 8 }] });
  expect(handset.phone.view().jobs).toEqual([]);

  handset.device.route = online;
  await handset.signIn(b);
  await handset.launch();
  await drains();
  expect(handset.phone.view().jobs.map(({ id }) => id)).toEqual([jobOfB]);
  expect(handset.delivered.flatMap(opsIn)).toEqual([]);
  await expect(handset.capture.saveNotes(jobId, 'Not mine')).rejects.toThrow(/no longer assigned/);

  await handset.phone.signOut();
  await handset.signIn(office.technician);
  await drains();
  expect(await office.job(jobId)).toMatchObject({
    status: 'completed',
    timeEntries: [{ userId: office.technician.id }],
    photos: [{ remoteKey: expect.any(String) }],
  });
});

test('a deactivated user’s work is kept, and arrives after they are reactivated', async () => {
  const { handset, jobId, office, api, drains, stockUsed } = await setScene();
  await handset.doJob(jobId);
  await api.patch(`/users/${office.technician.id}`, { active: false });
  await handset.syncNow();
  await handset.launch();
  expect(sessionOf(handset)).toMatchObject({
    phase: 'signed_out',
    reason: 'deactivated',
    unsent: [{ changes: 8 }],
  });
  await expect(handset.signIn(office.technician)).rejects.toThrow(/deactivated/);

  await api.patch(`/users/${office.technician.id}`, { active: true });
  await handset.signIn(office.technician);
  await drains();
  expect(await stockUsed()).toBe(2);
});

test('signing in says what is wrong, beside the field where one is at fault', async () => {
  const { handset, office } = await setScene();
  const signIn = (typed) => handset.phone.signIn({ serverUrl: SERVER_URL, ...office.technician, ...typed });
  await expect(signIn({ email: ' ' })).rejects.toMatchObject({ field: 'email' });
  await expect(signIn({ email: '', password: '' })).rejects.toMatchObject({
    field: 'email',
    message: /e-mail/,
  });
  await expect(signIn({ serverUrl: 'ftp://x' })).rejects.toMatchObject({ field: 'serverUrl' });
  await expect(signIn({ password: 'not-the-password' })).rejects.toThrow(/password/);
  handset.device.route = offline;
  await expect(signIn({})).rejects.toThrow(/needs a connection/);
});

test.each([
  ['jobs.example.co.za', 'https://jobs.example.co.za'],
  [' HTTPS://Jobs.Example.co.za:443/office/ ', 'https://jobs.example.co.za'],
  ['http://127.0.0.1:3000/app/', 'http://127.0.0.1:3000'],
  ['http://[::1]:3000', 'http://[::1]:3000'],
])('the address %j is %s', (typed, origin) => {
  expect(normaliseServerUrl(typed)).toBe(origin);
});
