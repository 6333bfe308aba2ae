import type { LoginReply } from '@jobcard/domain';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import type { SimServer } from './server';

export const PASSWORD = 'sample password';

type Method = NonNullable<InjectOptions['method']>;

/** Calls the server directly, over a perfect line, and signs in whenever it has to. */
export class Caller {
  constructor(
    private readonly server: SimServer,
    private readonly email: string,
    private token = '',
  ) {}

  async send(method: Method, url: string, payload?: object): Promise<LightMyRequestResponse> {
    const attempt = (): Promise<LightMyRequestResponse> =>
      this.server.app.inject({ method, url, payload, headers: { authorization: `Bearer ${this.token}` } });
    let response = await attempt();
    if (response.statusCode === 401) {
      const credentials = { email: this.email, password: PASSWORD };
      const login = await this.server.app.inject({
        method: 'POST',
        url: '/auth/login',
        payload: credentials,
      });
      this.token = login.json<LoginReply>().accessToken;
      response = await attempt();
    }
    if (response.statusCode >= 500) throw new Error(`${method} ${url} broke: ${this.server.lastError}`);
    return response;
  }

  /** For a call that has no reason to be refused. */
  async must<T>(method: Method, url: string, payload?: object): Promise<T> {
    const response = await this.send(method, url, payload);
    if (response.statusCode >= 300) throw new Error(`${method} ${url} was refused: ${response.body}`);
    return response.json<T>();
  }
}
