import { DAY, HOUR, MINUTE } from '@jobcard/domain';
import { beforeEach, expect, test } from 'vitest';
import { ok } from '../testing/caller';
import { hour, startField } from '../testing/field';
import { allItems } from '../testing/office';
import { TEST_PASSWORD } from '../testing/server';

let field, server, admin, technician;
beforeEach(async () => {
  field = await startField();
  ({ server, admin, technician } = field);
});

const phones = (query = '') => allItems(admin, `/phones${query}`);
async function signInAgain() {
  const credentials = { email: technician.user.email, password: TEST_PASSWORD };
  Object.assign(technician, await ok(server.anonymous.post('/auth/login', credentials)));
}

test.each([
  ['pulls', () => technician.get('/sync')],
  ['pushes', () => technician.post('/sync/outbox', { ops: [field.job.start()] })],
  ['pushes nothing', () => technician.post('/sync/outbox', { ops: [] })],
])('a session is a phone once it %s', async (_, sync) => {
  await ok(technician.get('/me'));
  expect(await phones()).toEqual([]);
  await ok(sync());
  expect(await phones()).toEqual([
    {
      id: expect.any(String),
      userId: technician.user.id,
      userName: 'Sample Technician',
      lastHeardAt: hour(0),
      version: null,
      waiting: null,
      failed: null,
      openJobs: 1,
      quiet: false,
    },
  ]);
});

test('a phone keeps its id and each value until it reports another, and a bad report stops no sync', async () => {
  await ok(technician.get('/sync?version=0.2.0&waiting=8&failed=1'));
  const [first] = await phones();
  expect(first).toMatchObject({ version: '0.2.0', waiting: 8, failed: 1 });
  await ok(technician.get('/sync?waiting=0'));
  await server.advance(2 * HOUR);
  await ok(technician.get('/sync?waiting=-1&failed=99999999999&version=%00'));
  expect(await phones()).toEqual([{ ...first, waiting: 0, lastHeardAt: hour(2) }]);
});

test('a phone is quiet after a day, if its user has open jobs or it had work unsent', async () => {
  const [idle, behind] = [
    await server.addUser(admin, 'employee', 'Idle'),
    await server.addUser(admin, 'employee', 'behind'),
  ];
  await Promise.all([technician.get('/sync'), idle.get('/sync?waiting=0'), behind.get('/sync?waiting=3')]);
  await server.advance(DAY);
  expect(await phones('?quiet=true')).toEqual([]);
  await server.advance(MINUTE);
  expect((await phones()).map(({ userName, quiet }) => [userName, quiet])).toEqual([
    ['behind', true],
    ['Idle', false],
    ['Sample Technician', true],
  ]);
  await ok(behind.get('/sync'));
  expect(await phones('?quiet=true')).toEqual(await phones(`?userId=${technician.user.id}`));
});

test("signing a phone out leaves the user's other one, and its work arrives after a new sign-in", async () => {
  await ok(technician.get('/sync'));
  const [kept] = await phones();
  await signInAgain();
  await ok(technician.get('/sync'));
  const lost = (await phones()).find(({ id }) => id !== kept.id);

  expect((await admin.delete(`/phones/${lost.id}`)).status).toBe(204);

  const { refreshToken } = technician;
  const refused = [
    await technician.get('/sync'),
    await server.anonymous.post('/auth/refresh', { refreshToken }),
  ];
  expect(refused.map(({ status }) => status)).toEqual([401, 401]);
  expect(await phones()).toEqual([kept]);
  await signInAgain();
  await field.send(...field.job.wholeCard());
  expect((await field.detail()).status).toBe('completed');
});
