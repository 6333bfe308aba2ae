import { isUuid, LIMITS, type JobCard } from '@jobcard/domain';
import type { Database } from '../db/tables';
import { errors } from '../http/errors';
import { IMAGE, isOwnedElsewhere, loadRowOwners, type RowOwner } from '../jobs/rowOwners';

/** Places past a job's limit that no photo on its card can take. */
const SPARE_FOR_SIGNATURES = 5;

/** Who is sending a file, and for which job. */
export interface Sender {
  companyId: string;
  jobId: string;
  userId: string;
  sessionHash: string;
}

export interface FileRef extends Sender {
  /** The photo's or signature's. */
  id: string;
}

export function readFileId(id: unknown): string {
  if (!isUuid(id)) throw errors.invalidField('id', "id must be the photo's or the signature's UUID.");
  return id.toLowerCase();
}

export const ownerOf = ({ id, companyId, jobId }: FileRef): RowOwner => ({
  id,
  companyId,
  jobId,
  entity: IMAGE,
});

async function hasRoom(
  db: Database,
  { id, companyId, jobId }: FileRef,
  contentType: string | undefined,
  files: { id: string }[],
): Promise<boolean> {
  if (files.length < LIMITS.filesPerJob) return true;
  const stored = await db
    .selectFrom('jobCards')
    .select('card')
    .where((row) => row.and({ companyId, jobId }))
    .executeTakeFirstOrThrow();
  const { signature, photos, voidedIds } = JSON.parse(stored.card) as JobCard;
  const removed = new Set(voidedIds);
  const counted = files.filter((file) => !removed.has(file.id)).length;
  // A signature that is held for review, or ahead of its op, can be told only by its type.
  const mayBeSignature = contentType === 'image/png' && !photos.some((photo) => photo.id === id);
  return signature?.id === id || counted < LIMITS.filesPerJob + (mayBeSignature ? SPARE_FOR_SIGNATURES : 0);
}

/** The media key of this file if it has come before. Refuses a new one that the job cannot take. */
export async function admitFile(
  db: Database,
  file: FileRef,
  contentType?: string,
): Promise<string | undefined> {
  const { id, companyId, jobId } = file;
  const owners = await loadRowOwners(db, [id]);
  if (isOwnedElsewhere(ownerOf(file), owners.get(id)))
    throw errors.conflict('This id belongs to another entry.');
  const files = await db
    .selectFrom('files')
    .select(['id', 'mediaKey'])
    .where((row) => row.and({ companyId, jobId }))
    .execute();
  const known = files.find((row) => row.id === id);
  if (!known && !(await hasRoom(db, file, contentType, files))) {
    throw errors.tooLarge(`A job can have at most ${LIMITS.filesPerJob} photos. Remove one, and try again.`);
  }
  return known?.mediaKey;
}
