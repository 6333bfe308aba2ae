import type { Page } from '@jobcard/domain';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import type { PageQuery } from '../http/listQuery';
import { readAfter, toPage } from '../http/paging';
import { comesAfter } from './keyset';
import type { Tables } from './tables';

/** The order of a long list, whose table has a column and an index for it. */
export const SORT_NAME = sql.ref<string>('sortName');

/** Orders a short list by a name, whatever its case. */
export const caseless = (column: string): Expression<string> => sql`lower(${sql.ref(column)})`;

/** One page of a query's rows, by `name` and then by id. */
export async function pageByName<Table extends keyof Tables, Row extends { id: string }, Item>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  name: Expression<string>,
  { after, limit }: Pick<PageQuery, 'after' | 'limit'>,
  itemOf: (row: Row) => Item,
): Promise<Page<Item>> {
  const rows = await query
    .select(sql<string>`${name}`.as('pageName'))
    .where(comesAfter([name, 'id'], readAfter(after, ['', ''])))
    .orderBy(name)
    .orderBy(sql.ref('id'))
    .limit(limit + 1)
    .execute();
  return toPage(rows as (Row & { pageName: string })[], limit, (row) => [row.pageName, row.id], itemOf);
}
