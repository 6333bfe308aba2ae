import { jobIdOf, MINUTE, SECOND, type LeanPushReply, type PushRequest } from '@jobcard/domain';
import {
  blackHole,
  cutShort,
  dropMidBody,
  dropMidReply,
  jsonReply,
  loseReply,
  neverAnswer,
  offline,
  online,
  refuse,
  replyJson,
  topUpPage,
  withJson,
  type Random,
  type Route,
  type WireRequest,
} from '../ports';

export const LONGEST_DELAY = 2 * MINUTE;

/** Takes the place of an op's `op`, so that the server rejects it. */
export const DAMAGED = 'damaged';

/** What a mishap has to work with. */
interface Occasion {
  random: Random;
  /** It has no ops unless the request is a push. */
  push: PushRequest;
  /** Sends a copy that arrives within this many milliseconds, and whose reply nobody hears. */
  sendCopy(request: WireRequest, within: number): void;
  /** For a while, any batch with this op in it is answered with this status. */
  breakOn(opId: string, status: number): void;
}

/** Answers as a server that could not do one op just now: that op and its job's later ones get `retry`. */
const putOffOne =
  ({ random, push }: Occasion): Route =>
  async (request, deliver) => {
    const later = push.ops.slice(random.int(0, push.ops.length - 1));
    const putOff = later.filter((op) => later[0] && jobIdOf(op) === jobIdOf(later[0]));
    const reply = await deliver(
      withJson(request, { ...push, ops: push.ops.filter((op) => !putOff.includes(op)) }),
    );
    if (reply.status !== 200) return reply;
    const body = replyJson<LeanPushReply>(reply);
    const retries = putOff.map(({ id }) => ({ id, status: 'retry' }));
    return jsonReply(200, { ...body, results: [...(body.results ?? []), ...retries] });
  };

const OF_ANY_REQUEST = {
  'request lost': () => offline,
  'request swallowed': () => blackHole,
  'reply lost': () => loseReply,
  'reply never comes': () => neverAnswer,
  'request delayed': () => online,
  'reply delayed': () => online,
  'reply cut short': () => cutShort,
  'link drops in a request': ({ random }) => dropMidBody(random.next()),
  'link drops in a reply': ({ random }) => dropMidReply(random.next()),
  'request doubled':
    ({ random, sendCopy }) =>
    (request, deliver) => {
      sendCopy(request, random.pick([SECOND, LONGEST_DELAY]));
      return deliver(request);
    },
  '5xx or 429':
    ({ random }) =>
    async (request, deliver) => {
      // A proxy can fail after the server has done the work.
      if (random.chance(0.5)) await deliver(request);
      return refuse(random.pick([429, 500, 502, 503, 504]))(request, deliver);
    },
  'top-up page': ({ random }) => topUpPage(random.pick([200, 302, 403])),
} satisfies Record<string, (occasion: Occasion) => Route>;

const OF_ONE_OP = {
  'op told to retry': putOffOne,
  'op rejected':
    ({ random, push }) =>
    (request, deliver) => {
      const victim = random.pick(push.ops);
      const ops = push.ops.map((op) => (op === victim ? { ...op, op: DAMAGED } : op));
      return deliver(withJson(request, { ...push, ops }));
    },
  'op breaks its batch'({ random, push, breakOn }) {
    const status = random.pick([400, 413, 500]);
    breakOn(random.pick(push.ops)?.id ?? '', status);
    return refuse(status);
  },
  'result left out':
    ({ push }) =>
    (request, deliver) =>
      deliver(withJson(request, { ...push, ops: push.ops.slice(0, -1) })),
} satisfies Record<string, (occasion: Occasion) => Route>;

export type Mishap = keyof typeof OF_ANY_REQUEST | keyof typeof OF_ONE_OP;

/** What can befall a single request. The two delays are the line's own doing. */
export const MISHAP_ROUTES: Record<Mishap, (occasion: Occasion) => Route> = {
  ...OF_ANY_REQUEST,
  ...OF_ONE_OP,
};

export const MISHAPS = Object.keys(MISHAP_ROUTES) as Mishap[];
export const OP_MISHAPS = Object.keys(OF_ONE_OP) as Mishap[];
