import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ErrorReply } from '@jobcard/domain';
import type { FastifyInstance } from 'fastify';
import { CHEAPEST_PASSWORD_COST } from '../server/src/accounts/passwords';
import { createApp, type AppOptions } from '../server/src/app';
import { openDatabase } from '../server/src/db/open';
import type { Database } from '../server/src/db/tables';
import { memoryMedia } from '../server/src/media/store';

/** Which calls a fault meets. Left empty, it meets every call to the API until it is lifted. */
export interface Calls {
  /** The start of the path, or a pattern for the path and its query. */
  path?: string | RegExp;
  times?: number;
}

export interface FaultSwitch {
  delay: (milliseconds: number, calls?: Calls) => void;
  /** The server never sees the call. */
  dropRequest: (calls?: Calls) => void;
  /** The server does the work, and the caller never hears. */
  dropReply: (calls?: Calls) => void;
  /** Answers with a JSON error, or with `html` as a carrier's top-up page does. */
  refuse: (status: number, calls?: Calls & { html?: string }) => void;
  lift: () => void;
  /** How many calls have met a fault. */
  readonly met: number;
}

export interface StandIn {
  url: string;
  app: FastifyInstance;
  database: Database;
  faults: FaultSwitch;
  close: () => Promise<void>;
}

export interface StandInOptions extends Partial<Omit<AppOptions, 'database'>> {
  /** For adding routes, such as the pages. */
  beforeListen?: (app: FastifyInstance) => Promise<unknown>;
}

type Fault = (response: ServerResponse, pass: () => void) => void;

const PAGES = /^\/($|(office|app)(\/|$))/;

/** A browser silently repeats a call whose connection closes before the first byte, so this one closes after it. */
function hangUp(response: ServerResponse): void {
  response.socket?.end('HTTP/1.1 200 OK\r\ncontent-length: 1\r\n\r\n');
}

function refusal(status: number, html: string | undefined): Fault {
  const body: ErrorReply = { error: { code: 'refused', message: 'The stand-in refused this call.' } };
  return (response) => {
    response.writeHead(status, { 'content-type': html === undefined ? 'application/json' : 'text/html' });
    response.end(html ?? JSON.stringify(body));
  };
}

function faultSwitch(): { faults: FaultSwitch; faultFor: (request: IncomingMessage) => Fault | undefined } {
  let rules: { fault: Fault; path: string | RegExp; left: number }[] = [];
  let met = 0;
  const add = (fault: Fault, { path = '/', times = Infinity }: Calls = {}): void =>
    void rules.push({ fault, path, left: times });
  return {
    faults: {
      delay: (milliseconds, calls) =>
        add((_response, pass) => void sleep(milliseconds, undefined, { ref: false }).then(pass), calls),
      dropRequest: (calls) => add(hangUp, calls),
      dropReply: (calls) =>
        add((response, pass) => {
          response.write = () => true;
          response.end = () => (hangUp(response), response);
          pass();
        }, calls),
      refuse: (status, calls) => add(refusal(status, calls?.html), calls),
      lift: () => void (rules = []),
      get met() {
        return met;
      },
    },
    faultFor({ url = '/' }) {
      if (PAGES.test(url)) return undefined;
      const rule = rules.find(
        ({ path, left }) => left > 0 && (typeof path === 'string' ? url.startsWith(path) : path.test(url)),
      );
      if (!rule) return undefined;
      rule.left -= 1;
      met += 1;
      return rule.fault;
    },
  };
}

/** The real server on an in-memory database and a free loopback port, behind a switch for faults. */
export async function startStandIn({ beforeListen, ...options }: StandInOptions = {}): Promise<StandIn> {
  const database = await openDatabase({ file: ':memory:' });
  const app = await createApp({
    database,
    media: memoryMedia(),
    passwordCost: CHEAPEST_PASSWORD_COST,
    signUpsPerHour: 10_000,
    ...options,
  });
  await beforeListen?.(app);
  await app.ready();

  const { faults, faultFor } = faultSwitch();
  const server = createServer({ keepAliveTimeout: app.server.keepAliveTimeout }, (request, response) => {
    const pass = (): void => app.routing(request, response);
    const fault = faultFor(request);
    if (fault) fault(response, pass);
    else pass();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    app,
    database,
    faults,
    async close() {
      server.close().closeAllConnections();
      await app.close();
      await database.destroy();
    },
  };
}
