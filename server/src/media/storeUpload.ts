import { createHash } from 'node:crypto';
import { imageFormatOf } from '@jobcard/domain';
import { writeCompany } from '../db/write';
import type { Context } from '../http/context';
import { errors } from '../http/errors';
import { saveRowOwners } from '../jobs/rowOwners';
import { saveUnitOfWork } from '../jobs/save';
import { openJob } from '../jobs/unitOfWork';
import { admitFile, ownerOf, type FileRef } from './admitFile';

/**
 * Stores a file, then its row, so that no row ever names bytes that are not on disk. Bytes are kept
 * under their own hash and an id's first bytes stand, so a repeat can never replace an image.
 */
export async function storeUpload(context: Context, file: FileRef, bytes: Buffer): Promise<void> {
  const { companyId, jobId } = file;
  const format = imageFormatOf(bytes);
  if (!format) throw errors.invalidField('file', 'The file must be a JPEG or PNG image.');
  if (!format.isWhole) throw errors.invalidField('file', 'The image is cut short, so it was not stored.');
  const { contentType, extension } = format;
  const mediaKey = `${companyId}/${jobId}/${createHash('sha256').update(bytes).digest('hex')}.${extension}`;
  const knownKey = await admitFile(context.db, file, contentType);
  // Also on a repeat, which then mends a media folder that was restored without this file.
  if (knownKey === undefined || knownKey === mediaKey) await context.media.put(mediaKey, bytes);
  if (knownKey !== undefined) return;

  await writeCompany(context, companyId, async (write) => {
    if ((await admitFile(write.db, file, contentType)) !== undefined) return;
    await write.db
      .insertInto('files')
      .values({ ...file, contentType, mediaKey, at: write.at })
      .execute();
    await saveRowOwners(write.db, [ownerOf(file)]);
    // Saving the job gives the photo its key, if its op has come.
    await saveUnitOfWork((await openJob(write, jobId)).unit);
  });
}
