import { configureStore } from '@reduxjs/toolkit';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { authorisedQuery } from './authorisedQuery';
import { sessionSet, sessionSlice } from './sessionSlice';

afterEach(() => void vi.unstubAllGlobals().useRealTimers());

const refusal = (status, code, headers) =>
  Response.json({ error: { code, message: `Refused: ${code}` } }, { status, headers });
const renewed = () => Response.json({ accessToken: 'new', refreshToken: 'refresh' });
const onlyNewToken = (request) =>
  request.headers.get('authorization') === 'Bearer new' ? Response.json('data') : refusal(401, 'signed_out');

function signedIn({ refresh = renewed, others = onlyNewToken } = {}) {
  const store = configureStore({ reducer: { session: sessionSlice.reducer } });
  store.dispatch(sessionSet({ userId: 'a', accessToken: 'old', refreshToken: 'refresh' }));
  const paths = [];
  vi.stubGlobal('fetch', async (request) => {
    const { pathname } = new URL(request.url);
    paths.push(pathname);
    return pathname === '/auth/refresh' ? refresh(store) : others(request);
  });
  const query = authorisedQuery('https://example.com');
  const call = (path) => query(path, { ...store, signal: new AbortController().signal }, {});
  return { call, paths, session: () => store.getState().session };
}

describe("the office's requests", () => {
  it('share one refresh when they are refused together', async () => {
    const { call, paths } = signedIn();
    expect(await Promise.all(['/jobs', '/alerts', '/me'].map(call))).toEqual(Array(3).fill({ data: 'data' }));
    expect(paths.filter((path) => path === '/auth/refresh')).toHaveLength(1);
  });

  it('end the session when the refresh is refused', async () => {
    const { call, session } = signedIn({ refresh: () => refusal(401, 'signed_out') });
    await call('/jobs');
    expect(session()).toEqual({ current: null, endedBecause: 'Your session has ended. Sign in again.' });
  });

  it('end the session of a deactivated user, with the reason', async () => {
    const { call, session } = signedIn({ others: () => refusal(403, 'user_deactivated') });
    await call('/jobs');
    expect(session()).toEqual({ current: null, endedBecause: 'Refused: user_deactivated' });
  });

  it.each([
    ['the network fails', () => Promise.reject(new TypeError('Failed to fetch'))],
    ['the server is busy', () => refusal(503, 'unavailable')],
    ["a proxy's page answers 401", () => new Response('<h1>Log in to the Wi-Fi</h1>', { status: 401 })],
    ["a proxy's page answers 200", () => new Response('<h1>Top up</h1>')],
  ])('keep the session when, on refresh, %s', async (_case, refresh) => {
    const { call, session } = signedIn({ refresh });
    expect((await call('/jobs')).error).toBeDefined();
    expect(session().current?.accessToken).toBe('old');
  });

  it('do not take a wrong password for an ended session', async () => {
    const { call, paths, session } = signedIn({ others: () => refusal(401, 'wrong_password') });
    expect((await call('/auth/login')).error.code).toBe('wrong_password');
    expect([paths, session().current?.userId]).toEqual([['/auth/login'], 'a']);
  });

  it('wait as long as a busy server asks, and then go through', async () => {
    vi.useFakeTimers();
    const replies = [refusal(429, 'busy', { 'retry-after': '5' }), Response.json('data')];
    const { call, paths } = signedIn({ others: () => replies.shift() });
    const outcome = call('/exports');
    await vi.advanceTimersByTimeAsync(4_999);
    expect(paths).toHaveLength(1);
    await vi.runAllTimersAsync();
    expect(await outcome).toEqual({ data: 'data' });
  });

  it.each([
    ['a server that stays busy for a minute', 'busy', 4],
    ['a lock-out', 'too_many_attempts', 1],
  ])('show the refusal of %s', async (_case, code, tries) => {
    vi.useFakeTimers();
    const { call, paths } = signedIn({ others: () => refusal(429, code, { 'retry-after': '20' }) });
    const [outcome] = await Promise.all([call('/exports'), vi.runAllTimersAsync()]);
    expect([outcome.error.code, paths.length]).toEqual([code, tries]);
  });

  it('are never sent again as someone who signed in meanwhile', async () => {
    const other = { userId: 'b', accessToken: 'theirs', refreshToken: 'their refresh' };
    const { call, paths, session } = signedIn({
      refresh(store) {
        store.dispatch(sessionSet(other));
        return renewed();
      },
    });
    await call('/jobs');
    expect([paths, session().current]).toEqual([['/jobs', '/auth/refresh'], other]);
  });
});
