import Sqlite from 'better-sqlite3';
import { Kysely, sql } from 'kysely';
import { migrate } from './migrations';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Database, Tables } from './tables';

export type DatabaseSource =
  /** A SQLite file, or `:memory:`. */
  | { file: string }
  /** A SQLite connection that the caller keeps a hold on, for instance to copy it. */
  | { sqlite: Sqlite.Database }
  | { url: string };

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
