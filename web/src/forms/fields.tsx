import CalendarTodayOutlined from '@mui/icons-material/CalendarTodayOutlined';
import {
  Box,
  Checkbox,
  FormControlLabel,
  IconButton,
  InputAdornment,
  MenuItem,
  TextField,
  type TextFieldProps,
} from '@mui/material';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { formatDay, formatDayNumeric, parseDay } from '@jobcard/domain';

// Each field reads its value and its message from the form around it.

export type InputProps = Omit<TextFieldProps, 'name' | 'label' | 'variant'> & {
  name: string;
  label: string;
  inputMode?: 'decimal' | 'email' | 'tel' | 'numeric';
  before?: ReactNode;
  after?: ReactNode;
};

export function TextInput({ name, helperText, inputMode, before, after, ...rest }: InputProps): ReactElement {
  const {
    field: { ref, ...field },
    fieldState: { error },
  } = useController({ name });
  return (
    <TextField
      autoComplete="off"
      {...rest}
      {...field}
      inputRef={ref}
      error={Boolean(error)}
      helperText={error?.message ?? helperText}
      slotProps={{
        htmlInput: { inputMode },
        input: {
          startAdornment: before && <InputAdornment position="start">{before}</InputAdornment>,
          endAdornment: after && <InputAdornment position="end">{after}</InputAdornment>,
        },
      }}
    />
  );
}

/** Pair it with `parseRand`, and fill it with `formatCentsPlain`. */
export function MoneyInput(props: InputProps): ReactElement {
  return <TextInput inputMode="decimal" before="R" {...props} />;
}

/** Pair it with `parseDay`. A native date field would show the browser's order of day and month. */
export function DayInput(props: InputProps): ReactElement {
  const { setValue, formState } = useFormContext();
  const day = parseDay(String(useWatch({ name: props.name })));
  const calendar = useRef<HTMLInputElement>(null);
  const picker = (
    <>
      <IconButton edge="end" aria-label="Open the calendar" onClick={() => calendar.current?.showPicker()}>
        <CalendarTodayOutlined fontSize="small" />
      </IconButton>
      <Box
        component="input"
        type="date"
        ref={calendar}
        value={day.ok ? day.value : ''}
        onChange={({ target }) =>
          setValue(props.name, formatDayNumeric(target.value), { shouldValidate: formState.isSubmitted })
        }
        sx={{ position: 'absolute', left: 0, bottom: 0, width: 0, visibility: 'hidden' }}
      />
    </>
  );
  return (
    <TextInput
      placeholder="DD/MM/YYYY"
      helperText={day.ok ? formatDay(day.value) : 'DD/MM/YYYY'}
      after={picker}
      {...props}
    />
  );
}

export function SelectInput({
  options,
  ...props
}: InputProps & { options: Record<string, string> }): ReactElement {
  return (
    <TextInput select {...props}>
      {Object.entries(options).map(([value, label]) => (
        <MenuItem key={value} value={value} sx={{ whiteSpace: 'normal' }}>
          {label}
        </MenuItem>
      ))}
    </TextInput>
  );
}

export function CheckInput({ name, label }: { name: string; label: string }): ReactElement {
  const {
    field: { value, onChange },
  } = useController({ name });
  return (
    <FormControlLabel
      label={label}
      control={<Checkbox checked={value === true} onChange={(_event, checked) => onChange(checked)} />}
    />
  );
}
