import type { TypedField, TypedTemplate } from './typedTemplate';

const same = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

const valuesOf = (field: TypedField | undefined): unknown =>
  field && [field.label, field.type, field.options, field.required];

const fieldIn = ({ fields }: TypedTemplate, key: string): TypedField | undefined =>
  fields.find((field) => field.key === key);

const differs = (a: TypedTemplate, b: TypedTemplate, key: string): boolean =>
  !same(valuesOf(fieldIn(a, key)), valuesOf(fieldIn(b, key)));

/** What was done to `base` to make `theirs`, such as `added “Ladder”`. */
export function describeEdits(base: TypedTemplate, theirs: TypedTemplate): string[] {
  return [
    ...(theirs.name === base.name ? [] : [`renamed the form to “${theirs.name}”`]),
    ...theirs.fields
      .filter(({ key }) => differs(base, theirs, key))
      .map(({ key, label }) => `${fieldIn(base, key) ? 'changed' : 'added'} “${label}”`),
    ...base.fields.filter(({ key }) => !fieldIn(theirs, key)).map(({ label }) => `deleted “${label}”`),
  ];
}

/** Two edits of `base` as one, in my order and with their new fields last. Where both changed a field, mine stands. */
export function mergeTemplates(
  base: TypedTemplate,
  mine: TypedTemplate,
  theirs: TypedTemplate,
): TypedTemplate {
  const keys = new Set([...mine.fields, ...theirs.fields].map(({ key }) => key));
  return {
    name: mine.name === base.name ? theirs.name : mine.name,
    fields: [...keys].flatMap((key) => fieldIn(differs(base, mine, key) ? mine : theirs, key) ?? []),
  };
}
