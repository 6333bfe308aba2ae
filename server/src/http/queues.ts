import { Readable } from 'node:stream';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ActiveCompanies } from './activeCompanies';
import { errors } from './errors';
import { KeyedQueue } from './keyedQueue';
import { pauseForOthers } from './pauseForOthers';
import { WaitingBodies } from './waitingBodies';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Marks a route whose one request can take long, such as a push, a PDF or an export. */
    heavy?: boolean;
  }
}

/**
 * Every company has each of these queues, so its requests wait for each other and not in front of
 * another company's. Pushes and reports are apart, so that no phone waits for an export.
 */
export const QUEUES = {
  reads: { atOnce: 2, mostWaiting: 5_000, of: 'requests' },
  edits: { atOnce: 1, mostWaiting: 5_000, of: 'edits' },
  pushes: { atOnce: 1, mostWaiting: 1_000, of: 'batches from phones' },
  reports: { atOnce: 1, mostWaiting: 100, of: 'PDFs, exports and imports' },
  /** For each address, since the company is not yet known. */
  signIns: { atOnce: 2, mostWaiting: 1_000, of: 'sign-ins' },
} as const;

type QueueName = keyof typeof QUEUES;

export const isReading = (method: string): boolean => method === 'GET' || method === 'HEAD';

/** Fastify parses these before the route runs. Any other body is a file, which its route reads as it arrives. */
const isParsed = ({ headers }: FastifyRequest): boolean =>
  /^\s*(application\/json|text\/plain|$)/i.test(headers['content-type'] ?? '');

function queueOf(request: FastifyRequest): QueueName | undefined {
  const { access, heavy } = request.routeOptions.config;
  if (access === 'public') return heavy ? 'signIns' : undefined;
  if (heavy) return access === 'signed-in' ? 'pushes' : 'reports';
  if (isReading(request.method)) return 'reads';
  // A photo can take minutes to arrive, and must keep nobody waiting meanwhile.
  return isParsed(request) ? 'edits' : undefined;
}

/** Makes companies take turns on the routes of `api`. It needs to know the caller, so it follows the guard. */
export function queueRequests(api: FastifyInstance): void {
  const queues = Object.fromEntries(
    Object.entries(QUEUES).map(([name, { atOnce }]) => [name, new KeyedQueue(atOnce)]),
  ) as Record<QueueName, KeyedQueue>;
  const starts = new KeyedQueue(1);
  const letOthersIn = pauseForOthers(api.server);
  const active = new ActiveCompanies();
  const bodies = new WaitingBodies();
  const releases = new WeakMap<FastifyRequest, () => void>();
  const handled = new WeakSet<FastifyRequest>();
  const release = (request: FastifyRequest): void => releases.get(request)?.();

  async function waitInQueue(name: QueueName, caller: string, request: FastifyRequest): Promise<void> {
    const { mostWaiting, of } = QUEUES[name];
    if (queues[name].waiting(caller) >= mostWaiting) throw errors.busy(`${mostWaiting} ${of}`);
    const released = new Promise<void>((resolve) => releases.set(request, resolve));
    await queues[name].acquire(caller, () =>
      name === 'signIns' ? released : active.runThenGiveWay(caller, released),
    );
    await starts.acquire(caller, letOthersIn);
  }

  api.addHook('preParsing', async (request, reply, body) => {
    const name = queueOf(request);
    if (!name) return body;
    const caller = name === 'signIns' ? request.ip : request.user.companyId;
    const wait = (): Promise<void> => waitInQueue(name, caller, request);
    if (isReading(request.method) || !isParsed(request)) return wait().then(() => body);
    // The body arrives first, so that a phone on a slow link holds no place in the queue.
    const chunks = await bodies.hold(caller, request, body, wait);
    // Unzipping stops when the caller goes, and then neither the handler nor a reply follows.
    reply.raw.once('close', () => handled.has(request) || release(request));
    return Readable.from(chunks, { objectMode: false });
  });

  // A place is given up when the reply is ready, however slowly it is read, or when the handler ends without one.
  api.addHook('onSend', (request, _reply, _payload, done) => {
    release(request);
    // An idle connection keeps its last request, and a parsed body can be twenty times its text.
    request.body = undefined;
    done();
  });
  api.addHook('onRoute', (route) => {
    const { handler } = route;
    route.handler = async function (request, reply) {
      handled.add(request);
      try {
        return await handler.call(this, request, reply);
      } finally {
        release(request);
      }
    };
  });
}
