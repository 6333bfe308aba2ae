import { searchable, searchWords, type Product } from '@jobcard/domain';

interface Entry {
  product: Product;
  /** The name, a line break, then the SKU. */
  text: string;
}

const indexes = new WeakMap<object, Entry[]>();

function indexOf(products: ReadonlyMap<string, Product>): Entry[] {
  let index = indexes.get(products);
  if (!index) {
    index = [];
    for (const product of products.values()) {
      if (product.active) index.push({ product, text: searchable(`${product.name}\n${product.sku}`) });
    }
    index.sort((a, b) => (a.text < b.text ? -1 : 1));
    indexes.set(products, index);
  }
  return index;
}

/** The active products whose name and SKU hold every word, by name. A whole SKU comes first. */
export function searchProducts(products: ReadonlyMap<string, Product>, query: string): Product[] {
  const words = searchWords(query);
  const wholeSku = `\n${words.join(' ')}`;
  const found: Product[] = [];
  for (const { product, text } of indexOf(products)) {
    if (!words.every((word) => text.includes(word))) continue;
    if (text.endsWith(wholeSku)) found.unshift(product);
    else found.push(product);
  }
  return found;
}
