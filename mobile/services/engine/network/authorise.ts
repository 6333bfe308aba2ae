import { SYNC_ERRORS, type Tokens } from '@jobcard/domain';
import type { AxiosInstance, AxiosResponse } from 'axios';
import { SessionEnded, SyncFailure } from './failure';
import { bodyOf, errorIn, isTokens } from './replies';

export interface TokenKeeper {
  read(): Promise<Tokens | null>;
  /** Never rejects. Tokens that cannot be stored still serve until the app closes. */
  write(tokens: Tokens): Promise<unknown>;
  /** The access token is known to be too old, so sending a backlog with it would only waste data. */
  hasExpired?(): boolean;
}

const bearer = ({ accessToken }: Tokens): string => `Bearer ${accessToken}`;

/** Only our own server's 401 or 403 speaks of the session. A top-up page's does not. */
function refusalIn({ status, data }: AxiosResponse<unknown>): SessionEnded | undefined {
  const error = status === 401 || status === 403 ? errorIn(data) : undefined;
  return error && new SessionEnded(error.code === SYNC_ERRORS.deactivated ? 'deactivated' : 'session_ended');
}

/** A client that sends the access token, and renews it once for however many calls find it expired. */
export function authorised(newClient: () => AxiosInstance, keeper: TokenKeeper): AxiosInstance {
  const [client, plain] = [newClient(), newClient()];
  let tokens: Tokens | null = null;
  let renewal: Promise<Tokens> | undefined;

  async function currentTokens(): Promise<Tokens> {
    tokens ??= await keeper.read().catch(() => {
      throw new SyncFailure('phone', 'The phone is locked. Sync goes on once it is unlocked.');
    });
    if (!tokens) throw new SessionEnded('session_ended');
    return tokens;
  }

  async function renew({ refreshToken }: Tokens): Promise<Tokens> {
    const response = await plain.post<unknown>('/auth/refresh', { refreshToken });
    const refusal = refusalIn(response);
    if (refusal) throw refusal;
    try {
      tokens = bodyOf(response, isTokens);
    } catch (error) {
      // Without its status, so that the call that was waiting is not blamed for it.
      throw error instanceof SyncFailure ? new SyncFailure(error.kind, error.message) : error;
    }
    await keeper.write(tokens);
    return tokens;
  }

  async function tokensNewerThan(usedHeader: unknown): Promise<Tokens> {
    const current = await currentTokens();
    if (bearer(current) !== usedHeader) return current;
    renewal ??= renew(current).finally(() => (renewal = undefined));
    return renewal;
  }

  client.interceptors.request.use(async (config) => {
    const header = bearer(await currentTokens());
    config.headers.Authorization = keeper.hasExpired?.() ? bearer(await tokensNewerThan(header)) : header;
    return config;
  });

  client.interceptors.response.use(async (first: AxiosResponse<unknown>) => {
    const { config } = first;
    let response = first;
    if (first.status === 401 && refusalIn(first)) {
      config.headers.Authorization = bearer(await tokensNewerThan(config.headers.Authorization));
      response = await plain.request(config);
      // The refresh token has just been accepted, so the session is good; a restore can cause this.
      if (response.status === 401)
        throw new SyncFailure('server', 'The server did not accept the sign-in just now.');
    }
    const refusal = refusalIn(response);
    if (refusal) throw refusal;
    return response;
  });

  return client;
}
