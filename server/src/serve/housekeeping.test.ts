import { DAY } from '@jobcard/domain';
import { expect, test } from 'vitest';
import { ok } from '../testing/caller';
import { startServer } from '../testing/server';
import { prune } from './housekeeping';

test('sessions with their phones, tokens, links and failed sign-ins go once they have expired', async () => {
  const server = await startServer();
  const admin = await server.signUp();
  await ok(admin.get('/sync'));
  await ok(admin.post(`/users/${admin.user.id}/reset-link`));
  await server.anonymous.post('/auth/login', { email: admin.user.email, password: 'wrong' });
  async function rowsLeftAfter(days) {
    server.clock.now += days * DAY;
    await prune(server.app.context);
    const tables = ['attempts', 'accessTokens', 'linkTokens', 'sessions'];
    return Promise.all(
      tables.map(async (table) => (await server.db.selectFrom(table).selectAll().execute()).length),
    );
  }
  expect(await rowsLeftAfter(0)).toEqual([4, 1, 1, 1]);
  expect(await rowsLeftAfter(1)).toEqual([0, 0, 1, 1]);
  expect(await rowsLeftAfter(88)).toEqual([0, 0, 0, 1]);
  expect(await rowsLeftAfter(1)).toEqual([0, 0, 0, 0]);
});
