import { randomUUID } from 'node:crypto';
import { existsSync, realpathSync } from 'node:fs';
import { chmod, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { toTimestamp, type Timestamp } from '@jobcard/domain';
import { inFolder } from '../cli/operatorError';
import { isUniqueViolation } from '../db/faults';
import { NewerDatabaseError } from '../db/migrations';
import { openDatabase } from '../db/open';
import type { Database } from '../db/tables';
import { UNFINISHED } from '../media/store';
import { connect, DATABASE_FILE, lockData, makePrivateFolder } from '../serve/data';
import type { DataSettings } from '../settings';
import { afterRestore, type RestoreOutcome } from './afterRestore';
import { copyWhole, eachFile, sha256, syncNames } from './durable';
import { newerBackup, refusal, verifyBackup, type Manifest } from './manifest';
import { keepPostgres, keepSqlite, openReplaced } from './replaced';
import { loadIntoPostgres } from './rows';
import { removeSqlite, replaceSqlite } from './swap';

export interface Restored extends RestoreOutcome {
  takenAt: Timestamp;
  /** The folders that hold what was there before. */
  replaced: string[];
}

interface Restore extends DataSettings {
  backup: string;
  manifest: Manifest;
  /** The folder in which the backup's database is made ready. */
  staging: string;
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
  const live = join(job.dataDir, DATABASE_FILE);
  const staged = join(job.staging, DATABASE_FILE);
  if (!job.databaseUrl) return replaceSqlite(live, staged);
  await using(openStaged(staged), (rows) =>
    using(connect(job), (postgres) => loadIntoPostgres(rows, postgres)),
  );
  // Left in place, it would be served or backed up whenever DATABASE_URL is forgotten.
  await removeSqlite(live);
}

/** Keeps the present records, and readies the backup's with them. */
async function prepare(db: Database, job: Restore): Promise<RestoreOutcome> {
  const { manifest, dataDir, databaseUrl, staging, kept } = job;
  const scratch = join(staging, 'replaced');
  if (databaseUrl) await using(connect(job), (postgres) => keepPostgres(postgres, scratch, kept.postgres));
  await keepSqlite(dataDir, scratch, kept.files);
  const replaced = await openReplaced(existsSync(kept.postgres) ? kept.postgres : kept.files, scratch);
  const options = { newId: randomUUID, now: Date.now(), takenAt: manifest.takenAt, replaced };
  try {
    return await afterRestore(db, options);
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    throw refusal(
      'The backup and the present database have each gone on by themselves, and gave one number to two jobs. ' +
        'Restore into an empty DATA_DIR or database.',
    );
  } finally {
    await replaced?.destroy();
  }
}

/** The old data stands until one rename or one commit, so a failure or a kill leaves it or the new, whole. */
async function replaceData(job: Restore): Promise<RestoreOutcome> {
  const staged = join(job.staging, DATABASE_FILE);
  await copyWhole(join(job.backup, DATABASE_FILE), staged);
  // Backups are often kept read-only, and a copy inherits that.
  await chmod(staged, 0o600);
  const outcome = await using(openStaged(staged), (db) => prepare(db, job));
  await restoreImages(job);
  await swapDatabase(job);
  return outcome;
}

/** A restore into PostgreSQL also puts aside a SQLite database in the same folder, so it needs both locks. */
async function alone<T>(settings: DataSettings, work: () => Promise<T>): Promise<T> {
  const { dataDir, databaseUrl } = settings;
  const release = await lockData(settings, 'alone');
  const alsoSqlite = databaseUrl && existsSync(join(dataDir, DATABASE_FILE));
  return (alsoSqlite ? alone({ dataDir, databaseUrl: undefined }, work) : work()).finally(release);
}

export async function restore(settings: DataSettings, backup: string): Promise<Restored> {
  const { dataDir } = settings;
  const manifest = await verifyBackup(backup);
  const files = join(dataDir, `replaced-${toTimestamp(Date.now()).replace(/[:.]/g, '-')}`);
  const kept = { files, postgres: `${files}-postgres` };
  const staging = join(dataDir, `restore${UNFINISHED}`);
  const clearStaging = (): Promise<void> => rm(staging, { recursive: true, force: true });

  const outcome = await inFolder(dataDir, async () => {
    await makePrivateFolder(dataDir);
    if (realpathSync(dataDir) === realpathSync(backup))
      throw refusal('DATA_DIR cannot be the backup itself.');
    return alone(settings, async () => {
      await clearStaging();
      return replaceData({ ...settings, backup, manifest, kept, staging }).finally(clearStaging);
    });
  });
  const replaced = Object.values(kept).filter((folder) => existsSync(folder));
  return { ...outcome, takenAt: manifest.takenAt, replaced };
}
