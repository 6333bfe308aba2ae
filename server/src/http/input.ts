import { check, excerpt, isRecord, isUuid } from '@jobcard/domain';
import type { FastifyRequest } from 'fastify';
import type { Schema } from 'yup';
import { errors } from './errors';

/** yup quotes a value of the wrong type, however long it is. */
export const shortened = (message: string): string => excerpt(message, 400);

function checked<T>(schema: Schema<T>, value: unknown): T {
  const result = check(schema, value);
  if (result.ok) return result.value;
  const fields = Object.entries(result.fields).map(([path, message]) => [path, shortened(message)]);
  throw errors.invalid(shortened(result.message), Object.fromEntries(fields));
}

/** The body as its schema cleans it, or a 400 with a message for each field. */
export function readBody<T>(request: FastifyRequest, schema: Schema<T>): T {
  const body = request.body ?? {};
  if (!isRecord(body)) throw errors.invalid('The body must be a JSON object.');
  return checked(schema, body);
}

/** Likewise for the query string, where an empty value counts as left out. */
export function readQuery<T>(request: FastifyRequest, schema: Schema<T>): T {
  const given = Object.entries(request.query as Record<string, unknown>).filter(([, value]) => value !== '');
  return checked(schema, Object.fromEntries(given));
}

/** The path's `:id`. One that is no UUID answers as a `thing` that does not exist. */
export function readId(request: FastifyRequest, thing: string): string {
  const { id } = request.params as { id?: string };
  if (!isUuid(id)) throw errors.notFound(thing);
  return id.toLowerCase();
}
