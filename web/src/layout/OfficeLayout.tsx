import { Box, Button, Link } from '@mui/material';
import type { ReactElement } from 'react';
import { Navigate, Outlet, useLocation } from 'react-router';
import { MINUTE } from '@jobcard/domain';
import { EmptyState } from '../components/EmptyState';
import { Loaded } from '../components/Loaded';
import { MeContext, useMe } from '../hooks/useMe';
import { useSignOut } from '../hooks/useSignOut';
import { PhoneAppGuide } from '../pages/account/PhoneAppGuide';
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
  const userId = useAppSelector((state) => state.session.current?.userId);
  const { pathname, search } = useLocation();
  return userId ? <SignedIn key={userId} /> : <Navigate to="/sign-in" replace state={pathname + search} />;
}

export function AdminOnly(): ReactElement {
  return useMe().user.role === 'admin' ? (
    <Outlet />
  ) : (
    <EmptyState title="This page is for admins">Ask an admin of your company to make the change.</EmptyState>
  );
}
