import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { PALETTE } from '@jobcard/domain';
import type { ReactElement } from 'react';

export type GlyphName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: GlyphName;
  colour?: string;
  size?: number;
}

/** An icon beside words that say the same, so screen readers skip it. */
export function Glyph({ name, colour = PALETTE.mutedText, size = 20 }: Props): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} color={colour} size={size} />;
}
