import type { Schema } from 'yup';
import { check, fromLocal, type Checked, type Parsed, type Timestamp } from '@jobcard/domain';

export type Fields = Record<string, unknown>;

/** How a form's typed values become a request. Fields take the request's names where they can. */
export interface FormRules<Input> {
  schema: Schema<Input>;
  /** For fields that are typed as text and sent as something else, such as an amount. */
  parsers?: Record<string, (typed: string) => Parsed<unknown>>;
  /** For a request whose shape is not the form's. A field that could not be parsed is undefined. */
  toInput?: (fields: Fields) => Fields;
}

function parse<Input>(
  rules: FormRules<Input>,
  typed: Fields,
): { input: Fields; problems: Record<string, string> } {
  const fields = { ...typed };
  const problems: Record<string, string> = {};
  for (const [name, parser] of Object.entries(rules.parsers ?? {})) {
    const parsed = parser(String(typed[name]));
    fields[name] = parsed.ok ? parsed.value : undefined;
    if (!parsed.ok) problems[name] = parsed.message;
  }
  return { input: rules.toInput?.(fields) ?? fields, problems };
}

export function readForm<Input>(rules: FormRules<Input>, typed: Fields): Checked<Input> {
  const { input, problems } = parse(rules, typed);
  const checked = check(rules.schema, input);
  const [message] = Object.values(problems);
  if (message === undefined) return checked;
  return { ok: false, message, fields: { ...(checked.ok ? {} : checked.fields), ...problems } };
}

/** The part of `input` that the person changed. Sending no more than this cannot undo another's edit. */
export function changedPart<Input extends object>(
  rules: FormRules<Input>,
  opened: Fields,
  typed: Fields,
  input: Input,
): Partial<Input> {
  const [before, after] = [parse(rules, opened).input, parse(rules, typed).input];
  const changed = Object.entries(input).filter(
    ([name]) => JSON.stringify(before[name]) !== JSON.stringify(after[name]),
  );
  return Object.fromEntries(changed) as Partial<Input>;
}

/** A parsed day and time of day as one moment, in South African time. */
export const momentOf = (day: unknown, time: unknown): Timestamp | undefined =>
  typeof day === 'string' && typeof time === 'string' ? fromLocal(day, time) : undefined;

/** The field that shows a schema's message: `fields[2].options[0]` is typed into `fields.2.options`. */
export const fieldAt = (path: string): string => path.replace(/\[\d+]$/, '').replace(/\[(\d+)]/g, '.$1');
