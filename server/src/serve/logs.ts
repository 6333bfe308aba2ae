import { LogController, type FastifyReply, type FastifyRequest, type FastifyServerOptions } from 'fastify';
import { codeOf } from '../db/faults';
import type { LogLevel } from '../settings';

/** Databases and parsers quote the value that they choke on, and that value is a user's. */
const withoutQuoted = (message: string): string => message.replace(/(["'`]).*\1/s, '$1…$1');

/** Picks an error's fields by name, since the others may hold a row or a query's parameters. */
export function describeError(error: unknown): {
  type: string;
  message: string;
  stack: string;
  code?: string;
} {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  const afterMessage = error.stack?.slice(error.stack.indexOf(error.message) + error.message.length) ?? '';
  return {
    type: error.constructor.name,
    code: codeOf(error) || undefined,
    message: withoutQuoted(error.message),
    stack: afterMessage.trim(),
  };
}

/** The route's pattern, never the URL, which may hold search text or an unguessable key. */
const describeRequest = (request: FastifyRequest): { method: string; route: string | undefined } => ({
  method: request.method,
  route: request.routeOptions.url,
});

/** One line for each request, in place of Fastify's lines that print its URL or an error's whole message. */
class RequestLog extends LogController {
  override incomingRequest(): void {}

  override routeNotFound(): void {}

  override requestCompleted(
    err: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const line = { ...describeRequest(request), status: reply.statusCode, ms: Math.round(reply.elapsedTime) };
    if (err) reply.log.error({ ...line, err }, 'request');
    else if (line.route === '/health' && line.status === 200) reply.log.debug(line, 'request');
    else reply.log.info(line, 'request');
  }

  override defaultErrorLog(err: Error, _request: FastifyRequest, reply: FastifyReply): void {
    if (reply.statusCode >= 500) reply.log.error({ err }, 'request failed');
  }
}

/** JSON lines with no tokens or personal details. */
export function logOptions(
  level: LogLevel,
  stream: { write(line: string): unknown },
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logController: new RequestLog(),
    logger: {
      level,
      stream,
      timestamp: () => `,"time":"${new Date().toISOString()}"`,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { req: describeRequest, err: describeError },
      hooks: {
        // A line with no message would take its error's, unfiltered.
        logMethod(args, write) {
          write.apply(this, args.length === 1 && typeof args[0] === 'object' ? [args[0], 'error'] : args);
        },
      },
    },
  };
}
