import Add from '@mui/icons-material/Add';
import { Button, type ButtonProps } from '@mui/material';
import type { ReactElement } from 'react';
import { useEditGate } from '../hooks/useEditGate';

/** Starts something new, or leads to billing once the subscription has expired. */
export function AddButton({
  onClick,
  ...button
}: Omit<ButtonProps, 'onClick'> & { onClick: () => unknown }): ReactElement {
  const gate = useEditGate();
  return <Button variant="contained" startIcon={<Add />} onClick={gate(onClick)} {...button} />;
}
