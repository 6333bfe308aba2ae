import {
  templateFinder,
  type Change,
  type FormTemplate,
  type JobCard,
  type Naming,
  type Product,
} from '@jobcard/domain';
import { inChunks } from '../db/chunks';
import { templateOf } from '../db/schema/forms';
import type { Database } from '../db/tables';

/** The company's records that some cards and changes name. An id that is not the company's is absent. */
export interface References extends Naming {
  products: Map<string, Pick<Product, 'sku' | 'name' | 'unit'>>;
  storeNames: Map<string, string>;
}

function templateIdsIn(change: Change): string[] {
  if (change.entity === 'formResponse') return [change.payload.templateId];
  return change.entity === 'job' ? Object.keys(change.payload.templateVersions ?? {}) : [];
}

export const templateIdsOn = (card: JobCard): string[] => [
  ...card.templateIds,
  ...Object.keys(card.templateVersions),
  ...card.formResponses.map((response) => response.templateId),
];

/** Every version of these templates. */
export async function loadTemplates(db: Database, companyId: string, ids: string[]): Promise<FormTemplate[]> {
  const rows = await inChunks(new Set(ids), (chunk) =>
    db
      .selectFrom('templates')
      .selectAll()
      .where('companyId', '=', companyId)
      .where('id', 'in', chunk)
      .execute(),
  );
  return rows.map(templateOf);
}

export async function loadReferences(
  db: Database,
  companyId: string,
  cards: JobCard[],
  changes: Change[],
): Promise<References> {
  const lines = [
    ...cards.flatMap((card) => card.jobProducts),
    ...changes.flatMap((change) =>
      change.entity === 'jobProduct' && change.op === 'upsert' ? change.payload : [],
    ),
  ];
  const productRows = await inChunks(new Set(lines.map((line) => line.productId)), (ids) =>
    db
      .selectFrom('products')
      .select(['id', 'sku', 'name', 'unit', 'labour'])
      .where('companyId', '=', companyId)
      .where('id', 'in', ids)
      .execute(),
  );
  const stores = await inChunks(new Set(lines.map((line) => line.storeId)), (ids) =>
    db
      .selectFrom('stores')
      .select(['id', 'name'])
      .where('companyId', '=', companyId)
      .where('id', 'in', ids)
      .execute(),
  );
  const templateIds = [...cards.flatMap(templateIdsOn), ...changes.flatMap(templateIdsIn)];
  const products = new Map(productRows.filter((row) => !row.labour).map((row) => [row.id, row]));
  return {
    products,
    productName: (id) => products.get(id)?.name,
    storeNames: new Map(stores.map(({ id, name }) => [id, name])),
    findTemplate: templateFinder(await loadTemplates(db, companyId, templateIds)),
  };
}
