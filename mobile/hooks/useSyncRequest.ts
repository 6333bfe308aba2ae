import { useStore } from 'react-redux';
import type { RootState } from '../store';
import { useAppDispatch } from '../store/hooks';
import { syncNow } from '../store/syncSlice';
import { toast } from '../utils/toast';
import { useAttempt } from './useAttempt';

/** A sync that the technician asked for. Only one that fails gets a toast. */
export function useSyncRequest(start = syncNow): { syncing: boolean; sync(): void } {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const { busy, run } = useAttempt();
  async function request(): Promise<void> {
    await dispatch(start());
    const { problem } = store.getState().sync;
    if (problem) toast('danger', problem.message);
  }
  return { syncing: busy, sync: () => void run(request) };
}
