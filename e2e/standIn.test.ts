import { beforeEach, expect, test } from 'vitest';
import { startStandIn, type StandIn } from './standIn';

let standIn: StandIn;
beforeEach(async () => {
  standIn = await startStandIn();
  return standIn.close;
});

const ACCOUNT = {
  companyName: 'Sample',
  fullName: 'Sample',
  email: 'admin@example.com',
  password: 'sample password',
};

async function call(path: string) {
  const headers = { 'content-type': 'application/json' };
  const reply = await fetch(standIn.url + path, { method: 'POST', headers, body: JSON.stringify(ACCOUNT) });
  return { status: reply.status, text: await reply.text() };
}

test('a dropped request never reaches the server', async () => {
  standIn.faults.dropRequest({ times: 1 });
  await expect(call('/auth/signup')).rejects.toThrow();
  expect((await call('/auth/login')).status).toBe(401);
});

test("a dropped reply's work is done", async () => {
  standIn.faults.dropReply({ path: '/auth/signup' });
  await expect(call('/auth/signup')).rejects.toThrow();
  expect((await call('/auth/login')).status).toBe(200);
  expect(standIn.faults.met).toBe(1);
});

test('calls are refused until the fault is lifted, and pages are not', async () => {
  standIn.faults.refuse(200, { html: '<p>Top up</p>' });
  expect(await call('/auth/signup')).toEqual({ status: 200, text: '<p>Top up</p>' });
  expect((await call('/app/')).status).toBe(404);
  standIn.faults.lift();
  expect((await call('/auth/login')).status).toBe(401);
});

test('a delayed call is overtaken, and then answered', async () => {
  standIn.faults.delay(1_000, { path: /signup/ });
  const delayed = call('/auth/signup');
  expect((await call('/auth/login')).status).toBe(401);
  expect((await delayed).status).toBe(200);
});
