import { PALETTE } from '@jobcard/domain';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';
import { shared } from '../constants/sharedStyles';
import { TONES, TOUCH_TARGET } from '../constants/theme';
import { useBrand } from '../hooks/useBrand';
import { Glyph } from './Glyph';

const MARKS = {
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
} as const;

interface Props {
  role: 'checkbox' | 'radio';
  label: string;
  detail?: string;
  checked: boolean;
  onPress(): void;
  required?: boolean;
  invalid?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const Words = memo(function Words({ label, detail, required }: Pick<Props, 'label' | 'detail' | 'required'>) {
  return (
    <View style={shared.fill}>
      <Text variant="bodyLarge">
        {label}
        {required && <Text style={shared.danger}> *</Text>}
      </Text>
      {detail && (
        <Text variant="bodyMedium" style={shared.muted}>
          {detail}
        </Text>
      )}
    </View>
  );
});

/** A tick box or a radio button whose whole row can be tapped. Paper's ripple would make a tap's save wait for it. */
export function OptionRow(props: Props): ReactElement {
  const { role, label, detail, checked, onPress, required, invalid, disabled, style } = props;
  const { primary } = useBrand();
  const unchecked = invalid ? PALETTE.danger : PALETTE.mutedText;
  return (
    <Pressable
      role={role}
      aria-label={[label, detail, required && 'required'].filter(Boolean).join(', ')}
      aria-checked={checked}
      aria-invalid={invalid}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.option, style, pressed && styles.pressed]}
    >
      <Glyph name={MARKS[role][checked ? 'on' : 'off']} size={26} colour={checked ? primary : unchecked} />
      <Words label={label} detail={detail} required={required} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH_TARGET,
    paddingVertical: 6,
  },
  pressed: { backgroundColor: TONES.neutral.wash },
});
