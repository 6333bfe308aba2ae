import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, TouchableRipple } from 'react-native-paper';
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
      <Badge style={[shared.strong, { backgroundColor: brand, color: onBrand, alignSelf: 'center' }]}>
        {count}
      </Badge>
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
});
