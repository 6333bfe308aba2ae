import {
  CompiledQuery,
  PostgresDialect,
  PostgresIntrospector,
  sql,
  type Dialect,
  type Kysely,
  type TableMetadata,
} from 'kysely';
import pg from 'pg';

/**
 * Only migrations list tables, and only by name. Kysely's own list reads every column of every schema,
 * and fails if a table of somebody else's is dropped meanwhile.
 */
async function ownTableNames(db: Kysely<unknown>): Promise<TableMetadata[]> {
  const { rows } = await sql<{ name: string; schema: string }>`
    select tablename as name, schemaname as schema from pg_tables where schemaname = current_schema()
  `.execute(db);
  return rows.map((table) => ({ ...table, isView: false, columns: [] }));
}

export function postgresDialect(connectionString: string): Dialect {
  const types = new pg.TypeOverrides();
  // Every bigint here is a safe integer, and so is every sum of them.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 30_000 });
  // A lost connection fails the query that meets it. Its error event, if unheard, would end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const dialect = new PostgresDialect({
    pool,
    // A server that loses power in the middle of a write would otherwise hold its company's lock for hours.
    async onCreateConnection(connection) {
      await connection.executeQuery(CompiledQuery.raw("set idle_in_transaction_session_timeout = '2min'"));
    },
  });
  dialect.createIntrospector = (db) =>
    Object.assign(new PostgresIntrospector(db), { getTables: () => ownTableNames(db) });
  return dialect;
}
