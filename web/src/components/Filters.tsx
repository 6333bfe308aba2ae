import { Autocomplete, Checkbox, FormControlLabel, Stack, Tab, Tabs, TextField } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { Link as RouterLink } from 'react-router';
import { useAddressParam } from '../hooks/useAddressParam';
import { EmptyState } from './EmptyState';

export function FilterRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Stack direction="row" spacing={2} sx={{ flexWrap: 'wrap', alignItems: 'center', rowGap: 1 }}>
      {children}
    </Stack>
  );
}

/** A tick that is kept in the address as `?name=true`. */
export function FilterTick({ name, label }: { name: string; label: string }): ReactElement {
  const [value, setValue] = useAddressParam(name);
  return (
    <FormControlLabel
      label={label}
      sx={{ mr: 0 }}
      slotProps={{ typography: { variant: 'body2' } }}
      control={
        <Checkbox
          checked={Boolean(value)}
          onChange={(_event, checked) => setValue(checked ? 'true' : undefined)}
        />
      }
    />
  );
}

interface PickerProps {
  name: string;
  label: string;
  options: { id: string; label: string }[];
}

/** A choice that is kept in the address as `?name=<id>`. */
export function FilterPicker({ name, label, options }: PickerProps): ReactElement {
  const [id, setId] = useAddressParam(name);
  return (
    <Autocomplete
      size="small"
      autoHighlight
      options={options}
      value={options.find((option) => option.id === id) ?? null}
      getOptionKey={(option) => option.id}
      onChange={(_event, option) => setId(option?.id)}
      renderInput={(input) => <TextField {...input} label={label} />}
      sx={{ flex: '1 1 120px', maxWidth: { sm: 240 } }}
    />
  );
}

export function LinkTabs({
  current,
  tabs,
}: {
  current: string;
  tabs: { label: string; to: string }[];
}): ReactElement {
  return (
    <Tabs
      value={current}
      variant="scrollable"
      scrollButtons={false}
      sx={{ borderBottom: 1, borderColor: 'divider' }}
    >
      {tabs.map(({ label, to }) => (
        <Tab key={label} component={RouterLink} to={to} value={label} label={label} />
      ))}
    </Tabs>
  );
}

export function NoMatches(): ReactElement {
  return (
    <EmptyState title="Nothing matches">Check the spelling, or clear the search and filters.</EmptyState>
  );
}
