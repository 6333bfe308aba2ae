import {
  DEFAULT_EXPORT_SETTINGS,
  type ExportFormat,
  type ExportSettings,
  type PackageSettings,
} from '@jobcard/domain';
import type { Database } from '../db/tables';

export async function loadSettings(db: Database, companyId: string): Promise<ExportSettings> {
  const rows = await db.selectFrom('exportSettings').selectAll().where('companyId', '=', companyId).execute();
  const all = { ...DEFAULT_EXPORT_SETTINGS };
  for (const { format, settings } of rows) {
    all[format] = { ...all[format], ...(JSON.parse(settings) as Partial<PackageSettings>) };
  }
  return all;
}

export async function saveSettings(
  db: Database,
  companyId: string,
  format: ExportFormat,
  chosen: Partial<PackageSettings>,
): Promise<PackageSettings> {
  const settings = JSON.stringify(chosen);
  await db
    .insertInto('exportSettings')
    .values({ companyId, format, settings })
    .onConflict((conflict) => conflict.columns(['companyId', 'format']).doUpdateSet({ settings }))
    .execute();
  return { ...DEFAULT_EXPORT_SETTINGS[format], ...chosen };
}
