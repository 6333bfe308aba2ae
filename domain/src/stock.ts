import type { JobProduct } from './card/types';
import { toThousandths } from './money';

export const isLowStock = (quantity: number, lowThreshold: number | null): boolean =>
  lowThreshold !== null && quantity <= lowThreshold;

export interface StockChange {
  lineId: string;
  storeId: string;
  productId: string;
  deltaThousandths: number;
}

/** One change for each catalogue line that a completed card gained or lost. On completion, `before` is empty. */
export function stockChanges(before: JobProduct[], after: JobProduct[]): StockChange[] {
  const onlyIn = (lines: JobProduct[], others: JobProduct[], sign: number): StockChange[] => {
    const otherIds = new Set(others.map((line) => line.id));
    return lines.flatMap(({ id, storeId, productId, quantity }) =>
      otherIds.has(id) || storeId === null || productId === null
        ? []
        : { lineId: id, storeId, productId, deltaThousandths: sign * toThousandths(quantity) },
    );
  };
  return [...onlyIn(before, after, 1), ...onlyIn(after, before, -1)];
}
