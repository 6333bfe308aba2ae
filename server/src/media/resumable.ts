import { crc32 } from 'node:zlib';
import { CHECKSUM_MISMATCH, type UploadStatus } from '@jobcard/domain';
import type { Context } from '../http/context';
import { errors, HttpError } from '../http/errors';
import { admitFile, type FileRef } from './admitFile';
import { findFile } from './files';
import { storeInTurn, storeUpload } from './storeUpload';
import { beginUnfinished, findUnfinished, type Declared, type Unfinished } from './unfinished';

export type Chunks = AsyncIterable<Buffer> | Iterable<Buffer>;

export interface UploadState extends UploadStatus {
  length: number;
  expiresAt?: number;
}

const finished = ({ id }: FileRef, length: number): UploadState => ({
  offset: length,
  length,
  remoteKey: id,
});

/** A row whose bytes the media folder lacks does not count, so that the phone sends them again. */
async function storedState({ db, media }: Context, file: FileRef): Promise<UploadState | undefined> {
  const row = await findFile(db, file.companyId, file.id);
  const length = row?.jobId === file.jobId ? await media.size(row.mediaKey) : undefined;
  return length === undefined ? undefined : finished(file, length);
}

async function finish(
  context: Context,
  file: FileRef,
  { key, checksum }: Unfinished,
  bytes: Buffer,
): Promise<void> {
  try {
    if (crc32(bytes) !== parseInt(checksum, 16))
      throw new HttpError(460, CHECKSUM_MISMATCH, 'The file does not match its checksum. Send it again.');
    await storeUpload(context, file, bytes);
  } catch (error) {
    // After a fault of the server's own, the bytes are still good.
    if (error instanceof HttpError && ![429, 500, 503].includes(error.statusCode))
      await context.media.remove(key);
    throw error;
  }
  await context.media.remove(key);
}

/** Stores the file if its last byte has come. Nothing if another request has just finished or removed it. */
async function settle(context: Context, file: FileRef, upload: Unfinished): Promise<UploadState | undefined> {
  const { key, length, expiresAt } = upload;
  const offset = await context.media.size(key);
  if (offset !== undefined && offset < length) return { offset, length, expiresAt, remoteKey: null };
  return storeInTurn(file, async () => {
    const bytes = await context.media.get(key);
    if (!bytes) return storedState(context, file);
    await finish(context, file, upload, bytes);
    return finished(file, length);
  });
}

async function* upTo(most: number, chunks: Chunks): AsyncIterable<Buffer> {
  let left = most;
  try {
    for await (const chunk of chunks) {
      left -= chunk.length;
      if (left < 0) break;
      yield chunk;
    }
  } catch {
    throw errors.invalid('The upload broke off. Ask for its offset, and send the rest.');
  }
  if (left < 0) throw errors.tooLarge('The body goes past Upload-Length.');
}

function found(state: UploadState | undefined): UploadState {
  if (!state) throw errors.notFound('upload');
  return state;
}

/** Also finishes an upload whose server stopped between its last byte and its row. */
export async function uploadState(context: Context, file: FileRef): Promise<UploadState> {
  const upload = await findUnfinished(context, file);
  return found((await storedState(context, file)) ?? (upload && (await settle(context, file, upload))));
}

export async function beginUpload(
  context: Context,
  file: FileRef,
  declared: Declared & { contentType?: string },
  body: Chunks,
): Promise<UploadState> {
  await admitFile(context.db, file, declared.contentType);
  const upload = await beginUnfinished(context, file, declared);
  await context.media.writeAt(upload.key, 0, upTo(upload.length, body));
  return found(await settle(context, file, upload));
}

/** An offset below the server's is taken: bytes from a broken connection may have arrived since the phone asked. */
export async function continueUpload(
  context: Context,
  file: FileRef,
  offset: number,
  body: Chunks,
): Promise<UploadState> {
  const upload = await findUnfinished(context, file);
  if (!upload) return found(await storedState(context, file));
  const arrived = (await context.media.size(upload.key)) ?? 0;
  if (offset > arrived) throw errors.conflict(`The server has only ${arrived} bytes of this upload.`);
  await context.media.writeAt(upload.key, offset, upTo(upload.length - offset, body));
  return found(await settle(context, file, upload));
}
