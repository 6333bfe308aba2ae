import type Sqlite from 'better-sqlite3';
import { SqliteAdapter, SqliteDialect, type Dialect } from 'kysely';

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

export function sqliteDialect(database: Sqlite.Database): Dialect {
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  const dialect = new SqliteDialect({
    database: {
      prepare: reusingStatements(database),
      close: () => database.close(),
      // On a full disk SQLite rolls back by itself. This tells Kysely, whose own rollback would hide the cause.
      get inTransaction() {
        return database.inTransaction;
      },
    },
  });
  dialect.createAdapter = () => new AtomicMigrations();
  return dialect;
}
