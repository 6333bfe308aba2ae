import { Button, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import type { Me } from '@jobcard/domain';
import { AccountCard } from './AccountCard';

export const PHONE_APP_PATH = '/app/';

/** Where an employee lands, since the office is for managers and admins. */
export function PhoneAppGuide({
  me,
  children,
}: {
  me: Pick<Me, 'user' | 'company'>;
  children?: ReactNode;
}): ReactElement {
  const { origin } = window.location;
  return (
    <AccountCard
      title="Your jobs are in the phone app"
      lead={`Your account with ${me.company.name} is ready.`}
      footer={children}
    >
      <Stack spacing={2}>
        <Typography>
          On your phone, open <strong>{origin + PHONE_APP_PATH}</strong> and sign in as{' '}
          <strong>{me.user.email}</strong>.
        </Typography>
        <Button variant="contained" size="large" href={PHONE_APP_PATH}>
          Open the phone app
        </Button>
        <Typography variant="body2" color="textSecondary">
          If your company gave you the app to install and it asks for a server, type {origin}.
        </Typography>
      </Stack>
    </AccountCard>
  );
}
