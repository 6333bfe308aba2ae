import { PALETTE, RADII, TYPE_SCALE, type Product } from '@jobcard/domain';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, Pressable, StyleSheet, Text, TextInput, useWindowDimensions, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Glyph } from '../../components/Glyph';
import { FONTS } from '../../constants/fonts';
import { shared } from '../../constants/sharedStyles';
import { SIDE_MARGIN, TONES, TOUCH_TARGET } from '../../constants/theme';
import { useBrand } from '../../hooks/useBrand';
import { stockKey } from '../../services/engine';
import { useAppSelector } from '../../store/hooks';
import { searchProducts } from '../../utils/productSearch';

// Every keystroke draws the list again, so its parts are React Native's own, which cost far less than Paper's.

const SHORTEST_ROW = 64;

interface Props {
  /** The store whose stock is shown. */
  storeId: string;
  onChoose(productId: string): void;
}

export function ProductPicker({ storeId, onChoose }: Props): ReactElement {
  const { primary } = useBrand();
  const { products, onHand, stores } = useAppSelector((state) => state.catalogue);
  // A little more than fits, so that the list scrolls, and scrolling brings more.
  const screenful = Math.ceil(useWindowDimensions().height / SHORTEST_ROW) - 1;
  const [search, setSearch] = useState({ query: '', shown: screenful });
  const { query, shown } = search;
  const found = useMemo(() => searchProducts(products, query), [products, query]);
  const store = stores.find(({ id }) => id === storeId);

  const list = useRef<FlatList<Product>>(null);

  function searchFor(typed: string): void {
    if (shown > screenful) list.current?.scrollToOffset({ offset: 0, animated: false });
    setSearch({ query: typed, shown: screenful });
  }

  function renderProduct({ item: { id, name, sku, unit } }: { item: Product }): ReactElement {
    const stock = store ? ` · ${onHand.get(stockKey(storeId, id)) ?? 0} on hand` : '';
    return (
      <Pressable
        role="button"
        aria-label={`${name}, ${sku}`}
        onPress={() => onChoose(id)}
        style={({ pressed }) => [styles.product, pressed && styles.pressed]}
      >
        <Text style={styles.name}>{name}</Text>
        <Text style={styles.particulars}>{`${sku} · ${unit}${stock}`}</Text>
      </Pressable>
    );
  }

  return (
    <View style={shared.fill}>
      <View style={styles.top}>
        <View style={[styles.search, { borderColor: primary }]}>
          <Glyph name="magnify" size={24} />
          <TextInput
            aria-label="Search products"
            placeholder="Search by name or SKU"
            placeholderTextColor={PALETTE.mutedText}
            autoFocus
            autoCorrect={false}
            autoCapitalize="none"
            enterKeyHint="search"
            value={query}
            onChangeText={searchFor}
            style={styles.query}
          />
        </View>
        <Text numberOfLines={1} style={styles.particulars}>
          {`${found.length} found${store ? ` · stock in ${store.name}` : ''}`}
        </Text>
      </View>
      <FlatList
        ref={list}
        data={found.slice(0, shown)}
        renderItem={renderProduct}
        // By place, so that a new search changes the rows' words and keeps the rows.
        keyExtractor={(_product, index) => String(index)}
        initialNumToRender={screenful}
        windowSize={5}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
          const nearEnd = contentOffset.y + 2 * layoutMeasurement.height > contentSize.height;
          if (contentOffset.y > 0 && nearEnd && shown < found.length)
            setSearch({ query, shown: shown + 2 * screenful });
        }}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            icon="package-variant-closed"
            title={query.trim() ? 'No product matches' : 'No products yet'}
            advice={
              query.trim()
                ? 'Try fewer letters, or the SKU.'
                : 'The office adds products, and they arrive with the next sync.'
            }
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  top: {
    gap: 8,
    paddingHorizontal: SIDE_MARGIN,
    paddingTop: 16,
    paddingBottom: 8,
    borderBottomWidth: 1,
    borderColor: PALETTE.hairline,
  },
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    borderWidth: 2,
    borderRadius: RADII.control,
    backgroundColor: PALETTE.surface,
  },
  query: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontFamily: FONTS.regular,
    fontSize: TYPE_SCALE.body,
    color: PALETTE.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  product: {
    minHeight: SHORTEST_ROW,
    gap: 2,
    paddingHorizontal: SIDE_MARGIN,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderColor: PALETTE.hairline,
    backgroundColor: PALETTE.surface,
  },
  pressed: { backgroundColor: TONES.neutral.wash },
  name: { fontFamily: FONTS.semiBold, fontSize: TYPE_SCALE.body, color: PALETTE.text },
  particulars: { fontFamily: FONTS.regular, fontSize: TYPE_SCALE.small, color: PALETTE.mutedText },
});
