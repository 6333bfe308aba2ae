import type { Company, ImportAnswers, ImportList } from '@jobcard/domain';
import { withContactEdits } from '../clients/clients';
import { productOf, productRow } from '../db/schema/catalogue';
import { clientOf, clientRow } from '../db/schema/clients';
import type { Tables } from '../db/tables';
import type { CompanyWrite } from '../db/write';
import { pacedMap } from '../reports/pace';
import { CLIENT_HEADINGS } from './clientRows';
import type { Plan } from './plan';
import { planClients, type ListedClient } from './planClients';
import { planProducts, type ListedProduct } from './planProducts';
import { PRODUCT_HEADINGS } from './productRows';
import type { HeadingRules, Table } from './table';

/** What differs between importing clients and importing products. */
export interface ListRules<List extends ImportList, Saved> {
  list: List;
  headings: HeadingRules;
  plan: (
    table: Table,
    stored: Tables[List][],
    answers: ImportAnswers,
    company: Company,
  ) => Promise<Plan<Saved>>;
  rowOf: (
    write: Pick<CompanyWrite, 'companyId' | 'changedAt' | 'at' | 'newId'>,
    record: Saved,
  ) => Tables[List];
}

export const PRODUCTS: ListRules<'products', ListedProduct> = {
  list: 'products',
  headings: PRODUCT_HEADINGS,
  plan: (table, stored, answers, { vatRate }) =>
    planProducts(
      table,
      stored.map((row) => ({ ...productOf(row), labour: row.labour === 1 })),
      answers,
      vatRate,
    ),
  rowOf: (write, product) => productRow(write, { ...product, id: product.id ?? write.newId() }),
};

export const CLIENTS: ListRules<'clients', ListedClient> = {
  list: 'clients',
  headings: CLIENT_HEADINGS,
  plan: async (table, stored, answers) => planClients(table, await pacedMap(stored, clientOf), answers),
  rowOf(write, { before, ...fields }) {
    const { contactEditedAt } = before ? withContactEdits(write, before, fields) : { contactEditedAt: {} };
    const id = before?.id ?? write.newId();
    return clientRow(write, { ...fields, id, contactEditedAt, updatedAt: write.at, deleted: false });
  },
};
