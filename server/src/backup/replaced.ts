import { existsSync } from 'node:fs';
import { rename, symlink } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { codeOf } from '../db/faults';
import { NewerDatabaseError } from '../db/migrations';
import { openDatabase } from '../db/open';
import type { Database } from '../db/tables';
import { DATABASE_FILE, makePrivateFolder, MEDIA_FOLDER } from '../serve/data';
import { copyWhole, syncFile, syncNames } from './durable';
import { writeSnapshot } from './rows';

// What a restore replaces is kept as a SQLite data folder inside DATA_DIR, which can be served or backed up.

export const isDamage = (error: unknown): boolean => /^SQLITE_(CORRUPT|NOTADB)/.test(codeOf(error));

/** The files are copied unread, since damage to them is a common reason to restore. */
async function copySqlite(from: string, to: string): Promise<void> {
  const names = [DATABASE_FILE, `${DATABASE_FILE}-wal`].filter((name) => existsSync(join(from, name)));
  for (const name of names) await copyWhole(join(from, name), join(to, name));
}

/** The folder appears under its name whole or not at all. */
async function publish(scratch: string, folder: string): Promise<void> {
  await syncNames(scratch, []);
  await rename(scratch, folder);
  // A restore removes no image, so the old records can share the media folder. Not every disk can link.
  await symlink(join('..', MEDIA_FOLDER), join(folder, MEDIA_FOLDER), 'junction').catch(() => undefined);
  await syncNames(folder, []);
  await syncNames(dirname(folder), []);
}

export async function keepSqlite(dataDir: string, scratch: string, folder: string): Promise<void> {
  await copySqlite(dataDir, scratch);
  if (existsSync(scratch)) await publish(scratch, folder);
}

export async function keepPostgres(db: Database, scratch: string, folder: string): Promise<void> {
  if (!(await db.selectFrom('companies').select('id').limit(1).executeTakeFirst())) return;
  await makePrivateFolder(scratch);
  await writeSnapshot(db, true, join(scratch, DATABASE_FILE));
  await syncFile(join(scratch, DATABASE_FILE));
  await publish(scratch, folder);
}

/**
 * Opens a copy of a kept folder, since opening migrates it. Undefined if there is no database,
 * or if it is damaged or a newer release's.
 */
export async function openReplaced(folder: string, scratch: string): Promise<Database | undefined> {
  if (!existsSync(join(folder, DATABASE_FILE))) return undefined;
  await copySqlite(folder, scratch);
  const sqlite = new Sqlite(join(scratch, DATABASE_FILE));
  try {
    // A damaged page can hide rows without any query failing.
    if (sqlite.pragma('integrity_check(1)', { simple: true }) === 'ok') return await openDatabase({ sqlite });
  } catch (error) {
    if (!isDamage(error) && !(error instanceof NewerDatabaseError)) throw error;
  }
  sqlite.close();
  return undefined;
}
