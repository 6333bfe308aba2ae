import { isUuid } from '@jobcard/domain';
import type { FastifyRequest } from 'fastify';
import { errors } from '../http/errors';

/** The `id` and `file` of a multipart form. */
export async function readParts(request: FastifyRequest): Promise<{ id?: unknown; bytes?: Buffer }> {
  const found: { id?: unknown; bytes?: Buffer } = {};
  try {
    for await (const part of request.parts()) {
      const value = part.type === 'file' ? await part.toBuffer() : part.value;
      if (part.fieldname === 'id') found.id = value;
      if (part.fieldname === 'file' && Buffer.isBuffer(value)) found.bytes = value;
    }
  } catch (error) {
    // The limits' errors have a status. The parser's own, such as a body that is cut short, have none.
    if (error instanceof Error && 'statusCode' in error) throw error;
    throw errors.invalid('The upload is not a whole multipart form.');
  }
  return found;
}

export function readFileId(id: unknown): string {
  if (!isUuid(id)) throw errors.invalidField('id', "id must be the photo's or the signature's UUID.");
  return id.toLowerCase();
}

/** A whole file, sent as a multipart form of `id` and `file`. */
export async function readUpload(request: FastifyRequest): Promise<{ id: string; bytes: Buffer }> {
  if (!request.isMultipart()) throw errors.invalid('Send a multipart form with id and file.');
  const parts = await readParts(request);
  const id = readFileId(parts.id);
  if (!parts.bytes) throw errors.invalidField('file', 'The upload has no file.');
  return { id, bytes: parts.bytes };
}
