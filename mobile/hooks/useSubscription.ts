import type { SubscriptionStatus } from '@jobcard/domain';
import { useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { readSubscription, selectCompany } from '../store/sessionSlice';

/** Undefined until it is known. The engine asks again on Start. */
export function useSubscription(): SubscriptionStatus | undefined {
  const dispatch = useAppDispatch();
  const company = useAppSelector(selectCompany);
  // A trial also runs out offline, and each attempt to sync is a moment to notice.
  const syncing = useAppSelector((state) => state.sync.running);
  const [status, setStatus] = useState<SubscriptionStatus>();
  useEffect(() => {
    dispatch(readSubscription()).then(setStatus, () => setStatus(undefined));
  }, [dispatch, company, syncing]);
  return status;
}
