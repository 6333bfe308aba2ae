import type { OpResult, OutboxOp, PullReply, PushRequest } from '@jobcard/domain';
import type { AxiosInstance } from 'axios';
import { gzipSync, strFromU8, strToU8 } from 'fflate';
import { strangeAnswer } from './failure';
import { DEADLINE } from './http';
import { answersEvery, bodyOf, isPullReply, isUploadReply } from './replies';
import { Uploads } from './uploads';

/** Below this, gzip's own header costs about what it saves. */
const GZIP_FROM = 400;

function withStockApart(page: PullReply): PullReply {
  const stockLevels = [...page.stockLevels];
  const products = page.products.map(({ onHand, ...product }) => {
    for (const [storeId, quantity] of Object.entries(onHand ?? {}))
      stockLevels.push({ storeId, productId: product.id, quantity });
    return product;
  });
  return { ...page, products, stockLevels };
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

  async push(ops: OutboxOp[], epoch: string): Promise<OpResult[]> {
    const json = JSON.stringify({ ops, epoch, completionsWait: true } satisfies PushRequest);
    const zipped = json.length >= GZIP_FROM;
    // axios sends a view's whole buffer, so it is handed a buffer that holds nothing else.
    const body = zipped && !this.transportZips ? gzipSync(strToU8(json), { mtime: 0 }).slice().buffer : json;
    const headers = { 'Content-Type': 'application/json', ...(zipped && { 'Content-Encoding': 'gzip' }) };
    return bodyOf(await this.http.post('/sync/outbox', body, { headers }), answersEvery(ops)).results;
  }

  /** Rejects unless the server takes a push with nothing in it: that tells a bad op or file from a bad line. */
  async probe(epoch: string): Promise<void> {
    await this.push([], epoch);
  }

  async pull(since: string | null): Promise<PullReply> {
    const query = since === null ? '' : `&since=${encodeURIComponent(since)}`;
    // Stock inside each product spares a first sync a quarter of its bytes.
    return withStockApart(bodyOf(await this.http.get(`/sync?stock=inline${query}`), isPullReply));
  }

  async upload(jobId: string, form: unknown, onProgress: (fraction: number) => void): Promise<void> {
    const response = await this.http.post(`/jobs/${jobId}/photos`, form, {
      headers: { 'Content-Type': 'multipart/form-data' },
      // Progress is reported as bytes enter the socket's buffer, which a weak signal is slow to empty.
      timeout: 3 * DEADLINE,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    });
    bodyOf(response, isUploadReply);
  }

  /** An image as a `data:` URI. */
  async image(path: string): Promise<string> {
    const { status, headers, data } = await this.http.get<ArrayBuffer>(path, { responseType: 'arraybuffer' });
    const type = /^image\/[a-z]+/.exec(String(headers['content-type']))?.[0];
    if (status !== 200 || !type) throw strangeAnswer(status);
    return `data:${type};base64,${btoa(strFromU8(new Uint8Array(data), true))}`;
  }
}
