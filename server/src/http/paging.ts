import { trimmedText, type Page } from '@jobcard/domain';
import { number, object, string } from 'yup';
import { errors } from './errors';

const LIMIT_MESSAGE = 'limit must be a whole number from 1 to 200.';

/** What every list takes. Add a list's own filters with `.shape()`. */
export const pageQuery = object({
  q: trimmedText(200).default(''),
  after: string().typeError('after must be text.'),
  limit: number()
    .typeError(LIMIT_MESSAGE)
    .integer(LIMIT_MESSAGE)
    .min(1, LIMIT_MESSAGE)
    .max(200, LIMIT_MESSAGE)
    .default(50),
});

/** The values of a row that its list is ordered by. */
export type SortKey = (string | number)[];

export const encodeKey = (key: SortKey): string => Buffer.from(JSON.stringify(key)).toString('base64url');

/** The key in `text` if its parts have the types of `example`'s. */
export function decodeKey<K extends SortKey>(text: string, example: [...K]): K | undefined {
  let key: unknown;
  try {
    key = JSON.parse(Buffer.from(text, 'base64url').toString());
  } catch {
    return undefined;
  }
  const fits = (part: unknown, at: number): boolean =>
    typeof example[at] === 'number'
      ? Number.isSafeInteger(part)
      : typeof part === 'string' && !part.includes('\0');
  return Array.isArray(key) && key.length === example.length && key.every(fits) ? (key as K) : undefined;
}

/** The key that `?after=` carries, or undefined on the first page. */
export function readAfter<K extends SortKey>(after: string | undefined, example: [...K]): K | undefined {
  if (after === undefined) return undefined;
  const key = decodeKey(after, example);
  if (!key) throw errors.invalidField('after', "after must be the previous page's next.");
  return key;
}

/** Makes a page of rows that were fetched with `limit + 1`. */
export function toPage<R, T>(
  rows: R[],
  limit: number,
  keyOf: (row: R) => SortKey,
  itemOf: (row: R) => T,
): Page<T> {
  const shown = rows.slice(0, limit);
  const last = rows.length > limit ? shown.at(-1) : undefined;
  return {
    items: shown.map((row) => itemOf(row)),
    ...(last !== undefined && { next: encodeKey(keyOf(last)) }),
  };
}
