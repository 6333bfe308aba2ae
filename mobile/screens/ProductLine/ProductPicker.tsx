import { useCallback, useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View, type NativeScrollEvent } from 'react-native';
import { Text } from 'react-native-paper';
import { EmptyState } from '../../components/EmptyState';
import { shared } from '../../constants/sharedStyles';
import { stockKey } from '../../services/engine';
import { useAppSelector } from '../../store/hooks';
import { searchProducts } from '../../utils/productSearch';
import { ProductRow, RowWordsContext, SHORTEST_ROW } from './ProductRow';
import { ProductSearchBox } from './ProductSearchBox';

/** The least that the header and the search box take. */
const ABOVE_THE_LIST = 130;
/** Past this many, typing finds a product sooner than scrolling does. */
const MOST_ROWS = 500;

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
  const { products, onHand, stores } = useAppSelector((state) => state.catalogue);
  const store = stores.find(({ id }) => id === storeId);
  // A little more than fits, so that the list scrolls, and scrolling brings more.
  const screenful = Math.floor((useWindowDimensions().height - ABOVE_THE_LIST) / SHORTEST_ROW) + 1;
  const [{ query, screens }, setSearch] = useState({ query: '', screens: 1 });
  const wanted = Math.min(screens * screenful, MOST_ROWS);
  const found = useMemo(() => searchProducts(products, query, wanted), [products, query, wanted]);
  const words = found.map(({ id, name, sku, unit }) => {
    const stock = store ? ` · ${onHand.get(stockKey(storeId, id)) ?? 0} on hand` : '';
    return { name, particulars: `${sku} · ${unit}${stock}` };
  });

  const list = useRef<ScrollView>(null);
  const isScrolled = useRef(false);
  const searchFor = useCallback((typed: string) => {
    if (isScrolled.current) list.current?.scrollTo({ y: 0, animated: false });
    setSearch({ query: typed, screens: 1 });
  }, []);

  const latest = useRef({ found, onChoose });
  useLayoutEffect(() => void (latest.current = { found, onChoose }));
  const choose = useCallback((place: number) => {
    const product = latest.current.found[place];
    if (product) latest.current.onChoose(product.id);
  }, []);

  const count = found.length;
  const hasMore = count === wanted && count < MOST_ROWS;
  const empty = count === 0 && (query.trim() ? NO_MATCH : NO_PRODUCTS);
  const rows = useMemo(() => {
    function scrolled({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
      isScrolled.current = contentOffset.y > 0;
      const nearEnd = contentOffset.y + 2 * layoutMeasurement.height > contentSize.height;
      if (isScrolled.current && nearEnd && hasMore)
        setSearch((search) => ({ ...search, screens: search.screens + 2 }));
    }
    return (
      <ScrollView
        ref={list}
        id="products"
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => scrolled(nativeEvent)}
        keyboardShouldPersistTaps="handled"
      >
        {Array.from({ length: count }, (_, place) => (
          <ProductRow key={place} place={place} onPress={choose} />
        ))}
        {count === MOST_ROWS && (
          <Text variant="bodyMedium" style={[shared.page, shared.muted]}>
            Type a name or SKU to find any others.
          </Text>
        )}
        {empty && <EmptyState icon="package-variant-closed" {...empty} />}
      </ScrollView>
    );
  }, [choose, count, empty, hasMore]);

  return (
    <View style={shared.fill}>
      <ProductSearchBox storeName={store?.name} onSearch={searchFor} />
      <RowWordsContext value={words}>{rows}</RowWordsContext>
    </View>
  );
}
