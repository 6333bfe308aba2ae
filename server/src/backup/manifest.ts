import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { isTimestamp, type Timestamp } from '@jobcard/domain';
import { OperatorError, reasonOf } from '../cli/operatorError';
import { codeOf } from '../db/faults';
import { DATABASE_FILE, MEDIA_FOLDER } from '../serve/data';
import { eachFile, sha256 } from './durable';

const MANIFEST_FILE = 'backup.json';
const FORMAT = 1;

export interface Manifest {
  format: number;
  takenAt: Timestamp;
  /** The SHA-256 of each file, by its path in the backup. */
  files: Record<string, string>;
}

/** Written last, so that a backup with a manifest is a finished one. */
export async function writeManifest(folder: string, takenAt: Timestamp, paths: string[]): Promise<void> {
  const files: Manifest['files'] = {};
  await eachFile(paths, async (path) => (files[path] = await sha256(join(folder, path))));
  const manifest: Manifest = { format: FORMAT, takenAt, files };
  await writeFile(join(folder, MANIFEST_FILE), JSON.stringify(manifest, null, 2), { flush: true });
}

const isMediaPath = (path: string): boolean =>
  path.startsWith(`${MEDIA_FOLDER}/`) && !path.split(/[/\\]/).includes('..');

function parseManifest(text: string): Manifest | undefined {
  try {
    const manifest = JSON.parse(text) as Manifest;
    if (manifest.format > FORMAT) return manifest;
    const others = Object.keys(manifest.files).filter((path) => !isMediaPath(path));
    return isTimestamp(manifest.takenAt) && others.join() === DATABASE_FILE ? manifest : undefined;
  } catch {
    return undefined;
  }
}

export const refusal = (reason: string): OperatorError => new OperatorError(`${reason} Nothing was changed.`);

export const newerBackup = (): OperatorError =>
  refusal('A newer release made this backup. Restore it with that release.');

/** Reads every file of a backup, and refuses one that is not exactly as it was written. */
export async function verifyBackup(folder: string): Promise<Manifest> {
  const damaged = (how: string): OperatorError => refusal(`The backup in ${folder} is damaged: ${how}.`);
  const text = await readFile(join(folder, MANIFEST_FILE), 'utf8').catch((error: unknown) => {
    if (!/^(ENOENT|ENOTDIR)$/.test(codeOf(error)))
      throw refusal(`Cannot read the backup: ${reasonOf(error)}.`);
    throw refusal(`${folder} is not a finished backup, since it has no ${MANIFEST_FILE}.`);
  });
  const manifest = parseManifest(text);
  if (!manifest) throw damaged(`${MANIFEST_FILE} cannot be read`);
  if (manifest.format > FORMAT) throw newerBackup();
  await eachFile(Object.keys(manifest.files), async (path) => {
    const found = await sha256(join(folder, path)).catch((error: unknown) => {
      throw damaged(
        `${path} ${codeOf(error) === 'ENOENT' ? 'is missing' : `cannot be read (${codeOf(error)})`}`,
      );
    });
    if (found !== manifest.files[path]) throw damaged(`${path} has changed`);
  });
  return manifest;
}
