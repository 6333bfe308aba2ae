import type { Timestamp } from '@jobcard/domain';
import { required, type SchemaKit } from './parts';

export interface CreateTables {
  /** What each recent create with an `id` asked for, so that a true repeat can be told from a changed one. */
  createDigests: { companyId: string; thing: string; id: string; digest: string; at: Timestamp };
}

export async function createDigestTable({ text, companyTable, compact, index }: SchemaKit): Promise<void> {
  await companyTable('createDigests')
    .addColumn('thing', text, required)
    .addColumn('id', text, required)
    .addColumn('digest', text, required)
    .addColumn('at', text, required)
    .addPrimaryKeyConstraint('createDigestsKey', ['companyId', 'thing', 'id'])
    .modifyEnd(compact)
    .execute();
  await index('createDigests', 'createDigestsByAge', ['companyId', 'at']);
}
