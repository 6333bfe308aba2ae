import type { FormField, FormTemplate } from '@jobcard/domain';
import { required, type Bit, type ClockReading, type JsonText, type SchemaKit } from './parts';

/** One version. Archiving marks every version of a template, and nothing else ever changes. */
export interface TemplateRow {
  companyId: string;
  id: string;
  version: number;
  name: string;
  fields: JsonText;
  archived: Bit;
  changedAt: ClockReading;
}

export interface FormTables {
  templates: TemplateRow;
}

export const templateOf = ({ id, name, version, fields, archived }: TemplateRow): FormTemplate => ({
  id,
  name,
  version,
  fields: JSON.parse(fields) as FormField[],
  archived: archived === 1,
});

export async function createFormTables({ text, companyTable, index }: SchemaKit): Promise<void> {
  await companyTable('templates')
    .addColumn('id', text, required)
    .addColumn('version', 'integer', required)
    .addColumn('name', text, required)
    .addColumn('archived', 'integer', required)
    .addColumn('changedAt', 'bigint', required)
    .addColumn('fields', text, required)
    .addPrimaryKeyConstraint('templatesKey', ['companyId', 'id', 'version'])
    .execute();
  await index('templates', 'templatesByChange', ['companyId', 'changedAt', 'id', 'version']);
}
