import { useSignOutMutation } from '../store/accountApi';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { sessionSet } from '../store/sessionSlice';

export function useSignOut(): () => Promise<void> {
  const session = useAppSelector((state) => state.session.current);
  const dispatch = useAppDispatch();
  const [endSession] = useSignOutMutation();
  return async () => {
    // This browser forgets the session even if the server cannot be told.
    if (session) await endSession(session.refreshToken);
    dispatch(sessionSet(null));
  };
}
