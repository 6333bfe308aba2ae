import { searchable, searchWords, type JobCard, type Product } from '@jobcard/domain';

const MOST_RECENT = 8;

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

/** Jobs that are still open come after the finished ones. */
const workOrder = ({ completedAt, startedAt }: JobCard): string => completedAt ?? `open ${startedAt}`;

/** The active products on the jobs that were worked on last, newest first. */
export function recentProducts(jobs: { card: JobCard }[], products: ReadonlyMap<string, Product>): Product[] {
  const used = jobs
    .map(({ card }) => card)
    .filter(({ startedAt }) => startedAt !== null)
    .sort((a, b) => (workOrder(a) < workOrder(b) ? -1 : 1))
    .flatMap(({ jobProducts }) => jobProducts.flatMap(({ productId }) => products.get(productId ?? '') ?? []))
    .reverse();
  return [...new Set(used)].filter(({ active }) => active).slice(0, MOST_RECENT);
}
