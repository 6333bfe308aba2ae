import { Migrator, sql, type Kysely } from 'kysely';
import { createAccountTables } from './schema/accounts';
import { createCatalogueTables } from './schema/catalogue';
import { createClientTables } from './schema/clients';
import { createCompanyTables } from './schema/companies';
import { createFileTables } from './schema/files';
import { createFormTables } from './schema/forms';
import { moveCardsOutOfJobs } from './schema/jobCards';
import { createJobListIndexes } from './schema/jobLists';
import { createJobTables } from './schema/jobs';
import type { MigrationStep, SchemaKit } from './schema/parts';
import { createReportTables } from './schema/reports';
import { createStockTables } from './schema/stock';
import { createSyncTables } from './schema/sync';
import type { Database } from './tables';
import { OFFICE_LISTS } from './upgrades/officeLists';
import { PHONES_AND_RESTORES } from './upgrades/phonesAndRestores';
import { SIGNED_CARDS } from './upgrades/signedCards';
import { UPLOADS } from './upgrades/uploads';

/** Run in order of name, each once. A released migration never changes: add the next one. */
const MIGRATIONS: Record<string, MigrationStep[]> = {
  '001-first-release': [
    createCompanyTables,
    createAccountTables,
    createClientTables,
    createCatalogueTables,
    createStockTables,
    createFormTables,
    createJobTables,
    createJobListIndexes,
    createSyncTables,
    createFileTables,
    createReportTables,
  ],
  '002-job-cards': [moveCardsOutOfJobs],
  '003-signed-cards': SIGNED_CARDS,
  '004-uploads': UPLOADS,
  '005-phones-and-restores': PHONES_AND_RESTORES,
  '006-office-lists': OFFICE_LISTS,
};

export class NewerDatabaseError extends Error {
  constructor() {
    super('This database was last used by a newer release. Run that release or a later one.');
  }
}

function schemaKit(db: Kysely<unknown>, isPostgres: boolean): SchemaKit {
  const text = isPostgres ? sql`text collate "C"` : sql`text`;
  return {
    db,
    isPostgres,
    text,
    companyTable: (name) =>
      db.schema
        .createTable(name)
        .addColumn('companyId', text, (column) => column.notNull().references('companies.id')),
    compact: isPostgres ? sql`` : sql`without rowid`,
    index: (table, name, columns) => db.schema.createIndex(name).on(table).columns(columns).execute(),
  };
}

/** `postgresSchema` is the schema that a PostgreSQL connection works in, and is left out for SQLite. */
export async function migrate(database: Database, postgresSchema?: string): Promise<void> {
  const migrations = Object.entries(MIGRATIONS).map(([name, steps]) => {
    const up = async (db: Kysely<unknown>): Promise<void> => {
      for (const step of steps) await step(schemaKit(db, postgresSchema !== undefined));
    };
    return [name, { up }] as const;
  });
  const { error } = await new Migrator({
    db: database,
    provider: { getMigrations: async () => Object.fromEntries(migrations) },
    migrationTableSchema: postgresSchema,
  }).migrateToLatest();
  // Kysely's words for a migration that has been run and is not in the list.
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new NewerDatabaseError();
  }
  if (error) throw error;
}
