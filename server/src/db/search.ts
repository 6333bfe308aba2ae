import { searchable, searchWords } from '@jobcard/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** PostgreSQL takes no NUL in text. */
const withoutNul = (text: string): string => text.replaceAll('\0', ' ');

/** What a `searchText` or `sortName` column holds. */
export const foldForSearch = (...texts: (string | null)[]): string =>
  withoutNul(searchable(texts.filter(Boolean).join(' ')));

/** True where a folded column holds every word of the query, taken literally. */
export function hasWords(column: string, query: string): RawBuilder<SqlBool> {
  const tests = searchWords(withoutNul(query)).map(
    (word) => sql`${sql.ref(column)} like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`,
  );
  return tests.length === 0 ? sql`1 = 1` : sql`(${sql.join(tests, sql` and `)})`;
}
