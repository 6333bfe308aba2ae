import { searchable, searchWords, type Product } from '@jobcard/domain';

interface Index {
  /** The active products by name. */
  products: Product[];
  /** Each one's name and SKU, a line each, in one string: scanning that is far quicker than many short ones. */
  text: string;
  /** Where each product's lines end. */
  ends: number[];
  bySku: Map<string, Product>;
}

const indexes = new WeakMap<object, Index>();

function buildIndex(products: Iterable<Product>): Index {
  const entries = [...products]
    .filter(({ active }) => active)
    .map((product) => ({ product, lines: searchable(`${product.name}\n${product.sku}\n`) }))
    .sort((a, b) => (a.lines < b.lines ? -1 : 1));
  let end = 0;
  return {
    products: entries.map(({ product }) => product),
    text: entries.map(({ lines }) => lines).join(''),
    ends: entries.map(({ lines }) => (end += lines.length)),
    bySku: new Map(entries.map(({ product, lines }) => [lines.slice(lines.indexOf('\n') + 1, -1), product])),
  };
}

/** Slow on a large catalogue, once. */
export function prepareSearch(catalogue: ReadonlyMap<string, Product>): Index {
  const index = indexes.get(catalogue) ?? buildIndex(catalogue.values());
  indexes.set(catalogue, index);
  return index;
}

/** The first `most` active products whose name and SKU hold every word, by name. A whole SKU comes first. */
export function searchProducts(
  catalogue: ReadonlyMap<string, Product>,
  typed: string,
  most: number,
): Product[] {
  const { products, text, ends, bySku } = prepareSearch(catalogue);
  const words = searchWords(typed);
  const whole = bySku.get(words.join(' '));
  const found = whole ? [whole] : [];
  const [longest = '', ...others] = words.sort((a, b) => b.length - a.length);

  for (let place = 0; place < products.length && found.length < most; place++) {
    const match = text.indexOf(longest, ends[place - 1]);
    if (match === -1) break;
    while ((ends[place] ?? Infinity) <= match) place++;
    const [product, lines] = [products[place], text.slice(ends[place - 1], ends[place])];
    if (product && product !== whole && others.every((word) => lines.includes(word))) found.push(product);
  }
  return found;
}
