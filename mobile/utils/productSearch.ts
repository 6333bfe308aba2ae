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

/** Which product's lines hold this position of the text. */
function placeOf(ends: number[], position: number): number {
  let [low, high] = [0, ends.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((ends[middle] ?? Infinity) <= position) low = middle + 1;
    else high = middle;
  }
  return low;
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

  // No product before the furthest of the words' next matches can hold them all, so the search leaps to it.
  for (let place = 0; place < products.length && found.length < most;) {
    const start = ends[place - 1] ?? 0;
    const matches = words.map((word) => text.indexOf(word, start));
    if (matches.includes(-1)) break;
    const furthest = placeOf(ends, Math.max(start, ...matches));
    const product = products[place];
    if (furthest === place && product && product !== whole) found.push(product);
    place = Math.max(furthest, place + 1);
  }
  return found;
}
