import type { JobCard } from '@jobcard/domain';
import { sql } from 'kysely';
import { required, type MigrationStep, type SchemaKit } from '../schema/parts';
import type { Database } from '../tables';

async function createTables({ db, text, companyTable, index }: SchemaKit): Promise<void> {
  await db.schema.alterTable('jobs').addColumn('restoredAt', text).execute();
  await db.schema.alterTable('jobs').addColumn('followUpOf', text).execute();
  await db.schema.alterTable('reviewFlags').addColumn('rowId', text).execute();
  await db.schema.alterTable('receivedOps').addColumn('jobId', text).execute();

  await companyTable('signedCards')
    .addColumn('jobId', text, required)
    .addColumn('summary', text, required)
    .addColumn('card', text, required)
    .addPrimaryKeyConstraint('signedCardsKey', ['companyId', 'jobId'])
    .execute();

  await companyTable('decisions')
    .addColumn('jobId', text, required)
    .addColumn('changedAt', 'bigint', required)
    .addColumn('position', 'integer', required)
    .addColumn('userId', text, required)
    .addColumn('decision', text, required)
    .addColumn('opIds', text, required)
    .addPrimaryKeyConstraint('decisionsKey', ['companyId', 'jobId', 'changedAt', 'position'])
    .execute();
  await index('decisions', 'decisionsByUser', ['userId', 'changedAt']);

  await companyTable('archivedReceipts')
    .addColumn('jobId', text, required)
    .addColumn('userId', text, required)
    .addColumn('changedAt', 'bigint', required)
    .addColumn('receipts', text, required)
    .addPrimaryKeyConstraint('archivedReceiptsKey', ['companyId', 'jobId', 'userId', 'changedAt'])
    .execute();

  await companyTable('clientChanges')
    .addColumn('jobId', text, required)
    .addColumn('changedAt', 'bigint', required)
    .addColumn('previousId', text)
    .addColumn('sameClient', 'integer', required)
    .addColumn('pulledAt', text)
    .addPrimaryKeyConstraint('clientChangesKey', ['companyId', 'jobId', 'changedAt'])
    .execute();
}

/** A card that was signed for the earlier client may still be on a phone that has not synced since. */
async function recordClientChanges({ db }: SchemaKit): Promise<void> {
  await sql`
    insert into "clientChanges" ("companyId", "jobId", "changedAt", "sameClient", "pulledAt")
    select history."companyId", "jobId", history."changedAt", 0, case when "lastSyncAt" < at then null else at end
    from history
    join jobs on jobs."companyId" = history."companyId" and jobs.id = "jobId"
    join users on users.id = "assigneeId"
    where kind = 'edited' and event like '{"summary":"Client changed to %' and "completedAt" is null
  `.execute(db);
}

const CARDS_AT_ONCE = 200;

/** The names of the day of the upgrade are the oldest that can be known. */
async function withPresentNames(db: Database, companyId: string, card: JobCard): Promise<JobCard> {
  const keptClient = await db
    .selectFrom('clients')
    .select(['name', 'address'])
    .where((client) => client.and({ companyId, id: card.clientId }))
    .executeTakeFirst();
  const products = await db
    .selectFrom('products')
    .select(['id', 'name', 'sku', 'unit'])
    .where('companyId', '=', companyId)
    .where('id', 'in', ['', ...card.jobProducts.flatMap((line) => line.productId ?? [])])
    .execute();
  const names = new Map(products.map(({ id, ...name }) => [id, name]));
  const jobProducts = card.jobProducts.map((line) => ({
    ...line,
    keptName: names.get(line.productId ?? ''),
  }));
  return { ...card, keptClient, jobProducts };
}

/** Takes each card's second copy of its status out, and gives finished cards their names. */
async function rewriteCards(kit: SchemaKit): Promise<void> {
  const db = kit.db as Database;
  for (let last: { companyId: string; jobId: string } | undefined = { companyId: '', jobId: '' }; last;) {
    const rows: { companyId: string; jobId: string; card: string }[] = await db
      .selectFrom('jobCards')
      .select(['companyId', 'jobId', 'card'])
      .where(sql<boolean>`("companyId", "jobId") > (${last.companyId}, ${last.jobId})`)
      .orderBy('companyId')
      .orderBy('jobId')
      .limit(CARDS_AT_ONCE)
      .execute();
    for (const { companyId, jobId, card: json } of rows) {
      const stored = JSON.parse(json) as JobCard;
      const card = stored.completedAt === null ? stored : await withPresentNames(db, companyId, stored);
      await db
        .updateTable('jobCards')
        .set({ card: JSON.stringify({ ...card, status: undefined, updatedAt: undefined }) })
        .where((row) => row.and({ companyId, jobId }))
        .execute();
    }
    last = rows.at(-1);
  }
}

export const SIGNED_CARDS: MigrationStep[] = [createTables, recordClientChanges, rewriteCards];
