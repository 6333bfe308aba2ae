import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import pg from 'pg';
import { codeOf } from '../db/faults';
import type { DataSettings } from '../settings';

/** Servers and backups share the data. A restore must have it alone. */
export type LockMode = 'shared' | 'alone';
export type Release = () => Promise<void>;

/** SQLite's file locks are the operating system's, so a killed process leaves none behind. */
function lockFile(path: string, mode: LockMode): Release | undefined {
  const file = new Sqlite(path, { timeout: 0 });
  try {
    file.pragma('journal_mode = MEMORY');
    file.exec(mode === 'alone' ? 'begin exclusive' : 'begin; select * from sqlite_master');
    return async () => void file.close();
  } catch (error) {
    file.close();
    if (codeOf(error) === 'SQLITE_BUSY') return undefined;
    throw error;
  }
}

async function lockedConnection(connectionString: string, mode: LockMode): Promise<pg.Client | undefined> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000, keepAlive: true });
  // A lost connection also ends, which is what the holder listens for.
  client.on('error', () => undefined);
  let locked = false;
  try {
    await client.connect();
    const take = mode === 'alone' ? 'pg_try_advisory_lock' : 'pg_try_advisory_lock_shared';
    const { rows } = await client.query<{ taken: boolean }>(
      `select ${take}(hashtext('jobcard'), hashtext(coalesce(current_schema(), ''))) as taken`,
    );
    locked = rows[0]?.taken === true;
    return locked ? client : undefined;
  } finally {
    if (!locked) await client.end();
  }
}

/** An advisory lock lasts as long as its connection, so it is taken again after PostgreSQL restarts. */
async function lockPostgres(url: string, mode: LockMode): Promise<Release | undefined> {
  let holder = await lockedConnection(url, mode);
  let released = false;
  async function retake(): Promise<void> {
    holder = undefined;
    while (!released && !holder) {
      holder = await lockedConnection(url, mode).catch(() => sleep(1_000, undefined, { ref: false }));
      if (!holder) await sleep(100, undefined, { ref: false });
    }
    if (released) await holder?.end();
    else watch();
  }
  const watch = (): void => void holder?.once('end', () => void retake());
  if (!holder) return undefined;
  watch();
  return async () => {
    released = true;
    await holder?.end();
  };
}

/** Undefined when another process holds the lock in a way that rules this one out. */
export async function tryLock(
  { dataDir, databaseUrl }: DataSettings,
  mode: LockMode,
): Promise<Release | undefined> {
  return databaseUrl ? lockPostgres(databaseUrl, mode) : lockFile(join(dataDir, 'jobcard.lock'), mode);
}
