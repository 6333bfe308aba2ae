import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, sql, SqliteAdapter, SqliteDialect, type Dialect } from 'kysely';
import pg from 'pg';
import { migrate } from './migrations';
import type { Database, Tables } from './tables';

export type DatabaseSource =
  /** A SQLite file, or `:memory:`. */
  | { file: string }
  /** A SQLite connection that the caller keeps a hold on, for instance to copy it. */
  | { sqlite: Sqlite.Database }
  | { url: string };

/** SQLite can roll a schema change back, though Kysely assumes not. A power cut then leaves no half migration. */
class AtomicMigrations extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** Kysely prepares each statement afresh. Long ones, such as inserts of many rows, seldom recur and are not kept. */
function reusingStatements(database: Sqlite.Database): (text: string) => Sqlite.Statement {
  const statements = new Map<string, Sqlite.Statement>();
  return (text) => {
    const statement = statements.get(text) ?? database.prepare(text);
    if (statements.size >= 500) statements.clear();
    if (text.length < 2_000) statements.set(text, statement);
    return statement;
  };
}

function sqliteDialect(database: Sqlite.Database): Dialect {
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  const dialect = new SqliteDialect({
    database: { prepare: reusingStatements(database), close: () => database.close() },
  });
  dialect.createAdapter = () => new AtomicMigrations();
  return dialect;
}

function postgresDialect(connectionString: string): Dialect {
  const types = new pg.TypeOverrides();
  // Every bigint here is a safe integer, and so is every sum of them.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 30_000 });
  // A lost connection fails the query that meets it. Its error event, if unheard, would end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}

async function currentSchema(db: Database): Promise<string> {
  const { name } = await db.selectNoFrom(sql<string>`current_schema()`.as('name')).executeTakeFirstOrThrow();
  return name;
}

/** Opens the database and brings its schema up to date. Close it with `destroy()`. */
export async function openDatabase(source: DatabaseSource): Promise<Database> {
  const dialect =
    'url' in source
      ? postgresDialect(source.url)
      : sqliteDialect('file' in source ? new Sqlite(source.file) : source.sqlite);
  const db = new Kysely<Tables>({ dialect });
  try {
    await migrate(db, 'url' in source ? await currentSchema(db) : undefined);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
