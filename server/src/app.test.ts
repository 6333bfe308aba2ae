import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { guardRoutes } from './accounts/guard';
import { startServer } from './testing/server';

test('health needs no sign-in', async () => {
  expect((await (await startServer()).anonymous.get('/health')).status).toBe(200);
});

test.each([
  ['an unknown route', '/nowhere', 404],
  ['a path that cannot be decoded', '/jobs/%E0%A4%A', 400],
  ['a call with no token', '/sync', 401],
])('%s is answered in the error format', async (_what, path, status) => {
  const reply = await (await startServer()).anonymous.get(path);
  expect(reply).toMatchObject({
    status,
    body: { error: { code: expect.any(String), message: expect.any(String) } },
  });
});

test('browsers are sent to HTTPS only where there is TLS', async () => {
  const plain = (await (await startServer()).anonymous.get('/me')).headers;
  expect(plain['content-security-policy']).not.toContain('upgrade-insecure-requests');
  expect(plain).not.toHaveProperty('strict-transport-security');
  const proxied = (await (await startServer({ trustProxy: true })).anonymous.get('/me')).headers;
  expect(proxied).toHaveProperty('strict-transport-security');
});

test('a route that declares no access stops the server from starting', () => {
  const api = Fastify();
  guardRoutes(api);
  expect(() => api.get('/forgotten', () => 'open')).toThrow('GET /forgotten must declare config.access.');
});
