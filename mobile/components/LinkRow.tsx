import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { List } from 'react-native-paper';
import { shared } from '../constants/sharedStyles';
import { TONES, type Tone } from '../constants/theme';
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
    <List.Item
      role="button"
      aria-label={detail ? `${title}, ${detail}` : title}
      title={title}
      titleNumberOfLines={0}
      titleStyle={detail ? shared.strong : undefined}
      description={detail}
      descriptionStyle={{ color: ink }}
      left={() => <Glyph name={icon} colour={ink} size={24} />}
      right={() => <Glyph name="chevron-right" size={24} />}
      borderless
      onPress={() => onPress()}
      style={[shared.card, styles.link, tone === 'danger' && { borderColor: ink, backgroundColor: wash }]}
      containerStyle={styles.centred}
    />
  );
}

const styles = StyleSheet.create({
  link: { paddingLeft: 12, paddingRight: 12 },
  centred: { alignItems: 'center' },
});
