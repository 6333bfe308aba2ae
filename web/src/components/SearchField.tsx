import Search from '@mui/icons-material/Search';
import { InputAdornment, TextField } from '@mui/material';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { LIMITS } from '@jobcard/domain';
import { useSettled } from '../hooks/useSettled';

interface Props {
  label: string;
  value: string | undefined;
  /** Called once the typing pauses. */
  onSearch: (text: string | undefined) => void;
}

export function SearchField({ label, value = '', onSearch }: Props): ReactElement {
  const [text, setText] = useState(value);
  const settled = useSettled(text.trim());
  const [followed, setFollowed] = useState(value);
  if (value !== followed) {
    setFollowed(value);
    // A link or Back changed the search, not the typing.
    if (value !== settled) setText(value);
  }
  const search = useEffectEvent((words: string) => words !== value && onSearch(words || undefined));
  useEffect(() => void search(settled), [settled]);

  return (
    <TextField
      type="search"
      size="small"
      placeholder={label}
      value={text}
      onChange={(event) => setText(event.target.value)}
      sx={{ flex: { xs: '1 1 100%', sm: '1 1 220px' }, maxWidth: { sm: 380 } }}
      slotProps={{
        htmlInput: { 'aria-label': label, maxLength: LIMITS.nameLength },
        input: {
          startAdornment: (
            <InputAdornment position="start">
              <Search fontSize="small" />
            </InputAdornment>
          ),
        },
      }}
    />
  );
}
