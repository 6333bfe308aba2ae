import { isUuid } from '@jobcard/domain';
import type { Context } from '../http/context';

export interface JobImage {
  jobId: string;
  contentType: string;
  bytes: Buffer;
}

/** A photo or signature by its `remoteKey`, or undefined if the company has no such file. */
export async function readJobImage(
  { db, media }: Pick<Context, 'db' | 'media'>,
  companyId: string,
  remoteKey: string,
): Promise<JobImage | undefined> {
  if (!isUuid(remoteKey)) return undefined;
  const file = await db
    .selectFrom('files')
    .select(['jobId', 'contentType', 'mediaKey'])
    .where('companyId', '=', companyId)
    .where('id', '=', remoteKey)
    .executeTakeFirst();
  const bytes = file && (await media.get(file.mediaKey));
  return bytes && { jobId: file.jobId, contentType: file.contentType, bytes };
}
