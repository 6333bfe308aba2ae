import { Alert, AlertTitle, Box, Button } from '@mui/material';
import type { ReactElement } from 'react';
import { Link as RouterLink, useMatch } from 'react-router';
import { formatMoment } from '@jobcard/domain';
import { useMe } from '../../hooks/useMe';
import { useToast } from '../../hooks/useToast';
import { useConfirmUsersCheckedMutation } from '../../store/usersApi';

/** On every page of an admin's, after a restore that could not carry deactivations over. */
export function CheckUsersNotice(): ReactElement | null {
  const { user, checkUsersSince } = useMe();
  const onUsers = useMatch('/users');
  const [confirm, { isLoading }] = useConfirmUsersCheckedMutation();
  const toast = useToast();
  if (!checkUsersSince || user.role !== 'admin') return null;
  return (
    <Alert severity="warning" sx={{ mb: 2 }}>
      <AlertTitle>Check who is active</AlertTitle>
      The server was restored from the backup of {formatMoment(checkUsersSince)}. Since then, did you
      deactivate or invite anyone, change a role, reset a password or sign out a phone? Do it again.
      <Box sx={{ mt: 1 }}>
        {onUsers ? (
          <Button
            variant="outlined"
            color="inherit"
            loading={isLoading}
            onClick={() => void toast.report(confirm().unwrap())}
          >
            I have checked
          </Button>
        ) : (
          <Button variant="outlined" color="inherit" component={RouterLink} to="/users">
            Go to Users
          </Button>
        )}
      </Box>
    </Alert>
  );
}
