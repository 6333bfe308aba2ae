import { isUuid } from '@jobcard/domain';
import type { Database, Tables } from '../db/tables';
import type { Context } from '../http/context';

export interface JobImage {
  jobId: string;
  contentType: string;
  bytes: Buffer;
}

export const findFile = (
  db: Database,
  companyId: string,
  id: string,
): Promise<Pick<Tables['files'], 'jobId' | 'contentType' | 'mediaKey'> | undefined> =>
  db
    .selectFrom('files')
    .select(['jobId', 'contentType', 'mediaKey'])
    .where((file) => file.and({ companyId, id }))
    .executeTakeFirst();

/** A photo or signature by its `remoteKey`, or undefined if the company has no such file. */
export async function readJobImage(
  { db, media }: Pick<Context, 'db' | 'media'>,
  companyId: string,
  remoteKey: string,
): Promise<JobImage | undefined> {
  if (!isUuid(remoteKey)) return undefined;
  const file = await findFile(db, companyId, remoteKey);
  const bytes = file && (await media.get(file.mediaKey));
  return bytes && { jobId: file.jobId, contentType: file.contentType, bytes };
}

/** Two ids on a job can share their bytes. The caller holds the company's lock. */
export async function removeBytesIfUnused(
  { db, media }: Pick<Context, 'db' | 'media'>,
  { companyId, jobId, mediaKey }: Pick<Tables['files'], 'companyId' | 'jobId' | 'mediaKey'>,
): Promise<void> {
  const sharing = await db
    .selectFrom('files')
    .select('id')
    .where((file) => file.and({ companyId, jobId, mediaKey }))
    .executeTakeFirst();
  if (!sharing) await media.remove(mediaKey);
}
