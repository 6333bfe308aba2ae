import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** The builds name these files by their content, so they never change. */
const HASHED = /^(assets|_expo\/static)\//;

// Always sent afresh: a packaged file's size and date can be the same from one release to the next.
const FRESH = { etag: false, lastModified: false, cacheControl: false };
const FOR_EVER = { immutable: true, maxAge: '1y' };

async function site(scope: FastifyInstance, { name, root }: { name: string; root: string }): Promise<void> {
  await scope.register(fastifyStatic, { root, serve: false, preCompressed: true, index: false });
  scope.get(`/${name}`, (_request, reply) => reply.redirect(`/${name}/`));
  // The files are compressed when they are built.
  scope.get<{ Params: { '*': string } }>(`/${name}/*`, { compress: false }, (request, reply) => {
    const path = request.params['*'];
    if (HASHED.test(path)) return reply.sendFile(path, FOR_EVER);
    // Any other address that names no file is one of the page's own.
    return reply.header('cache-control', 'no-cache').sendFile(extname(path) ? path : 'index.html', FRESH);
  });
}

/** Serves the office at /office/ and the phone app's browser build at /app/, from the folder of builds. */
export async function servePages(app: FastifyInstance, folder: string): Promise<void> {
  app.get('/', (_request, reply) => reply.redirect('/office/'));
  for (const name of ['office', 'app']) {
    const root = join(folder, name);
    if (existsSync(root)) await app.register(site, { name, root });
    else app.log.warn(`/${name}/ is not served, since it has not been built.`);
  }
}
