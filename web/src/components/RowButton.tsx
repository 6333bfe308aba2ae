import { IconButton, Tooltip } from '@mui/material';
import type { ReactElement } from 'react';

interface Props {
  action: string;
  /** The row that it acts on, for screen readers. */
  subject: string;
  icon: ReactElement;
  disabled?: boolean;
  onClick: () => void;
}

export function RowButton({ action, subject, icon, disabled, onClick }: Props): ReactElement {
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
    <Tooltip title={disabled ? '' : action} disableInteractive>
      {button}
    </Tooltip>
  );
}
