import {
  referencesOf,
  templateFinder,
  type Change,
  type ChangeReferences,
  type FormTemplate,
  type JobCard,
  type Naming,
} from '@jobcard/domain';
import { inChunks } from '../db/chunks';
import { templateOf } from '../db/schema/forms';
import type { Database } from '../db/tables';
import { errors } from '../http/errors';

const VERSIONS_PER_QUERY = 20;

/** The company's records that some cards and changes name. An id that is not the company's is absent. */
export interface References extends Naming {
  storeNames: Map<string, string>;
}

export type FormReference = NonNullable<ChangeReferences['forms']>[number];

export const formsNamedBy = (card: JobCard): FormReference[] => [
  ...card.templateIds.map((id) => ({ id })),
  ...Object.entries(card.templateVersions).map(([id, version]) => ({ id, version })),
  ...card.formResponses.map(({ templateId: id, templateVersion: version }) => ({ id, version })),
];

/** The versions that are named, and the newest of each form. */
export async function loadForms(
  db: Database,
  companyId: string,
  forms: FormReference[],
  mostBytes = Infinity,
): Promise<FormTemplate[]> {
  const versions = new Map<string, Set<number>>();
  for (const { id, version = 0 } of forms)
    versions.set(id, (versions.get(id) ?? new Set<number>()).add(version));
  const templates = db.selectFrom('templates').where('companyId', '=', companyId);
  const newest = await inChunks(versions.keys(), (ids) =>
    templates
      .select(({ fn }) => ['id', fn.max('version').as('version')])
      .where('id', 'in', ids)
      .groupBy('id')
      .execute(),
  );
  const loaded: FormTemplate[] = [];
  let bytes = 0;
  for (const { id, version } of newest) {
    for (const wanted = [...(versions.get(id)?.add(version) ?? [])]; wanted.length > 0;) {
      const some = wanted.splice(0, VERSIONS_PER_QUERY);
      for (const row of await templates
        .selectAll()
        .where('id', '=', id)
        .where('version', 'in', some)
        .execute()) {
        bytes += row.fields.length;
        loaded.push(templateOf(row));
      }
      if (bytes > mostBytes)
        throw errors.tooLarge(`A batch can name at most ${mostBytes / 1e6} MB of forms.`);
    }
  }
  return loaded;
}

export async function loadReferences(
  db: Database,
  companyId: string,
  cards: JobCard[],
  changes: Change[],
  mostFormBytes?: number,
): Promise<References> {
  const named = changes.map(referencesOf);
  const lines = [...cards.flatMap((card) => card.jobProducts), ...named];
  const productRows = await inChunks(new Set(lines.flatMap((line) => line.productId ?? [])), (ids) =>
    db
      .selectFrom('products')
      .select(['id', 'sku', 'name', 'unit', 'labour'])
      .where('companyId', '=', companyId)
      .where('id', 'in', ids)
      .execute(),
  );
  const stores = await inChunks(new Set(lines.flatMap((line) => line.storeId ?? [])), (ids) =>
    db
      .selectFrom('stores')
      .select(['id', 'name'])
      .where('companyId', '=', companyId)
      .where('id', 'in', ids)
      .execute(),
  );
  const forms = [...cards.flatMap(formsNamedBy), ...named.flatMap((references) => references.forms ?? [])];
  const products = new Map(productRows.filter((row) => !row.labour).map((row) => [row.id, row]));
  return {
    findProduct: (id) => products.get(id),
    storeNames: new Map(stores.map(({ id, name }) => [id, name])),
    findTemplate: templateFinder(await loadForms(db, companyId, forms, mostFormBytes)),
  };
}
