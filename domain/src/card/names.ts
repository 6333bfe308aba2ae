import type { Client } from '../records';
import type { FindTemplate } from './forms';
import type { JobCard, JobProduct, ProductName } from './types';

/** Finds the records that a card names by id. */
export interface Naming {
  findProduct: (productId: string) => ProductName | undefined;
  findTemplate: FindTemplate;
}

type Line = Pick<JobProduct, 'productId' | 'description' | 'keptName'>;
type Catalogue = Pick<Naming, 'findProduct'>;

/** What a line is called: as its finished card kept it, as it was typed, or as the catalogue has it now. */
export function lineName(
  { productId, description, keptName }: Line,
  { findProduct }: Catalogue,
): ProductName {
  const known = keptName ?? (productId === null ? undefined : findProduct(productId));
  return { name: known?.name ?? description ?? 'A product', sku: known?.sku ?? '', unit: known?.unit ?? '' };
}

/** `2 × Ball valve` */
export const describeLine = (line: Line & { quantity: number }, catalogue: Catalogue): string =>
  `${line.quantity} × ${lineName(line, catalogue).name}`;

/** The client as a card shows them: a finished one keeps the name and address that they had. */
export const clientOn = <C extends Pick<Client, 'name' | 'address'>>(card: JobCard, client: C): C => ({
  ...client,
  ...card.keptClient,
});
