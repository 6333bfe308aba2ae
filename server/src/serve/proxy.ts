import type { FastifyInstance } from 'fastify';
import { HttpError } from '../http/errors';

/** Only a declared proxy is believed about the protocol, so this also refuses whoever goes around it. */
export function refusePlainHttp(app: FastifyInstance): void {
  app.addHook('onRequest', async (request) => {
    if (request.protocol === 'https' || request.routeOptions.url === '/health') return;
    throw new HttpError(
      426,
      'https_required',
      'Use https://. If you did, the proxy must be listed in TLS_PROXY and send X-Forwarded-Proto.',
    );
  });
}
