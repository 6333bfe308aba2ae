import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { SortKey } from '../http/paging';

/** True for the rows that come after `key` in a list ordered by `columns`, and for all rows without a key. */
export function comesAfter(
  columns: (string | Expression<unknown>)[],
  key: SortKey | undefined,
  direction: 'asc' | 'desc' = 'asc',
): RawBuilder<SqlBool> {
  if (!key) return sql`1 = 1`;
  const row = sql.join(columns.map((column) => (typeof column === 'string' ? sql.ref(column) : column)));
  // PostgreSQL would give a bare number its column's type, and fail on one that is too large for it.
  const values = key.map((part) => (typeof part === 'number' ? sql`cast(${part} as bigint)` : part));
  return sql`(${row}) ${direction === 'asc' ? sql`>` : sql`<`} (${sql.join(values)})`;
}
