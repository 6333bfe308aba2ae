import { randomUUID } from 'node:crypto';
import { existsSync, realpathSync } from 'node:fs';
import { chmod, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { toTimestamp, type Timestamp } from '@jobcard/domain';
import { inFolder } from '../cli/operatorError';
import { NewerDatabaseError } from '../db/migrations';
import { openDatabase } from '../db/open';
import type { Database } from '../db/tables';
import { UNFINISHED } from '../media/store';
import { connect, DATABASE_FILE, lockData, makePrivateFolder } from '../serve/data';
import type { DataSettings } from '../settings';
import { afterRestore } from './afterRestore';
import { copyWhole, eachFile, sha256, syncFile, syncNames } from './durable';
import { newerBackup, refusal, verifyBackup, type Manifest } from './manifest';
import { keepPostgres, keepSqlite, lastJobNumbersIn } from './replaced';
import { loadIntoPostgres } from './rows';

export interface Restored {
  takenAt: Timestamp;
  /** The folders that hold what was there before. */
  replaced: string[];
}

interface Restore extends DataSettings {
  backup: string;
  manifest: Manifest;
  /** The backup's database, being made ready. */
  staged: string;
  kept: { files: string; postgres: string };
}

async function using<T>(opening: Promise<Database>, work: (db: Database) => Promise<T>): Promise<T> {
  const db = await opening;
  return work(db).finally(() => db.destroy());
}

const openStaged = (file: string): Promise<Database> =>
  openDatabase({ file }).catch((error: unknown) => {
    throw error instanceof NewerDatabaseError ? newerBackup() : error;
  });

async function restoreImages({ backup, manifest, dataDir, kept }: Restore): Promise<void> {
  const images = Object.keys(manifest.files).filter((path) => path !== DATABASE_FILE);
  await eachFile(images, async (path) => {
    const present = join(dataDir, path);
    if (existsSync(present)) {
      if ((await sha256(present)) === manifest.files[path]) return;
      await copyWhole(present, join(kept.files, 'overwritten', path));
    }
    await copyWhole(join(backup, path), present);
  });
  await syncNames(dataDir, images);
}

async function swapDatabase(job: Restore): Promise<void> {
  const { dataDir, databaseUrl, staged } = job;
  const live = join(dataDir, DATABASE_FILE);
  if (databaseUrl) {
    await using(openStaged(staged), (rows) =>
      using(connect(job), (postgres) => loadIntoPostgres(rows, postgres)),
    );
    // Left in place, it would be served or backed up whenever DATABASE_URL is forgotten.
    await rm(live, { force: true });
  }
  // SQLite would replay the old database's journal into the new one.
  for (const ending of ['-wal', '-shm']) await rm(live + ending, { force: true });
  await syncNames(dataDir, []);
  if (databaseUrl) return;
  await syncFile(staged);
  await rename(staged, live);
  await syncNames(dataDir, []);
}

/** Until the last step the old data still stands, so a failure before it changes no record. */
async function replaceData(job: Restore): Promise<void> {
  const { backup, manifest, dataDir, databaseUrl, staged, kept } = job;
  await copyWhole(join(backup, DATABASE_FILE), staged);
  // Backups are often kept read-only, and a copy inherits that.
  await chmod(staged, 0o600);
  await using(openStaged(staged), async (db) => {
    if (databaseUrl) await using(connect(job), (postgres) => keepPostgres(postgres, kept.postgres));
    await keepSqlite(dataDir, kept.files);
    await afterRestore(db, randomUUID, {
      milliseconds: Date.now() - Date.parse(manifest.takenAt),
      lastJobNumbers: Object.values(kept).flatMap(lastJobNumbersIn),
    });
  });
  await restoreImages(job);
  await swapDatabase(job);
}

/** A restore into PostgreSQL also puts aside a SQLite database in the same folder, so it needs both locks. */
async function alone(settings: DataSettings, work: () => Promise<void>): Promise<void> {
  const { dataDir, databaseUrl } = settings;
  const release = await lockData(settings, 'alone');
  const alsoSqlite = databaseUrl && existsSync(join(dataDir, DATABASE_FILE));
  await (alsoSqlite ? alone({ dataDir, databaseUrl: undefined }, work) : work()).finally(release);
}

export async function restore(settings: DataSettings, backup: string): Promise<Restored> {
  const { dataDir } = settings;
  const manifest = await verifyBackup(backup);
  const files = join(dataDir, `replaced-${toTimestamp(Date.now()).replace(/[:.]/g, '-')}`);
  const kept = { files, postgres: `${files}-postgres` };
  const staging = join(dataDir, `restore${UNFINISHED}`);
  const clearStaging = (): Promise<void> => rm(staging, { recursive: true, force: true });

  await inFolder(dataDir, async () => {
    await makePrivateFolder(dataDir);
    if (realpathSync(dataDir) === realpathSync(backup))
      throw refusal('DATA_DIR cannot be the backup itself.');
    await alone(settings, async () => {
      await clearStaging();
      const staged = join(staging, DATABASE_FILE);
      await replaceData({ ...settings, backup, manifest, kept, staged }).finally(clearStaging);
    });
  });
  return { takenAt: manifest.takenAt, replaced: Object.values(kept).filter((folder) => existsSync(folder)) };
}
