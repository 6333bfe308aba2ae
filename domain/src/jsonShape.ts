import { ArraySchema, ObjectSchema, ValidationError, type Schema } from 'yup';

const KIND_NAMES: Record<string, string> = {
  string: 'text',
  number: 'a number',
  boolean: 'true or false',
  array: 'a list',
  object: 'an object',
};

const kindOf = (value: unknown): string => (Array.isArray(value) ? 'array' : typeof value);

/**
 * JSON from outside, made safe to hand to yup. Left alone, yup throws a TypeError on a list where it
 * wants text and on a key such as `constructor`, turns `true` into text, and checks every item of a
 * list that is far past its limit. Fields that the schema lacks are dropped.
 */
export function shapedFor(schema: Schema, value: unknown, path = ''): unknown {
  const wanted = KIND_NAMES[schema.type];
  if (!wanted || value === undefined || (value === null && path !== '')) return value;
  // A query string has only text. Whether text will do for a number is the schema's to say.
  if (schema.type === 'number' && typeof value === 'string') return value;
  if (value === null || kindOf(value) !== schema.type) {
    throw new ValidationError(`${path || 'The input'} must be ${wanted}.`, undefined, path);
  }
  if (schema instanceof ArraySchema && Array.isArray(value)) {
    const limit = Number(
      schema.describe().tests.find((test) => test.name === 'max')?.params?.max ?? Infinity,
    );
    // One item too many is enough to get the schema's own message about the limit.
    return value
      .slice(0, limit + 1)
      .map((item, index) => shapedFor(schema.innerType as Schema, item, `${path}[${index}]`));
  }
  if (!(schema instanceof ObjectSchema)) return value;
  const shaped: Record<string, unknown> = {};
  for (const [key, field] of Object.entries(schema.fields)) {
    const given = (value as Record<string, unknown>)[key];
    if (given !== undefined) shaped[key] = shapedFor(field as Schema, given, path ? `${path}.${key}` : key);
  }
  return shaped;
}
