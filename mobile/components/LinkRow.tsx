import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { shared } from '../constants/sharedStyles';
import { TONES, TOUCH_TARGET, type Tone } from '../constants/theme';
import { Glyph, type GlyphName } from './Glyph';

interface Props {
  icon: GlyphName;
  tone?: Tone;
  title: string;
  detail?: string;
  onPress(): void;
}

/** A card that leads to another screen. */
export function LinkRow({ icon, tone = 'neutral', title, detail, onPress }: Props): ReactElement {
  const { ink, wash } = TONES[tone];
  return (
    <TouchableRipple
      role="button"
      aria-label={detail ? `${title}, ${detail}` : title}
      borderless
      onPress={() => onPress()}
      style={[shared.card, tone === 'danger' && { borderColor: ink, backgroundColor: wash }]}
    >
      <View style={styles.link}>
        <Glyph name={icon} colour={ink} size={24} />
        <View style={shared.fill}>
          <Text variant={detail ? 'titleMedium' : 'bodyLarge'}>{title}</Text>
          {detail && (
            <Text variant="bodyMedium" style={{ color: ink }}>
              {detail}
            </Text>
          )}
        </View>
        <Glyph name="chevron-right" size={24} />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: TOUCH_TARGET, padding: 12 },
});
