import { useEffect } from 'react';
import { watchSyncPrompts } from '../services/platform/syncPrompts';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { syncNow } from '../store/syncSlice';

/** Syncs when the connection or the app's state changes. It stands outside the screens, which may crash. */
export function SyncTriggers(): null {
  const dispatch = useAppDispatch();
  const signedIn = useAppSelector((state) => state.session.phase === 'signed_in');
  useEffect(() => {
    if (signedIn) return watchSyncPrompts(() => void dispatch(syncNow()));
  }, [dispatch, signedIn]);
  return null;
}
