import { createHash } from 'node:crypto';
import { imageFormatOf } from '@jobcard/domain';
import { writeCompany } from '../db/write';
import type { Context } from '../http/context';
import { errors } from '../http/errors';
import { KeyedQueue } from '../http/keyedQueue';
import { saveRowOwners } from '../jobs/rowOwners';
import { saveUnitOfWork } from '../jobs/save';
import { openJob } from '../jobs/unitOfWork';
import { admitFile, ownerOf, type FileRef, type Sender } from './admitFile';
import { removeBytesIfUnused } from './files';

const storing = new KeyedQueue(4);

/** A file is in memory only while it is checked and stored, and a company has few at that step at once. */
export const storeInTurn = <T>({ companyId }: Sender, work: () => Promise<T>): Promise<T> =>
  storing.add(companyId, work);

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
    let isNew = false;
    try {
      isNew = (await admitFile(write.db, file, contentType)) === undefined;
    } finally {
      // Another request has taken this id, or the job's last place.
      if (!isNew) await removeBytesIfUnused({ db: write.db, media: context.media }, { ...file, mediaKey });
    }
    if (!isNew) return;
    // The same bytes may just have been removed as another file's.
    if ((await context.media.size(mediaKey)) === undefined) await context.media.put(mediaKey, bytes);
    const { unit, job } = await openJob(write, jobId);
    const isOnCard = [...job.card.photos, job.card.signature].some((image) => image?.id === file.id);
    await write.db
      .insertInto('files')
      .values({
        ...file,
        contentType,
        mediaKey,
        at: write.at,
        sessionHash: isOnCard ? null : file.sessionHash,
      })
      .execute();
    await saveRowOwners(write.db, [ownerOf(file)]);
    // Saving the job gives the photo its key, if its op has come.
    await saveUnitOfWork(unit);
  });
}
