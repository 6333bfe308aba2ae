import type { CalendarDate, ExportFormat, Timestamp } from '@jobcard/domain';
import { required, type Bit, type ClockReading, type JsonText, type SchemaKit } from './parts';

export interface ReportTables {
  exports: {
    companyId: string;
    id: string;
    userId: string;
    format: ExportFormat;
    fromDate: CalendarDate;
    toDate: CalendarDate;
    markInvoiced: Bit;
    jobCount: number;
    totalCents: number;
    fileCount: number;
    createdAt: Timestamp;
    changedAt: ClockReading;
  };
  exportFiles: { companyId: string; exportId: string; position: number; gzipped: Buffer };
  exportSettings: { companyId: string; format: ExportFormat; settings: JsonText };
}

export async function createReportTables({
  text,
  isPostgres,
  companyTable,
  index,
}: SchemaKit): Promise<void> {
  await companyTable('exports')
    .addColumn('id', text, required)
    .addColumn('userId', text, required)
    .addColumn('format', text, required)
    .addColumn('fromDate', text, required)
    .addColumn('toDate', text, required)
    .addColumn('markInvoiced', 'integer', required)
    .addColumn('jobCount', 'integer', required)
    .addColumn('totalCents', 'bigint', required)
    .addColumn('fileCount', 'integer', required)
    .addColumn('createdAt', text, required)
    .addColumn('changedAt', 'bigint', required)
    .addPrimaryKeyConstraint('exportsKey', ['companyId', 'id'])
    .execute();
  await index('exports', 'exportsByAge', ['companyId', 'changedAt']);

  await companyTable('exportFiles')
    .addColumn('exportId', text, required)
    .addColumn('position', 'integer', required)
    .addColumn('gzipped', isPostgres ? 'bytea' : 'blob', required)
    .addPrimaryKeyConstraint('exportFilesKey', ['companyId', 'exportId', 'position'])
    .execute();

  await companyTable('exportSettings')
    .addColumn('format', text, required)
    .addColumn('settings', text, required)
    .addPrimaryKeyConstraint('exportSettingsKey', ['companyId', 'format'])
    .execute();
}
