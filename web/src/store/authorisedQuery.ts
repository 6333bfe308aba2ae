import { fetchBaseQuery, type BaseQueryApi, type BaseQueryFn, type FetchArgs } from '@reduxjs/toolkit/query';
import { MINUTE, SECOND, SYNC_ERRORS, type Tokens } from '@jobcard/domain';
import { toRequestError, type RequestError } from './requestError';
import { sessionRefused, sessionSet, type Session, type SessionState } from './sessionSlice';

export type Outcome = { data: unknown; error?: undefined } | { data?: undefined; error: RequestError };
export type AuthorisedQuery = BaseQueryFn<string | FetchArgs, unknown, RequestError>;

const LONGEST_WAIT = MINUTE;

const sessionOf = (api: Pick<BaseQueryApi, 'getState'>): Session | null =>
  (api.getState() as { session: SessionState }).session.current;

/** Sends the access token with each request. Requests that are refused together share one refresh. */
export function authorisedQuery(baseUrl: string): AuthorisedQuery {
  const fetchJson = fetchBaseQuery({
    baseUrl,
    timeout: MINUTE,
    prepareHeaders(headers, api) {
      const session = sessionOf(api);
      if (session) headers.set('Authorization', `Bearer ${session.accessToken}`);
    },
  });
  let refreshing: Promise<Outcome> | undefined;

  /** A busy server has done nothing with the request, so it is safe to send again after the wait that it asks for. */
  async function send(request: string | FetchArgs, api: BaseQueryApi, waited = 0): Promise<Outcome> {
    const sender = sessionOf(api)?.userId;
    const { data, error: failure, meta } = await fetchJson(request, api, {});
    if (!failure) return { data };
    const error = toRequestError(failure);
    const wait = Number(meta?.response?.headers.get('retry-after')) * SECOND;
    const isWorthWaiting = error.code === 'busy' && wait > 0 && waited + wait <= LONGEST_WAIT;
    if (!isWorthWaiting) return { error };
    await new Promise((resolve) => setTimeout(resolve, wait));
    return sessionOf(api)?.userId === sender ? send(request, api, waited + wait) : { error };
  }

  async function refresh(session: Session, api: BaseQueryApi): Promise<Outcome> {
    const request = { url: '/auth/refresh', method: 'POST', body: { refreshToken: session.refreshToken } };
    // Others wait on this request, so it must outlive the one that began it.
    const outcome = await send(request, { ...api, signal: new AbortController().signal });
    if (!outcome.error && sessionOf(api)?.refreshToken === session.refreshToken) {
      const { accessToken, refreshToken } = outcome.data as Tokens;
      api.dispatch(sessionSet({ ...session, accessToken, refreshToken }));
    }
    return outcome;
  }

  async function sendAgain(
    request: string | FetchArgs,
    refused: Session,
    api: BaseQueryApi,
  ): Promise<Outcome> {
    if (sessionOf(api)?.accessToken === refused.accessToken) {
      refreshing ??= refresh(refused, api).finally(() => (refreshing = undefined));
      const refreshed = await refreshing;
      if (refreshed.error) return refreshed;
    }
    return sessionOf(api)?.userId === refused.userId
      ? send(request, api)
      : { error: { status: 401, code: 'signed_out', message: 'You have signed out.' } };
  }

  return async (request, api) => {
    const session = sessionOf(api);
    const first = await send(request, api);
    // On these routes a 401 speaks of a password or a link, not of the session.
    if (!session || (typeof request === 'string' ? request : request.url).startsWith('/auth/')) return first;

    const outcome = first.error?.status === 401 ? await sendAgain(request, session, api) : first;
    const { error } = outcome;
    if (error && sessionOf(api)?.userId === session.userId) {
      if (error.status === 401) api.dispatch(sessionRefused('Your session has ended. Sign in again.'));
      if (error.code === SYNC_ERRORS.deactivated) api.dispatch(sessionRefused(error.message));
    }
    return outcome;
  };
}
