import { useEffect, useState } from 'react';
import { useAppDispatch } from '../store/hooks';
import { readNow } from '../store/syncSlice';

/** The corrected time, read again at this interval. */
export function useNow(interval: number): number {
  const dispatch = useAppDispatch();
  const [now, setNow] = useState(() => dispatch(readNow()));
  useEffect(() => {
    const timer = setInterval(() => setNow(dispatch(readNow())), interval);
    return () => clearInterval(timer);
  }, [dispatch, interval]);
  return now;
}
