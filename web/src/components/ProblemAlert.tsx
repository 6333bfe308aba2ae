import { Alert, Button } from '@mui/material';
import type { ReactElement } from 'react';
import { Link as RouterLink } from 'react-router';
import { needsSubscription, problemOf } from '../store/requestError';

interface Props {
  /** What a request failed with. Nothing is shown without one. */
  error: unknown;
  onRetry?: () => unknown;
}

export function ProblemAlert({ error, onRetry }: Props): ReactElement | null {
  if (!error) return null;
  const problem = problemOf(error);
  const action = needsSubscription(problem) ? (
    // A new tab, so that the form is still filled in after paying.
    <Button color="inherit" component={RouterLink} to="/billing" target="_blank">
      Go to billing
    </Button>
  ) : (
    onRetry && (
      <Button color="inherit" onClick={() => void onRetry()}>
        Try again
      </Button>
    )
  );
  return (
    <Alert severity="error" action={action} sx={{ alignItems: 'center' }}>
      {problem.message}
    </Alert>
  );
}
