import type { VirtualClock } from './clock';
import { jsonReply, type Route, type WireRequest } from './transport';

// What a network can do to a request.

export const online: Route = (request, deliver) => deliver(request);

export const offline: Route = async () => null;

export const loseReply: Route = (request, deliver) => deliver(request).then(() => null);

/** The request goes nowhere, and nothing ever says so. */
export const blackHole: Route = () => new Promise(() => undefined);

/** The server does the work, and its reply never comes. */
export const neverAnswer: Route = (request, deliver) =>
  deliver(request).then(() => blackHole(request, deliver));

export const duplicate: Route = (request, deliver) => deliver(request).then(() => deliver(request));

export const cutShort: Route = async (request, deliver) => {
  const reply = await deliver(request);
  return { ...reply, body: reply.body.subarray(0, Math.floor(reply.body.length / 2)) };
};

/** The link drops when this share of the request's body has reached the server. */
export const dropMidBody =
  (fraction: number): Route =>
  async (request, deliver) => {
    const breaksAfter = Math.floor((request.body?.length ?? 0) * fraction);
    if (breaksAfter === 0) return null;
    request.progress(fraction);
    await deliver({ ...request, breaksAfter });
    return null;
  };

/** The server does the work, and the link drops when this share of its reply has reached the phone. */
export const dropMidReply =
  (fraction: number): Route =>
  async (request, deliver) => {
    if (request.body) request.progress(1);
    const { body } = await deliver(request);
    request.replyProgress(Math.floor(body.length * fraction), body.length);
    return null;
  };

/** An error in the server's own form, without the request having reached it. */
export const refuse =
  (status: number, code = 'refused'): Route =>
  async () =>
    jsonReply(status, { error: { code, message: `Refused with ${status}.` } });

/** A prepaid network's page, in the server's place. */
export const topUpPage =
  (status: number): Route =>
  async () => ({
    status,
    headers: { 'content-type': 'text/html' },
    body: Buffer.from('<!doctype html><title>Out of data</title><p>Top up to keep browsing.'),
  });

export const delayed =
  (clock: VirtualClock, there: number, back: number, route: Route = online): Route =>
  async (request, deliver) => {
    await clock.sleep(there);
    const reply = await route(request, deliver);
    await clock.sleep(back);
    return reply;
  };

/** Sends up to `times` matching requests by `route`, and the rest by `otherwise`. Text matches a path's end. */
export function when(
  match: string | ((request: WireRequest) => boolean),
  route: Route,
  { times = Infinity, otherwise = online }: { times?: number; otherwise?: Route } = {},
): Route {
  let left = times;
  return (request, deliver) => {
    const matches = typeof match === 'string' ? request.path.endsWith(match) : match(request);
    if (!matches || left <= 0) return otherwise(request, deliver);
    left -= 1;
    return route(request, deliver);
  };
}
