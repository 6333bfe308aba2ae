import type { ReactElement } from 'react';
import { AutosaveText } from '../../components/AutosaveText';
import { useAppDispatch } from '../../store/hooks';
import { capture } from '../../store/jobsSlice';
import type { JobView } from '../../types/phone';
import { DRAFT_KEYS } from '../../utils/draftKeys';
import { canCapture } from '../../utils/jobRows';

export function NotesTab({ job }: { job: JobView }): ReactElement | null {
  const dispatch = useAppDispatch();
  const open = canCapture(job);
  const { notes } = job.cardWithAdditions;
  if (job.card.status === 'scheduled' && !notes) return null;
  return (
    <AutosaveText
      label="Work notes"
      placeholder={open ? 'What you found, and what you did' : 'No notes'}
      numberOfLines={6}
      editable={open}
      hint={notes === job.card.notes ? undefined : 'With what you added after signing.'}
      stored={notes}
      draftKey={DRAFT_KEYS.notes(job.id)}
      save={(typed) => dispatch(capture('saveNotes', job.id, typed))}
    />
  );
}
