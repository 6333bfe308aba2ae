import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { constants, mkdir, open, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { Readable } from 'node:stream';
import { codeOf } from '../db/faults';

/** Keeps files by keys that the server makes, such as `<company>/<job>/<hash>.jpg`. */
export interface MediaStore {
  /** Resolves once the bytes would survive a power cut. A reader never sees part of a file. */
  put(key: string, bytes: Buffer): Promise<void>;
  get(key: string): Promise<Buffer | undefined>;
  /** For a file that exists. A slow reader then holds little memory. */
  stream(key: string): Readable;
  /** Writes each chunk as it comes, from this offset on, so that a source which fails loses none of them. */
  writeAt(key: string, offset: number, chunks: AsyncIterable<Buffer>): Promise<void>;
  size(key: string): Promise<number | undefined>;
  /** The names of a folder's files and folders. */
  list(folder: string): Promise<string[]>;
  remove(key: string): Promise<void>;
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

const unlessMissing = <T>(read: Promise<T>): Promise<T | undefined> =>
  read.catch((error: unknown) => {
    if (codeOf(error) === 'ENOENT') return undefined;
    throw error;
  });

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
    get: async (key) => unlessMissing(readFile(pathOf(key))),
    stream: (key) => createReadStream(pathOf(key)),
    async writeAt(key, offset, chunks) {
      const path = pathOf(key);
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      const file = await open(path, constants.O_WRONLY | constants.O_CREAT);
      try {
        let position = offset;
        for await (const chunk of chunks) {
          await file.write(chunk, 0, chunk.length, position);
          position += chunk.length;
        }
      } finally {
        await file.close();
      }
    },
    size: async (key) => (await unlessMissing(stat(pathOf(key))))?.size,
    list: async (key) => (await unlessMissing(readdir(pathOf(key)))) ?? [],
    remove: async (key) => rm(pathOf(key), { force: true }),
  };
}

export function memoryMedia(files = new Map<string, Buffer>()): MediaStore {
  return {
    put: async (key, bytes) => void files.set(key, bytes),
    get: async (key) => files.get(key),
    stream: (key) => Readable.from(files.get(key) ?? []),
    async writeAt(key, offset, chunks) {
      if (!files.has(key)) files.set(key, Buffer.alloc(0));
      let position = offset;
      for await (const chunk of chunks) {
        const before = files.get(key);
        const end = position + chunk.length;
        if (before)
          files.set(key, Buffer.concat([before.subarray(0, position), chunk, before.subarray(end)]));
        position = end;
      }
    },
    size: async (key) => files.get(key)?.length,
    async list(folder) {
      const inside = [...files.keys()].filter((key) => key.startsWith(`${folder}/`));
      return [...new Set(inside.flatMap((key) => key.slice(folder.length + 1).split('/', 1)))];
    },
    remove: async (key) => void files.delete(key),
  };
}
