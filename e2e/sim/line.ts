import {
  isCompletion,
  jobIdOf,
  MINUTE,
  SECOND,
  type PushReply,
  type PushRequest,
  type UploadReply,
} from '@jobcard/domain';
import type { Author } from './record';
import {
  blackHole,
  cutShort,
  injectInto,
  jsonReply,
  loseReply,
  neverAnswer,
  offline,
  online,
  refuse,
  replyJson,
  requestJson,
  topUpPage,
  withJson,
  type Deliver,
  type Random,
  type Route,
  type WireReply,
  type WireRequest,
} from './ports';
import type { World } from './world';

export const MISHAPS = [
  'request lost',
  'request swallowed',
  'reply lost',
  'reply never comes',
  'request doubled',
  'request delayed',
  'reply delayed',
  'reply cut short',
  '5xx or 429',
  'top-up page',
  'op told to retry',
  'op rejected',
  'op breaks its batch',
  'result left out',
] as const;
export type Mishap = (typeof MISHAPS)[number];

const LONGEST_DELAY = 2 * MINUTE;
const PUSH = '/sync/outbox';
const PUSH_ONLY: Mishap[] = ['op told to retry', 'op rejected', 'op breaks its batch', 'result left out'];

const DAMAGED = 'damaged';

const GIST = ['updatedAt', 'status', 'notes', 'answers', 'caption', 'contactName', 'email', 'end'];
const gist = (payload: object): string =>
  Object.entries(payload)
    .filter(([name]) => GIST.includes(name))
    .map(([, value]) => JSON.stringify(value))
    .join(' ');

const pushIn = (request: WireRequest): PushRequest =>
  request.path === PUSH ? requestJson<PushRequest>(request) : { ops: [] };

/** One phone's connection: slow, sometimes down, and with a chance of a mishap for each request. */
export class Line {
  down = false;
  mishapRate = 0;
  mishaps: readonly Mishap[] = [];
  /** The longest that a pull's reply took, which bounds the error in the phone's corrected clock. */
  slowestReply = 0;
  /** When the server last said that a pull had more pages. */
  pagedAt = 0;
  /** Runs just before a reply reaches the phone. */
  onReply: ((request: WireRequest, reply: WireReply) => void) | undefined;
  /** Op ids that fail any batch that they are in, with the status to answer. */
  readonly #breaking = new Map<string, number>();
  readonly inject: Deliver;

  constructor(
    private readonly world: World,
    private readonly random: Random,
    private readonly sender: () => Author,
  ) {
    this.inject = injectInto(() => world.stage.server.app, world.clock);
  }

  readonly route: Route = async (request) => {
    const { clock, journal } = this.world;
    const author = this.sender();
    const push = pushIn(request);
    const mishap = this.#drawMishap(push);
    const label = `${author.phone} ${request.method} ${request.path.replace(/[\da-f-]{36}/, (id) => this.world.jobName(id))}`;
    if (mishap) journal.count('fault', mishap);
    const breaks = push.ops.map(({ id }) => this.#breaking.get(id)).find(Boolean);
    const route = this.down
      ? offline
      : breaks
        ? refuse(breaks)
        : mishap
          ? this.#routeFor(mishap, push, author)
          : online;

    let answeredAt = clock.now();
    const reply = await route(request, async (sent) => {
      const answer = await this.#travel(
        sent,
        author,
        mishap === 'request delayed' ? LONGEST_DELAY : SECOND / 2,
      );
      answeredAt = clock.now();
      return answer;
    });
    await clock.sleep(this.random.int(10, mishap === 'reply delayed' ? 40 * SECOND : SECOND / 2));
    this.slowestReply = Math.max(this.slowestReply, clock.now() - answeredAt);
    const jobIds = push.ops.length > 0 ? push.ops.map(jobIdOf) : null;
    journal.note(`  ${label}: ${reply?.status ?? 'no reply'}${mishap ? ` (${mishap})` : ''}`, jobIds);
    if (reply) this.onReply?.(request, reply);
    return reply;
  };

