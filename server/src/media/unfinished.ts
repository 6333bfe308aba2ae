import { randomUUID } from 'node:crypto';
import { DAY, isUuid } from '@jobcard/domain';
import type { Context } from '../http/context';
import type { FileRef } from './admitFile';
import { UNFINISHED } from './store';

// An unfinished upload is one file, whose name says all that is known of it and whose size is its offset.
// The name has the checksum, so any two writers write the same bytes to the same places, and need no lock.

const FOLDER = 'unfinished';
const FORMS = `${FOLDER}/forms`;
export const UNFINISHED_PER_USER = 20;
export const UNFINISHED_KEPT = 7 * DAY;

type Storage = Pick<Context, 'media' | 'now'>;

/** What a sender promises of a file, before its bytes come. */
export interface Declared {
  length: number;
  /** CRC-32, as eight hex digits. */
  checksum: string;
}

export interface Unfinished extends Declared {
  key: string;
  jobId: string;
  id: string;
  expiresAt: number;
}

const expiryOfNew = ({ now }: Storage): number => Math.floor(now()) + UNFINISHED_KEPT;

/** Newest first. */
async function listOf({ media }: Storage, userId: string): Promise<Unfinished[]> {
  const names = await media.list(`${FOLDER}/${userId}`);
  return names
    .filter((name) => name.endsWith(UNFINISHED))
    .map((name) => {
      const [jobId = '', id = '', length, checksum = '', expiresAt] = name.split(/[_.]/);
      const key = `${FOLDER}/${userId}/${name}`;
      return { key, jobId, id, length: Number(length), checksum, expiresAt: Number(expiresAt) };
    })
    .sort((a, b) => b.expiresAt - a.expiresAt);
}

const isOf = (file: FileRef, { jobId, id }: Unfinished): boolean => jobId === file.jobId && id === file.id;

export async function findUnfinished(storage: Storage, file: FileRef): Promise<Unfinished | undefined> {
  const uploads = await listOf(storage, file.userId);
  return uploads.find((upload) => isOf(file, upload) && upload.expiresAt > storage.now());
}

/** Carries on with the same file's earlier upload. Past the limit the user's oldest gives way, and starts again. */
export async function beginUnfinished(
  storage: Storage,
  file: FileRef,
  declared: Declared,
): Promise<Unfinished> {
  const { jobId, id, userId } = file;
  const { length, checksum } = declared;
  const begun = await findUnfinished(storage, file);
  if (begun?.length === length && begun.checksum === checksum) return begun;

  for (const [index, upload] of (await listOf(storage, userId)).entries()) {
    if (isOf(file, upload) || index >= UNFINISHED_PER_USER - 1) await storage.media.remove(upload.key);
  }
  const expiresAt = expiryOfNew(storage);
  const key = `${FOLDER}/${userId}/${[jobId, id, length, checksum, expiresAt].join('_')}${UNFINISHED}`;
  return { key, jobId, id, length, checksum, expiresAt };
}

/** For a multipart form's file. Its request deletes it, unless the server is killed first. */
export const newFormKey = (storage: Storage): string =>
  `${FORMS}/${expiryOfNew(storage)}_${randomUUID()}${UNFINISHED}`;

export async function pruneUnfinished(storage: Storage): Promise<void> {
  for (const name of await storage.media.list(FORMS)) {
    if (parseInt(name) <= storage.now()) await storage.media.remove(`${FORMS}/${name}`);
  }
  for (const userId of (await storage.media.list(FOLDER)).filter(isUuid)) {
    for (const [index, { key, expiresAt }] of (await listOf(storage, userId)).entries()) {
      // Uploads that began at the same moment can have passed the limit together.
      if (expiresAt <= storage.now() || index >= UNFINISHED_PER_USER) await storage.media.remove(key);
    }
  }
}
