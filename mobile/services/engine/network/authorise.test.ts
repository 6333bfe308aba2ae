import axios from 'axios';
import { expect, test } from 'vitest';
import { authorised } from './authorise';

test('several calls that get 401 together share one refresh, and all succeed', async () => {
  const written = [];
  let refreshes = 0;
  const adapter = async (config) => {
    const reply = (status, data) => ({ status, data, config, headers: {} });
    // The late call's 401 comes after the refresh has ended.
    await new Promise((resolve) => setTimeout(resolve, config.url === '/late' ? 30 : 1));
    if (config.url === '/auth/refresh')
      return reply(200, { accessToken: `new-${++refreshes}`, refreshToken: 'kept' });
    if (config.headers.Authorization === 'Bearer new-1') return reply(200, config.url);
    return reply(401, { error: { code: 'unauthorised', message: 'Sign in.' } });
  };
  const client = authorised(() => axios.create({ adapter, validateStatus: null }), {
    read: async () => ({ accessToken: 'old', refreshToken: 'kept' }),
    write: async (tokens) => void written.push(tokens),
  });

  const paths = ['/a', '/b', '/c', '/late'];
  const replies = await Promise.all(paths.map((path) => client.get(path)));
  expect(replies.map(({ data }) => data)).toEqual(paths);
  expect(written).toEqual([{ accessToken: 'new-1', refreshToken: 'kept' }]);
});
