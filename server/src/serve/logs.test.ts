import { expect, it } from 'vitest';
import { startServer } from '../testing/server';
import { logOptions } from './logs';

async function logged() {
  const lines = [];
  const server = await startServer(logOptions('debug', { write: (line) => lines.push(line) }));
  return { ...server, lines };
}

it('logs a request as one line with its route and none of its address', async () => {
  const { app, lines } = await logged();
  app.get('/things/:key', () => 'found');
  await app.inject('/things/private-key?q=private-search');
  await app.inject('/private-path?q=private-search');
  expect(lines.map((line) => JSON.parse(line))).toMatchObject([
    { level: 'info', method: 'GET', route: '/things/:key', status: 200 },
    { level: 'info', method: 'GET', status: 404 },
  ]);
  expect(lines.join()).not.toContain('private');
});

it("logs where a fault happened, without the user's value that it quotes or carries", async () => {
  const { app, lines } = await logged();
  const fault = () =>
    Object.assign(new Error('invalid input syntax for type integer: "private\n"value"'), {
      code: '22P02',
      detail: 'Key (email)=(private@example.com) already exists.',
    });
  app.get('/thrown', () => Promise.reject(fault()));
  app.get('/logged', (request) => (request.log.error({ err: fault() }), 'done'));
  await app.inject('/thrown');
  await app.inject('/logged');

  const faults = lines.map((line) => JSON.parse(line)).filter(({ level }) => level === 'error');
  const described = {
    code: '22P02',
    message: 'invalid input syntax for type integer: "…"',
    stack: expect.stringContaining('logs.test.ts'),
  };
  expect(faults).toMatchObject([{ err: described }, { err: described }]);
  expect(lines.join()).not.toContain('private');
});
