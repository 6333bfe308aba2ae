import type { Product } from '@jobcard/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { SearchList } from '../../components/SearchList';
import { stockKey } from '../../services/engine';
import { selectProductIndex, selectRecentProducts } from '../../store/catalogueSlice';
import { useAppSelector } from '../../store/hooks';
import { searchProducts } from '../../utils/productSearch';

const NO_MATCH = { title: 'No product matches', advice: 'Try fewer letters, or the SKU.' };
const NO_PRODUCTS = {
  title: 'No products yet',
  advice: 'The office adds products, and they arrive with the next sync.',
};

interface Props {
  /** The store whose stock is shown. */
  storeId: string;
  onChoose(productId: string): void;
  onTypePart(description: string): void;
}

export function ProductPicker({ storeId, onChoose, onTypePart }: Props): ReactElement {
  const { onHand, stores } = useAppSelector((state) => state.catalogue);
  const index = useAppSelector(selectProductIndex);
  const recent = useAppSelector(selectRecentProducts);
  const store = stores.find(({ id }) => id === storeId);
  const [query, setQuery] = useState('');
  const typed = query.trim();
  const found = useMemo(() => {
    const matches = searchProducts(index, typed);
    return typed ? matches : [...new Set([...recent, ...matches])];
  }, [index, recent, typed]);

  function describe(product: Product): string {
    const stock = store && `${onHand.get(stockKey(storeId, product.id)) ?? 0} on hand`;
    return [product.sku, product.unit, stock, recent.includes(product) && 'used lately']
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <SearchList
      id="products"
      label="Search products"
      placeholder="Search by name or SKU"
      note={store && `Stock in ${store.name}, at the last sync`}
      query={query}
      onSearch={setQuery}
      data={found}
      describe={describe}
      onChoose={onChoose}
      ListEmptyComponent={<EmptyState icon="package-variant-closed" {...(typed ? NO_MATCH : NO_PRODUCTS)} />}
      // Also under matches, since none of them may be the part in hand.
      ListFooterComponent={
        typed || found.length === 0 ? (
          <ActionButton
            label="Add an unlisted part"
            icon="plus"
            mode="outlined"
            onPress={() => onTypePart(typed)}
          />
        ) : null
      }
    />
  );
}
