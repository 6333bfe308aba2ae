import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { recordFault } from '../store/faultsSlice';
import { useAppDispatch } from '../store/hooks';
import { ActionButton } from './ActionButton';
import { EmptyState } from './EmptyState';
import { Page } from './Page';
import { ShareLogButton } from './ShareLogButton';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Page footer={<ActionButton label="Try again" onPress={resetErrorBoundary} />}>
      <EmptyState
        roomy
        icon="alert-circle-outline"
        title="This screen could not be shown"
        advice="Your saved work is safe, and goes on syncing. If this happens again, send the fault log to your admin."
      >
        <ShareLogButton />
      </EmptyState>
    </Page>
  );
}

export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <ErrorBoundary
      FallbackComponent={Crashed}
      onError={(error) => dispatch(recordFault('Draw a screen', error))}
    >
      {children}
    </ErrorBoundary>
  );
}
