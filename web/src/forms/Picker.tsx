import { Autocomplete, Box, TextField, Typography } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { LIMITS, searchable, searchWords } from '@jobcard/domain';
import { problemOf } from '../store/requestError';

export interface Option {
  id: string;
  label: string;
  detail?: string;
}

export interface PickerProps<Item extends Option> {
  /** The field holds the chosen option or null, or with `multiple` a list of options. */
  name: string;
  label: string;
  /** Undefined while they load. */
  options: Item[] | undefined;
  /** Why they did not load. */
  error?: unknown;
  none: string;
  multiple?: boolean;
  autoFocus?: boolean;
  helperText?: string;
  /** Given when the server does the searching. */
  onSearch?: (text: string) => void;
  onPicked?: (item: Item) => void;
}

function matching<Item extends Option>(options: Item[], text: string): Item[] {
  const words = searchWords(text);
  return options.filter(({ label, detail = '' }) =>
    words.every((word) => searchable(`${label} ${detail}`).includes(word)),
  );
}

export function Picker<Item extends Option>({
  name,
  label,
  options,
  error,
  none,
  multiple,
  autoFocus,
  helperText,
  onSearch,
  onPicked,
}: PickerProps<Item>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name });
  const [open, setOpen] = useState(false);
  return (
    <Autocomplete<Item, boolean>
      fullWidth
      autoHighlight
      multiple={multiple}
      value={value as Item | Item[] | null}
      options={options ?? []}
      loading={!options && !error}
      noOptionsText={error ? problemOf(error).message : none}
      getOptionKey={(option) => option.id}
      isOptionEqualToValue={(option, chosen) => option.id === chosen.id}
      filterOptions={(all, { inputValue }) => (onSearch ? all : matching(all, inputValue))}
      onInputChange={(_event, text, reason) =>
        onSearch?.(reason === 'input' ? text.slice(0, LIMITS.nameLength) : '')
      }
      onBlur={onBlur}
      onOpen={() => setOpen(true)}
      onClose={() => setOpen(false)}
      // Enter before there is a match would save the form with the old choice.
      onKeyDown={(event) => open && event.key === 'Enter' && event.preventDefault()}
      onChange={(_event, chosen, _reason, details) => {
        onChange(chosen);
        if (details) onPicked?.(details.option);
      }}
      renderOption={({ key, ...item }, option) => (
        <li key={key} {...item}>
          <Box sx={{ minWidth: 0 }}>
            {option.label}
            <Typography variant="body2" color="textSecondary" noWrap>
              {option.detail}
            </Typography>
          </Box>
        </li>
      )}
      renderInput={(input) => (
        <TextField
          {...input}
          label={label}
          autoFocus={autoFocus}
          inputRef={ref}
          error={Boolean(fieldState.error)}
          helperText={fieldState.error?.message ?? helperText}
        />
      )}
    />
  );
}

/** The id in a picker's field, or blank when nothing is chosen. */
export const chosenId = (field: unknown): string => (field as Option | null)?.id ?? '';
