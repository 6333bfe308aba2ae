import { PALETTE, RADII } from '@jobcard/domain';
import { StyleSheet } from 'react-native';
import { FONTS } from './fonts';
import { SIDE_MARGIN } from './theme';

export const shared = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  grow: { flexGrow: 1 },
  page: { paddingHorizontal: SIDE_MARGIN, paddingVertical: 16, gap: 12 },
  stack: { gap: 12 },
  tight: { gap: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  topRow: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  card: {
    backgroundColor: PALETTE.surface,
    borderColor: PALETTE.hairline,
    borderWidth: 1,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  padded: { padding: 14 },
  ruled: { borderTopWidth: 1, borderTopColor: PALETTE.hairline },
  strong: { fontFamily: FONTS.semiBold },
  muted: { color: PALETTE.mutedText },
  danger: { color: PALETTE.danger },
  centred: { textAlign: 'center' },
});
