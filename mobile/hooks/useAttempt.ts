import { useRef, useState } from 'react';
import { messageOf } from '../utils/failures';
import { toast } from '../utils/toast';
import { useIsMounted } from './useIsMounted';

export interface Attempt {
  busy: boolean;
  /** Why the last run failed. It stays until the next. */
  error: string | null;
  /** Ignored while a run is under way, so a double tap acts once. Never rejects. */
  run(action: () => Promise<unknown>): Promise<void>;
}

export function useAttempt(): Attempt {
  const [state, setState] = useState({ busy: false, error: null as string | null });
  const running = useRef(false);
  const isMounted = useIsMounted();

  async function run(action: () => Promise<unknown>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, error: null });
    const error = await action().then(() => null, messageOf);
    running.current = false;
    setState({ busy: false, error });
    if (error && !isMounted()) toast('danger', error);
  }
  return { ...state, run };
}
