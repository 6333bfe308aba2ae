import type { FormField } from '@jobcard/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChoiceItem } from '../../components/ChoiceItem';
import { DayField } from '../../components/DayField';
import { FieldLabel, FieldMessage, TextField } from '../../components/TextField';
import { DIGITS_AND_SIGNS } from '../../constants/keypads';
import { shared } from '../../constants/sharedStyles';

interface Props {
  field: FormField;
  value: string;
  error: string | undefined;
  editable: boolean;
  onChangeText(text: string): void;
  onBlur(): void;
}

const YES_AND_NO = [
  { label: 'Yes', text: 'true' },
  { label: 'No', text: 'false' },
];

/** The control for one of the six kinds of field. */
export function AnswerInput({ field, ...input }: Props): ReactElement {
  const { label, required, type } = field;
  const { error, editable } = input;
  const typed = { label, required, ...input };
  const tapped = { invalid: Boolean(error), disabled: !editable };

  /** A tap is a whole edit, so it is saved and validated at once. */
  function pick(text: string): void {
    input.onChangeText(text);
    input.onBlur();
  }

  if (type === 'text') return <TextField multiline {...typed} />;
  if (type === 'number') return <TextField keyboardType={DIGITS_AND_SIGNS} autoComplete="off" {...typed} />;
  if (type === 'date') return <DayField onPick={pick} {...typed} />;
  if (type === 'check') {
    const ticked = input.value === 'true';
    return (
      <View>
        <ChoiceItem
          role="checkbox"
          label={label}
          required={required}
          checked={ticked}
          onPress={() => pick(String(!ticked))}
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
          const checked = option.text === input.value;
          return (
            <ChoiceItem
              key={option.text}
              role="radio"
              label={option.label}
              checked={checked}
              // An optional answer is taken back by tapping it again.
              onPress={() => pick(checked && !required ? '' : option.text)}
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
