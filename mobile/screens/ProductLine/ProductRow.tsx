import { PALETTE, TYPE_SCALE } from '@jobcard/domain';
import { createContext, memo, useContext, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { FONTS } from '../../constants/fonts';
import { SIDE_MARGIN, TONES } from '../../constants/theme';

// A keystroke changes the words of every row. So the rows stay, by place, and only their words are drawn
// again, with React Native's own Text, which costs far less than Paper's.

export const SHORTEST_ROW = 64;

export interface RowWords {
  name: string;
  particulars: string;
}

export const RowWordsContext = createContext<RowWords[]>([]);

const Line = memo(function Line({ text, strong }: { text?: string; strong?: boolean }) {
  return <Text style={strong ? styles.name : styles.particulars}>{text}</Text>;
});

function Words({ place }: { place: number }): ReactElement {
  const words = useContext(RowWordsContext)[place];
  return (
    <>
      <Line strong text={words?.name} />
      <Line text={words?.particulars} />
    </>
  );
}

export const ProductRow = memo(function ProductRow(props: { place: number; onPress(place: number): void }) {
  const { place, onPress } = props;
  return (
    <Pressable
      role="button"
      onPress={() => onPress(place)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Words place={place} />
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: {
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
