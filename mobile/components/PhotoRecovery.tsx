import { SECOND } from '@jobcard/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectJob } from '../store/jobsSlice';
import { collectLatePhotos, recoverPhotos, type Recovery } from '../store/photoThunks';
import { ConfirmDialog } from './ConfirmDialog';

/** Android can hand the picker its result after the app has started, and no event says so. */
const ASK_AGAIN_AFTER = 3 * SECOND;

/** Says what became of a photo that was being taken when the system closed the app. */
export function PhotoRecovery({ onOpen }: { onOpen(jobId: string): void }): ReactElement | null {
  const dispatch = useAppDispatch();
  const [recovery, setRecovery] = useState<Recovery | null>(null);
  const number = useAppSelector((state) => recovery && selectJob(state, recovery.jobId)?.card.number);
  useEffect(() => {
    // In turn, so that an earlier "missing" cannot replace a later "saved".
    let asking = dispatch(recoverPhotos()).then(setRecovery);
    const askAgain = (): void => {
      asking = asking.then(async () => {
        const late = await dispatch(collectLatePhotos());
        if (late) setRecovery(late);
      });
    };
    const timer = setTimeout(askAgain, ASK_AGAIN_AFTER);
    const appState = AppState.addEventListener('change', (status) => {
      if (status === 'active') askAgain();
    });
    return () => {
      clearTimeout(timer);
      appState.remove();
    };
  }, [dispatch]);
  if (!recovery) return null;
  const job = number ?? 'a job';
  return (
    <ConfirmDialog
      title={recovery.attached ? 'Your photo was saved' : 'Take the photo again'}
      message={
        recovery.attached
          ? `The app closed while you were adding a photo. It is now on ${job}.`
          : `The app closed while you were adding a photo to ${job}. Check its photos, and take any that is missing again.`
      }
      confirm="Open the photos"
      cancel="Later"
      onConfirm={() => onOpen(recovery.jobId)}
      onClose={() => setRecovery(null)}
    />
  );
}
