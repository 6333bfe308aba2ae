import { PALETTE, TYPE_SCALE } from '@jobcard/domain';
import { useContext, useRef, type ReactElement, type ReactNode } from 'react';
import { useController, type FieldValues, type UseControllerProps } from 'react-hook-form';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { HelperText, Text, TextInput, type TextInputProps } from 'react-native-paper';
import { shared } from '../constants/sharedStyles';
import { TOUCH_TARGET } from '../constants/theme';
import { RevealContext } from './Page';

export function FieldLabel({ label, required }: { label: string; required?: boolean }): ReactElement {
  return (
    <Text variant="titleSmall">
      {label}
      {required && <Text style={shared.danger}> *</Text>}
    </Text>
  );
}

export function FieldMessage({ message }: { message: string | null | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <HelperText role="alert" aria-live="polite" type="error" padding="none" style={styles.message}>
      {message}
    </HelperText>
  );
}

export type TextFieldProps = Omit<TextInputProps, 'error' | 'label' | 'style'> & {
  label: string;
  required?: boolean;
  error?: string;
  /** Shown under the input while it has no error. */
  hint?: string;
  /** Buttons to the right of the input. */
  beside?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** The label stands above the input, where a long one can wrap. */
export function TextField(props: TextFieldProps): ReactElement {
  const { label, required, error, hint, beside, style, ...input } = props;
  const reveal = useContext(RevealContext);
  const field = useRef<View>(null);
  return (
    <View ref={field} collapsable={false} style={[shared.tight, style]}>
      <FieldLabel label={label} required={required} />
      <View style={styles.line}>
        <View style={shared.fill}>
          <TextInput
            mode="outlined"
            accessibilityLabel={required ? `${label}, required` : label}
            aria-invalid={Boolean(error)}
            error={Boolean(error)}
            placeholderTextColor={PALETTE.mutedText}
            textColor={PALETTE.text}
            style={[styles.input, !input.multiline && styles.oneLine]}
            contentStyle={input.multiline && styles.manyLines}
            onFocus={() => reveal(field.current)}
            {...input}
          />
        </View>
        {beside}
      </View>
      <FieldMessage message={error} />
      {hint && !error && (
        <HelperText type="info" padding="none" style={styles.message}>
          {hint}
        </HelperText>
      )}
    </View>
  );
}

/** A text field of a react-hook-form form. */
export function FormText<Values extends FieldValues>({
  control,
  name,
  rules,
  ...props
}: TextFieldProps & Pick<UseControllerProps<Values>, 'control' | 'name' | 'rules'>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  message: { fontSize: TYPE_SCALE.small, paddingVertical: 0 },
  line: { flexDirection: 'row', alignItems: 'center' },
  input: { backgroundColor: PALETTE.surface },
  oneLine: { height: TOUCH_TARGET + 2 },
  manyLines: { paddingTop: 14, paddingBottom: 14, maxHeight: 200 },
});
