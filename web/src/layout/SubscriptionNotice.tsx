import { Alert, Button } from '@mui/material';
import type { ReactElement } from 'react';
import { Link as RouterLink, useMatch } from 'react-router';
import { useMe } from '../hooks/useMe';

export function SubscriptionNotice(): ReactElement | null {
  const { subscriptionStatus: status, paidUntil } = useMe().company;
  const onBilling = useMatch('/billing');
  if (onBilling || (status !== 'past_due' && status !== 'expired')) return null;
  return (
    <Alert
      severity={status === 'expired' ? 'error' : 'warning'}
      sx={{ mb: 2, alignItems: 'center' }}
      action={
        <Button color="inherit" component={RouterLink} to="/billing">
          Go to billing
        </Button>
      }
    >
      {status === 'expired'
        ? `Your ${paidUntil ? 'subscription' : 'trial'} has ended, so changes are blocked. You can still read and export, and phones still send their work.`
        : 'Your subscription is past due. Renew it soon to keep making changes.'}
    </Alert>
  );
}
