import { CssBaseline, ThemeProvider } from '@mui/material';
import { useMemo, type ReactElement } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';
import { Toasts } from '../components/Toasts';
import { useMeQuery } from '../store/accountApi';
import { useAppSelector } from '../store/hooks';
import { officeTheme } from '../theme/officeTheme';

/** Steel blue until sign-in, then the company's colour. */
export function Root(): ReactElement {
  const signedIn = useAppSelector((state) => state.session.current !== null);
  const colour = useMeQuery(undefined, { skip: !signedIn }).currentData?.company.primaryColor;
  const theme = useMemo(() => officeTheme(colour), [colour]);
  return (
    <ThemeProvider theme={theme}>
      <CssBaseline />
      <Outlet />
      <Toasts />
      <ScrollRestoration />
    </ThemeProvider>
  );
}
