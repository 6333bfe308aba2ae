import { number, string, ValidationError, type NumberSchema, type Schema, type StringSchema } from 'yup';
import { isCalendarDate, isTimestamp, normaliseTimestamp } from './dates';
import { shapedFor } from './jsonShape';
import { LIMITS } from './limits';
import type { Parsed } from './text/parsed';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
export const isUuid = (text: unknown): text is string => typeof text === 'string' && UUID.test(text);

/** Text that is stored in the form that `parse` gives, or refused with its message. */
export function parsedText(parse: (typed: string) => Parsed<string | null>): StringSchema {
  return string()
    .transform((value: unknown) => {
      const parsed = typeof value === 'string' ? parse(value) : undefined;
      return parsed?.ok ? parsed.value : value;
    })
    .test((value, { createError }) => {
      const parsed = typeof value === 'string' ? parse(value) : undefined;
      return !parsed || parsed.ok || createError({ message: () => parsed.message });
    });
}

/** A JSON number. Text is never converted, since yup would read `1 5` as 15. */
export const checkedNumber = (problemOf: (value: number) => string | undefined): NumberSchema =>
  number()
    .transform((_converted: unknown, given: unknown) => given)
    .typeError('${path} must be a number.')
    .test((value, { createError }) => {
      const message = typeof value === 'number' ? problemOf(value) : undefined;
      return !message || createError({ message });
    });

export const uuidText = (): StringSchema =>
  string().lowercase().matches(UUID, { message: '${path} must be a UUID.', excludeEmptyString: false });

export const timestampText = (): StringSchema =>
  string()
    .transform((value: unknown) =>
      typeof value === 'string' && isTimestamp(value) ? normaliseTimestamp(value) : value,
    )
    .test(
      'timestamp',
      '${path} must be an ISO 8601 time with its zone, such as 2027-01-06T08:00:00Z.',
      (value) => typeof value !== 'string' || isTimestamp(value),
    );

export const calendarDateText = (): StringSchema =>
  string().test(
    'date',
    'Enter a date as YYYY-MM-DD.',
    (value) => value === undefined || isCalendarDate(value),
  );

/** Trimmed text. PostgreSQL cannot store a NUL, and nobody types one. */
export const trimmedText = (maxLength: number): StringSchema =>
  string()
    .typeError('${path} must be text.')
    .trim()
    .max(maxLength, 'Use at most ${max} characters.')
    .test('printable', 'Remove the NUL character.', (value) => !value?.includes('\0'));

export const nameText = (missing: string): StringSchema<string> =>
  trimmedText(LIMITS.nameLength).required(missing);

export const chosenId = (missing: string): StringSchema<string> =>
  string()
    .lowercase()
    .required(missing)
    .test('uuid', '${path} must be a UUID.', (value) => !value || isUuid(value));

export const allDiffer = (values?: unknown[]): boolean => !values || new Set(values).size === values.length;

export type Checked<T> =
  { ok: true; value: T } | { ok: false; message: string; fields: Record<string, string> };

/** Cleans a value by its schema, or gives the first message for each field that is wrong. */
export function check<T>(schema: Schema<T>, value: unknown, { abortEarly = false } = {}): Checked<T> {
  try {
    return {
      ok: true,
      value: schema.validateSync(shapedFor(schema, value), { abortEarly, disableStackTrace: true }),
    };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const problems = error.inner.length > 0 ? error.inner : [error];
    const fields = Object.fromEntries(
      [...problems].reverse().map(({ path, message }) => [path ?? '', message]),
    );
    return { ok: false, message: problems[0]?.message ?? error.message, fields };
  }
}
