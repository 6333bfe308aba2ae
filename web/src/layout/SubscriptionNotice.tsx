import { Alert, Button } from '@mui/material';
import type { ReactElement } from 'react';
import { Link as RouterLink, useMatch } from 'react-router';
import { useMe } from '../hooks/useMe';
import { useNow } from '../hooks/useNow';
import { subscriptionInWords } from '../pages/billing/subscriptionInWords';

export function SubscriptionNotice(): ReactElement | null {
  const { company } = useMe();
  const status = company.subscriptionStatus;
  const now = useNow();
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
      {subscriptionInWords(company, now)}
    </Alert>
  );
}
