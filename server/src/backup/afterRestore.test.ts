import { DAY, HOUR, toTimestamp } from '@jobcard/domain';
import { sampleTemplate } from '@jobcard/domain/samples';
import { beforeEach, describe, expect, it } from 'vitest';
import { ok } from '../testing/caller';
import { pullPage } from '../testing/field';
import { startRestorableField } from '../testing/restores';
import { TEST_PASSWORD, TEST_START } from '../testing/server';

let field, server, admin, technician;
beforeEach(async () => {
  field = await startRestorableField();
  ({ server, admin, technician } = field);
});

const signIn = ({ user }, password = TEST_PASSWORD) =>
  server.anonymous.post('/auth/login', { email: user.email, password });
const redeem = (token, password = TEST_PASSWORD) =>
  server.anonymous.post('/auth/password', { token, password });
const resetToken = async ({ user }) => (await ok(admin.post(`/users/${user.id}/reset-link`))).resetToken;
const invite = (email) => ok(admin.post('/users', { email, fullName: 'Sample Invitee', role: 'employee' }));

it.each([
  ['an hour old', HOUR, undefined, 'JC-01041'],
  ['from a clock that was ahead', -DAY, undefined, 'JC-01041'],
  ['two and a half days old', 2.5 * DAY, undefined, 'JC-03041'],
  ['followed by a few jobs', HOUR, 45, 'JC-01041'],
  ['followed by more jobs than the gap', HOUR, 7_000, 'JC-07001'],
])('starts a new epoch, and skips the job numbers lost with a backup %s', async (_, age, lastGiven, next) => {
  const setLast = (lastJobNumber) => server.db.updateTable('companies').set({ lastJobNumber }).execute();
  await setLast(40);
  const [{ epoch }, backup] = [await pullPage(technician), field.copy()];
  if (lastGiven) await setLast(lastGiven);

  await field.restore({ ...backup, takenAt: toTimestamp(TEST_START + HOUR - age) });

  expect((await pullPage(technician)).epoch).not.toBe(epoch);
  expect((await ok(technician.get('/me'))).installationId).toBe(technician.installationId);
  expect((await field.detail(await field.addJob())).number).toBe(next);
});

it('gives no form a version number that a phone may have answered', async () => {
  const form = { name: 'Sample form', fields: sampleTemplate().fields };
  const { id } = await ok(admin.post('/templates', form));
  const backup = field.copy();
  expect((await ok(admin.put(`/templates/${id}`, form))).version).toBe(2);
  await field.restore(backup);
  expect((await ok(admin.put(`/templates/${id}`, form))).version).toBe(102);
});

describe('with the replaced database', () => {
  it('keeps deactivations, roles and passwords, and asks nobody to check', async () => {
    const manager = await server.addUser(admin, 'manager');
    const token = await resetToken(manager);
    const backup = field.copy();
    await ok(admin.patch(`/users/${technician.user.id}`, { active: false }));
    await ok(admin.patch(`/users/${manager.user.id}`, { role: 'employee' }));
    await ok(redeem(token, 'a newer password'));

    expect(await field.restore(backup)).toEqual({ accountedFor: true, carriedJobs: 0 });

    expect((await signIn(technician)).body.error.code).toBe('user_deactivated');
    expect((await manager.get('/sync')).status).toBe(401);
    expect((await signIn(manager)).status).toBe(401);
    expect((await ok(signIn(manager, 'a newer password'))).user.role).toBe('employee');
    expect((await redeem(token)).body.error.code).toBe('bad_link');
    expect(await ok(admin.get('/me'))).not.toHaveProperty('checkUsersSince');
  });

  it('keeps a phone out that an admin signed out, through a second restore too', async () => {
    await pullPage(technician);
    const backup = field.copy();
    await ok(admin.delete(`/phones/${(await ok(admin.get('/phones'))).items[0].id}`));
    for (let round = 0; round < 2; round++) {
      expect((await field.restore(backup)).accountedFor).toBe(true);
      expect((await technician.get('/sync')).status).toBe(401);
      expect((await ok(admin.get('/phones'))).items).toEqual([]);
    }
  });

  it('keeps a user who joined since, at an address that a withdrawn invitation had', async () => {
    const mistaken = await invite('new@example.com');
    const backup = field.copy();
    await ok(admin.delete(`/users/${mistaken.user.id}`));
    const joined = await ok(redeem((await invite('new@example.com')).inviteToken));

    await field.restore(backup);

    expect((await ok(signIn(joined))).user).toEqual(joined.user);
    expect((await redeem(mistaken.inviteToken)).status).toBe(400);
  });

  it('keeps a plan that was paid for, and a company that signed up since', async () => {
    const backup = field.copy();
    await ok(admin.post('/billing/purchase', { plan: 'yearly' }));
    const billing = await ok(admin.get('/billing'));
    const newcomer = await server.signUp('Sample Newcomer');
    const client = await ok(newcomer.post('/clients', { name: 'Sample Client', address: '1 Sample Street' }));

    await field.restore(backup);

    expect(await ok(admin.get('/billing'))).toEqual(billing);
    expect((await ok(newcomer.get('/clients'))).items).toEqual([client]);
  });
});

describe.each([
  ['with the disk lost', async () => null],
  ["over another installation's database", async () => (await startRestorableField()).copy()],
  ['over a copy that is older than the backup', async () => field.copy()],
])('%s', (_, makeReplaced) => {
  let restore;
  beforeEach(async () => {
    const replaced = await makeReplaced();
    await field.addJob();
    restore = async () => expect((await field.restore(field.copy(), replaced)).accountedFor).toBe(false);
  });

  it("lets the backup's sessions only sync, and ends its links", async () => {
    const token = await resetToken(technician);
    await restore();

    expect(await field.send(field.job.start())).toEqual(['applied']);
    expect((await admin.get('/sync')).status).toBe(200);
    for (const refused of [admin.get('/jobs'), admin.post('/users/checked')])
      expect((await refused).status).toBe(401);
    expect((await redeem(token)).body.error.code).toBe('bad_link');
    Object.assign(admin, await ok(signIn(admin)));
    expect((await admin.get('/jobs')).status).toBe(200);
  });

  it('asks each admin to check who is active, until they have', async () => {
    const [second, manager] = [await server.addUser(admin, 'admin'), await server.addUser(admin, 'manager')];
    await restore();

    Object.assign(admin, await ok(signIn(admin)));
    expect((await ok(admin.get('/me'))).checkUsersSince).toBe(toTimestamp(TEST_START));
    await ok(admin.post('/users/checked'));
    const asked = [];
    for (const user of [admin, second, manager]) asked.push('checkUsersSince' in (await ok(signIn(user))));
    expect(asked).toEqual([false, true, false]);
  });
});

it('does not trust an older copy that has been served since the backup was made', async () => {
  const older = field.copy();
  await field.addJob();
  const backup = field.copy();
  await field.serve(older);
  await server.advance(DAY);
  await field.addJob();
  expect((await field.restore(backup)).accountedFor).toBe(false);
});

it('takes no old password from a standby that was restored from an earlier backup', async () => {
  const earlier = field.copy();
  await server.advance(DAY);
  await ok(redeem(await resetToken(technician), 'a newer password'));
  const backup = field.copy();
  await field.restore(earlier, null);

  expect((await field.restore(backup)).accountedFor).toBe(false);

  expect((await signIn(technician)).status).toBe(401);
  expect((await signIn(technician, 'a newer password')).status).toBe(200);
});
