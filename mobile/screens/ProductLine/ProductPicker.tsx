import { useMemo, useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { SearchList } from '../../components/SearchList';
import { stockKey } from '../../services/engine';
import { selectProductIndex } from '../../store/catalogueSlice';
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
}

export function ProductPicker({ storeId, onChoose }: Props): ReactElement {
  const { onHand, stores } = useAppSelector((state) => state.catalogue);
  const index = useAppSelector(selectProductIndex);
  const store = stores.find(({ id }) => id === storeId);
  const [query, setQuery] = useState('');
  const found = useMemo(() => searchProducts(index, query), [index, query]);
  return (
    <SearchList
      id="products"
      label="Search products"
      placeholder="Search by name or SKU"
      note={store && `Stock in ${store.name}, at the last sync`}
      query={query}
      onSearch={setQuery}
      data={found}
      describe={({ id, sku, unit }) =>
        `${sku} · ${unit}${store ? ` · ${onHand.get(stockKey(storeId, id)) ?? 0} on hand` : ''}`
      }
      onChoose={({ id }) => onChoose(id)}
      ListEmptyComponent={
        <EmptyState icon="package-variant-closed" {...(query.trim() ? NO_MATCH : NO_PRODUCTS)} />
      }
    />
  );
}
