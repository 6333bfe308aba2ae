import { Readable } from 'node:stream';
import { LIMITS, TUS_VERSION, UPLOAD_PART_TYPE, type UploadStatus } from '@jobcard/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { errors } from '../http/errors';
import { readFileId } from './admitFile';
import type { Chunks, UploadState } from './resumable';
import type { Declared } from './unfinished';

// The headers of the tus protocol, in and out.

export function isResumable({ headers }: FastifyRequest): boolean {
  const version = headers['tus-resumable'];
  if (version !== undefined && version !== TUS_VERSION)
    throw errors.malformed(412, `Tus-Resumable must be ${TUS_VERSION}.`);
  return version !== undefined;
}

export function readByteCount({ headers }: FastifyRequest, name: 'Upload-Length' | 'Upload-Offset'): number {
  const value = String(headers[name.toLowerCase()]);
  if (!/^\d+$/.test(value)) throw errors.invalid(`${name} must be a whole number of bytes.`);
  return Number(value);
}

function readMetadata({ headers }: FastifyRequest): Map<string, string> {
  const pairs = String(headers['upload-metadata'] ?? '').split(',');
  return new Map(
    pairs.map((pair) => {
      const [name = '', value = ''] = pair.trim().split(' ');
      return [name, Buffer.from(value, 'base64').toString()];
    }),
  );
}

export function readCreation(request: FastifyRequest): Declared & { id: string; contentType?: string } {
  const length = readByteCount(request, 'Upload-Length');
  if (length > LIMITS.fileBytes) throw new request.server.multipartErrors.RequestFileTooLargeError();
  const metadata = readMetadata(request);
  const id = readFileId(metadata.get('id'));
  const checksum = metadata.get('crc32')?.toLowerCase() ?? '';
  if (!/^[\da-f]{8}$/.test(checksum))
    throw errors.invalidField('crc32', "crc32 must be the whole file's CRC-32, as eight hex digits.");
  return { id, length, checksum, contentType: metadata.get('filetype') };
}

export function readPart({ body }: FastifyRequest): Chunks {
  if (body === undefined) return [];
  if (!(body instanceof Readable)) throw errors.malformed(415, `Content-Type must be ${UPLOAD_PART_TYPE}.`);
  // Left open after a refusal, so that the sender can be told why.
  return body.iterator({ destroyOnReturn: false });
}

export function describeUpload(reply: FastifyReply, state: UploadState): UploadStatus {
  const { offset, length, expiresAt, remoteKey } = state;
  void reply.headers({
    'tus-resumable': TUS_VERSION,
    'upload-offset': offset,
    'upload-length': length,
    ...(expiresAt && { 'upload-expires': new Date(expiresAt).toUTCString() }),
  });
  return { offset, remoteKey };
}
