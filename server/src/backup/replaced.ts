import { existsSync } from 'node:fs';
import { symlink } from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import type { Database } from '../db/tables';
import { DATABASE_FILE, makePrivateFolder, MEDIA_FOLDER } from '../serve/data';
import type { LostTime } from './afterRestore';
import { copyWhole, syncNames } from './durable';
import { writeSnapshot } from './rows';

// What a restore replaces is kept as a SQLite data folder inside DATA_DIR, which can be served or backed up.

async function finish(folder: string): Promise<void> {
  // A restore removes no image, so the old records can share the media folder. Not every disk can link.
  await symlink(join('..', MEDIA_FOLDER), join(folder, MEDIA_FOLDER), 'junction').catch(() => undefined);
  await syncNames(folder, []);
  await syncNames(join(folder, '..'), []);
}

/** The files are copied unread, since damage to them is a common reason to restore. */
export async function keepSqlite(dataDir: string, folder: string): Promise<void> {
  const names = [DATABASE_FILE, `${DATABASE_FILE}-wal`].filter((name) => existsSync(join(dataDir, name)));
  for (const name of names) await copyWhole(join(dataDir, name), join(folder, name));
  if (names.length > 0) await finish(folder);
}

export async function keepPostgres(db: Database, folder: string): Promise<void> {
  if (!(await db.selectFrom('companies').select('id').limit(1).executeTakeFirst())) return;
  await makePrivateFolder(folder);
  await writeSnapshot(db, true, join(folder, DATABASE_FILE));
  await finish(folder);
}

export function lastJobNumbersIn(folder: string): NonNullable<LostTime['lastJobNumbers']> {
  let database: Sqlite.Database | undefined;
  try {
    database = new Sqlite(join(folder, DATABASE_FILE), { readonly: true });
    return database
      .prepare<[], { id: string; lastJobNumber: number }>('select id, "lastJobNumber" from companies')
      .all();
  } catch {
    // There was no database, or it is past reading. The gap then goes by the backup's age alone.
    return [];
  } finally {
    database?.close();
  }
}
