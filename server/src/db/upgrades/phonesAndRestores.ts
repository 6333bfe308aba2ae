import { sql } from 'kysely';
import { installationIdFrom } from '../epoch';
import type { MigrationStep, SchemaKit } from '../schema/parts';

/**
 * A database and each of its backups must arrive at the same id by themselves. They share their
 * oldest company, since companies are never deleted; their epochs can differ.
 */
async function identifyInstallation({ db, text }: SchemaKit): Promise<void> {
  const installation = db.schema.alterTable('installation');
  await installation.addColumn('installationId', text, (column) => column.notNull().defaultTo('')).execute();
  const { rows } = await sql<{ seed: string }>`
    select coalesce((select id from companies order by "createdAt", id limit 1), epoch) as seed
    from installation`.execute(db);
  for (const { seed } of rows) {
    await sql`update installation set "installationId" = ${installationIdFrom(seed)}`.execute(db);
  }
}

async function addPhonesToSessions({ db, text }: SchemaKit): Promise<void> {
  const sessions = db.schema.alterTable('sessions');
  for (const name of ['phoneId', 'lastHeardAt', 'version']) await sessions.addColumn(name, text).execute();
  for (const name of ['waiting', 'failed']) await sessions.addColumn(name, 'integer').execute();
}

async function addRestoreSafeguards({ db, text }: SchemaKit): Promise<void> {
  const installation = db.schema.alterTable('installation');
  await installation.addColumn('restoredAt', text).execute();
  await installation.addColumn('lineage', text, (column) => column.notNull().defaultTo('{}')).execute();
  await db.schema
    .alterTable('sessions')
    .addColumn('syncOnly', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await db.schema.alterTable('users').addColumn('checkUsersSince', text).execute();
  await db.schema
    .alterTable('companies')
    .addColumn('versionFloor', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
}

async function letInvitationsBeWithdrawn({ db }: SchemaKit): Promise<void> {
  await db.schema
    .alterTable('users')
    .addColumn('withdrawn', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
}

export const PHONES_AND_RESTORES: MigrationStep[] = [
  identifyInstallation,
  addPhonesToSessions,
  addRestoreSafeguards,
  letInvitationsBeWithdrawn,
];
