import {
  excerpt,
  formatRand,
  formatVatRate,
  LIMITS,
  refused,
  understood,
  type ImportAnswers,
  type Parsed,
  type Product,
} from '@jobcard/domain';
import { LABOUR_SKU_TAKEN } from '../catalogue/products';
import { pacer } from '../reports/pace';
import { withoutZeros } from './cells';
import {
  groupBy,
  planRecord,
  readEntries,
  reportRow,
  startPlan,
  withoutDoubles,
  type Plan,
  type Unsaved,
  type Wording,
} from './plan';
import { choosePriceColumn, sellingPriceColumns } from './prices';
import { productReader, type ProductEntry } from './productRows';
import { keyOf, type Table } from './table';

export type ListedProduct = Unsaved<Product> & { labour?: boolean };

const WORDING: Wording<ListedProduct> = {
  Name: (product) => product.name,
  SKU: (product) => product.sku,
  Price: (product) => formatRand(product.unitPriceCents),
  Unit: (product) => product.unit,
};

const skuKey = ({ sku }: { sku: string }): string => sku.toLowerCase();

/** Finds a row's product by its SKU, also where a spreadsheet has dropped the zeros in front of one. */
async function productFinder(
  products: ListedProduct[],
  entries: ProductEntry[],
): Promise<(entry: ProductEntry) => Parsed<ListedProduct | undefined>> {
  const bySku = new Map(products.map((product) => [skuKey(product), product]));
  const inFile = await groupBy(entries, ({ values }) => withoutZeros(values.sku));
  const byNumber = await groupBy(
    products.filter(({ sku }) => /^\d+$/.test(sku)),
    ({ sku }) => withoutZeros(sku),
  );
  return ({ values }) => {
    const exact = bySku.get(skuKey(values));
    const number = withoutZeros(values.sku);
    const [likely, another] = byNumber.get(number) ?? [];
    // A file that has both 007 and 7 has lost no zeros.
    if (exact || !likely || inFile.get(number)?.length !== 1) return understood(exact);
    return !another && keyOf(values.name ?? likely.name) === keyOf(likely.name)
      ? understood(likely)
      : refused(
          `${values.sku} may be ${likely.sku} (${likely.name}), since spreadsheets drop zeros. Correct the SKU, or add it with New product.`,
        );
  };
}

function productAfter(
  before: ListedProduct | undefined,
  { values, description }: ProductEntry,
): Parsed<ListedProduct> {
  if (before?.labour) return refused(LABOUR_SKU_TAKEN);
  if (before) return understood({ ...before, ...values, sku: before.sku });
  const {
    sku,
    name = description && excerpt(description, LIMITS.nameLength),
    unit = 'each',
    unitPriceCents,
  } = values;
  if (!name) return refused('A new product needs a name.');
  if (unitPriceCents === undefined) return refused('A new product needs a selling price.');
  return understood({ sku, name, unit, unitPriceCents, active: true });
}

export async function planProducts(
  table: Table,
  products: ListedProduct[],
  { priceColumn }: ImportAnswers,
  vatRate: number,
): Promise<Plan<ListedProduct>> {
  const plan = startPlan<ListedProduct>(table);
  const { report } = plan;
  const price = choosePriceColumn(table.headings, priceColumn);
  report.priceColumns = sellingPriceColumns(table.headings).map(({ label }) => label);
  if (!price && report.priceColumns.length > 1) {
    report.question = `Which column is your selling price: ${report.priceColumns.join(' or ')}?`;
    return plan;
  }
  if (price) {
    const vat = price.includesVat ? `less ${formatVatRate(vatRate)} VAT` : 'as excluding VAT';
    report.source.push(`Prices are read from “${price.label}”, ${vat}.`);
  }

  const rows = await readEntries(plan, table, productReader(table.headings, price, vatRate));
  const entries = await withoutDoubles(plan, rows, ({ values }) => skuKey(values), 'SKU');
  const find = await productFinder(products, entries);
  const pause = pacer();
  for (const entry of entries) {
    await pause();
    const found = find(entry);
    const before = found.ok ? found.value : undefined;
    const after = found.ok ? productAfter(before, entry) : found;
    if (before?.active === false) entry.notes.push('It is retired here, and stays retired.');
    if (after.ok) planRecord(plan, entry, before, after.value, WORDING);
    else report.skipped.push(reportRow(entry.row, entry.values.name ?? entry.values.sku, after.message));
  }
  return plan;
}
