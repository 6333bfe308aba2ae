import type { MigrationStep, SchemaKit } from '../schema/parts';

async function noteWhoSentUnnamedFiles({ db, text }: SchemaKit): Promise<void> {
  await db.schema.alterTable('files').addColumn('sessionHash', text).execute();
  await db.schema
    .createIndex('filesBySession')
    .on('files')
    .column('sessionHash')
    .where('sessionHash', 'is not', null)
    .execute();
}

export const UPLOADS: MigrationStep[] = [noteWhoSentUnnamedFiles];
