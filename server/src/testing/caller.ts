import type { FastifyInstance, InjectOptions } from 'fastify';

export interface Reply {
  status: number;
  /** Parsed, when the reply is JSON. */
  body: ReturnType<typeof JSON.parse>;
  bytes: Buffer;
  headers: Record<string, unknown>;
}

type Call = (
  url: string,
  body?: InjectOptions['payload'],
  headers?: Record<string, string>,
) => Promise<Reply>;

/** Calls the API as one user. A body may be an object, bytes or a `FormData`. */
export type Caller = Record<'get' | 'post' | 'put' | 'patch' | 'delete', Call>;

export function callerFor(app: FastifyInstance, accessToken: () => string | undefined): Caller {
  const call =
    (method: InjectOptions['method']): Call =>
    async (url, payload, extraHeaders) => {
      const token = accessToken();
      const sent = { ...(token && { authorization: `Bearer ${token}` }), ...extraHeaders };
      const {
        statusCode,
        rawPayload: bytes,
        headers,
      } = await app.inject({ method, url, payload, headers: sent });
      const isJson = String(headers['content-type']).includes('json') && !headers['content-encoding'];
      return { status: statusCode, body: isJson ? JSON.parse(bytes.toString()) : undefined, bytes, headers };
    };
  return {
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

/** The body of a reply that must have succeeded. */
export async function ok(call: Promise<Reply>): Promise<Reply['body']> {
  const { status, body, bytes } = await call;
  if (status >= 300) throw new Error(`Expected success, but got ${status}: ${bytes.toString()}`);
  return body;
}
