import { Box } from '@mui/material';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { PALETTE, parseColour } from '@jobcard/domain';
import { TextInput, type InputProps } from '../../forms/fields';

/** A hex colour, typed or picked from its swatch. */
export function ColourInput(props: InputProps): ReactElement {
  const { setValue } = useFormContext();
  const colour = parseColour(String(useWatch({ name: props.name })));
  const swatch = (
    <Box
      component="input"
      type="color"
      aria-label={`Pick the ${props.label.toLowerCase()}`}
      value={colour.ok ? colour.value.toLowerCase() : PALETTE.surface}
      onChange={({ target }) => setValue(props.name, target.value.toUpperCase(), { shouldValidate: true })}
      sx={{ width: 40, height: 40, p: 0, border: 0, background: 'none', cursor: 'pointer' }}
    />
  );
  return <TextInput after={swatch} {...props} />;
}
