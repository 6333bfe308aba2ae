import { sql } from 'kysely';
import { insertAll } from '../db/chunks';
import { openDatabase } from '../db/open';
import { DERIVED_TABLES } from '../db/schema/jobLists';
import type { Database } from '../db/tables';
import { readTogether } from '../db/write';
import { BATCH, batchesOf, tablesOf, type Row } from './tables';

// Both databases have the same tables, so a backup of either is a SQLite file, and restores into either.

async function copyOutOfPostgres(snapshot: Database, sqlite: Database): Promise<void> {
  for (const table of await tablesOf(sqlite)) {
    await sql`declare batch no scroll cursor for select * from ${sql.table(table)}`.execute(snapshot);
    for (let more = true; more;) {
      const { rows } = await sql<Row>`fetch ${sql.lit(BATCH)} from batch`.execute(snapshot);
      await insertAll(sqlite, table, rows);
      more = rows.length === BATCH;
    }
    await sql`close batch`.execute(snapshot);
  }
}

/** Writes the database as it is at one moment into a new SQLite file, while others go on writing. */
export async function writeSnapshot(db: Database, isPostgres: boolean, file: string): Promise<void> {
  if (!isPostgres) return void (await sql`vacuum into ${file}`.execute(db));
  const sqlite = await openDatabase({ file });
  try {
    await readTogether(db, (snapshot) =>
      sqlite.transaction().execute((copy) => copyOutOfPostgres(snapshot, copy)),
    );
  } finally {
    await sqlite.destroy();
  }
}

/** Replaces every row in PostgreSQL, in one transaction. */
export async function loadIntoPostgres(sqlite: Database, postgres: Database): Promise<void> {
  const tables = await tablesOf(sqlite);
  const names = sql.join([...tables, ...DERIVED_TABLES].map((table) => sql.table(table)));
  await postgres.transaction().execute(async (target) => {
    await sql`truncate ${names}`.execute(target);
    for (const table of tables) {
      for await (const rows of batchesOf(sqlite, table)) await insertAll(target, table, rows);
    }
    await sql`analyze ${names}`.execute(target);
  });
}
