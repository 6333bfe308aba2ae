import { sampleId } from '@jobcard/domain/samples';
import { beforeEach, expect, test } from 'vitest';
import { ok } from '../testing/caller';
import { startField } from '../testing/field';
import { allItems } from '../testing/office';
import { startServer, TEST_PASSWORD } from '../testing/server';

let server, admin;
beforeEach(async () => {
  server = await startServer();
  admin = await server.signUp();
});

const invitation = (fields) => ({
  email: 'tech@example.com',
  fullName: 'Sample Technician',
  role: 'employee',
  ...fields,
});
const redeem = (token) => server.anonymous.post('/auth/password', { token, password: TEST_PASSWORD });

test('an invited user is listed without a password until they use their link', async () => {
  const { user, inviteToken } = await ok(admin.post('/users', invitation({ email: ' Tech@Example.com ' })));
  const listed = async () => (await allItems(admin, '/users')).find(({ id }) => id === user.id);
  expect(user).toEqual({ ...invitation(), id: user.id, companyId: admin.company.id, active: true });
  expect(await listed()).toEqual({ ...user, hasPassword: false, lastSyncAt: null });
  expect((await ok(redeem(inviteToken))).user).toEqual(user);
  expect((await listed()).hasPassword).toBe(true);
});

test('users are paged by name, whatever its case', async () => {
  for (const name of ['zola', 'Bongi', 'anna', 'Bongi']) await server.addUser(admin, 'employee', name);
  expect((await allItems(admin, '/users')).map((user) => user.fullName)).toEqual([
    'anna',
    'Bongi',
    'Bongi',
    'Sample Admin',
    'zola',
  ]);
});

test("an e-mail address that is anyone's on the server is a conflict beside the field", async () => {
  const other = await server.signUp();
  const { status, body } = await admin.post('/users', invitation({ email: other.user.email.toUpperCase() }));
  expect([status, Object.keys(body.error.fields)]).toEqual([409, ['email']]);
});

test('a repeated invitation makes one user, and its link works', async () => {
  const input = invitation({ id: sampleId(1) });
  await ok(admin.post('/users', input));
  const repeat = await ok(admin.post('/users', input));
  expect((await ok(redeem(repeat.inviteToken))).user.id).toBe(sampleId(1));
  expect(await allItems(admin, '/users')).toHaveLength(2);
});

test("another company's user id makes a user of our own, once, and gives no link to theirs", async () => {
  const other = await server.signUp();
  const first = await ok(admin.post('/users', invitation({ id: other.user.id })));
  const repeat = await ok(admin.post('/users', invitation({ id: other.user.id })));
  expect(repeat.user).toEqual(first.user);
  expect((await ok(redeem(repeat.inviteToken))).user).toMatchObject({
    email: 'tech@example.com',
    companyId: admin.company.id,
  });
  expect((await ok(admin.patch(`/users/${first.user.id}`, { role: 'manager' }))).role).toBe('manager');
  expect((await ok(other.get('/me'))).user).toEqual(other.user);
});

test('a deactivated user is refused at once, and their session works again on reactivation', async () => {
  const employee = await server.addUser(admin);
  await ok(admin.patch(`/users/${employee.user.id}`, { active: false }));
  expect((await employee.get('/me')).body.error.code).toBe('user_deactivated');
  expect((await admin.post(`/users/${employee.user.id}/reset-link`)).status).toBe(409);
  await ok(admin.patch(`/users/${employee.user.id}`, { active: true }));
  expect((await employee.get('/me')).status).toBe(200);
});

test.each([{ active: false }, { role: 'manager' }])(
  'the last admin who can sign in cannot be given %j',
  async (patch) => {
    const { inviteToken } = await ok(admin.post('/users', invitation({ role: 'admin' })));
    expect((await admin.patch(`/users/${admin.user.id}`, patch)).status).toBe(409);
    await ok(redeem(inviteToken));
    expect(await ok(admin.patch(`/users/${admin.user.id}`, patch))).toMatchObject(patch);
  },
);

test('two admins who deactivate each other at once leave one', async () => {
  const second = await server.addUser(admin, 'admin');
  const replies = await Promise.all([
    admin.patch(`/users/${second.user.id}`, { active: false }),
    second.patch(`/users/${admin.user.id}`, { active: false }),
  ]);
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
});

test("a reset link ends the user's sessions when it is used, not before", async () => {
  const employee = await server.addUser(admin);
  const { resetToken } = await ok(admin.post(`/users/${employee.user.id}/reset-link`));
  expect((await employee.get('/me')).status).toBe(200);
  await ok(redeem(resetToken));
  expect((await employee.get('/me')).status).toBe(401);
});

test("an invitation's address can be corrected until it is used, which ends the old link", async () => {
  const { user, inviteToken } = await ok(admin.post('/users', invitation({ email: 'tehc@example.com' })));
  const correct = (email) => admin.patch(`/users/${user.id}`, { email });
  expect((await correct(admin.user.email)).body.error.fields).toEqual({ email: expect.any(String) });
  expect((await ok(correct(' Tech@Example.com'))).email).toBe('tech@example.com');
  expect((await redeem(inviteToken)).body.error.code).toBe('bad_link');

  const { resetToken } = await ok(admin.post(`/users/${user.id}/reset-link`));
  await ok(correct('tech@example.com'));
  expect((await ok(redeem(resetToken))).user.email).toBe('tech@example.com');
  expect((await correct('other@example.com')).status).toBe(409);
});

test('an invitation can be withdrawn until it is used, which frees its address', async () => {
  const first = await ok(admin.post('/users', invitation()));
  expect((await admin.delete(`/users/${first.user.id}`)).status).toBe(204);
  expect((await redeem(first.inviteToken)).body.error.code).toBe('bad_link');
  expect(await allItems(admin, '/users')).toHaveLength(1);
  expect((await admin.patch(`/users/${first.user.id}`, { active: true })).status).toBe(404);

  const second = await ok(admin.post('/users', invitation()));
  await ok(redeem(second.inviteToken));
  expect((await admin.delete(`/users/${second.user.id}`)).status).toBe(409);
});

test('an invitation with an open job stays until that is dealt with, and the job keeps their name', async () => {
  const field = await startField(server);
  const { user } = await ok(field.admin.post('/users', invitation({ fullName: 'Sample Invitee' })));
  const job = await field.addJob({ assigneeId: user.id });
  expect((await field.admin.delete(`/users/${user.id}`)).body.error.message).toContain('has 1 open job');
  await ok(field.admin.post(`/jobs/${job.id}/cancel`));
  await ok(field.admin.delete(`/users/${user.id}`));
  expect((await field.detail(job)).assigneeName).toBe('Sample Invitee');
});

test('an invitation that is used and withdrawn at once is one or the other', async () => {
  const { user, inviteToken } = await ok(admin.post('/users', invitation()));
  const replies = await Promise.all([redeem(inviteToken), admin.delete(`/users/${user.id}`)]);
  expect(['200,409', '400,204']).toContain(replies.map(({ status }) => status).join());
});

test('an invitation repeated with another address says what was saved, and leaves its link working', async () => {
  const input = invitation({ id: sampleId(1) });
  const { inviteToken } = await ok(admin.post('/users', input));
  const { status, body } = await admin.post('/users', { ...input, email: 'other@example.com' });
  expect([status, body.error.message]).toEqual([409, expect.stringContaining('(tech@example.com)')]);
  await ok(redeem(inviteToken));
});
