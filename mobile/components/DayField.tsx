import { addDays, formatDayNumeric, localDate, parseDay, toTimestamp } from '@jobcard/domain';
import type { ReactElement } from 'react';
import { DIGITS_AND_SIGNS } from '../constants/keypads';
import { useAppDispatch } from '../store/hooks';
import { readNow } from '../store/syncSlice';
import { IconAction } from './IconAction';
import { TextField, type TextFieldProps } from './TextField';

/** A date that is typed, or stepped to with a thumb. `onPick` gets the text that a button chose. */
export function DayField({
  onPick,
  ...field
}: TextFieldProps & { value: string; onPick(text: string): void }): ReactElement {
  const dispatch = useAppDispatch();
  const typed = parseDay(field.value);
  const today = (): string => localDate(toTimestamp(dispatch(readNow())));
  const step = (days: number): void =>
    onPick(formatDayNumeric(addDays(typed.ok ? typed.value : today(), days)));
  const buttons = typed.ok ? (
    <>
      <IconAction icon="chevron-left" label={`${field.label}: a day earlier`} onPress={() => step(-1)} />
      <IconAction icon="chevron-right" label={`${field.label}: a day later`} onPress={() => step(1)} />
    </>
  ) : (
    <IconAction icon="calendar-today" label={`${field.label}: today`} onPress={() => step(0)} />
  );
  return (
    <TextField
      placeholder="DD/MM/YYYY"
      keyboardType={DIGITS_AND_SIGNS}
      beside={field.editable !== false && buttons}
      {...field}
    />
  );
}
