import type { StockOnHand } from '@jobcard/domain';

export const stockKey = (storeId: string, productId: string): string => `${storeId}/${productId}`;

export const onHandFrom = (levels: StockOnHand[]): Map<string, number> =>
  new Map(levels.map((level) => [stockKey(level.storeId, level.productId), level.quantity]));
