import type { Parsed } from '@jobcard/domain';
import { string, type StringSchema } from 'yup';

/** Text that `parse` understands, left as typed. */
export const typedText = (parse: (typed: string) => Parsed<unknown>): StringSchema<string> =>
  string()
    .defined()
    .test((typed, { createError }) => {
      const parsed = parse(typed);
      return parsed.ok || createError({ message: () => parsed.message });
    });

/** The value of text that its schema has already passed. */
export function valueOf<T>(parsed: Parsed<T>): T {
  if (!parsed.ok) throw new Error(parsed.message);
  return parsed.value;
}
