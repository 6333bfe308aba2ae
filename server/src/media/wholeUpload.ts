import type { FastifyRequest } from 'fastify';
import { errors } from '../http/errors';
import { readFileId, type Sender } from './admitFile';
import { storeInTurn, storeUpload } from './storeUpload';
import { newFormKey } from './unfinished';

/** Writes the form's file to this key as it comes, so that a slow upload holds no memory. Gives its `id`. */
async function receiveForm(request: FastifyRequest, key: string): Promise<unknown> {
  let id: unknown;
  try {
    for await (const part of request.parts()) {
      if (part.type === 'field' && part.fieldname === 'id') id = part.value;
      if (part.type !== 'file') continue;
      if (part.fieldname === 'file') await request.server.context.media.writeAt(key, 0, part.file);
      else part.file.resume();
      if (part.file.truncated) throw new request.server.multipartErrors.RequestFileTooLargeError();
    }
  } catch (error) {
    // A limit's error has a status, and the disk's a system call. The parser's own have neither.
    if (error instanceof Error && ('statusCode' in error || 'syscall' in error)) throw error;
    throw errors.invalid('The upload is not a whole multipart form.');
  }
  return id;
}

/** Stores a file that is sent whole, as a multipart form of `id` and `file`, and gives its id. */
export async function receiveWholeUpload(request: FastifyRequest, sender: Sender): Promise<string> {
  if (!request.isMultipart()) throw errors.invalid('Send a multipart form with id and file.');
  const { context } = request.server;
  const key = newFormKey(context);
  try {
    const id = readFileId(await receiveForm(request, key));
    await storeInTurn(sender, async () => {
      const bytes = await context.media.get(key);
      if (!bytes) throw errors.invalidField('file', 'The upload has no file.');
      await storeUpload(context, { ...sender, id }, bytes);
    });
    return id;
  } finally {
    await context.media.remove(key);
  }
}
