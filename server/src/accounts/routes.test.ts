import { DAY, HOUR, MINUTE } from '@jobcard/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { callerFor, ok } from '../testing/caller';
import { startServer, TEST_PASSWORD, type TestServer, type TestUser } from '../testing/server';

let server: TestServer;
let admin: TestUser;
beforeEach(async () => {
  server = await startServer();
  admin = await server.signUp();
});

const post = (path: string, body: object) => server.anonymous.post(`/auth/${path}`, body);
const signUp = (email: string, password = TEST_PASSWORD) =>
  post('signup', { companyName: 'Sample', fullName: 'Sample', email, password });
const logIn = (password = TEST_PASSWORD, email = admin.user.email, remoteAddress = '127.0.0.1') =>
  server.app.inject({ method: 'POST', url: '/auth/login', payload: { email, password }, remoteAddress });
const refresh = ({ refreshToken }: { refreshToken: string }) => post('refresh', { refreshToken });
const me = ({ accessToken }: { accessToken: string }) => callerFor(server.app, () => accessToken).get('/me');

describe('signing up', () => {
  test('makes a company on a 30-day trial, with its admin and one store', async () => {
    expect(await ok(admin.get('/me'))).toMatchObject({
      user: { role: 'admin', active: true },
      company: { subscriptionStatus: 'trial', trialEndsAt: '2027-02-05T06:00:00.000Z', vatRate: 0.15 },
    });
    expect((await ok(admin.get('/stores'))).items).toHaveLength(1);
  });

  test('with a taken address in any letter case is refused, and leaves no company behind', async () => {
    const reply = await signUp(` ${admin.user.email.toUpperCase()} `);
    expect(reply).toMatchObject({ status: 409, body: { error: { fields: { email: expect.any(String) } } } });
    expect(await server.db.selectFrom('companies').select('id').execute()).toHaveLength(1);
  });

  test('names each field that is wrong', async () => {
    expect(Object.keys((await signUp('nobody', 'short')).body.error.fields).sort()).toEqual([
      'email',
      'password',
    ]);
  });

  test('is limited to 20 an hour from one address, even when they come at once', async () => {
    const replies = await Promise.all(
      Array.from({ length: 25 }, (_, count) => signUp(`new${count}@example.com`)),
    );
    expect(replies.filter((reply) => reply.status === 200)).toHaveLength(19);
    expect(replies.filter((reply) => reply.status === 429)).toHaveLength(6);
    await server.advance(HOUR);
    expect((await signUp('late@example.com')).status).toBe(200);
  });

  test('stores an Argon2id hash, and no password or token', async () => {
    const tables = ['users', 'sessions', 'accessTokens'] as const;
    const stored = JSON.stringify(
      await Promise.all(tables.map((table) => server.db.selectFrom(table).selectAll().execute())),
    );
    expect(stored).toContain('$argon2id$');
    for (const secret of [TEST_PASSWORD, admin.accessToken, admin.refreshToken])
      expect(stored).not.toContain(secret);
  });
});

describe('signing in', () => {
  test('takes the address and an accented password however they were typed', async () => {
    await ok(signUp('zoe@example.com', 'môre sonskyn'.normalize('NFC')));
    expect((await logIn('môre sonskyn'.normalize('NFD'), ' Zoe@Example.com ')).statusCode).toBe(200);
  });

  test('answers a wrong password and an unknown address alike', async () => {
    const [wrong, unknown] = [await logIn('wrong'), await logIn('wrong', 'nobody@example.com')];
    expect([wrong.statusCode, wrong.body]).toEqual([401, unknown.body]);
  });

  test('refuses a large body unread, and names the limit', async () => {
    const { status, body } = await post('login', { email: 'a'.repeat(20_000) });
    expect([status, body.error.message]).toEqual([413, expect.stringContaining('16 kB')]);
  });

  test('pauses after ten failures, but not for a colleague or from another address', async () => {
    const colleague = await server.addUser(admin);
    for (let count = 0; count < 10; count++) expect((await logIn('wrong')).statusCode).toBe(401);
    expect((await logIn()).json().error.message).toBe('Too many attempts. Try again in 15 minutes.');
    expect((await logIn(TEST_PASSWORD, colleague.user.email)).statusCode).toBe(200);
    expect((await logIn(TEST_PASSWORD, admin.user.email, '127.0.0.2')).statusCode).toBe(200);
    await server.advance(15 * MINUTE);
    expect((await logIn()).statusCode).toBe(200);
  });

  test('pauses an account that many addresses have failed on', async () => {
    for (let count = 1; count <= 50; count++) await logIn('wrong', admin.user.email, `127.0.1.${count}`);
    expect((await logIn()).statusCode).toBe(429);
  });
});

