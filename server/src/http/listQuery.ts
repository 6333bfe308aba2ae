import { string, type InferType, type StringSchema } from 'yup';
import type { pageQuery } from './paging';

export type PageQuery = InferType<typeof pageQuery>;

/** A filter that `=true` turns on. */
export const switchParam = (): StringSchema<'true' | 'false' | undefined> =>
  string().oneOf(['true', 'false'] as const, '${path} must be true or false.');
