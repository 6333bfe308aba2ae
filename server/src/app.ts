import { randomUUID } from 'node:crypto';
import type { ServerOptions as TlsOptions } from 'node:https';
import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import { LIMITS } from '@jobcard/domain';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { guardRoutes } from './accounts/guard';
import { PASSWORD_COST } from './accounts/passwords';
import { ensureEpoch } from './db/epoch';
import type { Database } from './db/tables';
import type { Context } from './http/context';
import { replyWithError } from './http/errorReplies';
import { errors } from './http/errors';
import { registerSecurityHeaders } from './http/headers';
import { SUBJECTS } from './subjects';

export interface AppOptions extends Partial<Omit<Context, 'db' | 'media'>> {
  /** Stays open when the app closes. */
  database: Database;
  media: Context['media'];
  logger?: FastifyServerOptions['logger'];
  logController?: FastifyServerOptions['logController'];
  https?: TlsOptions;
  /** Declares a TLS proxy, and which hops to believe about the caller's address. */
  trustProxy?: FastifyServerOptions['trustProxy'];
}

function acceptJson(app: FastifyInstance): void {
  // A `__proto__` key stays plain data, which the schemas drop or refuse: it must not fail a whole batch.
  const parse = app.getDefaultJsonParser('ignore', 'ignore');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    // Many clients name the type even on a request that has no body.
    if (body === '') done(null, undefined);
    else void parse(request, body, done);
  });
}

async function api(scope: FastifyInstance): Promise<void> {
  scope.addHook('onRequest', async (_request, reply) => {
    void reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
  });
  guardRoutes(scope);
  for (const subject of SUBJECTS) await scope.register(subject);
}

/** The API, not yet listening. Routes added to it afterwards, such as pages, are outside the access guard. */
export async function createApp(options: AppOptions): Promise<FastifyInstance> {
  const { database: db, media, logger = false, logController, https = null, trustProxy = false } = options;
  const { now = Date.now, newId = randomUUID, passwordCost = PASSWORD_COST, signUpsPerHour = 20 } = options;
  await ensureEpoch(db, newId);

  const settings = { logger, logController, https, trustProxy, frameworkErrors: replyWithError };
  const app: FastifyInstance = Fastify(settings);
  app.decorate('context', { db, media, now, newId, passwordCost, signUpsPerHour });
  app.decorate('apiRoutes', []);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw errors.notFound('route');
  });
  acceptJson(app);

  await registerSecurityHeaders(app, https !== null || trustProxy !== false);
  // A route's body limit counts the unzipped bytes, and unzipping stops there.
  await app.register(compress, { encodings: ['br', 'gzip', 'identity'], threshold: 512 });
  await app.register(multipart, {
    limits: { fileSize: LIMITS.fileBytes, files: 1, fields: 10, fieldSize: 1_024 },
  });
  await app.register(api);
  return app;
}
