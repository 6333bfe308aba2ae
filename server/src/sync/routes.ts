import { LIMITS, type PullReply, type PushReply } from '@jobcard/domain';
import type { FastifyInstance } from 'fastify';
import { boolean, mixed, object, string } from 'yup';
import { readEpoch } from '../db/epoch';
import { isStorageUnavailable } from '../db/faults';
import { readTogether, writeCompany } from '../db/write';
import { errors } from '../http/errors';
import { LEAN_HEADERS } from '../http/headers';
import { readBody, readQuery } from '../http/input';
import { turnstile } from '../http/turnstile';
import { ageOutJobs } from './ageOut';
import { noteSync } from './lastSync';
import { pull } from './pull';
import { push, readArrival } from './push';

// Each op is read by itself, so that a bad one fails alone.
const pushSchema = object({
  ops: mixed((value): value is unknown[] => Array.isArray(value))
    .typeError('ops must be a list.')
    .required(),
  epoch: string().strict().typeError('epoch must be text.').nullable(),
  completionsWait: boolean().strict().typeError('completionsWait must be true or false.'),
});

const pullSchema = object({
  since: string().typeError('since must be given once.'),
  stock: string().oneOf(['inline'] as const),
});

export async function syncRoutes(app: FastifyInstance): Promise<void> {
  const { context } = app;
  const forPhones = {
    config: { access: 'signed-in', worksWhenExpired: true },
    ...LEAN_HEADERS,
    onRequest: turnstile(),
    // Zipped on the spot. Left to the thread pool, a fleet's replies would all wait in memory unzipped.
    compress: { syncThreshold: Infinity },
  } as const;

  app.post(
    '/sync/outbox',
    { ...forPhones, bodyLimit: LIMITS.batchBytes },
    async (request): Promise<PushReply> => {
      const { ops, epoch, completionsWait = false } = readBody(request, pushSchema);
      if (ops.length > LIMITS.opsPerBatch)
        throw errors.tooLarge(`A batch can have at most ${LIMITS.opsPerBatch} ops.`);
      if (epoch && epoch !== (await readEpoch(context.db))) throw errors.staleEpoch();
      if (ops.length === 0) return { results: [] };
      const { user } = request;
      const arrivals = ops.map(readArrival);
      return {
        results: await writeCompany(context, user.companyId, (write) =>
          push(write, user, arrivals, completionsWait),
        ),
      };
    },
  );

  app.get('/sync', forPhones, async (request): Promise<PullReply> => {
    const query = readQuery(request, pullSchema);
    const now = Math.floor(context.now());
    const { user } = request;
    try {
      await ageOutJobs(context, user, now);
      await noteSync(context.db, user.id, now);
    } catch (error) {
      // Phones go on getting their jobs while the disk is full.
      if (!isStorageUnavailable(error)) throw error;
    }
    return readTogether(context.db, (db) => pull(db, user, query, now));
  });
}
