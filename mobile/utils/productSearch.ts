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

/** A longer query can only match fewer, so each keystroke searches what the one before it found. */
let last: { index: Entry[]; query: string; matches: Entry[] } | undefined;

/** The active products whose name and SKU hold every word, by name. A whole SKU comes first. */
export function searchProducts(products: ReadonlyMap<string, Product>, typed: string): Product[] {
  const index = indexOf(products);
  const words = searchWords(typed);
  const query = words.join(' ');
  let matches = last?.index === index && query.startsWith(last.query) ? last.matches : index;
  for (const word of words) matches = matches.filter(({ text }) => text.includes(word));
  last = { index, query, matches };

  const found = matches.map(({ product }) => product);
  const whole = found.findIndex(({ sku }) => sku.length === query.length && searchable(sku) === query);
  if (whole > 0) found.unshift(...found.splice(whole, 1));
  return found;
}
