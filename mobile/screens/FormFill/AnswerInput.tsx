import type { FormField } from '@jobcard/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DayField } from '../../components/DayField';
import { OptionRow } from '../../components/OptionRow';
import { FieldLabel, FieldMessage, TextField } from '../../components/TextField';
import { DIGITS_AND_SIGNS } from '../../constants/keypads';
import { shared } from '../../constants/sharedStyles';
import type { SelfSaving } from '../../hooks/useSelfSaving';

interface Props {
  field: FormField;
  input: SelfSaving;
  error: string | undefined;
  editable: boolean;
}

const YES_AND_NO = [
  { label: 'Yes', text: 'true' },
  { label: 'No', text: 'false' },
];

/** The control for one of the six kinds of field. */
export function AnswerInput({ field, input, error, editable }: Props): ReactElement {
  const { label, required, type } = field;
  const typed = {
    label,
    required,
    error,
    editable,
    value: input.text,
    onChangeText: input.type,
    onBlur: input.blur,
  };
  const tapped = { invalid: Boolean(error), disabled: !editable };

  if (type === 'text') return <TextField multiline {...typed} />;
  if (type === 'number') return <TextField keyboardType={DIGITS_AND_SIGNS} autoComplete="off" {...typed} />;
  if (type === 'date') return <DayField onPick={input.commit} {...typed} />;
  if (type === 'check') {
    const ticked = input.text === 'true';
    return (
      <View>
        <OptionRow
          role="checkbox"
          label={label}
          required={required}
          checked={ticked}
          onPress={() => input.commit(String(!ticked))}
          {...tapped}
        />
        <FieldMessage message={error} />
      </View>
    );
  }

  const options =
    type === 'yesno' ? YES_AND_NO : (field.options ?? []).map((text) => ({ label: text, text }));
  return (
    <View role="radiogroup" aria-label={required ? `${label}, required` : label}>
      <FieldLabel label={label} required={required} />
      <View style={type === 'yesno' && shared.row}>
        {options.map((option) => {
          const checked = option.text === input.text;
          return (
            <OptionRow
              key={option.text}
              role="radio"
              label={option.label}
              checked={checked}
              // An optional answer is taken back by tapping it again.
              onPress={() => input.commit(checked && !required ? '' : option.text)}
              style={type === 'yesno' && shared.fill}
              {...tapped}
            />
          );
        })}
      </View>
      <FieldMessage message={error} />
    </View>
  );
}
