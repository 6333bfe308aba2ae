import type { ChangeReferences, Timestamp } from '@jobcard/domain';
import { required, type ClockReading, type JsonText, type SchemaKit } from './parts';

export interface SyncTables {
  /** Every op that was applied or held, so that a repeat changes nothing. */
  receivedOps: { userId: string; opId: JsonText; status: 'applied' | 'held'; jobId: string | null };
  /** Those of a job that closed long ago, as zipped JSON in base64. */
  archivedReceipts: {
    companyId: string;
    jobId: string;
    userId: string;
    changedAt: ClockReading;
    receipts: string;
  };
  /** The job that each time entry, product line, photo and signature belongs to. */
  rowOwners: { id: string; companyId: string; jobId: string; entity: NonNullable<ChangeReferences['row']> };
  /** The finished time entries on cards, to find a user's overlaps across jobs. */
  workedSpans: {
    companyId: string;
    id: string;
    jobId: string;
    userId: string;
    start: Timestamp;
    end: Timestamp;
  };
}

export async function createSyncTables({ db, text, companyTable, compact, index }: SchemaKit): Promise<void> {
  await db.schema
    .createTable('receivedOps')
    .addColumn('userId', text, required)
    .addColumn('opId', text, required)
    .addColumn('status', text, required)
    .addPrimaryKeyConstraint('receivedOpsKey', ['userId', 'opId'])
    .modifyEnd(compact)
    .execute();

  await companyTable('rowOwners')
    .addColumn('id', text, (column) => column.notNull().primaryKey())
    .addColumn('jobId', text, required)
    .addColumn('entity', text, required)
    .execute();

  await companyTable('workedSpans')
    .addColumn('id', text, (column) => column.notNull().primaryKey())
    .addColumn('jobId', text, required)
    .addColumn('userId', text, required)
    .addColumn('start', text, required)
    .addColumn('end', text, required)
    .execute();
  await index('workedSpans', 'workedSpansByEnd', ['userId', 'end']);
}
