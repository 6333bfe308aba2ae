import { randomUUID } from 'node:crypto';
import { existsSync, realpathSync } from 'node:fs';
import { chmod, rename, rm, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { toTimestamp, type Timestamp } from '@jobcard/domain';
import Sqlite from 'better-sqlite3';
import { inFolder } from '../cli/operatorError';
import { NewerDatabaseError } from '../db/migrations';
import { openDatabase } from '../db/open';
import type { Database } from '../db/tables';
import { connect, DATABASE_FILE, lockData, makePrivateFolder, MEDIA_FOLDER } from '../serve/data';
import type { DataSettings } from '../settings';
import { afterRestore, type LostTime } from './afterRestore';
import { copyWhole, eachFile, sha256, syncFile, syncNames } from './durable';
import { refusal, verifyBackup, type Manifest } from './manifest';
import { loadIntoPostgres, writeSnapshot } from './rows';

export interface Restored {
  takenAt: Timestamp;
  /** A data folder holding what was there before, if anything was. */
  replaced: string | undefined;
}

interface Restore extends DataSettings {
  backup: string;
  manifest: Manifest;
  /** The backup's database, being made ready. */
  staged: string;
  replaced: string;
}

const WITH_JOURNAL = [`${DATABASE_FILE}-wal`, DATABASE_FILE];

async function closing<T>(db: Database, work: (db: Database) => Promise<T>): Promise<T> {
  return work(db).finally(() => db.destroy());
}

async function openStaged({ staged }: Restore): Promise<Database> {
  return openDatabase({ file: staged }).catch((error: unknown) => {
    throw error instanceof NewerDatabaseError
      ? refusal('A newer release made this backup. Restore it with that release.')
      : error;
  });
}

/** SQLite's files are copied unread, since damage to them is a common reason to restore. */
async function keepReplaced(job: Restore): Promise<void> {
  const { dataDir, databaseUrl, replaced } = job;
  if (databaseUrl) {
    await closing(await connect(job), async (db) => {
      if (!(await db.selectFrom('companies').select('id').limit(1).executeTakeFirst())) return;
      await makePrivateFolder(replaced);
      await writeSnapshot(db, true, join(replaced, DATABASE_FILE));
    });
  } else {
    for (const name of WITH_JOURNAL.filter((each) => existsSync(join(dataDir, each)))) {
      await copyWhole(join(dataDir, name), join(replaced, name));
    }
  }
  if (!existsSync(replaced)) return;
  // A restore removes no image, so the old records can share the media folder. Not every disk can link.
  await symlink(join('..', MEDIA_FOLDER), join(replaced, MEDIA_FOLDER), 'junction').catch(() => undefined);
  await syncNames(replaced, []);
}

function lastJobNumbersIn(file: string): LostTime['lastJobNumbers'] {
  let database: Sqlite.Database | undefined;
  try {
    database = new Sqlite(file, { readonly: true });
    return database.prepare('select id, "lastJobNumber" from companies').all() as LostTime['lastJobNumbers'];
  } catch {
    // There was no database, or it is past reading. The gap then goes by the backup's age alone.
    return undefined;
  } finally {
    database?.close();
  }
}

async function restoreImages({ backup, manifest, dataDir, replaced }: Restore): Promise<void> {
  const images = Object.keys(manifest.files).filter((path) => path !== DATABASE_FILE);
  await eachFile(images, async (path) => {
    const present = join(dataDir, path);
    if (existsSync(present)) {
      if ((await sha256(present)) === manifest.files[path]) return;
      await copyWhole(present, join(replaced, 'overwritten', path));
    }
    await copyWhole(join(backup, path), present);
  });
  await syncNames(dataDir, images);
}

async function swapDatabase(job: Restore): Promise<void> {
  if (job.databaseUrl) {
    return closing(await openStaged(job), async (staged) =>
      closing(await connect(job), (postgres) => loadIntoPostgres(staged, postgres)),
    );
  }
  await syncFile(job.staged);
  // SQLite would replay the old database's journal into the new one.
  for (const ending of ['-wal', '-shm']) await rm(join(job.dataDir, DATABASE_FILE + ending), { force: true });
  await syncNames(job.dataDir, []);
  await rename(job.staged, join(job.dataDir, DATABASE_FILE));
  await syncNames(job.dataDir, []);
}

/** Until the last step the old data still stands, so a failure before it changes no record. */
async function replaceData(job: Restore): Promise<void> {
  await copyWhole(join(job.backup, DATABASE_FILE), job.staged);
  // Backups are often kept read-only, and a copy inherits that.
  await chmod(job.staged, 0o600);
  await closing(await openStaged(job), async (staged) => {
    await keepReplaced(job);
    await afterRestore(staged, randomUUID, {
      milliseconds: Date.now() - Date.parse(job.manifest.takenAt),
      lastJobNumbers: lastJobNumbersIn(join(job.replaced, DATABASE_FILE)),
    });
  });
  await restoreImages(job);
  await swapDatabase(job);
}

export async function restore(settings: DataSettings, backup: string): Promise<Restored> {
  const { dataDir } = settings;
  const manifest = await verifyBackup(backup);
  return inFolder(dataDir, async () => {
    await makePrivateFolder(dataDir);
    if (realpathSync(dataDir) === realpathSync(backup))
      throw refusal('DATA_DIR cannot be the backup itself.');
    const release = await lockData(settings, 'alone');
    const replaced = join(dataDir, `replaced-${toTimestamp(Date.now()).replace(/[:.]/g, '-')}`);
    const staging = join(dataDir, 'restoring');
    const clearStaging = (): Promise<void> => rm(staging, { recursive: true, force: true });
    try {
      await clearStaging();
      await replaceData({ ...settings, backup, manifest, replaced, staged: join(staging, DATABASE_FILE) });
      return { takenAt: manifest.takenAt, replaced: existsSync(replaced) ? replaced : undefined };
    } finally {
      await clearStaging().finally(release);
    }
  });
}
