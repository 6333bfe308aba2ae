import type { ApiError, ErrorReply } from '@jobcard/domain';

export class ApiFailure extends Error {
  constructor(
    request: string,
    readonly status: number,
    readonly error: ApiError | undefined,
  ) {
    super(`${request} answered ${status}${error ? `: ${JSON.stringify(error)}` : ''}`);
  }
}

/** The server as one user calls it. All but `send` give the reply's JSON, and throw unless it is a 2xx. */
export interface Api {
  url: string;
  send(method: string, path: string, body?: unknown): Promise<Response>;
  get<T>(path: string): Promise<T>;
  post<T>(path: string, body?: unknown): Promise<T>;
  put<T>(path: string, body: unknown): Promise<T>;
  patch<T>(path: string, body: unknown): Promise<T>;
  delete<T>(path: string): Promise<T>;
  bytes(path: string): Promise<Buffer>;
}

const isJson = (response: Response): boolean => !!response.headers.get('content-type')?.includes('json');

/** A body is sent as JSON, or as multipart if it is a FormData. */
export function apiAt(url: string, accessToken?: string): Api {
  function send(method: string, path: string, body?: unknown): Promise<Response> {
    const headers = new Headers(accessToken ? { authorization: `Bearer ${accessToken}` } : {});
    if (body === undefined || body instanceof FormData) return fetch(url + path, { method, headers, body });
    headers.set('content-type', 'application/json');
    return fetch(url + path, { method, headers, body: JSON.stringify(body) });
  }

  async function succeed(method: string, path: string, body?: unknown): Promise<Response> {
    const response = await send(method, path, body);
    if (response.ok) return response;
    const reply = isJson(response) ? ((await response.json()) as ErrorReply) : undefined;
    throw new ApiFailure(`${method} ${path}`, response.status, reply?.error);
  }

  const json =
    (method: string) =>
    async <T>(path: string, body?: unknown): Promise<T> => {
      const response = await succeed(method, path, body);
      return (isJson(response) ? await response.json() : undefined) as T;
    };

  return {
    url,
    send,
    get: json('GET'),
    post: json('POST'),
    put: json('PUT'),
    patch: json('PATCH'),
    delete: json('DELETE'),
    bytes: async (path) => Buffer.from(await (await succeed('GET', path)).arrayBuffer()),
  };
}
