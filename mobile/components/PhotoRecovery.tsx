import { useEffect, useState, type ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectJob } from '../store/jobsSlice';
import { recoverPhotos, type Recovery } from '../store/photoThunks';
import { ConfirmDialog } from './ConfirmDialog';

/** Says what became of a photo that was being taken when the system closed the app. */
export function PhotoRecovery({ onOpen }: { onOpen(jobId: string): void }): ReactElement | null {
  const dispatch = useAppDispatch();
  const [recovery, setRecovery] = useState<Recovery | null>(null);
  const number = useAppSelector((state) => recovery && selectJob(state, recovery.jobId)?.card.number);
  useEffect(() => void dispatch(recoverPhotos()).then(setRecovery), [dispatch]);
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
