import { PALETTE } from '@jobcard/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Checkbox, List, RadioButton, Text, type ListItemProps } from 'react-native-paper';
import { shared } from '../constants/sharedStyles';

type Props = Pick<ListItemProps, 'disabled' | 'style'> & {
  role: 'checkbox' | 'radio';
  label: string;
  detail?: string;
  checked: boolean;
  onPress(): void;
  required?: boolean;
  invalid?: boolean;
};

/** In place of Paper's `Checkbox.Item` and `RadioButton.Item`, which do not tell a browser that they are checked. */
export function ChoiceItem({
  label,
  detail,
  checked,
  required,
  invalid,
  style,
  ...item
}: Props): ReactElement {
  const mark = {
    status: checked ? 'checked' : 'unchecked',
    uncheckedColor: invalid ? PALETTE.danger : undefined,
    tabIndex: -1,
  } as const;
  return (
    <List.Item
      title={
        <>
          {label}
          {required && <Text style={shared.danger}> *</Text>}
        </>
      }
      titleNumberOfLines={0}
      description={detail}
      aria-label={[label, detail, required && 'required'].filter(Boolean).join(', ')}
      aria-checked={checked}
      aria-invalid={invalid}
      left={() => (
        <View aria-hidden style={styles.mark}>
          {item.role === 'radio' ? (
            <RadioButton.Android value={label} {...mark} />
          ) : (
            <Checkbox.Android {...mark} />
          )}
        </View>
      )}
      style={[styles.item, style]}
      contentStyle={styles.words}
      {...item}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: 0, paddingRight: 0 },
  mark: { alignSelf: 'center', marginLeft: -6, pointerEvents: 'none' },
  words: { paddingLeft: 6 },
});
