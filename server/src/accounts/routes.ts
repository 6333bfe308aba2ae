import { loginSchema, setPasswordSchema, signUpSchema, trimmedText } from '@jobcard/domain';
import type { FastifyInstance } from 'fastify';
import { object } from 'yup';
import { LEAN_HEADERS } from '../http/headers';
import { readBody } from '../http/input';
import { redeemLink } from './links';
import { loadMe } from './me';
import { endSession, refreshSession } from './sessions';
import { signIn } from './signIn';
import { signUp } from './signUp';

const ANONYMOUS_BODY_BYTES = 16 * 1024;

const sessionSchema = object({ refreshToken: trimmedText(200).required() });

export async function accountRoutes(app: FastifyInstance): Promise<void> {
  const { context } = app;
  const open = { config: { access: 'public' }, bodyLimit: ANONYMOUS_BODY_BYTES } as const;
  const hashing = { ...open, config: { access: 'public', heavy: true } } as const;

  app.post('/auth/signup', hashing, async (request) =>
    signUp(context, readBody(request, signUpSchema), request.ip),
  );

  app.post('/auth/login', hashing, async (request) =>
    signIn(context, readBody(request, loginSchema), request.ip),
  );

  app.post('/auth/password', hashing, async (request) => {
    const { token, password } = readBody(request, setPasswordSchema);
    return redeemLink(context, token, password);
  });

  app.post('/auth/refresh', { ...open, ...LEAN_HEADERS }, async (request) =>
    refreshSession(context, readBody(request, sessionSchema).refreshToken),
  );

  app.post('/auth/logout', open, async (request, reply) => {
    await endSession(context.db, readBody(request, sessionSchema).refreshToken);
    return reply.status(204).send();
  });

  app.get('/me', { config: { access: 'signed-in' } }, async ({ user }) =>
    loadMe(context.db, user, context.now()),
  );
}
