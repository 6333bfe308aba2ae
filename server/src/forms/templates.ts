import { isDeepStrictEqual } from 'node:util';
import type { FormTemplate, Page, TemplateInput, TemplateVersionInput } from '@jobcard/domain';
import { caseless, pageByName } from '../db/pageByName';
import { templateOf } from '../db/schema/forms';
import { bit } from '../db/schema/parts';
import type { Database } from '../db/tables';
import type { CompanyWrite } from '../db/write';
import { errors } from '../http/errors';
import type { PageQuery } from '../http/listQuery';
import { refuseChangedRepeat } from '../repeatedCreates';

const BYTES_PER_PAGE = 1_000_000;

/** The newest version of each. A page of large forms ends early. */
export async function listTemplates(
  db: Database,
  companyId: string,
  { withArchived, ...page }: PageQuery & { withArchived: boolean },
): Promise<Page<FormTemplate>> {
  const newest = db
    .selectFrom('templates')
    .where('companyId', '=', companyId)
    .where('version', '=', ({ selectFrom }) =>
      selectFrom('templates as versions')
        .select(({ fn }) => fn.max('versions.version').as('newest'))
        .where('versions.companyId', '=', companyId)
        .whereRef('versions.id', '=', 'templates.id'),
    )
    .$if(!withArchived, (query) => query.where('archived', '=', 0));
  const sized = newest.select(({ fn }) => ['id', fn<number>('octet_length', ['fields']).as('bytes')]);
  let total = 0;
  const { items: before } = await pageByName(
    sized,
    caseless('name'),
    page,
    ({ bytes }) => (total += bytes) - bytes,
  );
  const limit = Math.max(1, before.filter((bytes) => bytes < BYTES_PER_PAGE).length);
  return pageByName(newest.selectAll(), caseless('name'), { ...page, limit }, templateOf);
}

async function findNewest(db: Database, companyId: string, id: string): Promise<FormTemplate | undefined> {
  const row = await db
    .selectFrom('templates')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .orderBy('version', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row && templateOf(row);
}

export async function loadTemplate(db: Database, companyId: string, id: string): Promise<FormTemplate> {
  const template = await findNewest(db, companyId, id);
  if (!template) throw errors.notFound('form');
  return template;
}

async function insertVersion(
  { db, companyId, changedAt }: CompanyWrite,
  template: FormTemplate,
): Promise<FormTemplate> {
  const stored = { fields: JSON.stringify(template.fields), archived: bit(template.archived) };
  await db
    .insertInto('templates')
    .values({ ...template, ...stored, companyId, changedAt })
    .execute();
  return template;
}

export async function createTemplate(write: CompanyWrite, input: TemplateInput): Promise<FormTemplate> {
  const { id = write.newId(), name, fields } = input;
  const earlier = await findNewest(write.db, write.companyId, id);
  await refuseChangedRepeat(write, 'form', input, () => earlier?.name);
  return earlier ?? insertVersion(write, { id, name, version: 1, fields, archived: false });
}

/** A restore raises the floor, since a phone may hold answers to a version that the backup lacks. */
async function nextVersion({ db, companyId }: CompanyWrite, newest: FormTemplate): Promise<number> {
  const { versionFloor } = await db
    .selectFrom('companies')
    .select('versionFloor')
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
  return Math.max(newest.version, versionFloor) + 1;
}

export async function addVersion(
  write: CompanyWrite,
  id: string,
  { name, fields, baseVersion }: TemplateVersionInput,
): Promise<FormTemplate> {
  const newest = await loadTemplate(write.db, write.companyId, id);
  if (baseVersion === undefined || baseVersion === newest.version) {
    return insertVersion(write, { ...newest, name, fields, version: await nextVersion(write, newest) });
  }
  const isRepeat = name === newest.name && isDeepStrictEqual(fields, newest.fields);
  if (isRepeat) return newest;
  throw errors.conflict(
    `Version ${newest.version} of this form was saved while you were editing, so your changes were not saved.`,
  );
}

export async function archiveTemplate(
  { db, companyId, changedAt }: CompanyWrite,
  id: string,
  archived: boolean,
): Promise<FormTemplate> {
  await db
    .updateTable('templates')
    .set({ archived: bit(archived), changedAt })
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .execute();
  return loadTemplate(db, companyId, id);
}
