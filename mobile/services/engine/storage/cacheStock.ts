import type { StockOnHand } from '@jobcard/domain';
import type { CatalogueView } from '../../../types/phone';
import { Collection } from './collection';
import type { NamespacedStore } from './namespacedStore';

/** With the most stores that a company can have, this many products come to about 1 MB. */
const PRODUCTS_PER_BUCKET = 40;

export const stockKey = (storeId: string, productId: string): string => `${storeId}/${productId}`;

export interface ProductStock {
  productId: string;
  /** By store id. */
  onHand: Record<string, number>;
}

/** A row for each product. One for each level would be a million objects for 20,000 products in 50 stores. */
export class StockCollection extends Collection<ProductStock> {
  /** Release 0.1.0 did keep a row for each level. Those are folded in as they are read, and then removed. */
  private readonly singleLevels: Collection<StockOnHand>;

  constructor(cache: NamespacedStore) {
    super(cache.within('onHand'), (row) => row.productId, PRODUCTS_PER_BUCKET);
    this.singleLevels = new Collection(
      cache.within('stock'),
      (row) => stockKey(row.storeId, row.productId),
      Infinity,
    );
  }

  override async load(storageKeys: readonly string[]): Promise<boolean> {
    const whole = [await super.load(storageKeys), await this.singleLevels.load(storageKeys)];
    const levels = this.singleLevels.values();
    this.putLevels(levels);
    this.publish();
    for (const { storeId, productId } of levels) this.singleLevels.delete(stockKey(storeId, productId));
    return !whole.includes(false);
  }

  override async flush(): Promise<void> {
    await super.flush();
    await this.singleLevels.flush();
  }

  putLevels(levels: StockOnHand[]): void {
    const rows = new Map<string, ProductStock>();
    for (const { productId, storeId, quantity } of levels) {
      const row = rows.get(productId) ?? { productId, onHand: { ...this.getUnlessStale(productId)?.onHand } };
      row.onHand[storeId] = quantity;
      rows.set(productId, row);
    }
    this.putPage([...rows.values()]);
  }
}

export function onHandFrom(rows: ProductStock[]): CatalogueView['onHand'] {
  const byProduct = new Map(rows.map(({ productId, onHand }) => [productId, onHand]));
  return {
    get(key) {
      const [storeId = '', productId = ''] = key.split('/');
      return byProduct.get(productId)?.[storeId];
    },
    *[Symbol.iterator]() {
      for (const { productId, onHand } of rows)
        for (const [storeId, quantity] of Object.entries(onHand))
          yield [stockKey(storeId, productId), quantity];
    },
  };
}
