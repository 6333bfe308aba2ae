import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
  Stack,
} from '@mui/material';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ProblemAlert } from './ProblemAlert';

interface Props {
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** Shown under the text. */
  warning?: ReactNode;
  /** The dialog closes when this resolves, and shows the reason when it rejects. */
  onConfirm: () => unknown;
  onClose: () => void;
  children: ReactNode;
}

export function ConfirmDialog({
  title,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  warning,
  onConfirm,
  onClose,
  children,
}: Props): ReactElement {
  const [attempt, setAttempt] = useState<{ busy: boolean; error?: unknown }>({ busy: false });

  async function confirm(): Promise<void> {
    setAttempt({ busy: true });
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setAttempt({ busy: false, error });
    }
  }

  return (
    <Dialog open role="alertdialog" fullWidth maxWidth="xs" onClose={attempt.busy ? undefined : onClose}>
      <DialogTitle>{title}</DialogTitle>
      <DialogContent>
        <Stack spacing={2}>
          <DialogContentText>{children}</DialogContentText>
          {warning}
          <ProblemAlert error={attempt.error} />
        </Stack>
      </DialogContent>
      <DialogActions>
        <Button autoFocus disabled={attempt.busy} onClick={onClose}>
          {cancelLabel}
        </Button>
        <Button
          variant="contained"
          color={danger ? 'error' : 'primary'}
          loading={attempt.busy}
          onClick={() => void confirm()}
        >
          {confirmLabel}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
