import { jobIdOf, referencesOf, type Change } from '@jobcard/domain';
import { inChunks } from '../db/chunks';
import type { Database, Tables } from '../db/tables';

export type RowOwner = Tables['rowOwners'];

/** An upload does not say whether it is a photo or a signature, so their ids are of one kind. */
export const IMAGE = 'photo';

/** The row that a change writes, as its owner would be recorded. The job and its client are not rows. */
export function rowOf(companyId: string, change: Change): RowOwner | undefined {
  const { row } = referencesOf(change);
  return row && { id: change.entityId, companyId, jobId: jobIdOf(change), entity: row };
}

export const isOwnedElsewhere = (row: RowOwner, owner: RowOwner | undefined): boolean =>
  owner !== undefined &&
  (['companyId', 'jobId', 'entity'] as const).some((column) => owner[column] !== row[column]);

/** Across companies, since a row's id is its own everywhere. Callers learn only that an id is taken. */
export async function loadRowOwners(db: Database, ids: Iterable<string>): Promise<Map<string, RowOwner>> {
  const owners = await inChunks(new Set(ids), (chunk) =>
    db.selectFrom('rowOwners').selectAll().where('id', 'in', chunk).execute(),
  );
  return new Map(owners.map((owner) => [owner.id, owner]));
}

export async function saveRowOwners(db: Database, owners: RowOwner[]): Promise<void> {
  await inChunks(owners, (chunk) =>
    db
      .insertInto('rowOwners')
      .values(chunk)
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );
}
