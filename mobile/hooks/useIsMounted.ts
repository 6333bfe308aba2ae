import { useCallback, useEffect, useRef } from 'react';

/** For a save that may end after its screen has gone, and must then report a failure another way. */
export function useIsMounted(): () => boolean {
  const mounted = useRef(true);
  useEffect(() => {
    mounted.current = true;
    return () => void (mounted.current = false);
  }, []);
  return useCallback(() => mounted.current, []);
}
