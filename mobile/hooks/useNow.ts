import { MINUTE, SECOND } from '@jobcard/domain';
import { useEffect, useState } from 'react';
import { useAppDispatch } from '../store/hooks';
import { readNow } from '../store/syncSlice';

const minuteOf = (time: number): number => Math.floor(time / MINUTE);

/** The corrected time, which moves on as each minute begins. */
export function useNow({ paused = false } = {}): number {
  const dispatch = useAppDispatch();
  const [now, setNow] = useState(() => dispatch(readNow()));
  useEffect(() => {
    if (paused) return;
    // Read each second, since the phone may sleep and its clock may be corrected.
    const timer = setInterval(() => {
      const read = dispatch(readNow());
      if (minuteOf(read) !== minuteOf(now)) setNow(read);
    }, SECOND);
    return () => clearInterval(timer);
  }, [dispatch, now, paused]);
  return now;
}
