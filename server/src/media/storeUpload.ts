import { createHash } from 'node:crypto';
import { LIMITS, type User } from '@jobcard/domain';
import type { Database } from '../db/tables';
import { writeCompany } from '../db/write';
import type { Context } from '../http/context';
import { errors } from '../http/errors';
import { IMAGE, isOwnedElsewhere, loadRowOwners, saveRowOwners, type RowOwner } from '../jobs/rowOwners';
import { saveUnitOfWork } from '../jobs/save';
import { openJob } from '../jobs/unitOfWork';
import type { Upload } from './readUpload';

/** The media key of this file if it has come before. Refuses a new one that the job cannot take. */
async function admitFile(db: Database, row: RowOwner): Promise<string | undefined> {
  const { id, companyId, jobId } = row;
  const owners = await loadRowOwners(db, [id]);
  if (isOwnedElsewhere(row, owners.get(id))) throw errors.conflict('This id belongs to another entry.');
  const files = await db
    .selectFrom('files')
    .select(['id', 'mediaKey'])
    .where((file) => file.and({ companyId, jobId }))
    .execute();
  const known = files.find((file) => file.id === id);
  if (!known && files.length >= LIMITS.filesPerJob) {
    throw errors.tooLarge(`A job can have at most ${LIMITS.filesPerJob} photos and signatures.`);
  }
  return known?.mediaKey;
}

/**
 * Stores a file, then its row, so that no row ever names bytes that are not on disk. Bytes are kept
 * under their own hash and an id's first bytes stand, so a repeat can never replace an image.
 */
export async function storeUpload(
  context: Context,
  user: User,
  jobId: string,
  upload: Upload,
): Promise<void> {
  const { id, bytes, contentType, extension } = upload;
  const { companyId } = user;
  const row = { id, companyId, jobId, entity: IMAGE };
  const mediaKey = `${companyId}/${jobId}/${createHash('sha256').update(bytes).digest('hex')}.${extension}`;
  const knownKey = await admitFile(context.db, row);
  // Also on a repeat, which then mends a media folder that was restored without this file.
  if (knownKey === undefined || knownKey === mediaKey) await context.media.put(mediaKey, bytes);
  if (knownKey !== undefined) return;

  await writeCompany(context, companyId, async (write) => {
    if ((await admitFile(write.db, row)) !== undefined) return;
    await write.db
      .insertInto('files')
      .values({ companyId, id, jobId, userId: user.id, contentType, mediaKey, at: write.at })
      .execute();
    await saveRowOwners(write.db, [row]);
    // Saving the job gives the photo its key, if its op has come.
    await saveUnitOfWork((await openJob(write, jobId)).unit);
  });
}