describe('a session', () => {
  test('needs a refresh after an hour, which can be asked for again if its reply is lost', async () => {
    server.clock.now += HOUR;
    expect(await me(admin)).toMatchObject({ status: 401, body: { error: { code: 'signed_out' } } });
    await ok(refresh(admin));
    server.clock.now += 5 * HOUR;
    expect((await me(await ok(refresh(admin)))).status).toBe(200);
  });

  test('lasts 90 days from its last use', async () => {
    for (const [days, status] of [
      [89, 200],
      [89, 200],
      [90, 401],
    ]) {
      server.clock.now += days * DAY;
      expect((await refresh(admin)).status).toBe(status);
    }
  });

  test("ends on sign-out, and leaves the user's others", async () => {
    const other = (await logIn()).json();
    expect((await post('logout', { refreshToken: admin.refreshToken })).status).toBe(204);
    const replies = await Promise.all([me(admin), refresh(admin), me(other)]);
    expect(replies.map((reply) => reply.status)).toEqual([401, 401, 200]);
  });

  test('is refused while its user is deactivated, and works again after', async () => {
    const technician = await server.addUser(admin);
    const setActive = (active: boolean) => ok(admin.patch(`/users/${technician.user.id}`, { active }));
    const login = { email: technician.user.email, password: TEST_PASSWORD };
    await setActive(false);
    for (const reply of [
      await technician.get('/sync'),
      await refresh(technician),
      await post('login', login),
    ]) {
      expect(reply).toMatchObject({ status: 403, body: { error: { code: 'user_deactivated' } } });
    }
    await setActive(true);
    expect((await technician.get('/sync')).status).toBe(200);
  });
});

describe('a link', () => {
  const newLink = async () => (await ok(admin.post(`/users/${admin.user.id}/reset-link`))).resetToken;
  const use = (token: string) => post('password', { token, password: 'a new password' });

  test("sets a password once, and ends the user's sessions", async () => {
    const token = await newLink();
    const replies = await Promise.all([use(token), use(token)]);
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 400]);
    expect([(await me(admin)).status, (await refresh(admin)).status]).toEqual([401, 401]);
    expect([(await logIn()).statusCode, (await logIn('a new password')).statusCode]).toEqual([401, 200]);
  });

  test('lifts a lock-out, whichever addresses the wrong passwords came from', async () => {
    for (let count = 0; count < 50; count++)
      await logIn('wrong', admin.user.email, `127.0.0.${1 + (count % 5)}`);
    expect(await logIn()).toMatchObject({ statusCode: 429, headers: { 'retry-after': '900' } });
    await ok(use(await newLink()));
    expect((await logIn('a new password', admin.user.email, '127.0.0.3')).statusCode).toBe(200);
  });

  test('stops working when a newer one is made, and after a week', async () => {
    const [older, newer] = [await newLink(), await newLink()];
    expect((await use(older)).body.error.code).toBe('bad_link');
    server.clock.now += 7 * DAY;
    expect((await use(newer)).body.error.code).toBe('bad_link');
  });
});
