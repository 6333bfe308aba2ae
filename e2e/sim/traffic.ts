import {
  jobIdOf,
  resultsOf,
  unpackOps,
  type LeanPushReply,
  type LeanPushRequest,
  type OutboxOp,
  type PushRequest,
} from '@jobcard/domain';
import { DAMAGED } from './faults/mishaps';
import { injectInto, replyJson, requestJson, type WireReply, type WireRequest } from './ports';
import type { Author } from './record';
import type { World } from './world';

// The far end of every line: it hands requests to a server, and records what that server took.

const PUSH = '/sync/outbox';
const BAD_GATEWAY: WireReply = { status: 502, headers: {}, body: Buffer.from('Bad Gateway') };

const GIST = ['updatedAt', 'status', 'notes', 'answers', 'caption', 'contactName', 'email', 'start', 'end'];
const gist = (payload: object): string =>
  Object.entries(payload)
    .filter(([name]) => GIST.includes(name))
    .map(([, value]) => JSON.stringify(value))
    .join(' ');

export function pushIn(request: WireRequest): PushRequest {
  const push = request.path === PUSH ? requestJson<LeanPushRequest>(request) : { ops: [] };
  return { ...push, ops: unpackOps(push.ops) as OutboxOp[] };
}

function recordPush(
  { clock, journal, record }: World,
  request: WireRequest,
  reply: WireReply,
  author: Author,
): void {
  const { ops } = pushIn(request);
  const results = resultsOf(ops, replyJson<LeanPushReply>(reply));
  for (const op of ops) {
    const { status = 'retry', error } = results.find(({ id }) => id === op.id) ?? {};
    record.arrived({
      ...author,
      at: clock.now(),
      op,
      status,
      reason: error?.message,
      damaged: String(op.op) === DAMAGED,
    });
    journal.count('result', status);
    const what = `${op.op} ${op.entity} ${op.entityId.slice(-6)} ${gist(op.payload)}`;
    journal.note(`    server: ${op.id.slice(-8)} ${what}: ${status} ${error?.message ?? ''}`, [jobIdOf(op)]);
  }
}

export async function arrive(world: World, request: WireRequest, author: Author): Promise<WireReply> {
  const { clock, journal, record, stage } = world;
  const server = world.serverAt(request.origin);
  if (!server || world.serverDown) return BAD_GATEWAY;
  const reply = await injectInto(() => server.app, clock)(request);
  if (reply.status >= 500) journal.breach('crash', `${request.path}: ${server.lastError}`);
  if (reply.status < 200 || reply.status >= 300) return reply;

  const isUpload = request.path.includes('/photos');
  if (server !== stage.server) {
    if (isUpload || pushIn(request).ops.length > 0)
      journal.breach('views', `${author.phone} sent work to another installation.`);
  } else if (isUpload) {
    const { remoteKey } = replyJson<{ remoteKey: string | null }>(reply);
    if (remoteKey) record.uploaded(remoteKey, clock.now());
  } else if (request.path === PUSH) recordPush(world, request, reply, author);
  return reply;
}
