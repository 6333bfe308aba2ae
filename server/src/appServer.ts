import type { Http2Session } from 'node:http2';
import type { SecureContextOptions } from 'node:tls';
import { MINUTE } from '@jobcard/domain';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';

/**
 * How long a connection may be silent. It outlasts the gap between a phone's polls, since a handshake costs
 * as much as thirty of them, and it ends the connections of phones that lost their signal.
 */
const SILENCE_LIMIT = 10 * MINUTE;

/** HTTP/2's own 64 kB would hold a photo's upload to that much in each round trip. */
const WINDOW_BYTES = 2 ** 19;

const HTTP2 = {
  allowHTTP1: true,
  settings: { maxConcurrentStreams: 100, initialWindowSize: WINDOW_BYTES },
  /** In MB. Past Node's default of 10, which a job's photos can exceed, the connection refuses new requests. */
  maxSessionMemory: 100,
};

/** A bare Fastify. With a certificate it speaks HTTP/2, which compresses headers, beside HTTP/1.1. */
export function createFastify(options: FastifyServerOptions, tls?: SecureContextOptions): FastifyInstance {
  const secure = tls && { http2: true, https: { ...tls, ...HTTP2 }, http2SessionTimeout: SILENCE_LIMIT };
  // Typed as HTTP/1.1's, since routes use only what Node gives the requests of both.
  const settings: FastifyServerOptions = { ...options, ...secure, connectionTimeout: SILENCE_LIMIT };
  const app = Fastify(settings);
  // Fastify passes neither of these to an HTTP/2 server. A slow upload may take as long as it needs.
  app.server.keepAliveTimeout = SILENCE_LIMIT;
  app.server.requestTimeout = 0;
  app.server.on('session', (session: Http2Session) => session.setLocalWindowSize(WINDOW_BYTES));
  return app;
}
