import { createHash } from 'node:crypto';
import { constants, createReadStream, existsSync } from 'node:fs';
import { copyFile, open, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { syncFolder, UNFINISHED } from '../media/store';
import { makePrivateFolder } from '../serve/data';

const FILES_AT_ONCE = 8;

/** Works on a few files at a time. After a failure it starts no more, and ends once the others have. */
export async function eachFile(paths: string[], work: (path: string) => Promise<unknown>): Promise<void> {
  for (let start = 0; start < paths.length; start += FILES_AT_ONCE) {
    const outcomes = await Promise.allSettled(paths.slice(start, start + FILES_AT_ONCE).map(work));
    for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
  }
}

export async function syncFile(path: string): Promise<void> {
  // Windows flushes only what is open for writing, and elsewhere a copy of a read-only file cannot be.
  const file = await open(path, process.platform === 'win32' ? 'r+' : 'r');
  await file.sync().finally(() => file.close());
}

/** The copy appears under its name whole or not at all. */
export async function copyWhole(from: string, to: string): Promise<void> {
  const unfinished = to + UNFINISHED;
  await makePrivateFolder(dirname(to));
  try {
    await copyFile(from, unfinished, constants.COPYFILE_FICLONE);
    await syncFile(unfinished);
    await rename(unfinished, to);
  } finally {
    await rm(unfinished, { force: true });
  }
}

export async function sha256(file: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file), hash);
  return hash.digest('hex');
}

/** The keys of a media folder's whole files. Passes over what the system keeps there, such as lost+found. */
export async function mediaKeysIn(folder: string): Promise<string[]> {
  const keys: string[] = [];
  async function walk(prefix: string): Promise<void> {
    for (const entry of await readdir(join(folder, prefix), { withFileTypes: true })) {
      if (!/^[\w-]+(\.\w+)?$/.test(entry.name) || entry.name.endsWith(UNFINISHED)) continue;
      if (entry.isDirectory()) await walk(`${prefix}${entry.name}/`);
      else keys.push(prefix + entry.name);
    }
  }
  if (existsSync(folder)) await walk('');
  return keys;
}

/** Makes the names of these files, and of the folders that lead to them, survive a power cut. */
export async function syncNames(root: string, paths: string[]): Promise<void> {
  const folders = new Set(['.']);
  for (const path of paths) {
    for (let folder = dirname(path); !folders.has(folder); folder = dirname(folder)) folders.add(folder);
  }
  await eachFile([...folders], (folder) => syncFolder(join(root, folder)));
}
