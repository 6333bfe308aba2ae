import {
  isTimestamp,
  OP_STATUSES,
  SECOND,
  type ApiError,
  type LeanPage,
  type LeanPushReply,
  type LoginReply,
  type OutboxOp,
  type Tokens,
} from '@jobcard/domain';
import type { AxiosResponse } from 'axios';
import { strangeAnswer, SyncFailure } from './failure';

// A top-up page or a cut connection can answer anything with any status, so a reply counts only by its shape.

const fieldsOf = (value: unknown): Record<string, unknown> =>
  typeof value === 'object' && value !== null ? (value as Record<string, unknown>) : {};

const hasText = (value: unknown, ...names: string[]): boolean =>
  names.every((name) => typeof fieldsOf(value)[name] === 'string');

/** A lean page leaves out its empty lists. */
const isListOf = (value: unknown, isItem: (item: unknown) => boolean): boolean =>
  value === undefined || (Array.isArray(value) && value.every(isItem));

export function errorIn(body: unknown): ApiError | undefined {
  const { error } = fieldsOf(body);
  return hasText(error, 'code', 'message') ? (error as ApiError) : undefined;
}

export const isTokens = (body: unknown): body is Tokens => hasText(body, 'accessToken', 'refreshToken');

export const isLoginReply = (body: unknown): body is LoginReply =>
  isTokens(body) && hasText(fieldsOf(body).user, 'id') && hasText(fieldsOf(body).company, 'id');

export function isPage(body: unknown): body is LeanPage {
  const page = fieldsOf(body);
  const { serverTime, since = '', more = false, epoch, company } = page;
  return (
    isTimestamp(String(serverTime)) &&
    typeof since === 'string' &&
    typeof more === 'boolean' &&
    (epoch === undefined || (typeof epoch === 'string' && hasText(company, 'id'))) &&
    isListOf(page.removedJobIds, (id) => typeof id === 'string') &&
    isListOf(page.stockLevels, (level) => hasText(level, 'storeId', 'productId')) &&
    isListOf(page.decisions, (decided) => Array.isArray(fieldsOf(decided).opIds)) &&
    [page.jobs, page.clients, page.products, page.stores, page.templates].every((rows) =>
      isListOf(rows, (row) => hasText(row, 'id')),
    )
  );
}

/** Each op has a result of its own, or is among those counted as applied. */
export const answersEvery =
  (ops: OutboxOp[]) =>
  (body: unknown): body is LeanPushReply => {
    const { results, applied, pull } = fieldsOf(body);
    const listed = results ?? (applied === undefined ? undefined : []);
    if (!Array.isArray(listed) || (pull !== undefined && !isPage(pull))) return false;
    const statuses = new Map(listed.map(fieldsOf).map(({ id, status }) => [id, status]));
    return (
      [...statuses.values()].every((given) => OP_STATUSES.some((status) => status === given)) &&
      ops.filter(({ id }) => !statuses.has(id)).length === (applied ?? 0)
    );
  };

/** `Retry-After` is a number of seconds or, from some proxies, a date. */
function retryAfterIn(headers: AxiosResponse['headers']): number | undefined {
  const given = String(headers['retry-after']);
  const wait = /^\d+$/.test(given)
    ? Number(given) * SECOND
    : Date.parse(given) - Date.parse(String(headers.date));
  return wait > 0 ? wait : undefined;
}

/** The body, if it is the success that was asked for. Otherwise throws a `SyncFailure`. */
export function bodyOf<T>(
  { status, data, headers }: AxiosResponse<unknown>,
  isExpected: (body: unknown) => body is T,
): T {
  if (status >= 200 && status < 300 && isExpected(data)) return data;
  const error = status >= 400 ? errorIn(data) : undefined;
  const details = { status, error, retryAfter: retryAfterIn(headers) };
  if (error) throw new SyncFailure('server', error.message, details);
  if (status === 429) throw new SyncFailure('server', 'The server is busy just now.', details);
  if (status >= 500) throw new SyncFailure('server', 'The server is not working just now.', details);
  throw strangeAnswer(status);
}
