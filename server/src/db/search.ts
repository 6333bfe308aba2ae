import { searchable, searchWords } from '@jobcard/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** PostgreSQL takes no NUL in text. */
const withoutNul = (text: string): string => text.replaceAll('\0', ' ');

/** What a `searchText` or `sortName` column holds. */
export const foldForSearch = (...texts: (string | null)[]): string =>
  withoutNul(searchable(texts.filter(Boolean).join(' ')));

/** True where a folded column holds every word of the query, taken literally. */
export function hasWords(column: string, query: string): RawBuilder<SqlBool> {
  const tests = [...new Set(searchWords(withoutNul(query)))].map(
    (word) => sql`${sql.ref(column)} like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`,
  );
  if (tests.length === 0) return sql`1 = 1`;
  // Given many tests in plain sight, PostgreSQL expects one match and plans a join that is quadratic for more.
  return sql`coalesce(${sql.join(tests, sql` and `)}, false)`;
}
