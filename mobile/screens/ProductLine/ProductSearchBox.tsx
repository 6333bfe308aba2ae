import { PALETTE, RADII, TYPE_SCALE } from '@jobcard/domain';
import { memo } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Glyph } from '../../components/Glyph';
import { FONTS } from '../../constants/fonts';
import { shared } from '../../constants/sharedStyles';
import { SIDE_MARGIN, TOUCH_TARGET } from '../../constants/theme';
import { useBrand } from '../../hooks/useBrand';

interface Props {
  storeName: string | undefined;
  onSearch(typed: string): void;
}

/** The input keeps its own text, so a keystroke does not draw this again. */
export const ProductSearchBox = memo(function ProductSearchBox({ storeName, onSearch }: Props) {
  const { primary } = useBrand();
  return (
    <View style={styles.top}>
      <View style={[styles.box, { borderColor: primary }]}>
        <Glyph name="magnify" size={24} />
        <TextInput
          aria-label="Search products"
          placeholder="Search by name or SKU"
          placeholderTextColor={PALETTE.mutedText}
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          spellCheck={false}
          enterKeyHint="search"
          onChangeText={onSearch}
          style={styles.query}
        />
      </View>
      {storeName !== undefined && (
        <Text variant="bodyMedium" numberOfLines={1} style={shared.muted}>
          {`Stock in ${storeName}, at the last sync`}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  top: {
    gap: 8,
    paddingHorizontal: SIDE_MARGIN,
    paddingTop: 16,
    paddingBottom: 8,
    borderBottomWidth: 1,
    borderColor: PALETTE.hairline,
  },
  box: {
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
});
