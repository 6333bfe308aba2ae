import type { Bill, BillLine, Product } from '@jobcard/domain';

export type ItemName = Pick<Product, 'sku' | 'name' | 'unit'>;
export type Item = Omit<BillLine, 'product'> & ItemName;

const LABOUR: ItemName = { sku: 'LABOUR', name: 'Labour', unit: 'h' };

/** A bill's lines under the names that the PDF and the CSV print. */
export function itemsOn(bill: Bill, products: Map<string, ItemName>): Item[] {
  return bill.lines.map(({ product, quantity, unitPriceCents, amountCents, vatCents }) => {
    const named = product ? products.get(product.productId) : LABOUR;
    if (!named) throw new Error(`A job names product ${product?.productId}, which does not exist.`);
    return {
      sku: named.sku,
      name: named.name,
      unit: named.unit,
      quantity,
      unitPriceCents,
      amountCents,
      vatCents,
    };
  });
}
