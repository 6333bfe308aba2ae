import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { shared } from '../constants/sharedStyles';
import { TONES } from '../constants/theme';
import { Glyph, type GlyphName } from './Glyph';

interface Props {
  icon: GlyphName;
  title: string;
  /** What to do next. */
  advice: string;
  /** For a whole screen, not a part of one. */
  roomy?: boolean;
  children?: ReactNode;
}

export function EmptyState({ icon, title, advice, roomy, children }: Props): ReactElement {
  return (
    <View style={[styles.empty, roomy && styles.roomy]}>
      <View style={[styles.disc, roomy && styles.largeDisc]}>
        <Glyph name={icon} size={roomy ? 40 : 24} />
      </View>
      <Text variant={roomy ? 'titleLarge' : 'titleMedium'} style={shared.centred}>
        {title}
      </Text>
      <Text variant="bodyMedium" style={[shared.centred, shared.muted]}>
        {advice}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: 6, padding: 12 },
  roomy: { paddingTop: 80, gap: 12 },
  disc: { padding: 12, borderRadius: 48, backgroundColor: TONES.neutral.wash },
  largeDisc: { padding: 22 },
});
