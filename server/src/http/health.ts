import type { FastifyInstance } from 'fastify';
import { readEpoch } from '../db/epoch';
import { LEAN_HEADERS } from './headers';

export async function healthRoutes(app: FastifyInstance): Promise<void> {
  app.get('/health', { config: { access: 'public' }, ...LEAN_HEADERS }, async () => {
    // Ready means that the database answers.
    await readEpoch(app.context.db);
    return { status: 'ok' };
  });
}
