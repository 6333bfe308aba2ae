import type { ComponentProps, ReactElement } from 'react';
import { ActionButton } from '../components/ActionButton';
import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';
import { ShareLogButton } from '../components/ShareLogButton';
import { Skeleton } from '../components/Skeleton';
import { useAttempt } from '../hooks/useAttempt';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { reopen } from '../store/launchSlice';

const OBSTACLES = {
  other_tab: {
    icon: 'tab',
    title: 'Job Card is open in another tab',
    advice: 'Only one tab can save work. Use that one, or close it and this one takes over.',
  },
  unsupported: {
    icon: 'lock-outline',
    title: 'This browser cannot keep work safely',
    advice: 'Open the app at an https:// address, in an up-to-date browser that allows site data.',
  },
  newer: {
    icon: 'update',
    title: 'Update the app to open your work',
    advice:
      'A newer version of Job Card saved what is on this phone, so this version leaves it untouched. Install the newer one over it. Do not uninstall the app.',
  },
  for_now: {
    icon: 'database-alert-outline',
    title: "This phone's storage cannot be read",
    advice:
      'Your saved work has not been touched. Try again, or restart the phone. Do not uninstall the app.',
  },
} satisfies Record<string, ComponentProps<typeof EmptyState>>;

/** Before the storage has been read, and when it cannot be. */
export function OpeningScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const blocked = useAppSelector((state) => state.launch);
  const unreadable = useAppSelector(({ session }) =>
    session.phase === 'unreadable' ? session.reason : null,
  );
  const { busy, run } = useAttempt();
  const obstacle = unreadable ?? blocked;
  return (
    <Page
      footer={
        unreadable && (
          <ActionButton label="Try again" busy={busy} onPress={() => void run(() => dispatch(reopen()))} />
        )
      }
    >
      {obstacle ? (
        <EmptyState roomy {...OBSTACLES[obstacle]}>
          {obstacle === 'for_now' && <ShareLogButton />}
        </EmptyState>
      ) : (
        <Skeleton cards={4} />
      )}
    </Page>
  );
}
