import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { inChunks, insertAll } from '../db/chunks';
import { DERIVED_TABLES } from '../db/schema/jobLists';
import type { Database, Tables } from '../db/tables';

// Tables are found by asking SQLite, so that a new one is backed up and carried over without being listed here.

export type Table = keyof Tables;
export type Row = Parameters<typeof insertAll>[2][number];

/** Few enough that a batch of the largest cards or exports still fits in memory. */
export const BATCH = 200;

/** Triggers fill these as the other tables' rows arrive. SQLite keeps a text index in tables named after it. */
const isDerived = (name: string): boolean => DERIVED_TABLES.some((table) => name.split('_')[0] === table);

/** The tables that have all of `columns`, in the order of their making, which puts each after those it refers to. */
export async function tablesOf(sqlite: Database, ...columns: string[]): Promise<Table[]> {
  const hasColumns = columns.map(
    (column) => sql`and ${column} in (select name from pragma_table_info(tables.name))`,
  );
  const { rows } = await sql<{ name: Table }>`
    select name from sqlite_master tables
    where type = 'table' and name not like 'sqlite%' and name not like 'kysely%' ${sql.join(hasColumns, sql` `)}
    order by rowid`.execute(sqlite);
  return rows.map(({ name }) => name).filter((name) => !isDerived(name));
}

/** Some of one company's rows: those whose `column` has one of `values`. */
export interface RowSet {
  table: Table;
  companyId: string;
  column: string;
  values: Iterable<string>;
}

export type Condition = RawBuilder<SqlBool>;

export const isAnyOf = (column: string, values: string[]): Condition =>
  sql`${sql.ref(column)} in (${sql.join(values)})`;

/** Runs `work` on a condition for each slice of the set. */
export async function eachSlice(
  { companyId, column, values }: RowSet,
  work: (condition: Condition) => Promise<unknown>,
): Promise<void> {
  await inChunks(values, async (slice) => {
    await work(sql`"companyId" = ${companyId} and ${isAnyOf(column, slice)}`);
    return [];
  });
}

export async function* batchesOf(
  sqlite: Database,
  table: Table,
  condition: Condition = sql`1 = 1`,
): AsyncGenerator<Row[]> {
  const batch: Row[] = [];
  for await (const row of sqlite.selectFrom(table).selectAll().where(condition).stream()) {
    if (batch.push(row) === BATCH) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}

export const eachBatch = (sqlite: Database, rowSet: RowSet, work: (rows: Row[]) => unknown): Promise<void> =>
  eachSlice(rowSet, async (condition) => {
    for await (const rows of batchesOf(sqlite, rowSet.table, condition)) await work(rows);
  });

/** Copies the rows that `target` lacks, and leaves its own as they are. */
export async function addMissingRows(
  sqlite: Database,
  target: Database,
  table: Table,
  condition?: Condition,
): Promise<void> {
  for await (const rows of batchesOf(sqlite, table, condition)) {
    await target
      .insertInto(table)
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}
