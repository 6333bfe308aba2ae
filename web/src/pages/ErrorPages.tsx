import { Link } from '@mui/material';
import type { ReactElement } from 'react';
import { Link as RouterLink } from 'react-router';
import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';

export function NotFoundPage(): ReactElement {
  return (
    <Page title="Page not found">
      <EmptyState title="There is no page at this address">
        Check the link, or go to{' '}
        <Link component={RouterLink} to="/jobs">
          your jobs
        </Link>
        .
      </EmptyState>
    </Page>
  );
}

export function CrashPage(): ReactElement {
  return (
    <EmptyState title="This page could not be shown">
      What you saved is safe. <Link href="">Reload the page</Link> to go on.
    </EmptyState>
  );
}
