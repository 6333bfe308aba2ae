import { useEffect } from 'react';
import { watchForSync } from '../services/platform/syncPrompts';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { syncNow } from '../store/syncSlice';

/** Syncs when the connection or the app's state changes. It stands outside the screens, which may crash. */
export function SyncTriggers(): null {
  const dispatch = useAppDispatch();
  const serverUrl = useAppSelector(
    ({ session }) => session.phase === 'signed_in' && session.account.serverUrl,
  );
  useEffect(() => {
    if (serverUrl) return watchForSync(serverUrl, () => void dispatch(syncNow()));
  }, [dispatch, serverUrl]);
  return null;
}
