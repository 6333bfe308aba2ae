import { Box, Button, Link } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { Navigate, Outlet, useLocation } from 'react-router';
import { MINUTE } from '@jobcard/domain';
import { EmptyState } from '../components/EmptyState';
import { Loaded } from '../components/Loaded';
import { MeContext, useMe } from '../hooks/useMe';
import { useSignOut } from '../hooks/useSignOut';
import { PhoneAppGuide } from '../pages/account/PhoneAppGuide';
import { CheckUsersNotice } from '../pages/users/CheckUsersNotice';
import { useMeQuery } from '../store/accountApi';
import { useAppSelector } from '../store/hooks';
import { Navigation } from './Navigation';
import { SubscriptionNotice } from './SubscriptionNotice';
import { TopBar } from './TopBar';

function Frame(): ReactElement {
  return (
    <Box
      sx={{
        display: 'grid',
        minHeight: '100vh',
        gridTemplate: { xs: 'auto auto 1fr / minmax(0, 1fr)', md: 'auto 1fr / 192px minmax(0, 1fr)' },
      }}
    >
      <Link
        href="#page"
        sx={{
          position: 'absolute',
          top: -60,
          p: 2,
          zIndex: 1,
          bgcolor: 'background.paper',
          '&:focus': { top: 0 },
        }}
      >
        Skip to the page
      </Link>
      <TopBar />
      <Navigation />
      <Box
        component="main"
        id="page"
        tabIndex={-1}
        sx={{
          width: '100%',
          maxWidth: 1400,
          mx: 'auto',
          p: { xs: 2.5, md: 3 },
          pb: { xs: 10, md: 10 },
          outline: 0,
        }}
      >
        <SubscriptionNotice />
        <CheckUsersNotice />
        <Outlet />
      </Box>
    </Box>
  );
}

function SignedIn(): ReactElement {
  const query = useMeQuery(undefined, { pollingInterval: MINUTE, skipPollingIfUnfocused: true });
  const signOut = useSignOut();
  const me = query.currentData;
  if (!me) return <Loaded query={{ ...query, data: undefined }}>{() => null}</Loaded>;
  if (me.user.role === 'employee') {
    return (
      <PhoneAppGuide me={me}>
        <Button onClick={() => void signOut()}>Sign out</Button>
      </PhoneAppGuide>
    );
  }
  return (
    <MeContext value={me}>
      <Frame />
    </MeContext>
  );
}

/** Every page that needs a sign-in. Signing in leads back to the page that was asked for. */
export function OfficeLayout(): ReactElement {
  const { current, endedBecause } = useAppSelector((state) => state.session);
  const [cameSignedOut] = useState(current === null);
  const { pathname, search } = useLocation();
  if (current) return <SignedIn key={current.userId} />;
  // After a chosen sign-out, the next person has no use for this page.
  return <Navigate to="/sign-in" replace state={cameSignedOut || endedBecause ? pathname + search : null} />;
}

export function AdminOnly(): ReactElement {
  return useMe().user.role === 'admin' ? (
    <Outlet />
  ) : (
    <EmptyState title="This page is for admins">Ask an admin of your company to make the change.</EmptyState>
  );
}
