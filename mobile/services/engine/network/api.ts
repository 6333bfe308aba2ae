import {
  epochForPush,
  isCompletion,
  packOps,
  SERVER_TIME_HEADER,
  type LeanPage,
  type LeanPushReply,
  type LeanPushRequest,
  type LeanQuery,
  type OutboxOp,
} from '@jobcard/domain';
import type { AxiosInstance } from 'axios';
import { gzipSync, strFromU8, strToU8 } from 'fflate';
import { strangeAnswer } from './failure';
import type { ReportFields } from './phoneReport';
import { answersEvery, bodyOf, isPage } from './replies';
import { Uploads } from './uploads';

/** Below this, gzip's own header costs about what it saves. */
const GZIP_FROM = 200;

/** The server as the last pull described it. */
export interface PushTarget {
  epoch: string;
  protocol: number;
}

/** The routes that sync calls. Each resolves only with a well-formed success. */
export class Api {
  readonly uploads = new Uploads(() => this.http);
  private client: AxiosInstance | undefined;

  constructor(
    private readonly newClient: () => AxiosInstance,
    private readonly transportZips = false,
  ) {}

  /** Made at the first request, so that a start draws the jobs before it loads axios. */
  get http(): AxiosInstance {
    return (this.client ??= this.newClient());
  }

  /** With `pull`, the reply may carry that page too. */
  async push(
    ops: OutboxOp[],
    { epoch, protocol }: PushTarget,
    pull?: LeanQuery,
    report?: ReportFields,
  ): Promise<LeanPushReply> {
    const json = JSON.stringify({
      ops: protocol > 1 ? packOps(ops) : ops,
      protocol,
      epoch: epochForPush(epoch, protocol),
      completionsWait: ops.some(isCompletion) || undefined,
      lean: pull ?? {},
    } satisfies LeanPushRequest);
    const zipped = json.length >= GZIP_FROM;
    // axios sends a view's whole buffer, so it is handed a buffer that holds nothing else.
    const body = zipped && !this.transportZips ? gzipSync(strToU8(json), { mtime: 0 }).slice().buffer : json;
    const headers = { 'Content-Type': 'application/json', ...(zipped && { 'Content-Encoding': 'gzip' }) };
    return bodyOf(await this.http.post('/sync/outbox', body, { headers, params: report }), answersEvery(ops));
  }

  /** Rejects unless the server takes a push with nothing in it: that tells a bad op or file from a bad line. */
  async probe(epoch: string): Promise<void> {
    await this.push([], { epoch, protocol: 1 });
  }

  /** Release 0.1.0's server ignores `has`, and its plain page is a lean one with nothing left out. */
  async pull({ has, ...query }: LeanQuery, report: ReportFields): Promise<LeanPage> {
    const response = await this.http.get<unknown>('/sync', {
      params: { ...query, has: has.join('.'), ...report },
    });
    const serverTime: unknown = response.headers[SERVER_TIME_HEADER];
    return bodyOf(response.status === 204 ? { ...response, data: { serverTime } } : response, isPage);
  }

  /** An image as a `data:` URI. */
  async image(path: string): Promise<string> {
    const { status, headers, data } = await this.http.get<ArrayBuffer>(path, { responseType: 'arraybuffer' });
    const type = /^image\/[a-z]+/.exec(String(headers['content-type']))?.[0];
    if (status !== 200 || !type) throw strangeAnswer(status);
    return `data:${type};base64,${btoa(strFromU8(new Uint8Array(data), true))}`;
  }
}
