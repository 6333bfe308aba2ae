import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';

/** Keeps files by keys that the server makes, such as `<company>/<job>/<hash>.jpg`. */
export interface MediaStore {
  /** Resolves once the bytes would survive a power cut. A reader never sees part of a file. */
  put(key: string, bytes: Buffer): Promise<void>;
  get(key: string): Promise<Buffer | undefined>;
}

const KEY = /^[\w-]+(\/[\w-]+)*(\.\w+)?$/;

/** Ends the name of a file that is still being written. */
export const UNFINISHED = '.part';

export async function syncFolder(path: string): Promise<void> {
  // Windows cannot flush a folder, and journals the rename itself.
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  try {
    await folder.sync();
  } finally {
    await folder.close();
  }
}

export function diskMedia(folder: string): MediaStore {
  const root = resolve(folder);
  const pathOf = (key: string): string => {
    if (!KEY.test(key)) throw new Error('A media key has only words, slashes and an extension.');
    return join(root, key);
  };
  return {
    async put(key, bytes) {
      const path = pathOf(key);
      const unfinished = `${path}.${randomUUID()}${UNFINISHED}`;
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      try {
        await writeFile(unfinished, bytes, { flush: true });
        await rename(unfinished, path);
      } catch (error) {
        await rm(unfinished, { force: true });
        throw error;
      }
      // Every folder on the way, since another upload may have made one and not yet flushed it.
      for (let entry = path; entry !== dirname(root); entry = dirname(entry))
        await syncFolder(dirname(entry));
    },
    async get(key) {
      try {
        return await readFile(pathOf(key));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
        throw error;
      }
    },
  };
}

export function memoryMedia(files = new Map<string, Buffer>()): MediaStore {
  return {
    put: async (key, bytes) => void files.set(key, bytes),
    get: async (key) => files.get(key),
  };
}
