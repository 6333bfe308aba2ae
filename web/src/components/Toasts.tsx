import { Alert, Snackbar } from '@mui/material';
import type { ReactElement } from 'react';
import { SECOND } from '@jobcard/domain';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { toastClosed } from '../store/toastSlice';

export function Toasts(): ReactElement | null {
  const { latest, open, count } = useAppSelector((state) => state.toast);
  const dispatch = useAppDispatch();
  if (!latest) return null;
  const close = (): void => void dispatch(toastClosed());
  return (
    <Snackbar
      key={count}
      open={open}
      autoHideDuration={(latest.severity === 'success' ? 4 : 12) * SECOND}
      anchorOrigin={{ vertical: 'bottom', horizontal: 'center' }}
      onClose={(_event, reason) => reason !== 'clickaway' && close()}
    >
      <Alert variant="filled" severity={latest.severity} onClose={close} sx={{ maxWidth: 560 }}>
        {latest.message}
      </Alert>
    </Snackbar>
  );
}
