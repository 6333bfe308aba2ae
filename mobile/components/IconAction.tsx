import { PALETTE } from '@jobcard/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';
import { TOUCH_TARGET } from '../constants/theme';
import type { GlyphName } from './Glyph';

interface Props {
  icon: GlyphName;
  label: string;
  onPress(): void;
  colour?: string;
  busy?: boolean;
}

export function IconAction({ icon, label, onPress, colour = PALETTE.text, busy }: Props): ReactElement {
  return (
    <IconButton
      icon={icon}
      size={22}
      iconColor={colour}
      loading={busy}
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2, margin: 0 },
});
