import { IconButton, Tooltip } from '@mui/material';
import type { ReactElement } from 'react';

interface Props {
  action: string;
  /** The row that it acts on, for screen readers. */
  subject: string;
  /** The tooltip, where the action alone does not read well. */
  hint?: string;
  icon: ReactElement;
  disabled?: boolean;
  onClick: () => void;
}

export function RowButton({ action, subject, hint = action, icon, disabled, onClick }: Props): ReactElement {
  const button = (
    <IconButton
      aria-label={`${action} ${subject}`}
      disabled={disabled}
      onClick={onClick}
      sx={{ my: -1, svg: { fontSize: 20 }, p: 1.25 }}
    >
      {icon}
    </IconButton>
  );
  return (
    <Tooltip title={disabled ? '' : hint} disableInteractive>
      {button}
    </Tooltip>
  );
}
