import { PALETTE, RADII } from '@jobcard/domain';
import { memo, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { Divider, List, Searchbar, Text } from 'react-native-paper';
import { shared } from '../constants/sharedStyles';
import { SIDE_MARGIN } from '../constants/theme';
import { useBrand } from '../hooks/useBrand';

type Props<Item> = Pick<FlatListProps<Item>, 'id' | 'data' | 'ListEmptyComponent' | 'ListFooterComponent'> & {
  label: string;
  placeholder: string;
  /** A line under the search box. */
  note?: string;
  query: string;
  onSearch(query: string): void;
  describe(item: Item): string;
  onChoose(id: string): void;
};

const Row = memo(function Row(props: {
  id: string;
  name: string;
  detail: string;
  onChoose(id: string): void;
}) {
  const { id, name, detail, onChoose } = props;
  return (
    <List.Item
      role="button"
      title={name}
      titleNumberOfLines={0}
      titleStyle={shared.strong}
      description={detail}
      onPress={() => onChoose(id)}
      style={styles.row}
    />
  );
});

/** A screen on which one record is found by typing, and chosen. */
export function SearchList<Item extends { id: string; name: string }>(props: Props<Item>): ReactElement {
  const { label, placeholder, note, query, onSearch, describe, onChoose, ...results } = props;
  const { primary } = useBrand();
  const list = useRef<FlatList<Item>>(null);

  function search(typed: string): void {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    onSearch(typed);
  }

  return (
    <View style={shared.fill}>
      <View style={styles.top}>
        <Searchbar
          aria-label={label}
          // In a browser, Paper's role would make the input a landmark and not a text box.
          accessibilityRole={undefined}
          placeholder={placeholder}
          placeholderTextColor={PALETTE.mutedText}
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          value={query}
          onChangeText={search}
          inputStyle={{ color: PALETTE.text }}
          style={[styles.box, { borderColor: primary }]}
        />
        {note && (
          <Text variant="bodyMedium" numberOfLines={2} style={shared.muted}>
            {note}
          </Text>
        )}
      </View>
      <Divider />
      <FlatList
        ref={list}
        renderItem={({ item }) => (
          <Row id={item.id} name={item.name} detail={describe(item)} onChoose={onChoose} />
        )}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        ListFooterComponentStyle={shared.page}
        {...results}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  top: { gap: 8, paddingHorizontal: SIDE_MARGIN, paddingTop: 16, paddingBottom: 8 },
  box: { borderWidth: 2, borderRadius: RADII.control },
  row: {
    paddingLeft: 4,
    borderBottomWidth: 1,
    borderColor: PALETTE.hairline,
    backgroundColor: PALETTE.surface,
  },
});
