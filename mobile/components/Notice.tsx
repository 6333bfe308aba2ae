import { RADII } from '@jobcard/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { shared } from '../constants/sharedStyles';
import { TONES, type Tone } from '../constants/theme';
import { Glyph, type GlyphName } from './Glyph';

const ICONS: Record<Tone, GlyphName> = {
  neutral: 'information-outline',
  warning: 'alert-outline',
  success: 'check-circle-outline',
  danger: 'alert-circle-outline',
};

interface Props {
  tone: Tone;
  /** Without one, nothing is shown. */
  message: string | null | undefined;
  /** What can be done about it. */
  children?: ReactNode;
}

export function Notice({ tone, message, children }: Props): ReactElement | null {
  if (!message) return null;
  const { ink, wash } = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: wash, borderColor: `${ink}44` }]}
    >
      <View style={shared.topRow}>
        <Glyph name={ICONS[tone]} colour={ink} />
        <Text variant="bodyMedium" style={shared.fill}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 12, gap: 10, borderWidth: 1, borderRadius: RADII.card },
});