  #drawMishap({ ops }: PushRequest): Mishap | undefined {
    // Pushes are the rarer requests and matter most, above all those that finish a card.
    if (this.down || !this.random.chance(this.mishapRate * (ops.length > 0 ? 1.5 : 1))) return undefined;
    if (ops.some(isCompletion) && this.random.chance(0.4)) return this.random.pick(PUSH_ONLY);
    return this.random.pick(this.mishaps.filter((mishap) => ops.length > 0 || !PUSH_ONLY.includes(mishap)));
  }

  #routeFor(mishap: Mishap, push: PushRequest, author: Author): Route {
    const { random } = this;
    const routes: Record<Mishap, Route> = {
      'request lost': offline,
      'request swallowed': blackHole,
      'reply lost': loseReply,
      'reply never comes': neverAnswer,
      'request delayed': online,
      'reply delayed': online,
      'reply cut short': cutShort,
      'request doubled': (request, deliver) => {
        void this.#travel(request, author, random.pick([SECOND, LONGEST_DELAY]));
        return deliver(request);
      },
      '5xx or 429': async (request, deliver) => {
        // A proxy can fail after the server has done the work.
        if (random.chance(0.5)) await deliver(request);
        return refuse(random.pick([429, 500, 502, 503, 504]))(request, deliver);
      },
      'top-up page': topUpPage(random.pick([200, 302, 403])),
      'op told to retry': (request, deliver) => this.#putOffOne(push, request, deliver),
      'op rejected': (request, deliver) => {
        const victim = random.pick(push.ops);
        const ops = push.ops.map((op) => (op === victim ? { ...op, op: DAMAGED } : op));
        return deliver(withJson(request, { ...push, ops }));
      },
      'op breaks its batch': (request, deliver) => {
        const [id = '', status] = [random.pick(push.ops)?.id, random.pick([400, 413, 500])];
        this.#breaking.set(id, status);
        this.world.liftAfter(random.int(SECOND, 3 * MINUTE), `${id} breaks its batch`, () =>
          this.#breaking.delete(id),
        );
        return refuse(status)(request, deliver);
      },
      'result left out': (request, deliver) =>
        deliver(withJson(request, { ...push, ops: push.ops.slice(0, -1) })),
    };
    return routes[mishap];
  }

  /** Answers as a server that could not do one op just now: that op and its job's later ones get `retry`. */
  async #putOffOne(push: PushRequest, request: WireRequest, deliver: Deliver): Promise<WireReply> {
    const later = push.ops.slice(this.random.int(0, push.ops.length - 1));
    const putOff = later.filter((op) => later[0] && jobIdOf(op) === jobIdOf(later[0]));
    const reply = await deliver(
      withJson(request, { ...push, ops: push.ops.filter((op) => !putOff.includes(op)) }),
    );
    if (reply.status !== 200) return reply;
    const retries = putOff.map(({ id }) => ({ id, status: 'retry' }));
    return jsonReply(200, { results: [...replyJson<PushReply>(reply).results, ...retries] });
  }

  /** Each request arrives on a timer of its own, so the server handles them in an order that replays. */
  async #travel(request: WireRequest, author: Author, longest: number): Promise<WireReply> {
    const { world } = this;
    world.travelling += 1;
    await world.clock.sleep(this.random.int(10, longest));
    world.travelling -= 1;
    if (world.serverDown) return { status: 502, headers: {}, body: Buffer.from('Bad Gateway') };
    const reply = await this.inject(request);
    if (reply.status >= 500)
      world.journal.breach('crash', `${request.path}: ${world.stage.server.lastError}`);
    if (request.path.endsWith('/photos') && reply.status === 200)
      world.record.uploaded(replyJson<UploadReply>(reply).remoteKey, world.clock.now());
    if (request.path === '/sync' && reply.body.includes('"more":true')) this.pagedAt = world.clock.now();
    if (request.path === PUSH && reply.status === 200) this.#recordArrivals(request, reply, author);
    return reply;
  }

  #recordArrivals(request: WireRequest, reply: WireReply, author: Author): void {
    const { clock, journal, record } = this.world;
    const { results } = replyJson<PushReply>(reply);
    for (const op of pushIn(request).ops) {
      const { status = 'retry', error } = results.find(({ id }) => id === op.id) ?? {};
      record.arrived({ ...author, at: clock.now(), op, status, damaged: String(op.op) === DAMAGED });
      journal.count('result', status);
      const what = `${op.op} ${op.entity} ${op.entityId.slice(0, 6)} ${gist(op.payload)}`;
      journal.note(`    server: ${op.id.slice(-8)} ${what}: ${status} ${error?.message ?? ''}`, [
        jobIdOf(op),
      ]);
    }
  }
}
