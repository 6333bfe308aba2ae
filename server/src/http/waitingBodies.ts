import type { Readable } from 'node:stream';
import { errorCodes, type FastifyRequest } from 'fastify';
import { errors, sizeInWords } from './errors';

/** Of one company's request bodies, as they were sent. */
export const MOST_WAITING_BYTES = 256 * 1024 * 1024;

/** The connection stays open after a refusal, so that the caller can read it. */
async function* chunksOf(body: Readable): AsyncGenerator<Buffer> {
  try {
    yield* body.iterator({ destroyOnReturn: false });
  } catch {
    throw errors.malformed(400, 'The request was cut short.');
  } finally {
    body.resume();
  }
}

/** Request bodies that wait in a queue. They stay zipped and unparsed, which can be a thousand times smaller. */
export class WaitingBodies {
  readonly #bytes = new Map<string, number>();

  /** Reads the whole body, and counts it against `caller` until `wait` has ended. */
  async hold(
    caller: string,
    request: FastifyRequest,
    body: Readable,
    wait: () => Promise<void>,
  ): Promise<Buffer[]> {
    const { bodyLimit } = request.routeOptions;
    if (Number(request.headers['content-length']) > bodyLimit) throw errorCodes.FST_ERR_CTP_BODY_TOO_LARGE();
    const chunks: Buffer[] = [];
    let size = 0;
    try {
      for await (const chunk of chunksOf(body)) {
        chunks.push(chunk);
        size += chunk.length;
        if (this.#count(caller, chunk.length) > MOST_WAITING_BYTES) {
          throw errors.busy(`${sizeInWords(MOST_WAITING_BYTES)} of requests`);
        }
        if (size > bodyLimit) throw errorCodes.FST_ERR_CTP_BODY_TOO_LARGE();
      }
      await wait();
      return chunks;
    } finally {
      this.#count(caller, -size);
    }
  }

  #count(caller: string, change: number): number {
    const bytes = (this.#bytes.get(caller) ?? 0) + change;
    if (bytes === 0) this.#bytes.delete(caller);
    else this.#bytes.set(caller, bytes);
    return bytes;
  }
}
