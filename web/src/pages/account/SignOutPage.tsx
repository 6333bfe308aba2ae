import { Typography } from '@mui/material';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Navigate, useLocation } from 'react-router';
import { useSignOut } from '../../hooks/useSignOut';

/** A page, so that unsaved work asks its question first. Only the menu gives the state, so no link signs out. */
export const SIGN_OUT_LINK = { to: '/sign-out', state: 'chosen' };

export function SignOutPage(): ReactElement {
  const chosen = useLocation().state === SIGN_OUT_LINK.state;
  const signOut = useEffectEvent(useSignOut());
  useEffect(() => {
    if (chosen) void signOut();
  }, [chosen]);
  return chosen ? <Typography role="status">Signing out…</Typography> : <Navigate to="/jobs" replace />;
}
