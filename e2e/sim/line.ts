import { jobIdOf, SECOND, type PushRequest } from '@jobcard/domain';
import { LONGEST_DELAY, MISHAP_ROUTES, OP_MISHAPS, type Mishap } from './faults/mishaps';
import {
  dropMidBody,
  offline,
  online,
  refuse,
  type Random,
  type Route,
  type WireReply,
  type WireRequest,
} from './ports';
import type { Author } from './record';
import { arrive, pushIn } from './traffic';
import { completes } from './work';
import type { World } from './world';

/** The bytes that one good spell of a patchy signal carries. Some photos and pages need several. */
const SPELL_BYTES = { least: 200, most: 24_000 };

const UUID = /[\da-f-]{36}/;

/** One phone's connection: slow, sometimes down, and with a chance of a mishap for each request. */
export class Line {
  down = false;
  /** The signal comes and goes, so that each request gets only so many bytes through. */
  patchy = false;
  mishapRate = 0;
  mishaps: readonly Mishap[] = [];
  /** The longest that a reply took, which bounds the error in the phone's corrected clock. */
  slowestReply = 0;
  /** When the server last said that a pull had more pages. */
  pagedAt = 0;
  /** Runs just before a reply reaches the phone. */
  onReply: ((request: WireRequest, reply: WireReply) => void) | undefined;
  /** Runs once, when part of the next upload has left the phone. The rest never follows. */
  midUpload: (() => void) | undefined;
  /** Ops, and jobs whose uploads, that were answered with an error status. Only those have cause to stall. */
  readonly refused = new Set<string>();
  /** Op ids that fail any batch that they are in, with the status to answer. */
  readonly #breaking = new Map<string, number>();

  constructor(
    private readonly world: World,
    private readonly random: Random,
    private readonly sender: () => Author,
  ) {}

  readonly route: Route = async (request) => {
    const { clock, journal } = this.world;
    const author = this.sender();
    const push = pushIn(request);
    const mishap = this.#drawMishap(push);
    if (mishap) journal.count('fault', mishap);

    let answeredAt = clock.now();
    const route = this.#routeFor(request, push, author, mishap);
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

    const uploadedTo = UUID.exec(request.path) ?? [];
    if (reply && reply.status >= 400)
      for (const id of [...push.ops.map(({ id }) => id), ...uploadedTo]) this.refused.add(id);
    const path = request.path.replace(UUID, (id) => this.world.jobName(id));
    const jobIds = [...push.ops.map(jobIdOf), ...uploadedTo];
    journal.note(
      `  ${author.phone} ${request.method} ${path}: ${reply?.status ?? 'no reply'}${mishap ? ` (${mishap})` : ''}`,
      jobIds.length > 0 ? jobIds : null,
    );
    if (reply) this.onReply?.(request, reply);
    return reply;
  };

  #drawMishap({ ops }: PushRequest): Mishap | undefined {
    // Pushes are the rarer requests and matter most, above all those that finish a card.
    if (this.down || !this.random.chance(this.mishapRate * (ops.length > 0 ? 1.5 : 1))) return undefined;
    if (ops.some(completes) && this.random.chance(0.4)) return this.random.pick(OP_MISHAPS);
    return this.random.pick(this.mishaps.filter((mishap) => ops.length > 0 || !OP_MISHAPS.includes(mishap)));
  }

  #routeFor(request: WireRequest, push: PushRequest, author: Author, mishap: Mishap | undefined): Route {
    const { world, random } = this;
    if (this.down || !world.serverAt(request.origin)) return offline;
    const breaks = push.ops.map(({ id }) => this.#breaking.get(id)).find(Boolean);
    if (breaks) return refuse(breaks);
    if (this.midUpload && request.body && request.path.includes('/photos')) return this.#interruptUpload;
    if (!mishap) return this.patchy ? this.#withinOneSpell : online;
    return MISHAP_ROUTES[mishap]({
      random,
      push,
      sendCopy: (copy, within) => void this.#travel(copy, author, within),
      breakOn: (opId, status) => {
        this.#breaking.set(opId, status);
        const lasts = random.int(SECOND, 180 * SECOND);
        world.liftAfter(lasts, `${opId} breaks its batch`, () => this.#breaking.delete(opId));
      },
    });
  }

  readonly #interruptUpload: Route = async (request, deliver) => {
    const interrupt = this.midUpload;
    this.midUpload = undefined;
    await dropMidBody(this.random.next())(request, deliver);
    interrupt?.();
    return null;
  };

  readonly #withinOneSpell: Route = async (request, deliver) => {
    const sent = request.body?.length ?? 0;
    const spell = this.random.int(SPELL_BYTES.least, SPELL_BYTES.most);
    if (sent > spell) return dropMidBody(spell / sent)(request, deliver);
    if (sent > 0) request.progress(1);
    const reply = await deliver(request);
    if (sent + reply.body.length <= spell) return reply;
    request.replyProgress(spell - sent, reply.body.length);
    return null;
  };

  /** Each request arrives on a timer of its own, so the server handles them in an order that replays. */
  async #travel(request: WireRequest, author: Author, longest: number): Promise<WireReply> {
    const { world } = this;
    world.travelling += 1;
    await world.clock.sleep(this.random.int(10, longest));
    world.travelling -= 1;
    const reply = await arrive(world, request, author);
    if (reply.body.includes('"more":true')) this.pagedAt = world.clock.now();
    return reply;
  }
}
