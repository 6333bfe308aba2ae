import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { inFolder, OperatorError, reasonOf } from '../cli/operatorError';
import { NewerDatabaseError } from '../db/migrations';
import { openDatabase } from '../db/open';
import type { Database } from '../db/tables';
import type { DataSettings } from '../settings';
import { tryLock, type LockMode, type Release } from './dataLock';

// A data folder and a backup are laid out alike.
export const DATABASE_FILE = 'jobcard.db';
export const MEDIA_FOLDER = 'media';

export interface OpenData {
  db: Database;
  close(): Promise<void>;
}

const IN_USE: Record<LockMode, string> = {
  shared: 'A restore is running on this data. Try again when it has finished.',
  alone: 'A server or a backup is using this data. Stop every server, then restore again.',
};

export const makePrivateFolder = (path: string): Promise<unknown> =>
  mkdir(path, { recursive: true, mode: 0o700 });

/** Puts a failure to reach the database into words. */
async function reaching<T>({ dataDir, databaseUrl }: DataSettings, work: () => Promise<T>): Promise<T> {
  try {
    return await (databaseUrl ? work() : inFolder(dataDir, work));
  } catch (error) {
    if (error instanceof NewerDatabaseError) throw new OperatorError(error.message);
    if (databaseUrl) throw new OperatorError(`Cannot use the database in DATABASE_URL: ${reasonOf(error)}`);
    throw error;
  }
}

export async function lockData(settings: DataSettings, mode: LockMode): Promise<Release> {
  const release = await reaching(settings, () => tryLock(settings, mode));
  if (!release) throw new OperatorError(IN_USE[mode]);
  return release;
}

/** For a caller that holds the lock. */
export function connect(settings: DataSettings): Promise<Database> {
  const { dataDir, databaseUrl: url } = settings;
  return reaching(settings, () => openDatabase(url ? { url } : { file: join(dataDir, DATABASE_FILE) }));
}

/** Opens the database, making it if need be, and keeps a restore out until it is closed. */
export async function openData(settings: DataSettings): Promise<OpenData> {
  const release = await lockData(settings, 'shared');
  try {
    const db = await connect(settings);
    return { db, close: () => db.destroy().finally(release) };
  } catch (error) {
    await release();
    throw error;
  }
}

/** For a command that works on a server's data, and must not quietly begin on none in the wrong place. */
export async function withData<T>(settings: DataSettings, work: (db: Database) => Promise<T>): Promise<T> {
  const { dataDir, databaseUrl } = settings;
  const noData = new OperatorError(
    `There is no data in ${databaseUrl ? 'the database in DATABASE_URL' : dataDir}. ` +
      'Run this command with the same DATA_DIR and DATABASE_URL as the server.',
  );
  if (!databaseUrl && !existsSync(join(dataDir, DATABASE_FILE))) throw noData;
  const { db, close } = await openData(settings);
  try {
    if (!(await db.selectFrom('installation').select('id').executeTakeFirst())) throw noData;
    return await inFolder(dataDir, () => work(db));
  } finally {
    await close();
  }
}
