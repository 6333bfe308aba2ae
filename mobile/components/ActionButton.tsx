import { PALETTE, RADII, textOn } from '@jobcard/domain';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from 'react-native-paper';
import { TOUCH_TARGET } from '../constants/theme';
import { useBrand } from '../hooks/useBrand';
import type { GlyphName } from './Glyph';

interface Props {
  label: string;
  onPress(): void;
  /** What a screen reader says, where the label alone is not enough. */
  spoken?: string;
  mode?: 'contained' | 'outlined' | 'text';
  icon?: GlyphName;
  destructive?: boolean;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton(props: Props): ReactElement {
  const {
    label,
    spoken,
    onPress,
    mode = 'contained',
    icon,
    destructive,
    compact,
    busy,
    disabled,
    style,
  } = props;
  const { brand, primary } = useBrand();
  const [fill, ink] = destructive ? [PALETTE.danger, PALETTE.danger] : [brand, primary];
  const filled = mode === 'contained';
  return (
    <Button
      mode={mode}
      icon={icon}
      compact={compact}
      loading={busy}
      disabled={disabled}
      onPress={() => onPress()}
      accessibilityLabel={spoken ?? label}
      buttonColor={filled ? fill : mode === 'outlined' ? PALETTE.surface : undefined}
      textColor={filled ? textOn(fill) : ink}
      maxFontSizeMultiplier={1.5}
      style={[styles.button, mode === 'outlined' && !disabled && { borderColor: ink }, style]}
      contentStyle={styles.content}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.control },
  content: { minHeight: TOUCH_TARGET },
});
