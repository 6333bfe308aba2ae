import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { syncFile, syncNames } from './durable';
import { refusal } from './manifest';
import { isDamage } from './replaced';

/** Moves the journal's rows into the database's own file. A damaged database has no whole state to keep. */
function checkpoint(file: string): void {
  const database = new Sqlite(file);
  try {
    if (database.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) !== 0) {
      throw refusal(`Another program has ${file} open. Close it, then restore again.`);
    }
  } catch (error) {
    if (!isDamage(error)) throw error;
  } finally {
    database.close();
  }
}

/**
 * Leaves the database whole in one file, which one step can then replace or remove.
 * The journal cannot stay, since SQLite would replay it into the next database of that name.
 */
async function dropJournal(file: string): Promise<void> {
  if (existsSync(file)) {
    checkpoint(file);
    await syncFile(file);
  }
  for (const ending of ['-wal', '-shm']) await rm(file + ending, { force: true });
  await syncNames(dirname(file), []);
}

export async function replaceSqlite(live: string, staged: string): Promise<void> {
  await dropJournal(live);
  await syncFile(staged);
  await rename(staged, live);
  await syncNames(dirname(live), []);
}

export async function removeSqlite(live: string): Promise<void> {
  await dropJournal(live);
  await rm(live, { force: true });
  await syncNames(dirname(live), []);
}
