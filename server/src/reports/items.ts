import { lineName, type Bill, type BillLine, type ProductName } from '@jobcard/domain';

export type Item = Omit<BillLine, 'product'> & ProductName;

const LABOUR: ProductName = { sku: 'LABOUR', name: 'Labour', unit: 'h' };

/** A bill's lines under the names that the PDF and the CSV print. `products` names those that kept no name. */
export function itemsOn(bill: Bill, products: Map<string | null, ProductName>): Item[] {
  const catalogue = { findProduct: (id: string) => products.get(id) };
  return bill.lines.map(({ product, quantity, unitPriceCents, amountCents, vatCents }) => {
    const { sku, name, unit } = product ? lineName(product, catalogue) : LABOUR;
    return { sku, name, unit, quantity, unitPriceCents, amountCents, vatCents };
  });
}
