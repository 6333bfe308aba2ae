import { searchable, searchWords, type Product } from '@jobcard/domain';

/** The active products by name, each with its name and SKU as searches compare them. */
export type ProductIndex = { product: Product; text: string }[];

export const indexProducts = (products: ReadonlyMap<string, Product>): ProductIndex =>
  [...products.values()]
    .filter(({ active }) => active)
    .map((product) => ({ product, text: searchable(`${product.name}\n${product.sku}`) }))
    .sort((a, b) => (a.text < b.text ? -1 : 1));

/** The products whose name and SKU hold every word, by name. A whole SKU comes first. */
export function searchProducts(index: ProductIndex, query: string): Product[] {
  const words = searchWords(query);
  const wholeSku = `\n${words.join(' ')}`;
  const found: Product[] = [];
  for (const { product, text } of index) {
    if (!words.every((word) => text.includes(word))) continue;
    if (text.endsWith(wholeSku)) found.unshift(product);
    else found.push(product);
  }
  return found;
}
