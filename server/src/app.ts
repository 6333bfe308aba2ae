import { randomUUID } from 'node:crypto';
import type { SecureContextOptions } from 'node:tls';
import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import { guardRoutes } from './accounts/guard';
import { PASSWORD_COST } from './accounts/passwords';
import { createFastify } from './appServer';
import { ensureEpoch } from './db/epoch';
import type { Database } from './db/tables';
import { registerBodies } from './http/bodies';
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
  https?: SecureContextOptions;
  /** Declares a TLS proxy, and which hops to believe about the caller's address. */
  trustProxy?: FastifyServerOptions['trustProxy'];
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
  const { database: db, media, logger = false, logController, https, trustProxy = false } = options;
  const { now = Date.now, newId = randomUUID, passwordCost = PASSWORD_COST, signUpsPerHour = 20 } = options;
  await ensureEpoch(db, newId);

  const app = createFastify({ logger, logController, trustProxy, frameworkErrors: replyWithError }, https);
  app.decorate('context', { db, media, now, newId, passwordCost, signUpsPerHour });
  app.decorate('apiRoutes', []);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw errors.notFound('route');
  });

  await registerSecurityHeaders(app, https !== undefined || trustProxy !== false);
  await registerBodies(app);
  await app.register(api);
  return app;
}
