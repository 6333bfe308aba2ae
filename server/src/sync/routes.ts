import {
  epochForPush,
  LIMITS,
  SERVER_TIME_HEADER,
  type LeanPage,
  type LeanPushReply,
  type LeanQuery,
  type OpResult,
  type PullReply,
  type User,
} from '@jobcard/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { readEpoch } from '../db/epoch';
import { isStorageUnavailable } from '../db/faults';
import type { Database } from '../db/tables';
import { readTogether, writeCompany, type CompanyWrite } from '../db/write';
import { errors } from '../http/errors';
import { LEAN_HEADERS } from '../http/headers';
import { notePulledJobs } from '../jobs/clientChanges';
import { notePhone } from '../phones/notePhone';
import { ageOutJobs } from './ageOut';
import { leanPull } from './leanPull';
import { pull, type PullQuery } from './pull';
import { applyBatch, readArrival } from './push';
import { readPull, readPush, type Push } from './requests';

/** Phones go on getting their jobs while the disk is full. */
function unlessDiskFull(error: unknown): void {
  if (!isStorageUnavailable(error)) throw error;
}

async function readPage<Query, Page>(
  { server: { context }, user }: FastifyRequest,
  read: (db: Database, user: User, query: Query, now: number) => Promise<Page>,
  query: Query,
): Promise<Page> {
  const now = Math.floor(context.now());
  await ageOutJobs(context, user, now).catch(unlessDiskFull);
  return readTogether(context.db, (db) => read(db, user, query, now));
}

async function plainPage(request: FastifyRequest, query: PullQuery): Promise<PullReply> {
  const page = await readPage(request, pull, query);
  const { server, user } = request;
  await notePulledJobs(server.context.db, user.companyId, page.jobs, page.serverTime).catch(unlessDiskFull);
  return page;
}

async function applyPush(request: FastifyRequest, given: Push): Promise<OpResult[]> {
  const { ops, epoch, protocol, completionsWait = false } = given;
  const { server, user } = request;
  const ownEpoch = await readEpoch(server.context.db);
  if (epoch && epoch !== ownEpoch && epoch !== epochForPush(ownEpoch, protocol)) throw errors.staleEpoch();
  if (ops.length === 0) {
    await notePhone(request).catch(unlessDiskFull);
    return [];
  }
  const arrivals = ops.map(readArrival);
  const inWrite = <T>(work: (write: CompanyWrite) => Promise<T>): Promise<T> =>
    writeCompany(server.context, user.companyId, async (write) => {
      await notePhone(request, write.db);
      return work(write);
    });
  return applyBatch(inWrite, user, arrivals, completionsWait);
}

/** The ops are committed, so a page that cannot be read must not fail the reply. The phone then pulls for itself. */
const pageAfterPush = (request: FastifyRequest, query: LeanQuery): Promise<LeanPage | undefined> =>
  readPage(request, leanPull, query).catch((error: unknown) => {
    request.log.warn({ err: error }, 'The page after a push could not be read.');
    return undefined;
  });

export async function syncRoutes(app: FastifyInstance): Promise<void> {
  const config = { access: 'signed-in', worksWhenExpired: true } as const;
  const forPhones = {
    config,
    ...LEAN_HEADERS,
    // Zipped on the spot. Left to the thread pool, a fleet's replies would all wait in memory unzipped.
    compress: { syncThreshold: Infinity },
  } as const;

  app.post(
    '/sync/outbox',
    { ...forPhones, config: { ...config, heavy: true }, bodyLimit: LIMITS.batchBytes },
    async (request): Promise<LeanPushReply> => {
      const { lean, ...given } = readPush(request);
      const results = await applyPush(request, given);
      if (!lean) return { results };
      const others = results.filter(({ status }) => status !== 'applied');
      return {
        applied: results.length - others.length,
        results: others.length > 0 ? others : undefined,
        pull: lean.has && (await pageAfterPush(request, { ...lean, has: lean.has })),
      };
    },
  );

  app.get('/sync', forPhones, async (request, reply) => {
    const { since, pageKb, stock, has } = readPull(request);
    await notePhone(request).catch(unlessDiskFull);
    if (!has) return plainPage(request, { since, pageKb, stock });
    const page = await readPage(request, leanPull, { since, pageKb, has });
    return page.since ? page : reply.status(204).header(SERVER_TIME_HEADER, page.serverTime).send();
  });
}
