import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import { LIMITS } from '@jobcard/domain';
import type { FastifyInstance, preParsingAsyncHookHandler } from 'fastify';
import { tooManyContainers } from './jsonParts';

function acceptJson(app: FastifyInstance): void {
  // A `__proto__` key stays plain data, which the schemas drop or refuse: it must not fail a whole batch.
  const parse = app.getDefaultJsonParser('ignore', 'ignore');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    // Many clients name the type even on a request that has no body.
    if (body === '') return done(null, undefined);
    const refusal = tooManyContainers(body);
    if (refusal) done(refusal);
    else void parse(request, body, done);
  });
}

/** A route's body limit counts unzipped bytes, but past it Fastify only stops listening, and unzipping goes on. */
const stopUnzippingOnReply: preParsingAsyncHookHandler = async (request, reply, body) => {
  if (body !== request.raw) reply.raw.once('close', () => body.destroy());
  return body;
};

/** JSON and multipart forms, with compression in both directions. */
export async function registerBodies(app: FastifyInstance): Promise<void> {
  acceptJson(app);
  await app.register(compress, { encodings: ['br', 'gzip', 'identity'], threshold: 512 });
  app.addHook('onRoute', (route) => {
    route.preParsing = [route.preParsing ?? [], stopUnzippingOnReply].flat();
  });
  await app.register(multipart, {
    limits: { fileSize: LIMITS.fileBytes, files: 1, fields: 10, fieldSize: 1_024 },
  });
}
