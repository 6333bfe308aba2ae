import { PALETTE } from '@jobcard/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { shared } from '../constants/sharedStyles';
import { TOUCH_TARGET } from '../constants/theme';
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

/** A tick box or a radio button whose whole row can be tapped. */
export function OptionRow(props: Props): ReactElement {
  const { role, label, detail, checked, onPress, required, invalid, disabled, style } = props;
  const { primary } = useBrand();
  const unchecked = invalid ? PALETTE.danger : PALETTE.mutedText;
  return (
    <TouchableRipple
      role={role}
      aria-label={[label, detail, required && 'required'].filter(Boolean).join(', ')}
      aria-checked={checked}
      aria-invalid={invalid}
      disabled={disabled}
      onPress={() => onPress()}
      style={style}
    >
      <View style={styles.option}>
        <Glyph name={MARKS[role][checked ? 'on' : 'off']} size={26} colour={checked ? primary : unchecked} />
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
      </View>
    </TouchableRipple>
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
});
