import type { ReactElement } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';
import { ConfirmDialog } from '../components/ConfirmDialog';

interface DiscardProps {
  onDiscard: () => void;
  onKeep: () => void;
}

export function DiscardDialog({ onDiscard, onKeep }: DiscardProps): ReactElement {
  return (
    <ConfirmDialog
      danger
      title="Discard your changes?"
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onClose={onKeep}
    >
      What you typed has not been saved.
    </ConfirmDialog>
  );
}

/** Asks before a link, Back or a reload leaves typed text behind. */
export function UnsavedGuard({ hasChanges }: { hasChanges: () => boolean }): ReactElement | null {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) => currentLocation.pathname !== nextLocation.pathname && hasChanges(),
  );
  useBeforeUnload((event) => hasChanges() && event.preventDefault());
  return blocker.state === 'blocked' ? (
    <DiscardDialog onDiscard={blocker.proceed} onKeep={blocker.reset} />
  ) : null;
}
