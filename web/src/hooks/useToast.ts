import { useAppDispatch } from '../store/hooks';
import { problemOf } from '../store/requestError';
import { toastShown, type Toast } from '../store/toastSlice';

export interface Toaster {
  show: (message: string, severity?: Toast['severity']) => void;
  /** Says how an action that has no form or dialog of its own ended. */
  report: (action: Promise<unknown>, done?: string) => Promise<void>;
}

export function useToast(): Toaster {
  const dispatch = useAppDispatch();
  const show: Toaster['show'] = (message, severity = 'success') =>
    void dispatch(toastShown({ message, severity }));
  return {
    show,
    report: (action, done) =>
      action.then(
        () => (done ? show(done) : undefined),
        (thrown: unknown) => show(problemOf(thrown).message, 'error'),
      ),
  };
}
