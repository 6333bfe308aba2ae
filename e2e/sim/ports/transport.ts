import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { gunzipSync } from 'node:zlib';
import axios, {
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type AxiosProgressEvent,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { FastifyInstance, InjectOptions } from 'fastify';
import type { VirtualClock } from './clock';
import { isMultipart, MULTIPART_TYPE } from './files';

export interface WireRequest {
  method: string;
  /** The server's address, such as `https://jobs.example.com`. */
  origin: string;
  /** With its query. */
  url: string;
  path: string;
  headers: Record<string, string>;
  /** As sent, so perhaps gzipped. */
  body: Buffer | undefined;
  /** Reports that this fraction of the body has left the phone. */
  progress(fraction: number): void;
  /** Reports that this many bytes of the reply have reached the phone. */
  replyProgress(loaded: number, total: number): void;
  /** The connection breaks once the server has this many bytes of the body. */
  breaksAfter?: number;
}

export interface WireReply {
  status: number;
  headers: Record<string, string>;
  /** Already unzipped, as a phone's HTTP stack hands it over. */
  body: Buffer;
}

/** Hands a request to the server. It may be called late, twice or never. */
export type Deliver = (request: WireRequest) => Promise<WireReply>;

/** What becomes of a request. Null is a broken connection. */
export type Route = (request: WireRequest, deliver: Deliver) => Promise<WireReply | null>;

const unzipped = (headers: Record<string, unknown>, body: Buffer): Buffer =>
  headers['content-encoding'] === 'gzip' ? gunzipSync(body) : body;

export const requestJson = <T>({ headers, body }: WireRequest): T =>
  JSON.parse(unzipped(headers, body ?? Buffer.from('null')).toString()) as T;

export const replyJson = <T>({ body }: WireReply): T => JSON.parse(body.toString()) as T;

export const jsonReply = (status: number, value: unknown): WireReply => ({
  status,
  headers: { 'content-type': 'application/json; charset=utf-8' },
  body: Buffer.from(JSON.stringify(value)),
});

/** The same request with another JSON body. */
export function withJson(request: WireRequest, value: unknown): WireRequest {
  const headers = { ...request.headers };
  delete headers['content-encoding'];
  return { ...request, headers, body: Buffer.from(JSON.stringify(value)) };
}

/** A body that fails as Node's does when its connection is reset. */
const brokenBody = (arrived: Buffer): Readable =>
  Readable.from(
    (async function* () {
      yield arrived;
      await nextTurn();
      throw Object.assign(new Error('aborted'), { code: 'ECONNRESET' });
    })(),
    { objectMode: false },
  );

/** Nobody hears a broken request's answer, so its handler is given a few turns to keep what it got. */
async function injectBroken(app: Pick<FastifyInstance, 'inject'>, request: WireRequest): Promise<WireReply> {
  const { method, url, body = Buffer.alloc(0), breaksAfter } = request;
  const headers = { ...request.headers, 'content-length': String(body.length) };
  const options = { method, url, headers, payload: brokenBody(body.subarray(0, breaksAfter)) };
  await Promise.allSettled([app.inject(options as InjectOptions)]);
  for (let turn = 0; turn < 5; turn++) await nextTurn();
  return { status: 0, headers: {}, body: Buffer.alloc(0) };
}

/** `app` is asked at each request, so that a test can restart or restore the server. */
export function injectInto(app: () => Pick<FastifyInstance, 'inject'>, clock: VirtualClock): Deliver {
  return async (request) => {
    if (request.breaksAfter !== undefined) return clock.track(injectBroken(app(), request));
    const { method, url, headers, body } = request;
    const options = { method, url, headers, payload: body } as InjectOptions;
    const response = await clock.track(Promise.resolve(app().inject(options)));
    return {
      status: response.statusCode,
      headers: response.headers as Record<string, string>,
      body: unzipped(response.headers, response.rawPayload),
    };
  };
}

function bytesOf(data: unknown): Buffer | undefined {
  if (data === undefined || data === null) return undefined;
  if (typeof data === 'string') return Buffer.from(data);
  if (data instanceof ArrayBuffer) return Buffer.from(data);
  if (data instanceof Uint8Array) return Buffer.from(data.buffer, data.byteOffset, data.byteLength);
  throw new TypeError('A request body must be text or bytes.');
}

const progressEvent = (loaded: number, total: number): AxiosProgressEvent => ({
  loaded,
  total,
  progress: loaded / total,
  bytes: 0,
  lengthComputable: true,
});

function toWire(config: InternalAxiosRequestConfig, acceptsGzip: boolean): WireRequest {
  const { origin, pathname, search } = new URL(axios.getUri(config));
  const body = bytesOf(config.data);
  const headers = Object.fromEntries(
    Object.entries(config.headers.toJSON(true)).map(([name, value]) => [name.toLowerCase(), String(value)]),
  );
  if (acceptsGzip) headers['accept-encoding'] = 'gzip';
  if (!body) delete headers['content-type'];
  else if (isMultipart(body)) headers['content-type'] = MULTIPART_TYPE;
  const total = body?.length ?? 0;
  return {
    method: (config.method ?? 'get').toUpperCase(),
    origin,
    url: pathname + search,
    path: pathname,
    headers,
    body,
    progress(progress) {
      const loaded = Math.round(total * progress);
      config.onUploadProgress?.({ ...progressEvent(loaded, total), progress, upload: true });
    },
    replyProgress: (loaded, of) =>
      config.onDownloadProgress?.({ ...progressEvent(loaded, of), download: true }),
  };
}

function fromWire(reply: WireReply | null, config: InternalAxiosRequestConfig): AxiosResponse {
  if (!reply) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {});
  const { status, headers, body } = reply;
  const data = config.responseType === 'arraybuffer' ? new Uint8Array(body).buffer : body.toString();
  const response = { status, statusText: '', headers, data, config, request: {} };
  if (!config.validateStatus || config.validateStatus(status)) return response;
  const code = status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE;
  throw new AxiosError(`Request failed with status code ${status}`, code, config, {}, response);
}

/** An abort frees the caller but, as on a real network, does not call the request back. */
export function wireAdapter(
  send: (request: WireRequest) => Promise<WireReply | null>,
  acceptsGzip: () => boolean,
): AxiosAdapter {
  return (config) =>
    new Promise((resolve, reject) => {
      const abort = (): void => reject(new CanceledError(undefined, config));
      config.signal?.addEventListener?.('abort', abort);
      send(toWire(config, acceptsGzip()))
        .then((reply) => fromWire(reply, config))
        .then(resolve, reject)
        .finally(() => config.signal?.removeEventListener?.('abort', abort));
    });
}
