import type { CalendarDate, Timestamp } from '@jobcard/domain';
import { required, type Bit, type JsonText, type SchemaKit } from './parts';

export interface ReportTables {
  exports: {
    companyId: string;
    id: string;
    userId: string;
    format: string;
    fromDate: CalendarDate;
    toDate: CalendarDate;
    markInvoiced: Bit;
    jobCount: number;
    createdAt: Timestamp;
  };
  exportFiles: { companyId: string; exportId: string; position: number; name: string; content: string };
  exportSettings: { companyId: string; format: string; settings: JsonText };
}

export async function createReportTables({ text, companyTable, index }: SchemaKit): Promise<void> {
  await index('jobs', 'jobsByCompletion', ['companyId', 'status', 'completedAt', 'sequence']);

  await companyTable('exports')
    .addColumn('id', text, required)
    .addColumn('userId', text, required)
    .addColumn('format', text, required)
    .addColumn('fromDate', text, required)
    .addColumn('toDate', text, required)
    .addColumn('markInvoiced', 'integer', required)
    .addColumn('jobCount', 'integer', required)
    .addColumn('createdAt', text, required)
    .addPrimaryKeyConstraint('exportsKey', ['companyId', 'id'])
    .execute();
  await index('exports', 'exportsByAge', ['companyId', 'createdAt', 'id']);

  await companyTable('exportFiles')
    .addColumn('exportId', text, required)
    .addColumn('position', 'integer', required)
    .addColumn('name', text, required)
    .addColumn('content', text, required)
    .addPrimaryKeyConstraint('exportFilesKey', ['companyId', 'exportId', 'position'])
    .execute();

  await companyTable('exportSettings')
    .addColumn('format', text, required)
    .addColumn('settings', text, required)
    .addPrimaryKeyConstraint('exportSettingsKey', ['companyId', 'format'])
    .execute();
}
