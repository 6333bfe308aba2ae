import type { ColumnDefinitionBuilder, CreateTableBuilder, Kysely, RawBuilder } from 'kysely';

/** SQLite has no booleans, so both databases store 0 or 1. */
export type Bit = 0 | 1;
export const bit = (value: boolean): Bit => (value ? 1 : 0);

/** JSON in a text column. Its escapes let PostgreSQL store whatever a phone sends, a NUL included. */
export type JsonText = string;

/** A reading of the company's change clock. A pull sends the rows whose reading is past its cursor. */
export type ClockReading = number;

/** What a migration builds with, so that it reads the same for both databases. */
export interface SchemaKit {
  db: Kysely<unknown>;
  isPostgres: boolean;
  /** Text that sorts by its bytes, whatever the database's locale. */
  text: RawBuilder<unknown>;
  /** A new table that starts with its `companyId` column. */
  companyTable: (name: string) => CreateTableBuilder<string, string>;
  /** Ends a table of small rows, which SQLite can then keep inside its primary key. */
  compact: RawBuilder<unknown>;
  index: (table: string, name: string, columns: string[]) => Promise<void>;
}

export const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();

export type MigrationStep = (kit: SchemaKit) => Promise<void>;
