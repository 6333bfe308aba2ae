import { existsSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { toTimestamp } from '@jobcard/domain';
import { inFolder, OperatorError } from '../cli/operatorError';
import { codeOf } from '../db/faults';
import { openDatabase } from '../db/open';
import type { Database } from '../db/tables';
import { DATABASE_FILE, makePrivateFolder, MEDIA_FOLDER, withData } from '../serve/data';
import type { DataSettings } from '../settings';
import { copyWhole, eachFile, mediaKeysIn, syncFile, syncNames } from './durable';
import { writeManifest } from './manifest';
import { writeSnapshot } from './rows';

export interface BackupSummary {
  jobs: number;
  images: number;
  /** The keys of images that the database names and the media folder lacks. */
  missing: string[];
}

async function namedKeys(db: Database): Promise<string[]> {
  const named = await db
    .selectFrom('companies')
    .select('logoKey as key')
    .union(db.selectFrom('files').select('mediaKey as key'))
    .execute();
  return named.flatMap(({ key }) => key ?? []);
}

async function summarise(file: string, copied: Set<string>, stillNamed: Set<string>): Promise<BackupSummary> {
  const db = await openDatabase({ file });
  try {
    const { jobs } = await db
      .selectFrom('jobs')
      .select((row) => row.fn.countAll<number>().as('jobs'))
      .executeTakeFirstOrThrow();
    const missing = (await namedKeys(db)).filter((key) => !copied.has(key) && stillNamed.has(key));
    return { jobs, images: copied.size, missing };
  } finally {
    await db.destroy();
  }
}

/** Gives the keys that it copied. Housekeeping may delete an image meanwhile, if no card names it. */
async function copyImages(from: string, to: string): Promise<Set<string>> {
  const keys = new Set(await mediaKeysIn(from));
  await eachFile([...keys], (key) =>
    copyWhole(join(from, key), join(to, key)).catch((error: unknown) => {
      if (codeOf(error) !== 'ENOENT' || existsSync(join(from, key))) throw error;
      keys.delete(key);
    }),
  );
  return keys;
}

/** An image is on disk before its row commits, and never changes. So a later copy has all that the snapshot names. */
async function copyData(db: Database, settings: DataSettings, folder: string): Promise<BackupSummary> {
  const takenAt = toTimestamp(Date.now());
  const file = join(folder, DATABASE_FILE);
  await writeSnapshot(db, settings.databaseUrl !== undefined, file);

  const keys = await copyImages(join(settings.dataDir, MEDIA_FOLDER), join(folder, MEDIA_FOLDER));
  const images = [...keys].map((key) => `${MEDIA_FOLDER}/${key}`);

  const summary = await summarise(file, keys, new Set(await namedKeys(db)));
  await syncFile(file);
  await syncNames(folder, images);
  await writeManifest(folder, takenAt, [DATABASE_FILE, ...images]);
  await syncNames(folder, []);
  return summary;
}

async function claimEmptyFolder(folder: string, { dataDir }: DataSettings): Promise<void> {
  if ((folder + sep).startsWith(join(dataDir, MEDIA_FOLDER) + sep)) {
    throw new OperatorError('A backup cannot go inside the media folder that it copies.');
  }
  await makePrivateFolder(folder);
  if ((await readdir(folder)).length > 0) {
    throw new OperatorError(`${folder} is not empty. Give each backup a folder of its own.`);
  }
}

export function backUp(settings: DataSettings, folder: string): Promise<BackupSummary> {
  return withData(settings, (db) =>
    inFolder(folder, async () => {
      await claimEmptyFolder(folder, settings);
      try {
        return await copyData(db, settings, folder);
      } catch (error) {
        // Half a backup is of no use, and may have filled the server's own disk.
        for (const name of await readdir(folder)) await rm(join(folder, name), { recursive: true });
        throw error;
      }
    }),
  );
}
