import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { Glyph } from '../../components/Glyph';
import { SectionTitle } from '../../components/Heading';
import { shared } from '../../constants/sharedStyles';
import { TOUCH_TARGET } from '../../constants/theme';
import { useBrand } from '../../hooks/useBrand';

interface Props {
  title: string;
  count: number;
  /** For a group that can be folded away. */
  fold?: { open: boolean; toggle(): void };
}

export function GroupTitle({ title, count, fold }: Props): ReactElement {
  const { brand, onBrand } = useBrand();
  const line = (
    <View style={[shared.row, fold ? styles.foldable : styles.plain]}>
      <SectionTitle>{title}</SectionTitle>
      <Text variant="labelMedium" style={[styles.count, { backgroundColor: brand, color: onBrand }]}>
        {count}
      </Text>
      <View style={shared.fill} />
      {fold && <Glyph name={fold.open ? 'chevron-up' : 'chevron-down'} size={24} />}
    </View>
  );
  if (!fold) return line;
  return (
    <TouchableRipple
      role="button"
      aria-label={`${title}, ${count}`}
      aria-expanded={fold.open}
      onPress={fold.toggle}
    >
      {line}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  plain: { marginTop: 4 },
  foldable: { minHeight: TOUCH_TARGET },
  count: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 10,
    overflow: 'hidden',
    textAlign: 'center',
  },
});
