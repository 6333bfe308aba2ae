import { isUuid } from '@jobcard/domain';
import type { FastifyRequest } from 'fastify';
import { errors } from '../http/errors';

export interface Upload {
  id: string;
  bytes: Buffer;
  contentType: string;
  extension: string;
}

const IMAGE_TYPES = [
  { contentType: 'image/jpeg', extension: 'jpg', start: Buffer.from('ffd8ff', 'hex') },
  { contentType: 'image/png', extension: 'png', start: Buffer.from('89504e470d0a1a0a', 'hex') },
];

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

/** A multipart form of `id` and `file`. The image's type is judged by its bytes, never by its name. */
export async function readUpload(request: FastifyRequest): Promise<Upload> {
  if (!request.isMultipart()) throw errors.invalid('Send a multipart form with id and file.');
  const { id, bytes } = await readParts(request);
  if (!isUuid(id)) throw errors.invalidField('id', "id must be the photo's or the signature's UUID.");
  if (!bytes) throw errors.invalidField('file', 'The upload has no file.');
  const type = IMAGE_TYPES.find(({ start }) => start.equals(bytes.subarray(0, start.length)));
  if (!type) throw errors.invalidField('file', 'The file must be a JPEG or PNG image.');
  return { id: id.toLowerCase(), bytes, contentType: type.contentType, extension: type.extension };
}
