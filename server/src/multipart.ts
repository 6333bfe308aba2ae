import type { FastifyRequest } from 'fastify';
import { errors } from './http/errors';

export interface FileForm {
  bytes: Buffer;
  fields: Map<string, unknown>;
}

/** A multipart form's `file`, and its other fields. `limits` override the server's own. */
export async function readFileForm(
  request: FastifyRequest,
  limits?: { fieldSize: number },
): Promise<FileForm> {
  const fields = new Map<string, unknown>();
  try {
    for await (const part of request.isMultipart() ? request.parts(limits && { limits }) : []) {
      fields.set(part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value);
    }
  } catch (error) {
    // The limits' errors have a status. The parser's own, such as a body that is cut short, have none.
    if (error instanceof Error && 'statusCode' in error) throw error;
    throw errors.invalid('The upload is not a whole multipart form.');
  }
  const bytes = fields.get('file');
  if (!Buffer.isBuffer(bytes))
    throw errors.invalidField('file', 'Send a multipart form, with the file in the field named file.');
  return { bytes, fields };
}
