import type { Timestamp } from '@jobcard/domain';
import { required, type SchemaKit } from './parts';

export interface FileTables {
  /** Uploaded photos and signatures. `id` is the row's, and is also the file's `remoteKey`. */
  files: {
    companyId: string;
    id: string;
    jobId: string;
    userId: string;
    contentType: string;
    /** Where the media store keeps the bytes. */
    mediaKey: string;
    at: Timestamp;
    /** The session that sent a file which its job's card did not name, until some record is found to name it. */
    sessionHash: string | null;
  };
}

export async function createFileTables({ text, companyTable, index }: SchemaKit): Promise<void> {
  await companyTable('files')
    .addColumn('id', text, required)
    .addColumn('jobId', text, required)
    .addColumn('userId', text, required)
    .addColumn('contentType', text, required)
    .addColumn('mediaKey', text, required)
    .addColumn('at', text, required)
    .addPrimaryKeyConstraint('filesKey', ['companyId', 'id'])
    .execute();
  await index('files', 'filesByJob', ['companyId', 'jobId']);
}
